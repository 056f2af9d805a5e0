/** A place where a long word may wrap. */
export const BreakPoint = (): string => '\u200b';
