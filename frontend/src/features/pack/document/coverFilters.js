import { renderFacts } from './elements';
import { html } from './html';
import { formatFundingType, translate } from './wording';

import { formatDate } from '@/locales/format';

const MAX_LISTED_NAMES = 4;

function describeDates({ fromDate, toDate }) {
  const dates = { from: fromDate && formatDate(fromDate), to: toDate && formatDate(toDate) };
  if (fromDate && toDate) return fromDate === toDate ? dates.from : translate('range', dates);
  if (fromDate) return translate('cover.fromDate', dates);
  return translate(toDate ? 'cover.toDate' : 'cover.allDates', dates);
}

function renderNames(names) {
  if (names.length === 0) return null;
  const listedNames = names.slice(0, MAX_LISTED_NAMES);
  const otherCount = names.length - listedNames.length;
  if (otherCount > 0) listedNames.push(translate('cover.otherNames', { count: otherCount }));
  return listedNames.map((name) => html`<p>${name}</p>`);
}

function describePart(entries, sessionCount) {
  return translate('cover.partRange', {
    first: entries[0].number,
    last: entries[entries.length - 1].number,
    total: sessionCount,
  });
}

/** States how the sessions were chosen, so that a reader knows what the pack leaves out. */
export function renderFilters(entries, { filter, partLabel, sessionCount }) {
  const { clientNames = [], workerNames = [], fundingType, sessionIds = [] } = filter;
  const scope = translate(sessionIds.length > 0 ? 'cover.selectedSession' : 'cover.finalisedOnly');
  return renderFacts([
    [translate('cover.dates'), describeDates(filter)],
    [translate('cover.clients'), renderNames(clientNames) ?? translate('cover.allClients')],
    [translate('cover.workers'), renderNames(workerNames)],
    [
      translate('cover.funding'),
      fundingType ? formatFundingType(fundingType) : translate('cover.allFunding'),
    ],
    [translate('cover.includes'), scope],
    [partLabel, partLabel && describePart(entries, sessionCount)],
  ]);
}
