import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { addDays, weekdayOf, type Day } from '@shared/domain/calendar';
import { formatDayLong } from '@shared/domain/date-format';
import { weekdayShort } from '@shared/domain/session-format';

const AROUND = [-3, -2, -1, 0, 1, 2, 3];

/** Seven columns have little room for large text, and the header repeats the day in full. */
const capped = (fontSize: number) => ({
  maxFontSizeMultiplier: 1.3,
  style: { fontSize, lineHeight: fontSize + 4 },
});

interface WeekStripProps {
  day: Day;
  today: Day;
  onChange: (day: Day) => void;
}

/** Seven days around the chosen one, so that tapping an edge walks through the weeks. */
export function WeekStrip({ day, today, onChange }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('schedule.today.days')} className="-mx-[3px] flex-row">
      {AROUND.map((distance) => {
        const each = addDays(day, distance);
        const chosen = distance === 0;
        const tone = chosen ? 'onPrimary' : each === today ? 'primary' : 'default';
        return (
          <Touchable
            key={each}
            role="radio"
            aria-checked={chosen}
            aria-label={formatDayLong(each)}
            onPress={() => onChange(each)}
            className="flex-1 px-[3px]"
          >
            <View
              className={cx(
                'items-center gap-0.5 rounded-control border py-1.5',
                chosen
                  ? 'border-primary bg-primary'
                  : each === today
                    ? 'border-primary bg-card'
                    : 'border-border bg-card',
              )}
            >
              <Text variant="meta" tone={tone} {...capped(12)}>
                {weekdayShort(weekdayOf(each))}
              </Text>
              <Text variant="row" weight="bold" tone={tone} {...capped(15)}>
                {Number(each.slice(8))}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
