import { SERVER_URL } from '@/constants/server';
import type { Day } from '@shared/domain/calendar';
import { formatDayNear, formatMonthNear } from '@shared/domain/date-format';
import { formatMoney } from '@shared/domain/money';
import { t } from '@shared/i18n';
import type { RouterOutputs } from '../api';

/** What a professional sends by hand: the balance, how to pay it, and the link to the web app. */
export function chargeMessage(charge: RouterOutputs['charges']['get'], today: Day): string {
  const { id, business, client, month, balanceCents, dueDate, pixCode, payee } = charge;
  const greeting = t('messages.share.greeting', {
    business: business.name,
    name: client.name,
    month: formatMonthNear(month, today),
    amount: formatMoney(balanceCents),
    due: formatDayNear(dueDate, today),
  });
  const howToPay = pixCode ? `${t('messages.share.pix')}\n${pixCode}` : payee.paymentInstructions;
  return [greeting, howToPay, `${t('messages.share.link')}\n${SERVER_URL}/charge/${id}`]
    .filter(Boolean)
    .join('\n\n');
}

/** Without a number, WhatsApp asks whom to send it to. */
export function whatsAppLink(phone: string | null, text: string): string {
  return `https://wa.me/${phone?.replace(/\D/g, '') ?? ''}?text=${encodeURIComponent(text)}`;
}
