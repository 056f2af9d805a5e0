import { create } from 'zustand';

/** Whether the server answered the latest request. A phone can have a network and no server, or the reverse. */
export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe(({ online }) => online && listener());
}
