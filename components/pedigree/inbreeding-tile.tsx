import { View } from 'react-native';

import { StatTile } from '@/components/ui/stat-tile';
import { useWording } from '@/hooks/use-wording';
import { formatCompleteness, formatInbreeding } from '@/lib/pedigree/labels';
import type { Parents } from '@/lib/pedigree/numbering';

import { useInbreeding } from './use-inbreeding';

export function InbreedingTile({ bird }: { bird: Parents }) {
  const wording = useWording();
  const { t } = wording;
  const { result, failure } = useInbreeding(bird);
  const { value, note } = result
    ? { value: formatInbreeding(result, wording), note: formatCompleteness(result, wording) }
    : { value: failure ? '–' : '…', note: t(failure ? 'pedigree.failed' : 'pedigree.calculating') };
  // The fixed basis makes the note wrap, so that three tiles still share a line.
  return (
    <View className="max-w-full grow basis-scaled-112">
      <StatTile testID="inbreeding" label={t('pedigree.inbreeding')} value={value} note={note} />
    </View>
  );
}
