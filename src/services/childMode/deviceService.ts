import {
  createPairingCodeContract,
  type PairingOffer,
  revokeDeviceContract,
} from '@pagesprout/domain/contracts/pairing';
import type { Device } from '@pagesprout/domain/device';
import { query, where } from 'firebase/firestore';

import { callFunction } from '../../lib/callFunction';
import { type LiveSource, watchQuery } from '../../lib/liveSources';
import { getChildCollection } from '../../lib/references';
import type { ChildScope } from '../scopes';

export function watchPairedDevices(scope: ChildScope): LiveSource<Device[]> {
  return watchQuery(query(getChildCollection(scope, 'devices'), where('revoked', '==', false)));
}

export function createPairingOffer({ client, childId }: ChildScope): Promise<PairingOffer> {
  return callFunction(client, createPairingCodeContract, { childId });
}

export function revokeDevice({ client, childId }: ChildScope, deviceId: string): Promise<void> {
  return callFunction(client, revokeDeviceContract, { childId, deviceId });
}
