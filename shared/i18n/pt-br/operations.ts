export const operations = {
  notFound: 'Não encontramos este registro. Ele pode ter sido removido.',
  signedOut: 'Sua sessão terminou. Entre de novo para continuar.',
  noBusiness: 'Cadastre seu negócio para continuar.',
  unexpected: 'Algo deu errado no servidor. Tente de novo em instantes.',
  badRequest: 'O servidor não entendeu este pedido. Atualize o app e tente de novo.',
  badCursor: 'Esta página da lista não existe mais. Recarregue a lista.',
  commandReused: 'Este pedido repete o identificador de outro. Tente de novo.',
} as const;
