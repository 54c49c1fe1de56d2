import { orderBy } from 'es-toolkit';

import { boxesInOrder } from '@/lib/breeding/boxes';
import type { Loft } from '@/lib/loft/loft';
import { pairsInBox, pairsOfBird } from '@/lib/loft/relations';
import type { NestBox } from '@/lib/records';
import { naturalKey } from '@/lib/text/compare';

import type { PlanDraft } from './draft';
import type { Couple } from './pairing';

/** A box without an `id` is created together with its pair. */
export interface PlannedBox {
  id?: string;
  code: string;
}

export type BoxOptions = Partial<Pick<PlanDraft, 'boxIdByCock' | 'addMissingBoxes'>>;

/** The boxes that are free once these couples have replaced the active pairs of their birds. */
export function listAvailableBoxes(loft: Loft, couples: readonly Couple[]): NestBox[] {
  const birdIds = new Set(couples.flatMap(({ cock, hen }) => [cock.id, hen.id]));
  return boxesInOrder(loft).filter((box) =>
    pairsInBox(loft, box.id).every(
      ({ active, cockId, henId }) => !active || birdIds.has(cockId) || birdIds.has(henId),
    ),
  );
}

const findLatestBoxId = (loft: Loft, cockId: string) =>
  orderBy(pairsOfBird(loft, cockId), ['active', 'startedOn'], ['desc', 'desc'])[0]?.nestBoxId;

/** Numbers on from the count of existing boxes, and skips the codes in use. */
function* generateNewBoxes(loft: Loft): Generator<PlannedBox, never> {
  const usedKeys = new Set(loft.all('nestBox').map(({ code }) => naturalKey(code)));
  for (let boxNumber = usedKeys.size + 1; ; boxNumber++) {
    const code = String(boxNumber);
    if (!usedKeys.has(naturalKey(code))) yield { code };
  }
}

/**
 * Gives each couple a box: the breeder's choice, else the cock's latest box (a cock defends his old box),
 * else the next free one, else a new one if `addMissingBoxes` is set.
 */
export function assignBoxes<Item extends Couple>(
  loft: Loft,
  couples: readonly Item[],
  { boxIdByCock = {}, addMissingBoxes = false }: BoxOptions = {},
): (Item & { box?: PlannedBox })[] {
  const freeBoxes = new Map(listAvailableBoxes(loft, couples).map((box) => [box.id, box]));
  const newBoxes = generateNewBoxes(loft);
  function claimBox(boxId: string | null | undefined): PlannedBox | undefined {
    const box = freeBoxes.get(boxId ?? '');
    if (box) freeBoxes.delete(box.id);
    return box;
  }
  const strategies: ((cockId: string) => PlannedBox | undefined)[] = [
    (cockId) => claimBox(boxIdByCock[cockId]),
    (cockId) => claimBox(findLatestBoxId(loft, cockId)),
    () => claimBox(freeBoxes.keys().next().value),
    () => (addMissingBoxes ? newBoxes.next().value : undefined),
  ];

  const cockIds = couples.map(({ cock }) => cock.id).filter((cockId) => boxIdByCock[cockId] !== null);
  const boxByCock = new Map<string, PlannedBox | undefined>();
  for (const findBox of strategies)
    for (const cockId of cockIds) boxByCock.set(cockId, boxByCock.get(cockId) ?? findBox(cockId));
  return couples.map((couple) => ({ ...couple, box: boxByCock.get(couple.cock.id) }));
}
