import type { LucideIcon } from 'lucide-react-native';

import { usePalette } from '@/context/theme-context';
import type { Tone } from '@/theme/palette';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

const RIGID = { flexShrink: 0 };

/** Decoration: the text or label beside it carries the meaning. */
export function Icon({ icon: Drawing, tone = 'foreground', size = 20, filled }: IconProps) {
  const colour = usePalette()[tone];
  return <Drawing aria-hidden color={colour} size={size} fill={filled ? colour : 'none'} style={RIGID} />;
}
