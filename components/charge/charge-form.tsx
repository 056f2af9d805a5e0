import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { chargeTitle } from '@/components/billing/charge-titles';
import { FormScreen } from '@/components/shell/form-screen';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { FieldFrame } from '@/components/ui/field-frame';
import { DayField, MoneyField, TextField } from '@/components/ui/form/fields';
import { optional, useParsedForm } from '@/components/ui/form/use-parsed-form';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { type ShownCharge } from '@/hooks/use-charge';
import { useEditCharge } from '@/hooks/use-charge-amendments';
import { useToday } from '@/hooks/use-today';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { parseDay } from '@shared/domain/calendar';
import { formatDay } from '@shared/domain/date-format';
import { formatMoney, parseAmount, parsePositiveAmount, sumCents } from '@shared/domain/money';
import type { Parsed } from '@shared/domain/parsed';
import { parseLine } from '@shared/domain/text';
import { t as translate } from '@shared/i18n';

function parseNewAmount(typed: string, paidCents: number): Parsed<number> {
  const amount = parsePositiveAmount(typed);
  return amount.value !== undefined && amount.value < paidCents
    ? { error: translate('charges.error.belowPaid', { paid: formatMoney(paidCents) }) }
    : amount;
}

interface ChargeFormProps {
  /** As it was when the form opened. */
  charge: ShownCharge;
  /** Set once the charge has changed elsewhere. */
  onReload: (() => void) | undefined;
}

export function ChargeForm({ charge, onReload }: ChargeFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const edit = useEditCharge();
  const { id, version, lines, paidCents } = charge;
  const form = useParsedForm(
    {
      waiveLineIds: [] as string[],
      amountCents: formatMoney(charge.amountCents),
      description: '',
      dueDate: formatDay(charge.dueDate),
    },
    {
      amountCents: (typed: string) => parseNewAmount(typed, paidCents),
      description: optional(parseLine),
      dueDate: parseDay,
    },
  );
  const [waivedIds, typedAmount] = useWatch({ control: form.control, name: ['waiveLineIds', 'amountCents'] });
  const keptCents = (waived: string[]): number =>
    sumCents(lines, (line) => (waived.includes(line.id) ? 0 : line.amountCents));
  const adjustmentCents = (parseAmount(typedAmount).value ?? keptCents(waivedIds)) - keptCents(waivedIds);

  /** The total goes back to the sum of the lines, so that waiving one never turns into an adjustment. */
  function keep(lineId: string, kept: boolean): void {
    const waived = kept ? waivedIds.filter((each) => each !== lineId) : [...waivedIds, lineId];
    form.setValue('waiveLineIds', waived, { shouldDirty: true });
    form.setValue('amountCents', formatMoney(Math.max(0, keptCents(waived))), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const submit = form.submit(async ({ description, ...values }) => {
    await edit({ id, version, description: description ?? undefined, ...values });
    toast.success(t('common.saved'));
    goBack(`/charge/${id}`);
  });

  return (
    <FormScreen title={t('chargePage.edit.title')} backTo={`/charge/${id}`} form={form} onSubmit={submit}>
      <Text variant="row">{chargeTitle(charge, today)}</Text>
      {onReload && !form.formState.isSubmitting && !form.formState.isSubmitSuccessful && (
        <Notice
          tone="warning"
          title={t('chargePage.edit.changed')}
          actionLabel={t('chargePage.edit.reload')}
          onPress={onReload}
        />
      )}
      <FieldFrame label={t('chargePage.lines')} hint={t('chargePage.edit.linesHint')}>
        <Card flush className="px-3 py-1">
          {lines.map((line) => (
            <Checkbox
              key={line.id}
              label={line.description}
              detail={formatMoney(line.amountCents)}
              checked={!waivedIds.includes(line.id)}
              onChange={(kept) => keep(line.id, kept)}
            />
          ))}
        </Card>
      </FieldFrame>
      {keptCents(waivedIds) <= 0 && <Notice tone="warning" title={t('charges.error.nothingLeft')} />}
      <MoneyField
        form={form}
        name="amountCents"
        label={t('chargePage.edit.amount')}
        hint={paidCents > 0 ? t('chargePage.edit.paidHint', { paid: formatMoney(paidCents) }) : undefined}
      />
      {adjustmentCents !== 0 && (
        <TextField
          form={form}
          name="description"
          label={t('chargePage.edit.adjustment', { amount: formatMoney(adjustmentCents) })}
          placeholder={t('charges.line.adjustment')}
        />
      )}
      <DayField
        form={form}
        name="dueDate"
        label={t('chargePage.edit.dueDate')}
        hint={t('chargePage.edit.dueDateHint')}
      />
    </FormScreen>
  );
}
