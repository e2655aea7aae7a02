import { randomUUID } from 'node:crypto';

import type {
  PairingCredential,
  PairingOffer,
  RedemptionRequest,
} from '@pagesprout/domain/contracts/pairing';
import { type ChildKey } from '@pagesprout/domain/paths';
import { createPairingCode } from '@pagesprout/functions/pairing/pairingCodes';
import {
  type RedemptionCaller,
  redeemPairingCode,
} from '@pagesprout/functions/pairing/redeemPairingCode';

import { admin } from './admin';

/** Creates a pairing code as if the parent had asked for it `ageMs` ago. */
export function createTestOffer(child: ChildKey, ageMs: number = 0): Promise<PairingOffer> {
  return createPairingCode(admin.firestore, child, new Date(Date.now() - ageMs));
}

/** Returns a well-formed secret that matches no code. A miss with it skips the shared limits. */
export function createUnknownSecret(): string {
  return randomUUID().replaceAll('-', '');
}

/** Calls the redemption handler directly, by default as a new installation at a new address. */
export function redeemTestCode(
  credential: PairingCredential,
  {
    address = randomUUID(),
    now = new Date(),
    ...overrides
  }: Partial<RedemptionRequest & RedemptionCaller> = {},
): ReturnType<typeof redeemPairingCode> {
  const request = {
    credential,
    installationId: randomUUID(),
    deviceToken: randomUUID(),
    label: 'Test tablet',
    pairedChildren: [],
    ...overrides,
  };
  return redeemPairingCode(admin, request, { address, now });
}
