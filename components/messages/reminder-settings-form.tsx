import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveBusiness } from '@/components/business/use-save-business';
import { FormScreen } from '@/components/shell/form-screen';
import { WholeNumberField } from '@/components/ui/form/fields';
import { useParsedForm } from '@/components/ui/form/use-parsed-form';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useBusiness, useMe } from '@/hooks/use-session';
import { RANGES } from '@shared/domain/business';
import type { Parsed } from '@shared/domain/parsed';
import { SMS_DAILY_CAPS } from '@shared/domain/reminder-text';
import { parseWholeNumber } from '@shared/domain/text';
import { ReminderExample } from './reminder-example';

const parseOffset = (typed: string): Parsed<number> =>
  parseWholeNumber(typed, ...RANGES.reminderDaysAfterDue);

export function ReminderSettingsForm(): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const { smsAvailable } = useMe();
  const save = useSaveBusiness();
  const form = useParsedForm(
    {
      reminderDaysAfterDue: String(business.reminderDaysAfterDue),
      smsReminders: business.smsReminders && smsAvailable,
    },
    { reminderDaysAfterDue: parseOffset },
  );
  const [offset, smsReminders] = useWatch({
    control: form.control,
    name: ['reminderDaysAfterDue', 'smsReminders'],
  });

  return (
    <FormScreen
      title={t('messages.settings.title')}
      backTo="/settings"
      form={form}
      onSubmit={form.submit(save)}
    >
      <Text tone="muted">{t('messages.settings.intro')}</Text>
      <WholeNumberField
        form={form}
        name="reminderDaysAfterDue"
        label={t('messages.settings.offset')}
        hint={t('messages.settings.offsetHint')}
      />
      {smsAvailable ? (
        <SwitchRow
          title={t('messages.settings.sms')}
          subtitle={t('messages.settings.smsHint', { cap: SMS_DAILY_CAPS.business })}
          value={smsReminders}
          onChange={(value) => form.setValue('smsReminders', value, { shouldDirty: true })}
        />
      ) : (
        <Text tone="muted">{t('messages.settings.smsUnavailable')}</Text>
      )}
      <ReminderExample daysAfterDue={parseOffset(offset).value} withSms={smsReminders} />
    </FormScreen>
  );
}
