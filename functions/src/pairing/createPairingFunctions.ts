import {
  createPairingCodeContract,
  redeemPairingCodeContract,
  renewDeviceSessionContract,
  revokeDeviceContract,
  syncDeviceContract,
} from '@pagesprout/domain/contracts/pairing';
import type { CallableRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Dependencies } from '../dependencies';
import { createCallable, createParentCallable } from '../lib/callables';
import type { FunctionGroup } from '../lib/functionGroup';
import { deleteExpiredRecords } from './deleteExpiredRecords';
import { renewDeviceSession, requireDevice, revokeDevice } from './devices';
import { createPairingCode } from './pairingCodes';
import { redeemPairingCode } from './redeemPairingCode';
import { syncDevice } from './syncDevice';

/** Google's front end appends the caller's address; the caller controls the entries before it. */
export function getCallerAddress({ rawRequest }: CallableRequest<unknown>): string {
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? rawRequest.socket.remoteAddress ?? 'unknown';
}

export function createPairingFunctions(dependencies: Dependencies): FunctionGroup {
  const { firestore } = dependencies;
  return {
    createPairingCode: createParentCallable(
      createPairingCodeContract,
      ({ familyId }, { childId }) =>
        createPairingCode(firestore, { familyId, childId }, new Date()),
    ),
    revokeDevice: createParentCallable(revokeDeviceContract, ({ familyId }, input) =>
      revokeDevice(dependencies, { familyId, ...input }),
    ),
    // The code, the secret or `deviceToken` authorises these two callers, who have no session.
    redeemPairingCode: createCallable(
      redeemPairingCodeContract,
      getCallerAddress,
      (address, input) => redeemPairingCode(dependencies, input, { address, now: new Date() }),
    ),
    renewDeviceSession: createCallable(
      renewDeviceSessionContract,
      () => null,
      (_caller, { deviceToken, ...key }) => renewDeviceSession(dependencies, key, deviceToken),
    ),
    syncDevice: createCallable(
      syncDeviceContract,
      (request) => requireDevice(request.auth?.token),
      (key, { cursor }) => syncDevice(firestore, key, cursor),
    ),
    deleteExpiredRecords: onSchedule('every 60 minutes', () =>
      deleteExpiredRecords(firestore, new Date()),
    ),
  };
}
