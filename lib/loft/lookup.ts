import type { RecordOf, RecordType } from '@/lib/records';
import { inSlices } from '@/lib/time/slices';

import type { Loft, View } from './loft';

type Key = string | number | undefined;

export interface Lookup<Found, By extends Key> {
  /** In no set order. The same array until one of its records changes. */
  (loft: Loft, key: By | undefined): readonly Found[];
  keys(loft: Loft): NonNullable<By>[];
}

const NONE: readonly never[] = [];

const indexBuilders: ((loft: Loft) => unknown)[] = [];

export const registerIndexBuilder = (buildIndex: (loft: Loft) => unknown) =>
  void indexBuilders.push(buildIndex);

/** Builds every registered index ahead of its first use, yielding between indexes. */
export const buildIndexes = (loft: Loft) => inSlices(indexBuilders, (buildIndex) => buildIndex(loft));

/** Declares a lookup of live records by key, such as the broods of a pair. Call it at module level. */
export function lookup<Type extends RecordType, By extends Key>(
  type: Type,
  keysOf: (record: RecordOf<Type>) => readonly By[],
): Lookup<RecordOf<Type>, By> {
  const distinctKeys = (record: RecordOf<Type> | undefined) =>
    (record ? keysOf(record) : NONE).filter(
      (key, place, keys): key is NonNullable<By> => key !== undefined && keys.indexOf(key) === place,
    );

  const view: View<Type, Map<NonNullable<By>, RecordOf<Type>[]>> = {
    type,
    build(records) {
      const groups = new Map<NonNullable<By>, RecordOf<Type>[]>();
      for (const record of records) {
        for (const key of distinctKeys(record)) {
          const group = groups.get(key);
          if (group) group.push(record);
          else groups.set(key, [record]);
        }
      }
      return groups;
    },
    follow(groups, before, after) {
      const newKeys = distinctKeys(after);
      for (const key of new Set([...distinctKeys(before), ...newKeys])) {
        // A copy, because callers detect a change by the array's identity.
        const group = groups.get(key)?.slice() ?? [];
        const oldIndex = before ? group.lastIndexOf(before) : -1;
        if (oldIndex >= 0) group.splice(oldIndex, 1);
        if (after && newKeys.includes(key)) group.push(after);
        if (group.length > 0) groups.set(key, group);
        else groups.delete(key);
      }
    },
  };
  registerIndexBuilder((loft) => loft.view(view));

  const find = (loft: Loft, key: By | undefined) =>
    key === undefined ? NONE : (loft.view(view).get(key) ?? NONE);
  return Object.assign(find, { keys: (loft: Loft) => [...loft.view(view).keys()] });
}
