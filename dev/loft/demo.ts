import { schemaFor } from '@/lib/records';
import { dayOf } from '@/lib/time/day';

import type { Command } from './command';
import { formatExport } from './export-text';
import { demoLoft } from '../demo';

const MAX_BIRD_COUNT = 100_000;
const MAX_SEED = 2 ** 32 - 1;

function parseInteger(parameter: string, text: string, maximum: number): number {
  if (!/^\d+$/.test(text) || Number(text) > maximum)
    throw new Error(`${parameter} must be an integer from 0 to ${maximum}, got "${text}".`);
  return Number(text);
}

export const demoCommand: Command = {
  parameters: ['BIRDS', 'SEED'],
  async run(birdCount, seed) {
    const today = dayOf(new Date());
    const demoRecords = demoLoft({
      birds: parseInteger('BIRDS', birdCount, MAX_BIRD_COUNT),
      seed: parseInteger('SEED', seed, MAX_SEED),
      today,
    });
    // The store orders each record's fields by its schema, so this prints what the app would export.
    const records = demoRecords.map((record) => schemaFor(record.recordType).parse(record));
    return formatExport({ exportedAt: `${today}T00:00:00.000Z`, incomplete: false, records });
  },
};
