import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { lanNetwork } from 'lan-network';

import { getPreviewUrl, LOOPBACK_HOST } from '../environment';
import { getRuntimeDirectory, startBackend } from '../launcher/backend';
import { runCommand } from '../launcher/command';
import { startInteractiveExpo } from '../launcher/expo';
import { seedDemoFamily } from '../seed/seedDemoFamily';
import { runScheduledFunctions } from '../testing/scheduledFunctions';

const SCHEDULE_INTERVAL_MS = 60_000;

runCommand(async () => {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, 'backend-only': { type: 'boolean' } },
  });
  if (options.lan) process.env.PAGESPROUT_HOST = (await lanNetwork()).address;

  console.log('Starting the emulators…');
  await startBackend({ host: options.lan ? '0.0.0.0' : LOOPBACK_HOST, shouldWatch: true });
  console.log(`The emulators are ready. Log: ${path.join(getRuntimeDirectory(), 'emulators.log')}`);
  if (options['backend-only']) return new Promise(() => {});

  console.log('Seeding the demo family…');
  const { email, password } = await seedDemoFamily('parent@example.com');
  setInterval(() => runScheduledFunctions().catch(console.error), SCHEDULE_INTERVAL_MS);
  console.log(`\nOpen ${getPreviewUrl()} and sign in as ${email} with password ${password}\n`);
  await once(startInteractiveExpo(options.lan ? 'lan' : 'localhost'), 'exit');
});
