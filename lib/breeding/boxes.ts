import { changed, deletion, existing, removed, type Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { pairsInBox } from '@/lib/loft/relations';
import type { NestBox, Pair } from '@/lib/records';
import { message } from '@/lib/text/message';

import { inBoxOrder } from './labels';

export const boxesInOrder = (loft: Loft): NestBox[] => inBoxOrder(loft.all('nestBox'), (box) => box);

export const occupantsOf = (loft: Loft, boxId: string): Pair | undefined =>
  pairsInBox(loft, boxId).find((pair) => pair.active);

export const deleteBox =
  (id: string): Action =>
  (loft, { confirm }) => {
    const box = existing(loft, 'nestBox', id);
    const pairs = pairsInBox(loft, id);
    const count = pairs.length;
    confirm(
      deletion(
        message('boxes.delete.title', { code: box.code }),
        count > 0 && message('boxes.delete.pairs', { count }),
      ),
    );
    return [removed(box), ...pairs.map((pair) => changed(pair, { nestBoxId: undefined }))];
  };
