import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationHint } from '@/components/messages/notification-hint';
import { signOutWithWarning } from '@/components/offline/sign-out';
import { TabScreen } from '@/components/shell/tab-screen';
import { attempt } from '@/components/ui/attempt';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { useMe } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { formatPhone } from '@shared/domain/phone';
import { ExportRow } from './export-row';

/** Both sides' Ajustes. `children` is what only one side has. */
export function SettingsScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={formatPhone(user.phone)}
        onPress={() => router.push('/profile')}
      />
      <NotificationHint />
      {children}
      <SectionLabel>{t('account.sections.account')}</SectionLabel>
      <RowGroup>
        <ExportRow bare />
        <ListRow
          bare
          icon="log-out-outline"
          title={t('account.signOut')}
          chevron={false}
          onPress={() => attempt(signOutWithWarning)}
        />
        <ListRow
          bare
          icon="trash-outline"
          tone="error"
          title={t('account.remove.title')}
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
    </TabScreen>
  );
}
