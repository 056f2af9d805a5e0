import type { ReactElement } from 'react';
import { ProfessionalsSection } from '@/components/clients/professionals-section';
import { SettingsScreen } from '@/components/settings/settings-screen';

export default function ClientSettingsRoute(): ReactElement {
  return (
    <SettingsScreen>
      <ProfessionalsSection />
    </SettingsScreen>
  );
}
