import { useState, type ReactElement } from 'react';
import { QueryState, type QueryLike } from '@/components/ui/query-state';
import { StackScreen } from './stack-screen';

interface RecordScreenProps<Data> {
  title: string;
  query: QueryLike<Data> & { isStale: boolean; isFetchedAfterMount: boolean };
  children: (record: Data) => ReactElement;
}

/** Holds a form's place until its record has loaded. A form reads its values once, so an old copy is refreshed first. */
export function RecordScreen<Data>({ title, query, children }: RecordScreenProps<Data>): ReactElement {
  const [wasFresh] = useState(!query.isStale);
  const data = wasFresh || query.isFetchedAfterMount ? query.data : undefined;
  if (data !== undefined) return children(data);
  return (
    <StackScreen modal title={title}>
      <QueryState query={{ ...query, data }} />
    </StackScreen>
  );
}
