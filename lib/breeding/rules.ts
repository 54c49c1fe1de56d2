import type { Rule } from '@/lib/loft/action';
import { youngOfBrood } from '@/lib/loft/relations';
import { naturalKey } from '@/lib/text/compare';
import { Refusal } from '@/lib/text/message';

import { eggsInNest } from './nest';

export const MATES = [
  { field: 'cockId', sex: 'cock' },
  { field: 'henId', sex: 'hen' },
] as const;

export const pairRule: Rule<'pair'> = (loft, pair, before) => {
  for (const { field, sex } of MATES) {
    const bird = loft.get('bird', pair[field]);
    if (bird && before?.[field] !== bird.id && bird.sex !== sex) {
      throw new Refusal(`pairs.errors.not.${sex}`, { ring: bird.ringNumber }, field);
    }
  }
};

export const broodRule: Rule<'brood'> = (loft, brood, before) => {
  if (eggsInNest(brood) < Math.min(0, before ? eggsInNest(before) : 0)) {
    throw new Refusal(
      brood.lostEggs?.length ? 'broods.errors.eggsLost' : 'broods.errors.moreThanEggs',
      {},
      'hatched',
    );
  }
  const survivors = brood.hatched - (brood.died ?? 0);
  const ringed = youngOfBrood(loft, brood.id).length;
  if (survivors < ringed && (!before || survivors < before.hatched - (before.died ?? 0))) {
    throw new Refusal('broods.errors.fewerThanKnown', { count: ringed + (brood.died ?? 0) }, 'hatched');
  }
  const isRedated = (['layDate', 'expectedHatch', 'hatchedOn'] as const).some(
    (date) => before?.[date] !== brood[date],
  );
  for (const date of ['expectedHatch', 'hatchedOn'] as const) {
    const day = brood[date];
    if (isRedated && day && day <= brood.layDate) throw new Refusal('broods.errors.beforeLaying', {}, date);
  }
};

export const nestBoxRule: Rule<'nestBox'> = (loft, box, before) => {
  const keyOf = (code: string) => naturalKey(code) || code;
  const key = keyOf(box.code);
  if (before && keyOf(before.code) === key) return;
  if (loft.all('nestBox').some(({ id, code }) => id !== box.id && keyOf(code) === key)) {
    throw new Refusal('boxes.errors.duplicate', { code: box.code }, 'code');
  }
};
