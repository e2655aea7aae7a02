import { CommandError, runCommand } from '../launcher/command';
import { checkDeployedFunctions } from '../release/deployedFunctions';
import { checkNativeProjects } from '../release/nativeProjects';
import { checkPhoneBundle, PLATFORMS } from '../release/phoneBundles';

const CHECKS: Record<string, () => unknown> = {
  bundles: () => PLATFORMS.forEach(checkPhoneBundle),
  native: checkNativeProjects,
  functions: checkDeployedFunctions,
};

// Usage, after `npm run build`: npm run build:check [-- CHECK...]
runCommand(async () => {
  const checkNames = Object.keys(CHECKS);
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : checkNames) {
    const runCheck = CHECKS[name];
    if (!runCheck) {
      throw new CommandError(`Unknown check "${name}": expected ${checkNames.join(', ')}.`);
    }
    await runCheck();
    console.log(`Passed: ${name}`);
  }
});
