import type { ReactElement } from 'react';
import { ClientDetail } from '@/components/clients/client-detail';
import { useLocalSearchParams } from '@/lib/navigation';

export default function ClientRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClientDetail id={id} />;
}
