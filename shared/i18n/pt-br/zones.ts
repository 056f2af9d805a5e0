/** Brazil's time zones, by the places that people know them for. */
export const zones = {
  'America/Sao_Paulo': 'Brasília, Sul e Sudeste',
  'America/Bahia': 'Bahia',
  'America/Maceio': 'Alagoas e Sergipe',
  'America/Recife': 'Pernambuco',
  'America/Fortaleza': 'Ceará, Maranhão, Paraíba, Piauí e Rio Grande do Norte',
  'America/Belem': 'Pará e Amapá',
  'America/Araguaina': 'Tocantins',
  'America/Campo_Grande': 'Mato Grosso do Sul',
  'America/Cuiaba': 'Mato Grosso',
  'America/Manaus': 'Amazonas',
  'America/Porto_Velho': 'Rondônia',
  'America/Boa_Vista': 'Roraima',
  'America/Rio_Branco': 'Acre',
  'America/Eirunepe': 'Oeste do Amazonas',
  'America/Noronha': 'Fernando de Noronha',
} as const;
