import type { Wording } from '@/lib/text/wording';

import { markup, type Markup } from './markup';

// Inline SVG, because iOS renders the characters ♂ and ♀ as emoji.
const SHAPES = {
  cock: markup`<circle cx="6.2" cy="9.8" r="4.4"/><path d="M9.4 6.6 14.4 1.6M9.8 1.6h4.6v4.6"/>`,
  hen: markup`<circle cx="8" cy="5.3" r="4.3"/><path d="M8 9.6v5.5M5.2 12.6h5.6"/>`,
  mark: markup`<path d="M8 1.6l2 4.2 4.5.6-3.3 3.2.8 4.5L8 12l-4 2.1.8-4.5-3.3-3.2L6 5.8z"/>`,
};

export type SymbolName = keyof typeof SHAPES;

/** Replaces a symbol in measured text: as wide as the symbol with its margin, and a line may break after it. */
export const SYMBOL_PLACEHOLDER = 'W ';

export const getSymbolLabel = (name: SymbolName, { t }: Wording): string =>
  name === 'mark' ? t('birds.marked') : t(`sex.${name}`);

export const renderSymbol = (name: SymbolName, wording: Wording): Markup =>
  markup`<svg class="symbol ${name}" viewBox="0 0 16 16" role="img" aria-label="${getSymbolLabel(name, wording)}">${SHAPES[name]}</svg>`;
