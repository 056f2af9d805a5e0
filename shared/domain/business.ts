import type { WallTime } from './calendar';

export const MODES = ['pro', 'client'] as const;
export type Mode = (typeof MODES)[number];

export interface WorkingPeriod {
  weekday: number;
  start: WallTime;
  end: WallTime;
}

export const PIX_KEY_TYPES = ['cpf', 'cnpj', 'phone', 'email', 'random'] as const;
export type PixKeyType = (typeof PIX_KEY_TYPES)[number];

export interface PixAccount {
  keyType: PixKeyType;
  key: string;
  name: string;
  city: string;
}

export const BUSINESS_DEFAULTS = {
  dueDay: 10,
  reminderDaysAfterDue: 2,
  cancelWindowHours: 12,
  workingHours: [1, 2, 3, 4, 5].map((weekday): WorkingPeriod => ({ weekday, start: '08:00', end: '18:00' })),
};

/** The least and greatest value of each whole-number setting. */
export const RANGES = {
  durationMin: [15, 480],
  dueDay: [1, 31],
  reminderDaysAfterDue: [0, 60],
  cancelWindowHours: [0, 720],
} as const;
