export const operations = {
  notFound: 'Não encontramos este registro. Ele pode ter sido removido.',
  signedOut: 'Sua sessão terminou. Entre de novo para continuar.',
  noBusiness: 'Cadastre seu negócio para continuar.',
  unexpected: 'Algo deu errado no servidor. Tente de novo em instantes.',
  badRequest: 'O servidor não entendeu este pedido. Atualize o app e tente de novo.',
  tooManyRequests: 'Muitos pedidos em pouco tempo. Espere alguns segundos e tente de novo.',
  badCursor: 'Esta página da lista não existe mais. Recarregue a lista.',
  commandReused: 'Este pedido repete o identificador de outro. Tente de novo.',
  tooLarge: 'Este pedido é grande demais. Divida-o em partes menores.',
  diskFull: 'O servidor está sem espaço em disco e não salvou esta alteração. Avise quem cuida dele.',
  databaseDown: 'O servidor perdeu a conexão com o banco de dados. Tente de novo em instantes.',
  noSuchAddress: 'Este endereço não existe no servidor.',
} as const;
