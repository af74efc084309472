import { html } from './html';
import { listMarks } from './marks';
import { formatZonedDateTime, translate } from './wording';

import { getManualEntry } from '@/domain/entryMode';
import { listFlags } from '@/domain/flags';
import { i18n } from '@/locales';

const MANUAL_ENTRY_MARKS = ['noShow', 'lateCancellation', 'enteredLater'];

function describeManualEntry(session) {
  const { reason, recordedAt } = getManualEntry(session);
  return translate('notices.recorded', {
    dateTime: formatZonedDateTime(recordedAt, session.startUtcOffsetMin),
    reason: session.noShow ? i18n.t(`claims.noShow.reasons.${reason}`) : reason,
  });
}

function listDetails(markKey, { session, hashStatus }) {
  if (markKey === 'flagged') {
    // A newer server can attest a flag that this version has no wording for.
    return listFlags(session).map((flag) =>
      translate([`notices.flags.${flag}`, 'notices.flags.unknown']),
    );
  }
  const detail = translate(`notices.${markKey}.detail`, { context: hashStatus });
  // Tampering can leave `recordedAt` unreadable.
  const hasEntryDetails = MANUAL_ENTRY_MARKS.includes(markKey) && hashStatus !== 'mismatch';
  return hasEntryDetails ? [detail, describeManualEntry(session)] : [detail];
}

export function renderNotices(entry) {
  // A missing photo has its own placeholder.
  const marks = listMarks(entry).filter(({ key }) => key !== 'photoMissing');
  return marks.map(
    ({ key, tone }) =>
      html`<div class="notice ${tone}">
        <p class="strong">${translate(`notices.${key}.heading`)}</p>
        ${listDetails(key, entry).map((detail) => html`<p class="small">${detail}</p>`)}
      </div>`,
  );
}
