import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSessionStore } from '@/lib/session';
import type { Day } from '@shared/domain/calendar';
import { dayIn, DEFAULT_TIME_ZONE } from '@shared/domain/zone';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

/** One timer for all readers. Timers sleep in the background, so coming back ticks too. */
function startTicking(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    listeners.forEach((listener) => listener());
  };
  const subscription = AppState.addEventListener('change', tick);
  tick();
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function onEachMinute(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}

const currentMinute = (): number => Date.now() - (Date.now() % MINUTE_MS);

/** The present, to the minute. */
export function useNow(): Date {
  return new Date(useSyncExternalStore(onEachMinute, currentMinute));
}

const latestDays = new Map<string, { minute: number; day: Day }>();

/** Every row of a list asks on every draw, and formatting a date is slow on phones. */
function todayIn(timeZone: string): Day {
  const minute = currentMinute();
  const latest = latestDays.get(timeZone);
  if (latest?.minute === minute) return latest.day;
  const day = dayIn(new Date(minute), timeZone);
  latestDays.set(timeZone, { minute, day });
  return day;
}

/** Today in the given zone, or else in the user's own business's. It rolls over at midnight. */
export function useToday(timeZone?: string): Day {
  const zone = useSessionStore(({ me }) => timeZone ?? me?.business?.timeZone ?? DEFAULT_TIME_ZONE);
  return useSyncExternalStore(onEachMinute, () => todayIn(zone));
}
