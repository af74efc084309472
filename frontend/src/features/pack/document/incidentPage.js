import { renderMuted, renderProse, renderSection, renderTag } from './elements';
import { html } from './html';
import { formatZonedDateTime, translate } from './wording';

import { i18n } from '@/locales';
import { listIncidentFields } from '@/locales/incidentText';

const STATUS_TONES = { verified: 'success', mismatch: 'error' };

function renderField({ label, value }) {
  return html`<div class="change">
    <p class="change-label muted">${label}</p>
    ${renderProse(value)}
  </div>`;
}

function renderRecord({ record, hashStatus }) {
  const occurred = {
    label: i18n.t('incidents.pack.occurred'),
    value: formatZonedDateTime(record.occurredAt, record.occurredUtcOffsetMin),
  };
  return renderSection(
    i18n.t(record.parentId ? 'incidents.updateTitle' : 'incidents.title'),
    html`<p>
        ${renderTag(STATUS_TONES[hashStatus] ?? 'warning', translate(`session.status.${hashStatus}`))}
        ${!record.attestation && renderTag('neutral', translate('notices.unreceived.heading'))}
      </p>
      <div class="incident">
        ${[occurred, ...listIncidentFields(i18n.t, record)].map(renderField)}
      </div>`,
  );
}

/** The sheet that follows a session's page. Each of `records` is `{record, hashStatus}`. */
export function renderIncidentPage({ number, summary }, records, { sessionCount }) {
  return html`<div class="masthead">
      <div class="masthead-title">
        <p class="label">${translate('session.position', { number, total: sessionCount })}</p>
        <h2>${i18n.t('incidents.pack.heading', { clientName: summary.clientName })}</h2>
        ${renderMuted(i18n.t('incidents.pack.notice'))}
      </div>
    </div>
    ${records.map(renderRecord)}`;
}
