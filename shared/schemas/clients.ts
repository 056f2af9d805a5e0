import { z } from 'zod';
import { RANGES } from '../domain/business';
import { LIMITS } from '../domain/limits';
import * as fields from './fields';

export const clientCreate = z.object({
  commandId: fields.commandId.optional(),
  name: fields.name,
  phone: fields.phone,
  note: fields.text(LIMITS.noteLength).optional(),
  dueDay: fields.wholeNumber(RANGES.dueDay).nullish(),
});

export const serviceCreate = z.object({
  commandId: fields.commandId.optional(),
  name: fields.name,
  durationMin: fields.wholeNumber(RANGES.durationMin),
  priceCents: fields.cents,
});
