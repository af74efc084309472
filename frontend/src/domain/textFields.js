import { DomainError } from './errors';
import { cleanText, countCodePoints } from './text';

/** Returns `text`, or throws `text_too_long` when it has more than `maxLength` code points. */
export function requireMaxLength(text, maxLength) {
  if (countCodePoints(text) > maxLength) throw new DomainError('text_too_long', { maxLength });
  return text;
}

/** Returns the cleaned text, or `undefined` when it is blank. */
export function parseOptionalText(text, maxLength) {
  return requireMaxLength(cleanText(text), maxLength) || undefined;
}

/** Returns the cleaned text, or throws `missingCode` when it is blank. */
export function parseRequiredText(text, maxLength, missingCode) {
  const value = parseOptionalText(text, maxLength);
  if (!value) throw new DomainError(missingCode);
  return value;
}
