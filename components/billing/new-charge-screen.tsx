import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClientField, PARTY_PARSERS } from '@/components/schedule/party-fields';
import { FormScreen } from '@/components/shell/form-screen';
import { Card } from '@/components/ui/card';
import { FieldFrame } from '@/components/ui/field-frame';
import { DayField, MoneyField, TextField } from '@/components/ui/form/fields';
import { optional, useParsedForm } from '@/components/ui/form/use-parsed-form';
import { Notice } from '@/components/ui/notice';
import { useClientDraft, useCreateCharge } from '@/hooks/use-billing-preview';
import { useMonthParam } from '@/hooks/use-month-param';
import { useToday } from '@/hooks/use-today';
import { asApiError } from '@/lib/api';
import { router, useLocalSearchParams } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { parseDay } from '@shared/domain/calendar';
import { formatDay, formatMonthNear } from '@shared/domain/date-format';
import type { Draft } from '@shared/domain/draft';
import { formatMoney, parsePositiveAmount } from '@shared/domain/money';
import { parseLine } from '@shared/domain/text';
import { AmountLine } from './amount-line';
import { dueDateHint } from './charge-text';
import { MonthStepper } from './month-stepper';

const PARSERS = {
  clientId: PARTY_PARSERS.clientId,
  amountCents: parsePositiveAmount,
  dueDate: parseDay,
  description: optional(parseLine),
};

/** The month's lines, and the adjustment that brings them to the typed amount. */
function DraftLines({ draft, typedAmount }: { draft: Draft; typedAmount: string }): ReactElement {
  const { t } = useTranslation();
  const adjustmentCents = (parsePositiveAmount(typedAmount).value ?? draft.amountCents) - draft.amountCents;
  return (
    <FieldFrame label={t('billing.single.lines')}>
      <Card className="gap-2">
        {draft.lines.map((line) => (
          <AmountLine key={line.key} variant="label" label={line.description} cents={line.amountCents} />
        ))}
        {adjustmentCents !== 0 && (
          <AmountLine variant="label" label={t('charges.line.adjustment')} cents={adjustmentCents} />
        )}
      </Card>
    </FieldFrame>
  );
}

/** One charge made by hand. It starts from the client's draft, so that it settles that month's fees and sessions. */
export function NewChargeScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams<{ clientId?: string }>();
  const [month, setMonth] = useState(useMonthParam());
  const [createdId, setCreatedId] = useState<string>();
  const form = useParsedForm(
    { clientId: params.clientId ?? '', amountCents: '', dueDate: '', description: '' },
    PARSERS,
  );
  const [clientId, typedAmount, typedDueDate] = useWatch({
    control: form.control,
    name: ['clientId', 'amountCents', 'dueDate'],
  });
  const query = useClientDraft(clientId, month);
  const draft = query.data?.draft;
  const create = useCreateCharge();

  const {
    getFieldState,
    resetField,
    formState: { isDirty },
  } = form;
  useEffect(() => {
    const proposed = {
      amountCents: draft && draft.amountCents > 0 ? formatMoney(draft.amountCents) : '',
      dueDate: draft ? formatDay(draft.dueDate) : '',
    };
    for (const name of ['amountCents', 'dueDate'] as const)
      if (!getFieldState(name).isDirty) resetField(name, { defaultValue: proposed[name] });
  }, [draft, getFieldState, resetField]);

  useEffect(() => {
    if (createdId && !isDirty) router.replace(`/charge/${createdId}`);
  }, [createdId, isDirty]);

  const issue = form.submit(async ({ description, ...values }) => {
    if (!query.data) {
      // Without the draft on screen, the amount would settle lines that the user has not seen.
      const { error } = await query.refetch();
      throw error ?? new Error(t('billing.single.checkLines'));
    }
    try {
      const { id } = await create({
        ...values,
        month,
        description: description ?? undefined,
        fingerprint: query.data.fingerprint,
      });
      toast.success(t('billing.preview.issued', { count: 1, amount: formatMoney(values.amountCents) }));
      setCreatedId(id);
    } catch (error) {
      if (asApiError(error).status === 409) await query.refetch();
      throw error;
    }
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('billing.single.title')}
        backTo="/billing"
        form={form}
        submitLabel={t('billing.single.issue')}
        onSubmit={issue}
      >
        <ClientField />
        <FieldFrame label={t('billing.single.month')}>
          <MonthStepper month={month} onChange={setMonth} />
        </FieldFrame>
        {query.error && (
          <Notice
            tone="error"
            title={query.error.message}
            actionLabel={t('common.retry')}
            onPress={query.refetch}
          />
        )}
        {draft === null && (
          <Notice
            tone="warning"
            title={t('billing.single.billed', { month: formatMonthNear(month, today) })}
            detail={t('billing.single.billedHint')}
            onPress={() => router.push(`/statement/${clientId}`)}
          />
        )}
        {draft && draft.lines.length > 0 && <DraftLines draft={draft} typedAmount={typedAmount} />}
        <MoneyField form={form} name="amountCents" label={t('billing.single.amount')} />
        <DayField
          form={form}
          name="dueDate"
          label={t('billing.due.label')}
          hint={dueDateHint(parseDay(typedDueDate).value, today)}
        />
        <TextField
          form={form}
          name="description"
          label={t('billing.single.description')}
          placeholder={t('billing.single.descriptionExample')}
          hint={t('billing.single.descriptionHint')}
        />
      </FormScreen>
    </FormProvider>
  );
}
