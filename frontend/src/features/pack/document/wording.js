import { formatAbn } from '@/domain/identifiers';
import { formatCents } from '@/domain/money';
import { formatOffsetTime } from '@/domain/time';
import { i18n } from '@/locales';
import { formatDateTime, formatDuration } from '@/locales/format';

/** Translates a key of `pack.json`. */
export const translate = i18n.getFixedT(null, null, 'pack');

export function formatFundingType(fundingType) {
  return i18n.t([`common.fundingType.${fundingType}`, 'pack.session.missingFundingType']);
}

/** "2 h 3 min", or "2 h booked" for the summary of a no-show. */
export function describeDuration({ durationMs, noShowKind }) {
  const time = formatDuration(durationMs);
  return noShowKind ? i18n.t('claims.noShow.booked', { time }) : time;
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
