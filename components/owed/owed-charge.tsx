import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChargeChip } from '@/components/billing/charge-chip';
import { chargeTitle, monthAndDue, studentOf } from '@/components/receipts/charge-words';
import { Checkbox } from '@/components/ui/checkbox';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { OwedCharge } from '@/hooks/use-owed';
import { useToday } from '@/hooks/use-today';
import { router } from '@/lib/navigation';
import { formatMoney, sumCents } from '@shared/domain/money';

const MAX_LINES = 5;

function Line({ label, cents }: { label: string; cents: number }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Text variant="meta" className="flex-1">
        {label}
      </Text>
      <Text variant="meta" tabular>
        {formatMoney(cents)}
      </Text>
    </View>
  );
}

/** What is shown always adds up to the balance: lines past the first few are summed into one. */
function Lines({ charge: { lines, paidCents } }: { charge: OwedCharge }): ReactElement {
  const { t } = useTranslation();
  const shown = lines.length > MAX_LINES ? lines.slice(0, MAX_LINES - 1) : lines;
  const rest = lines.slice(shown.length);
  return (
    <View className="gap-1">
      {shown.map((line) => (
        <Line key={line.id} label={line.description} cents={line.amountCents} />
      ))}
      {rest.length > 0 && (
        <Line
          label={t('receipts.owed.moreLines', { count: rest.length })}
          cents={sumCents(rest, (line) => line.amountCents)}
        />
      )}
      {paidCents > 0 && <Line label={t('receipts.owed.alreadyPaid')} cents={-paidCents} />}
    </View>
  );
}

interface OwedChargeEntryProps {
  charge: OwedCharge;
  /** Its balance is the amount to pay, so it is the card's large figure. */
  prominent?: boolean;
  tick?: { checked: boolean; disabled: boolean; onChange: (checked: boolean) => void };
}

export function OwedChargeEntry({ charge, prominent, tick }: OwedChargeEntryProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday(charge.business.timeZone);
  const title = chargeTitle(charge, today);

  return (
    <View className="flex-row border-t border-border pt-3">
      {tick && (
        <View className="-ml-2.5 -mt-1.5">
          <Checkbox hideLabel label={t('receipts.owed.include', { charge: title })} {...tick} />
        </View>
      )}
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
          <View className="shrink grow basis-[8rem] gap-0.5">
            <Text variant="row">{studentOf(charge)}</Text>
            <Text variant="meta">{monthAndDue(charge, today)}</Text>
          </View>
          <ChargeChip charge={charge} />
        </View>
        {charge.status === 'rejected' && (
          <Notice
            tone="error"
            title={t('receipts.owed.rejected')}
            detail={charge.rejectReason ?? undefined}
          />
        )}
        <Lines charge={charge} />
        <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant={prominent ? 'hero' : 'row'} tabular>
            {formatMoney(charge.balanceCents)}
          </Text>
          <Touchable
            role="link"
            aria-label={t('receipts.owed.detailsOf', { charge: title })}
            onPress={() => router.push(`/charge/${charge.id}`)}
            className="min-h-11 justify-center"
          >
            <Text variant="label" tone="primary">
              {t('receipts.owed.details')}
            </Text>
          </Touchable>
        </View>
      </View>
    </View>
  );
}
