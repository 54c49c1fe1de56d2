import type { FieldValues } from 'react-hook-form';

import { useEdit } from '@/components/editing/use-edit';
import { useBound, type BoundProps } from '@/components/form/fields';
import { Field, PickerButton } from '@/components/ui/field';
import type { Option } from '@/components/ui/option';
import { pickOption } from '@/components/ui/option-sheet';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { birdsOfVariety } from '@/lib/birds/flock';
import { varietiesOf, varietyOf, type VarietyType } from '@/lib/catalogue';
import { addVariety } from '@/lib/catalogue/actions';
import type { Loft } from '@/lib/loft/loft';
import type { Language } from '@/locales';

import { ColourSwatch } from './wing-swatch';

/** Those that the loft keeps come first. */
export function varietyOptions(loft: Loft, type: VarietyType, language: Language): Option<string>[] {
  const kept = new Set(birdsOfVariety[type].keys(loft));
  const alphabet = new Intl.Collator(language);
  return varietiesOf(loft, type)
    .sort(
      (a, b) => Number(kept.has(b.id)) - Number(kept.has(a.id)) || alphabet.compare(a[language], b[language]),
    )
    .map(({ id, de, en, aliases = [] }) => ({
      value: id,
      label: { de, en }[language],
      keywords: [de, en, ...aliases],
      leading: type === 'colourVariety' && <ColourSwatch colourId={id} size={34} />,
    }));
}

/** Picks a breed or a colour, or adds a new one on the spot. */
export function VarietyField<Values extends FieldValues, Parsed>(
  props: Pick<BoundProps<Values, Parsed>, 'control' | 'name'> & { type: VarietyType },
) {
  const { type } = props;
  const { t, language } = useWording();
  const { commit } = useEdit();
  const loft = useLoft();
  const label = t(`birds.fields.${type}`);
  const { value, change, frame } = useBound<string, Values, Parsed>({ ...props, label, optional: true });

  async function onAdd(name: string) {
    const added = (await commit(addVariety(type, name)))?.records[0];
    return added && { value: added.id, label: name };
  }
  async function choose() {
    const picked = await pickOption({
      title: label,
      options: varietyOptions(loft, type, language),
      value,
      onAdd,
    });
    if (picked) change(picked.value);
  }

  return (
    <Field {...frame}>
      <PickerButton
        label={label}
        text={varietyOf(loft, type, value)?.[language]}
        leading={
          type === 'colourVariety' && value !== undefined && <ColourSwatch colourId={value} size={30} />
        }
        onPress={choose}
      />
    </Field>
  );
}
