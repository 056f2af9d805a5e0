import { Fields, getContactsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { SavedContact } from '@shared/domain/contacts';

export const HAS_ADDRESS_BOOK: boolean = true;

// What the library's Android side makes of a contact with no name.
const ANDROID_NO_NAME = 'null null';

export interface AddressBook {
  contacts: SavedContact[];
  /** iOS lets the user share only some of their contacts. */
  partial: boolean;
}

/** Asks for permission, then reads names and numbers only. Null when permission is denied. */
export async function readAddressBook(): Promise<AddressBook | null> {
  const permission = await requestPermissionsAsync();
  if (!permission.granted) return null;
  const { data } = await getContactsAsync({ fields: [Fields.Name, Fields.PhoneNumbers] });
  return {
    partial: permission.accessPrivileges === 'limited',
    contacts: data.map((contact) => ({
      name: (contact.name !== ANDROID_NO_NAME && contact.name) || contact.company || '',
      numbers: contact.phoneNumbers?.map((phone) => phone.number ?? '') ?? [],
    })),
  };
}
