import { findGuidePage, searchGuide } from './search';

const listPages = (language, query) => searchGuide(language, query).flatMap(({ pages }) => pages);

test('both languages have the same pages in the same order', () => {
  expect(listPages('de', '').map(({ id }) => id)).toEqual(listPages('en', '').map(({ id }) => id));
});

test('finds a page by words of its body, ignoring case and accents', () => {
  expect(listPages('de', 'AMMENPAAR kuken zerbrochen').map(({ title }) => title)).toEqual([
    'Verluste und Ammenpaare',
  ]);
});

test('returns no chapter if one word is on no page', () => {
  expect(searchGuide('en', 'ring xylophone')).toEqual([]);
});

test('a page id resolves to the same page in the other language', () => {
  const [{ id }] = listPages('en', '');
  expect(findGuidePage('de', id).title).toBe('Eine Taube anlegen');
});
