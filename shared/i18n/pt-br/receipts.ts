export const receipts = {
  pixKey: {
    type: { cpf: 'CPF', cnpj: 'CNPJ', phone: 'Celular', email: 'E-mail', random: 'Aleatória' },
    empty: 'Digite a chave Pix.',
    invalid: {
      cpf: 'Este CPF não é válido. Confira os 11 dígitos.',
      cnpj: 'Este CNPJ não é válido. Confira os 14 caracteres.',
      phone: 'A chave precisa ser um celular do Brasil com DDD, como (11) 98765-4321.',
      email: 'Este e-mail não serve como chave. Digite como nome@exemplo.com, com até 77 caracteres.',
      random: 'A chave aleatória tem 32 letras e números. Copie-a do app do seu banco.',
    },
    latinLetters: 'Escreva com letras de A a Z: o código Pix não aceita emojis nem outros alfabetos.',
  },
} as const;
