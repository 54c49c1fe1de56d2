import { ringWithYear } from '@/lib/birds/ring';
import { findBirdsByPriceEntry } from '@/lib/finances/actions';
import { listFinanceEntries } from '@/lib/finances/totals';
import { changed, deletion, existing, removed, upserted, type Action } from '@/lib/loft/action';
import type { Bird, DepartureReason } from '@/lib/records';
import { message, Refusal, type TextKey } from '@/lib/text/message';
import { yearOf, type Day } from '@/lib/time/day';

import type { Price } from './forms';

interface Movement {
  date?: Day;
  contactId?: string;
  price?: Price;
}

const SALE = {
  linkField: 'saleEntryId',
  dateField: 'greyedAt',
  type: 'income',
  category: 'birdSales',
} as const;
const PURCHASE = {
  linkField: 'purchaseEntryId',
  dateField: 'arrivedOn',
  type: 'expense',
  category: 'birdPurchases',
} as const;

const REMOVE_PRICE_QUESTION = {
  title: message('movements.removePrice.title'),
  body: [message('movements.removePrice.body')],
  agree: message('movements.removePrice.agree'),
  destructive: true,
};

export const hasRecipient = (reason: DepartureReason | null | undefined): boolean =>
  reason === 'sold' || reason === 'givenAway';

const createDateRefusal = (key: TextKey) => new Refusal(key, {}, 'date');

function validateDate(bird: Bird, date: Day, today: Day) {
  if (date > today) throw createDateRefusal('invalid.future');
  if (bird.hatchDate && date < bird.hatchDate) throw createDateRefusal('movements.errors.beforeHatch');
}

/**
 * Saves the edited `bird`, and creates, updates or deletes its finance entry to match `price`. The entry
 * is the only copy of the price, so the bird and the finances cannot disagree.
 */
const saveBirdWithPrice =
  (
    bird: Bird,
    price: Price | undefined,
    { linkField, dateField, type, category }: typeof SALE | typeof PURCHASE,
  ): Action =>
  (loft, { newId, confirm }) => {
    const entry = loft.get('financeEntry', bird[linkField]);
    if (!price) {
      if (entry) confirm(REMOVE_PRICE_QUESTION);
      return [changed(bird, { [linkField]: undefined }), ...(entry ? [removed(entry)] : [])];
    }
    const date = bird[dateField];
    if (entry) {
      // An entry that the user has moved to a separate payment date keeps it.
      const followsBird = entry.date === existing(loft, 'bird', bird.id)[dateField];
      return [bird, changed(entry, { ...price, date: followsBird && date ? date : entry.date })];
    }
    if (!date) throw createDateRefusal('movements.errors.priceNeedsDate');
    const note = ringWithYear(bird);
    // Restoring an older version of the bird leaves its entry unlinked, and a second one would count twice.
    const unlinkedEntry = listFinanceEntries(loft, yearOf(date)).find(
      (other) =>
        other.date === date &&
        other.category === category &&
        other.note === note &&
        findBirdsByPriceEntry(loft, other.id).length === 0,
    );
    const id = unlinkedEntry?.id ?? newId();
    return [
      changed(bird, { [linkField]: id }),
      upserted(loft, 'financeEntry', id, { ...price, date, type, category, note }),
    ];
  };

/** `contactId` is kept only if the bird was sold or given away, and `price` only if it was sold. */
export const saveDeparture =
  (birdId: string, { reason, date, contactId, price }: Movement & { reason?: DepartureReason }): Action =>
  (loft, context) => {
    const bird = existing(loft, 'bird', birdId);
    if (date && date !== bird.greyedAt) {
      validateDate(bird, date, context.today);
      if (bird.arrivedOn && date < bird.arrivedOn) throw createDateRefusal('movements.errors.beforeArrival');
    }
    const departedBird = changed(bird, {
      greyed: true,
      greyedAt: date,
      departureReason: reason,
      buyerId: hasRecipient(reason) ? contactId : undefined,
    });
    return saveBirdWithPrice(departedBird, reason === 'sold' ? price : undefined, SALE)(loft, context);
  };

export const saveArrival =
  (birdId: string, { date, contactId, price }: Movement & { date: Day }): Action =>
  (loft, context) => {
    const bird = existing(loft, 'bird', birdId);
    if (date !== bird.arrivedOn) {
      validateDate(bird, date, context.today);
      if (bird.greyedAt && date > bird.greyedAt) throw createDateRefusal('movements.errors.afterDeparture');
    }
    return saveBirdWithPrice(
      changed(bird, { arrivedOn: date, sellerId: contactId }),
      price,
      PURCHASE,
    )(loft, context);
  };

export const hasArrival = (bird: Bird): boolean =>
  Boolean(bird.arrivedOn ?? bird.sellerId ?? bird.purchaseEntryId);

export const deleteArrival =
  (birdId: string): Action =>
  (loft, { confirm }) => {
    const bird = existing(loft, 'bird', birdId);
    const entry = loft.get('financeEntry', bird.purchaseEntryId);
    confirm(
      deletion(
        message('movements.deleteArrival.title', { ring: bird.ringNumber }),
        message('movements.deleteArrival.body'),
        entry !== undefined && message('movements.removePrice.body'),
      ),
    );
    return [
      changed(bird, { arrivedOn: undefined, sellerId: undefined, purchaseEntryId: undefined }),
      ...(entry ? [removed(entry)] : []),
    ];
  };
