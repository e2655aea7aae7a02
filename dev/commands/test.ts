import { DEFAULT_BASE_PORT } from '../environment';
import { startBackend } from '../launcher/backend';
import { CommandError, runCommand } from '../launcher/command';
import { startPreview } from '../launcher/expo';
import { findChromium } from '../launcher/prerequisites';
import { runProcess } from '../launcher/processes';
import { selectNames } from '../launcher/selectNames';

/** The runner and arguments of each suite, in running order. */
const SUITES = {
  unit: ['vitest', 'run', '--project', 'unit'],
  emulator: ['vitest', 'run', '--project', 'emulator'],
  faults: ['vitest', 'run', '--project', 'faults', '--no-file-parallelism'],
  app: ['jest'],
  e2e: ['playwright', 'test', '--project', 'journeys'],
} as const;

type SuiteName = keyof typeof SUITES;

// Usage: npm test [-- SUITE [RUNNER_ARGUMENTS...]]
runCommand(async () => {
  const [suiteName, ...runnerArguments] = process.argv.slice(2);
  const suites = selectNames(Object.keys(SUITES) as SuiteName[], suiteName ? [suiteName] : []);
  // Ports apart from those of `npm run dev`, so that both can run at once.
  process.env.PAGESPROUT_BASE_PORT ??= `${DEFAULT_BASE_PORT + 20}`;

  if (suites.includes('e2e')) findChromium();
  if (suiteName !== 'unit') await startBackend();

  const failedSuites: SuiteName[] = [];
  for (const suite of suites) {
    if (suite === 'e2e') await startPreview();
    const [runner, ...suiteArguments] = SUITES[suite];
    const hasPassed = await runProcess(runner, [...suiteArguments, ...runnerArguments]);
    if (!hasPassed) failedSuites.push(suite);
  }
  if (failedSuites.length > 0) throw new CommandError(`Failed suites: ${failedSuites.join(', ')}`);
});
