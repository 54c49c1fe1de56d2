import { uniq } from 'es-toolkit';

import { ChipRow } from '@/components/ui/chip';
import { FilterChip } from '@/components/ui/filter-chip';
import { useWording } from '@/hooks/use-wording';
import { formatCategory } from '@/lib/finances/categories';
import type { FinanceFilter } from '@/lib/finances/filter';
import type { SeasonSummary } from '@/lib/finances/totals';
import { financeTypeSchema } from '@/lib/records';

interface FinanceFiltersProps {
  summary: SeasonSummary;
  filter: FinanceFilter;
  onChange(filter: FinanceFilter): void;
}

export function FinanceFilters({ summary, filter, onChange }: FinanceFiltersProps) {
  const wording = useWording();
  const { t, day } = wording;
  const types = financeTypeSchema.options;
  const categories = uniq(types.flatMap((type) => summary.categories[type].map(({ category }) => category)));
  const months = summary.months.filter(({ income, expense }) => income + expense > 0);
  return (
    <ChipRow>
      <FilterChip
        label={t('finances.fields.type')}
        options={types.map((value) => ({ value, label: t(`finances.totals.${value}`) }))}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <FilterChip
        label={t('finances.fields.category')}
        options={categories.map((value) => ({ value, label: formatCategory(value, wording) }))}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterChip
        label={t('finances.month')}
        options={months.map(({ month }) => ({ value: month, label: day(`${month}-01`, 'monthYear') }))}
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
    </ChipRow>
  );
}
