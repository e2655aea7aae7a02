import { CommandError, runCommand } from '../launcher/command';
import { runProcess } from '../launcher/processes';
import { getSampleEnvironment } from '../release/sampleEnvironment';

// Runs `npm run build` with sample settings in place of .env. The bundles reach no backend.
runCommand(async () => {
  Object.assign(process.env, getSampleEnvironment());
  if (!(await runProcess('npm', ['run', 'build']))) throw new CommandError('The build failed.');
});
