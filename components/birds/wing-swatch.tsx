import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/context/theme-context';
import { useLoftValue } from '@/hooks/use-loft';
import { varietyOf } from '@/lib/catalogue';
import { AMBIGUOUS_COLOURS } from '@/lib/catalogue/built-in-colours';
import { isPredictable, type Genotype } from '@/lib/genetics/genotype';
import { memoizeWeakly } from '@/lib/genetics/memoize-weakly';
import { expressColour, type Phenotype } from '@/lib/genetics/phenotype';
import { getWingStyle, type WingOverlay, type WingPattern, type WingStyle } from '@/lib/genetics/wing-style';

const OUTLINE = 'M2 12C3 5 9 2 16 2c9 0 17 8 22 22-9 2-20 2-27-1C5 21 1 17 2 12Z';
const FLIGHTS = 'M32.2 12.2Q35.5 17.2 37.7 23.8Q33 24.9 28 25.1Q32 19.5 32.2 12.2Z';
const INNER_BAR = 'M21 3.2l2.4 1Q25.5 15 19 24.8l-2.5-.4Q23 15 21 3.2Z';
const OUTER_BAR = 'M26.4 6l2.3 2Q29.6 17 24.7 25.1h-2.6Q27.6 16.5 26.4 6Z';
const CHECKS = [
  '6 9',
  '10.5 5.5',
  '16 4.5',
  '5 14',
  '10.5 10.5',
  '16.5 9.5',
  '9 16.5',
  '15 14.5',
  '12.5 19.5',
]
  .map((origin) => `M${origin}l3.8 1.4-3 2.2Z`)
  .join('');
const DARK_SHIELD =
  'M2.3 12C3.3 5.2 9 2.3 16 2.3q4 0 7.4 1.9Q25.5 15 19 24.8Q14.5 24.2 11 22.7C5.2 20.7 1.4 17 2.3 12Z';
const SHIELD_GAPS = ['8 9', '14 6', '13 12', '19 10', '8 16', '17 16', '13 20']
  .map((origin) => `M${origin}l2.2.8-1.8 1.3Z`)
  .join('');

/** Each shape is one path inside the outline, so that a list row needs no clipping and few native views. */
const SHAPES: Record<WingPattern | WingOverlay, string> = {
  bar: INNER_BAR + OUTER_BAR,
  check: CHECKS + INNER_BAR + OUTER_BAR,
  tCheck: DARK_SHIELD + SHIELD_GAPS + OUTER_BAR,
  flecks:
    'M7 9l4 .6-3 1.8ZM15 5l3 1.6-3.4.6ZM13 14l5.5 1.4-4.5 1.8ZM21 9l4.5 3-4.5-.6ZM6 16l3 1.6-2.6.6ZM19 20l5 1.8-4.6.8ZM27 16l5.5 5-5.5-2.4Z',
  streaks: ['5 10', '9 6', '15 4.5', '11 11', '17 9', '5 15', '10 18', '15 14.5', '22 13', '17 20']
    .map((origin) => `M${origin}l6 2.2-6.2-.9Z`)
    .join(''),
  patches: ['6 8', '15 5', '12 13', '22 11', '6 16', '19 19']
    .map((origin) => `M${origin}q5-1.5 6.5 3-5 2-6.5-3Z`)
    .join(''),
};
const NO_SHRINK = { flexShrink: 0 };

/** Without `wing` it draws a dashed outline. */
function Wing({ wing, size = 40 }: { wing: WingStyle | undefined; size?: number }) {
  const { muted, input } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size * 0.7} viewBox="0 0 40 28" style={NO_SHRINK}>
      <Path
        d={OUTLINE}
        fill={wing?.shield ?? muted}
        stroke={input}
        strokeWidth={0.7}
        strokeDasharray={wing ? undefined : '2 1.5'}
      />
      {wing && <Path d={FLIGHTS} fill={wing.flights} />}
      {wing?.pattern && <Path d={SHAPES[wing.pattern.shape]} fill={wing.pattern.fill} fillRule="evenodd" />}
      {wing?.overlay && <Path d={SHAPES[wing.overlay.shape]} fill={wing.overlay.fill} />}
    </Svg>
  );
}

export function PhenotypeSwatch({ phenotype, size }: { phenotype: Phenotype | undefined; size?: number }) {
  return <Wing wing={phenotype && getWingStyle(phenotype)} size={size} />;
}

const getColourStyle = memoizeWeakly((genotype: Genotype) =>
  isPredictable(genotype) ? getWingStyle(expressColour(genotype)) : undefined,
);

/** The wing of a colour variety; an outline where its genes are not known. */
export function ColourSwatch({ colourId, size }: { colourId: string | undefined; size?: number }) {
  const swatchId = AMBIGUOUS_COLOURS.get(colourId)?.[0] ?? colourId;
  const genotype = useLoftValue((loft) => varietyOf(loft, 'colourVariety', swatchId)?.genotype);
  return <Wing wing={genotype && getColourStyle(genotype)} size={size} />;
}
