import fc from 'fast-check';

import { createChunkedJsonParser } from './chunked-json';

function parseInChunks(text, chunkLength) {
  const parser = createChunkedJsonParser();
  for (let index = 0; index < text.length; index += chunkLength)
    parser.pushText(text.slice(index, index + chunkLength));
  return parser.finishParsing();
}

function captureOutcome(parse) {
  try {
    return { value: parse() };
  } catch (error) {
    return { errorName: error.name };
  }
}

const syntaxString = fc.string({ unit: fc.constantFrom(...'{}[]",:\\ \nä0') });
const item = fc.oneof(fc.jsonValue(), fc.dictionary(syntaxString, fc.array(syntaxString)));
const documentText = fc
  .tuple(
    fc.oneof(fc.jsonValue(), fc.dictionary(syntaxString, fc.array(item, { maxLength: 4 }), { maxKeys: 3 })),
    fc.nat(2),
  )
  .map(([value, indent]) => JSON.stringify(value, null, indent));
const chunkLength = fc.integer({ min: 1, max: 80 });

test('gives the result of JSON.parse at any chunk length', () => {
  fc.assert(
    fc.property(documentText, chunkLength, (text, length) => {
      expect(parseInChunks(text, length)).toEqual(JSON.parse(text));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('agrees with JSON.parse on corrupted text', () => {
  fc.assert(
    fc.property(
      documentText,
      chunkLength,
      fc.nat(),
      fc.constantFrom('', ...'{}[]",\\'),
      (text, length, offset, replacement) => {
        const index = offset % text.length;
        const corrupted = text.slice(0, index) + replacement + text.slice(index + 1);
        expect(captureOutcome(() => parseInChunks(corrupted, length))).toEqual(
          captureOutcome(() => JSON.parse(corrupted)),
        );
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});

test('throws before the end of a long text without any item', () => {
  const parser = createChunkedJsonParser();
  expect(() => parser.pushText('ring;year\n'.repeat(300_000))).toThrow(SyntaxError);
});
