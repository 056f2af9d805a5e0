import { parseDay, type Day } from '@shared/domain/calendar';
import { captionOf, unanimous, type Cell } from './layout';

const MONTHS = ['jan', 'fev', 'mar', 'abr', 'mai', 'jun', 'jul', 'ago', 'set', 'out', 'nov', 'dez'];

// 06/01/2027, 06/01/27, 06.01.2027, 06 JAN 2027, 06/jan/2027 and 6 de janeiro de 2027.
const DATE = new RegExp(
  String.raw`(?<![\d./-])(\d{1,2})(?:([/.-])(\d\d)\2(20\d\d|\d\d(?![\d./-]))|[o°º]?(?: de |[ /-])?(${MONTHS.join('|')})[a-z]*\.?(?: de |,? |[/-])?(20\d\d))`,
  'g',
);

/** In order of trust: the day that the money moves, any plain date, the day that the page was made. */
const CAPTIONS = [
  /(agendad|programad|previst)[oa] para|(pag|realizad|efetuad|enviad|efetivad)[oa] em|data d[oae] (pagamento|transferencia|transacao|debito|pix|operacao|efetivacao)/,
  /^(?!.*(emi[st]|gerad|impress|solicita|criad|consulta))/,
  /./,
];
const NOT_THE_PAYMENT = /venc|valid|nascimento|\bate\b|desde|proxim/;

export function findDay(cells: readonly Cell[]): Day | null {
  const dates = cells.flatMap((cell) =>
    [...cell.folded.matchAll(DATE)].flatMap((match) => {
      const [, day, , month, year, monthName = '', namedYear] = match;
      const { value } = parseDay(`${day}/${month ?? MONTHS.indexOf(monthName) + 1}/${year ?? namedYear}`);
      const caption = captionOf(cell, cell.folded.slice(0, match.index).replace(/.*\d/, ''));
      return value && !NOT_THE_PAYMENT.test(caption) ? [{ value, caption }] : [];
    }),
  );
  const best = CAPTIONS.map((pattern) => dates.filter(({ caption }) => pattern.test(caption))).find(
    (group) => group.length > 0,
  );
  return unanimous(best?.map(({ value }) => value) ?? []);
}
