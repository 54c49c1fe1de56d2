import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Button, ButtonRow } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { filterTest } from '@/lib/birds/bird-list';
import { findBirds } from '@/lib/birds/roster';
import type { Bird } from '@/lib/records';

import { BirdCard } from './bird-card';
import { BirdFilters, type Narrowing } from './bird-filters';

interface BirdMultiPickerOptions {
  title: string;
  where?(bird: Bird): boolean;
  selectedIds?: readonly string[];
  emptyText?: string;
  /** Initial state of a chip that shows or hides greyed birds. If undefined, `where` alone decides. */
  initialShowGreyed?: boolean;
}

/** Rows subscribe individually, so that a tap renders one row and does not filter the list again. */
type Selection = StoreApi<{ ids: ReadonlySet<string> }>;

function setSelected(selection: Selection, birds: readonly Bird[], isSelected: boolean) {
  const ids = new Set(selection.getState().ids);
  for (const { id } of birds) {
    if (isSelected) ids.add(id);
    else ids.delete(id);
  }
  selection.setState({ ids });
}

function SelectableBird({ bird, selection }: { bird: Bird; selection: Selection }) {
  const isSelected = useStore(selection, ({ ids }) => ids.has(bird.id));
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      className="active:opacity-60"
      onPress={() => setSelected(selection, [bird], !isSelected)}
    >
      <BirdCard
        bird={bird}
        trailing={
          <Icon
            icon={isSelected ? SquareCheck : Square}
            tone={isSelected ? 'primary' : 'muted-foreground'}
            size={24}
          />
        }
      />
    </Pressable>
  );
}

interface SelectionButtonsProps {
  birds: readonly Bird[];
  selection: Selection;
  onConfirm(ids: string[]): void;
}

function SelectionButtons({ birds, selection, onConfirm }: SelectionButtonsProps) {
  const { t } = useWording();
  const { ids } = useStore(selection);
  const isAllSelected = birds.length > 0 && birds.every(({ id }) => ids.has(id));
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        disabled={birds.length === 0}
        label={t(isAllSelected ? 'birdSelection.deselectAll' : 'birdSelection.selectAll', {
          count: birds.length,
        })}
        onPress={() => setSelected(selection, birds, !isAllSelected)}
      />
      <Button label={t('birdSelection.confirm', { count: ids.size })} onPress={() => onConfirm([...ids])} />
    </ButtonRow>
  );
}

function BirdMultiPicker(props: BirdMultiPickerOptions & Pick<SelectionButtonsProps, 'onConfirm'>) {
  const { title, where, selectedIds, emptyText, initialShowGreyed, onConfirm } = props;
  const { t } = useWording();
  const loft = useLoft();
  const today = useToday();
  const [selection] = useState<Selection>(() =>
    createStore(() => ({ ids: new Set(selectedIds) as ReadonlySet<string> })),
  );
  const hasChanges = useStore(selection, (state) => state !== selection.getInitialState());
  const [filter, setFilter] = useState<Narrowing>({ search: '' });
  const [showGreyed, setShowGreyed] = useState(initialShowGreyed ?? true);
  const matchesFilter = filterTest(loft, { ...filter, showGreyed }, today);
  const birds = findBirds(loft, (bird) => matchesFilter(bird) && (!where || where(bird)), filter.search);

  return (
    <Sheet
      title={title}
      fill
      hasChanges={hasChanges}
      footer={<SelectionButtons birds={birds} selection={selection} onConfirm={onConfirm} />}
    >
      <View className="-mt-2">
        <BirdFilters filter={filter} onChange={setFilter}>
          {initialShowGreyed !== undefined && (
            <Chip
              role="checkbox"
              label={t('birds.showGreyed')}
              on={showGreyed}
              onPress={() => setShowGreyed(!showGreyed)}
            />
          )}
        </BirdFilters>
      </View>
      <List
        items={birds}
        restartOn={filter}
        keyOf={({ id }) => id}
        renderItem={(bird) => <SelectableBird bird={bird} selection={selection} />}
        empty={
          <Text variant="muted" className="p-6 text-center">
            {emptyText ?? t('common.nothingFound')}
          </Text>
        }
      />
    </Sheet>
  );
}

/** Resolves to the selected ids, or to undefined if the user closes the sheet. */
export const pickBirds = (options: BirdMultiPickerOptions) =>
  openSheet<string[]>((close) => <BirdMultiPicker {...options} onConfirm={close} />);
