import { millisecondsInDay } from 'date-fns/constants';
import { isEqual, noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { defineSetting, type DeviceStore } from '@/lib/storage/device-store';
import { Refusal } from '@/lib/text/message';
import type { Clock } from '@/lib/time/day';

import { storeAnswerSchema, type Billing, type StoreAnswer } from './billing';
import { allowsEditing, entitlementSchema, type Entitlement, type ReceiptCheck } from './entitlement';

const GRACE_MS = 3 * millisecondsInDay;

const cacheSchema = z.object({
  answer: storeAnswerSchema,
  /** The server's word on the answer's receipt. */
  verdict: entitlementSchema.extend({ checkedAt: z.iso.datetime() }).optional(),
  /** The clock at the last look, and its lag: behind the server at the last verdict, plus any rollback since. */
  lastClockMs: z.number(),
  turnedBackMs: z.number(),
});
type Cache = z.infer<typeof cacheSchema>;

const cacheSetting = defineSetting('entitlement', cacheSchema, {
  answer: { status: 'none' },
  lastClockMs: 0,
  turnedBackMs: 0,
});

function entitlementOf({ answer, verdict, lastClockMs, turnedBackMs }: Cache): Entitlement {
  const { status, expiresAt } = verdict ?? answer;
  if (status === 'legacy' || !allowsEditing(status) || !expiresAt) return { status, expiresAt };
  const end = Date.parse(expiresAt);
  const grace = verdict && Date.parse(verdict.checkedAt) > end ? 0 : GRACE_MS;
  return { status: lastClockMs + turnedBackMs > end + grace ? 'expired' : status, expiresAt };
}

const termsOf = ({ status, expiresAt, receipt }: StoreAnswer) => [status, expiresAt ?? null, receipt];

interface AccessNeeds {
  device: DeviceStore;
  clock: Clock;
  billing?: Billing;
  receiptCheck?: ReceiptCheck;
}

/** Full Access: what the store and the server say, cached on this phone and never in a record. */
export function createAccess({ device, clock, billing, receiptCheck }: AccessNeeds) {
  let cache = billing ? device.get(cacheSetting) : cacheSetting.initial;
  const state = createStore(() => entitlementOf(cache));

  function look(): Entitlement {
    const now = clock().getTime();
    cache = {
      ...cache,
      lastClockMs: now,
      turnedBackMs: cache.turnedBackMs + Math.max(0, cache.lastClockMs - now),
    };
    const entitlement = entitlementOf(cache);
    if (!isEqual(entitlement, state.getState())) state.setState(entitlement);
    return entitlement;
  }

  /** A full disk must not take away what has just been paid for; the store is asked again at each start. */
  async function remember(news: Partial<Cache>) {
    cache = { ...cache, ...news };
    look();
    await device.set(cacheSetting, cache).catch(noop);
  }

  const adopt = (answer: StoreAnswer) =>
    remember(isEqual(termsOf(answer), termsOf(cache.answer)) ? {} : { answer, verdict: undefined });

  async function verify() {
    const { answer } = cache;
    const result = answer.receipt && (await receiptCheck?.(answer.receipt).catch(noop));
    if (!result || answer !== cache.answer) return;
    const { status, expiresAt, serverTimeMs } = result;
    const lastClockMs = clock().getTime();
    await remember({
      verdict: { status, expiresAt, checkedAt: new Date(serverTimeMs).toISOString() },
      lastClockMs,
      turnedBackMs: Math.max(0, serverTimeMs - lastClockMs),
    });
  }

  async function ask<Answer>(
    call: (store: Billing) => Promise<Answer>,
    failure: 'plans' | 'purchase' | 'restore',
  ) {
    if (!billing) throw new Refusal('common.notAvailable');
    return call(billing).catch(() => Promise.reject(new Refusal(`access.errors.${failure}`)));
  }

  /** The user goes on at once; the server's verdict follows when it can be reached. */
  async function unlock(answer: StoreAnswer | 'cancelled'): Promise<boolean> {
    if (answer === 'cancelled' || !allowsEditing(answer.status)) return false;
    await adopt(answer);
    const verified = verify();
    if (!canEdit()) await verified;
    return canEdit();
  }

  const canEdit = () => allowsEditing(look().status);

  return {
    state,
    canEdit,
    plans: () => ask((store) => store.getPlans(), 'plans'),
    async purchase(planId: string) {
      const answer = await ask((store) => store.purchase(planId), 'purchase');
      // An earlier correction of the clock must not count against a period that was paid for just now.
      if (answer !== 'cancelled' && answer.expiresAt !== cache.answer.expiresAt)
        await remember({ turnedBackMs: 0 });
      return unlock(answer);
    },
    restore: async () => unlock(await ask((store) => store.restore(), 'restore')),
    restoreLegacy: async () => unlock(await ask((store) => store.restoreLegacy(), 'restore')),
    /** Never rejects: an error is no verdict. */
    async recheck(): Promise<void> {
      const asked = cache.answer;
      const answer = await billing?.getEntitlement().catch(noop);
      // An answer that set out before a purchase must not undo it.
      await adopt(answer && asked === cache.answer ? answer : cache.answer);
      await verify();
    },
    /** Saves how far time has run, for when the app is put away. */
    noteTime: () => remember({}),
  };
}

export type Access = ReturnType<typeof createAccess>;
