const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_PAIR_OR_INVALID_UNIT = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const TRIMMED_CHARACTERS = ' \t\r\n';
const COMBINING_MARKS = /[\u0300-\u036F\u064B-\u065F]/g;
const APOSTROPHES = /['`\u00B4\u02BC\u2018\u2019]/g;

// Unicode has no decomposition for these letters.
const LETTER_FOLDS = { đ: 'd', ø: 'o', ł: 'l', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Removes NUL and lone surrogates, which PostgreSQL and UTF-8 cannot hold. */
export function sanitiseText(text) {
  return text.replace(SURROGATE_PAIR_OR_INVALID_UNIT, (_match, pair = '') => pair);
}

/** Trims space, tab, CR and LF only: JavaScript and Python disagree about other whitespace. */
export function trimText(text) {
  let startIndex = 0;
  let endIndex = text.length;
  while (startIndex < endIndex && TRIMMED_CHARACTERS.includes(text[startIndex])) startIndex += 1;
  while (endIndex > startIndex && TRIMMED_CHARACTERS.includes(text[endIndex - 1])) endIndex -= 1;
  return text.slice(startIndex, endIndex);
}

/** Sanitises and trims a typed value. An absent value becomes the empty string. */
export function cleanText(text) {
  return trimText(sanitiseText(text ?? ''));
}

export function countCodePoints(text) {
  return text.replace(SURROGATE_PAIR, '_').length;
}

export function truncateText(text, maxCodePoints) {
  return Array.from(text).slice(0, maxCodePoints).join('');
}

/** Removes case, accents and apostrophes, so that `oconnell` and `o'connell` find "O’Connell". */
export function foldForSearch(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]);
}

export function listSearchTerms(query) {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}

/** Returns a predicate that accepts already folded text containing every word of `query`. */
export function createSearchMatcher(query) {
  const terms = listSearchTerms(query);
  return (foldedText) => terms.every((term) => foldedText.includes(term));
}
