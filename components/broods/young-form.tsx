import { BirdForm } from '@/components/birds/bird-form';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { addYoung, nestlingOf } from '@/lib/breeding/broods';
import { nextRings } from '@/lib/breeding/ring-stock';
import type { Bird, Brood } from '@/lib/records';

/** The bird form, filled in for the next youngster of a brood. */
export function YoungForm({ brood }: { brood: Brood }) {
  const { t } = useWording();
  const loft = useLoft();
  const nestling = nestlingOf(loft, brood, useToday());
  const withNextRing = (bird: Partial<Bird> & Pick<Bird, 'ringYear'>) => ({
    ...bird,
    ringNumber: nextRings(loft, bird.ringYear, bird.breedId, 1)[0],
  });
  return (
    <BirdForm
      title={t('broods.addYoung')}
      bird={withNextRing(nestling)}
      save={(values) => addYoung(brood.id, [values])}
      following={({ ringYear, breedId, hatchDate }) =>
        withNextRing({ ...nestling, ringYear, breedId, hatchDate })
      }
    />
  );
}
