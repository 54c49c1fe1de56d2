import { TextField } from '@/components/form/fields';
import { useZodForm } from '@/components/form/use-zod-form';
import { Button } from '@/components/ui/button';
import { withProgress } from '@/components/ui/progress-sheet';
import { ScrollScreen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { ask } from '@/components/ui/sheet';
import { useApp } from '@/context/app-context';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { entitlementSchema } from '@/lib/access/entitlement';
import type { StoredRecord } from '@/lib/records';
import { reloadAppAsync } from 'expo';
import { View } from 'react-native';
import { z } from 'zod';

import { BEHAVIOURS, RESTORABLES, setStatus, useAccount } from './billing';
import { demoLoft } from './demo';
import { replaceLoft } from './demo/replace-loft';

const SIZES = [200, 2000, 20_000];
const count = (most: number) => z.string().pipe(z.coerce.number<string>().int().min(1).max(most));
const demoSchema = z.object({ birds: count(100_000), seed: count(2 ** 31 - 1) });

function Choice<Value extends string>(props: {
  title: string;
  values: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}) {
  const { title, values, ...choice } = props;
  return (
    <Section title={title}>
      <Segmented label={title} options={values.map((value) => ({ value, label: value }))} {...choice} />
    </Section>
  );
}

export function DevPanel() {
  const { access, storage, store } = useApp();
  const { language } = useWording();
  const today = useToday();
  const account = useAccount();
  const form = useZodForm(demoSchema, { birds: '200', seed: '1' });

  async function restartWith(make: () => StoredRecord[]) {
    const answers = [{ value: true, label: 'Erase', variant: 'destructive' as const }];
    const isEmpty = !(await store.whenOpen()).everything().length;
    if (!isEmpty && !(await ask({ title: 'Erase the records on this device?', body: [], answers }))) return;
    await withProgress('Writing the loft', (onProgress) => replaceLoft(storage, make(), onProgress));
    await reloadAppAsync();
  }
  const loadDemo = (size?: number) =>
    form.handleSubmit(({ birds, seed }) =>
      restartWith(() => demoLoft({ birds: size ?? birds, seed, today, language })),
    )();

  return (
    <ScrollScreen title="Dev panel" subtitle="Only in the dev entry">
      <Choice
        title="Full Access"
        values={entitlementSchema.shape.status.options}
        value={account.status}
        onChange={(status) => {
          setStatus(status);
          void access.recheck();
        }}
      />
      <Choice
        title="Purchase"
        values={BEHAVIOURS}
        value={account.behaviour}
        onChange={(behaviour) => useAccount.setState({ behaviour })}
      />
      <Choice
        title="Restore finds"
        values={RESTORABLES}
        value={account.restorable}
        onChange={(restorable) => useAccount.setState({ restorable })}
      />
      <Section title="Demo loft" note="Replaces the records on this device and restarts the app.">
        <View className="flex-row flex-wrap gap-2">
          {SIZES.map((size) => (
            <Button
              key={size}
              variant="soft"
              className="grow"
              label={`${size.toLocaleString('en')} birds`}
              onPress={() => loadDemo(size)}
            />
          ))}
        </View>
        <View className="flex-row gap-2">
          <TextField
            control={form.control}
            name="birds"
            label="Any size"
            inputMode="numeric"
            className="flex-1"
          />
          <TextField control={form.control} name="seed" label="Seed" inputMode="numeric" className="flex-1" />
        </View>
        <Button label="Load demo loft" onPress={() => loadDemo()} />
        <Button variant="destructive" label="Erase all records" onPress={() => restartWith(() => [])} />
      </Section>
    </ScrollScreen>
  );
}
