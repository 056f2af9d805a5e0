export const account = { businessExists: 'Você já tem um negócio cadastrado.' } as const;
