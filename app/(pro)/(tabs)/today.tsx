import type { ReactElement } from 'react';
import { TodayScreen } from '@/components/schedule/today-screen';
import { useLocalSearchParams } from '@/lib/navigation';

export default function TodayRoute(): ReactElement {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return <TodayScreen day={day} />;
}
