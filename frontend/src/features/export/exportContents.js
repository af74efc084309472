import { FUNDING_TYPES, getDefaultFundingType } from '@/domain/fundingTypes';

/** The funding types that contradict the pack footer of `sector`. Either footer suits `private`. */
export function listOtherSectorFundingTypes(sector) {
  return FUNDING_TYPES.filter((type) => ![getDefaultFundingType(sector), 'private'].includes(type));
}

/** The server adds the profile, the clients and open sessions to an archive of this filter. */
function selectsWholeAccount({ scope, fromDate, toDate, fundingType, clientIds = [] }) {
  return scope === 'own' && !fromDate && !toDate && !fundingType && clientIds.length === 0;
}

/** Works out what an export of `format` (`pdf` or `archive`) makes of `counts`, a SessionCounts. */
export function getExportContents(counts, { filter, format }) {
  const isPdf = format === 'pdf';
  const hasAccountData = !isPdf && selectsWholeAccount(filter);
  return {
    ...counts[format],
    isEmpty: counts[format].includedCount === 0 && !hasAccountData,
    hasAccountData,
    unfinalisedCount: hasAccountData ? 0 : counts.unfinalisedCount,
    otherSectorCount: isPdf ? counts.otherSectorCount : 0,
    unsyncedSummaries: counts.unsyncedSummaries,
  };
}
