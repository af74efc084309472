import { renderFilters } from './coverFilters';
import { renderFacts, renderMuted, renderSection } from './elements';
import { html } from './html';
import { listMarkedEntries, renderMarkTag } from './marks';
import { formatAbnLabel, formatZonedDateTime, translate } from './wording';

import { calculateClaimTotals } from '@/domain/claimLine';
import { formatCents } from '@/domain/money';
import { calculateTotals } from '@/domain/sessionSummary';
import { i18n } from '@/locales';
import { formatDuration } from '@/locales/format';
import { lightColors } from '@/theme/colors';

const MAX_LISTED_SESSION_NUMBERS = 12;

const BRAND_MARK = html`<svg class="mark" viewBox="212 180 600 660">
  <path
    fill="${lightColors.primary}"
    d="M488 205q24-18 48 0c62 46 134 76 202 80q32 2 32 34v207c0 158-104 250-244 302q-14 5-28 0c-140-52-244-144-244-302V319q0-32 32-34c68-4 140-34 202-80z"
  />
  <path
    fill="none"
    stroke="${lightColors.onPrimary}"
    stroke-width="62"
    stroke-linecap="round"
    stroke-linejoin="round"
    d="M402 514l78 78 146-156"
  />
</svg>`;

function renderPreparer({ user, preparedAt, utcOffsetMin }) {
  const lines = [user.name, user.businessName, user.abn && formatAbnLabel(user.abn)];
  return renderFacts([
    [translate('cover.preparedBy'), lines.filter(Boolean).map((line) => html`<p>${line}</p>`)],
    [translate('cover.preparedOn'), formatZonedDateTime(preparedAt, utcOffsetMin)],
  ]);
}

function renderTotals(entries) {
  const summaries = entries.map(({ summary }) => summary);
  const totals = calculateTotals(summaries);
  const { amountCents } = calculateClaimTotals(summaries);
  const verifiedCount = entries.filter(({ hashStatus }) => hashStatus === 'verified').length;
  const figures = {
    sessions: totals.sessionCount,
    hours: formatDuration(totals.durationMs),
    ...(amountCents !== null && { amount: formatCents(amountCents) }),
    averageScore: totals.averageScore ?? translate('cover.noScore'),
    verified: translate('cover.countOfTotal', { number: verifiedCount, total: entries.length }),
  };
  const cells = Object.entries(figures).map(
    ([key, figure]) =>
      html`<td>
        <p class="label">${translate(`cover.${key}`)}</p>
        <p class="figure">${figure}</p>
      </td>`,
  );
  return html`<table class="totals section">
    <tr>
      ${cells}
    </tr>
  </table>`;
}

function describeSessionNumbers(numbers) {
  const key = numbers.length > MAX_LISTED_SESSION_NUMBERS ? 'sessionCount' : 'sessionNumbers';
  return translate(`cover.${key}`, { count: numbers.length, numbers: numbers.join(', ') });
}

function renderExceptions(entries) {
  const rows = listMarkedEntries(entries).map(
    ({ mark, numbers }) =>
      html`<tr>
        <td width="16%">${renderMarkTag(mark)}</td>
        <td width="48%">${translate(`marks.${mark.key}.summary`)}</td>
        <td class="strong">${describeSessionNumbers(numbers)}</td>
      </tr>`,
  );
  if (rows.length === 0) return null;
  return renderSection(
    translate('cover.exceptionsHeading'),
    html`<table class="grid">
      ${rows}
    </table>`,
  );
}

function renderVerificationSteps(address) {
  const steps = ['scan', 'address', 'compare'].map(
    (step) => html`<li>${translate(`cover.verifySteps.${step}`, { address })}</li>`,
  );
  return html`<ol class="steps">
      ${steps}
    </ol>
    ${renderMuted(translate('cover.limits'))}`;
}

export function renderCover(entries, pack) {
  const { user, partLabel } = pack;
  const subtitle = [translate(`cover.tagline.${user.sector}`), partLabel].filter(Boolean);
  return html`<div class="cover">
    <div class="masthead">
      ${BRAND_MARK}
      <h2 class="masthead-title">${i18n.t('common.appName')}</h2>
      <p class="muted small">${translate('cover.confidential')}</p>
    </div>
    <div class="cover-title">
      <h1>${translate('title')}</h1>
      ${renderMuted(subtitle.join(' · '))}
    </div>
    <div class="columns">
      ${renderSection(translate('cover.preparedHeading'), renderPreparer(pack))}
      ${renderSection(translate('cover.filtersHeading'), renderFilters(entries, pack))}
    </div>
    ${renderTotals(entries)} ${renderExceptions(entries)}
    <div class="unbroken">
      ${renderSection(
        translate('cover.verifyHeading'),
        renderVerificationSteps(user.verificationBaseUrl),
      )}
      ${renderSection(
        translate('cover.scoreHeading'),
        renderMuted(translate('cover.scoreExplanation')),
      )}
    </div>
  </div>`;
}
