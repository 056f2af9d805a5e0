import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readAddressBook } from '@/lib/device/contacts';
import { importCandidates, type ImportCandidate } from '@shared/domain/contacts';

export interface Importable {
  candidates: ImportCandidate[];
  partial: boolean;
}

/** Read once per visit and never stored. The data is null when there is no access. */
export function useAddressBook(): UseQueryResult<Importable | null> {
  return useQuery({
    queryKey: ['addressBook'],
    async queryFn() {
      const book = await readAddressBook();
      return book && { candidates: importCandidates(book.contacts), partial: book.partial };
    },
    // Android's permission dialog takes the focus, so refetching on focus would ask again without end.
    staleTime: Infinity,
    gcTime: 0,
  });
}
