import { useMutation } from '@tanstack/react-query';
import { api, trpc } from '@/lib/api';
import { shareFile } from '@/lib/device/share-file';
import { useCommand } from './use-command';

export function useUpdateBusiness() {
  return useCommand(trpc.business.update.useMutation());
}

/** What deleting the account would take with it. Null without a business. */
export function useHoldings() {
  return trpc.account.holdings.useQuery();
}

export function useDataExport() {
  return useMutation({
    async mutationFn() {
      const { fileName = 'mes-certo.zip', ...file } = await api.download('/account/export');
      await shareFile({ ...file, fileName });
    },
    meta: { refresh: false },
  });
}
