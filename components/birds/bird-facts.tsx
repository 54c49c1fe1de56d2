import { Facts } from '@/components/ui/facts';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { breedName, colourName } from '@/lib/catalogue';
import type { Bird } from '@/lib/records';

export function BirdFacts({ bird }: { bird: Bird }) {
  const wording = useWording();
  const { t, day, language } = wording;
  const loft = useLoft();
  return (
    <Facts
      facts={[
        [t('birds.fields.ringYear'), String(bird.ringYear)],
        [t('birds.fields.breed'), breedName(loft, bird.breedId, language)],
        [t('birds.fields.colourVariety'), colourName(loft, bird.colourId, language)],
        [t('birds.fields.hatchDate'), bird.hatchDate && day(bird.hatchDate)],
        [t('birds.fields.fatherId'), linkedRing(loft, bird.fatherId, wording, ringWithYear)],
        [t('birds.fields.motherId'), linkedRing(loft, bird.motherId, wording, ringWithYear)],
        [t('birds.fields.origin'), bird.origin],
        [t('common.notes'), bird.notes],
      ]}
    />
  );
}
