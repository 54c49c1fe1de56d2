import { orderBy } from 'es-toolkit';

import { dotted, linkedRing } from '@/lib/birds/labels';
import type { Loft } from '@/lib/loft/loft';
import { broodsOfPair } from '@/lib/loft/relations';
import type { Brood, NestBox, Pair } from '@/lib/records';
import { naturalKey } from '@/lib/text/compare';
import type { Wording } from '@/lib/text/wording';

import { boxOfBrood } from './nest';

export const boxName = (box: NestBox | undefined, { t }: Wording) =>
  box && t('boxes.named', { code: box.code });

/** `24 AB 123 × 24 AB 131`, the cock first. */
export const matesOf = (loft: Loft, pair: Pair | undefined, wording: Wording): string =>
  pair
    ? `${linkedRing(loft, pair.cockId, wording)} × ${linkedRing(loft, pair.henId, wording)}`
    : wording.t('pairs.deletedPair');

export const pairName = (loft: Loft, pair: Pair | undefined, wording: Wording): string =>
  dotted(boxName(loft.get('nestBox', pair?.nestBoxId), wording), matesOf(loft, pair, wording));

/** Which of its pair's broods in that season it is, from 1. */
const getRoundNumber = (loft: Loft, { pairId, season, layDate }: Brood): number =>
  broodsOfPair(loft, pairId).filter((other) => other.season === season && other.layDate < layDate).length + 1;

export const broodName = (loft: Loft, brood: Brood, wording: Wording): string =>
  dotted(
    boxName(boxOfBrood(loft, brood), wording),
    wording.t('broods.round', { round: getRoundNumber(loft, brood) }),
  );

/** Where to look for a brood: its box, or else the pair that sits on it. */
export const placeOf = (loft: Loft, brood: Brood, wording: Wording): string =>
  boxName(boxOfBrood(loft, brood), wording) ??
  matesOf(loft, loft.get('pair', brood.fosterPairId) ?? loft.get('pair', brood.pairId), wording);

const AFTER_ALL_BOXES = '\uffff';

/** In the order in which the breeder walks the loft. Items in one box keep their order. */
export const inBoxOrder = <Item>(
  items: readonly Item[],
  boxOf: (item: Item) => NestBox | undefined,
): Item[] =>
  orderBy(
    items
      .map((item) => ({ item, box: boxOf(item) }))
      .map(({ item, box }) => ({ item, key: box ? naturalKey(box.code) : AFTER_ALL_BOXES })),
    ['key'],
    ['asc'],
  ).map(({ item }) => item);
