import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useWithdrawReceipt, type UploadTarget } from '@/hooks/use-send-receipt';
import { asApiError, type ApiError } from '@/lib/api';
import { toast } from '@/lib/toast';

interface SendControlsProps {
  label: string;
  ready: boolean;
  progress: number | undefined;
  error: ApiError | undefined;
  onSend: () => void;
}

export function SendControls({ label, ready, progress, error, onSend }: SendControlsProps): ReactElement {
  const { t } = useTranslation();
  if (progress !== undefined) {
    const percent = Math.round(progress * 100);
    const status = percent < 100 ? t('receipts.send.progress', { percent }) : t('receipts.send.checking');
    return (
      <View
        accessible
        role="progressbar"
        aria-label={status}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
        className="min-h-12 justify-center gap-2"
      >
        <Text variant="label" tabular className="text-center">
          {status}
        </Text>
        <ProgressBar total={100} parts={[{ value: percent, className: 'bg-primary' }]} />
      </View>
    );
  }

  const mayPassLater = error && (error.offline || error.status >= 429);
  return (
    <>
      {error && (
        <Notice
          tone="error"
          title={error.message}
          detail={error.offline ? t('receipts.send.offlineHint') : undefined}
        />
      )}
      <Button
        icon={mayPassLater ? 'refresh' : 'cloud-upload-outline'}
        label={mayPassLater ? t('common.retry') : label}
        disabled={!ready}
        onPress={onSend}
      />
    </>
  );
}

interface WithdrawButtonProps {
  receipt: NonNullable<UploadTarget['waiting']>;
  onWithdrawn: () => void;
}

export function WithdrawButton({ receipt, onWithdrawn }: WithdrawButtonProps): ReactElement {
  const { t } = useTranslation();
  const { withdraw, withdrawing } = useWithdrawReceipt();

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('receipts.send.withdrawTitle'),
      message: t('receipts.send.withdrawMessage', { count: receipt.chargeIds.length }),
      confirmLabel: t('receipts.send.withdrawConfirm'),
      destructive: true,
    });
    if (!sure) return;
    try {
      await withdraw(receipt.id);
      toast.success(t('receipts.send.withdrawn'));
      onWithdrawn();
    } catch (error) {
      toast.error(asApiError(error).message);
    }
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('receipts.send.withdraw')}
      loading={withdrawing}
      onPress={ask}
    />
  );
}
