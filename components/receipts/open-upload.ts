import { router } from '@/lib/navigation';

/** Opens the screen that sends one receipt for these charges. */
export function openUpload(charges: readonly { id: string }[]): void {
  router.push(`/send-receipt?chargeIds=${charges.map(({ id }) => id).join(',')}`);
}
