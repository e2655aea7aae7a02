import { z } from 'zod';

import type { ChildProfile } from '../child';
import { MAX_DEVICE_LABEL_LENGTH, pairingCodeSchema, pairingSecretSchema } from '../device';
import { idSchema } from '../entity';
import { createTextSchema } from '../text';
import { defineCallable } from './callable';

/** Why the server refuses a code or a secret. */
export type RedemptionErrorCode =
  | 'code_wrong'
  | 'code_used'
  | 'code_expired'
  | 'typed_codes_paused'
  | 'pairing_locked'
  | 'other_family'
  | 'already_paired';

export type PairingErrorCode = RedemptionErrorCode | 'device_revoked' | 'qr_code_unknown';

export interface PairingOffer {
  code: string;
  secret: string;
  /** The id of the device that redeeming the offer creates. */
  deviceId: string;
}

export const createPairingCodeContract = defineCallable<PairingOffer>(
  'pairing-createPairingCode',
).withInput(z.object({ childId: idSchema }));

export const deviceKeySchema = z.object({
  familyId: idSchema,
  childId: idSchema,
  deviceId: idSchema,
});

export type DeviceKey = z.infer<typeof deviceKeySchema>;

const pairingCredentialSchema = z.union([
  z.object({ code: pairingCodeSchema }),
  z.object({ secret: pairingSecretSchema }),
]);

export type PairingCredential = z.infer<typeof pairingCredentialSchema>;

const redemptionRequestSchema = z.object({
  credential: pairingCredentialSchema,
  installationId: idSchema,
  /** A random value that only the device knows. It proves that a repeated request is its own. */
  deviceToken: idSchema,
  label: createTextSchema(1, MAX_DEVICE_LABEL_LENGTH, 'device_label_length'),
  /** The children for whom the installation already holds a pairing. */
  pairedChildren: z.array(z.object({ familyId: idSchema, childId: idSchema })).max(20),
});

export type RedemptionRequest = z.infer<typeof redemptionRequestSchema>;

export interface RedemptionRefusal {
  status: 'refused';
  errorCode: RedemptionErrorCode;
  /** How long the installation stays locked; 0 when it is not locked. */
  lockRemainingMs: number;
}

export interface RedemptionGrant {
  status: 'paired';
  key: DeviceKey;
  customToken: string;
  ownerEmail: string;
  child: ChildProfile;
}

export const redeemPairingCodeContract = defineCallable<RedemptionGrant | RedemptionRefusal>(
  'pairing-redeemPairingCode',
).withInput(redemptionRequestSchema);

export const renewDeviceSessionContract = defineCallable<{ customToken: string }>(
  'pairing-renewDeviceSession',
).withInput(deviceKeySchema.extend({ deviceToken: idSchema }));

export const revokeDeviceContract = defineCallable('pairing-revokeDevice').withInput(
  z.object({ childId: idSchema, deviceId: idSchema }),
);

export const syncedSubjectSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Changes whenever the subject's set of approved questions does. */
  questionsVersion: z.string(),
  masteredCount: z.int(),
  needsPracticeConcepts: z.array(z.string()),
});

export type SyncedSubject = z.infer<typeof syncedSubjectSchema>;

export interface SyncedSummary {
  questionId: string;
  lastSeenAt: number;
  wasLastAttemptCorrect: boolean;
}

export interface DeviceSync {
  child: ChildProfile;
  timeZone: string;
  subjects: SyncedSubject[];
  /** The summaries of seen questions that changed since the request's `cursor`. */
  summaries: SyncedSummary[];
  /** The recent days on which the child started a round, on any device. */
  playedDayKeys: string[];
  /** The server time of the sync, which the device sends as its next `cursor`. */
  syncedAt: number;
}

export const syncDeviceContract = defineCallable<DeviceSync>('pairing-syncDevice').withInput(
  z.object({ cursor: z.int().min(0).max(Date.UTC(9999, 0)).nullable() }),
);
