import { useWording } from '@/hooks/use-wording';

import { Chip } from './chip';
import type { Option } from './option';
import { pickOption } from './option-sheet';

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** Narrows a list to one of the options, or to all. */
export function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>) {
  const { t } = useWording();
  const chosen = options.find((option) => option.value === value);
  async function choose() {
    const all = { value: undefined, label: t('common.all') };
    const picked = await pickOption<Value | undefined>({ title: label, options: [all, ...options], value });
    if (picked) onChange(picked.value);
  }
  return <Chip role="button" label={chosen?.label ?? label} on={value !== undefined} onPress={choose} />;
}
