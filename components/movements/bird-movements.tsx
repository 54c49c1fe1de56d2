import type { Bird } from '@/lib/records';

export function BirdMovements(_props: { bird: Bird }) {
  return null;
}
