import type { ParseKeys, TFunction } from 'i18next';

export type TextKey = ParseKeys;
export type TextParams = Record<string, string | number>;

/** Words for the user that are put into a language only when shown. */
export interface Message {
  key: TextKey;
  params?: TextParams;
}

export const message = (key: TextKey, params?: TextParams): Message => ({ key, params });

export const say = (t: TFunction, { key, params }: Message): string =>
  // i18next can match parameters only to a literal key.
  (t as unknown as (key: TextKey, params?: TextParams) => string)(key, params);

/** The app declines something and tells the user why. A form shows it beside `field`. */
export class Refusal extends Error implements Message {
  constructor(
    readonly key: TextKey,
    readonly params?: TextParams,
    readonly field?: string,
  ) {
    super(key);
  }
}

/** What to tell the user about a failure. Anything but a refusal is a fault of ours, and is logged. */
export function reasonOf(error: unknown): Message {
  if (error instanceof Refusal) return error;
  console.error(error);
  return message('common.unexpected');
}
