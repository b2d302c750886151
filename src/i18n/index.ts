import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { namespaces } from './namespaces';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: namespaces },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML. Escaping would show "O&#39;Malley".
  interpolation: { escapeValue: false },
});
