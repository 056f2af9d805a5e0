import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { api, refreshAll, trpc, type ApiError, type RouterOutputs } from '@/lib/api';
import type { PreparedReceipt } from '@/lib/device/prepare-receipt';
import { chargeAllows } from '@shared/domain/charge-state';
import { LIMITS } from '@shared/domain/limits';
import { useCommand } from './use-command';
import type { Loaded } from './use-loaded';

type Charge = RouterOutputs['charges']['get'];

export interface UploadTarget {
  /** Those that can still take a receipt. */
  charges: Charge[];
  waiting: Charge['receipts'][number] | undefined;
}

const waitingOn = (charges: (Charge | undefined)[]): UploadTarget['waiting'] =>
  charges.flatMap((charge) => charge?.receipts ?? []).find(({ decision }) => decision === null);

const useCharges = (ids: readonly string[]) =>
  trpc.useQueries((calls) => ids.map((id) => calls.charges.get({ id })));

/** The charges that an upload is for. Replacing one's own receipt takes in every charge that it covers. */
export function useUploadTarget(
  chargeIds: readonly string[],
): Omit<Loaded<UploadTarget>, 'isPending' | 'isFetching'> {
  const ids = [...new Set(chargeIds)].slice(0, LIMITS.chargesPerReceipt);
  const asked = useCharges(ids);
  const waiting = waitingOn(asked.map(({ data }) => data));
  const covered = useCharges(waiting?.canWithdraw ? waiting.chargeIds.filter((id) => !ids.includes(id)) : []);

  const queries = [...asked, ...covered];
  const charges = queries.flatMap(({ data }) => data ?? []);
  return {
    data:
      charges.length === queries.length
        ? { charges: charges.filter((charge) => chargeAllows(charge, 'upload')), waiting }
        : undefined,
    error: (queries.find(({ error }) => error)?.error ?? null) as ApiError | null,
    fetchStatus: queries.some(({ isFetching }) => isFetching) ? 'fetching' : 'idle',
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

export interface ReceiptUpload {
  send: (input: { chargeIds: string[]; file: PreparedReceipt }, onSent: () => void) => void;
  /** From 0 to 1 while the file is on its way. */
  progress: number | undefined;
  /** Why the latest attempt failed, and with which file. */
  failure: { error: ApiError; file: PreparedReceipt } | undefined;
}

/** Leaving the screen stops the upload: a receipt is never sent later by itself. */
export function useReceiptUpload(): ReceiptUpload {
  const [progress, setProgress] = useState(0);
  const stop = useRef<AbortController>(undefined);
  useEffect(() => () => stop.current?.abort(), []);

  const upload = useMutation<unknown, ApiError, Parameters<ReceiptUpload['send']>[0]>({
    meta: { refresh: false },
    mutationFn({ chargeIds, file }) {
      setProgress(0);
      stop.current = new AbortController();
      const part = file.formPart(`comprovante.${file.mimeType.split('/')[1]}`, file.mimeType);
      return api.uploadReceipt({
        chargeIds,
        file: part,
        onProgress: setProgress,
        signal: stop.current.signal,
      });
    },
    // Awaited, so that the screen underneath no longer asks for a payment when this one closes.
    onSuccess: refreshAll,
    onError: (error) => void (error.status === 409 && refreshAll()),
  });

  return {
    send: (input, onSent) => upload.mutate(input, { onSuccess: onSent }),
    progress: upload.isPending || upload.isSuccess ? progress : undefined,
    failure: upload.isError ? { error: upload.error, file: upload.variables.file } : undefined,
  };
}

export function useWithdrawReceipt(): { withdraw: (id: string) => Promise<unknown>; withdrawing: boolean } {
  const mutation = trpc.receipts.withdraw.useMutation({
    meta: { refresh: false },
    onSettled: () => void refreshAll(),
  });
  const send = useCommand(mutation);
  return { withdraw: (id) => send({ id }), withdrawing: mutation.isPending };
}
