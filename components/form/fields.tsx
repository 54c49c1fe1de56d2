import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { cx } from '@/components/ui/cx';
import { Field, inputBox, PickerButton } from '@/components/ui/field';
import type { Option } from '@/components/ui/option';
import { pickOption, type OptionChoice } from '@/components/ui/option-sheet';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';

export interface BoundProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Can be emptied again; its schema is then `clearable`. */
  optional?: boolean;
  className?: string;
}

/** Ties an input to a form. `frame` goes to the `Field` around it. */
export function useBound<Value, Values extends FieldValues, Parsed>(props: BoundProps<Values, Parsed>) {
  const { control, name, label, hint, optional, className } = props;
  const { field, fieldState } = useController({ control, name });
  const value = (field.value ?? undefined) as Value | undefined;
  const onClear = optional && value !== undefined ? () => field.onChange(null) : undefined;
  return {
    value,
    change: (next: Value) => field.onChange(next),
    register: field.ref,
    invalid: fieldState.invalid,
    frame: { label, hint, className, onClear, error: fieldState.error?.message },
  };
}

type Keypad = Pick<
  TextInputProps,
  'inputMode' | 'autoCapitalize' | 'autoCorrect' | 'autoComplete' | 'autoFocus' | 'multiline'
>;

export function TextField<Values extends FieldValues, Parsed>(props: BoundProps<Values, Parsed> & Keypad) {
  const { control, name, label, hint, className, ...keypad } = props;
  const { value, change, register, invalid, frame } = useBound<string, Values, Parsed>({
    control,
    name,
    label,
    hint,
    className,
  });
  return (
    <Field {...frame}>
      <TextInput
        ref={register}
        aria-label={label}
        value={value ?? ''}
        onChangeText={change}
        // A multiline input grows, so that the sheet scrolls its caret above the keyboard.
        scrollEnabled={!keypad.multiline}
        textAlignVertical={keypad.multiline ? 'top' : 'center'}
        className={cx(
          inputBox(invalid),
          'py-2 font-normal text-[1rem] text-foreground',
          keypad.multiline && 'min-h-20',
        )}
        {...keypad}
      />
    </Field>
  );
}

export function DateField<Values extends FieldValues, Parsed>(props: BoundProps<Values, Parsed>) {
  const { DateInput } = useApp();
  const { value, change, invalid, frame } = useBound<string, Values, Parsed>(props);
  return (
    <Field {...frame}>
      <DateInput label={props.label} value={value} onChange={change} invalid={invalid} />
    </Field>
  );
}

/** An option whose value is `null` stands for the empty field. */
export function SegmentedField<Values extends FieldValues, Parsed, Value>(
  props: BoundProps<Values, Parsed> & { options: readonly Option<Value | null>[] },
) {
  const { value, change, frame } = useBound<Value | null, Values, Parsed>(props);
  return (
    <Field {...frame}>
      <Segmented label={props.label} options={props.options} value={value ?? null} onChange={change} />
    </Field>
  );
}

export function SelectField<Values extends FieldValues, Parsed, Value>(
  props: BoundProps<Values, Parsed> & Pick<OptionChoice<Value>, 'options' | 'onAdd'>,
) {
  const { label, options, onAdd } = props;
  const { value, change, invalid, frame } = useBound<Value, Values, Parsed>(props);
  const chosen = options.find((option) => option.value === value);
  async function choose() {
    const picked = await pickOption({ title: label, options, value, onAdd });
    if (picked) change(picked.value);
  }
  return (
    <Field {...frame}>
      <PickerButton
        label={label}
        text={chosen?.label}
        leading={chosen?.leading}
        invalid={invalid}
        onPress={choose}
      />
    </Field>
  );
}

/** A small count, set with a thumb. */
export function StepperField<Values extends FieldValues, Parsed>(
  props: BoundProps<Values, Parsed> & { min: number; max: number },
) {
  const { t } = useWording();
  const { label, min, max } = props;
  const { value = min, change, frame } = useBound<number, Values, Parsed>(props);
  return (
    <Field {...frame}>
      <View className="flex-row items-center rounded-xl bg-muted p-0.5">
        <IconButton
          icon={Minus}
          label={t('common.fewer', { field: label })}
          disabled={value <= min}
          onPress={() => change(value - 1)}
        />
        <Text variant="figure" tabular accessibilityLiveRegion="polite" className="flex-1 text-center">
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={t('common.more', { field: label })}
          disabled={value >= max}
          onPress={() => change(value + 1)}
        />
      </View>
    </Field>
  );
}
