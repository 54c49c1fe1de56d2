import { z } from 'zod';

import { entitlementSchema } from './entitlement';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  priceCents: number;
  currency: string;
  /** Set only while this user is eligible for the free trial. */
  trialDays?: number;
}

export const storeAnswerSchema = entitlementSchema.extend({ receipt: z.string().optional() });
export type StoreAnswer = z.infer<typeof storeAnswerSchema>;

/** The app store's billing. Every call rejects when the store fails or cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<StoreAnswer | 'cancelled'>;
  restore(): Promise<StoreAnswer>;
  /** Looks for a purchase from before subscriptions. */
  restoreLegacy(): Promise<StoreAnswer>;
  /** The best that has been bought or restored on this phone, a legacy purchase included. */
  getEntitlement(): Promise<StoreAnswer>;
}
