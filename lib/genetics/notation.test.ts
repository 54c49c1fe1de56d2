import { formatGenotype, parseGenotype } from './notation';

test('an empty text is wild type', () => {
  expect(parseGenotype('  ', 'cock')).toEqual({});
});

test('stray spaces and commas are ignored', () => {
  expect(formatGenotype(parseGenotype(' d: + / d,\tb:BA/+ ', 'cock'))).toBe('b:BA/+ d:+/d');
});

test.each([
  ['blue', 'cock', 'syntax'],
  ['B:BA/+', 'cock', 'locus'],
  ['constructor:+/+', 'cock', 'locus'],
  ['b:ba/+', 'cock', 'allele'],
  ['b:BA/', 'cock', 'allele'],
  ['b:BA', 'cock', 'alleleCount'],
  ['b:BA/+', 'hen', 'alleleCount'],
  ['S:S', 'hen', 'alleleCount'],
  ['S:S/+ S:+/+', 'cock', 'duplicate'],
  ['Od:Od/Od', 'hen', 'lethal'],
] as const)('"%s" for a %s is refused with the error %s', (text, sex, error) => {
  expect(() => parseGenotype(text, sex)).toThrow(new RegExp(`^genetics.errors.${error}$`));
});
