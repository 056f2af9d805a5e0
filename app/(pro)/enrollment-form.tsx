import type { ReactElement } from 'react';
import { EditEnrollment, EnrollmentForm } from '@/components/schedule/enrollment-form';
import { useLocalSearchParams } from '@/lib/navigation';

export default function EnrollmentRoute(): ReactElement {
  const { id, clientId } = useLocalSearchParams<{ id?: string; clientId?: string }>();
  return id ? <EditEnrollment id={id} /> : <EnrollmentForm clientId={clientId} />;
}
