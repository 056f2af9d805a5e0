import type { ReactElement } from 'react';
import { StatementScreen } from '@/components/charge/statement-screen';
import { useLocalSearchParams } from '@/lib/navigation';

export default function StatementRoute(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return <StatementScreen key={clientId} clientId={clientId} />;
}
