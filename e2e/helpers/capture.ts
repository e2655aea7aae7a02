import { expect, test } from '@playwright/test';

import { listControlFaults } from './controls';
import { runWithFontScale } from './largeText';

const SETTLE_DURATION_MS = 400;

/**
 * Writes the page to screenshots/{variant}/{name}.png once its transitions have ended, and checks
 * the accessibility of its controls.
 */
export async function captureScreen(page, name) {
  const { name: variant, metadata } = test.info().project;

  async function writeScreenshot() {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  }

  if (metadata.fontScale) await runWithFontScale(page, metadata.fontScale, writeScreenshot);
  else await writeScreenshot();
  expect.soft(await listControlFaults(page), `control faults on ${name}`).toEqual([]);
}
