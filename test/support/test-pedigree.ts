import type { Bird, FieldsOf } from '@/lib/records';

import { make } from './test-loft';

/**
 * Builds birds from entries such as `X=A+b` (child, father, mother) or `A` (founder), separated by spaces.
 * A name is the id and, upper-cased, the ring. Upper-case names are cocks; `?` is an unknown parent.
 */
export function makePedigree(
  notation: string,
  fieldsById: Record<string, Partial<FieldsOf<'bird'>>> = {},
): Bird[] {
  const entries = notation.split(/\s+/).map((entry) => entry.split(/[=+]/));
  const ids = new Set(entries.flat().filter((id) => id !== '?'));
  return [...ids].map((id) => {
    const entry = entries.find(([childId]) => childId === id) ?? [];
    const [, fatherId, motherId] = entry.map((parentId) => (parentId === '?' ? undefined : parentId));
    const sex = id === id.toUpperCase() ? 'cock' : 'hen';
    return make('bird', { ringNumber: id, ringYear: 2024, sex, fatherId, motherId, ...fieldsById[id] }, id);
  });
}
