import { compact, uniq } from 'es-toolkit';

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
import { lookup } from '@/lib/loft/lookup';
import { broodsFosteredBy, broodsOfPair, pairsInBox, pairsOfBird, youngOfBrood } from '@/lib/loft/relations';
import type { Bird, Brood, FieldsOf, Pair } from '@/lib/records';
import { message } from '@/lib/text/message';

import { inBoxOrder } from './labels';
import { offspringOfPair } from './offspring';

const byState = lookup('pair', (pair) => [pair.active ? 'active' : undefined]);

export const activePairs = (loft: Loft): readonly Pair[] => byState(loft, 'active');

export const sortPairs = (loft: Loft, pairs: readonly Pair[]): Pair[] =>
  inBoxOrder(pairs, (pair) => loft.get('nestBox', pair.nestBoxId));

/** Ends the active pairs that hold a bird or the box of these new ones, once the user has agreed. */
export function endRivals(loft: Loft, pairs: readonly Pair[], { confirm }: ActionContext): Pair[] {
  const ids = new Set(pairs.map(({ id }) => id));
  const claims = pairs
    .flatMap(({ cockId, henId, nestBoxId }) => [
      ...compact([loft.get('bird', cockId), loft.get('bird', henId)]).map(({ id, ringNumber }) => ({
        why: message('pairs.taken.bird', { ring: ringNumber }),
        others: pairsOfBird(loft, id),
      })),
      {
        why: message('pairs.taken.box', { code: loft.get('nestBox', nestBoxId)?.code ?? '' }),
        others: pairsInBox(loft, nestBoxId),
      },
    ])
    .map(({ why, others }) => ({ why, rivals: others.filter(({ id, active }) => active && !ids.has(id)) }))
    .filter(({ rivals }) => rivals.length);
  const rivals = uniq(claims.flatMap((claim) => claim.rivals));
  const count = rivals.length;
  if (count) {
    confirm({
      title: message('pairs.taken.title', { count }),
      body: [
        ...(pairs.length > 1 ? [message('pairs.taken.several')] : claims.map(({ why }) => why)),
        message('pairs.taken.kept'),
      ],
      agree: message('pairs.taken.agree', { count }),
    });
  }
  return rivals.map((rival) => changed(rival, { active: false }));
}

/** When broods turn out to be from other parents, the pedigrees of their young follow. */
export function reparentYoung(
  loft: Loft,
  broods: readonly Brood[],
  pair: Pair,
  { confirm }: ActionContext,
): Bird[] {
  const young = broods
    .flatMap(({ id }) => youngOfBrood(loft, id))
    .filter(({ fatherId, motherId }) => fatherId !== pair.cockId || motherId !== pair.henId);
  if (young.length) {
    confirm({
      title: message('pairs.reparent.title'),
      body: [message('pairs.reparent.body', { count: young.length })],
      agree: message('pairs.reparent.agree'),
    });
  }
  return young.map((bird) => changed(bird, { fatherId: pair.cockId, motherId: pair.henId }));
}

export const savePair =
  (id: string | undefined, fields: FieldsOf<'pair'>): Action =>
  (loft, context) => {
    const before = loft.get('pair', id);
    const pair = upserted(loft, 'pair', id ?? context.newId(), fields);
    const hasNewMates = before?.cockId !== pair.cockId || before.henId !== pair.henId;
    const claimsMore = pair.active && (hasNewMates || !before.active || before.nestBoxId !== pair.nestBoxId);
    return [
      pair,
      ...(claimsMore ? endRivals(loft, [pair], context) : []),
      ...(hasNewMates ? reparentYoung(loft, broodsOfPair(loft, pair.id), pair, context) : []),
    ];
  };

export const setPairActive =
  (id: string, active: boolean): Action =>
  (loft, context) =>
    savePair(id, { ...existing(loft, 'pair', id), active })(loft, context);

export const deletePair =
  (id: string): Action =>
  (loft, { confirm }) => {
    const pair = existing(loft, 'pair', id);
    const staying = { broods: broodsOfPair(loft, id).length, young: offspringOfPair(loft, pair).length };
    const fosteredBroods = broodsFosteredBy(loft, id);
    const ending = {
      label: message('pairs.delete.end'),
      action: setPairActive(id, false),
      done: message('pairs.done.ended'),
    };
    confirm({
      ...deletion(
        message('pairs.delete.title'),
        message('pairs.delete.body', staying),
        fosteredBroods.length > 0 && message('pairs.delete.fostered', { count: fosteredBroods.length }),
      ),
      instead: pair.active ? ending : undefined,
    });
    return [removed(pair), ...fosteredBroods.map((brood) => changed(brood, { fosterPairId: undefined }))];
  };
