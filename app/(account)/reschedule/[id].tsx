import type { ReactElement } from 'react';
import { RescheduleForm } from '@/components/schedule/reschedule-form';
import { useLocalSearchParams } from '@/lib/navigation';

export default function RescheduleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RescheduleForm id={id} />;
}
