import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { dayAndTime } from '@/components/billing/charge-text';
import { StackScreen } from '@/components/shell/stack-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Spinner } from '@/components/ui/spinner';
import { useReceiptPicker } from '@/hooks/use-receipt-picker';
import { useReceiptUpload, useUploadTarget } from '@/hooks/use-send-receipt';
import { useToday } from '@/hooks/use-today';
import { haptics } from '@/lib/device/haptics';
import { goBack, router } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { PanelFrame, ReceiptPanel } from './receipt-panel';
import { ReceiptPreview } from './receipt-preview';
import { SendControls } from './send-controls';
import { SourcePicker } from './source-picker';
import { UploadSummary } from './upload-summary';
import { WithdrawButton } from './withdraw-button';

/** Sends, replaces or withdraws a receipt: the client's own, or one that the professional got elsewhere. */
export function SendReceiptScreen({ chargeIds }: { chargeIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const target = useUploadTarget(chargeIds);
  const picker = useReceiptPicker();
  const { send, progress, failure } = useReceiptUpload();
  const { charges = [], waiting } = target.data ?? {};
  const [charge] = charges;
  const today = useToday(charge?.business.timeZone);
  const { file, preparing } = picker;

  if (!charge) {
    return (
      <StackScreen modal title={t('receipts.send.title')}>
        <QueryState query={target}>
          {() => (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('receipts.send.closed')}
              detail={t('receipts.send.closedHint')}
              action={{ label: t('common.back'), variant: 'secondary', onPress: goBack }}
            />
          )}
        </QueryState>
      </StackScreen>
    );
  }

  const isPro = charge.side === 'pro';
  const home = isPro ? '/billing' : '/owed';
  const title = t(isPro ? 'receipts.send.titlePro' : 'receipts.send.title');
  const sending = progress !== undefined;
  const sent = waiting && dayAndTime(waiting.uploadedAt, charge.business.timeZone, today);

  const onSent = (): void => {
    haptics.success();
    if (isPro) return router.replace(`/review?chargeId=${charge.id}`);
    toast.success(t('receipts.send.sent', { name: charge.business.name }));
    goBack(home);
  };

  const footer =
    waiting?.canWithdraw && !file ? (
      <WithdrawButton receipt={waiting} onWithdrawn={() => goBack(home)} />
    ) : (
      <SendControls
        label={waiting ? t('receipts.send.submitReplace') : title}
        ready={Boolean(file) && !preparing}
        progress={progress}
        error={failure && failure.file === file ? failure.error : undefined}
        onSend={() => file && send({ chargeIds: charges.map(({ id }) => id), file }, onSent)}
      />
    );

  return (
    <StackScreen
      modal
      title={waiting && !file ? t('receipts.send.titleSent') : title}
      backTo={home}
      footer={footer}
    >
      <UploadSummary charges={charges} />
      {sent && !sending && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          title={t('receipts.send.waiting', sent)}
          detail={t(file ? 'receipts.send.replaces' : 'receipts.send.waitingHint')}
        />
      )}
      {preparing ? (
        <PanelFrame>
          <Spinner />
        </PanelFrame>
      ) : file ? (
        <ReceiptPanel key={file.uri} uri={file.uri} mimeType={file.mimeType} onPassword={picker.refuse} />
      ) : waiting ? (
        <ReceiptPreview receipt={waiting} />
      ) : (
        <PanelFrame className="px-4">
          {/* It looks like a place to tap. Keyboards and screen readers have the buttons below. */}
          <Pressable accessible={false} tabIndex={-1} className="grow" onPress={() => picker.pick('gallery')}>
            <EmptyState
              icon="receipt-outline"
              title={t('receipts.send.choose')}
              detail={t('receipts.send.formats')}
            />
          </Pressable>
        </PanelFrame>
      )}
      <SourcePicker picker={picker} compact={Boolean(file ?? waiting)} disabled={sending} />
    </StackScreen>
  );
}
