import NetInfo from '@react-native-community/netinfo';
import { RECONNECT_INTERVAL_MS } from '@/constants/network';
import { setOnline, useConnection } from './connection';
import { api } from '.';

/** Notices a lost network at once, and asks our own server until it answers again. */
export function watchConnection(): () => void {
  // By default NetInfo probes a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const probeIfOffline = (): void => {
    // The request itself records whether the server answered.
    if (!useConnection.getState().online) api.checkHealth().catch(() => undefined);
  };
  const timer = setInterval(probeIfOffline, RECONNECT_INTERVAL_MS);
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setOnline(false);
    probeIfOffline();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
