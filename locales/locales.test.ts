import { flattenObject } from 'es-toolkit';

import { de } from './de';
import { en } from './en';
import nativeDe from './native/de.json';
import nativeEn from './native/en.json';

// A singular form may spell out "one" in place of {{count}}.
const listParameters = (text) => [...new Set(text.match(/{{(?!count)\w+/g))].sort();

test('every German text has the keys and parameters of its English text', () => {
  const describeTexts = (texts) =>
    Object.fromEntries(
      Object.entries(flattenObject(texts)).map(([key, text]) => [key, listParameters(text)]),
    );
  expect(describeTexts(de)).toEqual(describeTexts(en));
});

test('every permission text exists in both languages', () => {
  expect(Object.keys(flattenObject(nativeDe))).toEqual(Object.keys(flattenObject(nativeEn)));
});

test('German texts avoid the words that breeders do not use', () => {
  const avoided = /\b(Vögel|Vogel|Hahn|Henne|Männchen|Weibchen|Nistkasten|Herde|Geburtsdatum|Farbvariante)\b/;
  expect(Object.values(flattenObject(de)).filter((text) => avoided.test(text))).toEqual([]);
});
