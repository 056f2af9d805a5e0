import type { ReactElement } from 'react';
import { AppointmentForm } from '@/components/schedule/appointment-form';
import { useLocalSearchParams } from '@/lib/navigation';

export default function NewAppointmentRoute(): ReactElement {
  const { day, clientId } = useLocalSearchParams<{ day?: string; clientId?: string }>();
  return <AppointmentForm day={day} clientId={clientId} />;
}
