import type { ReactElement } from 'react';
import { ChargeScreen } from '@/components/charge/charge-screen';
import { useLocalSearchParams } from '@/lib/navigation';

export default function ChargeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChargeScreen key={id} id={id} />;
}
