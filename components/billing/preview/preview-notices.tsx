import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import type { Preview } from '@/hooks/use-billing-preview';
import type { Month } from '@shared/domain/calendar';
import { capitalize, formatMonthNear, monthName } from '@shared/domain/date-format';
import { PixKeyNotice } from '../pix-key-notice';

interface PreviewNoticesProps {
  preview: Preview;
  onReview: () => void;
  onOpenMonth: (month: Month) => void;
}

/** What the drafts leave out, and what to do about it. */
export function PreviewNotices({ preview, onReview, onOpenMonth }: PreviewNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { month, unconfirmed } = preview;
  const [neverBilled, ...laterOnes] = preview.neverBilledMonths;
  return (
    <>
      {preview.drafts.length > 0 && <PixKeyNotice onlyIfUnpayable />}
      {unconfirmed.length > 0 && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={t('billing.unconfirmed.notice', { count: unconfirmed.length })}
          detail={t('billing.unconfirmed.hint', { count: unconfirmed.length })}
          actionLabel={t('billing.unconfirmed.review')}
          onPress={onReview}
        />
      )}
      {neverBilled ? (
        <Notice
          tone="warning"
          title={t('billing.preview.neverBilled', { month: capitalize(formatMonthNear(neverBilled, month)) })}
          detail={
            laterOnes.length > 0
              ? t('billing.preview.neverBilledMore', { count: laterOnes.length })
              : t('billing.preview.neverBilledHint')
          }
          actionLabel={t('billing.preview.open')}
          onPress={() => onOpenMonth(neverBilled)}
        />
      ) : null}
      {preview.monthNotOver && (
        <Notice
          title={t('billing.preview.notOver', { month: capitalize(monthName(month)) })}
          detail={t('billing.preview.notOverHint')}
        />
      )}
    </>
  );
}
