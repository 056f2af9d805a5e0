import type { ReactElement } from 'react';
import { AppointmentDetail } from '@/components/schedule/appointment-detail';
import { useLocalSearchParams } from '@/lib/navigation';

export default function AppointmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AppointmentDetail id={id} />;
}
