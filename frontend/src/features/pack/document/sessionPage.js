import { renderFacts, renderMuted, renderProse, renderSection } from './elements';
import { html } from './html';
import { renderAmendments } from './sessionAmendments';
import { renderBilling } from './sessionBilling';
import { renderInvoice, renderPhotos, renderScore, renderSignature } from './sessionEvidence';
import { renderIntegrity } from './sessionIntegrity';
import { renderNotices } from './sessionNotices';
import { renderTimes } from './sessionTimes';
import { describeDuration, formatFundingType, translate } from './wording';

import { formatAbn } from '@/domain/identifiers';
import { getScoreBand } from '@/domain/proofScore';
import { formatNoShowKind } from '@/locales/claimText';
import { formatDate } from '@/locales/format';

const HASH_STATUS_TONES = { verified: 'success', mismatch: 'error' };

function renderStamp(tone, caption, value) {
  return html`<div class="stamp ${tone}">
    <p class="small">${caption}</p>
    <p class="strong">${value}</p>
  </div>`;
}

function renderMasthead({ number, summary, hashStatus }, sessionCount) {
  const { clientName, serviceType, localDate, proofScore, noShowKind } = summary;
  const band = translate(`session.bands.${getScoreBand(proofScore)}`);
  return html`<div class="masthead">
    <div class="masthead-title">
      <p class="label">${translate('session.position', { number, total: sessionCount })}</p>
      <h2>${clientName}</h2>
      <p><bdi>${serviceType}</bdi> · ${formatDate(localDate)} · ${describeDuration(summary)}</p>
    </div>
    ${noShowKind ? renderStamp('warning', translate('session.notDelivered'), formatNoShowKind(noShowKind)) : renderStamp('neutral', translate('session.score'), `${proofScore} ${band}`)}
    ${renderStamp(
      HASH_STATUS_TONES[hashStatus] ?? 'warning',
      translate('session.statusCaption'),
      translate(`session.status.${hashStatus}`),
    )}
  </div>`;
}

function renderClient({ name, fundingType, fundingRef }) {
  return renderFacts([
    [translate('session.name'), name],
    [translate('session.funding'), formatFundingType(fundingType)],
    [translate(`fundingRef.${fundingType}`), fundingRef],
  ]);
}

function renderWorker({ worker, visitingWorkerName }) {
  // A recipient records the session, so `worker` is the recipient, not the person who came.
  if (visitingWorkerName) {
    return renderFacts([
      [translate('session.name'), visitingWorkerName],
      [translate('session.recordedBy'), worker.name],
    ]);
  }
  return renderFacts([
    [translate('session.name'), worker.name],
    [translate('session.business'), worker.businessName],
    [translate('session.abn'), worker.abn && formatAbn(worker.abn)],
  ]);
}

function renderNotes(notes) {
  return notes.trim() ? renderProse(notes) : renderMuted(translate('session.noNotes'));
}

function renderRecord(entry, thumbnails, verificationBaseUrl) {
  const { session, amended } = entry;
  return html`<div class="columns">
      ${renderSection(translate('session.client'), renderClient(session.client))}
      ${renderSection(translate('session.worker'), renderWorker(session))}
    </div>
    ${renderTimes(entry)} ${renderBilling(entry.summary)}
    ${renderSection(translate('session.notes'), renderNotes(amended.notes))}
    ${renderPhotos(session, thumbnails)}
    <div class="columns">
      ${!session.noShow && renderSection(translate('session.signature'), renderSignature(session))}
      ${renderSection(translate('session.invoice'), renderInvoice(amended.invoice))}
      ${!session.noShow && renderSection(translate('session.score'), renderScore(session))}
    </div>
    ${renderAmendments(session)} ${renderIntegrity(entry, verificationBaseUrl)}`;
}

/** `thumbnails` has a data URI for each photo of the session, or `null` where it is missing. */
export function renderSessionPage(entry, thumbnails, { sessionCount, user }) {
  const heading = [renderMasthead(entry, sessionCount), renderNotices(entry)];
  try {
    return [heading, renderRecord(entry, thumbnails, user.verificationBaseUrl)];
  } catch (error) {
    // Tampering can leave a record invalid. The pack reports it and still prints the others.
    if (entry.hashStatus !== 'mismatch') throw error;
    const explanation = translate('session.unreadable', { id: entry.session.id });
    return [heading, html`<p class="section">${explanation}</p>`];
  }
}
