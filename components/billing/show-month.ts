import { router } from '@/lib/navigation';
import type { Month } from '@shared/domain/calendar';

/** Closes the screens above the tabs and opens Cobranças at this month. */
export function showMonth(month: Month): void {
  router.dismissTo(`/billing?month=${month}`);
}
