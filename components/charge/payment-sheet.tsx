import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/form-sheet';
import { Button } from '@/components/ui/button';
import { DayField, FormError, MoneyField } from '@/components/ui/form/fields';
import { useParsedForm } from '@/components/ui/form/use-parsed-form';
import type { ShownCharge } from '@/hooks/use-charge';
import { useToday } from '@/hooks/use-today';
import type { Day } from '@shared/domain/calendar';
import { formatDay } from '@shared/domain/date-format';
import { formatMoney } from '@shared/domain/money';
import { parsePayment } from '@shared/domain/received-amounts';
import { parseReceivedDay } from '@shared/domain/received-day';

export interface Payment {
  amountCents: number;
  paidOn: Day;
}

interface PaymentSheetProps {
  charge: ShownCharge;
  onPay: (payment: Payment) => Promise<void>;
  onClose: () => void;
}

export function PaymentSheet({ charge, onClose, onPay }: PaymentSheetProps): ReactElement {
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
    <FormSheet
      unsaved={form.formState.isDirty}
      title={title}
      onClose={onClose}
      footer={<Button label={title} loading={form.formState.isSubmitting} onPress={submit} />}
    >
      <MoneyField
        form={form}
        name="amountCents"
        autoFocus
        onSubmitEditing={submit}
        label={t('receipts.review.received')}
        hint={t('chargePage.payments.balance', { amount: formatMoney(balanceCents) })}
      />
      <DayField form={form} name="paidOn" label={t('receipts.review.receivedOn')} />
      <FormError form={form} />
    </FormSheet>
  );
}
