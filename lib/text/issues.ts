import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { message, say, type Message, type TextKey, type TextParams } from './message';

/** Gives a zod refinement its words: `.refine(check, because('broods.errors.tooMany'))`. */
export const because = (key: TextKey, params?: TextParams) => ({ params: { reason: message(key, params) } });

function describe(issue: z.core.$ZodRawIssue): Message {
  if (issue.code === 'custom' && issue.params?.reason) return issue.params.reason as Message;
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return message('invalid.required');
  switch (issue.code) {
    case 'too_big':
      return message(issue.origin === 'string' ? 'invalid.tooLong' : 'invalid.tooBig', {
        limit: String(issue.maximum),
      });
    case 'too_small':
      return message(issue.inclusive ? 'invalid.tooSmall' : 'invalid.notAbove', {
        limit: String(issue.minimum),
      });
    case 'invalid_value':
      return message('invalid.notOneOf', { values: issue.values.join(', ') });
    case 'invalid_format':
      return message(
        issue.format === 'date'
          ? 'invalid.date'
          : issue.format === 'datetime'
            ? 'invalid.moment'
            : 'invalid.value',
      );
    case 'invalid_type':
      return message(EXPECTED[issue.expected] ?? 'invalid.value');
    default:
      return message('invalid.value');
  }
}

const EXPECTED: Partial<Record<string, TextKey>> = {
  int: 'invalid.wholeNumber',
  number: 'invalid.number',
  string: 'invalid.text',
  boolean: 'invalid.yesOrNo',
};

/** Parse options under which zod words its issues in the user's language. */
export const inWordsOf = (t: TFunction) => ({
  error: (issue: z.core.$ZodRawIssue) => say(t, describe(issue)),
});
