import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/shell/form-screen';
import { SelectField, TextField, WholeNumberField } from '@/components/ui/form/fields';
import { useParsedForm } from '@/components/ui/form/use-parsed-form';
import { Text } from '@/components/ui/text';
import { useCreateBusiness } from '@/hooks/use-onboarding';
import { useSession } from '@/hooks/use-session';
import { router } from '@/lib/navigation';
import { RANGES } from '@shared/domain/business';
import { LIMITS } from '@shared/domain/limits';
import { parseLine, parseText, parseWholeNumber } from '@shared/domain/text';
import { deviceTimeZone, timeZoneOptions } from '@/components/business/time-zones';

export default function BusinessSetup(): ReactElement {
  const { t } = useTranslation();
  const { hasBusiness } = useSession();
  const form = useParsedForm(
    { name: '', defaultDurationMin: '60', paymentInstructions: '', timeZone: deviceTimeZone() },
    {
      name: parseLine,
      defaultDurationMin: (typed: string) => parseWholeNumber(typed, ...RANGES.durationMin),
      paymentInstructions: (typed: string) => parseText(typed, LIMITS.instructionsLength),
    },
  );
  const { isDirty } = form.formState;
  useEffect(() => {
    if (!hasBusiness || isDirty) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace('/billing');
  }, [hasBusiness, isDirty]);

  return (
    <FormScreen
      title={t('auth.setup.title')}
      form={form}
      submitLabel={t('auth.setup.submit')}
      onSubmit={form.submit(useCreateBusiness().mutateAsync)}
    >
      <Text tone="muted">{t('auth.setup.intro')}</Text>
      <TextField
        form={form}
        name="name"
        label={t('auth.setup.name')}
        hint={t('auth.setup.nameHint')}
        autoCapitalize="words"
      />
      <WholeNumberField form={form} name="defaultDurationMin" label={t('auth.setup.duration')} />
      <TextField
        form={form}
        name="paymentInstructions"
        label={t('auth.setup.instructions')}
        placeholder={t('auth.setup.instructionsExample')}
        hint={t('auth.setup.instructionsHint')}
        multiline
      />
      <SelectField form={form} name="timeZone" label={t('auth.setup.timeZone')} options={timeZoneOptions()} />
    </FormScreen>
  );
}
