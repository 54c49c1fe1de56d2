import { createInstance } from 'i18next';

import { de } from './de';
import { en } from './en';

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  resources: { de: { translation: de }, en: { translation: en } },
  lng: 'en',
  initAsync: false,
  // React and the report layout escape users' text where it is shown.
  interpolation: { escapeValue: false },
});
void i18n.init();
