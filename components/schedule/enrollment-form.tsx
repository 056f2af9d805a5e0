import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/shell/form-screen';
import { RecordScreen } from '@/components/shell/record-screen';
import { attempt } from '@/components/ui/attempt';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { DayField } from '@/components/ui/form/fields';
import { useParsedForm } from '@/components/ui/form/use-parsed-form';
import { Notice } from '@/components/ui/notice';
import {
  useEnrollment,
  useEnrollmentCommands,
  type Enrollment,
  type SavedEnrollment,
} from '@/hooks/use-enrollments';
import { useToday } from '@/hooks/use-today';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { formatMoney } from '@shared/domain/money';
import { EnrollmentOutcome } from './enrollment-outcome';
import { describeDates } from './enrollment-text';
import { blankEnrollment, ENROLLMENT_PARSERS, typedEnrollment } from './enrollment-values';
import { ClientField, ServiceField } from './party-fields';
import { IncludePastField, SlotFields } from './slot-fields';
import { TermsFields } from './terms-fields';

function EndButton({ enrollment: { id, clientId } }: { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation();
  const { end } = useEnrollmentCommands();
  const label = t('schedule.enrollment.end');

  async function endAfterAsking(): Promise<void> {
    const question = { title: t('schedule.enrollment.endTitle'), message: t('schedule.enrollment.endBody') };
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    await attempt(async () => {
      await end({ id });
      toast.success(t('schedule.enrollment.ended'));
      goBack(`/client/${clientId}`);
    });
  }
  return <Button variant="ghostDanger" label={label} onPress={endAfterAsking} />;
}

export function EnrollmentForm({
  clientId = '',
  enrollment,
}: {
  clientId?: string;
  enrollment?: Enrollment;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { create, update } = useEnrollmentCommands();
  const [outcome, setOutcome] = useState<SavedEnrollment>();
  const [servicePrice, setServicePrice] = useState<number>();
  const form = useParsedForm(
    enrollment ? typedEnrollment(enrollment, today) : blankEnrollment(clientId, today),
    ENROLLMENT_PARSERS,
  );
  const { control, getValues, setValue } = form;
  const { dirtyFields } = useFormState({ control });
  const billingType = useWatch({ control, name: 'billingType' });

  // A service's price is that of one session, so it prefills no monthly fee, and never replaces a typed amount.
  const prefilled = useRef('');
  useEffect(() => {
    if (!['', prefilled.current].includes(getValues('amountCents'))) return;
    prefilled.current =
      billingType === 'perSession' && servicePrice !== undefined ? formatMoney(servicePrice) : '';
    setValue('amountCents', prefilled.current, { shouldValidate: prefilled.current !== '' });
  }, [billingType, servicePrice, getValues, setValue]);

  const submit = form.submit(
    async ({ clientId, includePast, billingType, amountCents, fromMonth, ...plan }) => {
      const terms = { billingType, amountCents };
      const newTerms = dirtyFields.billingType || dirtyFields.amountCents || dirtyFields.fromMonth;
      const saved = enrollment
        ? await update({ id: enrollment.id, ...plan, ...(newTerms && { ...terms, fromMonth }) })
        : await create({ clientId, includePast, ...plan, ...terms });
      if (saved.clashes.length > 0 || saved.keptCount > 0) return setOutcome(saved);
      toast.success(t('schedule.enrollment.saved'));
      goBack(`/client/${clientId}`);
    },
  );

  if (outcome) return <EnrollmentOutcome saved={outcome} />;
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(enrollment ? 'schedule.enrollment.edit' : 'schedule.enrollment.add')}
        form={form}
        submitLabel={t('schedule.enrollment.submit')}
        onSubmit={submit}
      >
        {enrollment?.active === false && (
          <Notice title={describeDates(enrollment, today).join()} detail={t('schedule.enrollment.resume')} />
        )}
        <ClientField disabled={enrollment !== undefined} />
        <ServiceField
          valueLabel={enrollment?.serviceName}
          onPick={({ priceCents }) => setServicePrice(priceCents)}
        />
        <SlotFields />
        <TermsFields enrollment={enrollment} />
        <DayField form={form} name="startDate" label={t('schedule.enrollment.startDate')} />
        {!enrollment && <IncludePastField />}
        <DayField form={form} name="endDate" label={t('schedule.enrollment.endDate')} />
        {enrollment?.active && <EndButton enrollment={enrollment} />}
      </FormScreen>
    </FormProvider>
  );
}

export function EditEnrollment({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('schedule.enrollment.edit')} query={useEnrollment(id)}>
      {(enrollment) => <EnrollmentForm enrollment={enrollment} />}
    </RecordScreen>
  );
}
