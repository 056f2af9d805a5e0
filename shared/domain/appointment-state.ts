export const APPOINTMENT_STATUSES = ['scheduled', 'confirmed', 'rescheduled', 'cancelled', 'done'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];
