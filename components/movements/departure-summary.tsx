import type { Bird } from '@/lib/records';

export function DepartureSummary(_props: { bird: Bird }) {
  return null;
}
