import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/shell/stack-screen';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { SavedEnrollment } from '@/hooks/use-enrollments';
import { useBusiness } from '@/hooks/use-session';
import { goBack, router } from '@/lib/navigation';
import { capitalize } from '@shared/domain/date-format';
import { formatWhen } from '@shared/domain/session-format';

/** Takes the form's place when a save leaves something to look at. */
export function EnrollmentOutcome({ saved }: { saved: SavedEnrollment }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useBusiness();
  const { clientId, createdCount, keptCount, clashes } = saved;
  return (
    <StackScreen
      modal
      title={t('schedule.enrollment.saved')}
      footer={
        <Button label={t('schedule.enrollment.finish')} onPress={() => goBack(`/client/${clientId}`)} />
      }
    >
      <Notice tone="success" title={t('schedule.enrollment.created', { count: createdCount })} />
      {keptCount > 0 && <Notice title={t('schedule.enrollment.kept', { count: keptCount })} />}
      {clashes.length > 0 && (
        <Notice tone="warning" title={t('schedule.enrollment.clashes', { count: clashes.length })} />
      )}
      {clashes.map(({ appointmentId, start, clientName }) => (
        <ListRow
          key={appointmentId}
          title={capitalize(formatWhen(start, timeZone))}
          subtitle={t('schedule.enrollment.clashWith', { name: clientName })}
          onPress={() => router.push(`/reschedule/${appointmentId}`)}
        />
      ))}
    </StackScreen>
  );
}
