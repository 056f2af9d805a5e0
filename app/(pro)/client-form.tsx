import type { ReactElement } from 'react';
import { ClientForm, EditClient } from '@/components/clients/client-form';
import { useLocalSearchParams } from '@/lib/navigation';

export default function ClientFormRoute(): ReactElement {
  const { id, ...contact } = useLocalSearchParams<{ id?: string; name?: string; phone?: string }>();
  return id ? <EditClient id={id} /> : <ClientForm contact={contact} />;
}
