import { readFile } from 'node:fs/promises';
import path from 'node:path';

// unpdf exports this file only to `import`, so `require.resolve` cannot find it.
const PDFJS_PATH = path.join(path.dirname(require.resolve('unpdf')), 'pdfjs.mjs');

// These two functions run in the browser, which has the canvas that pdf.js draws on.
async function loadPdf({ pdfjsSource, base64 }) {
  const moduleUrl = URL.createObjectURL(new Blob([pdfjsSource], { type: 'text/javascript' }));
  const { getDocument } = await import(moduleUrl);
  window.pdf = await getDocument({ data: atob(base64) }).promise;
}

async function decodeQrCode(pageNumber) {
  const pdfPage = await window.pdf.getPage(pageNumber);
  // 150 dots per inch, which an office scanner exceeds.
  const viewport = pdfPage.getViewport({ scale: 150 / 72 });
  const [width, height] = [viewport.width, viewport.height].map(Math.floor);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const canvasContext = canvas.getContext('2d');
  await pdfPage.render({ canvas, canvasContext, viewport }).promise;
  return window.jsQR(canvasContext.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Renders page `pageNumber` of a PDF in the blank browser `page`, and returns its QR code's text. */
export async function scanQrCode(page, bytes, pageNumber) {
  await page.addScriptTag({ path: require.resolve('jsqr') });
  await page.evaluate(loadPdf, {
    pdfjsSource: await readFile(PDFJS_PATH, 'utf8'),
    base64: Buffer.from(bytes).toString('base64'),
  });
  return page.evaluate(decodeQrCode, pageNumber);
}
