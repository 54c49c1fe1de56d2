import { compact } from 'es-toolkit';

import { dotted } from '@/lib/birds/labels';
import type { Loft } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';
import type { Day } from '@/lib/time/day';

import { findBirdsByBuyer, findBirdsBySeller } from './contacts';

function formatPrice(loft: Loft, entryId: string | undefined, { money }: Wording) {
  const entry = loft.get('financeEntry', entryId);
  return entry && money(entry.amountCents, entry.currency);
}

/** Such as `To Mill Brook Loft · €25.00`. Empty without buyer and price. */
export function formatSale(loft: Loft, bird: Bird, wording: Wording): string {
  const buyer = loft.get('contact', bird.buyerId);
  return dotted(
    buyer && wording.t('movements.to', { name: buyer.name }),
    formatPrice(loft, bird.saleEntryId, wording),
  );
}

/** Such as `From Mill Brook Loft · €40.00`. Empty without seller and price. */
export function formatPurchase(loft: Loft, bird: Bird, wording: Wording): string {
  const seller = loft.get('contact', bird.sellerId);
  return dotted(
    seller && wording.t('movements.from', { name: seller.name }),
    formatPrice(loft, bird.purchaseEntryId, wording),
  );
}

/** Such as `3 birds from you · 1 bird to you`. */
export function formatHandoverCounts(loft: Loft, contactId: string, { t }: Wording): string {
  const receivedCount = findBirdsByBuyer(loft, contactId).length;
  const suppliedCount = findBirdsBySeller(loft, contactId).length;
  return dotted(
    receivedCount > 0 && t('contacts.received', { count: receivedCount }),
    suppliedCount > 0 && t('contacts.supplied', { count: suppliedCount }),
  );
}

/** One line per handover of `bird` with the contact, such as `Sold · 1 Jun 2026 · €25.00`. */
export function formatHandovers(loft: Loft, bird: Bird, contactId: string, wording: Wording): string {
  const { t, day } = wording;
  const formatLine = (label: string, date: Day | undefined, entryId: string | undefined) =>
    dotted(label, date && day(date, 'short'), formatPrice(loft, entryId, wording));
  const departureLabel = t(
    bird.departureReason ? `movements.reasons.${bird.departureReason}` : 'movements.departure',
  );
  return compact([
    bird.buyerId === contactId && formatLine(departureLabel, bird.greyedAt, bird.saleEntryId),
    bird.sellerId === contactId && formatLine(t('movements.arrival'), bird.arrivedOn, bird.purchaseEntryId),
  ]).join('\n');
}
