import {
  changed,
  deletion,
  existing,
  removed,
  upserted,
  type Action,
  type ActionContext,
} from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import {
  broodsOfPair,
  childrenOf,
  healthOfBird,
  pairsOfBird,
  photosOfBird,
  resultsOfBird,
} from '@/lib/loft/relations';
import type { Bird, FieldsOf, Sex, StoredRecord } from '@/lib/records';
import { message } from '@/lib/text/message';

import { findContradictingPairs } from './rules';

/** A paired "hen" without young can prove to be a cock, which dissolves the pair. */
function withoutImpossiblePairs(loft: Loft, bird: Bird, { confirm }: ActionContext): StoredRecord[] {
  const isResexed = loft.get('bird', bird.id)?.sex !== bird.sex && !childrenOf(loft, bird.id).length;
  const pairs = isResexed ? findContradictingPairs(loft, bird) : [];
  if (pairs.length) {
    const broods = pairs.flatMap((pair) => broodsOfPair(loft, pair.id)).length;
    confirm({
      title: message('birds.removePair.title', { count: pairs.length }),
      body: [
        message('birds.removePair.body', { ring: bird.ringNumber }),
        ...(broods ? [message('birds.removePair.broods', { count: broods })] : []),
      ],
      agree: message('birds.removePair.agree', { count: pairs.length }),
    });
  }
  return [bird, ...pairs.map(removed)];
}

export const saveBird =
  (id: string | undefined, fields: FieldsOf<'bird'>): Action =>
  (loft, context) =>
    withoutImpossiblePairs(loft, upserted(loft, 'bird', id ?? context.newId(), fields), context);

export const toggleMark =
  (id: string): Action =>
  (loft) => {
    const bird = existing(loft, 'bird', id);
    return [changed(bird, { marked: !bird.marked })];
  };

/** A booked sale stays in the finances when its bird comes back. */
const BACK_IN_FLOCK = {
  greyed: false,
  greyedAt: undefined,
  ancestorOnly: undefined,
  departureReason: undefined,
  buyerId: undefined,
  saleEntryId: undefined,
};

export const toggleGreyed =
  (id: string): Action =>
  (loft, { today, confirm }) => {
    const bird = existing(loft, 'bird', id);
    if (!bird.greyed) return [changed(bird, { greyed: true, greyedAt: today })];
    if (bird.departureReason || bird.buyerId) {
      confirm({
        title: message('birds.takeBack.title', { ring: bird.ringNumber }),
        body: [message('birds.takeBack.body')],
        agree: message('birds.backInFlock'),
      });
    }
    return [changed(bird, BACK_IN_FLOCK)];
  };

export const isInActivePair = (loft: Loft, id: string): boolean =>
  pairsOfBird(loft, id).some((pair) => pair.active);

export const setSex =
  (id: string, sex: Sex): Action =>
  (loft, context) =>
    withoutImpossiblePairs(loft, changed(existing(loft, 'bird', id), { sex }), context);

export const deleteBird =
  (id: string): Action =>
  (loft, { confirm }) => {
    const bird = existing(loft, 'bird', id);
    const ring = { ring: bird.ringNumber };
    const [photos, health, results] = [
      photosOfBird(loft, id),
      healthOfBird(loft, id),
      resultsOfBird(loft, id),
    ];
    const entries = [...photos, ...health, ...results];
    const going = { photos: photos.length, health: health.length, results: results.length };
    const staying = { young: childrenOf(loft, id).length, pairs: pairsOfBird(loft, id).length };
    confirm({
      ...deletion(
        message('birds.delete.title', ring),
        entries.length > 0 && message('birds.delete.going', going),
        staying.young + staying.pairs > 0 && message('birds.delete.staying', staying),
        message(bird.greyed ? 'birds.delete.onlyMistakes' : 'birds.delete.greyInstead'),
      ),
      instead: bird.greyed
        ? undefined
        : {
            label: message('birds.delete.grey'),
            action: toggleGreyed(id),
            done: message(isInActivePair(loft, id) ? 'birds.done.greyedInPair' : 'birds.done.greyed', ring),
          },
    });
    return [bird, ...entries].map(removed);
  };
