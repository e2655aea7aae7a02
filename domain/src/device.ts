import { z } from 'zod';

import { PAIRING_LIMITS } from './limits';

export interface Device {
  id: string;
  childId: string;
  label: string;
  deviceTokenHash: string;
  pairedAt: Date;
  lastSeenAt: Date;
  revoked: boolean;
}

export const MAX_DEVICE_LABEL_LENGTH = 60;

/** The wrong typed codes that one window admits, from one address and from all callers. */
export const SHARED_MISS_LIMITS = {
  windowMs: PAIRING_LIMITS.codeLifetimeMs,
  maxCountPerAddress: 20,
  maxTotalCount: 100,
} as const;

export const pairingCodeSchema = z.string().length(PAIRING_LIMITS.codeLength).regex(/^\d+$/);

/** 128 bits in hexadecimal. */
export const pairingSecretSchema = z.string().regex(/^[0-9a-f]{32}$/);

// Not a link, so that another app's scanner has nothing to open.
const QR_PAYLOAD_PREFIX = 'pagesprout-pairing/1/';

export function formatQrPayload(secret: string): string {
  return QR_PAYLOAD_PREFIX + secret;
}

/** Returns the secret in a scanned `payload`, or null when it is not a pairing QR code. */
export function parseQrPayload(payload: string): string | null {
  const text = payload.trim().toLowerCase();
  if (!text.startsWith(QR_PAYLOAD_PREFIX)) return null;
  return pairingSecretSchema.safeParse(text.slice(QR_PAYLOAD_PREFIX.length)).data ?? null;
}
