import type { ReactElement } from 'react';
import { EditChargeScreen } from '@/components/charge/edit-charge-screen';
import { useLocalSearchParams } from '@/lib/navigation';

export default function EditChargeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditChargeScreen key={id} id={id} />;
}
