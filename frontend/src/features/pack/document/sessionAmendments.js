import { renderProse, renderSection, renderTag } from './elements';
import { html } from './html';
import { formatEdgeTime } from './sessionTimes';
import { formatZonedDateTime, listInvoiceDetails, translate } from './wording';

import { listAmendmentChanges } from '@/domain/amendments';
import { describeBilling } from '@/locales/claimText';

// `void` has no value to show.
const FIELD_FORMATTERS = {
  startAt: (session) => formatEdgeTime(session, 'start'),
  endAt: (session) => formatEdgeTime(session, 'end'),
  serviceType: ({ serviceType }) => serviceType,
  notes: ({ notes }) => notes,
  billing: ({ billing }) => billing && describeBilling(billing),
  invoice: ({ invoice }) => invoice && listInvoiceDetails(invoice).join('\n'),
};

function renderValue(labelKey, text) {
  return html`<div class="change">
    <p class="change-label muted">${translate(`amendments.${labelKey}`)}</p>
    ${renderProse(text || translate('amendments.empty'))}
  </div>`;
}

function renderChange({ amendment, before, after, isFirstChange }) {
  const formatField = FIELD_FORMATTERS[amendment.field];
  if (!formatField) return null;
  return [
    renderValue(isFirstChange ? 'original' : 'previous', formatField(before)),
    renderValue('replacement', formatField(after)),
  ];
}

function renderAmendment(session, change, index) {
  const { field, authorName, at, utcOffsetMin, reason, hash } = change.amendment;
  const isReceived = session.attestation?.amendmentHashes.includes(hash);
  return html`<div class="amendment">
    <p>
      <b>${index + 1}. ${translate([`amendments.fields.${field}`, 'amendments.fields.unknown'])}</b>
      <span class="muted"
        >· <bdi>${authorName}</bdi> · ${formatZonedDateTime(at, utcOffsetMin)}</span
      >
      ${!isReceived && renderTag('neutral', translate('notices.unreceived.heading'))}
    </p>
    ${renderValue('reason', reason)} ${renderChange(change)}
  </div>`;
}

export function renderAmendments(session) {
  const changes = listAmendmentChanges(session);
  if (changes.length === 0) return null;
  return renderSection(
    translate('amendments.heading'),
    changes.map((change, index) => renderAmendment(session, change, index)),
  );
}
