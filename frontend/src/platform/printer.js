import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

// Concurrent prints hang on Android, so each job waits for the previous one to settle.
let previousJob = Promise.resolve();

/**
 * @param {string} html Images must be data URIs, since iOS omits `file://` images. It must repeat
 *   the margins in an `@page` rule: Android reads only that, and iOS only `page.margins`.
 * @param {{width: number, height: number, margins: object}} page In points.
 * @returns {Promise<Uint8Array>}
 */
function printToPdf(html, page) {
  const job = previousJob.then(() => renderPdf(html, page));
  previousJob = job.then(ignoreOutcome, ignoreOutcome);
  return job;
}

function ignoreOutcome() {}

async function renderPdf(html, { width, height, margins }) {
  // Without textZoom, Android scales the text by the system font size.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const printer = { printToPdf };
