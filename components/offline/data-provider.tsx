import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { api, queryClient, trpc } from '@/lib/api';
import { keepInSync } from '@/lib/session/keep-in-sync';

/** Gives the screens the API and the cache, and starts the session. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => keepInSync(), []);
  return (
    <trpc.Provider client={api.trpc} queryClient={queryClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </trpc.Provider>
  );
}
