import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChargeChip } from '@/components/billing/charge-chip';
import { monthAndDue, studentsOf } from '@/components/billing/charge-titles';
import { DecisionBar } from '@/components/receipts/decision-bar';
import { ReceiptPreview } from '@/components/receipts/receipt-preview';
import { RejectSheet } from '@/components/receipts/reject-sheet';
import { StackScreen } from '@/components/shell/stack-screen';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { QueueItem } from '@/hooks/use-review-queue';
import { useToday } from '@/hooks/use-today';
import { router } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { formatMoney } from '@shared/domain/money';
import { ReceivedFields } from './received-fields';
import { ReviewHints } from './review-hints';
import { useReceivedForm, type Approval } from './use-received-form';

// Longer than a double tap, whose second half would otherwise land on a receipt that nobody has seen.
const SETTLING_MS = 600;

function ExpectedRow({ item: { charges, expectedCents } }: { item: QueueItem }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [first] = charges;
  if (!first) return null;
  return (
    <ListRow
      leading={<Avatar name={first.client.name} />}
      title={studentsOf(charges)}
      subtitle={
        charges.length > 1
          ? t('receipts.review.covers', { count: charges.length })
          : monthAndDue(first, today)
      }
      trailing={
        <>
          <Text variant="row" weight="bold" tabular>
            {formatMoney(expectedCents)}
          </Text>
          <ChargeChip charge={first} />
        </>
      }
      onPress={() => router.push(`/charge/${first.id}`)}
    />
  );
}

interface ReceiptReviewProps {
  item: QueueItem;
  /** Why this may not be the receipt that the user expects. */
  notice: ReactNode;
  headerActions: ReactNode;
  onApprove: (approval: Approval) => Promise<void>;
  onReject: (reason: string) => Promise<void>;
}

/** One receipt beside what was expected. Mounted anew for each, so nothing typed carries over. */
export function ReceiptReview({
  item,
  notice,
  headerActions,
  onApprove,
  onReject,
}: ReceiptReviewProps): ReactElement {
  const { t } = useTranslation();
  const form = useReceivedForm(item);
  const [settled, setSettled] = useState(false);
  const [approving, setApproving] = useState(false);
  const [rejecting, setRejecting] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);

  async function approve(): Promise<void> {
    const approval = form.read();
    // The field that is wrong may be scrolled out of sight.
    if (typeof approval === 'string') return toast.error(approval);
    setApproving(true);
    await onApprove(approval);
    setApproving(false);
  }

  const typedCents = item.expectedCents - form.remainingCents;
  const approveLabel =
    form.remainingCents > 0
      ? t('receipts.review.approvePart', { amount: formatMoney(typedCents) })
      : t('receipts.review.approve', { count: item.charges.length });

  return (
    <StackScreen
      title={t('receipts.review.title')}
      backTo="/billing"
      actions={headerActions}
      footer={
        <DecisionBar
          other={{
            variant: 'danger',
            label: t('receipts.review.reject'),
            disabled: !settled || approving,
            onPress: () => setRejecting(true),
          }}
          main={{
            icon: 'checkmark',
            label: approveLabel,
            disabled: !settled,
            loading: approving,
            onPress: approve,
          }}
        />
      }
    >
      <ExpectedRow item={item} />
      {notice}
      <View className="grow gap-3 md:flex-row">
        <ReceiptPreview
          receipt={item}
          className="md:flex-1"
          caption={t('receipts.review.expected', { amount: formatMoney(item.expectedCents) })}
        />
        <View className="gap-3 md:w-[380px]">
          <ReviewHints
            item={item}
            typedCents={typedCents}
            onUseAmount={(cents) => form.typeTotal(formatMoney(cents))}
          />
          <ReceivedFields item={item} form={form} />
        </View>
      </View>
      <RejectSheet visible={rejecting} onClose={() => setRejecting(false)} onReject={onReject} />
    </StackScreen>
  );
}
