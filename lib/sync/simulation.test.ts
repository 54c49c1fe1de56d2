import { range } from 'es-toolkit';

import { createRandom } from '@/dev/demo/random';
import { runSimulation } from '@/test/cloud/support/simulation';
import { createMemoryNetwork } from '@/test/cloud/support/test-network';

const RUN_COUNT = 1000;
const RUNS_PER_TEST = 100;
const MAX_COMMIT_DELAY_MS = 59_000;

test.each(range(0, RUN_COUNT, RUNS_PER_TEST))(
  'three devices converge without losing an edit, from seed %i',
  async (firstSeed) => {
    let runsWithConflicts = 0;
    for (const seed of range(firstSeed, firstSeed + RUNS_PER_TEST)) {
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
    expect(runsWithConflicts).toBeGreaterThan(RUNS_PER_TEST / 2);
  },
);
