export const account = {
  businessExists: 'Você já tem um negócio cadastrado.',
  noSmsGateway: 'Este servidor não está configurado para enviar SMS.',
  hours: {
    endBeforeStart: 'O fim precisa ser depois do início.',
  },
} as const;
