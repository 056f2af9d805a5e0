import { useMutation } from '@tanstack/react-query';
import { api, trpc, type RouterOutputs } from '@/lib/api';
import { shareFile } from '@/lib/device/share-file';
import { flushChargeDecisions } from '@/lib/outbox/flush';
import type { Month } from '@shared/domain/calendar';
import { t } from '@shared/i18n';

export type Debtor = RouterOutputs['charges']['debtors']['items'][number];
export type MonthFigures = RouterOutputs['charges']['history']['months'][number];
export type SetupProgress = RouterOutputs['charges']['setup'];

export function useDebtors() {
  return trpc.charges.debtors.useInfiniteQuery({}, { getNextPageParam: (page) => page.nextCursor });
}

export function useTwelveMonths(lastMonth: Month) {
  return trpc.charges.history.useQuery({ month: lastMonth });
}

export function useSetupProgress() {
  return trpc.charges.setup.useQuery();
}

/** Shares the CSV of a month (`2027-01`) or a year (`2027`). It is passed on as bytes, which keep the mark that Excel needs. */
export function useChargesExport() {
  return useMutation({
    meta: { refresh: false },
    async mutationFn(period: string) {
      await flushChargeDecisions();
      const { bytes, mimeType } = await api.download(`/charges/export?period=${period}`);
      await shareFile({ bytes, mimeType, fileName: t('charges.csv.fileName', { period }) });
    },
  });
}
