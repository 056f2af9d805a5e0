import { useCallback, useRef, useState } from 'react';
import type { FileSource } from '@/lib/device/local-file';
import { pickFile } from '@/lib/device/pick-file';
import { prepareReceipt, type PreparedReceipt } from '@/lib/device/prepare-receipt';
import { t } from '@shared/i18n';

export type PickerProblem = { denied: true } | { denied?: undefined; message: string };

export interface ReceiptPicker {
  file: PreparedReceipt | undefined;
  preparing: boolean;
  problem: PickerProblem | undefined;
  pick: (source: FileSource) => Promise<void>;
  /** Lets go of a file that turned out to be unusable, saying why. */
  refuse: (message: string) => void;
}

/** The file chosen for an upload. A cancelled or refused choice leaves the previous one in place. */
export function useReceiptPicker(): ReceiptPicker {
  const [file, setFile] = useState<PreparedReceipt>();
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<PickerProblem>();
  const latest = useRef(0);

  async function pick(source: FileSource): Promise<void> {
    const attempt = ++latest.current;
    try {
      const picked = await pickFile(source);
      if (picked === 'cancelled') return;
      if (picked === 'denied') return setProblem({ denied: true });

      setProblem(undefined);
      setPreparing(true);
      const { value, error } = await prepareReceipt(picked);
      if (attempt !== latest.current) return;
      if (error === undefined) setFile(value);
      else setProblem({ message: error });
    } catch {
      setProblem({ message: t('receipts.file.unavailable') });
    } finally {
      if (attempt === latest.current) setPreparing(false);
    }
  }

  const refuse = useCallback((message: string) => {
    setFile(undefined);
    setProblem({ message });
  }, []);

  return { file, preparing, problem, pick, refuse };
}
