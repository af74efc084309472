import { formatAbn } from '@/domain/identifiers';
import { formatCents } from '@/domain/money';
import { formatOffsetTime } from '@/domain/time';
import { i18n } from '@/locales';
import { formatDateTime } from '@/locales/format';

/** Translates a key of `pack.json`. */
export const translate = i18n.getFixedT(null, null, 'pack');

export function formatFundingType(fundingType) {
  return i18n.t([`common.fundingType.${fundingType}`, 'pack.session.missingFundingType']);
}

export function formatAbnLabel(abn) {
  return translate('abn', { abn: formatAbn(abn) });
}

/** Returns "12 Jan 2027, 9:00 am (UTC+11:00)". */
export function formatZonedDateTime(instant, utcOffsetMin) {
  const offset = formatOffsetTime(instant, utcOffsetMin).slice(-'+00:00'.length);
  return `${formatDateTime(instant, utcOffsetMin)} (UTC${offset})`;
}

/**
 * Formats the time of a photo or signature. If the offset changed during the session, an hour may
 * have occurred twice, so the offset is named.
 */
export function formatSessionInstant(session, instant, utcOffsetMin = session.startUtcOffsetMin) {
  const hasOneOffset = session.startUtcOffsetMin === session.endUtcOffsetMin;
  return (hasOneOffset ? formatDateTime : formatZonedDateTime)(instant, utcOffsetMin);
}

export function listInvoiceDetails({ invoiceNumber, amountCents, fileName }) {
  return [
    invoiceNumber && translate('session.invoiceNumber', { number: invoiceNumber }),
    amountCents != null && formatCents(amountCents),
    fileName,
  ].filter(Boolean);
}
