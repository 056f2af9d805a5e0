import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/shell/form-screen';
import { TextField } from '@/components/ui/form/fields';
import { useParsedForm } from '@/components/ui/form/use-parsed-form';
import { Text } from '@/components/ui/text';
import { useSaveName } from '@/hooks/use-onboarding';
import { useMe } from '@/hooks/use-session';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { formatPhone } from '@shared/domain/phone';
import { parseLine } from '@shared/domain/text';

export function ProfileForm(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const { mutateAsync: saveName } = useSaveName();
  const form = useParsedForm({ name: user.name }, { name: parseLine });
  const submit = form.submit(async (values) => {
    await saveName(values);
    toast.success(t('common.saved'));
    goBack();
  });
  return (
    <FormScreen title={t('account.profile.title')} form={form} onSubmit={submit}>
      <TextField
        form={form}
        name="name"
        label={t('auth.name.label')}
        hint={t('auth.name.hint')}
        autoCapitalize="words"
      />
      <Text tone="muted">{t('account.profile.phone', { phone: formatPhone(user.phone) })}</Text>
    </FormScreen>
  );
}
