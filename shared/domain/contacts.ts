import { LIMITS } from './limits';
import { formatPhone, parsePhone, type Phone } from './phone';
import { fold, parseLine } from './text';

/** An entry of the phone's address book, as it was saved there. */
export interface SavedContact {
  name: string;
  numbers: string[];
}

export interface ImportCandidate {
  /** Its place in the address book. */
  key: number;
  name: string;
  /** Mobiles first. Empty when no number can be read, as when the area code is missing. */
  phones: Phone[];
  /** The first number as it was saved, to be corrected by hand. */
  savedNumber: string;
  /** Folded name and digits. */
  searchText: string;
}

function distinctPhones(numbers: string[]): Phone[] {
  const phones = numbers.flatMap((number) => parsePhone(number).value ?? []);
  return phones
    .filter((phone, index) => phones.findIndex((other) => other.e164 === phone.e164) === index)
    .sort((a, b) => Number(b.mobile) - Number(a.mobile));
}

/** Sorted by name. Entries with no number are left out, and so are the copies that synced accounts make. */
export function importCandidates(contacts: readonly SavedContact[]): ImportCandidate[] {
  const named = new Map<string, ImportCandidate>();
  const nameless = new Map<string, ImportCandidate>();
  contacts.forEach((contact, key) => {
    const savedNumber = contact.numbers.find((number) => /\d/.test(number));
    if (!savedNumber) return;
    const phones = distinctPhones(contact.numbers);
    // The cut must not split an emoji.
    const name = parseLine(contact.name.slice(0, LIMITS.nameLength).replace(/[\ud800-\udbff]$/, '')).value;
    const digits = phones.map((phone) => phone.e164).join(' ') || savedNumber.replace(/\D/g, '');
    const searchText = `${fold(name ?? '')} ${digits}`;
    const shownName = name ?? (phones[0] ? formatPhone(phones[0].e164) : savedNumber);
    (name ? named : nameless).set(searchText, { key, name: shownName, phones, savedNumber, searchText });
  });
  const sorted = (group: Map<string, ImportCandidate>): ImportCandidate[] =>
    [...group.values()].sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
  return [...sorted(named), ...sorted(nameless)];
}

export function searchCandidates(candidates: ImportCandidate[], typed: string): ImportCandidate[] {
  const search = fold(typed);
  const words = /^[^a-z]*\d[^a-z]*$/.test(search) ? [search.replace(/\D/g, '')] : search.split(' ');
  return candidates.filter((candidate) => words.every((word) => candidate.searchText.includes(word)));
}
