import { toggleGreyed } from '@/lib/birds/actions';
import { deleteFinanceEntry } from '@/lib/finances/actions';
import { changed } from '@/lib/loft/action';
import { wordingIn } from '@/lib/text/wording';
import { openTestLoft } from '@/test/support/test-loft';

import { deleteArrival, saveArrival, saveDeparture } from './actions';
import { deleteContact, listContacts, saveContact } from './contacts';
import { departureFormSchema } from './forms';
import { formatSale } from './labels';

const PRICE = { amountCents: 2500, currency: 'EUR' };

async function createLoft() {
  const testLoft = await openTestLoft();
  const { id } = await testLoft.addBird('AB 1', {
    hatchDate: '2024-04-01',
    greyed: true,
    greyedAt: '2026-05-20',
  });
  const contact = await testLoft.add('contact', { name: 'Mill Loft' });
  const sale = { reason: 'sold', date: '2026-05-20', contactId: contact.id, price: PRICE };
  return {
    ...testLoft,
    contact,
    birdId: id,
    getBird: () => testLoft.loft.get('bird', id),
    getEntries: () => testLoft.loft.all('financeEntry'),
    createSale: (fields = {}) => saveDeparture(id, { ...sale, ...fields }),
  };
}

describe('departures', () => {
  test('a price books the income', async () => {
    const { run, createSale, getBird, getEntries } = await createLoft();
    await run(createSale());
    expect(getEntries()).toMatchObject([
      {
        id: getBird().saleEntryId,
        type: 'income',
        category: 'birdSales',
        date: '2026-05-20',
        note: 'AB 1 (2024)',
        ...PRICE,
      },
    ]);
  });

  test('a sale that is entered again after restoring an older backup counts once', async () => {
    const { store, run, createSale, getBird, getEntries } = await createLoft();
    const unsoldBird = getBird();
    await run(createSale());
    await store.commit(() => [unsoldBird], { imported: 'stamped' });
    await run(createSale());
    expect(getEntries()).toMatchObject([{ id: getBird().saleEntryId }]);
  });

  test('a bird that came back and is sold on another day has two incomes', async () => {
    const { run, birdId, createSale, getEntries } = await createLoft();
    await run(createSale());
    await run(toggleGreyed(birdId));
    await run(createSale({ date: '2026-05-30' }));
    expect(getEntries()).toHaveLength(2);
  });

  test('a new price and date update the same entry', async () => {
    const { run, createSale, getEntries } = await createLoft();
    await run(createSale());
    await run(createSale({ date: '2026-05-01', price: { amountCents: 3000, currency: 'CHF' } }));
    expect(getEntries()).toMatchObject([{ date: '2026-05-01', amountCents: 3000, currency: 'CHF' }]);
  });

  test('an entry with its own payment date keeps it', async () => {
    const { run, createSale, getEntries } = await createLoft();
    await run(createSale());
    await run(() => [changed(getEntries()[0], { date: '2026-05-30' })]);
    await run(createSale({ date: '2026-05-01' }));
    expect(getEntries()[0].date).toBe('2026-05-30');
  });

  test('an amount edited in the finances is the price of the bird', async () => {
    const { loft, run, createSale, getBird, getEntries } = await createLoft();
    await run(createSale());
    await run(() => [changed(getEntries()[0], { amountCents: 4000 })]);
    expect(formatSale(loft, getBird(), wordingIn('en'))).toBe('To Mill Loft · €40.00');
  });

  test('removing a booked price needs consent', async () => {
    const { store, run, createSale } = await createLoft();
    await run(createSale());
    await expect(store.commit(createSale({ reason: 'givenAway' }))).rejects.toThrow(
      'movements.removePrice.title',
    );
  });

  test('a bird that died has no buyer and no income', async () => {
    const { run, createSale, getBird, getEntries } = await createLoft();
    await run(createSale());
    await run(createSale({ reason: 'died' }));
    expect([getBird().buyerId, getBird().saleEntryId, getEntries()]).toEqual([undefined, undefined, []]);
  });

  test('one undo reverts the reason and the income', async () => {
    const { store, run, createSale, getBird, getEntries } = await createLoft();
    await store.undo(await run(createSale()));
    expect([getBird().departureReason, getEntries()]).toEqual([undefined, []]);
  });

  test('deleting the finance entry leaves the bird sold without a price', async () => {
    const { run, createSale, getBird } = await createLoft();
    await run(createSale());
    await run(deleteFinanceEntry(getBird().saleEntryId));
    expect([getBird().departureReason, getBird().saleEntryId]).toEqual(['sold', undefined]);
  });

  test.each([
    ['2026-06-02', 'invalid.future'],
    ['2024-03-31', 'movements.errors.beforeHatch'],
    ['2025-01-09', 'movements.errors.beforeArrival'],
    [undefined, 'movements.errors.priceNeedsDate'],
  ])('the date %s is refused with %s', async (date, key) => {
    const { run, birdId, createSale } = await createLoft();
    await run(saveArrival(birdId, { date: '2025-01-10' }));
    await expect(run(createSale({ date }))).rejects.toMatchObject({ key, field: 'date' });
  });

  test('the form validates the price only for a sale', () => {
    const isValid = (reason) =>
      departureFormSchema.safeParse({ reason, amount: 'much', currency: 'EUR' }).success;
    expect([isValid('sold'), isValid('died')]).toEqual([false, true]);
  });
});

