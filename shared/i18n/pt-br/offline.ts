export const offline = {
  noConnection: 'Sem conexão',
  timedOut: 'Sem conexão. O servidor demorou para responder; tente de novo.',
  unexpected: 'Algo deu errado. Tente de novo em instantes.',
  signOut: {
    unsentTitle: 'Sair sem enviar?',
    unsent_one: 'Há {{count}} alteração ainda não enviada. Se você sair agora, ela será perdida.',
    unsent_other: 'Há {{count}} alterações ainda não enviadas. Se você sair agora, elas serão perdidas.',
    confirm: 'Sair mesmo assim',
  },
} as const;
