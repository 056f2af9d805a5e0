import { HOMES } from '@/components/shell/home-redirect';
import { useMessageDelivery, useMessageTaps } from '@/hooks/use-message-delivery';
import { router } from '@/lib/navigation';
import type { Mode } from '@shared/domain/business';

const goToSide = (mode: Mode): void => router.navigate(HOMES[mode]);

/** Brings messages and live changes to the open app, and follows taps on them. Draws nothing. */
export function MessageDelivery(): null {
  useMessageDelivery();
  useMessageTaps(goToSide);
  return null;
}
