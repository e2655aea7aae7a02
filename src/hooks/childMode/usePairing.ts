import type { PairingCredential } from '@pagesprout/domain/contracts/pairing';
import { parseQrPayload } from '@pagesprout/domain/device';
import { AppError } from '@pagesprout/domain/errors';
import { PAIRING_LIMITS } from '@pagesprout/domain/limits';

import { useChildMode, useChildModeActions } from '../../context/ChildModeContext';
import { type Action, useAction } from '../useAction';
import { useCountdown } from './useCountdown';
import { useDeviceLabel } from './useDeviceLabel';

export type PairingInput = { code: string } | { qrPayload: string };

export type PairingAction = Action<[PairingInput]>;

function toCredential(input: PairingInput): PairingCredential {
  if ('code' in input) return input;
  const secret = parseQrPayload(input.qrPayload);
  if (secret === null) throw new AppError('qr_code_unknown', 'qrPayload holds no pairing secret');
  return { secret };
}

export function usePairChildDevice(): PairingAction {
  const { pairChildDevice } = useChildModeActions();
  const label = useDeviceLabel();
  return useAction((input: PairingInput) => pairChildDevice(toCredential(input), label));
}

/** Returns how long the Pair screen stays locked, which is 0 when it is not. */
export function usePairingLockRemainingMs(): number {
  const remainingMs = useCountdown(useChildMode((state) => state.installation.lockedUntil));
  // More than a whole lock remains only when the clock was set back. The server still enforces it.
  return remainingMs > PAIRING_LIMITS.lockDurationMs ? 0 : remainingMs;
}
