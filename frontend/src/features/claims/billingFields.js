import { string } from 'yup';

import { DEFAULT_CLAIM_TYPE } from '@/domain/claimLine';
import { METRES_PER_KILOMETRE, parseKilometres } from '@/domain/distance';
import { MAX_LENGTH, MAX_RATE_CENTS } from '@/domain/limits';
import { formatCents, parseMoney } from '@/domain/money';
import { omitAbsentFields } from '@/domain/objects';
import { normaliseItemNumber } from '@/domain/supportItems';
import { cleanText } from '@/domain/text';
import { buildTextSchema } from '@/domain/textSchema';

function parseRate(text) {
  const rateCents = parseMoney(text);
  return rateCents <= MAX_RATE_CENTS ? rateCents : null;
}

function buildOptionalSchema(parseText, message) {
  return string().test('format', message, (text) => text.trim() === '' || parseText(text) !== null);
}

export const billingFieldSchemas = {
  itemNumber: buildTextSchema(MAX_LENGTH.itemNumber),
  rate: buildOptionalSchema(parseRate, 'claims.form.invalidRate'),
  distance: buildOptionalSchema(parseKilometres, 'claims.form.invalidDistance'),
};

export function toRateText(rateCents) {
  return rateCents === undefined ? '' : formatCents(rateCents);
}

export function parseItemNumber(text) {
  return normaliseItemNumber(cleanText(text)) || undefined;
}

/** The form values of a session's `billing`. */
export function toBillingValues(billing) {
  const { itemNumber = '', claimType = DEFAULT_CLAIM_TYPE, unit, rateCents, distanceM } = billing;
  const distance = distanceM === undefined ? '' : String(distanceM / METRES_PER_KILOMETRE);
  return { itemNumber, claimType, unit, rate: toRateText(rateCents), distance };
}

/** The inverse of `toBillingValues`. A blank or invalid value is left out. */
export function fromBillingValues({ itemNumber, claimType, unit, rate, distance }) {
  return omitAbsentFields({
    itemNumber: parseItemNumber(itemNumber),
    claimType: claimType === DEFAULT_CLAIM_TYPE ? null : claimType,
    unit,
    rateCents: parseRate(rate),
    distanceM: parseKilometres(distance),
  });
}
