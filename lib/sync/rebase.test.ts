import { saveBird } from '@/lib/birds/actions';
import { NeedsConsent } from '@/lib/loft/action';
import { openTestLoft } from '@/test/support/test-loft';

import { rebaseAction } from './rebase';

/** Opens a form, receives `remoteFields` from sync, and then saves the form with `typedFields`. */
async function saveStaleForm(remoteFields, typedFields, isAgreed = false) {
  const { store, loft, addBird } = await openTestLoft();
  const bird = await addBird('A 1');
  await store.receive(() => ({ records: [{ ...bird, ...remoteFields }] }));
  const action = rebaseAction(saveBird(bird.id, { ...bird, ...typedFields }), new Map([[bird.id, bird]]));
  await store.commit(action, { agreed: () => isAgreed });
  return loft.get('bird', bird.id);
}

test('a field that only the other device changed is kept', async () => {
  expect(await saveStaleForm({ notes: 'Limps' }, { origin: 'Own' })).toMatchObject({
    notes: 'Limps',
    origin: 'Own',
  });
});

test('a field that both changed needs a confirmation', async () => {
  await expect(saveStaleForm({ notes: 'Limps' }, { notes: 'Calm' })).rejects.toBeInstanceOf(NeedsConsent);
});

test('after the confirmation, the typed value is saved', async () => {
  expect((await saveStaleForm({ notes: 'Limps' }, { notes: 'Calm' }, true)).notes).toBe('Calm');
});

test('a record that was deleted meanwhile is restored with the typed values', async () => {
  expect((await saveStaleForm({ deleted: true }, { notes: 'Calm' })).notes).toBe('Calm');
});
