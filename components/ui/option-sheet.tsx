import { sortBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/use-wording';
import { searchKey } from '@/lib/text/compare';

import { Button } from './button';
import { List } from './list';
import { NoMatches } from './no-matches';
import type { Option } from './option';
import { ChoiceRow } from './rows';
import { SearchInput } from './search-input';
import { Sheet } from './sheet';
import { openSheet } from './sheet-stack';

const MOST_WITHOUT_SEARCH = 12;

export interface OptionChoice<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  /** Offers to add what was typed, and picks the option that this resolves to. */
  onAdd?(name: string): Promise<Option<Value> | undefined>;
}

function OptionSheet<Value>(props: OptionChoice<Value> & { onPick(option: Option<Value>): void }) {
  const { title, options, value, onAdd, onPick } = props;
  const { t } = useWording();
  const [search, setSearch] = useState('');
  const row = (option: Option<Value>) => (
    <ChoiceRow {...option} chosen={option.value === value} onPress={() => onPick(option)} />
  );

  if (!onAdd && options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={title}>
        <View>
          {options.map((option) => (
            <View key={String(option.value)}>{row(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }

  const query = searchKey(search);
  const keyed = options.map((option) => ({
    option,
    keys: [option.label, option.detail ?? '', ...(option.keywords ?? [])].map(searchKey),
  }));
  const getRank = ({ keys }: { keys: string[] }) =>
    keys.includes(query) ? 0 : keys.some((key) => key.startsWith(query)) ? 1 : 2;
  const found =
    query === ''
      ? keyed
      : sortBy(
          keyed.filter(({ keys }) => keys.some((key) => key.includes(query))),
          [getRank],
        );
  const isNew = query !== '' && !found.some(({ keys }) => keys[0] === query);
  async function add() {
    const added = await onAdd?.(search.trim());
    if (added) onPick(added);
  }

  return (
    <Sheet title={title} fill>
      <View className="gap-2 px-4 pb-2">
        <SearchInput
          label={t(onAdd ? 'common.searchOrAdd' : 'common.search')}
          value={search}
          onChange={setSearch}
        />
        {onAdd && isNew && (
          <Button
            variant="soft"
            icon={Plus}
            label={t('common.addNamed', { name: search.trim() })}
            onPress={add}
          />
        )}
      </View>
      <List
        dense
        items={found}
        restartOn={search}
        keyOf={({ option }) => String(option.value)}
        renderItem={({ option }) => row(option)}
        empty={<NoMatches />}
      />
    </Sheet>
  );
}

/** Resolves to nothing if the user closes the sheet. Long lists get a search field. */
export const pickOption = <Value,>(choice: OptionChoice<Value>) =>
  openSheet<Option<Value>>((close) => <OptionSheet {...choice} onPick={close} />);
