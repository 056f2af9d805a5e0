import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useBusiness } from '@/hooks/use-session';
import { router } from '@/lib/navigation';

/** Leads to the Pix key. `onlyIfUnpayable` leaves alone a business that has written its own instructions. */
export function PixKeyNotice({ onlyIfUnpayable }: { onlyIfUnpayable?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { pix, paymentInstructions } = useBusiness();
  if (pix || (onlyIfUnpayable && paymentInstructions.trim())) return null;
  return (
    <Notice
      tone={onlyIfUnpayable ? 'warning' : 'primary'}
      icon="qr-code-outline"
      title={t('billing.pixKey.title')}
      detail={t(onlyIfUnpayable ? 'billing.pixKey.unpayable' : 'billing.pixKey.benefit')}
      onPress={() => router.push('/business-settings/pix-form')}
    />
  );
}
