import type { Config } from 'tailwindcss';
import defaults from 'tailwindcss/defaultTheme';

import { palettes } from './theme/palette';
import { getScaledWidths } from './theme/scaled-widths';

// Only text is sized in rem, so a browser's text size acts as a phone's does.
const inPixels = (scale: object) =>
  Object.fromEntries(
    Object.entries(scale).map(([step, size]: [string, string]) => [
      step,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
  );

const mapToVariables = (tokens: object) =>
  Object.fromEntries(Object.keys(tokens).map((name) => [name, `var(--${name})`]));
const scaledWidths = mapToVariables(getScaledWidths(1));

export default {
  content: { relative: true, files: ['./{app,components,context,dev}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a font of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#ffffff',
      ...mapToVariables(palettes.light),
    },
    fontFamily: {
      normal: 'Inter_400Regular',
      semibold: 'Inter_600SemiBold',
      bold: 'Inter_700Bold',
      extrabold: 'Inter_800ExtraBold',
    },
    spacing: inPixels(defaults.spacing),
    borderRadius: inPixels(defaults.borderRadius),
    extend: { maxWidth: { page: '720px' }, flexBasis: scaledWidths, minWidth: scaledWidths },
  },
} satisfies Config;
