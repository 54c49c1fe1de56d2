import type { Bird } from '@/lib/records';

export function PairOutlook(_props: { cock: Bird; hen: Bird }) {
  return null;
}
