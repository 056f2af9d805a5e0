export const clients = {
  hasUnpaid: 'Este cliente ainda tem {{amount}} em cobranças não pagas. Arquive-o para guardar a dívida.',
  disowned: {
    title: 'Confira o telefone de {{name}}',
    body: 'Quem usa esse número respondeu “Não sou eu”. Corrija o telefone para o cliente voltar a receber avisos.',
  },
  import: {
    tooMany: 'Importe no máximo {{max}} contatos de cada vez.',
  },
} as const;
