import { renderProse, renderSection, renderTag } from './elements';
import { html } from './html';
import { formatEdgeTime } from './sessionTimes';
import { formatZonedDateTime, listInvoiceDetails, translate } from './wording';

import { applyAmendments, listAmendments } from '@/domain/amendments';

// `void` has no value to show.
const FIELD_FORMATTERS = {
  startAt: (session) => formatEdgeTime(session, 'start'),
  endAt: (session) => formatEdgeTime(session, 'end'),
  serviceType: ({ serviceType }) => serviceType,
  notes: ({ notes }) => notes,
  invoice: ({ invoice }) => invoice && listInvoiceDetails(invoice).join('\n'),
};

function renderValue(labelKey, text) {
  return html`<div class="change">
    <p class="change-label muted">${translate(`amendments.${labelKey}`)}</p>
    ${renderProse(text || translate('amendments.empty'))}
  </div>`;
}

// The earlier value comes from the sealed record, because `oldValue` is only what the author saw.
function renderChange(session, amendments, index) {
  const { field } = amendments[index];
  const formatField = FIELD_FORMATTERS[field];
  if (!formatField) return null;
  const formatAfter = (count) =>
    formatField(applyAmendments({ ...session, amendments: amendments.slice(0, count) }));
  const isFirstChange = amendments.findIndex((other) => other.field === field) === index;
  return [
    renderValue(isFirstChange ? 'original' : 'previous', formatAfter(index)),
    renderValue('replacement', formatAfter(index + 1)),
  ];
}

function renderAmendment(session, amendments, index) {
  const { field, authorName, at, utcOffsetMin, reason, hash } = amendments[index];
  const isReceived = session.attestation?.amendmentHashes.includes(hash);
  return html`<div class="amendment">
    <p>
      <b>${index + 1}. ${translate([`amendments.fields.${field}`, 'amendments.fields.unknown'])}</b>
      <span class="muted"
        >· <bdi>${authorName}</bdi> · ${formatZonedDateTime(at, utcOffsetMin)}</span
      >
      ${!isReceived && renderTag('neutral', translate('notices.unreceived.heading'))}
    </p>
    ${renderValue('reason', reason)} ${renderChange(session, amendments, index)}
  </div>`;
}

export function renderAmendments(session) {
  const amendments = listAmendments(session);
  if (amendments.length === 0) return null;
  return renderSection(
    translate('amendments.heading'),
    amendments.map((_, index) => renderAmendment(session, amendments, index)),
  );
}
