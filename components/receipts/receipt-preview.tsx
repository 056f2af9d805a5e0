import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { useReceiptFile, type StoredReceipt } from '@/hooks/use-receipt-file';
import { PanelFrame, ReceiptPanel, type ReceiptPanelProps } from './receipt-panel';

interface ReceiptPreviewProps extends Pick<ReceiptPanelProps, 'caption' | 'className'> {
  receipt: StoredReceipt;
}

/** A receipt that the server holds: its image, or every page of its PDF. */
export function ReceiptPreview({ receipt, caption, className }: ReceiptPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { data: uri, error, isFetching, refetch } = useReceiptFile(receipt);
  if (uri)
    return (
      <ReceiptPanel key={uri} uri={uri} mimeType={receipt.mimeType} caption={caption} className={className} />
    );

  return (
    <PanelFrame className={className}>
      {!receipt.fileUrl ? (
        <EmptyState icon="lock-closed-outline" title={t('receipts.viewer.private')} />
      ) : error && !isFetching ? (
        <EmptyState
          icon="document-outline"
          title={t('receipts.viewer.failed')}
          detail={error.message}
          action={{ label: t('common.retry'), variant: 'secondary', onPress: refetch }}
        />
      ) : (
        <Spinner />
      )}
    </PanelFrame>
  );
}
