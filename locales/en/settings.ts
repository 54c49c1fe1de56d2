export const settings = {
  title: 'Settings',
  language: 'Language',
  theme: 'Appearance',
  themes: { light: 'Light', dark: 'Dark', system: 'Automatic' },
};
