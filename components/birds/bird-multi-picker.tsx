import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { ChoiceRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import { useIsLargeText } from '@/components/ui/use-layout';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { filterTest } from '@/lib/birds/bird-list';
import { ringWithYear } from '@/lib/birds/ring';
import { findBirds } from '@/lib/birds/roster';
import type { Bird } from '@/lib/records';

import { BirdVariety } from './bird-card';
import { BirdFilters, type Narrowing } from './bird-filters';
import { SexSymbol } from './sex-symbol';
import { ColourSwatch } from './wing-swatch';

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
  const { t } = useWording();
  const isLargeText = useIsLargeText();
  const isSelected = useStore(selection, ({ ids }) => ids.has(bird.id));
  return (
    <ChoiceRow
      multiple
      label={ringWithYear(bird)}

      leading={!isLargeText && <ColourSwatch colourId={bird.colourId} size={30} />}
      trailing={
        <View className="items-center gap-1">
          <SexSymbol sex={bird.sex} />
          {bird.marked && (
            <View accessible role="img" aria-label={t('birds.marked')}>
              <Icon icon={Star} tone="mark" size={16} filled />
            </View>
          )}
        </View>
      }
      chosen={isSelected}
      onPress={() => setSelected(selection, [bird], !isSelected)}
    >
      <BirdVariety bird={bird} prefix={bird.greyed && t('birds.left')} />
    </ChoiceRow>
  );
}

function SelectAllButton({ birds, selection }: { birds: readonly Bird[]; selection: Selection }) {
  const { t } = useWording();
  const isAllSelected = useStore(selection, ({ ids }) => birds.every(({ id }) => ids.has(id)));
  return (
    <Button
      variant="secondary"
      label={t(isAllSelected ? 'birdSelection.deselectAll' : 'birdSelection.selectAll', {
        count: birds.length,
      })}
      onPress={() => setSelected(selection, birds, !isAllSelected)}
    />
  );
}

interface ConfirmButtonProps {
  selection: Selection;
  onConfirm(ids: string[]): void;
}

function ConfirmButton({ selection, onConfirm }: ConfirmButtonProps) {
  const { t } = useWording();
  const { ids } = useStore(selection);
  return (
    <Button label={t('birdSelection.confirm', { count: ids.size })} onPress={() => onConfirm([...ids])} />
  );
}

function BirdMultiPicker(props: BirdMultiPickerOptions & Pick<ConfirmButtonProps, 'onConfirm'>) {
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

  const header = (
    <>
      <View className="-mb-1 -mt-2">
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
      {birds.length > 0 && <SelectAllButton birds={birds} selection={selection} />}
    </>
  );

  return (
    <Sheet
      title={title}
      fill
      hasChanges={hasChanges}
      footer={<ConfirmButton selection={selection} onConfirm={onConfirm} />}
    >
      <List
        dense
        header={header}
        items={birds}
        keyOf={({ id }) => id}
        renderItem={(bird) => <SelectableBird bird={bird} selection={selection} />}
        empty={<NoMatches text={emptyText} />}
      />
    </Sheet>
  );
}

/** Resolves to the selected ids, or to undefined if the user closes the sheet. */
export const pickBirds = (options: BirdMultiPickerOptions) =>
  openSheet<string[]>((close) => <BirdMultiPicker {...options} onConfirm={close} />);
