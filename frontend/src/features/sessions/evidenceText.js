import { formatCents } from '@/domain/money';
import { formatDateTime, formatFileSize, formatTime } from '@/locales/format';

/** "9:24 am". A photo or signature without its own `utcOffsetMin` takes the session's at its start. */
export function formatEvidenceTime(session, instant, utcOffsetMin = session.startUtcOffsetMin) {
  return formatTime(instant, utcOffsetMin);
}

/** "11 Jan 2027, 9:24 am", with the offset of `formatEvidenceTime`. */
export function formatEvidenceDateTime(session, instant, utcOffsetMin = session.startUtcOffsetMin) {
  return formatDateTime(instant, utcOffsetMin);
}

/** "PDF, 52 KB" */
export function describeInvoiceFile(t, { mime, sizeBytes }) {
  return `${t(`evidence.invoice.types.${mime}`)}, ${formatFileSize(sizeBytes)}`;
}

/** "No. INV-1042, $147.16". Empty when neither was entered. */
export function describeInvoiceDetails(t, { invoiceNumber, amountCents }) {
  return [
    invoiceNumber && t('evidence.invoice.numbered', { invoiceNumber }),
    amountCents != null && formatCents(amountCents),
  ]
    .filter(Boolean)
    .join(', ');
}
