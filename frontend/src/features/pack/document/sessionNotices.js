import { html } from './html';
import { listMarks } from './marks';
import { translate } from './wording';

import { listFlags } from '@/domain/flags';

function listDetails(markKey, { session, hashStatus }) {
  if (markKey === 'flagged') {
    // A newer server can attest a flag that this version has no wording for.
    return listFlags(session).map((flag) =>
      translate([`notices.flags.${flag}`, 'notices.flags.unknown']),
    );
  }
  return [translate(`notices.${markKey}.detail`, { context: hashStatus })];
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
