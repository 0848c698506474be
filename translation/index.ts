import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

// Hermes has no Intl.PluralRules, so no wording uses i18next's `count`.
i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Text is drawn by native views and never read as HTML.
  interpolation: {escapeValue: false},
});
