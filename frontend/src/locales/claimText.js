import { formatDuration, preventWrapping } from './format';

import { i18n } from '.';

import { DEFAULT_CLAIM_TYPE } from '@/domain/claimLine';
import { METRES_PER_KILOMETRE } from '@/domain/distance';
import { formatCents } from '@/domain/money';
import { findSupportItem } from '@/domain/supportItems';
import { HOUR_MS } from '@/domain/time';

const translate = i18n.getFixedT(null, null, 'claims');

/** "12.5 km" */
export function formatDistance(distanceM) {
  return preventWrapping(translate('kilometres', { kilometres: distanceM / METRES_PER_KILOMETRE }));
}

export function formatClaimType(claimType) {
  return translate(`claimTypes.${claimType}`);
}

/** "No-show" or "Late cancellation" */
export function formatNoShowKind(kind) {
  return translate([`noShow.kinds.${kind}`, 'noShow.kinds.no_show']);
}

/** "Self-care, Saturday", or `undefined` for an item that the app does not list. */
export function describeSupportItem(itemNumber) {
  const item = findSupportItem(itemNumber);
  if (!item) return undefined;
  const { serviceType, band } = item;
  return band === 'any' ? serviceType : `${serviceType}, ${translate(`bands.${band}`)}`;
}

function formatRate({ unit, rateCents }) {
  return translate(`rates.${unit}`, { rate: formatCents(rateCents) });
}

/** "2 h 3 min at $70.23 an hour", or only the quantity when the claim line has no rate. */
export function describeQuantity(line) {
  const quantity = line.unit === 'hour' ? formatDuration(line.quantity * HOUR_MS) : line.quantity;
  return line.rateCents === undefined
    ? translate('quantity', { quantity })
    : translate('quantityAtRate', { quantity, rate: formatRate(line) });
}

/** One line for each value of a session's `billing`, for an amendment's before and after. */
export function describeBilling(billing) {
  const { itemNumber, claimType = DEFAULT_CLAIM_TYPE, unit, rateCents, distanceM } = billing;
  const lines = [
    itemNumber,
    claimType !== DEFAULT_CLAIM_TYPE && formatClaimType(claimType),
    rateCents === undefined ? translate(`units.${unit}`) : formatRate(billing),
    distanceM !== undefined && formatDistance(distanceM),
  ];
  return lines.filter(Boolean).join('\n');
}
