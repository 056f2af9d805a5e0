export const chargePage = {} as const;
