import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { studentsOf } from '@/components/billing/charge-titles';
import { StackScreen } from '@/components/shell/stack-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useChargeCommands } from '@/hooks/use-charge';
import { useReviewPosition } from '@/hooks/use-review-position';
import type { QueueItem } from '@/hooks/use-review-queue';
import { asApiError } from '@/lib/api';
import { haptics } from '@/lib/device/haptics';
import { router } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { formatMoney, sumCents } from '@shared/domain/money';
import { ReceiptReview } from './receipt-review';

export function ReviewScreen({ startChargeId }: { startChargeId?: string }): ReactElement {
  const { t } = useTranslation();
  const { approveReceipt, rejectReceipt } = useChargeCommands();
  const { queue, current, replaced, number, total, hasOthers, advance, returnTo } =
    useReviewPosition(startChargeId);

  function refused(error: unknown): void {
    haptics.error();
    toast.error(asApiError(error).message);
    void queue.refetch();
  }

  /** Moves on at once, and comes back if the decision is refused or undone. */
  async function decide(
    item: QueueItem,
    decision: ReturnType<typeof approveReceipt>,
    confirmation: string,
  ): Promise<void> {
    advance();
    try {
      const { undo } = await decision;
      haptics.success();
      toast.undo(confirmation, () => undo().then(() => returnTo(item), refused));
    } catch (error) {
      refused(error);
      returnTo(item);
    }
  }

  if (!current) {
    return (
      <StackScreen title={t('receipts.review.title')} backTo="/billing">
        <QueryState query={queue}>
          {() => (
            <EmptyState
              icon="checkmark-done-circle-outline"
              title={t('receipts.review.done')}
              detail={t('receipts.review.doneHint')}
              action={{ label: t('receipts.review.toBilling'), onPress: () => router.dismissTo('/billing') }}
            />
          )}
        </QueryState>
      </StackScreen>
    );
  }

  const openedAnother =
    startChargeId !== undefined && number === 1 && !current.charges.some(({ id }) => id === startChargeId);
  const name = studentsOf(current.charges);
  return (
    <ReceiptReview
      key={[current.id, ...current.charges.map(({ balanceCents }) => balanceCents)].join()}
      item={current}
      notice={
        replaced ? (
          <Notice tone="warning" icon="swap-horizontal" title={t('receipts.review.replaced')} />
        ) : (
          openedAnother && (
            <Notice
              tone="warning"
              title={t('receipts.review.gone')}
              detail={t('receipts.review.goneHint')}
              onPress={() => router.push(`/charge/${startChargeId}`)}
            />
          )
        )
      }
      headerActions={
        <>
          <Text variant="meta" tabular>
            {t('receipts.review.position', { number, total })}
          </Text>
          {hasOthers && (
            <IconButton icon="chevron-forward" label={t('receipts.review.skip')} onPress={advance} />
          )}
        </>
      }
      onApprove={(approval) => {
        const amount = formatMoney(sumCents(approval.payments, (payment) => payment.amountCents));
        return decide(
          current,
          approveReceipt(current, approval),
          t('receipts.review.approved', { name, amount }),
        );
      }}
      onReject={(reason) =>
        decide(current, rejectReceipt(current, reason), t('receipts.review.rejected', { name }))
      }
    />
  );
}
