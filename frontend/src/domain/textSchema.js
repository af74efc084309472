import { string } from 'yup';

import { normaliseEmail } from './credentials';
import { findAbnProblem } from './identifiers';
import { MAX_LENGTH } from './limits';
import { cleanText, countCodePoints } from './text';

/** A form field's schema: cleaned text of at most `maxLength` code points. Messages are locale keys. */
export function buildTextSchema(maxLength) {
  return string()
    .transform(cleanText)
    .test(
      'maxLength',
      { key: 'common.tooLong', values: { maxLength } },
      (text = '') => countCodePoints(text) <= maxLength,
    );
}

export const emailSchema = buildTextSchema(MAX_LENGTH.email)
  .transform(normaliseEmail)
  .matches(/^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/, 'common.invalidEmail');

export const abnSchema = string().test('abn', (text, { createError }) => {
  const problem = findAbnProblem(text);
  return !problem || createError({ message: `common.abn.${problem}` });
});
