import type { Billing, Plan, StoreAnswer } from '@/lib/access/billing';
import type { AccessStatus, Entitlement } from '@/lib/access/entitlement';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { delay } from 'es-toolkit';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { receiptFor } from './receipt';

export const BEHAVIOURS = ['works', 'slow', 'cancelled', 'failing'] as const;
export const RESTORABLES = ['nothing', 'subscription', 'old purchase'] as const;

const TRIAL_DAYS = 14;
const DAYS_LEFT = { trial: TRIAL_DAYS, active: 365, expired: -10, none: undefined, legacy: undefined };
const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', priceCents: 2499, currency: 'EUR' },
  { id: 'monthly', period: 'month', priceCents: 299, currency: 'EUR' },
];

interface Account extends Entitlement {
  behaviour: (typeof BEHAVIOURS)[number];
  restorable: (typeof RESTORABLES)[number];
}

/** The user's account at the pretend store. */
export const useAccount = create<Account>()(
  persist((): Account => ({ status: 'none', behaviour: 'works', restorable: 'nothing' }), {
    name: 'dev/billing',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
const loaded = useAccount.persist.rehydrate();

export function setStatus(status: AccessStatus, days = DAYS_LEFT[status]) {
  useAccount.setState({ status, expiresAt: days ? addDays(new Date(), days).toISOString() : null });
}

async function answer(): Promise<StoreAnswer> {
  await loaded;
  const { status, expiresAt } = useAccount.getState();
  if (status === 'none') return { status };
  const entitlement: Entitlement = {
    status: expiresAt && new Date(expiresAt) < new Date() ? 'expired' : status,
    expiresAt,
  };
  return { ...entitlement, receipt: receiptFor(entitlement) };
}

async function reachStore(): Promise<Account> {
  await loaded;
  const account = useAccount.getState();
  if (account.behaviour === 'slow') await delay(4000);
  if (account.behaviour === 'failing') throw new Error('The pretend store is set to fail');
  return account;
}

export const billing: Billing = {
  async getPlans() {
    const isEligible = (await answer()).status === 'none';
    return PLANS.map((plan) => ({ ...plan, trialDays: isEligible ? TRIAL_DAYS : undefined }));
  },
  async purchase(planId) {
    const { behaviour, status } = await reachStore();
    if (behaviour === 'cancelled') return 'cancelled';
    if (status === 'none') setStatus('trial');
    else setStatus('active', planId === 'monthly' ? 30 : 365);
    return answer();
  },
  async restore() {
    if ((await reachStore()).restorable === 'subscription') setStatus('active');
    return answer();
  },
  async restoreLegacy() {
    if ((await reachStore()).restorable === 'old purchase') setStatus('legacy');
    return useAccount.getState().status === 'legacy' ? answer() : { status: 'none' };
  },
  getEntitlement: answer,
};
