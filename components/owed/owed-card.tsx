import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openUpload } from '@/components/receipts/open-upload';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { OwedCharge, OwedGroup } from '@/hooks/use-owed';
import { router } from '@/lib/navigation';
import { OwedChargeEntry } from './owed-charge';
import { ToPay } from './to-pay';

const openStatement = (clientId: string): void => router.push(`/statement/${clientId}`);

/** The charges that wait on the same receipt, together. */
function byReceipt(charges: OwedCharge[]): OwedCharge[][] {
  const receiptIds = new Set(charges.map((charge) => charge.pendingReceipt?.id));
  return [...receiptIds].map((id) => charges.filter((charge) => charge.pendingReceipt?.id === id));
}

/** Everything owed to one professional. */
export function OwedCard({ group }: { group: OwedGroup }): ReactElement {
  const { t } = useTranslation();
  const { business, payee, toPay, underReview } = group;
  const students = [...new Map([...toPay, ...underReview].map(({ client }) => [client.id, client])).values()];
  const byStudent = students.length > 1;
  const [student] = students;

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
        {student && !byStudent && (
          <Button
            small
            variant="ghost"
            className="-mr-3"
            label={t('receipts.owed.statement')}
            aria-label={t('receipts.owed.statementOf', { name: student.name })}
            onPress={() => openStatement(student.id)}
          />
        )}
      </View>
      {toPay.length > 0 && <ToPay group={group} byStudent={byStudent} />}
      {byReceipt(underReview).map((charges) => (
        <View key={charges[0]?.id} className="pb-3">
          {charges.map((charge) => (
            <OwedChargeEntry key={charge.id} charge={charge} byStudent={byStudent} />
          ))}
          <Button
            small
            variant="tinted"
            icon="receipt-outline"
            label={t('receipts.owed.replace')}
            onPress={() => openUpload(charges.slice(0, 1))}
          />
        </View>
      ))}
      {byStudent &&
        students.map(({ id, name }) => (
          <ListRow
            key={id}
            bare
            tone="primary"
            className="-mx-4 border-t border-border px-4"
            title={t('receipts.owed.statementOf', { name })}
            onPress={() => openStatement(id)}
          />
        ))}
    </Card>
  );
}
