import { fileName } from './files';

test.each([
  ['88/3', 'Pedigeon-88-3.pdf'],
  ['Schau [Kreis] 100%', 'Pedigeon-Schau-Kreis-100-.pdf'],
  ['Täuber', 'Pedigeon-Täuber.pdf'],
])('the part "%s" gives the file name %s', (part, expectedName) => {
  expect(fileName([part], 'pdf')).toBe(expectedName);
});
