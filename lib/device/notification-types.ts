export interface DeviceNotification {
  id: string;
  title: string;
  body: string;
  /** Plain JSON, handed back on a tap. */
  data: object;
}

/** `denied` means that only the system's Settings can allow them. `unsupported` is a browser. */
export type NotificationPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface Notifier {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Shows it now, or at `at` even if the app is closed by then. */
  post(notification: DeviceNotification, at?: Date): Promise<void>;
  /** The ids of those whose time has not come, or that the system is still holding back. */
  waiting(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Cancels what is waiting and takes what was shown out of the tray. */
  clear(): Promise<void>;
  /** Hears taps, starting with the one that launched the app. Resolves with the function that stops it. */
  onTap(listener: (data: object) => void): Promise<() => void>;
}
