import { View } from 'react-native';

import { PairColours } from '@/components/genetics/pair-colours';
import { InbreedingTile } from '@/components/pedigree/inbreeding-tile';
import { useInbreeding } from '@/components/pedigree/use-inbreeding';
import { Section } from '@/components/ui/section';
import { useWording } from '@/hooks/use-wording';
import type { Couple } from '@/lib/planning/pairing';

import { RelationshipBadge } from './relationship-badge';

/** What to expect of a couple's young: inbreeding, colours and harmful combinations. */
export function PairOutlook({ cock, hen }: Couple) {
  const { t } = useWording();
  const parents = { fatherId: cock.id, motherId: hen.id };
  const { result: inbreeding } = useInbreeding(parents);
  return (
    <Section title={t('planning.outlook')}>
      <View className="flex-row flex-wrap items-center rounded-xl bg-muted">
        <InbreedingTile bird={parents} />
        {inbreeding && (
          <View className="max-w-full flex-row px-2 py-2">
            <RelationshipBadge pairing={{ cock, hen, inbreeding }} subject="pair" />
          </View>
        )}
      </View>
      <PairColours cock={cock} hen={hen} />
    </Section>
  );
}
