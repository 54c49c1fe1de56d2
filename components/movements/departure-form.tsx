import type { Bird } from '@/lib/records';

export function DepartureForm(_props: { bird: Bird }) {
  return null;
}
