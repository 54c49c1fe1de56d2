import type { Bird } from '@/lib/records';

export function BestGradeTile(_props: { bird: Bird }) {
  return null;
}
