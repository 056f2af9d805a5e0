import { useCallback, useState } from 'react';
import type { MonthCharge } from '@/hooks/use-month-charges';
import { haptics } from '@/lib/device/haptics';

export interface Selection {
  charges: MonthCharge[];
  has: (charge: MonthCharge) => boolean;
  toggle: (charge: MonthCharge) => void;
  clear: () => void;
}

/**
 * Holds charges as they were when ticked, across searches and filters. One that is seen to change drops
 * out; for one that changes out of sight, the server refuses the old version.
 */
export function useSelection(listed: readonly MonthCharge[]): Selection {
  const [ticked, setTicked] = useState<MonthCharge[]>([]);
  const versions = new Map(listed.map(({ id, version }) => [id, version]));
  const charges = ticked.filter(({ id, version }) => (versions.get(id) ?? version) === version);
  if (charges.length < ticked.length) setTicked(charges);

  return {
    charges,
    has: (charge) => charges.some(({ id }) => id === charge.id),
    clear: () => setTicked([]),
    toggle: useCallback((charge) => {
      haptics.tap();
      setTicked((before) => {
        const others = before.filter(({ id }) => id !== charge.id);
        return others.length < before.length ? others : [...before, charge];
      });
    }, []),
  };
}
