import { DEFAULT_CLAIM_TYPE } from './claimLine';
import { findSupportItem, listTimeBands, suggestSupportItem } from './supportItems';

// `summaries` are the account's sessions, newest first. Remembering from them, not from a separate
// store, keeps the rates on a new device.

function listPreviousClaims(session, claimType, summaries) {
  return summaries.filter(
    ({ id, clientId, claimLine }) =>
      claimLine?.claimType === claimType && clientId === session.clientId && id !== session.id,
  );
}

function isSimilarVisit(summary, session) {
  return (
    summary.serviceType === session.serviceType &&
    listTimeBands(summary)[0] === listTimeBands(session)[0]
  );
}

/**
 * The `unit` and `rateCents` last charged to the session's client for `itemNumber` and `claimType`.
 * Without an item number, the service type and band stand for the item. Either value can be absent.
 */
export function suggestRate(session, { itemNumber, claimType = DEFAULT_CLAIM_TYPE }, summaries) {
  const previous = listPreviousClaims(session, claimType, summaries).find(
    (summary) =>
      summary.claimLine.rateCents !== undefined &&
      summary.claimLine.itemNumber === itemNumber &&
      (itemNumber !== undefined || isSimilarVisit(summary, session)),
  );
  const { unit, rateCents } = previous?.claimLine ?? findSupportItem(itemNumber) ?? {};
  return { unit, rateCents };
}

function suggestItemNumber(session, summaries) {
  const previous = listPreviousClaims(session, DEFAULT_CLAIM_TYPE, summaries).find((summary) =>
    isSimilarVisit(summary, session),
  );
  // Only a typed item is repeated: a listed one may have been a public holiday's.
  const previousNumber = previous?.claimLine.itemNumber;
  if (previousNumber && !findSupportItem(previousNumber)) return previousNumber;
  return session.client.fundingType === 'ndis'
    ? suggestSupportItem(session)?.itemNumber
    : undefined;
}

/** The billing details to offer for an ended session that has none. */
export function suggestBilling(session, summaries) {
  const itemNumber = suggestItemNumber(session, summaries);
  const { unit = 'hour', rateCents } = suggestRate(session, { itemNumber }, summaries);
  return { itemNumber, unit, rateCents };
}
