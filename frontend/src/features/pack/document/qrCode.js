import { encode } from 'uqr';

import { html } from './html';

// Any mask is valid, and scoring all eight to pick one takes five times as long.
const QR_OPTIONS = { ecc: 'M', maskPattern: 2, border: 4 };

function buildRowPath(modules, rowIndex) {
  const darkRuns = [...modules.map(Number).join('').matchAll(/1+/g)];
  return darkRuns.map((run) => `M${run.index} ${rowIndex + 0.5}h${run[0].length}`).join('');
}

/** Draws `text` as a vector QR code with one stroke per run of dark modules. */
export function renderQrCode(text) {
  const { data, size } = encode(text, QR_OPTIONS);
  return html`<svg class="qr-code" viewBox="0 0 ${size} ${size}">
    <path d="${data.map(buildRowPath)}" stroke="#000" />
  </svg>`;
}
