import { getButton } from './locators';

export function getSkeleton(page) {
  return page.getByRole('progressbar', { name: 'Loading' }).first();
}

/** Leaves requests to `url` unanswered. `page.unroute(url)` restores later ones. */
export function holdRequests(page, url) {
  return page.route(url, () => {});
}

/** Answers requests to `url` with a 503, or with the `status` and `code` given. */
export function failRequests(page, url, { status = 503, code = 'service_unavailable' } = {}) {
  return page.route(url, (route) =>
    route.fulfill({
      status,
      json: { code, message: code },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
}

// Runs in the page before the app does. Of several such scripts, the last one applies.
function interceptStoreReads({ outcome, keyPart }) {
  function wrapRead(read) {
    return (keys) => {
      if (![keys].flat().some((key) => key.includes(keyPart))) return read(keys);
      return outcome === 'hold' ? new Promise(() => {}) : Promise.reject(new Error('Read failed.'));
    };
  }

  Object.defineProperty(window, 'visitsealDev', {
    configurable: true,
    set(handle) {
      const store = handle.services.keyValueStore;
      store.getItem = wrapRead(store.getItem);
      store.multiGet = wrapRead(store.multiGet);
      Object.defineProperty(window, 'visitsealDev', { value: handle });
    },
  });
}

/**
 * Captures `<name>-loading` and `<name>-error`. For each, the app restarts with requests to `url`,
 * or reads of store keys that contain `keyPart`, held or failed, and `open` goes to the screen.
 * Store reads keep failing until the test ends or another `keyPart` is given.
 */
export async function captureLoadStates({ page, captureScreen }, name, { keyPart, url, open }) {
  async function restart(outcome, interceptRequests) {
    if (keyPart) await page.addInitScript(interceptStoreReads, { outcome, keyPart });
    if (url) await interceptRequests(page, url);
    await page.reload();
    await open?.();
  }

  await restart('hold', holdRequests);
  await getSkeleton(page).waitFor();
  await captureScreen(`${name}-loading`);

  await restart('fail', failRequests);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(`${name}-error`);
  if (url) await page.unroute(url);
}
