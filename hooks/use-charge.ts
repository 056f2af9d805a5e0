import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { trpc } from '@/lib/api';
import { savedCharges } from '@/lib/api/saved-copies';
import * as commands from '@/lib/outbox/charge-commands';
import type { ChargeDetail } from '@/lib/outbox/charge-overlay';
import { prefersSaved, useLoaded, type Loaded } from './use-loaded';
import { useOverlay, type Pending } from './use-overlay';
import { useToday } from './use-today';

export type ShownCharge = Pending<ChargeDetail>;

export const useSavedCharges = () => useQuery({ ...savedCharges(useToday()), enabled: false });

/** A charge's page, for either side. */
export function useCharge(id: string): Loaded<ShownCharge> {
  const overlay = useOverlay();
  const own = trpc.charges.get.useQuery({ id });
  const saved = useSavedCharges();
  const charge = (prefersSaved(own, saved) && saved.data?.items.find((each) => each.id === id)) || own.data;
  return useLoaded(
    own,
    useMemo(() => charge && overlay.charge(charge), [charge, overlay]),
  );
}

/** Each shows at once and resolves when it is sent or, offline, stored. A refusal rejects with an ApiError. */
export const useChargeCommands = (): typeof commands => commands;
