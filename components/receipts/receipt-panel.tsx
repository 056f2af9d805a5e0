import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Spinner } from '@/components/ui/spinner';
import { StatusChip } from '@/components/ui/status-chip';
import { PaperImage } from '@/lib/device/paper-image';
import { PdfView } from '@/lib/device/pdf-view';
import { ReceiptLightbox } from './receipt-lightbox';

/** The tinted box that holds a receipt, or says why it cannot. It grows into the room that it is given. */
export function PanelFrame({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={cx('min-h-64 grow overflow-hidden rounded-card border border-border bg-tinted', className)}
    >
      {children}
    </View>
  );
}

export interface ReceiptPanelProps {
  uri: string;
  mimeType: string;
  /** Stays in sight at full screen, such as the amount expected. */
  caption?: string;
  className?: string;
  /** Must keep its identity between renders. */
  onPassword?: (message: string) => void;
}

/** A file on this device, whole, with a way to zoom in. Give it `key={uri}`. */
export function ReceiptPanel({
  uri,
  mimeType,
  caption,
  className,
  onPassword,
}: ReceiptPanelProps): ReactElement {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState<number>();
  const [failed, setFailed] = useState(false);
  const [expanded, setExpanded] = useState(false);
  const isPdf = mimeType === 'application/pdf';
  const label = t('receipts.viewer.receipt');

  const fail = useCallback(
    (cause?: string) => {
      setFailed(true);
      if (cause === 'password') onPassword?.(t('receiptErrors.file.password'));
    },
    [onPassword, t],
  );

  if (failed) {
    return (
      <PanelFrame className={className}>
        <EmptyState
          icon="document-outline"
          title={t('receipts.viewer.failed')}
          action={{ label: t('common.retry'), variant: 'secondary', onPress: () => setFailed(false) }}
        />
      </PanelFrame>
    );
  }

  return (
    <PanelFrame className={className}>
      {isPdf && pageCount === undefined && <Spinner />}
      <View className="absolute inset-3">
        {isPdf ? (
          <PdfView uri={uri} label={label} zoom={1} onLoad={setPageCount} onError={fail} />
        ) : (
          <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={() => setExpanded(true)}>
            <PaperImage uri={uri} label={label} onError={fail} />
          </Pressable>
        )}
      </View>
      {pageCount !== undefined && (
        <StatusChip
          icon="document-text-outline"
          tone="primary"
          label={t('receipts.viewer.pages', { count: pageCount })}
          className="absolute bottom-5 left-5"
        />
      )}
      <View className="absolute bottom-4 right-4">
        <IconButton
          icon="expand-outline"
          label={t('receipts.viewer.expand')}
          onPress={() => setExpanded(true)}
        />
      </View>
      {expanded && (
        <ReceiptLightbox
          uri={uri}
          isPdf={isPdf}
          caption={caption}
          onPages={setPageCount}
          onError={fail}
          onClose={() => setExpanded(false)}
        />
      )}
    </PanelFrame>
  );
}
