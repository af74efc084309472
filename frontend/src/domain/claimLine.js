import { omitAbsentFields } from './objects';
import { getDurationMs, MINUTE_MS } from './time';

export const BILLING_UNITS = Object.freeze(['hour', 'each']);
export const DEFAULT_CLAIM_TYPE = 'direct_service';
/** The types that a user chooses from. A no-show is always a `cancellation`. */
export const CLAIM_TYPES = Object.freeze([
  DEFAULT_CLAIM_TYPE,
  'travel',
  'non_face_to_face',
  'telehealth',
]);

const MINUTES_PER_HOUR = 60;
const QUANTITY_SCALE = 10_000;

/** Whole minutes, as printed, so that a reader can recompute the amount. */
function getQuantityFraction({ billing, startAt, endAt }) {
  if (billing.unit === 'each') return [1, 1];
  return [Math.round(getDurationMs(startAt, endAt) / MINUTE_MS), MINUTES_PER_HOUR];
}

/**
 * Returns what an ended session claims, or `undefined` without billing details or when it is void.
 * `amended` is a result of `applyAmendments`. `quantity` has 4 decimals and is only for display.
 */
export function getClaimLine(amended) {
  const { billing, noShow, isVoided } = amended;
  if (!billing || isVoided) return undefined;
  const { itemNumber, claimType = DEFAULT_CLAIM_TYPE, unit, rateCents, distanceM } = billing;
  const [numerator, denominator] = getQuantityFraction(amended);
  return omitAbsentFields({
    itemNumber,
    claimType: noShow ? 'cancellation' : claimType,
    unit,
    quantity: Math.round((numerator * QUANTITY_SCALE) / denominator) / QUANTITY_SCALE,
    rateCents,
    amountCents: rateCents == null ? null : Math.round((rateCents * numerator) / denominator),
    distanceM,
  });
}

/** Sums the rounded lines of `summaries`. A total is `null` when no line has its value. */
export function calculateClaimTotals(summaries) {
  function sumField(field) {
    const values = summaries
      .map(({ claimLine }) => claimLine?.[field])
      .filter((value) => value != null);
    return values.length > 0 ? values.reduce((total, value) => total + value) : null;
  }
  return { amountCents: sumField('amountCents'), distanceM: sumField('distanceM') };
}
