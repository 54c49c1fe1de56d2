import type { Bird } from '@/lib/records';

export function ColourHints(_props: { bird: Bird }) {
  return null;
}
