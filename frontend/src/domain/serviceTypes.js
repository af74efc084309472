// These names are stored and hashed as they are, so they are not translated.
const SERVICE_TYPES_BY_SECTOR = Object.freeze({
  aged_care: [
    'Personal care',
    'Domestic assistance',
    'Social support',
    'Meals',
    'Transport',
    'Respite',
    'Home maintenance',
    'Nursing',
    'Allied health',
  ],
  ndis: [
    'Self-care',
    'Community access',
    'Sleepover',
    'Cleaning',
    'Yard maintenance',
    'Domestic activities',
    'Transport',
  ],
});

/** The listed types of a sector. Any other text is a typed "Other" type. */
export function listServiceTypes(sector) {
  return SERVICE_TYPES_BY_SECTOR[sector];
}
