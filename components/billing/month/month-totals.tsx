import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { router } from '@/lib/navigation';
import type { MonthSummary } from '@/lib/outbox/month-overlay';
import type { ChargeFilter } from '@shared/domain/charge-list';
import { formatMoney, formatMoneyShort } from '@shared/domain/money';
import { TotalTile } from '../total-tile';

const TILES = [
  { filter: 'owed', tone: 'error' },
  { filter: 'underReview', tone: 'warning' },
  { filter: 'paid', tone: 'success' },
] as const;

/** Screen width that each character of the three large figures needs, margins included. */
const WIDTH_PER_CHARACTER = 15.5;
/** A tile with a short figure is still as wide as its label. */
const MIN_CHARACTERS = 7;

interface MonthTotalsProps {
  summary: MonthSummary;
  onFilter: (filter: ChargeFilter) => void;
}

export function MonthTotals({ summary, onFilter }: MonthTotalsProps): ReactElement | null {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { totals, counts, billedCents, arrearsCents } = summary;
  const arrears = t('billing.totals.arrears', { amount: formatMoney(arrearsCents) });
  const openDebtors = (): void => router.push('/debtors');
  if (counts.all === 0)
    return arrearsCents > 0 ? <Notice tone="error" title={arrears} onPress={openDebtors} /> : null;

  const characters = Object.values(totals)
    .map((cents) => formatMoneyShort(cents).padEnd(MIN_CHARACTERS))
    .join('').length;
  // Rounded down, so that 100% means that nothing is missing.
  const percent = Math.floor((100 * totals.paidCents) / billedCents);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {TILES.map(({ filter, tone }) => (
          <TotalTile
            key={filter}
            label={t(`billing.totals.${filter}`)}
            cents={totals[`${filter}Cents`]}
            detail={t('billing.clients', { count: counts[filter] })}
            tone={tone}
            compact={characters * WIDTH_PER_CHARACTER > width}
            onPress={() => onFilter(filter)}
          />
        ))}
      </View>
      <Card flush>
        <Touchable
          accessibilityHint={t('billing.history.title')}
          onPress={() => router.push('/billing-history')}
          className="gap-2 p-3"
        >
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="row" className="grow">
              {t('billing.totals.received', { percent })}
            </Text>
            <Text variant="meta" tabular>
              {t('billing.totals.of', { amount: formatMoney(billedCents) })}
            </Text>
            <Icon name="stats-chart" size={14} />
          </View>
          <ProgressBar
            total={billedCents}
            parts={[
              { value: totals.paidCents, className: 'bg-success' },
              { value: totals.underReviewCents, className: 'bg-warning' },
            ]}
          />
        </Touchable>
        {arrearsCents > 0 && (
          <Touchable onPress={openDebtors} className="-mt-3 min-h-11 flex-row items-center gap-2 px-3 py-2">
            <Text variant="label" tone="error" className="flex-1">
              {arrears}
            </Text>
            <Icon name="chevron-forward" size={16} tone="error" />
          </Touchable>
        )}
      </Card>
    </>
  );
}
