import { useConnection } from '@/lib/api/connection';

/** False with no network, and when the server cannot be reached. */
export function useOnline(): boolean {
  return useConnection((connection) => connection.online);
}
