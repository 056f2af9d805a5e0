import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountLine } from '@/components/billing/amount-line';
import { factLine } from '@/components/billing/charge-text';
import { attempt } from '@/components/ui/attempt';
import { confirm } from '@/components/ui/confirm';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { useChargeCommands, type ShownCharge } from '@/hooks/use-charge';
import { useToday } from '@/hooks/use-today';
import { sharePdf } from '@/lib/device/share-pdf';
import { livePayments } from '@/lib/outbox/charge-overlay';
import { paymentConfirmation } from '@/lib/payment-confirmation';
import { toast } from '@/lib/toast';
import { formatDayNear } from '@shared/domain/date-format';
import { formatMoney } from '@shared/domain/money';

export function ChargePayments({ charge }: { charge: ShownCharge }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday(charge.business.timeZone);
  const { revert } = useChargeCommands();
  const latest = livePayments(charge).at(-1);
  if (charge.payments.length === 0) return null;

  async function askToRevert(amountCents: number): Promise<void> {
    const sure = await confirm({
      title: t('chargePage.payments.revertTitle', { amount: formatMoney(amountCents) }),
      message: t('chargePage.payments.revertMessage'),
      confirmLabel: t('chargePage.payments.revertConfirm'),
      destructive: true,
    });
    if (!sure) return;
    await revert(charge);
    toast.success(t('chargePage.payments.revertDone'));
  }

  const share = (): void =>
    void sharePdf(paymentConfirmation(charge, today)).catch(() =>
      toast.error(t('chargePage.payments.shareFailed')),
    );

  return (
    <>
      <SectionLabel>{t('chargePage.payments.title')}</SectionLabel>
      <RowGroup>
        {charge.payments.map(({ id, amountCents, paidOn, receiptId, revertedAt }) => (
          <AmountLine
            key={id}
            cents={amountCents}
            struck={revertedAt !== null}
            label={factLine(
              t('chargePage.payments.on', { day: formatDayNear(paidOn, today) }),
              revertedAt
                ? t('chargePage.payments.reverted')
                : receiptId && t('chargePage.payments.withReceipt'),
            )}
          />
        ))}
        {/* A payment that the server has not accepted yet cannot be confirmed to anyone. */}
        {latest && !charge.pending && (
          <ListRow
            bare
            chevron={false}
            icon="share-outline"
            tone="primary"
            title={t('chargePage.payments.share')}
            onPress={share}
          />
        )}
        {latest && charge.side === 'pro' && charge.client.name !== '' && (
          <ListRow
            bare
            chevron={false}
            icon="arrow-undo-outline"
            tone="error"
            title={t('chargePage.payments.revert')}
            onPress={() => attempt(() => askToRevert(latest.amountCents))}
          />
        )}
      </RowGroup>
    </>
  );
}
