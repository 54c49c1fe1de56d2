import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useWatch,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

/** Keeps one field worked out from another, until the user gives it a value of its own. */
export function useFollowing<
  Values extends FieldValues,
  Parsed,
  From extends FieldPath<Values>,
  To extends FieldPath<Values>,
>(
  form: UseFormReturn<Values, unknown, Parsed>,
  from: From,
  to: To,
  derive: (source: FieldPathValue<Values, From>) => FieldPathValue<Values, To>,
) {
  const source = useWatch({ control: form.control, name: from });
  const previous = useRef(source);
  const follow = useEffectEvent((next: typeof source) => {
    if (form.getValues(to) === derive(previous.current)) form.setValue(to, derive(next));
    previous.current = next;
  });
  useEffect(() => follow(source), [source]);
}
