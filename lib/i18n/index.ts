import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// React renders interpolated values as text, so they need no escaping.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Formats an ISO month, date or timestamp in local time, with a pattern from the locale file. */
export const formatDate = (isoText: string, pattern: keyof typeof en.dateFormats = 'date'): string =>
  format(parseISO(isoText), i18n.t(`dateFormats.${pattern}`));
