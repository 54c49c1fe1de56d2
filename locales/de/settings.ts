import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'Einstellungen',
  language: 'Sprache',
  theme: 'Darstellung',
  themes: { light: 'Hell', dark: 'Dunkel', system: 'Automatisch' },
};
