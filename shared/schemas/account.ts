import { z } from 'zod';
import { MODES, RANGES } from '../domain/business';
import { LIMITS } from '../domain/limits';
import * as fields from './fields';

export const accountUpdate = z.object({ name: fields.name.optional(), lastMode: z.enum(MODES).optional() });

export const businessCreate = z.object({
  name: fields.name,
  defaultDurationMin: fields.wholeNumber(RANGES.durationMin),
  paymentInstructions: fields.text(LIMITS.instructionsLength),
  timeZone: fields.timeZone.optional(),
});
