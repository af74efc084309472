import { MAX_AMOUNT_CENTS } from './limits';

const CURRENCY_MARKS = /^(?:AUD?|A)?\s*\$?\s*|\s*(?:AUD|\$)$/gi;
const AMOUNT = /^(\d{1,3}(?:[, ]\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/**
 * Parses typed dollars, such as `$1,234.50`, into integer cents. Returns `null` for anything that
 * would need a guess (`12,50`, `1.005`, a negative amount) or exceeds `MAX_AMOUNT_CENTS`.
 */
export function parseMoney(text) {
  const amountText = text.normalize('NFKC').trim().replace(CURRENCY_MARKS, '');
  const match = AMOUNT.exec(amountText);
  if (!match || !/\d/.test(amountText)) return null;
  const [, dollars, cents = ''] = match;
  const amountCents = Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
  return amountCents <= MAX_AMOUNT_CENTS ? amountCents : null;
}

/** Formats cents as `$1,234.50`. */
export function formatCents(amountCents) {
  const digits = String(amountCents).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `$${dollars}.${digits.slice(-2)}`;
}
