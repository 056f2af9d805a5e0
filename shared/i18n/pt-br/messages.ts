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
  refusal: {
    notOwed: 'Esta cobrança não está em aberto, então não recebe lembretes.',
    paused: 'Os lembretes estão pausados. Retome para enviar um agora.',
    noChannel: 'Este cliente ainda não entrou no app. Envie a cobrança pelo WhatsApp.',
    remindedToday: 'Este cliente já teve um lembrete hoje. Você pode enviar outro amanhã.',
    smsCap: 'O limite de SMS de hoje acabou. Envie a cobrança pelo WhatsApp ou tente amanhã.',
    smsFailed: 'O serviço de SMS não confirmou o envio. Envie a cobrança pelo WhatsApp.',
    pauseInPast: 'Escolha hoje ou uma data futura.',
  },
} as const;
