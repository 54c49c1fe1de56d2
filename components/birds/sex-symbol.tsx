import Mars from 'lucide-react-native/icons/mars';
import Venus from 'lucide-react-native/icons/venus';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useFontScale } from '@/context/theme-context';
import { useWording } from '@/hooks/use-wording';
import { sexSchema, type Sex } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';
import type { Tone } from '@/theme/palette';

const MAX_SCALE = 1.4;

/** Drawn, so that it never turns into an emoji or an empty box. */
export function SexSymbol({ sex, size = 18, tone }: { sex: Sex; size?: number; tone?: Tone }) {
  const { t } = useWording();
  const scale = Math.min(useFontScale(), MAX_SCALE);
  if (sex === 'unknown') return null;
  return (
    <View accessible role="img" aria-label={t(`sex.${sex}`)}>
      <Icon icon={sex === 'cock' ? Mars : Venus} tone={tone ?? sex} size={size * scale} />
    </View>
  );
}

export const sexOptions = ({ t }: Wording) =>
  sexSchema.options.map((sex) => ({ value: sex, label: t(`sex.${sex}`), leading: <SexSymbol sex={sex} /> }));
