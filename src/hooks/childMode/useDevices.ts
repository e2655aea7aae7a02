import type { PairingOffer } from '@pagesprout/domain/contracts/pairing';
import type { Device } from '@pagesprout/domain/device';
import { PAIRING_LIMITS } from '@pagesprout/domain/limits';
import { useMemo, useState } from 'react';

import { useChildModeActions } from '../../context/ChildModeContext';
import { useChildScope } from '../../context/ParentContext';
import { createRequestSource } from '../../lib/requestSource';
import {
  createPairingOffer,
  revokeDevice,
  watchPairedDevices,
} from '../../services/childMode/deviceService';
import type { ChildScope } from '../../services/scopes';
import { type Action, useAction } from '../useAction';
import { type LiveData, useLiveData } from '../useLiveData';
import { useDeviceLabel } from './useDeviceLabel';

export function usePairedDevices(childId: string): LiveData<Device[]> {
  const scope = useChildScope(childId);
  return useLiveData(useMemo(() => watchPairedDevices(scope), [scope]));
}

export function useRevokeDevice({ id, childId }: Device): Action<[]> {
  const scope = useChildScope(childId);
  const { syncPlayer, removePlayer } = useChildModeActions();
  return useAction(async () => {
    // Both calls have an effect only when the revoked pairing is on this device.
    await syncPlayer(id);
    await revokeDevice(scope, id);
    removePlayer(id);
  });
}

/** `expiresAt` is by this phone's clock, which may differ from the server's. */
export type TimedPairingOffer = PairingOffer & { expiresAt: number };

async function createTimedOffer(scope: ChildScope): Promise<TimedPairingOffer> {
  const expiresAt = Date.now() + PAIRING_LIMITS.codeLifetimeMs;
  return { ...(await createPairingOffer(scope)), expiresAt };
}

export function usePairingOffer(childId: string): {
  offer: LiveData<TimedPairingOffer>;
  renewOffer: () => void;
} {
  const scope = useChildScope(childId);
  const createSource = () => createRequestSource(() => createTimedOffer(scope));
  const [source, setSource] = useState(createSource);
  return { offer: useLiveData(source), renewOffer: () => setSource(createSource) };
}

export function usePlayHere(childId: string): Action<[]> {
  const scope = useChildScope(childId);
  const { playHere } = useChildModeActions();
  const label = useDeviceLabel();
  const createSecret = async (): Promise<string> => (await createPairingOffer(scope)).secret;
  return useAction(() => playHere(scope, createSecret, label));
}
