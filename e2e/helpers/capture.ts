import { test } from '@playwright/test';

const SETTLE_DURATION_MS = 400;

/** Writes the page to screenshots/{variant}/{name}.png once its transitions have ended. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
