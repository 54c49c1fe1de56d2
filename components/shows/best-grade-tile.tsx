import { StatTile } from '@/components/ui/stat-tile';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import type { Bird } from '@/lib/records';
import { findBestResult, formatGrade } from '@/lib/shows/grades';

export function BestGradeTile({ bird }: { bird: Bird }) {
  const wording = useWording();
  const bestResult = findBestResult(useLoft(), bird.id);
  return (
    <StatTile
      testID="best-grade"
      label={wording.t('shows.best')}
      value={bestResult ? formatGrade(bestResult, wording) : '–'}
    />
  );
}
