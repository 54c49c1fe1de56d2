import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useLoft } from '@/hooks/use-loft';
import type { birdFormSchema, BirdFormValues } from '@/lib/birds/form';
import { findColourHint } from '@/lib/genetics/hints';

import { HintBanner } from './colour-hints';

interface FormColourHintProps {
  form: UseFormReturn<z.input<typeof birdFormSchema>, unknown, BirdFormValues>;
  /** Undefined for a new bird. */
  birdId: string | undefined;
}

/** The colour hint for the unsaved values of the bird form. */
export function FormColourHint({ form, birdId = '' }: FormColourHintProps) {
  const [sex, colourId, fatherId, motherId] = useWatch({
    control: form.control,
    name: ['sex', 'colourId', 'fatherId', 'motherId'],
  });
  const hint = findColourHint(useLoft(), {
    id: birdId,
    sex: sex ?? 'unknown',
    colourId: colourId ?? undefined,
    fatherId: fatherId ?? undefined,
    motherId: motherId ?? undefined,
  });
  return (
    hint && <HintBanner hint={hint} onSetSex={(next) => form.setValue('sex', next, { shouldDirty: true })} />
  );
}
