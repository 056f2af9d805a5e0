import { TRPCError } from '@trpc/server';
import { ZodError } from 'zod';
import { t } from '@shared/i18n';

/** An answer meant for the user: its Portuguese message is safe to send. */
export class Refusal extends TRPCError {
  constructor(
    code: TRPCError['code'],
    message: string,
    /** Lets the app react to one kind of refusal, or show it beside one field. */
    readonly details: { reason?: string; field?: string } = {},
  ) {
    super({ code, message });
  }
}

export const badInput = (message: string, field?: string): Refusal =>
  new Refusal('BAD_REQUEST', message, { field });
export const conflict = (message: string, reason?: string): Refusal =>
  new Refusal('CONFLICT', message, { reason });
export const notFound = (): Refusal => new Refusal('NOT_FOUND', t('operations.notFound'));
export const signedOut = (): Refusal => new Refusal('UNAUTHORIZED', t('operations.signedOut'));

/** Someone else's record answers like one that does not exist. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw notFound();
  return row;
}

/** What the caller is told about any thrown value. Only a refusal or bad input says more than "unexpected". */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const cause = error instanceof TRPCError ? error.cause : error;
  const issue = cause instanceof ZodError ? cause.issues[0] : undefined;
  if (issue) {
    const field = issue.path.join('.');
    const selfExplaining = issue.code === 'custom' || !field;
    return badInput(
      selfExplaining ? issue.message : t('input.invalid', { field, reason: issue.message }),
      field,
    );
  }
  if (error instanceof TRPCError && error.code !== 'INTERNAL_SERVER_ERROR') {
    return new Refusal(error.code, t('operations.badRequest'));
  }
  return new Refusal('INTERNAL_SERVER_ERROR', t('operations.unexpected'));
}
