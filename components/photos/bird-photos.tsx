import type { Bird } from '@/lib/records';

export function BirdPhotos(_props: { bird: Bird }) {
  return null;
}
