import { useEffect, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { cx } from '@/components/ui/cx';
import { DayField, TimeField } from '@/components/ui/form/fields';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { parseDay, parseWallTime, weekdayOf } from '@shared/domain/calendar';
import { formatDay, formatDayShort } from '@shared/domain/date-format';
import { formatWhen, weekdayShort } from '@shared/domain/session-format';
import { instantAt, wallClockIn } from '@shared/domain/zone';
import { DeviceTime } from './device-time';

interface TypedStart {
  day: string;
  time: string;
}

export const START_PARSERS = { day: parseDay, time: parseWallTime };

function useTypedStart(timeZone: string): string | undefined {
  const [typedDay, typedTime] = useWatch<TypedStart, ['day', 'time']>({ name: ['day', 'time'] });
  const [day, time] = [parseDay(typedDay).value, parseWallTime(typedTime).value];
  return day && time && instantAt(day, time, timeZone).toISOString();
}

/** A date and a time in the business's zone. */
export function StartFields({ timeZone }: { timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<TypedStart>();
  const start = useTypedStart(timeZone);
  const { clearErrors } = form;
  // A refusal was about the time that had been chosen.
  useEffect(() => clearErrors('root'), [start, clearErrors]);
  return (
    <View className="gap-1.5">
      <DayField form={form} name="day" label={t('schedule.fields.day')} />
      <TimeField form={form} name="time" label={t('schedule.fields.time')} className="mt-2.5" />
      {start ? <DeviceTime start={start} timeZone={timeZone} /> : null}
    </View>
  );
}

/** Tapping one fills the date and the time. */
export function FreeTimes({ starts, timeZone }: { starts: string[]; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<TypedStart>();
  const typed = useTypedStart(timeZone);
  const label = t('schedule.book.freeTimes');
  return (
    <View className="gap-2">
      <SectionLabel>{label}</SectionLabel>
      {starts.length === 0 && <Text tone="muted">{t('schedule.book.noFreeTimes')}</Text>}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {starts.map((start) => {
          const { day, time } = wallClockIn(start, timeZone);
          const chosen = start === typed;
          const tone = chosen ? 'onPrimary' : 'default';
          return (
            <Touchable
              key={start}
              role="radio"
              aria-checked={chosen}
              aria-label={formatWhen(start, timeZone)}
              onPress={() => {
                setValue('day', formatDay(day), { shouldDirty: true, shouldValidate: true });
                setValue('time', time, { shouldDirty: true, shouldValidate: true });
              }}
              className={cx(
                'min-w-[5rem] grow basis-[28%] items-center rounded-control border p-2',
                chosen ? 'border-primary bg-primary' : 'border-border bg-card',
              )}
            >
              <Text
                variant="meta"
                tone={tone}
              >{`${weekdayShort(weekdayOf(day))}, ${formatDayShort(day)}`}</Text>
              <Text variant="row" weight="bold" tone={tone} tabular>
                {time}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** Offered for as long as the refusal of a clash is on screen. */
export function TogetherButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState();
  return errors.root ? (
    <Button variant="secondary" icon="people-outline" label={t('schedule.book.together')} onPress={onPress} />
  ) : null;
}
