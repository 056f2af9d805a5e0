import { useCallback, useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { refreshAll } from '@/lib/api';
import type { NotificationPermission } from '@/lib/device/notification-types';
import { notifier } from '@/lib/device/notifier';

export interface NotificationPermissionControl {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** The system's prompt, or its Settings once it no longer prompts. */
  allow: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionControl {
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const check = (): void => void notifier.permission().then(setPermission);
    // The user may be coming back from Settings.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
    check();
    return () => subscription.remove();
  }, []);

  const allow = useCallback(async () => {
    if (permission === 'denied') return Linking.openSettings();
    const granted = (await notifier.requestPermission()) === 'granted';
    setPermission(granted ? 'granted' : 'denied');
    // The refresh schedules the phone's own reminders, now that it may.
    if (granted) await refreshAll();
  }, [permission]);

  return { permission, allow };
}
