export const SECTORS = Object.freeze(['aged_care', 'ndis']);
export const FUNDING_TYPES = Object.freeze(['hcp', 'ndis', 'private']);

export function getDefaultFundingType(sector) {
  return sector === 'ndis' ? 'ndis' : 'hcp';
}
