import { attempt } from '@/components/ui/attempt';
import { confirm, type Question } from '@/components/ui/confirm';
import { useAppointmentCommands, type AgendaItem } from '@/hooks/use-agenda';
import type { MySession } from '@/hooks/use-upcoming';
import { haptics } from '@/lib/device/haptics';
import type { StatusAction } from '@shared/domain/appointment-state';
import { formatWhen } from '@shared/domain/session-format';
import { dayIn } from '@shared/domain/zone';
import { t } from '@shared/i18n';

type Session = AgendaItem | MySession;

/** Cancelled and done are final, so cancelling always asks, and so does marking a later day's session done. */
function questionFor(action: StatusAction, session: Session, timeZone: string): Question | undefined {
  const when = formatWhen(session.start, timeZone);
  if (action === 'cancel') {
    const name = 'businessName' in session ? session.businessName : session.clientName;
    return {
      title: t('schedule.actions.cancelTitle'),
      message: t('schedule.actions.cancelBody', { name, when }),
      confirmLabel: t('schedule.actions.cancelSession'),
      cancelLabel: t('schedule.actions.keep'),
      destructive: true,
    };
  }
  if (action === 'confirm' || dayIn(session.start, timeZone) <= dayIn(new Date(), timeZone)) return undefined;
  return {
    title: t('schedule.actions.earlyDoneTitle'),
    message: t('schedule.actions.earlyDoneBody', { when }),
    confirmLabel: t('schedule.actions.done'),
    cancelLabel: t('common.back'),
  };
}

export function useStatusAction(session: Session, timeZone: string): (action: StatusAction) => Promise<void> {
  const { change } = useAppointmentCommands();
  return async (action) => {
    const question = questionFor(action, session, timeZone);
    if (question && !(await confirm(question))) return;
    if (action !== 'cancel') haptics.success();
    await attempt(() => change(session, action));
  };
}
