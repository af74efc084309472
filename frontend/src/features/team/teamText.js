import { formatAbn } from '@/domain/identifiers';
import { formatDate, formatRange, preventWrapping } from '@/locales/format';

/** "11 – 17 January" or "29 Mar – 4 Apr". A week that ends in another year names that year. */
export function formatWeek({ fromDate, toDate }, today) {
  if (toDate.slice(0, 4) !== today.slice(0, 4)) {
    return formatRange(formatDate(fromDate, 'dayAndShortMonth'), formatDate(toDate));
  }
  if (fromDate.slice(0, 7) !== toDate.slice(0, 7)) {
    return formatRange(
      formatDate(fromDate, 'dayAndShortMonth'),
      formatDate(toDate, 'dayAndShortMonth'),
    );
  }
  return preventWrapping(formatRange(Number(fromDate.slice(8)), formatDate(toDate, 'dayAndMonth')));
}

/** A worker has no name until they finish signing up. */
export function getWorkerName(t, { name, email }) {
  return name ?? email ?? t('team.unnamedWorker');
}

export function describeAbn(t, { abn }) {
  return abn ? t('team.abn', { abn: formatAbn(abn) }) : t('team.noAbn');
}

export function describeInviter(t, { invitedByName: name, invitedByEmail: email }) {
  return t(name ? 'team.invitation.sender' : 'team.invitation.unnamedSender', { name, email });
}
