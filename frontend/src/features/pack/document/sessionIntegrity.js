import { renderFacts } from './elements';
import { html } from './html';
import { renderQrCode } from './qrCode';
import { formatZonedDateTime, translate } from './wording';

export function renderIntegrity({ number, session }, verificationBaseUrl) {
  const { id, contentHash, finalisedAt, endUtcOffsetMin, attestation } = session;
  const verificationUrl = `${verificationBaseUrl}/verify/${id}/${contentHash}`;
  const received = attestation
    ? formatZonedDateTime(attestation.receivedAt, endUtcOffsetMin)
    : translate('notices.unreceived.heading');
  return html`<div class="integrity">
    <a href="${verificationUrl}">${renderQrCode(verificationUrl)}</a>
    <div class="small">
      <p class="integrity-heading">${translate('integrity.heading', { number })}</p>
      ${renderFacts([
        [translate('integrity.finalised'), formatZonedDateTime(finalisedAt, endUtcOffsetMin)],
        [translate('integrity.received'), received],
        [translate('integrity.sessionId'), html`<p class="hash">${id}</p>`],
        [translate('integrity.contentHash'), html`<p class="hash">${contentHash}</p>`],
      ])}
    </div>
  </div>`;
}
