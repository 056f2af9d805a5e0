import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chargeTitle } from '@/components/billing/charge-titles';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { DayInput, MoneyInput } from '@/components/ui/typed-inputs';
import type { QueueItem } from '@/hooks/use-review-queue';
import { useToday } from '@/hooks/use-today';
import { formatMoney } from '@shared/domain/money';
import type { ReceivedForm } from './use-received-form';

export function ReceivedFields({
  item: { charges },
  form,
}: {
  item: QueueItem;
  form: ReceivedForm;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { amounts, errors, remainingCents } = form;
  const several = charges.length > 1;

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap gap-2.5">
        <MoneyInput
          className="shrink grow basis-[7rem]"
          label={t('receipts.review.received')}
          value={amounts.total}
          error={errors.totalError}
          onChangeText={form.typeTotal}
        />
        <DayInput
          // iOS unfolds its calendar under the field, and needs the whole width for it.
          className="ios:basis-full shrink grow basis-[10rem]"
          label={t('receipts.review.receivedOn')}
          value={form.day}
          error={errors.dayError}
          onChangeText={form.typeDay}
        />
      </View>
      {several &&
        charges.map((charge, index) => (
          <View key={charge.id} className="gap-1 border-t border-border pt-2.5">
            <View className="flex-row flex-wrap items-center gap-2">
              <View className="shrink grow basis-[7rem] gap-0.5">
                <Text variant="label">{chargeTitle(charge, today)}</Text>
                <Text variant="meta">
                  {t('receipts.review.balance', { amount: formatMoney(charge.balanceCents) })}
                </Text>
              </View>
              <MoneyInput
                hideLabel
                className="w-[8.5rem] max-w-full"
                label={t('receipts.review.shareOf', { charge: chargeTitle(charge, today) })}
                value={amounts.shares[index] ?? ''}
                onChangeText={(typed) => form.typeShare(index, typed)}
              />
            </View>
            <FieldError error={errors.shareErrors[index]} />
          </View>
        ))}
      {remainingCents > 0 && (
        <Text variant="label" weight="normal" tone="warning">
          {t('receipts.review.remains', { amount: formatMoney(remainingCents) })}
        </Text>
      )}
    </Card>
  );
}
