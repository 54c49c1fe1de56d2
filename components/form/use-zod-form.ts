import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useWording } from '@/hooks/use-wording';
import { inWordsOf } from '@/lib/text/issues';

/** Read its values with `useWatch`, since the React Compiler cannot follow `form.watch`. */
export function useZodForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) {
  const { t } = useWording();
  return useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema, inWordsOf(t)), defaultValues });
}
