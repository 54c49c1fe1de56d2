import { isMutant, type Phenotype } from './phenotype';

export type WingPattern = 'bar' | 'check' | 'tCheck';
export type WingOverlay = 'flecks' | 'streaks' | 'patches';

/** Approximate fill colours of a drawn wing. */
export interface WingStyle {
  shield: string;
  flights: string;
  pattern?: { shape: WingPattern; fill: string };
  overlay?: { shape: WingOverlay; fill: string };
}

const PIGMENTS = {
  blue: { shield: '#9AA5B4', bars: '#23262D', spread: '#1C1D22' },
  silver: { shield: '#C6C5C2', bars: '#5C534C', spread: '#5C534C' },
  ashRed: { shield: '#CFC6C4', bars: '#8C4632', spread: '#B7ACAE' },
  ashYellow: { shield: '#EAE1D2', bars: '#D1A05E', spread: '#DDD3C4' },
  brown: { shield: '#B3A59A', bars: '#5A3E2E', spread: '#5A3E2E' },
  khaki: { shield: '#DACFBD', bars: '#A08563', spread: '#A89070' },
  indigo: { shield: '#8791A5', bars: '#6E4540', spread: '#4A5468' },
  milky: { shield: '#CDD3DE', bars: '#7F8492', spread: '#B9BCCB' },
  opal: { shield: '#B4BFCE', bars: '#F1ECE6', spread: '#74777F' },
};
const WHITE = '#FAFAF7';
const BLACK = '#23262D';
const ALMOND = '#C8954E';
const BRONZE = '#9A5530';
const OYSTER = '#D9CBB8';
const PATTERN_SHAPES: Partial<Record<string, WingPattern>> = { '+': 'bar', C: 'check', CT: 'tCheck' };

/** Interpolates between two `#rrggbb` colours; `ratio` is the share of `to`. */
function mixColours(from: string, to: string, ratio: number): string {
  const readChannel = (hex: string, offset: number) => parseInt(hex.slice(offset, offset + 2), 16);
  const channels = [1, 3, 5].map((offset) =>
    Math.round(readChannel(from, offset) * (1 - ratio) + readChannel(to, offset) * ratio),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

function getRecessiveRedFill({ St, d }: Phenotype): string {
  if (St === 'St') return '#C47A3C';
  if (d === 'd') return '#D6A355';
  return d === 'dP' ? '#B9702F' : '#86381F';
}

function getPigment(phenotype: Phenotype) {
  const { b, d, e, In, my, Od } = phenotype;
  if (isMutant(e)) {
    const fill = getRecessiveRedFill(phenotype);
    return { shield: fill, bars: fill, spread: fill };
  }
  if (b === 'BA' || In === 'In/In') return d === 'd' ? PIGMENTS.ashYellow : PIGMENTS.ashRed;
  if (b === 'b') return d === 'd' ? PIGMENTS.khaki : PIGMENTS.brown;
  if (isMutant(Od)) return PIGMENTS.opal;
  if (isMutant(In)) return PIGMENTS.indigo;
  if (isMutant(my)) return PIGMENTS.milky;
  return d === 'd' ? PIGMENTS.silver : PIGMENTS.blue;
}

/** The share of white that modifiers without a pigment of their own add. */
function getLightening({ St, b, d, e, r, o, my, Od, Ic }: Phenotype): number {
  if (d === 'dex' || (b !== '+' && (isMutant(Od) || isMutant(my)))) return 0.55;
  if (St === 'StQ' || isMutant(r) || isMutant(Ic)) return 0.4;
  return St === 'StF' || isMutant(o) || (d === 'dP' && !isMutant(e)) ? 0.2 : 0;
}

function getPatternFill({ Ts1, Ts2, ts3, r, o }: Phenotype, pigmentFill: string): string {
  if (isMutant(ts3)) return WHITE;
  if (isMutant(Ts1) || isMutant(o) || r === 'rru') return BRONZE;
  return isMutant(Ts2) ? OYSTER : pigmentFill;
}

function getBaseStyle(phenotype: Phenotype): WingStyle {
  const { St, b, C = '', S, e, sy, So, V } = phenotype;
  const pigment = getPigment(phenotype);
  if (St === 'St' && !isMutant(e)) {
    const fill = C === 'CT' ? ALMOND : mixColours(pigment.shield, WHITE, 0.75);
    return { shield: fill, flights: fill, overlay: { shape: 'flecks', fill: pigment.bars } };
  }
  const lighten = (fill: string) => mixColours(fill, WHITE, getLightening(phenotype));
  const isSolid = isMutant(S) || isMutant(e);
  const darkening = [sy, So, V].filter(isMutant).length * 0.15;
  const shield = lighten(isSolid ? pigment.spread : mixColours(pigment.shield, BLACK, darkening));
  const shape = PATTERN_SHAPES[C];
  return {
    shield,
    flights:
      isSolid || b === 'BA' ? mixColours(shield, BLACK, 0.12) : mixColours(shield, pigment.spread, 0.45),
    pattern: shape && { shape, fill: getPatternFill(phenotype, lighten(pigment.bars)) },
    overlay:
      St === 'St' || St === 'StQ' ? { shape: 'flecks', fill: mixColours(shield, BLACK, 0.4) } : undefined,
  };
}

export function getWingStyle(phenotype: Phenotype): WingStyle {
  // Only the masks that hide all colour also hide locus `e`.
  if (!phenotype.e) return { shield: WHITE, flights: mixColours(WHITE, BLACK, 0.06) };
  const style = getBaseStyle(phenotype);
  if (phenotype.G === 'G/G') return { shield: WHITE, flights: style.flights };
  if (!isMutant(phenotype.G)) return style;
  return { ...style, overlay: { shape: phenotype.G === 'GT' ? 'patches' : 'streaks', fill: WHITE } };
}
