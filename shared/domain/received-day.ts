import { t } from '../i18n';
import { daysBetween, parseDay, type Day } from './calendar';
import type { Parsed } from './parsed';
import type { ReceiptHints } from './receipt-hints';
import type { ReceiptReading } from './receipt-reading';

// Further back, a misread digit is likelier than a receipt sent that late.
const PLAUSIBLE_DELAY_DAYS = 20;

/** The day on the receipt when nothing about it is in doubt, and otherwise the day on which it was sent. */
export function likelyReceivedDay(sentOn: Day, reading: ReceiptReading | null, hints: ReceiptHints): Day {
  const trusted = hints.amount === 'matches' && !hints.scheduled && !hints.seenBefore;
  if (!trusted || !reading?.paidOn) return sentOn;
  const delay = daysBetween(reading.paidOn, sentOn);
  return delay >= 0 && delay <= PLAUSIBLE_DELAY_DAYS ? reading.paidOn : sentOn;
}

export function parseReceivedDay(typed: string, today: Day): Parsed<Day> {
  const day = parseDay(typed);
  return day.value !== undefined && day.value > today ? { error: t('charges.error.futurePayment') } : day;
}
