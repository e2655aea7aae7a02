import { DEFAULT_BASE_PORT } from '../environment';
import { startBackend } from '../launcher/backend';
import { CommandError, runCommand } from '../launcher/command';
import { startPreview } from '../launcher/expo';
import { findChromium } from '../launcher/prerequisites';
import { runProcess } from '../launcher/processes';

// Usage: npm run screenshots [-- FILE_FILTER --project light|dark|small|tablet|large-text]
runCommand(async () => {
  process.env.PAGESPROUT_BASE_PORT ??= `${DEFAULT_BASE_PORT + 40}`;
  findChromium();
  await startBackend();
  await startPreview();

  const [fileFilter = '', ...runnerArguments] = process.argv.slice(2);
  const testArguments = ['test', `e2e/screenshots/${fileFilter}`, ...runnerArguments];
  if (!(await runProcess('playwright', testArguments))) {
    throw new CommandError('Some screens could not be captured.');
  }
  console.log('The screenshots are in screenshots/.');
});
