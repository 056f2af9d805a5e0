import { NOTHING_READ, type ReceiptReading } from '@shared/domain/receipt-reading';
import { findAmount } from './find-amount';
import { findDay } from './find-day';
import { findPixId } from './find-pix-id';
import { isFreeText, layOut, type Cell, type Fragment } from './layout';

// These match from the start of a cell, where titles and statuses are. Small print and adverts use the
// same words in the middle of a sentence.
const SUBJECT = String.raw`^\W*(?:(?:comprovante|recibo)(?: d[eoa])? )?(?:(?:seu|sua|o|a) )?(?:(?:pix|pagamento|transferencia|transacao|ted|agendamento|status|situacao|tipo)\W+(?:via |de |do )?){0,3}(?:foi |esta )?`;
const SCHEDULED = new RegExp(
  `${SUBJECT}(?:agendad[oa]|programad[oa]|agendamento)\\b(?!\\W*nao\\b)|^\\W*(?:voce agendou|valor agendado|data d[oe] agendamento)|^\\W*comprovante\\b.{0,40}\\bagenda`,
);
const SETTLED = new RegExp(
  `^(?!.*agendamento)${SUBJECT}(?:agendad[oa] )?(?:foi )?(?:efetivad|liquidad|concluid|realizad|efetuad|enviad|pag)[oa](?: com sucesso)?\\W*$`,
);
const FAILED = new RegExp(
  `${SUBJECT}(?:agendad[oa] )?(?:nao (?:foi )?(?:realizad|concluid|efetuad|efetivad|enviad|autorizad|aprovad)|cancelad|estornad|devolvid|recusad|negad|rejeitad|falhou)|^\\W*(?:nao foi possivel|erro (?:ao|n[oa]) |comprovante de (?:devolucao|estorno|cancelamento))`,
);
// The screen before the payer confirms, and a request for payment, show the right amount too.
const NOT_PAID_YET =
  /^\W*(?:revis[ea]r?\b|confirm[ae]r? (?:[oa]s? )?(?:dados|pagamento|pix|transferencia)|confira os dados|confirmar$|aguardando pagamento|digite (?:a|sua) senha)/;

const says = (cells: readonly Cell[], pattern: RegExp): boolean =>
  cells.some((cell) => pattern.test(cell.folded) && cell.after?.folded !== 'nao');

function isScheduled(cells: readonly Cell[]): boolean | null {
  if (!says(cells, SCHEDULED)) return false;
  // A scheduled Pix that has since run may say both; a title that calls it a booking leaves no doubt.
  const isBooking = says(cells, /^\W*(?:comprovante de )?agendamento/);
  return says(cells, SETTLED) && !isBooking ? null : true;
}

/** What a page says about a payment. `exact` is for a PDF's own text, as against OCR. */
export function interpret(fragments: readonly Fragment[], exact: boolean): ReceiptReading {
  const cells = layOut(fragments).filter((cell) => !isFreeText(cell));
  const endToEndId = findPixId(cells, exact);
  if (says(cells, FAILED) || (!endToEndId && says(cells, NOT_PAID_YET)))
    return { ...NOTHING_READ, endToEndId };

  const amountCents = findAmount(cells, exact, endToEndId !== null);
  const scheduled = isScheduled(cells);
  if (amountCents === null && endToEndId === null && !scheduled) return NOTHING_READ;
  return { amountCents, paidOn: findDay(cells), endToEndId, scheduled };
}
