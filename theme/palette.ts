const light = {
  background: '#ffffff',
  foreground: '#09090b',
  card: '#ffffff',
  /** The chosen segment, lifted off a muted track. */
  raised: '#ffffff',
  muted: '#f4f4f5',
  'muted-foreground': '#52525b',
  border: '#e4e4e7',
  input: '#a1a1aa',
  primary: '#15803d',
  'primary-foreground': '#ffffff',
  'primary-soft': '#ecf9f0',
  /** Orange belongs to the mark alone. */
  mark: '#c2410c',
  'mark-soft': '#fff1e6',
  'mark-border': '#fdba8c',
  cock: '#1d4ed8',
  hen: '#be185d',
  destructive: '#b91c1c',
  'destructive-soft': '#fee9e9',
  info: '#1e40af',
  'info-soft': '#e9f0fe',
  toast: '#1c1917',
  'toast-foreground': '#fafafa',
  'toast-action': '#4ade80',
};

export type Tone = keyof typeof light;
export type Palette = Record<Tone, string>;

const dark: Palette = {
  background: '#0c0a09',
  foreground: '#f4f4f5',
  card: '#1c1917',
  raised: '#44403c',
  muted: '#292524',
  'muted-foreground': '#b4b0ad',
  border: '#322e2b',
  input: '#6b655f',
  primary: '#22c55e',
  'primary-foreground': '#052e16',
  'primary-soft': '#12301d',
  mark: '#fb923c',
  'mark-soft': '#331a0b',
  'mark-border': '#8a4316',
  cock: '#7fb0ff',
  hen: '#f88bc0',
  destructive: '#fc8f8f',
  'destructive-soft': '#3b1414',
  info: '#9dc2ff',
  'info-soft': '#15233f',
  toast: '#3a3532',
  'toast-foreground': '#fafafa',
  'toast-action': '#4ade80',
};

export const palettes = { light, dark };
