import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PixBlock } from '@/components/receipts/pix-block';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { OwedCharge, OwedGroup } from '@/hooks/use-owed';
import { router } from '@/lib/navigation';
import { LIMITS } from '@shared/domain/limits';
import { formatMoney, sumCents } from '@shared/domain/money';
import { OwedChargeEntry } from './owed-charge';

const openUpload = (charges: OwedCharge[]): void =>
  router.push(`/send-receipt?chargeIds=${charges.map(({ id }) => id).join(',')}`);

/** The charges still to pay. With several, the Pix code and the receipt are for the ticked ones together. */
function ToPay({
  group: { toPay, payee },
  byStudent,
}: {
  group: OwedGroup;
  byStudent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [untickedIds, setUntickedIds] = useState<string[]>([]);
  const several = toPay.length > 1;
  const ticked = toPay
    .filter(({ id }) => !several || !untickedIds.includes(id))
    .slice(0, LIMITS.chargesPerReceipt);
  const amountCents = sumCents(ticked, (charge) => charge.balanceCents);

  const tickOf = (charge: OwedCharge) => ({
    checked: ticked.includes(charge),
    disabled: !ticked.includes(charge) && ticked.length === LIMITS.chargesPerReceipt,
    onChange: (checked: boolean) =>
      setUntickedIds((ids) => (checked ? ids.filter((id) => id !== charge.id) : [...ids, charge.id])),
  });

  return (
    <View className="pb-3">
      {toPay.map((charge) => (
        <OwedChargeEntry
          key={charge.id}
          charge={charge}
          byStudent={byStudent}
          prominent={!several}
          tick={several ? tickOf(charge) : undefined}
        />
      ))}
      {ticked.length === 0 ? (
        <Notice title={t('receipts.owed.tickOne')} />
      ) : (
        <View className="gap-2.5">
          {several && (
            <View
              accessible
              aria-live="polite"
              className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border pt-2.5"
            >
              <Text tone="muted">{t('receipts.owed.total', { count: ticked.length })}</Text>
              <Text variant="hero" className="max-w-full">
                {formatMoney(amountCents)}
              </Text>
            </View>
          )}
          <PixBlock payee={payee} amountCents={amountCents}>
            <Button
              icon="cloud-upload-outline"
              label={t(
                ticked.every(({ status }) => status === 'rejected')
                  ? 'receipts.owed.sendAgain'
                  : 'receipts.owed.send',
              )}
              onPress={() => openUpload(ticked)}
            />
          </PixBlock>
        </View>
      )}
    </View>
  );
}

/** Everything owed to one professional. */
export function OwedCard({ group }: { group: OwedGroup }): ReactElement {
  const { t } = useTranslation();
  const { business, payee, toPay, underReview } = group;
  const students = [...new Map([...toPay, ...underReview].map(({ client }) => [client.id, client])).values()];
  const statementOf = ({ id, name }: OwedCharge['client']): ReactElement => (
    <Button
      key={id}
      small
      variant="ghost"
      label={students.length > 1 ? t('receipts.owed.statementOf', { name }) : t('receipts.owed.statement')}
      aria-label={t('receipts.owed.statementOf', { name })}
      onPress={() => router.push(`/statement/${id}`)}
    />
  );

  return (
    <Card flush className="px-4 pt-3.5">
      <View className="flex-row flex-wrap items-center gap-x-2.5 pb-3">
        <Avatar name={business.name} />
        <View className="shrink grow basis-[6rem] gap-0.5">
          <Text role="heading" aria-level={2} variant="row" numberOfLines={2}>
            {business.name}
          </Text>
          {payee.name !== business.name && (
            <Text variant="meta" numberOfLines={1}>
              {payee.name}
            </Text>
          )}
        </View>
        {students.length === 1 && <View className="-mr-3">{students.map(statementOf)}</View>}
      </View>
      {toPay.length > 0 && <ToPay group={group} byStudent={students.length > 1} />}
      {underReview.map((charge) => (
        <View key={charge.id} className="pb-3">
          <OwedChargeEntry charge={charge} byStudent={students.length > 1} />
          <Button
            small
            variant="tinted"
            icon="receipt-outline"
            label={t('receipts.owed.replace')}
            onPress={() => openUpload([charge])}
          />
        </View>
      ))}
      {students.length > 1 && (
        <View className="-mt-2 flex-row flex-wrap justify-center pb-1">{students.map(statementOf)}</View>
      )}
    </Card>
  );
}
