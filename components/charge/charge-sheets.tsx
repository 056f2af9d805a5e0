import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { DayField, FormError, MoneyField, TextField } from '@/components/ui/form/fields';
import { useParsedForm } from '@/components/ui/form/use-parsed-form';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { ShownCharge } from '@/hooks/use-charge';
import { useVoidCharge } from '@/hooks/use-charge-amendments';
import { useToday } from '@/hooks/use-today';
import { toast } from '@/lib/toast';
import type { Day } from '@shared/domain/calendar';
import { formatDay } from '@shared/domain/date-format';
import { LIMITS } from '@shared/domain/limits';
import { formatMoney } from '@shared/domain/money';
import { parsePayment } from '@shared/domain/received-amounts';
import { parseReceivedDay } from '@shared/domain/received-day';
import { parseLine } from '@shared/domain/text';

interface ChargeSheetProps {
  charge: ShownCharge;
  onClose: () => void;
}

export interface Payment {
  amountCents: number;
  paidOn: Day;
}

export function PaymentSheet({
  charge,
  onClose,
  onPay,
}: ChargeSheetProps & { onPay: (payment: Payment) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { balanceCents } = charge;
  const form = useParsedForm(
    { amountCents: formatMoney(balanceCents), paidOn: formatDay(today) },
    {
      amountCents: (typed: string) => parsePayment(typed, balanceCents),
      paidOn: (typed: string) => parseReceivedDay(typed, today),
    },
  );
  const submit = form.submit((payment) => onPay(payment).then(onClose));
  const title = t('chargePage.payments.record');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={title} loading={form.formState.isSubmitting} onPress={submit} />}
    >
      <MoneyField
        form={form}
        name="amountCents"
        label={t('receipts.review.received')}
        hint={t('chargePage.payments.balance', { amount: formatMoney(balanceCents) })}
      />
      <DayField form={form} name="paidOn" label={t('receipts.review.receivedOn')} />
      <FormError form={form} />
    </Sheet>
  );
}

export function VoidSheet({ charge: { id, version, lines }, onClose }: ChargeSheetProps): ReactElement {
  const { t } = useTranslation();
  const voidCharge = useVoidCharge();
  const [waiveLines, setWaiveLines] = useState(false);
  const form = useParsedForm(
    { reason: '' },
    { reason: (typed: string) => parseLine(typed, LIMITS.reasonLength) },
  );
  const submit = form.submit(async ({ reason }) => {
    await voidCharge({ id, version, reason, waiveLines });
    onClose();
    toast.success(t('chargePage.void.done'));
  });
  const title = t('chargePage.void.title');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button variant="danger" label={title} loading={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <Text tone="muted">{t('chargePage.void.hint')}</Text>
      <TextField form={form} name="reason" label={t('chargePage.void.reason')} />
      {lines.some(({ kind }) => kind !== 'adjustment') && (
        <Checkbox
          label={t('chargePage.void.waive')}
          detail={t('chargePage.void.waiveHint')}
          checked={waiveLines}
          onChange={setWaiveLines}
        />
      )}
      <FormError form={form} />
    </Sheet>
  );
}
