import { runCommand } from '../launcher/command';
import { selectNames } from '../launcher/selectNames';
import { checkDeployedFunctions } from '../release/deployedFunctions';
import { checkNativeProjects } from '../release/nativeProjects';
import { checkPhoneBundle, PLATFORMS } from '../release/phoneBundles';

const CHECKS = {
  bundles: () => PLATFORMS.forEach(checkPhoneBundle),
  native: checkNativeProjects,
  functions: checkDeployedFunctions,
};

// Usage, after `npm run build`: npm run build:check [-- CHECK...]
runCommand(async () => {
  const checkNames = Object.keys(CHECKS) as (keyof typeof CHECKS)[];
  for (const name of selectNames(checkNames, process.argv.slice(2))) {
    await CHECKS[name]();
    console.log(`Passed: ${name}`);
  }
});
