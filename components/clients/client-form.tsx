import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/shell/form-screen';
import { RecordScreen } from '@/components/shell/record-screen';
import { PhoneField, TextField, WholeNumberField } from '@/components/ui/form/fields';
import { optional, useParsedForm } from '@/components/ui/form/use-parsed-form';
import { Notice } from '@/components/ui/notice';
import { useClient, useClientCommands, useClientsWithPhone, type Client } from '@/hooks/use-clients';
import { useBusiness } from '@/hooks/use-session';
import { goBack, router } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { RANGES } from '@shared/domain/business';
import { LIMITS } from '@shared/domain/limits';
import { formatPhone, parsePhone } from '@shared/domain/phone';
import { parseLine, parseText, parseWholeNumber } from '@shared/domain/text';

const PARSERS = {
  name: parseLine,
  phone: parsePhone,
  dueDay: optional((typed) => parseWholeNumber(typed, ...RANGES.dueDay)),
  note: (typed: string) => parseText(typed, LIMITS.noteLength),
};

interface ClientFormProps {
  client?: Client;
  /** A contact whose number has to be corrected by hand. */
  contact?: { name?: string; phone?: string };
  /** Why the user is here, when they asked for something else. */
  notice?: ReactNode;
}

export function ClientForm({ client, contact, notice }: ClientFormProps): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const { create, update } = useClientCommands();
  const form = useParsedForm(
    {
      name: client?.name ?? contact?.name ?? '',
      phone: client ? formatPhone(client.phone) : (contact?.phone ?? ''),
      dueDay: String(client?.dueDay ?? ''),
      note: client?.note ?? '',
    },
    PARSERS,
  );
  const phone = parsePhone(useWatch({ control: form.control, name: 'phone' })).value;
  const sharedWith = useClientsWithPhone(phone?.e164, client?.id);

  const submit = form.submit(async (values) => {
    const fields = { ...values, phone: values.phone.e164 };
    const { id } = await (client ? update({ id: client.id, ...fields }) : create(fields));
    // A new client's next step, the enrollment, is on their page.
    toast.success(t('clients.form.saved'), client ? undefined : () => router.push(`/client/${id}`));
    goBack('/clients');
  });

  return (
    <FormScreen
      title={t(client ? 'clients.form.edit' : 'clients.form.add')}
      backTo="/clients"
      form={form}
      onSubmit={submit}
    >
      {notice}
      <TextField form={form} name="name" label={t('clients.form.name')} autoCapitalize="words" />
      <PhoneField
        form={form}
        name="phone"
        label={t('clients.form.phone')}
        hint={
          phone?.ninthDigitAdded
            ? t('clients.form.ninthDigit', { phone: formatPhone(phone.e164) })
            : t('clients.form.phoneHint')
        }
      />
      {sharedWith.length > 0 && (
        <Notice
          tone="warning"
          title={t('clients.form.sharedPhone', { names: sharedWith.join(', ') })}
          detail={t('clients.form.sharedPhoneHint')}
        />
      )}
      <WholeNumberField
        form={form}
        name="dueDay"
        label={t('clients.form.dueDay')}
        hint={t('clients.form.dueDayHint', { day: business.dueDay })}
      />
      <TextField
        multiline
        form={form}
        name="note"
        label={t('clients.form.note')}
        hint={t('clients.form.noteHint')}
      />
    </FormScreen>
  );
}

export function EditClient({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('clients.form.edit')} query={useClient(id)}>
      {(client) => <ClientForm client={client} />}
    </RecordScreen>
  );
}
