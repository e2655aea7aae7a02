import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import { expect, it } from 'vitest';

import { createFunctions } from '../createFunctions';

// The emulator ignores these options, so they are checked in the deployment manifest.

const groups = createFunctions({
  receiptVerifier: { secrets: [] },
  appleTokenRevoker: { secrets: ['APPLE_KEY'] },
});
const endpoints = Object.values(groups)
  .flatMap(Object.entries)
  .map(([name, { __endpoint }]) => ({ name, ...__endpoint }));

it.each(endpoints.filter(({ eventTrigger }) => eventTrigger))(
  '$name has a failed event delivered again',
  ({ eventTrigger }) => {
    expect(eventTrigger.retry).toBe(true);
  },
);

it('lets processMaterial outlast the processing timeout', () => {
  const { timeoutSeconds } = endpoints.find(({ name }) => name === 'processMaterial');
  expect(timeoutSeconds * 1000).toBeGreaterThan(MATERIAL_LIMITS.processingTimeoutMs);
});

it("gives Apple's key to the functions that run a deletion job, and to no other", () => {
  const consumers = endpoints.filter(({ secretEnvironmentVariables }) =>
    JSON.stringify(secretEnvironmentVariables ?? []).includes('APPLE_KEY'),
  );
  expect(consumers.map(({ name }) => name)).toEqual(['runDeletionJob', 'resumeDeletionJobs']);
});
