import Check from 'lucide-react-native/icons/check';

import { useEdit } from '@/components/editing/use-edit';
import { Button } from '@/components/ui/button';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { createPairingAgeTest } from '@/lib/birds/age';
import { shortRing } from '@/lib/birds/ring';
import { pairName } from '@/lib/breeding/labels';
import { createPairToday } from '@/lib/planning/create-pairs';
import { findActivePair, isPaired } from '@/lib/planning/pairing';

import { PairingCard, type PairingCardProps } from './pairing-card';

/** A result of Find a mate. One tap creates the pair. */
export function MateCard(props: PairingCardProps) {
  const { pairing, subject } = props;
  const { cock, hen } = pairing;
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const today = useToday();
  const go = useGo();
  const { commit } = useEdit();

  const activePair = findActivePair(loft, pairing);
  if (activePair) {
    return (
      <PairingCard {...props}>
        <Button
          variant="soft"
          icon={Check}
          className="ml-auto"
          label={t('mates.paired')}
          onPress={() => go('Pair', { id: activePair.id })}
        />
      </PairingCard>
    );
  }

  const pairedBirds = (subject === 'pair' ? [cock, hen] : [pairing[subject]]).filter((bird) =>
    isPaired(loft, bird),
  );
  const [pairedBird] = pairedBirds;
  const createPair = () =>
    commit(createPairToday(pairing), {
      done: () => ({
        text: t('mates.created', { pair: pairName(loft, findActivePair(loft, pairing), wording) }),
      }),
    });
  return (
    <PairingCard
      {...props}
      note={pairedBird && t('mates.hasMate', { count: pairedBirds.length, ring: shortRing(pairedBird) })}
    >
      <Button
        label={t('mates.pair')}
        spoken={t('mates.pairNamed', { cock: cock.ringNumber, hen: hen.ringNumber })}
        disabled={![cock, hen].every(createPairingAgeTest(loft, today))}
        onPress={createPair}
        className="ml-auto px-4"
      />
    </PairingCard>
  );
}
