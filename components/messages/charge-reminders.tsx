import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import type { ShownCharge } from '@/hooks/use-charge';
import { useChargeReminders, useReminderActions, type ChargeReminders as State } from '@/hooks/use-reminders';
import { useToday } from '@/hooks/use-today';
import { toast } from '@/lib/toast';
import type { Day } from '@shared/domain/calendar';
import { chargeAllows } from '@shared/domain/charge-state';
import { formatDayNear } from '@shared/domain/date-format';
import { isPaused } from '@shared/domain/reminder-dates';
import { t as translate } from '@shared/i18n';
import { PauseSheet } from './pause-sheet';
import { ReminderRow } from './reminder-row';
import { ShareCharge } from './share-charge';

function outlook(charge: ShownCharge, { channel, nextDays: [next] }: State, today: Day): string {
  if (!channel) return translate('messages.charge.noApp');
  if (charge.remindersPausedUntil && isPaused(charge, today))
    return translate('messages.charge.paused', { day: formatDayNear(charge.remindersPausedUntil, today) });
  if (!next) return translate('messages.charge.usedUp');
  return translate(channel === 'sms' ? 'messages.charge.nextBySms' : 'messages.charge.next', {
    day: formatDayNear(next, today),
  });
}

function Controls({ charge, state }: { charge: ShownCharge; state: State }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { sendNow, sending, pauseUntil, pausing } = useReminderActions(charge.id);
  const [choosing, setChoosing] = useState(false);
  const paused = isPaused(charge, today);
  const fail = (error: Error): void => toast.error(error.message);
  return (
    <>
      <Text variant="row">{outlook(charge, state, today)}</Text>
      {state.channel && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            variant="secondary"
            icon="notifications-outline"
            className="grow"
            label={t('messages.charge.sendNow')}
            loading={sending}
            disabled={state.sendNowRefusal !== null}
            onPress={() => sendNow().then(() => toast.success(t('messages.charge.sent')), fail)}
          />
          <Button
            small
            variant="secondary"
            icon={paused ? 'play-outline' : 'pause-outline'}
            className="grow"
            label={t(paused ? 'messages.charge.resume' : 'messages.charge.pause')}
            loading={pausing}
            onPress={() => (paused ? pauseUntil(null).catch(fail) : setChoosing(true))}
          />
        </View>
      )}
      {state.sendNowRefusal === 'remindedToday' && (
        <Text variant="meta">{t('messages.refusal.remindedToday')}</Text>
      )}
      {choosing && <PauseSheet onPause={pauseUntil} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** For the professional: what comes next, what was sent and what became of it, and the message to send by hand. */
export function ChargeReminders({ charge }: { charge: ShownCharge }): ReactElement | null {
  const { t } = useTranslation();
  const state = useChargeReminders(charge.id).data;
  const owed = chargeAllows(charge, 'remind');
  if (!owed && !state?.history.length) return null;
  return (
    <>
      <SectionLabel>{t('messages.charge.title')}</SectionLabel>
      <RowGroup>
        {owed && (
          <View className="gap-2.5 p-3">
            {/* The server still counts the charge as decided until a queued revert reaches it. */}
            {state && state.sendNowRefusal !== 'notOwed' && <Controls charge={charge} state={state} />}
            <ShareCharge charge={charge} />
          </View>
        )}
        {state?.history.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} timeZone={charge.business.timeZone} />
        ))}
      </RowGroup>
    </>
  );
}
