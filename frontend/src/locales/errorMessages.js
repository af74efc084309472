/** Words an error for the user by its `code`. An unknown code gets the general message. */
export function getErrorMessage(t, error) {
  if (error.code === 'rate_limited') {
    return t('errors.rate_limited', { count: Math.ceil((error.retryAfterSeconds ?? 60) / 60) });
  }
  return t([`errors.${error.code}`, 'errors.unknown']);
}

/** Words the `syncErrorCode` of a record that the server refused, with what to do about it. */
export function getSyncErrorMessage(t, syncErrorCode) {
  return t([`sync.errors.${syncErrorCode}`, `errors.${syncErrorCode}`, 'sync.errors.unknown']);
}
