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
