import type { Bird } from '@/lib/records';

export function PedigreeTree(_props: { bird: Bird }) {
  return null;
}
