import { useEffect } from 'react';
import { resumeInterruptedPick } from '@/lib/interrupted-pick';

/** Returns to the receipt that was being photographed when Android closed the app. */
export function useInterruptedPick(): void {
  useEffect(() => void resumeInterruptedPick(), []);
}
