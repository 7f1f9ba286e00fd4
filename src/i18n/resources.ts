import * as en from './locales/en';
import * as es from './locales/es';
import * as ptBR from './locales/pt-BR';

export const LANGUAGES = ['en', 'pt-BR', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const resources = { en, 'pt-BR': ptBR, es };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
