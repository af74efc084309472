/** Returns `record` without the fields that exist only on the device. */
export function omitSyncState({ syncState, syncErrorCode, ...record }) {
  return record;
}

export function markLocal(record) {
  return { ...omitSyncState(record), syncState: 'local' };
}

export function markSynced(record) {
  return { ...omitSyncState(record), syncState: 'synced' };
}

export function markFailed(record, syncErrorCode) {
  return { ...record, syncState: 'failed', syncErrorCode };
}

export function isSynced(record) {
  return record.syncState === 'synced';
}
