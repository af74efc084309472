export const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 60_000;
const ADAPTER_ERROR_CODES = ['denied', 'services_off'];

async function readFix(location) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
  });
  try {
    return await Promise.race([location.getCurrentFix(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Resolves with `{fix}` or `{errorCode}`, and never rejects. The time that the user spends on the
 * permission prompt does not count towards the timeout.
 */
export async function requestFix(location) {
  try {
    if (!(await location.requestPermission())) return { errorCode: 'denied' };
    const fix = await readFix(location);
    const isFresh = fix !== null && Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS;
    return isFresh ? { fix } : { errorCode: 'timeout' };
  } catch (error) {
    return { errorCode: ADAPTER_ERROR_CODES.includes(error.code) ? error.code : 'unavailable' };
  }
}
