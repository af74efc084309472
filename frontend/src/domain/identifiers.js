const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];

export const ABN_LENGTH = ABN_WEIGHTS.length;

/** Removes the spaces and hyphens that people type inside an ABN or an NDIS number. */
export function removeSeparators(text) {
  return text.replace(/[\s-]/g, '');
}

export function isValidAbn(text) {
  const digits = removeSeparators(text);
  if (!/^\d{11}$/.test(digits)) return false;
  const weightedSum = ABN_WEIGHTS.reduce((sum, weight, index) => sum + weight * digits[index], 0);
  // The checksum subtracts 1 from the first digit.
  return (weightedSum - ABN_WEIGHTS[0]) % 89 === 0;
}

/** Returns `length`, `checksum`, or `null` for a valid or empty ABN. */
export function findAbnProblem(text) {
  const digits = removeSeparators(text);
  if (digits === '' || isValidAbn(digits)) return null;
  return /^\d{11}$/.test(digits) ? 'checksum' : 'length';
}

/** Groups 11 digits as `51 824 753 556`. */
export function formatAbn(abn) {
  return abn.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
}

/** NDIS numbers have 9 digits and usually start with 43, so a `false` only warrants a warning. */
export function isTypicalNdisNumber(text) {
  return /^43\d{7}$/.test(removeSeparators(text));
}
