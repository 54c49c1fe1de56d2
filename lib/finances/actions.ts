import { ringWithYear } from '@/lib/birds/ring';
import { changed, deletion, existing, removed, type Action } from '@/lib/loft/action';
import { lookup } from '@/lib/loft/lookup';
import { message } from '@/lib/text/message';

/** The birds whose sale or purchase price is the given finance entry. */
export const findBirdsByPriceEntry = lookup('bird', (bird) => [bird.saleEntryId, bird.purchaseEntryId]);

export const deleteFinanceEntry =
  (id: string): Action =>
  (loft, { confirm }) => {
    const entry = existing(loft, 'financeEntry', id);
    const birds = findBirdsByPriceEntry(loft, id);
    confirm(
      deletion(
        message('finances.delete.title'),
        ...birds.map((bird) => message('finances.delete.price', { ring: ringWithYear(bird) })),
      ),
    );
    const unlinkedBirds = birds.map((bird) =>
      changed(bird, bird.saleEntryId === id ? { saleEntryId: undefined } : { purchaseEntryId: undefined }),
    );
    return [removed(entry), ...unlinkedBirds];
  };
