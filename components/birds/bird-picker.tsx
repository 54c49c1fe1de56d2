import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useBound, type BoundProps } from '@/components/form/fields';
import { Button } from '@/components/ui/button';
import { Field, PickerButton } from '@/components/ui/field';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { SearchInput } from '@/components/ui/search-input';
import { Sheet } from '@/components/ui/sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { findBirds } from '@/lib/birds/roster';
import type { Bird } from '@/lib/records';

import { BirdLink } from './bird-card';
import { ColourSwatch } from './wing-swatch';

interface BirdChoice {
  where(bird: Bird): boolean;
  /** Says which birds can be chosen, when none is found. */
  emptyText?: string;
  /** Offers to record a bird that is missing, and picks the id that `create` resolves to. */
  add?: { label: string; create(search: string): Promise<string | undefined> };
}

function BirdPicker({
  title,
  where,
  emptyText,
  add,
  onPick,
}: BirdChoice & { title: string; onPick(id: string): void }) {
  const { t } = useWording();
  const [search, setSearch] = useState('');
  const birds = findBirds(useLoft(), where, search);
  async function create() {
    const id = await add?.create(search);
    if (id) onPick(id);
  }
  return (
    <Sheet title={title} fill>
      <View className="gap-2 px-4 pb-2">
        <SearchInput label={t('birds.fields.ringNumber')} value={search} onChange={setSearch} />
        {add && <Button variant="soft" icon={Plus} label={add.label} onPress={create} />}
      </View>
      <List
        items={birds}
        restartOn={search}
        keyOf={({ id }) => id}
        renderItem={(bird) => <BirdLink bird={bird} onPress={() => onPick(bird.id)} />}
        empty={<NoMatches text={emptyText} />}
      />
    </Sheet>
  );
}

export const pickBird = (title: string, choice: BirdChoice) =>
  openSheet<string>((close) => <BirdPicker {...choice} title={title} onPick={close} />);

export function BirdField<Values extends FieldValues, Parsed>(
  props: BoundProps<Values, Parsed> & BirdChoice,
) {
  const { label, where, emptyText, add } = props;
  const wording = useWording();
  const loft = useLoft();
  const { value, change, invalid, frame } = useBound<string, Values, Parsed>(props);
  const bird = loft.get('bird', value);
  async function choose() {
    const id = await pickBird(label, { where, emptyText, add });
    if (id) change(id);
  }
  return (
    <Field {...frame}>
      <PickerButton
        label={label}
        text={value && linkedRing(loft, value, wording, ringWithYear)}
        leading={bird && <ColourSwatch colourId={bird.colourId} size={30} />}
        invalid={invalid}
        onPress={choose}
      />
    </Field>
  );
}
