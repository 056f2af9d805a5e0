import type { ReactElement } from 'react';
import { EditService, ServiceForm } from '@/components/services/service-form';
import { useLocalSearchParams } from '@/lib/navigation';

export default function ServiceFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditService id={id} /> : <ServiceForm />;
}
