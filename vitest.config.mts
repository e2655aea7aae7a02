import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '**/*.emulator.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,functions,dev}/**/*.test.ts'],
          exclude: ['**/node_modules/**', EMULATOR_TESTS],
          testTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: [`{functions,dev,rules}/${EMULATOR_TESTS}`],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          setupFiles: ['dev/testing/vitestSetup.ts'],
          expect: { poll: { timeout: 60_000, interval: 100 } },
        },
      },
    ],
  },
});
