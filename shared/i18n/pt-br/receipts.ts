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
  file: {
    empty: 'Este arquivo está vazio. Baixe o comprovante de novo no app do banco.',
    broken: 'Este arquivo está incompleto ou danificado. Baixe o comprovante de novo ou tire um print.',
    other: 'Este formato não serve como comprovante. Envie uma imagem (JPEG ou PNG) ou um PDF.',
    tooLarge: 'Este arquivo é grande demais: o limite é 10 MB. Envie um print do comprovante.',
    tooManyPixels: 'Esta imagem é grande demais: o limite é 100 megapixels. Envie um print do comprovante.',
    password: 'Este PDF tem senha. Envie uma cópia sem senha ou um print do comprovante.',
    cannotConvert: {
      browser: 'Este navegador não consegue converter imagens {{format}}. Envie um print, um JPEG ou um PDF.',
      phone: 'Este celular não conseguiu converter a imagem {{format}}. Envie um print, um JPEG ou um PDF.',
    },
    unavailable: 'Não foi possível abrir o arquivo. Tente de novo ou escolha outro.',
  },
  viewer: {
    page: 'Página {{number}} de {{total}}',
  },
} as const;
