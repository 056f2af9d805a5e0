import type { ReactElement } from 'react';
import { ReviewScreen } from '@/components/review/review-screen';
import { useLocalSearchParams } from '@/lib/navigation';

export default function ReviewRoute(): ReactElement {
  const { chargeId } = useLocalSearchParams<{ chargeId?: string }>();
  return <ReviewScreen key={chargeId} startChargeId={chargeId} />;
}
