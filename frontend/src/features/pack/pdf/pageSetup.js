/** A4 in points. The bottom margin leaves room for the footer that is stamped after printing. */
export const PAGE_SETUP = Object.freeze({
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 62, left: 40 },
});
