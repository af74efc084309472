import { DomainError } from './errors';
import { MAX_LENGTH, MIN_SIGNATURE_STROKE_COUNT } from './limits';

export const SIGNER_ROLES = Object.freeze(['client', 'representative']);

const SAMPLING_STEPS = [1, 2, 4, 8, 16, 32, 64];

function isLine(stroke) {
  return stroke.some(({ x, y }) => x !== stroke[0].x || y !== stroke[0].y);
}

function omitEmptyStrokes(strokes) {
  return strokes.filter((stroke) => stroke.length > 0);
}

/** A tap counts as a stroke, like the dot of an "i", but taps alone are not a signature. */
export function isSignatureComplete(strokes) {
  return omitEmptyStrokes(strokes).length >= MIN_SIGNATURE_STROKE_COUNT && strokes.some(isLine);
}

function formatPosition(position, maxPosition) {
  return Math.round(Math.min(maxPosition, Math.max(0, position)) * 10) / 10;
}

function formatStroke(stroke, samplingStep, { width, height }) {
  // The last point is always added, so a tap becomes a zero-length line that a round cap draws.
  const sampledPoints = stroke.filter(
    (_point, index) => index === 0 || (index % samplingStep === 0 && index < stroke.length - 1),
  );
  const pairs = [...sampledPoints, stroke[stroke.length - 1]].map(
    ({ x, y }) => `${formatPosition(x, width)} ${formatPosition(y, height)}`,
  );
  return `M${pairs.join('L')}`;
}

/** Returns `{svgPath, width, height}`, dropping points only as far as the length limit requires. */
export function buildSignatureDrawing({ strokes, width, height }) {
  if (!isSignatureComplete(strokes)) throw new DomainError('signature_incomplete');
  const canvas = { width: Math.ceil(width), height: Math.ceil(height) };
  for (const samplingStep of SAMPLING_STEPS) {
    const svgPath = omitEmptyStrokes(strokes)
      .map((stroke) => formatStroke(stroke, samplingStep, canvas))
      .join('');
    if (svgPath.length <= MAX_LENGTH.svgPath) return { svgPath, ...canvas };
  }
  throw new DomainError('signature_too_large');
}

/** False for a tampered `svgPath` that a native SVG view could not parse. */
export function isSignaturePath(svgPath) {
  return svgPath.startsWith('M') && svgPath.replace(/[ML]\d+(\.\d+)? \d+(\.\d+)?/g, '') === '';
}

/**
 * The pad fills the screen, so a drawing is cropped to its strokes. Returns the `viewBox` and
 * `strokeWidth` that fit it into `box` (`{width, height, strokeWidth}`).
 */
export function cropSignature(svgPath, box) {
  const coordinates = Array.from(svgPath.matchAll(/-?[\d.]+/g), ([digits]) => Number(digits));
  const xs = coordinates.filter((_, index) => index % 2 === 0);
  const ys = coordinates.filter((_, index) => index % 2 === 1);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const stroke = box.strokeWidth * Math.max(width / box.width, height / box.height, 1);
  const viewBox = [left - stroke, top - stroke, width + 2 * stroke, height + 2 * stroke].join(' ');
  return { viewBox, strokeWidth: stroke };
}
