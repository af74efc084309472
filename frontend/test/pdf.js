/** A one-page PDF, as a printer stub returns it. */
export async function createStubPdf() {
  // Required on use, so that the tests that print nothing do not load it.
  const { PDFDocument } = require('@cantoo/pdf-lib');
  const document = await PDFDocument.create();
  document.addPage().drawLine({ start: { x: 0, y: 0 }, end: { x: 1, y: 1 } });
  return document.save({ objectsPerTick: Infinity });
}
