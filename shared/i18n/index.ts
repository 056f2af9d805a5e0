import { createInstance } from 'i18next';
import { ptBR } from './pt-br';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBR };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'pt-BR',
  resources: { 'pt-BR': { translation: ptBR } },
  initAsync: false,
  // Text is never HTML here; the one HTML document escapes its own values.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
