export const account = {
  businessExists: 'Você já tem um negócio cadastrado.',
  noSmsGateway: 'Este servidor não está configurado para enviar SMS.',
  sections: { business: 'Meu negócio', account: 'Conta' },
  profile: { title: 'Perfil', phone: 'Você entra com o número\n{{phone}}' },
  details: {
    title: 'Dados do negócio',
    zoneHint:
      'Ao trocar, os horários semanais mantêm a hora; os avulsos e os já confirmados mantêm o momento.',
  },
  pix: {
    title: 'Chave Pix',
    none: 'Cadastre para gerar o QR code das cobranças',
    intro: 'Cada cobrança mostra um código Pix com o valor certo. O dinheiro vai direto para a sua conta.',
    keyType: 'Tipo de chave',
    key: 'Chave',
    name: 'Nome de quem recebe',
    city: 'Cidade',
    remove: 'Remover chave',
    removeBody: 'As cobranças deixam de mostrar o código Pix.',
  },
  hours: {
    title: 'Horários de atendimento',
    intro:
      'Os horários sugeridos, e os que um cliente pode escolher ao remarcar, ficam dentro destes períodos.',
    none: 'Nenhum dia',
    start: '{{weekday}}, início do {{position}}º período',
    end: '{{weekday}}, fim do {{position}}º período',
    add: 'Adicionar período',
    addTo: 'Adicionar período: {{weekday}}',
    remove: '{{weekday}}, remover o {{position}}º período',
    fix: 'Confira os horários marcados em vermelho.',
    endBeforeStart: 'O fim precisa ser depois do início.',
  },
  rules: {
    title: 'Vencimento e cancelamento',
    summary: 'Vence dia {{day}} · cancela até {{hours}} h antes',
    dueDay: 'Dia de vencimento',
    dueDayHint: 'Vale para as próximas cobranças. Em meses mais curtos, cai no último dia.',
    window: 'Prazo para cancelar ou remarcar (horas)',
    windowHint: 'Mais perto do horário do que isso, só você pode cancelar ou remarcar.',
  },
  reminders: {
    title: 'Lembretes de pagamento',
    summary_zero: 'No dia do vencimento',
    summary_one: '1 dia após o vencimento',
    summary_other: '{{count}} dias após o vencimento',
  },
  export: { title: 'Exportar meus dados', hint: 'Um arquivo ZIP com tudo o que é seu' },
  signOut: 'Sair',
  remove: {
    title: 'Excluir conta',
    warning: 'A exclusão é definitiva',
    business:
      'Seu negócio é apagado, com agenda, anotações, clientes ({{clients}}), cobranças ({{charges}}) e comprovantes ({{receipts}}).',
    balance: 'Você ainda tem {{amount}} a receber. Seus clientes deixam de ver essas cobranças.',
    asClient:
      'Seu perfil e seus avisos são apagados. Quem atende você continua com o seu cadastro, as cobranças e os comprovantes que enviou.',
    exportFirst: 'Antes, guarde uma cópia dos seus dados.',
    submit: 'Excluir minha conta',
    question: 'Excluir a conta de\n{{phone}}?',
    done: 'Conta excluída',
  },
} as const;
