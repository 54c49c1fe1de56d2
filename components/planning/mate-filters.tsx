import { Chip, ChipRow } from '@/components/ui/chip';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { colourName } from '@/lib/catalogue';
import type { MateQuery } from '@/lib/planning/mates';

interface MateFiltersProps {
  query: MateQuery;
  /** Without a bird, only the colour ranks the pairings. */
  hasBird: boolean;
  onChange(query: MateQuery): void;
  onChooseColour(): void;
}

export function MateFilters({ query, hasBird, onChange, onChooseColour }: MateFiltersProps) {
  const { t, language } = useWording();
  const loft = useLoft();
  const colourChip = (
    <Chip
      role="button"
      label={colourName(loft, query.colourId, language) ?? t('mates.order.colour')}
      on={query.order === 'colour'}
      onPress={onChooseColour}
    />
  );
  return (
    <>
      {hasBird && (
        <ChipRow>
          {(['inbreeding', 'grade'] as const).map((order) => (
            <Chip
              key={order}
              role="checkbox"
              label={t(`mates.order.${order}`)}
              on={query.order === order}
              onPress={() => onChange({ ...query, order, colourId: undefined })}
            />
          ))}
          {colourChip}
        </ChipRow>
      )}
      <ChipRow>
        {!hasBird && colourChip}
        {(['sameBreedOnly', 'unpairedOnly'] as const).map((filter) => (
          <Chip
            key={filter}
            role="checkbox"
            label={t(`mates.${filter}`)}
            on={query[filter]}
            onPress={() => onChange({ ...query, [filter]: !query[filter] })}
          />
        ))}
      </ChipRow>
    </>
  );
}
