import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabSet } from '@/components/shell/tab-set';
import { useAttention } from '@/hooks/use-attention';

export default function ClientTabs(): ReactElement {
  const { t } = useTranslation();
  const count = useAttention().owedCount;
  return (
    <TabSet
      tabs={[
        {
          route: 'sessions',
          label: t('common.tabs.sessions'),
          icon: 'calendar-outline',
          chosenIcon: 'calendar',
        },
        { route: 'owed', label: t('common.tabs.owed'), icon: 'wallet-outline', chosenIcon: 'wallet', count },
        {
          route: 'my-settings',
          label: t('common.tabs.settings'),
          icon: 'settings-outline',
          chosenIcon: 'settings',
        },
      ]}
    />
  );
}
