import { html } from './html';
import { STYLES } from './styles';

/** Wraps `sheets`, which each start a new page, in a document that loads nothing from outside. */
export function renderDocument(sheets) {
  return String(
    html`<!DOCTYPE html>
      <html lang="en-AU">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="format-detection" content="telephone=no" />
          <style>
            ${STYLES}
          </style>
        </head>
        <body>
          ${sheets.map((sheet) => html`<section class="sheet">${sheet}</section>`)}
        </body>
      </html>`,
  );
}

export function renderSection(heading, content) {
  return html`<div class="section">
    <h3>${heading}</h3>
    ${content}
  </div>`;
}

/** Renders `[label, value]` pairs, leaving out those without a value. */
export function renderFacts(facts) {
  const rows = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
    );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

/** Keeps the line breaks of `text`, but shortens runs of blank lines, which would print blank pages. */
export function renderProse(text) {
  return html`<p class="prose">${text.trim().replace(/\n\s*\n/g, '\n\n')}</p>`;
}

export function renderMuted(text) {
  return html`<p class="muted">${text}</p>`;
}

export function renderTag(tone, label) {
  return html`<span class="tag ${tone}">${label}</span> `;
}
