import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../dev/stack/paths';

import { darkColors, lightColors } from '@/theme/colors';

const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const MAX_FULL_HEIGHT_PX = 4000;
const SERIOUS_IMPACTS = ['serious', 'critical'];
const SETTLE_TIME_MS = 200;
const BACKGROUNDS = { light: lightColors.background, dark: darkColors.background };

// Layout follows a resize through ResizeObserver and React renders, which raise no event.
async function applyViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_TIME_MS);
}

function hasBackground(page, hexColor) {
  const channels = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16));
  return page.evaluate(
    (color) =>
      [...document.querySelectorAll('body, div')].some(
        (element) => getComputedStyle(element).backgroundColor === color,
      ),
    `rgb(${channels.join(', ')})`,
  );
}

/** Chromium drops the change event if a render reads the media query first, so this repeats it. */
async function applyColorScheme(page, colorScheme) {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    expect(await hasBackground(page, BACKGROUNDS[colorScheme])).toBe(true);
  }).toPass({ timeout: 15_000 });
}

/** How many pixels of content the scroll views on screen cannot show at once. */
function measureOverflowPx(page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** Captures `height` pixels. The app still reads `viewport.height`, which selects its layout. */
async function captureFullHeight(page, viewport, { height, filePath }) {
  await page.evaluate((value) => {
    Object.defineProperty(visualViewport, 'height', { value, configurable: true });
  }, viewport.height);
  await applyViewport(page, { ...viewport, height });
  await page.screenshot({ path: filePath });
  await page.evaluate(() => delete visualViewport.height);
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/**
 * Writes `screenshots/<spec file>/<name>-<scheme>-<width>.png` for both colour schemes and widths,
 * with a `-full` copy of a screen that scrolls. A serious axe finding fails the test at its end.
 */
export async function captureScreen(page, testInfo, name) {
  const directory = path.join(SCREENSHOT_DIRECTORY, path.basename(testInfo.file, '.spec.js'));

  for (const colorScheme of ['dark', 'light']) {
    await applyColorScheme(page, colorScheme);
    for (const viewport of VIEWPORTS) {
      const basePath = path.join(directory, `${name}-${colorScheme}-${viewport.width}`);
      await applyViewport(page, viewport);
      await page.screenshot({ path: `${basePath}.png` });

      const overflowPx = await measureOverflowPx(page);
      if (overflowPx > 1) {
        const height = Math.min(viewport.height + overflowPx, MAX_FULL_HEIGHT_PX);
        await captureFullHeight(page, viewport, { height, filePath: `${basePath}-full.png` });
      }
    }
    expect.soft(await listSeriousViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }
  await applyViewport(page, VIEWPORTS.at(-1));
}
