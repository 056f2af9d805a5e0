export const receiptErrors = {} as const;
