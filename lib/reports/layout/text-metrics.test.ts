import fc from 'fast-check';

import { measureHeight, measureWidth, wrapText } from './text-metrics';

const FONT = { size: 12 };
const textArbitrary = fc.string({ unit: fc.constantFrom(...'Wil ß-\n\r鳩🕊'), maxLength: 200, size: 'max' });
const widthArbitrary = fc.integer({ min: 20, max: 300 });

test('wrapped lines concatenate to the input', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, width) => {
      expect(wrapText(text, width, FONT).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});

test('no wrapped line exceeds the maximum width', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, width) => {
      for (const line of wrapText(text, width, FONT))
        expect(measureWidth(line.trimEnd(), FONT)).toBeLessThan(width + 0.001);
    }),
    { seed: 1 },
  );
});

test('breaks after a hyphen between letters', () => {
  expect(wrapText('Blau-dunkelgehämmert', 110, FONT)).toEqual(['Blau-', 'dunkelgehämmert']);
});

test.each(['\n', '\r\n', '\r'])('counts %j as one line break', (lineBreak) => {
  expect(measureHeight(`a${lineBreak}b`, 100, FONT)).toBe(30);
});
