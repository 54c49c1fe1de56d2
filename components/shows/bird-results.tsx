import Trophy from 'lucide-react-native/icons/trophy';

import { AddButton } from '@/components/editing/add-buttons';
import { EmptyState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import type { Bird } from '@/lib/records';
import { listBirdResults } from '@/lib/shows/results';

import { BirdResultCard } from './result-card';
import { ResultForm } from './result-form';

export function BirdResults({ bird }: { bird: Bird }) {
  const { t } = useWording();
  const results = listBirdResults(useLoft(), bird.id);
  const addButton = (
    <AddButton variant="soft" label={t('shows.addResult')} form={<ResultForm birdId={bird.id} />} />
  );
  if (results.length === 0) {
    return (
      <EmptyState icon={Trophy} title={t('shows.empty.resultsTitle')} text={t('shows.empty.resultsText')}>
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      {addButton}
      {results.map((result) => (
        <BirdResultCard key={result.id} result={result} />
      ))}
    </>
  );
}
