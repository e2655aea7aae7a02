import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '../../../dev/fakes/fakeBilling';
import { createFakePlatformSignIn } from '../../../dev/fakes/fakePlatformSignIn';
import { createMemoryStorage } from './createMemoryStorage';

export function createTestAccountServices() {
  const email = `platform-${randomUUID()}@example.com`;
  return {
    platformSignIn: createFakePlatformSignIn(() => email),
    billing: createFakeBilling({ storage: createMemoryStorage(), createId: randomUUID }),
    fileSharer: { shareZip: jest.fn(async () => {}), clearDownloads: jest.fn() },
    crashReporter: { reportError: jest.fn() },
  };
}
