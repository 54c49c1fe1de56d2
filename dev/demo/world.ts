import { newRecord } from '@/lib/loft/action';
import type { FieldsOf, LoftRecord, RecordOf, RecordType } from '@/lib/records';
import type { Day } from '@/lib/time/day';
import type { Language } from '@/locales';

import { createRandom } from './random';

export interface DemoOptions {
  birds: number;
  seed: number;
  today: Day;
  /** Of what the breeder would have typed. */
  language?: Language;
}

export function createWorld({ birds, seed, today, language = 'en' }: DemoOptions) {
  const random = createRandom(seed);
  const records: LoftRecord[] = [];
  return {
    size: birds,
    today,
    random,
    records,
    typed: (en: string, de: string) => ({ en, de })[language],
    /** Makes a record as if it had been entered on that day. */
    add<Type extends RecordType>(type: Type, on: Day, fields: FieldsOf<Type>): RecordOf<Type> {
      const moment = `${on < today ? on : today}T00:00:00.000Z`;
      const record = { ...newRecord(type, random.uuid4(), fields), createdAt: moment, updatedAt: moment };
      records.push(record);
      return record;
    },
  };
}

export type World = ReturnType<typeof createWorld>;
