import { getDefaultFundingType } from '@/domain/fundingTypes';
import { calculateTotals } from '@/domain/sessionSummary';

// Only the record store adds `syncState`; a summary without one came from the server.
function isUnsynced({ syncState = 'synced' }) {
  return syncState !== 'synced';
}

// Either footer suits privately funded care.
function contradictsFooter({ fundingType }, sector) {
  return fundingType !== 'private' && fundingType !== getDefaultFundingType(sector);
}

/** The server adds the profile, the clients and open sessions to an archive of this filter. */
function selectsWholeAccount({ scope, fromDate, toDate, fundingType, clientIds = [] }) {
  return scope === 'own' && !fromDate && !toDate && !fundingType && clientIds.length === 0;
}

/** Works out what an export of `format` (`pdf` or `archive`) makes of the matching `summaries`. */
export function getExportContents(summaries, { filter, format, sector }) {
  const finalised = summaries.filter(({ status }) => status === 'finalised');
  const isPdf = format === 'pdf';
  const included = isPdf ? finalised : finalised.filter((summary) => !isUnsynced(summary));
  const otherSector = included.filter((summary) => contradictsFooter(summary, sector));
  const hasAccountData = !isPdf && selectsWholeAccount(filter);
  return {
    isEmpty: included.length === 0 && !hasAccountData,
    hasAccountData,
    includedCount: included.length,
    totals: calculateTotals(included),
    unfinalisedCount: hasAccountData ? 0 : summaries.length - finalised.length,
    voidedCount: included.filter(({ isVoided }) => isVoided).length,
    noShowCount: included.filter(({ noShowKind, isVoided }) => noShowKind && !isVoided).length,
    otherSectorCount: isPdf ? otherSector.length : 0,
    unsyncedSummaries: finalised.filter(isUnsynced),
  };
}
