export const messages = {
  reminder: {
    title: 'Lembrete de {{business}}',
    body_one:
      'Olá! A cobrança de {{month}}, com vencimento em {{due}}, tem {{amount}} em aberto. Se já pagou, é só enviar o comprovante.',
    body_other:
      'Olá! Há {{count}} cobranças em aberto, no total de {{amount}}. Se já pagou, é só enviar o comprovante.',
    sms_one:
      '{{business}}: ola! Consta {{amount}} em aberto, com vencimento em {{due}}. Se ja pagou, por favor envie o comprovante.',
    sms_other:
      '{{business}}: ola! Constam {{count}} cobrancas em aberto, no total de {{amount}}. Se ja pagou, por favor envie o comprovante.',
    smsSender: 'Mes Certo',
  },
} as const;
