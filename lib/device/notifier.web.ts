import type { Notifier } from './notification-types';

/** A page cannot notify once it is closed, and while it is open its messages are toasts. */
export const notifier: Notifier = {
  permission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  post: async () => undefined,
  waiting: async () => [],
  cancel: async () => undefined,
  clear: async () => undefined,
  onTap: async () => () => undefined,
};
