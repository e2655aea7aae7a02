import { createFunctions } from '@pagesprout/functions/createFunctions';
import { onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { createDevDependencies } from './devDependencies';

const groups = createFunctions(createDevDependencies());

export const { billing, families, materials, notifications, pairing, privacy, progress, review } =
  groups;

/** Runs each scheduled function once, because the emulator never fires a schedule. */
export const runScheduledFunctions = onRequest(async (_request, response) => {
  const functions = Object.values(groups).flatMap(Object.values) as ScheduleFunction[];
  for (const scheduledFunction of functions.filter((item) => item.__endpoint.scheduleTrigger)) {
    await scheduledFunction.run({ scheduleTime: new Date().toISOString() });
  }
  response.sendStatus(204);
});
