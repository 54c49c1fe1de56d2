import type { Tone } from '@/theme/palette';

/** A soft ground and the ink that reads on it. */
export const TINTS = {
  neutral: { ground: 'bg-muted', ink: 'text-muted-foreground', tone: 'muted-foreground' },
  good: { ground: 'bg-primary-soft', ink: 'text-primary', tone: 'primary' },
  info: { ground: 'bg-info-soft', ink: 'text-info', tone: 'info' },
  danger: { ground: 'bg-destructive-soft', ink: 'text-destructive', tone: 'destructive' },
} satisfies Record<string, { ground: string; ink: string; tone: Tone }>;

export type Tint = keyof typeof TINTS;
