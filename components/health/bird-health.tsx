import type { Bird } from '@/lib/records';

export function BirdHealth(_props: { bird: Bird }) {
  return null;
}
