import type { Bird } from '@/lib/records';

export function BirdResults(_props: { bird: Bird }) {
  return null;
}
