import { FUNDING_TYPES } from '@/domain/fundingTypes';
import { SCORE_BANDS } from '@/domain/proofScore';
import { HISTORY_STATUSES } from '@/domain/sessionFilters';

function buildOptions(t, textKey, values) {
  return values.map((value) => ({ value, label: t(`${textKey}.${value}`) }));
}

/**
 * Returns `{name, label, options}` for each multiple-choice filter, where `name` is its field in
 * the filters of `filterSummaries`. A group with a single option would filter nothing.
 */
export function listFilterGroups(t, clients) {
  const optionsByName = {
    clientIds: clients.map(({ id, name }) => ({ value: id, label: name })),
    fundingTypes: buildOptions(t, 'common.fundingType', FUNDING_TYPES),
    statuses: buildOptions(t, 'sessions.badges', HISTORY_STATUSES),
    bands: buildOptions(t, 'sessions.score.bands', SCORE_BANDS),
  };
  return Object.entries(optionsByName)
    .map(([name, options]) => ({ name, label: t(`history.filters.${name}`), options }))
    .filter(({ options }) => options.length > 1);
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
