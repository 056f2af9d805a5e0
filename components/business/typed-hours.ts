import type { WorkingPeriod } from '@shared/domain/business';
import { parseWallTime } from '@shared/domain/calendar';
import type { Parsed } from '@shared/domain/parsed';
import { t } from '@shared/i18n';

export function readPeriod(typed: WorkingPeriod): Record<'start' | 'end', Parsed<string>> {
  const [start, end] = [parseWallTime(typed.start), parseWallTime(typed.end)];
  const backwards = start.value && end.value && end.value <= start.value;
  return { start, end: backwards ? { error: t('account.hours.endBeforeStart') } : end };
}

export function parseHours(typed: WorkingPeriod[]): Parsed<WorkingPeriod[]> {
  const periods = typed.flatMap((period) => {
    const { start, end } = readPeriod(period);
    return start.value && end.value ? [{ ...period, start: start.value, end: end.value }] : [];
  });
  return periods.length === typed.length ? { value: periods } : { error: t('account.hours.fix') };
}
