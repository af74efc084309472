/** "Shared by Priya Sharma, Banksia Supports" */
export function describeSharer(t, { sharedByName, providerName }) {
  const name = [sharedByName, providerName].filter(Boolean).join(', ');
  return name ? t('shared.sharedBy', { name }) : t('shared.sharedByUnknown');
}
