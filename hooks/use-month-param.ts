import { useLocalSearchParams } from '@/lib/navigation';
import { isMonth, monthOf, type Month } from '@shared/domain/calendar';
import { useToday } from './use-today';

/** The month in the screen's address, or else the business's current one. */
export function useMonthParam(): Month {
  const { month } = useLocalSearchParams<{ month?: string }>();
  const today = useToday();
  return typeof month === 'string' && isMonth(month) ? month : monthOf(today);
}
