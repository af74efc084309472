import { buffer } from 'node:stream/consumers';

import { extractText } from 'unpdf';

import { receiveSignInCode } from '../../dev/seed/apiClient';
import { SIGNATURE_STROKES } from '../../dev/seed/evidenceFiles';

import { normaliseEmail } from '@/domain/credentials';

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
const SIGNATURE_CANVAS = { width: 320, height: 180 };

/** Makes `page` a phone that talks to `stack`, and returns its controls. */
export async function connectDevice(page, stack) {
  const { apiUrl, devToolsUrl, mailSink } = stack;
  const uncaughtErrors = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
  await page.addInitScript(
    (addresses) => {
      window.visitsealAddresses = addresses;
    },
    { apiUrl, devToolsUrl },
  );
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(devToolsUrl);

  async function submitEmail(email) {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
  }

  /** Sends the sign-in form and returns the emailed code. */
  function requestCode(email) {
    return receiveSignInCode(mailSink, normaliseEmail(email), () => submitEmail(email));
  }

  const codeField = page.getByRole('textbox', { name: 'Code' });

  // The form submits itself at the sixth digit.
  const enterCode = (code) => codeField.fill(code);

  /** Runs `action` and returns the file that it hands to the share sheet. */
  async function captureSharedFile(action) {
    const [download] = await Promise.all([
      page.waitForEvent('download', { timeout: 60_000 }),
      action(),
    ]);
    const bytes = await buffer(await download.createReadStream());
    return { fileName: download.suggestedFilename(), bytes };
  }

  /** Calls a method of the app's key-value store, such as `getAllKeys` or `setItem`. */
  function callStore(...call) {
    return page.evaluate(
      ([method, ...values]) => window.visitsealDev.services.keyValueStore[method](...values),
      call,
    );
  }

  return {
    page,
    uncaughtErrors,
    submitEmail,
    requestCode,
    enterCode,
    captureSharedFile,
    callStore,

    async signIn(email) {
      await enterCode(await requestCode(email));
      await codeField.waitFor({ state: 'hidden' });
    },

    /** Takes the settings of dev/browser/deviceSettings.js. */
    updateSettings: (changes) =>
      page.evaluate((settings) => window.visitsealDev.updateDeviceSettings(settings), changes),

    /** Every key and value of the app's key-value store, as one text. */
    readStoreText: async () =>
      JSON.stringify(await callStore('multiGet', await callStore('getAllKeys'))),

    /** Returns the stored record of session `id`, with its store key. */
    async readStoredSession(id) {
      const keys = await callStore('getAllKeys');
      const key = keys.find((candidate) => candidate.endsWith(`/session/${id}`));
      return { key, record: JSON.parse(await callStore('getItem', key)) };
    },

    /** As captureSharedFile, with each page's text in `pages` and all of it in `text`. */
    async captureSharedPdf(action) {
      const file = await captureSharedFile(action);
      const { text } = await extractText(new Uint8Array(file.bytes));
      const pages = text.map((pageText) => pageText.replace(/\s+/g, ' '));
      return { ...file, pages, text: pages.join(' ') };
    },

    /** Runs `action` and answers the document picker with `{name, mimeType, buffer}`. */
    async pickFile(action, file) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
      await fileChooser.setFiles(file);
    },

    async drawSignature(strokeCount = SIGNATURE_STROKES.length) {
      const pad = page.getByTestId('signature-pad');
      await pad.hover();
      const { x: left, y: top, width, height } = await pad.boundingBox();
      const scale = Math.min(width / SIGNATURE_CANVAS.width, height / SIGNATURE_CANVAS.height);
      const moveTo = ({ x, y }) => page.mouse.move(left + x * scale, top + y * scale);
      for (const [firstPoint, ...points] of SIGNATURE_STROKES.slice(0, strokeCount)) {
        await moveTo(firstPoint);
        await page.mouse.down();
        for (const point of points) await moveTo(point);
        await page.mouse.up();
      }
    },
  };
}
