import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { keepFile, keptFile } from '@/lib/device/private-files';
import { currentToken } from '@/lib/session/session-store';

export interface StoredReceipt {
  id: string;
  mimeType: string;
  /** Null for a file that this user may not open. */
  fileUrl: string | null;
}

function fileQuery(receipt: StoredReceipt | undefined) {
  const name = receipt ? `${receipt.id}.${receipt.mimeType.split('/')[1]}` : '';
  return queryOptions({
    queryKey: ['receipt-file', name],
    enabled: Boolean(receipt?.fileUrl),
    initialData: () => (name ? keptFile(name) : undefined),
    // The device keeps the file and may reclaim it, so its address is not remembered here.
    gcTime: 0,
    staleTime: Infinity,
    async queryFn() {
      const token = currentToken();
      const content = await api.download(receipt?.fileUrl ?? '');
      if (token !== currentToken()) throw new Error('Signed out while the receipt was downloading');
      return keepFile(name, content);
    },
  });
}

/** The local URI of a receipt's file, fetched once with the user's token. */
export function useReceiptFile(receipt: StoredReceipt | undefined): UseQueryResult<string> {
  return useQuery(fileQuery(receipt));
}
