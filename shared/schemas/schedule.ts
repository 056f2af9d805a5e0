import { z } from 'zod';
import { STATUS_ACTIONS } from '../domain/appointment-state';
import { BILLING_TYPES } from '../domain/enrollment';
import { LIMITS } from '../domain/limits';
import { MAX_MERGED_NOTE_LENGTH } from '../domain/note-merge';
import { MAX_WEEKLY_SLOTS, tidySlots } from '../domain/occurrences';
import { t } from '../i18n';
import * as fields from './fields';

/** The start that was on screen. If the session has moved since, the change is refused. */
const seenStart = fields.instant.optional();

/** "Atender junto": the professional accepts a clash. It grants a client nothing. */
const together = z.boolean().optional();

export const appointmentCreate = z.object({
  ...fields.command,
  clientId: fields.id,
  serviceId: fields.id,
  start: fields.instant,
  together,
});

export const appointmentList = z
  .object({ from: fields.day, to: fields.day, clientId: fields.id.optional(), ...fields.paging })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: t('schedule.errors.endBeforeStart') });

export const appointmentChange = z.object({
  ...fields.command,
  id: fields.id,
  action: z.enum(STATUS_ACTIONS),
  seenStart,
});

export const appointmentNote = z.object({
  ...fields.command,
  id: fields.id,
  note: fields.text(LIMITS.noteLength),
  /** The text that this edit started from. Without it, the note is simply replaced. */
  base: fields.text(MAX_MERGED_NOTE_LENGTH).optional(),
});

export const appointmentMove = z.object({
  ...fields.command,
  id: fields.id,
  start: fields.instant,
  seenStart,
  together,
});

export const freeTimes = z.object({ serviceId: fields.id, from: fields.day });

const enrollmentFields = z.object({
  serviceId: fields.id,
  slots: z
    .array(z.object({ weekday: fields.weekday, time: fields.wallTime }))
    .min(1, t('schedule.errors.noSlots'))
    .max(MAX_WEEKLY_SLOTS, t('schedule.errors.tooManySlots', { max: MAX_WEEKLY_SLOTS }))
    .transform(tidySlots),
  startDate: fields.day,
  endDate: fields.day.nullish(),
  billingType: z.enum(BILLING_TYPES),
  amountCents: fields.cents,
});

export const enrollmentCreate = enrollmentFields.extend({
  ...fields.command,
  clientId: fields.id,
  /** Also creates this month's occurrences from before today. */
  includePast: z.boolean().optional(),
});

export const enrollmentUpdate = enrollmentFields.partial().extend({
  ...fields.command,
  id: fields.id,
  /** When a new price or billing type begins; this month by default. */
  fromMonth: fields.month.optional(),
});

export const enrollmentList = z.object({ clientId: fields.id.optional(), ...fields.paging }).default({});

export type AppointmentCreate = z.output<typeof appointmentCreate>;
export type AppointmentList = z.output<typeof appointmentList>;
export type AppointmentChange = z.output<typeof appointmentChange>;
export type AppointmentNote = z.output<typeof appointmentNote>;
export type AppointmentMove = z.output<typeof appointmentMove>;
export type EnrollmentCreate = z.output<typeof enrollmentCreate>;
export type EnrollmentUpdate = z.output<typeof enrollmentUpdate>;
export type EnrollmentList = z.output<typeof enrollmentList>;
