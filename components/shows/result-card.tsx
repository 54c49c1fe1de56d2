import type { LucideIcon } from 'lucide-react-native';
import BirdIcon from 'lucide-react-native/icons/bird';
import Trophy from 'lucide-react-native/icons/trophy';
import { Pressable } from 'react-native';

import { useEdit } from '@/components/editing/use-edit';
import { IconButton } from '@/components/ui/button';
import { Card, CardHead } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted, linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { colourName } from '@/lib/catalogue';
import type { ShowResult } from '@/lib/records';
import { getShowOfResult } from '@/lib/shows/shows';

import { GradeLabel } from './grade-label';
import { ResultForm } from './result-form';

interface ResultCardProps {
  result: ShowResult;
  title: string;
  detail: string;
  /** The button that opens the bird or show named by `title`. */
  link: { icon: LucideIcon; onPress(): void };
}

function ResultCard({ result, title, detail, link }: ResultCardProps) {
  const { t } = useWording();
  const { openForm } = useEdit();
  return (
    <Card className="flex-row flex-wrap items-start gap-0 p-0">
      <IconButton variant="soft" className="ml-3 mt-3" label={t('shows.open', { name: title })} {...link} />
      <Pressable
        role="button"
        testID="result"
        className="min-h-[68px] max-w-full grow basis-scaled-144 gap-0.5 p-3 active:opacity-60"
        onPress={() => openForm(<ResultForm result={result} />)}
      >
        <CardHead title={title}>
          <GradeLabel result={result} />
        </CardHead>
        {detail ? <Text variant="muted">{detail}</Text> : null}
        {result.remarks ? <Text className="text-sm">{result.remarks}</Text> : null}
      </Pressable>
    </Card>
  );
}

/** A result in the list of one show, titled with its bird. */
export function ShowResultCard({ result }: { result: ShowResult }) {
  const wording = useWording();
  const loft = useLoft();
  const go = useGo();
  const { birdId, penNumber, className } = result;
  const colour = colourName(loft, loft.get('bird', birdId)?.colourId, wording.language);
  return (
    <ResultCard
      result={result}
      title={linkedRing(loft, birdId, wording, ringWithYear)}
      detail={dotted(penNumber && wording.t('shows.pen', { number: penNumber }), className, colour)}
      link={{ icon: BirdIcon, onPress: () => go('Bird', { id: birdId }) }}
    />
  );
}

/** A result in the list of one bird, titled with its show. */
export function BirdResultCard({ result }: { result: ShowResult }) {
  const { day } = useWording();
  const go = useGo();
  const { id, name, date } = getShowOfResult(useLoft(), result);
  return (
    <ResultCard
      result={result}
      title={name}
      detail={dotted(day(date, 'short'), result.className)}
      link={{ icon: Trophy, onPress: () => go('Show', { id }) }}
    />
  );
}
