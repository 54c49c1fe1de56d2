import { range } from 'es-toolkit';

import { deriveCredentials, formatCode, generateCode, joinFormSchema, regenerateSecret } from './code';

const CODE = '01AB01AB01AB01AB01AB01AB01AB';
const fillBytes = (value) => (count) => new Uint8Array(count).fill(value);

test('a generated code passes the join form as it is displayed', () => {
  const code = generateCode(fillBytes(0xa7));
  expect(joinFormSchema.parse({ code: formatCode(code) })).toEqual({ code });
});

test('the replaceable part depends on 100 random bits', () => {
  const setBit = (bitIndex) => (count) =>
    Uint8Array.from(range(count), (index) => (index === bitIndex >> 3 ? 1 << (bitIndex & 7) : 0));
  const codes = new Set(range(128).map((bitIndex) => regenerateSecret(CODE, setBit(bitIndex))));
  codes.delete(regenerateSecret(CODE, fillBytes(0)));
  expect(codes.size).toBe(100);
});

test('a replacement keeps the address and changes the password', () => {
  expect(deriveCredentials(regenerateSecret(CODE, fillBytes(0xff)))).toEqual({
    email: '01ab01ab@sync.invalid',
    password: 'Z'.repeat(20),
  });
});

test.each(['01ab '.repeat(7), 'OlAB–'.repeat(7), `\n${'oIab\u00a0'.repeat(7)}`])(
  '%j is read as the same code',
  (code) => {
    expect(joinFormSchema.parse({ code }).code).toBe(CODE);
  },
);

test.each([
  ['', 'sync.join.wrongLength'],
  [CODE.slice(1), 'sync.join.wrongLength'],
  [`U${CODE.slice(1)}`, 'sync.errors.invalidCredentials'],
])('%j is refused with %s', (code, expectedKey) => {
  expect(joinFormSchema.safeParse({ code }).error.issues[0].params.reason.key).toBe(expectedKey);
});
