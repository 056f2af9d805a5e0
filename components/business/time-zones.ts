import type { SelectOption } from '@/components/ui/option-sheet';
import { DEFAULT_TIME_ZONE, isTimeZone } from '@shared/domain/zone';
import { zones } from '@shared/i18n/pt-br/zones';

/** A device set to plain UTC says nothing about where its owner works. */
export function deviceTimeZone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return /^(?!Etc)\w+\//.test(timeZone) && isTimeZone(timeZone) ? timeZone : DEFAULT_TIME_ZONE;
}

/** Brazil's zones, the device's, and the one in use. */
export function timeZoneOptions(current: string = DEFAULT_TIME_ZONE): SelectOption[] {
  const labels: Partial<Record<string, string>> = zones;
  return [...new Set([current, deviceTimeZone(), ...Object.keys(zones)])].map((value) => ({
    value,
    label: labels[value] ?? value.replace(/_/g, ' '),
    detail: value in zones ? value : undefined,
  }));
}
