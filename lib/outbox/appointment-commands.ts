import { statusAfter, type StatusAction } from '@shared/domain/appointment-state';
import { formatWhen } from '@shared/domain/session-format';
import { DEFAULT_TIME_ZONE } from '@shared/domain/zone';
import { t } from '@shared/i18n';
import { useSessionStore } from '../session/session-store';
import type { Session } from './appointment-overlay';
import type { SessionFacts } from './command';
import { submit, type Submitted } from '.';

type NamedSession = Session & { clientName: string; businessName?: string; timeZone?: string };

function subjectOf({ clientName, businessName, start, timeZone }: NamedSession): string {
  const zone = timeZone ?? useSessionStore.getState().me?.business?.timeZone ?? DEFAULT_TIME_ZONE;
  return `${businessName ?? clientName}, ${formatWhen(start, zone)}`;
}

function factsOf({ clientId, serviceId, start, status, note }: Session): SessionFacts {
  return { clientId, serviceId, start, status, note };
}

export function changeAppointment(session: NamedSession, action: StatusAction): Promise<Submitted> {
  return submit({
    procedure: 'appointments.change',
    input: { id: session.id, action, seenStart: session.start },
    session: { ...factsOf(session), status: statusAfter(action) },
    label: t(`offline.command.${action}`, { subject: subjectOf(session) }),
  });
}

/** `session.note` is the text that the edit started from. */
export function setAppointmentNote(
  session: NamedSession & { note: string },
  note: string,
): Promise<Submitted> {
  return submit({
    procedure: 'appointments.setNote',
    input: { id: session.id, note, base: session.note },
    session: { ...factsOf(session), note },
    label: t('offline.command.setNote', { subject: subjectOf(session) }),
  });
}
