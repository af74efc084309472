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
 * Formats an instant that has no stored offset of its own, such as a photo's. If the offset changed
 * during the session, the instant of the change is unknown, so the offset used is named.
 */
export function formatSessionInstant(instant, { startUtcOffsetMin, endUtcOffsetMin }) {
  const format = startUtcOffsetMin === endUtcOffsetMin ? formatDateTime : formatZonedDateTime;
  return format(instant, startUtcOffsetMin);
}

export function listInvoiceDetails({ invoiceNumber, amountCents, fileName }) {
  return [
    invoiceNumber && translate('session.invoiceNumber', { number: invoiceNumber }),
    amountCents != null && formatCents(amountCents),
    fileName,
  ].filter(Boolean);
}
