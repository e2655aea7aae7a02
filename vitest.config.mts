import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '**/*.emulator.test.ts';
const FAULT_TESTS = `dev/faults/${EMULATOR_TESTS}`;

const EMULATOR_OPTIONS = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  setupFiles: ['dev/testing/vitestSetup.ts'],
  expect: { poll: { timeout: 60_000, interval: 100 } },
};

export default defineConfig({
  test: {
    silent: 'passed-only',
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
          ...EMULATOR_OPTIONS,
          name: 'emulator',
          include: [`{functions,dev,rules}/${EMULATOR_TESTS}`],
          exclude: [FAULT_TESTS],
        },
      },
      // These fill the emulator's trigger queue, which would delay any test running beside them.
      { test: { ...EMULATOR_OPTIONS, name: 'faults', include: [FAULT_TESTS] } },
    ],
  },
});
