export const clients = {
  hasUnpaid: 'Este cliente ainda tem {{amount}} em cobranças não pagas. Arquive-o para guardar a dívida.',
  disowned: {
    title: 'Confira o telefone de {{name}}',
    body: 'Quem usa esse número respondeu “Não sou eu”. Corrija o telefone para o cliente voltar a receber avisos.',
  },
  professionals: {
    title: 'Quem atende você',
    knownAs: 'Cadastro: {{name}}',
    notMe: 'Não sou eu',
    notMeTitle: 'Você não é {{name}}?',
    notMeBody:
      'Você deixa de ver as aulas, as cobranças e os avisos desse cadastro, e {{business}} recebe um aviso para corrigir o telefone.',
  },
  import: {
    tooMany: 'Importe no máximo {{max}} contatos de cada vez.',
  },
} as const;
