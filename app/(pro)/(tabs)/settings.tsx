import type { ReactElement } from 'react';
import { BusinessSection } from '@/components/settings/business-section';
import { SettingsScreen } from '@/components/settings/settings-screen';

export default function BusinessSettingsRoute(): ReactElement {
  return (
    <SettingsScreen>
      <BusinessSection />
    </SettingsScreen>
  );
}
