import type { Bird } from '@/lib/records';

export function BirdGenes(_props: { bird: Bird }) {
  return null;
}
