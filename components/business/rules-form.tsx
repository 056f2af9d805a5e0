import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/shell/form-screen';
import { WholeNumberField } from '@/components/ui/form/fields';
import { useParsedForm } from '@/components/ui/form/use-parsed-form';
import { useBusiness } from '@/hooks/use-session';
import { RANGES } from '@shared/domain/business';
import { parseWholeNumber } from '@shared/domain/text';
import { useSaveBusiness } from './use-save-business';

const PARSERS = {
  dueDay: (typed: string) => parseWholeNumber(typed, ...RANGES.dueDay),
  cancelWindowHours: (typed: string) => parseWholeNumber(typed, ...RANGES.cancelWindowHours),
};

export function RulesForm(): ReactElement {
  const { t } = useTranslation();
  const { dueDay, cancelWindowHours } = useBusiness();
  const form = useParsedForm(
    { dueDay: String(dueDay), cancelWindowHours: String(cancelWindowHours) },
    PARSERS,
  );
  return (
    <FormScreen
      title={t('account.rules.title')}
      backTo="/settings"
      form={form}
      onSubmit={form.submit(useSaveBusiness())}
    >
      <WholeNumberField
        form={form}
        name="dueDay"
        label={t('account.rules.dueDay')}
        hint={t('account.rules.dueDayHint')}
      />
      <WholeNumberField
        form={form}
        name="cancelWindowHours"
        label={t('account.rules.window')}
        hint={t('account.rules.windowHint')}
      />
    </FormScreen>
  );
}
