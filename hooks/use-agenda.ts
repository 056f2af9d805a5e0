import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api, queryClient, trpc } from '@/lib/api';
import { allPages, savedAgenda, type Appointment } from '@/lib/api/saved-copies';
import { changeAppointment, setAppointmentNote } from '@/lib/outbox/appointment-commands';
import { addDays, type Day } from '@shared/domain/calendar';
import { startOfDay } from '@shared/domain/zone';
import { prefersSaved, useLoaded, type Loaded } from './use-loaded';
import { useOverlay, type Pending } from './use-overlay';
import { useBusiness } from './use-session';
import { useToday } from './use-today';

export type AgendaItem = Pending<Appointment>;

const AGENDA_KEY = ['appointments', 'list'];

const useSavedAgenda = () => useQuery({ ...savedAgenda(useToday()), enabled: false });

/** All of one day's appointments, by start. */
export function useAgenda(day: Day): Loaded<{ items: AgendaItem[] }> {
  const { timeZone } = useBusiness();
  const overlay = useOverlay();
  const own = useQuery({
    queryKey: [AGENDA_KEY, { day }],
    queryFn: async () => ({
      items: await allPages((paging) => api.trpc.appointments.list.query({ from: day, to: day, ...paging })),
    }),
  });
  const saved = useSavedAgenda();
  const copy = prefersSaved(own, saved) ? saved.data : undefined;

  const data = useMemo(() => {
    const from = startOfDay(day, timeZone).toISOString();
    const until = startOfDay(addDays(day, 1), timeZone).toISOString();
    const holdsDay = copy && copy.from <= day && day <= copy.to && until <= (copy.cutAt ?? until);
    const items = holdsDay
      ? copy.items.filter(({ start }) => from <= start && start < until)
      : own.data?.items;
    return items && { items: items.map(overlay.appointment) };
  }, [copy, own.data, day, timeZone, overlay]);
  return useLoaded(own, data);
}

/** The newest copy in any cached day, since what a list showed must also open offline. */
function findInDays(id: string): { item: Appointment; dataUpdatedAt: number } | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [AGENDA_KEY] })
    .flatMap(({ state }) => {
      const item = (state.data as { items?: Appointment[] } | undefined)?.items?.find(
        (each) => each.id === id,
      );
      return item ? [{ item, dataUpdatedAt: state.dataUpdatedAt }] : [];
    })
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

export function useAppointment(id: string): Loaded<AgendaItem> {
  const overlay = useOverlay();
  const own = trpc.appointments.get.useQuery({ id });
  const saved = useSavedAgenda();
  const [newest] = [
    { item: own.data, dataUpdatedAt: own.dataUpdatedAt },
    findInDays(id),
    { item: saved.data?.items.find((each) => each.id === id), dataUpdatedAt: saved.dataUpdatedAt },
  ]
    .flatMap((copy) => (copy?.item ? [{ ...copy, item: copy.item }] : []))
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  const item = newest?.item;
  return useLoaded(
    own,
    useMemo(() => item && overlay.appointment(item), [item, overlay]),
  );
}

const commands = { change: changeAppointment, setNote: setAppointmentNote };

/** Each shows at once and resolves when it is sent or, offline, stored. A refusal rejects with an ApiError. */
export const useAppointmentCommands = (): typeof commands => commands;
