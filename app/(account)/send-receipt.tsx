import type { ReactElement } from 'react';
import { SendReceiptScreen } from '@/components/receipts/send-receipt-screen';
import { useLocalSearchParams } from '@/lib/navigation';

export default function SendReceiptRoute(): ReactElement {
  const { chargeIds = '' } = useLocalSearchParams();
  const ids = String(chargeIds);
  return <SendReceiptScreen key={ids} chargeIds={ids.split(',').filter(Boolean)} />;
}
