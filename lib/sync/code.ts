import { base32crockford } from '@scure/base';
import { z } from 'zod';

import { because } from '@/lib/text/issues';

import type { Credentials } from './cloud';

/** 8 characters that identify the account and never change. */
const ACCOUNT_BYTES = 5;
const ACCOUNT_LENGTH = 8;
/** 20 characters of 5 bits each: 100 random bits, also after a replacement. */
const SECRET_BYTES = 13;
const SECRET_LENGTH = 20;
const CODE_LENGTH = ACCOUNT_LENGTH + SECRET_LENGTH;

/** A cryptographically secure generator. */
export type GetRandomBytes = (count: number) => Uint8Array;

/** The canonical form: Crockford's base 32, upper case, without separators. */
export const codeSchema = z
  .string()
  .length(CODE_LENGTH)
  .regex(/^[0-9A-HJKMNP-TV-Z]+$/);

const getAccountName = (code: string) => code.slice(0, ACCOUNT_LENGTH);

const generateSecret = (getRandomBytes: GetRandomBytes) =>
  base32crockford.encode(getRandomBytes(SECRET_BYTES)).slice(0, SECRET_LENGTH);

export const generateCode = (getRandomBytes: GetRandomBytes): string =>
  base32crockford.encode(getRandomBytes(ACCOUNT_BYTES)) + generateSecret(getRandomBytes);

export const regenerateSecret = (code: string, getRandomBytes: GetRandomBytes): string =>
  getAccountName(code) + generateSecret(getRandomBytes);

/** Ignores case and separators, and reads O as 0 and I or L as 1. */
const normalizeCode = (input: string): string =>
  input
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const joinFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .refine((code) => code.length === CODE_LENGTH, because('sync.join.wrongLength', { length: CODE_LENGTH }))
    .refine((code) => codeSchema.safeParse(code).success, because('sync.errors.invalidCredentials')),
});

export const isSameAccount = (a: string, b: string): boolean => getAccountName(a) === getAccountName(b);

export const splitCode = (code: string): string[] => code.match(/.{1,4}/g) ?? [];

export const formatCode = (code: string): string => splitCode(code).join('-');

/** `.invalid` is a reserved top-level domain, so no password reset mail can ever be delivered. */
export const deriveCredentials = (code: string): Credentials => ({
  email: `${getAccountName(code).toLowerCase()}@sync.invalid`,
  password: code.slice(ACCOUNT_LENGTH),
});
