import { renderFacts, renderSection, renderTag } from './elements';
import { html } from './html';
import { formatZonedDateTime, translate } from './wording';

import { listLocationEdges } from '@/domain/entryMode';
import { formatCoordinate, getFix, SESSION_EDGES } from '@/domain/locationFix';
import { formatTime } from '@/locales/format';

function renderLocation(session, edge) {
  const fix = getFix(session, edge);
  if (!fix) {
    const cause = session[`${edge}LocationError`];
    return html`<p>${translate('session.noLocation')}</p>
      <p class="muted small">${cause && translate(`session.locationErrors.${cause}`)}</p>`;
  }
  const accuracy = translate(fix.accuracyM === null ? 'session.noAccuracy' : 'session.accuracy', {
    metres: fix.accuracyM,
    time: formatTime(fix.fixAt, session[`${edge}UtcOffsetMin`]),
  });
  return html`<p>
      ${formatCoordinate(fix.lat)}, ${formatCoordinate(fix.lng)}
      ${fix.isMocked && renderTag('warning', translate('session.mockLocation'))}
    </p>
    <p class="muted small">${accuracy}</p>`;
}

export function formatEdgeTime(session, edge) {
  return formatZonedDateTime(session[`${edge}At`], session[`${edge}UtcOffsetMin`]);
}

function renderEdge({ session, amended }, edge) {
  const time = formatEdgeTime(amended, edge);
  const originalTime = formatEdgeTime(session, edge);
  const isAmended = time !== originalTime;
  return renderSection(
    translate(`session.${edge}`, { context: session.noShow && 'noShow' }),
    renderFacts([
      [
        translate('session.time'),
        html`<p class="strong">${time}</p>
          <p class="muted small">
            ${isAmended ? translate('session.originally', { value: originalTime }) : session.timeZone}
          </p>`,
      ],
      [
        translate('session.location'),
        listLocationEdges(session).includes(edge) && renderLocation(session, edge),
      ],
    ]),
  );
}

export function renderTimes(entry) {
  return html`<div class="columns">${SESSION_EDGES.map((edge) => renderEdge(entry, edge))}</div>`;
}
