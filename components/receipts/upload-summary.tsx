import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { UploadTarget } from '@/hooks/use-send-receipt';
import { useToday } from '@/hooks/use-today';
import { formatMoney, sumCents } from '@shared/domain/money';
import { chargeTitle, studentsOf } from '@/components/billing/charge-titles';

/** Who gets the receipt, and what it pays. */
export function UploadSummary({ charges }: Pick<UploadTarget, 'charges'>): ReactElement {
  const { t } = useTranslation();
  const [first] = charges;
  const today = useToday(first?.business.timeZone);
  const isPro = first?.side === 'pro';
  const name = isPro ? studentsOf(charges) : (first?.business.name ?? '');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={t(isPro ? 'receipts.send.from' : 'receipts.send.to', { name })}
      subtitle={charges.map((charge) => chargeTitle(charge, today)).join('\n')}
      trailing={
        <Text variant="row" tabular>
          {formatMoney(sumCents(charges, (charge) => charge.balanceCents))}
        </Text>
      }
    />
  );
}
