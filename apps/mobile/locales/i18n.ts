import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then tells one from many by itself, which is all that English needs.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing is rendered as markup, so escaping would only garble people's names.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT(null, 'translation');
