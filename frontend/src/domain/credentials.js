export const SIGN_IN_CODE_LENGTH = 6;

export function normaliseEmail(email) {
  return email.trim().toLowerCase();
}

/** Keeps only the digits, so that a pasted `123 456` equals `123456`. */
export function normaliseSignInCode(code) {
  return code.normalize('NFKC').replace(/\D/g, '');
}
