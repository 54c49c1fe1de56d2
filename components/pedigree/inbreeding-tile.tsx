import type { Bird } from '@/lib/records';

export function InbreedingTile(_props: { bird: Bird }) {
  return null;
}
