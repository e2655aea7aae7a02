import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ENGLISH } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: ENGLISH } },
  // React Native renders text, not markup, so there is nothing to escape.
  interpolation: { escapeValue: false },
  initAsync: false,
  showSupportNotice: false,
});
