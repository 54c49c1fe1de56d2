import type { Breeder, FieldsOf, Preferences } from '@/lib/records';

import { newRecord, upserted, type Action } from './action';
import type { Loft } from './loft';

// Fixed ids, so that every phone of a breeder edits the same two records.
const BREEDER_ID = '7b1f0c52-3a64-4d1e-9c57-000000000001';
const PREFERENCES_ID = '7b1f0c52-3a64-4d1e-9c57-000000000002';

const NO_BREEDER = newRecord('breeder', BREEDER_ID, {});
const DEFAULT_PREFERENCES = newRecord('preferences', PREFERENCES_ID, {});

export const breederOf = (loft: Loft): Breeder => loft.get('breeder', BREEDER_ID) ?? NO_BREEDER;

export const preferencesOf = (loft: Loft): Preferences =>
  loft.get('preferences', PREFERENCES_ID) ?? DEFAULT_PREFERENCES;

export const saveBreeder =
  (fields: FieldsOf<'breeder'>): Action =>
  (loft) => [upserted(loft, 'breeder', BREEDER_ID, fields)];

export const savePreferences =
  (fields: FieldsOf<'preferences'>): Action =>
  (loft) => [upserted(loft, 'preferences', PREFERENCES_ID, { ...preferencesOf(loft), ...fields })];
