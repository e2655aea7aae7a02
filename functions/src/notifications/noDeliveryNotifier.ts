import * as logger from 'firebase-functions/logger';

import type { Notifier } from './notifier';

/** Returns the notifier of a deployment with no push vendor. It stores and delivers nothing. */
export function createNoDeliveryNotifier(): Notifier {
  return {
    register: async () => logger.debug('No push vendor: discarded a registration'),
    send: async (_familyId, { type }) => logger.debug(`No push vendor: discarded ${type}`),
  };
}
