import { chromium } from 'playwright-core';

import { findChromiumPath } from './chromium';

const POINTS_PER_INCH = 72;

function formatInches(points) {
  return `${points / POINTS_PER_INCH}in`;
}

/**
 * Prints HTML as Android's print service would, with margins only from the document's `@page` rule.
 * Chromium starts with the first document.
 */
export function createPdfPrinter() {
  let browserPromise = null;

  return {
    async printToPdf(html, { width, height }) {
      browserPromise ??= chromium.launch({
        executablePath: findChromiumPath(),
        handleSIGINT: false,
      });
      const browser = await browserPromise;
      const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
      try {
        await page.setContent(html);
        return await page.pdf({
          width: formatInches(width),
          height: formatInches(height),
          printBackground: true,
        });
      } finally {
        await page.close();
      }
    },

    async stop() {
      if (browserPromise) await (await browserPromise).close();
    },
  };
}
