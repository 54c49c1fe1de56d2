import Award from 'lucide-react-native/icons/award';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import type { ShowResult } from '@/lib/records';
import { formatScore, isJudged } from '@/lib/shows/grades';

/** The grade with its award, or "Entered" while the bird is not yet judged. */
export function GradeLabel({ result }: { result: ShowResult }) {
  const wording = useWording();
  if (!isJudged(result)) return <Badge tint="info" label={wording.t('shows.entered')} />;
  const score = formatScore(result, wording);
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-1.5">
      {score ? (
        <Text variant="figure" tabular className="max-w-full">
          {score}
        </Text>
      ) : null}
      {result.award ? <Badge tint="good" icon={Award} label={result.award} /> : null}
    </View>
  );
}
