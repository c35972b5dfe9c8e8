import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { REPOSITORY_ROOT } from '../../dev/stack/stackConfig.js';
import { getPageVariant } from './openAppPage.js';
import { VARIANTS } from './variants.js';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'e2e/output/screenshots');
const FAILING_IMPACTS = ['serious', 'critical'];
// A looping animation never settles, so the wait has an upper bound.
const SETTLE_OPTIONS = { quietPeriodMs: 250, timeoutMs: 2500 };

// Runs in the browser. Reanimated animates by mutating inline styles, so mutations reveal motion.
async function waitUntilSettled({ quietPeriodMs, timeoutMs }) {
  const startTime = performance.now();
  let lastChangeTime = startTime;
  const observer = new MutationObserver(() => {
    lastChangeTime = performance.now();
  });
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });

  await document.fonts.ready;
  let isSettled = false;
  while (!isSettled && performance.now() - startTime < timeoutMs) {
    await new Promise(requestAnimationFrame);
    isSettled = performance.now() - lastChangeTime > quietPeriodMs;
  }
  observer.disconnect();
}

// Runs in the browser. Lazy images outside the viewport never load.
function areVisibleImagesLoaded() {
  return [...document.images].every(image => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    const isVisible = bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
    return image.complete || !isVisible;
  });
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The app has no frames, and this mode needs no second page to merge results.
    .setLegacyMode()
    .analyze();

  return violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.failureSummary} ${node.html.slice(0, 300)}`
      )
    );
}

async function captureVariant(page, name, variant) {
  const fileName = variant === VARIANTS.default ? `${name}.png` : `${name}.${variant.name}.png`;
  await page.evaluate(waitUntilSettled, SETTLE_OPTIONS);
  if (!(await page.evaluate(areVisibleImagesLoaded))) {
    await page.waitForFunction(areVisibleImagesLoaded);
    await page.evaluate(waitUntilSettled, SETTLE_OPTIONS);
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
  expect.soft(await findAccessibilityViolations(page), `axe on ${fileName}`).toEqual([]);
}

/** Saves a screenshot of `page`, and fails the test on a serious or critical axe violation. */
export async function captureScreen(page, name, { withDarkMode = false } = {}) {
  const variant = getPageVariant(page);
  await captureVariant(page, name, variant);

  if (withDarkMode && variant === VARIANTS.default) {
    await page.emulateMedia({ colorScheme: 'dark' });
    await captureVariant(page, name, VARIANTS.dark);
    await page.emulateMedia({ colorScheme: 'light' });
  }
}
