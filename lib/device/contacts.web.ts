export const HAS_ADDRESS_BOOK: boolean = false;

export async function readAddressBook(): Promise<null> {
  return null;
}