describe('arrivals', () => {
  test('a price books the expense', async () => {
    const { run, birdId, getBird, getEntries } = await createLoft();
    await run(saveArrival(birdId, { date: '2025-01-10', price: PRICE }));
    expect(getEntries()).toMatchObject([
      {
        id: getBird().purchaseEntryId,
        type: 'expense',
        category: 'birdPurchases',
        date: '2025-01-10',
        ...PRICE,
      },
    ]);
  });

  test('an arrival after the departure is refused', async () => {
    const { run, birdId } = await createLoft();
    await expect(run(saveArrival(birdId, { date: '2026-05-21' }))).rejects.toThrow(
      'movements.errors.afterDeparture',
    );
  });

  test('deleting the arrival removes the expense and keeps the income', async () => {
    const { run, birdId, createSale, getEntries } = await createLoft();
    await run(saveArrival(birdId, { date: '2025-01-10', price: PRICE }));
    await run(createSale());
    await run(deleteArrival(birdId));
    expect(getEntries()).toMatchObject([{ type: 'income' }]);
  });
});

describe('contacts', () => {
  test('a second contact with the same name and address is refused', async () => {
    const { run } = await createLoft();
    await expect(run(saveContact(undefined, { name: 'mill-loft' }))).rejects.toThrow(
      'contacts.errors.duplicate',
    );
  });

  test('two contacts may share a name if their addresses differ', async () => {
    const { loft, run } = await createLoft();
    await run(saveContact(undefined, { name: 'Mill Loft', address: 'Northtown' }));
    expect(listContacts(loft)).toHaveLength(2);
  });

  test('the search matches an address without case or accents', async () => {
    const { loft, add } = await createLoft();
    const expected = await add('contact', { name: 'Oak Loft', address: 'Mühlweg 3' });
    expect(listContacts(loft, 'muhlweg')).toEqual([expected]);
  });

  test('deleting a contact clears only the links to it', async () => {
    const { run, add, birdId, contact, createSale, getBird } = await createLoft();
    const seller = await add('contact', { name: 'Oak Loft' });
    await run(saveArrival(birdId, { date: '2025-01-10', contactId: seller.id }));
    await run(createSale());
    await run(deleteContact(contact.id));
    expect([getBird().buyerId, getBird().sellerId]).toEqual([undefined, seller.id]);
  });
});
