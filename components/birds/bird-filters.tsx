import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipRow } from '@/components/ui/chip';
import { FilterChip } from '@/components/ui/filter-chip';
import { SearchInput } from '@/components/ui/search-input';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import type { BirdFilter } from '@/lib/birds/bird-list';
import { birdsOfVariety } from '@/lib/birds/flock';

import { BreedFilterChip } from './breed-filter-chip';
import { sexOptions } from './sex-symbol';

export type Narrowing = Omit<BirdFilter, 'showGreyed'>;

interface BirdFiltersProps {
  filter: Narrowing;
  onChange(filter: Narrowing): void;
  /** More chips. */
  children?: ReactNode;
}

export function BirdFilters({ filter, onChange, children }: BirdFiltersProps) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const ages = (['adult', 'young'] as const).map((value) => ({ value, label: t(`birds.groups.${value}`) }));

  return (
    <View className="gap-2">
      <SearchInput
        label={t('birds.fields.ringNumber')}
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
      />
      <ChipRow>
        <BreedFilterChip
          breedIds={birdsOfVariety.breed.keys(loft)}
          value={filter.breedId}
          onChange={(breedId) => onChange({ ...filter, breedId })}
        />
        <FilterChip
          label={t('birds.fields.sex')}
          options={sexOptions(wording)}
          value={filter.sex}
          onChange={(sex) => onChange({ ...filter, sex })}
        />
        <FilterChip
          label={t('birds.fields.age')}
          options={ages}
          value={filter.age}
          onChange={(age) => onChange({ ...filter, age })}
        />
        {children}
      </ChipRow>
    </View>
  );
}
