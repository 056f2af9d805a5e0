import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shownName } from '@/components/billing/charge-text';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import type { QueueItem } from '@/hooks/use-review-queue';
import { useToday } from '@/hooks/use-today';
import { router } from '@/lib/navigation';
import { formatDayNear, formatMonthNear } from '@shared/domain/date-format';
import { formatMoney } from '@shared/domain/money';

interface ReviewHintsProps {
  item: QueueItem;
  /** What the fields add up to now. */
  typedCents: number;
  onUseAmount: (cents: number) => void;
}

function AmountHint({
  item: { hints, reading, expectedCents },
  typedCents,
  onUseAmount,
}: ReviewHintsProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const online = useOnline();
  // Offline, no reading is on its way.
  if (!reading && !online) return null;
  const cents = reading?.amountCents ?? null;
  if (!reading || cents === null) {
    const state = reading ? 'unread' : 'reading';
    return (
      <Notice
        icon={reading ? 'eye-outline' : 'scan-outline'}
        title={t(`receipts.hints.${state}`)}
        detail={t(`receipts.hints.${state}Hint`)}
      />
    );
  }

  const amount = formatMoney(cents);
  const read = reading.paidOn
    ? t('receipts.hints.onDay', { amount, day: formatDayNear(reading.paidOn, today) })
    : amount;
  if (cents === expectedCents) {
    // Green would read as "all is well" beside a warning.
    const doubtful = hints.scheduled || hints.seenBefore !== null;
    return (
      <Notice
        tone={doubtful ? 'primary' : 'success'}
        title={t('receipts.hints.matches', { read })}
        detail={doubtful ? undefined : t('receipts.hints.matchesHint')}
      />
    );
  }

  const short = cents < expectedCents;
  return (
    <Notice
      tone="warning"
      title={t('receipts.hints.differs', { read: amount })}
      detail={t(short ? 'receipts.hints.less' : 'receipts.hints.more', {
        difference: formatMoney(Math.abs(cents - expectedCents)),
      })}
      {...(short &&
        cents !== typedCents && {
          actionLabel: t('receipts.hints.useRead'),
          onPress: () => onUseAmount(cents),
        })}
    />
  );
}

/** What the server noticed, the gravest first. None of it decides anything. */
export function ReviewHints(props: ReviewHintsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { seenBefore, scheduled } = props.item.hints;
  return (
    <View aria-live="polite" className="gap-2">
      {seenBefore && (
        <Notice
          tone={seenBefore.decision === 'approved' ? 'error' : 'warning'}
          icon="copy-outline"
          title={t(`receipts.hints.seenBefore.${seenBefore.by}`)}
          detail={t('receipts.hints.earlierUse', {
            name: shownName(seenBefore.clientName),
            month: formatMonthNear(seenBefore.month, today),
            outcome: t(`receipts.hints.outcome.${seenBefore.decision ?? 'waiting'}`),
          })}
          onPress={() => router.push(`/charge/${seenBefore.chargeId}`)}
        />
      )}
      {scheduled && (
        <Notice
          tone="warning"
          icon="calendar-outline"
          title={t('receipts.hints.scheduled')}
          detail={t('receipts.hints.scheduledHint')}
        />
      )}
      <AmountHint {...props} />
    </View>
  );
}
