import assert from 'node:assert/strict';

import { groupBy, range, sortBy } from 'es-toolkit';
import stableStringify from 'fast-json-stable-stringify';
import type Random from 'random-js';

import { sameContent } from '@/lib/loft/stamp';
import type { Revision } from '@/lib/loft/tables';
import type { Saved } from '@/lib/loft/undo';
import { Refusal } from '@/lib/text/message';
import { make, makeBird } from '@/test/support/test-loft';

import type { TestDevice } from './test-device';
import { SHORT_TIMER_MS, type TestNetwork } from './test-network';

const STEP_COUNT = 60;
const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];

function assertConverged(devices: TestDevice[]) {
  const [expected, ...others] = devices.map(({ loft }) => stableStringify(sortBy(loft.everything(), ['id'])));
  for (const actual of others) assert.equal(actual, expected, 'The devices hold different records');
  for (const { state } of devices) assert.deepEqual([state.unsentCount, state.failure], [0, undefined]);
}

function assertHistoryRespected(devices: TestDevice[], history: Revision[]) {
  const keptVersions = devices.flatMap(({ state }) =>
    state.conflicts.map(({ losingVersion }) => stableStringify(losingVersion)),
  );
  for (const [id, revisions] of Object.entries(groupBy(history, ({ after }) => after!.id))) {
    const winner = devices[0]!.loft.stored(id)!;
    const winnerKey = stableStringify(winner);
    const versions = new Map(revisions.map(({ after }) => [stableStringify(after), after!]));
    const supersededVersions = revisions.map(({ before }) => before && stableStringify(before));
    assert(versions.has(winnerKey), `No device wrote ${winnerKey}`);
    assert(!supersededVersions.includes(winnerKey), `${winnerKey} beat an edit that was based on it`);

    for (const [key, version] of versions) {
      assert(version.updatedAt <= winner.updatedAt, `${key} is later than the winner`);
      const hasEquivalent = [...versions.values()].some(
        (other) =>
          other !== version &&
          other.updatedAt >= version.updatedAt &&
          (sameContent(other, version) || (other.deleted && version.deleted)),
      );
      const isAccountedFor =
        key === winnerKey || supersededVersions.includes(key) || keptVersions.includes(key);
      assert(isAccountedFor || hasEquivalent, `${key} was lost without a conflict entry`);
    }
  }
}

/**
 * Runs random edits and faults on three devices, reconnects them, and asserts that they converge and
 * that no edit was lost silently. Resolves to the number of conflicts that they recorded.
 */
export async function runSimulation(
  network: TestNetwork,
  random: Random,
  advanceServerTime?: (ms: number) => void,
) {
  const history: Revision[] = [];
  const undoStacks = new Map<TestDevice, Saved[]>();
  const devices = await network.addSyncedDevices(CLOCK_OFFSETS_MS.length);
  devices.forEach((device, index) => {
    device.timeMs += CLOCK_OFFSETS_MS[index]!;
    device.selectFault = (method) =>
      random.bool(method === 'writeDocuments' ? 0.25 : 0.03) ? 'lostReply' : undefined;
    undoStacks.set(device, []);
  });

  async function trackEdit(device: TestDevice, commit: Promise<Saved>) {
    const saved = await commit;
    history.push(...saved.revisions);
    undoStacks.get(device)!.push(saved);
  }

  async function editRandomRecord(device: TestDevice, fields: object) {
    const records = device.loft.everything().filter(({ deleted }) => !deleted);
    if (records.length > 0) await trackEdit(device, device.editRecord(random.pick(records).id, fields));
    else await createRecord(device);
  }

  function createRecord(device: TestDevice) {
    const record = random.bool()
      ? makeBird(random.hex(12))
      : make('financeEntry', {
          date: '2026-05-01',
          type: 'income',
          category: 'other',
          amountCents: 1,
          currency: 'EUR',
        });
    return trackEdit(device, device.saveRecords([{ ...record, id: random.uuid4() }]));
  }

  async function undoEdit(device: TestDevice) {
    const saved = undoStacks.get(device)!.pop();
    if (!saved) return;
    const unsubscribe = device.store.state.subscribe(({ revisions }) => history.push(...revisions));
    await device.store.undo(saved).finally(unsubscribe);
  }

  async function deliverMessages(device: TestDevice) {
    device.fireTimers(device.state.isRunning ? SHORT_TIMER_MS : Infinity);
    await network.waitForDevices();
    for (let count = random.integer(1, 16); count > 0 && network.messages.length > 0; count--) {
      await network.deliverMessage(random.integer(0, network.messages.length - 1));
    }
  }

  const weightedSteps: [number, (device: TestDevice) => unknown][] = [
    [1, createRecord],
    [9, (device) => editRandomRecord(device, { [random.pick(['notes', 'origin'])]: random.hex(8) })],
    [1, (device) => editRandomRecord(device, { deleted: true })],
    [2, undoEdit],
    [3, (device) => (device.isOnline = random.bool(0.7))],
    [1, (device) => device.restart()],
    [1, (device) => device.storage.failAfter(random.integer(0, 6))],
    // Times out pending requests, which the server can still receive afterwards.
    [1, (device) => device.fireTimers()],
    [18, deliverMessages],
  ];
  const steps = weightedSteps.flatMap(([weight, step]) => range(weight).map(() => step));

  for (let index = 0; index < STEP_COUNT; index++) {
    const elapsedMs = random.pick([0, 1, 500, 40_000]);
    advanceServerTime?.(elapsedMs);
    for (const device of devices) device.timeMs += elapsedMs;
    try {
      await random.pick(steps)(random.pick(devices));
    } catch (error) {
      if (!(error instanceof Refusal && error.key === 'storage.saveFailed')) throw error;
    }
    await network.waitForDevices();
  }

  for (const device of devices) {
    device.selectFault = () => undefined;
    device.storage.failAfter(Infinity);
  }
  await network.runUntilIdle();
  await network.reconnectDevices(...devices, ...devices);
  assertConverged(devices);
  assertHistoryRespected(devices, history);
  return devices.flatMap(({ state }) => state.conflicts).length;
}
