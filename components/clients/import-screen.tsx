import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { RecordScreen } from '@/components/shell/record-screen';
import { Notice } from '@/components/ui/notice';
import { useAddressBook } from '@/hooks/use-address-book';
import { HAS_ADDRESS_BOOK } from '@/lib/device/contacts';
import { ClientForm } from './client-form';
import { ContactPicker } from './contact-picker';

/** Without access to contacts, the manual form opens in the list's place and says why. */
export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const explanation = HAS_ADDRESS_BOOK ? (
    <Notice
      tone="warning"
      title={t('clients.import.denied')}
      detail={t('clients.import.deniedHint')}
      actionLabel={t('clients.import.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  ) : (
    <Notice title={t('clients.import.noAddressBook')} />
  );
  return (
    <RecordScreen title={t('clients.import.title')} query={useAddressBook()}>
      {(book) => (book ? <ContactPicker {...book} /> : <ClientForm notice={explanation} />)}
    </RecordScreen>
  );
}
