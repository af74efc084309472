const MAX_LISTED_NAMES = 2;

/** The names of the selected `choices`. One that has since been removed is still counted. */
export function listSelectedNames(t, choices, selectedIds = []) {
  return selectedIds.map(
    (id) => choices.find((choice) => choice.id === id)?.name ?? t('export.filters.removedName'),
  );
}

/** "Kirra Walker, Thanh Nguyen and 3 more", or `textForAll` when there are no `names`. */
export function describeNames(t, names, textForAll) {
  if (names.length === 0) return textForAll;
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
  const count = names.length - MAX_LISTED_NAMES;
  return count > 0 ? t('export.filters.andMore', { names: listedNames, count }) : listedNames;
}

export function describeFundingType(t, fundingType) {
  return t(fundingType ? `common.fundingType.${fundingType}` : 'export.filters.allFundingTypes');
}
