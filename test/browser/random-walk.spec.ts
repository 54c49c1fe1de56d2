import { keyBy } from 'es-toolkit';

import { demoLoft } from '@/dev/demo';

import { expect, test } from './fixtures';
import { findRuleViolations } from '../support/invariants';
import { TODAY } from '../support/phone';
import { runRandomWalk } from '../support/random-walk';

const SEED = Number(process.env.SEED ?? 1);
const STEP_COUNT = 2000;
const MIN_VISITED_TITLES = 50;

const records = demoLoft({ birds: 30, seed: SEED, today: TODAY });
const indexById = (list) => keyBy(list, ({ id }) => id);

test.describe.configure({ timeout: 600_000 });

test('a random walk meets no error and breaks no rule', async ({ phone }) => {
  await phone.start({ records });
  const titles = await runRandomWalk(phone, SEED, STEP_COUNT, async () => {
    expect(findRuleViolations(await phone.stored())).toEqual([]);
  });
  expect(titles.size).toBeGreaterThan(MIN_VISITED_TITLES);
  expect(indexById((await phone.stored()).everything())).not.toEqual(indexById(records));
});

test('without Full Access the same walk changes no record', async ({ phone }) => {
  await phone.start({ records, access: 'expired', purchaseBehaviour: 'failing' });
  const titles = await runRandomWalk(phone, SEED, STEP_COUNT, async () => {
    expect(indexById((await phone.stored()).everything())).toEqual(indexById(records));
  });
  expect(titles.size).toBeGreaterThan(MIN_VISITED_TITLES);
});
