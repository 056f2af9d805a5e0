import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { refreshAll } from '../api';
import { onReconnect } from '../api/connection';
import { watchConnection } from '../api/watch-connection';
import { restoreSession } from '.';

/** Runs while the app is open: restores the sign-in, and catches up on reconnecting and on coming back. */
export function keepInSync(): () => void {
  void restoreSession();
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stops = [watchConnection(), onReconnect(() => void refreshAll()), () => appState.remove()];
  return () => stops.forEach((stop) => stop());
}
