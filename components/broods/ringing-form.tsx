import { range } from 'es-toolkit';
import { z } from 'zod';

import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { addYoung, nestlingOf } from '@/lib/breeding/broods';
import { placeOf } from '@/lib/breeding/labels';
import { nextRings } from '@/lib/breeding/ring-stock';
import { birdSchema, type Brood } from '@/lib/records';
import { typedYear } from '@/lib/text/typed';

const schema = z.object({ rings: z.array(birdSchema.shape.ringNumber), ringYear: typedYear });

/** Rings all the chicks of a nest at once, with the next free rings filled in. */
export function RingingForm({ brood, count }: { brood: Brood; count: number }) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const nestling = nestlingOf(loft, brood, useToday());
  const proposed = nextRings(loft, nestling.ringYear, nestling.breedId, count);
  const form = useZodForm(schema, {
    rings: range(count).map((place) => proposed[place] ?? ''),
    ringYear: String(nestling.ringYear),
  });
  return (
    <FormSheet
      title={t('tasks.ring.title', { count })}
      form={form}
      save={({ rings, ringYear }) =>
        addYoung(
          brood.id,
          rings.map((ringNumber) => ({ ...nestling, ringNumber, ringYear })),
        )
      }
      done={({ rings }) => t('tasks.ring.done', { rings: rings.join(', ') })}
    >
      <Text variant="muted">{placeOf(loft, brood, wording)}</Text>
      {range(count).map((place) => (
        <TextField
          key={place}
          control={form.control}
          name={`rings.${place}`}
          label={t('tasks.ring.chick', { number: place + 1 })}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
      <TextField
        control={form.control}
        name="ringYear"
        label={t('birds.fields.ringYear')}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
