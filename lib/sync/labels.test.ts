import { difference } from 'es-toolkit';

import { loftOf } from '@/lib/loft/tables';
import { recordSchemas } from '@/lib/records';
import { wordingIn } from '@/lib/text/wording';
import { sync } from '@/locales/en/sync';
import { makeBird } from '@/test/support/test-loft';

import { formatGroupName, formatFieldValues } from './labels';

const FATHER = makeBird('F 1');

test('every record type has a label', () => {
  expect(difference(Object.keys(recordSchemas), Object.keys(sync.types))).toEqual([]);
});

test('every record field has a label', () => {
  const fields = Object.values(recordSchemas).flatMap(({ shape }) => Object.keys(shape));
  expect(
    difference(fields, ['recordType', 'id', 'createdAt', 'updatedAt', ...Object.keys(sync.fields)]),
  ).toEqual([]);
});

test('an unknown field is shown by its name', () => {
  expect(formatGroupName(['eyeColour'], wordingIn('de'))).toBe('eyeColour');
});

test.each([
  ['sex', 'hen', 'Täubin'],
  ['marked', false, 'Nein'],
  ['hatchDate', '2024-05-01', '1. Mai 2024'],
  ['hatchDate', undefined, '(leer)'],
  ['fatherId', FATHER.id, 'F 1 (2024)'],
  ['fatherId', 'missing', 'Unbekannt (gelöscht)'],
  ['lostEggs', ['clear', 'broken'], 'Unbefruchtet, Zerbrochen'],
])('%s with the value %j reads %j', (field, value, expected) => {
  const record = { ...makeBird('A 1'), [field]: value };
  expect(formatFieldValues(loftOf([FATHER]), record, [field], wordingIn('de'))).toBe(expected);
});
