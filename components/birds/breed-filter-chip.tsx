import { FilterChip } from '@/components/ui/filter-chip';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { breedName } from '@/lib/catalogue';

interface BreedFilterChipProps {
  breedIds: readonly string[];
  value: string | undefined;
  onChange(breedId: string | undefined): void;
}

export function BreedFilterChip({ breedIds, value, onChange }: BreedFilterChipProps) {
  const { t, language } = useWording();
  const loft = useLoft();
  const options = breedIds
    .map((id) => ({ value: id, label: breedName(loft, id, language) ?? '' }))
    .filter(({ label }) => label)
    .sort((a, b) => a.label.localeCompare(b.label, language));
  return <FilterChip label={t('birds.fields.breed')} options={options} value={value} onChange={onChange} />;
}
