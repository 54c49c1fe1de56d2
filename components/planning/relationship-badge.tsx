import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Badge } from '@/components/ui/badge';
import { useLoftValue } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { findRelationship } from '@/lib/pedigree/relationship';
import type { BreederSex, Pairing } from '@/lib/planning/pairing';

const HALF_SIBLING_COEFFICIENT = 1 / 8;
const FIRST_COUSIN_COEFFICIENT = 1 / 16;
/** With fewer complete generations even first cousins can go unnoticed, so a low figure is not praised. */
const RELIABLE_GENERATION_COUNT = 3;

interface RelationshipBadgeProps {
  pairing: Pairing;
  /** Names the cock ("Uncle"), the hen ("Niece") or both ("Uncle and niece"). */
  subject: BreederSex | 'pair';
}

export function RelationshipBadge({ pairing: { cock, hen, inbreeding }, subject }: RelationshipBadgeProps) {
  const { t } = useWording();
  const { coefficient, completeGenerationCount } = inbreeding;
  const [bird, relative] = subject === 'cock' ? [hen, cock] : [cock, hen];
  const relationship = useLoftValue((loft) => findRelationship(loft, bird.id, relative.id, coefficient ?? 0));
  if (coefficient === undefined) return null;

  const label = t(`relationships.${relationship}.${subject}`);
  if (coefficient >= HALF_SIBLING_COEFFICIENT)
    return <Badge label={label} tint="danger" icon={TriangleAlert} />;
  const isReliablyLow =
    coefficient < FIRST_COUSIN_COEFFICIENT && completeGenerationCount >= RELIABLE_GENERATION_COUNT;
  return <Badge label={label} tint={isReliablyLow ? 'good' : 'neutral'} />;
}
