import { renderMuted, renderSection } from './elements';
import { html } from './html';
import { formatSessionInstant, listInvoiceDetails, translate } from './wording';

import { getScoreBreakdown } from '@/domain/proofScore';
import { cropSignature } from '@/domain/signature';

// The size in CSS pixels at which a signature prints.
const SIGNATURE_BOX = { width: 200, height: 60, strokeWidth: 1.5 };

export function renderPhotos(session, thumbnails) {
  if (session.photos.length === 0) return null;
  const figures = session.photos.map((photo, index) => {
    const picture = thumbnails[index]
      ? html`<img src="${thumbnails[index]}" alt="" />`
      : html`<p class="placeholder muted small">
          ${translate('session.photoMissing', { number: index + 1 })}
        </p>`;
    return html`<div class="photo">
      ${picture}
      <p class="timestamp">${formatSessionInstant(session, photo.takenAt, photo.utcOffsetMin)}</p>
    </div>`;
  });
  const heading = translate('session.photos', { total: figures.length });
  return renderSection(heading, html`<div class="photos">${figures}</div>`);
}

function renderDrawing(svgPath) {
  const { viewBox, strokeWidth } = cropSignature(svgPath, SIGNATURE_BOX);
  return html`<svg class="signature" viewBox="${viewBox}" preserveAspectRatio="xMinYMid">
    <path d="${svgPath}" stroke-width="${strokeWidth}" />
  </svg>`;
}

export function renderSignature(session) {
  const { signature, unsignedReason } = session;
  if (!signature) {
    return html`${renderMuted(translate('session.notSigned'))}
    ${unsignedReason && html`<p>${unsignedReason}</p>`}`;
  }
  return html`${renderDrawing(signature.svgPath)}
    <p class="strong">${signature.signerName}</p>
    <p class="muted small">
      ${translate(`session.signerRoles.${signature.signerRole}`)} ·
      ${formatSessionInstant(session, signature.signedAt, signature.utcOffsetMin)}
    </p>`;
}

export function renderInvoice(invoice) {
  if (!invoice) return renderMuted(translate('session.noInvoice'));
  return html`${listInvoiceDetails(invoice).map((detail) => html`<p>${detail}</p>`)}
    <p class="muted small">${translate('session.invoiceHash')}</p>
    <p class="hash muted">${invoice.storageKey}</p>`;
}

function renderScoreRow(label, points, maxPoints, className) {
  return html`<tr class="${className}">
    <td>${label}</td>
    <td class="number">${translate('session.points', { points, maxPoints })}</td>
  </tr>`;
}

export function renderScore(session) {
  const rows = getScoreBreakdown(session).map(({ key, points, maxPoints }) =>
    renderScoreRow(translate(`session.scoreItems.${key}`), points, maxPoints),
  );
  return html`<table class="score">
    ${rows} ${renderScoreRow(translate('session.scoreTotal'), session.proofScore, 100, 'total')}
  </table>`;
}
