const RETRY_DELAYS_MS = Object.freeze([5_000, 30_000, 120_000, 600_000]);
export const EDIT_DELAY_MS = 1_000;
const IDLE_INTERVAL_MS = 600_000;

/** Decides when `runSync` runs, and never runs it twice at once. */
export function createSyncScheduler({ runSync, onProgress }) {
  let isStarted = false;
  let timer = null;
  let currentRun = null;
  let isRerunRequested = false;
  let hasWaitingEdit = false;
  let failureCount = 0;
  let rateLimitEndMs = 0;

  function scheduleRun(delayMs) {
    clearTimeout(timer);
    if (isStarted) timer = setTimeout(runNow, delayMs);
  }

  function handleSuccess() {
    failureCount = 0;
    scheduleRun(hasWaitingEdit ? EDIT_DELAY_MS : IDLE_INTERVAL_MS);
    onProgress({ errorCode: undefined, nextRetryAt: undefined });
  }

  function handleFailure(error) {
    const backoffMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)];
    const delayMs = error.retryAfterSeconds ? error.retryAfterSeconds * 1000 : backoffMs;
    if (error.retryAfterSeconds) rateLimitEndMs = performance.now() + delayMs;
    failureCount += 1;
    scheduleRun(delayMs);
    onProgress({
      errorCode: error.code ?? 'unknown',
      nextRetryAt: new Date(Date.now() + delayMs).toISOString(),
    });
  }

  async function runUntilSettled() {
    onProgress({ isSyncing: true });
    do {
      isRerunRequested = false;
      hasWaitingEdit = false;
      clearTimeout(timer);
      await runSync().then(handleSuccess, handleFailure);
    } while (isRerunRequested && !isRateLimited());
    currentRun = null;
    onProgress({ isSyncing: false });
  }

  function isRateLimited() {
    return performance.now() < rateLimitEndMs;
  }

  function runNow() {
    isRerunRequested = true;
    currentRun ??= runUntilSettled();
    return currentRun;
  }

  /** Skips and resets any backoff, but not a `Retry-After`. Resolves when the run ends. */
  async function requestRun() {
    if (isRateLimited()) return;
    failureCount = 0;
    await runNow();
  }

  /** An edit waits for the backoff, so that autosaves do not hammer a failing server. */
  function notifyEdit() {
    if (hasWaitingEdit) return;
    hasWaitingEdit = true;
    if (!currentRun && failureCount === 0) scheduleRun(EDIT_DELAY_MS);
  }

  function start() {
    isStarted = true;
  }

  function stop() {
    isStarted = false;
    isRerunRequested = false;
    clearTimeout(timer);
  }

  return { start, stop, requestRun, notifyEdit };
}
