import { writeFile } from 'node:fs/promises';

import { expect, test as baseTest } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';

import { createPdfPrinter } from '../dev/stack/pdfPrinter';

import { scanQrCode } from './support/renderedPdf';
import { printSamplePack, SAMPLE_PACKS } from './support/samplePacks';
import { createSampleThumbnail } from './support/samplePhotos';

// In points from the bottom left of an A4 page: the margins, with 1 point for rounding.
const TEXT_AREA = { left: 39, right: 557, top: 802 };
const FOOTER_TOP = 50;
const FOOTER_REFERENCES = { aged_care: '(SIRS)', ndis: 'NDIA audit format and plan-manager' };

async function readPages(bytes) {
  const pdf = await getDocumentProxy(bytes.slice());
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const runs = items.map(({ str, width, transform: [, , , , x, y] }) => ({ str, width, x, y }));
    const joinRuns = (isIncluded) =>
      runs
        .filter(isIncluded)
        .map(({ str }) => str)
        .join('');
    pages.push({
      runs: runs.filter(({ str }) => str.trim()),
      body: joinRuns(({ y }) => y > FOOTER_TOP),
      footer: joinRuns(({ y }) => y <= FOOTER_TOP),
    });
  }
  return pages;
}

function isOutsideMargins({ x, y, width }) {
  return x < TEXT_AREA.left || x + width > TEXT_AREA.right || y > TEXT_AREA.top;
}

const removeSpaces = (text) => text.replace(/\s/g, '');

const test = baseTest.extend({
  /** Prints a sample, and saves the PDF in the test's output directory. */
  async printPack({ page }, provide, testInfo) {
    const printer = createPdfPrinter();
    const getThumbnail = (photo, maxSidePx) => createSampleThumbnail(page, photo, maxSidePx);
    await provide(async (sample) => {
      const { bytes } = await printSamplePack(sample, { printer, getThumbnail });
      await writeFile(testInfo.outputPath('pack.pdf'), bytes);
      return { bytes, pages: await readPages(bytes) };
    });
    await printer.stop();
  },
});

for (const [name, buildSample] of Object.entries(SAMPLE_PACKS)) {
  test(`a pack with ${name} fills every page within the margins`, async ({ printPack }) => {
    const sample = buildSample();

    const { pages } = await printPack(sample);

    for (const [index, { runs, body, footer }] of pages.entries()) {
      expect(body).not.toBe('');
      expect(runs.filter(isOutsideMargins)).toEqual([]);
      expect(footer).toContain(`Page ${index + 1} of ${pages.length}`);
      expect(footer).toContain(FOOTER_REFERENCES[sample.sector ?? 'ndis']);
    }
  });
}

test('notes that run over several pages lose no text', async ({ printPack }) => {
  const sample = SAMPLE_PACKS['10,000-character notes']();

  const { pages } = await printPack(sample);

  const text = pages.map(({ body }) => body).join('');
  expect(removeSpaces(text)).toContain(removeSpaces(sample.sessions[0].notes));
});

test('markup, Vietnamese and emoji print as typed', async ({ printPack }) => {
  const { pages } = await printPack(SAMPLE_PACKS['markup, other scripts and unbroken words']());

  const text = removeSpaces(pages.map(({ body }) => body).join(''));
  expect(text).toContain('<script>alert(1)</script>');
  expect(text).toContain(removeSpaces('Hôm nay bà ăn hết bữa trưa 😊'));
});

test("the QR code on a rendered page holds the session's address", async ({ printPack, page }) => {
  const sample = SAMPLE_PACKS['one session']();
  const [{ id, contentHash }] = sample.sessions;

  const { bytes } = await printPack(sample);

  expect(await scanQrCode(page, bytes, 2)).toBe(
    `https://visitseal.example.com/verify/${id}/${contentHash}`,
  );
});
