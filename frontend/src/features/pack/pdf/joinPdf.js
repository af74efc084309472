import { grayscale, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import { PAGE_SETUP } from './pageSetup';

const FOOTER_RULE_Y = 50;
const FOOTER_FIRST_LINE_Y = 39;
const FOOTER_LINE_HEIGHT = 9.5;
const FOOTER_FONT_SIZE = 7;
const FOOTER_COLOR = grayscale(0.25);

function stampFooter(page, { heading, pageLabel, lines }, fonts) {
  const left = PAGE_SETUP.margins.left;
  const right = PAGE_SETUP.width - PAGE_SETUP.margins.right;
  const textStyle = { size: FOOTER_FONT_SIZE, color: FOOTER_COLOR, lineHeight: FOOTER_LINE_HEIGHT };
  const pageLabelX = right - fonts.bold.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE);

  page.drawLine({
    start: { x: left, y: FOOTER_RULE_Y },
    end: { x: right, y: FOOTER_RULE_Y },
    thickness: 0.5,
    color: FOOTER_COLOR,
  });
  page.setFont(fonts.bold);
  page.drawText(heading, { ...textStyle, x: left, y: FOOTER_FIRST_LINE_Y });
  page.drawText(pageLabel, { ...textStyle, x: pageLabelX, y: FOOTER_FIRST_LINE_Y });
  page.setFont(fonts.regular);
  page.drawText(lines.join('\n'), {
    ...textStyle,
    x: left,
    y: FOOTER_FIRST_LINE_Y - FOOTER_LINE_HEIGHT,
  });
}

/**
 * Joins `printedPdfs` and stamps a footer on every page; HTML footers repeat only on Android.
 * `getFooter(pageNumber, pageCount)` returns `{heading, pageLabel, lines}`. The standard fonts
 * encode WinAnsi only, so a footer must not contain users' text.
 */
export async function joinPdf(printedPdfs, { title, creator, language, getFooter }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setCreator(creator);
  pdf.setLanguage(language);

  for (const bytes of printedPdfs) {
    // By default pdf-lib yields with setTimeout, which costs React Native a frame each time.
    const source = await PDFDocument.load(bytes, { parseSpeed: Infinity });
    const pages = await pdf.copyPages(source, source.getPageIndices());
    pages.forEach((page) => pdf.addPage(page));
  }

  const fonts = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };
  pdf.getPages().forEach((page, index, pages) => {
    stampFooter(page, getFooter(index + 1, pages.length), fonts);
  });
  return pdf.save({ objectsPerTick: Infinity, useObjectStreams: false });
}
