import { expect, test } from './fixtures';
import { makeChild, makeCock, makeHen } from '../support/genetics-lofts';
import { make } from '../support/test-loft';

const getColourLines = (phone, sex) =>
  phone.inFront(phone.page.getByTestId(`young-${sex}`).getByTestId('colour-line'));
const getHiddenGenes = (phone) => phone.page.getByTestId('hidden-gene');

/** Matches the whole name, since many colour names contain another. */
async function pickColour(phone, parent, name) {
  await phone.picker(parent).tap();
  await phone.role('dialog', parent).getByRole('searchbox').fill(name);
  await phone.choose(name);
}

async function typeGenes(phone, parent, notation) {
  await phone.picker(parent).tap();
  await phone.fill({ 'Gene symbols': notation });
  await phone.press('Done');
}

test('acceptance 8: a pure blue cock and an ash-red hen give ash-red cocks and blue hens', async ({
  phone,
}) => {
  await phone.start({ access: 'none' });
  await phone.tab('More', 'Genetics');
  await pickColour(phone, 'Sire', 'Blue bar');
  await pickColour(phone, 'Dam', 'Ash-red bar');
  await expect(getColourLines(phone, 'cock')).toHaveText([/^Ash-red bar100\.0\s%all carry blue/]);
  await expect(getColourLines(phone, 'hen')).toHaveText([/^Blue bar100\.0\s%$/]);
  await expect(phone.text('You can sex these young by colour in the nest.')).toBeVisible();
});

test('a hidden gene of the sire shows in his daughters', async ({ phone }) => {
  await phone.start({ settings: { language: 'de' } });
  await phone.tab('Mehr', 'Genetik');
  await pickColour(phone, 'Vater', 'Blaugehämmert');
  await pickColour(phone, 'Mutter', 'Blaugehämmert');
  await phone.press('Verdeckte Gene des Vaters');
  await phone.role('checkbox', 'Spalterbig für verdünnt').tap();
  await phone.press('Fertig');
  await expect(getColourLines(phone, 'hen')).toHaveText([
    /^Blaugehämmert50,0/,
    /^Blaufahl-gehämmert50,0\s%Nur Täubinnen/,
  ]);
});

test('an ambiguous colour is predicted only once its cause is chosen', async ({ phone }) => {
  await phone.start({ records: [makeHen('white')] });
  await phone.tab('More', 'Genetics');
  await pickColour(phone, 'Sire', 'Blue bar');
  await pickColour(phone, 'Dam', 'White');
  await expect(phone.text('“White” has several causes')).toBeVisible();
  await expect(getColourLines(phone, 'hen')).toHaveCount(0);
  await phone.press('Recessive white');
  await expect(getColourLines(phone, 'hen')).toHaveText([/all carry recessive white/]);
});

test('a lethal cross set gene by gene shows a warning and the survivors', async ({ phone }) => {
  await phone.start();
  await phone.tab('More', 'Genetics');
  await phone.choose('By gene');
  await typeGenes(phone, 'Sire', 'Od:Od/+');
  await phone.picker('Dam').tap();
  await phone.press('Add a gene');
  await phone.fill({ Search: 'dominant opal' });
  await phone.choose(/^Dominant opal/);
  await phone.press('Done');
  await expect(phone.role('alert')).toHaveText(/25\s% of the young get dominant opal twice/);
  await expect(getColourLines(phone, 'cock')).toHaveText([/^Dominant opal blue bar66\.7/, /^Blue bar33\.3/]);
});

test('invalid gene symbols get an inline error', async ({ phone }) => {
  await phone.start();
  await phone.tab('More', 'Genetics');
  await phone.choose('By gene');
  await phone.picker('Dam').tap();
  await phone.fill({ 'Gene symbols': 'b:BA/+' });
  await expect(phone.role('alert')).toHaveText(/a hen has only one Z chromosome/);
  await expect(phone.role('button', 'Done')).toBeDisabled();
});

test('the calculator uses the genes inferred for a bird', async ({ phone }) => {
  const sire = makeCock('blue-bar');
  const dam = makeHen('silver-bar');
  await phone.start({ records: [sire, dam, makeChild(sire, dam, 'blue-bar', { sex: 'cock' })] });
  await phone.openBird('CHILD');
  await phone.tab('Genes');
  await expect(getHiddenGenes(phone)).toHaveText(['Carries diluteSureThe mother, HEN, is silver bar.']);
  await phone.press('Try a pairing');
  await phone.pick('Dam', 'HEN');
  await expect(getColourLines(phone, 'cock')).toHaveText([/^Blue bar50\.0/, /^Silver bar50\.0/]);
});

test('the proposed sex is recorded with one tap', async ({ phone }) => {
  const sire = makeCock('ash-red-bar');
  const dam = makeHen('ash-red-bar');
  const child = makeChild(sire, dam, 'blue-bar');
  await phone.start({ records: [sire, dam, child] });
  await phone.openBird('CHILD');
  await phone.press('Record as hen');
  await expect(phone.role('button', 'Record as hen')).toBeHidden();
  expect((await phone.stored()).get('bird', child.id).sex).toBe('hen');
});

test('an entered gene is saved with the bird', async ({ phone }) => {
  const cock = makeCock('blue-bar');
  await phone.start({ records: [cock] });
  await phone.openBird('COCK');
  await phone.tab('Genes', 'Enter known genes', 'Add a gene');
  await phone.choose(/^Dilute/);
  await phone.press('Save');
  await expect(getHiddenGenes(phone)).toHaveText(['Carries diluteSureYou entered this.']);
  expect((await phone.stored()).get('bird', cock.id).genotype).toEqual({ d: ['+', 'd'] });
});

test('an own colour becomes predictable once it has genes', async ({ phone }) => {
  const colour = make('colourVariety', { name: 'Raven' });
  await phone.start({ records: [colour, makeCock(colour.id)] });
  await phone.openBird('COCK');
  await phone.tab('Genes', 'Enter the genes of this colour', 'Take the genes of another colour');
  await phone.fill({ Search: 'black' });
  await phone.choose('Black');
  await phone.press('Save');
  await expect(phone.text('spread (sure) / spread (assumed)')).toBeVisible();
});

test('the bird form points out an impossible colour and still saves it', async ({ phone }) => {
  const sire = makeCock('blue-bar');
  const dam = makeHen('blue-bar');
  const child = makeChild(sire, dam, 'blue-bar');
  await phone.start({ records: [sire, dam, child] });
  await phone.openBird('CHILD');
  await phone.press('Edit');
  await pickColour(phone, 'Colour variety', 'Black');
  await expect(phone.text('The recorded parents cannot give this colour.')).toBeVisible();
  await phone.press('Save');
  await expect(phone.role('dialog')).toHaveCount(0);
  expect((await phone.stored()).get('bird', child.id).colourId).toBe('black');
});
