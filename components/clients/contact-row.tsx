import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showActionMenu } from '@/components/ui/action-menu';
import { CheckMark } from '@/components/ui/checkbox';
import { ListRow } from '@/components/ui/list-row';
import { router } from '@/lib/navigation';
import type { ImportCandidate } from '@shared/domain/contacts';
import { formatPhone, type Phone } from '@shared/domain/phone';

interface ContactRowProps {
  contact: ImportCandidate;
  /** The number with which it is ticked. */
  chosen: Phone | undefined;
  /** One of its numbers is a client's. It may still be ticked, as for a sibling. */
  added: boolean;
  onChoose: (phone: Phone | undefined) => void;
}

export function ContactRow({ contact, chosen, added, onChoose }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, phones, savedNumber } = contact;
  const [first] = phones;
  if (!first) {
    return (
      <ListRow
        icon="create-outline"
        title={name}
        subtitle={`${savedNumber} · ${t('clients.import.needsFix')}`}
        onPress={() => router.push({ pathname: '/client-form', params: { name, phone: savedNumber } })}
      />
    );
  }

  const describe = ({ e164, ninthDigitAdded }: Phone): string =>
    ninthDigitAdded ? `${formatPhone(e164)} · ${t('clients.import.ninthDigit')}` : formatPhone(e164);
  const mustPick = !chosen && phones.length > 1;
  const number = mustPick
    ? t('clients.import.severalNumbers', { count: phones.length })
    : describe(chosen ?? first);

  function toggle(): void {
    if (!mustPick) return onChoose(chosen ? undefined : first);
    showActionMenu({
      title: name,
      message: t('clients.import.whichNumber'),
      actions: phones.map((phone) => ({
        label: describe(phone),
        icon: 'call-outline',
        onPress: () => onChoose(phone),
      })),
    });
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(chosen)}
      leading={<CheckMark checked={Boolean(chosen)} />}
      title={name}
      tone={added ? 'muted' : undefined}
      subtitle={added ? `${number} · ${t('clients.import.added')}` : number}
      chevron={false}
      onPress={toggle}
    />
  );
}
