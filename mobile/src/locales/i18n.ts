import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

// i18next's own formatter builds, and keeps, a new NumberFormat for every different count.
const numbers = new Intl.NumberFormat('en');
i18n.services.formatter?.add('number', (value: number) => numbers.format(value));
