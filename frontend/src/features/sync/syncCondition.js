/** Names the one fact about sync that the user most needs to know. */
export function getSyncCondition(status, needsSignIn) {
  const { isOnline, isSyncing, errorCode, restore, unsyncedCount, failedCount } = status;
  if (!isOnline) return 'offline';
  if (needsSignIn) return 'signedOut';
  if (isSyncing) return 'syncing';
  if (errorCode) return 'interrupted';
  if (failedCount > 0) return 'failed';
  if (unsyncedCount > 0 || restore) return 'syncing';
  return status.damagedCount > 0 ? 'damaged' : 'synced';
}
