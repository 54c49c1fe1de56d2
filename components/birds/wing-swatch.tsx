import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/context/theme-context';
import { useLoftValue } from '@/hooks/use-loft';
import { varietyOf } from '@/lib/catalogue';

const WING = 'M2 12C3 5 9 2 16 2c9 0 17 8 22 22-9 2-20 2-27-1C5 21 1 17 2 12Z';

/** The wing of a colour variety; an outline where its genes are not known. */
export function ColourSwatch({ colourId, size = 40 }: { colourId: string | undefined; size?: number }) {
  const genotype = useLoftValue((loft) => varietyOf(loft, 'colourVariety', colourId)?.genotype);
  const { muted, input } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size * 0.7} viewBox="0 0 40 28">
      <Path d={WING} fill={genotype?.b ? input : muted} stroke={input} strokeWidth={0.8} />
    </Svg>
  );
}
