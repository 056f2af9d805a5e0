import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { RadioGroup } from '@/components/ui/radio-group';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { weekdayOf } from '@shared/domain/calendar';
import { formatDay, formatDayShort } from '@shared/domain/date-format';
import { formatWhen, weekdayShort } from '@shared/domain/session-format';
import { wallClockIn } from '@shared/domain/zone';
import { useTypedStart, type TypedStart } from './start-fields';

/** Tapping one fills the form's date and time. */
export function FreeTimes({ starts, timeZone }: { starts: string[]; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<TypedStart>();
  const typed = useTypedStart(timeZone);
  const label = t('schedule.book.freeTimes');

  function fill(start: string): void {
    const { day, time } = wallClockIn(start, timeZone);
    setValue('day', formatDay(day), { shouldDirty: true, shouldValidate: true });
    setValue('time', time, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View className="gap-2">
      <SectionLabel>{label}</SectionLabel>
      {starts.length === 0 && <Text tone="muted">{t('schedule.book.noFreeTimes')}</Text>}
      <RadioGroup
        label={label}
        options={starts.map((start) => ({ value: start, label: formatWhen(start, timeZone) }))}
        value={typed ?? ''}
        onChange={fill}
        nameOf={(option) => option.label}
        className="flex-row flex-wrap gap-2"
        optionClassName="min-w-[5rem] grow basis-[28%]"
      >
        {({ value: start }, chosen) => {
          const { day, time } = wallClockIn(start, timeZone);
          const tone = chosen ? 'onPrimary' : 'default';
          return (
            <View
              className={cx(
                'grow items-center rounded-control border p-2',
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
            </View>
          );
        }}
      </RadioGroup>
    </View>
  );
}
