import { FUNCTIONS_REGION } from '@pagesprout/domain/contracts/callable';

import { getConfiguredPorts, LOOPBACK_HOST, PROJECT_ID } from '../environment';

/** Runs each scheduled function once in the Functions emulator. */
export async function runScheduledFunctions(): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${getConfiguredPorts().functions}`;
  const response = await fetch(`${origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/runScheduledFunctions`);
  if (!response.ok) throw new Error(`runScheduledFunctions returned status ${response.status}`);
}
