import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 120_000;

/** Polls until `isDone` holds. `description` names the awaited event in the timeout error. */
export async function waitUntil(
  description: string,
  isDone: () => Promise<boolean>,
  pollIntervalMs: number = DEFAULT_POLL_INTERVAL_MS,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Waited over ${TIMEOUT_MS} ms for ${description}`);
    await sleep(pollIntervalMs);
  }
}
