import { defineConfig } from '@playwright/test';

import { getPreviewUrl } from './dev/environment';
import { findChromium } from './dev/launcher/prerequisites';

const PHONE = { width: 390, height: 844 };

const SCREENSHOT_VARIANTS = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  'large-text': { viewport: PHONE },
} as const;

export default defineConfig({
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  outputDir: `test-results/${new URL(getPreviewUrl()).port}`,
  use: {
    baseURL: getPreviewUrl(),
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name,
      testDir: 'e2e/screenshots',
      // showcase.spec.ts writes the README's picture.
      testIgnore: name === 'light' ? [] : 'showcase.spec.ts',
      metadata: { fontScale: name === 'large-text' ? 2 : undefined },
      use: { ...use, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
});
