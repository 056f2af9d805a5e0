import type { Day } from './calendar';

export const MESSAGE_KINDS = [
  'reminder',
  'chargeIssued',
  'chargeChanged',
  'chargeVoided',
  'paymentApproved',
  'receiptRejected',
  'receiptSent',
  'sessionRescheduled',
  'sessionCancelled',
  'clientUnlinked',
] as const;

export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof PLATFORMS)[number];

/** Names one business's reminder for one day, whether the server sent it or the phone scheduled it. */
export function reminderKey(businessId: string, day: Day): string {
  return `reminder:${businessId}:${day}`;
}

/** How often the live stream speaks when nothing happens. */
export const LIVE_HEARTBEAT_MS = 25_000;
