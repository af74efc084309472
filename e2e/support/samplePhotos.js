// This function runs in the browser. Noise summed over several scales has a photograph's spectrum,
// so the JPEG is as large as a camera's would be; a flat drawing is several times smaller.
function drawPhoto({ seed, width, height }) {
  let state = seed;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');

  for (const [cellCount, opacity] of [
    [4, 1],
    [14, 0.45],
    [48, 0.3],
    [140, 0.25],
    [400, 0.3],
  ]) {
    const noise = new ImageData(cellCount, cellCount);
    for (let offset = 0; offset < noise.data.length; offset += 4) {
      state = (state * 48271) % 2147483647;
      const lightness = state % 192;
      const [red, green, blue] = [8, 14, 20].map((shift) => lightness + ((state >> shift) % 64));
      noise.data.set([red, green, blue, 255], offset);
    }
    const layer = new OffscreenCanvas(cellCount, cellCount);
    layer.getContext('2d').putImageData(noise, 0, 0);
    context.globalAlpha = opacity;
    context.drawImage(layer, 0, 0, width, height);
  }
  // The quality that platform/imageProcessor.js gives a thumbnail.
  return canvas.toDataURL('image/jpeg', 0.7);
}

/** Returns a 4:3 or 3:4 JPEG data URI. Each photo differs, so that a PDF cannot store it once. */
export function createSampleThumbnail(page, photo, maxSidePx) {
  const seed = parseInt(photo.storageKey.slice(0, 7), 16) + 1;
  const sides = [maxSidePx, Math.round(maxSidePx * 0.75)];
  const [width, height] = seed % 2 ? sides : sides.reverse();
  return page.evaluate(drawPhoto, { seed, width, height });
}
