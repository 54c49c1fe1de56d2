import { endRivals } from '@/lib/breeding/pairs';
import { MATES } from '@/lib/breeding/rules';
import { inferGenes } from '@/lib/genetics/bird-genes';
import { findRisks } from '@/lib/genetics/risks';
import { changed, existing, newRecord, type Action, type ActionContext } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import type { NestBox } from '@/lib/records';
import { message, Refusal, type Message } from '@/lib/text/message';
import { yearOf, type Day } from '@/lib/time/day';

import { assignBoxes, type PlannedBox } from './nest-boxes';
import { createBreederFilter, findActivePair, formatCouple, type Couple } from './pairing';

/** The birds may have changed since they were proposed. */
function checkBreeders(loft: Loft, couples: readonly Couple[], startedOn: Day) {
  for (const { sex } of MATES) {
    const isBreeder = createBreederFilter(loft, sex, startedOn);
    for (const couple of couples) {
      const bird = existing(loft, 'bird', couple[sex].id);
      if (!isBreeder(bird)) throw new Refusal('planning.cannotPair', { ring: bird.ringNumber });
    }
  }
}

/** Empty for a couple without a harmful combination. */
function describeHarm(loft: Loft, { cock, hen }: Couple): Message[] {
  return findRisks(inferGenes(loft, cock), inferGenes(loft, hen))
    .filter(({ severity }) => severity !== 'minor')
    .map(({ id, share }) =>
      message('planning.harmful.body', {
        pair: formatCouple({ cock, hen }),
        risk: id,
        percent: `${Math.round(share * 100)}\u00a0%`,
      }),
    );
}

function confirmHarmfulCouples(loft: Loft, couples: readonly Couple[], { confirm }: ActionContext) {
  const body = couples.flatMap((couple) => describeHarm(loft, couple));
  if (!body.length) return;
  confirm({
    title: message('planning.harmful.title'),
    body,
    agree: message('planning.harmful.agree'),
    destructive: true,
  });
}

/** One change, hence one undo step. A couple that is already active in that season keeps its record. */
export const createPairs =
  (couples: readonly (Couple & { box?: PlannedBox })[], startedOn: Day): Action =>
  (loft, context) => {
    checkBreeders(loft, couples, startedOn);
    confirmHarmfulCouples(loft, couples, context);
    const season = yearOf(startedOn);
    const newBoxes: NestBox[] = [];

    function resolveBoxId({ id, code }: PlannedBox): string {
      if (id) return existing(loft, 'nestBox', id).id;
      const box = newRecord('nestBox', context.newId(), { code });
      newBoxes.push(box);
      return box.id;
    }

    const pairs = couples.map(({ cock, hen, box }) => {
      const nestBoxId = box && resolveBoxId(box);
      const activePair = findActivePair(loft, { cock, hen });
      if (activePair?.season === season) return changed(activePair, { nestBoxId });
      return newRecord('pair', context.newId(), {
        cockId: cock.id,
        henId: hen.id,
        nestBoxId,
        season,
        startedOn,
      });
    });
    return [...pairs, ...newBoxes, ...endRivals(loft, pairs, context)];
  };

/** Uses an existing nest box if one is available. */
export const createPairToday =
  (couple: Couple): Action =>
  (loft, context) =>
    createPairs(assignBoxes(loft, [couple]), context.today)(loft, context);
