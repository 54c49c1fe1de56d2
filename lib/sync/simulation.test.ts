import { createRandom, runSimulation } from '@/test/cloud/support/simulation';
import { createMemoryNetwork } from '@/test/cloud/support/test-network';

const RUN_COUNT = 1000;
const MAX_COMMIT_DELAY_MS = 59_000;

test(`three devices converge without losing an edit in ${RUN_COUNT} seeded runs`, async () => {
  let runsWithConflicts = 0;
  for (let seed = 1; seed <= RUN_COUNT; seed++) {
    const random = createRandom(seed);
    const { cloud, network } = createMemoryNetwork();
    cloud.getCommitDelayMs = () => (random.bool(0.3) ? random.integer(0, MAX_COMMIT_DELAY_MS) : 0);
    try {
      if (await runSimulation(network, random, (elapsedMs) => (cloud.timeMs += elapsedMs)))
        runsWithConflicts++;
    } catch (error) {
      throw new Error(`Seed ${seed} failed: ${error.message}`, { cause: error });
    }
  }
  expect(runsWithConflicts).toBeGreaterThan(RUN_COUNT / 2);
});
