import type { FieldValues } from 'react-hook-form';

import { useBound, type BoundProps } from '@/components/form/fields';
import { Field, PickerButton } from '@/components/ui/field';
import { pickOption } from '@/components/ui/option-sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { findShow, listShows, type ShowInfo } from '@/lib/shows/shows';

import { ShowForm } from './show-form';

async function addShow(name: string) {
  const showId = await openSheet<string>((close) => <ShowForm initialName={name} onSaved={close} />);
  return showId === undefined ? undefined : { value: showId, label: name };
}

/** Selects a show, or opens `ShowForm` for the typed name. */
export function ShowField<Values extends FieldValues, Parsed>(props: BoundProps<Values, Parsed>) {
  const { day } = useWording();
  const loft = useLoft();
  const { value, change, invalid, frame } = useBound<string, Values, Parsed>(props);
  const selectedShow = findShow(loft, value);
  // With the date in the label, the picker still offers to add a name that an earlier year has used.
  const formatShow = ({ name, date }: ShowInfo) => dotted(name, day(date, 'short'));

  async function openPicker() {
    const options = listShows(loft).map((show) => ({
      value: show.id,
      label: formatShow(show),
      detail: show.place,
    }));
    const picked = await pickOption({ title: props.label, options, value, onAdd: addShow });
    if (picked) change(picked.value);
  }

  return (
    <Field {...frame}>
      <PickerButton
        label={props.label}
        text={selectedShow && formatShow(selectedShow)}
        invalid={invalid}
        onPress={openPicker}
      />
    </Field>
  );
}
