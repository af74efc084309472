/** Words an error for the user by its `code`. An unknown code gets the general message. */
export function getErrorMessage(t, error) {
  if (error.code === 'rate_limited') {
    return t('errors.rate_limited', { count: Math.ceil((error.retryAfterSeconds ?? 60) / 60) });
  }
  return t([`errors.${error.code}`, 'errors.unknown']);
}
