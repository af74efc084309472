const HTTP_OK = 200;
const COMMON_ERROR_CODES = { 401: 'invalid_token', 403: 'forbidden' };

/**
 * Runs a native `download({url, headers})` as the account. It discards an error's body, so the
 * error's code comes from the status alone; `errorCodes` maps the route's own statuses.
 */
export function sendDownload(api, download, { url, errorCodes }) {
  async function transfer(target) {
    try {
      await download(target);
      return { status: HTTP_OK };
    } catch (error) {
      if (!error.status) throw error;
      const code = errorCodes[error.status] ?? COMMON_ERROR_CODES[error.status];
      return { status: error.status, body: { code } };
    }
  }
  return api.send(transfer, { url, isExpected: () => true });
}
