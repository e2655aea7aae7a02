import { registerInstallationContract } from '@pagesprout/domain/contracts/accounts';

import type { Dependencies } from '../dependencies';
import { createParentCallable } from '../lib/callables';
import type { FunctionGroup } from '../lib/functionGroup';

export function createNotificationFunctions({ notifier }: Dependencies): FunctionGroup {
  return {
    registerInstallation: createParentCallable(
      registerInstallationContract,
      ({ familyId }, { installationId }) => notifier.register(familyId, installationId),
    ),
  };
}
