import type { QueueItem, WriteResult } from '@pagesprout/domain/attemptQueue';
import {
  type DeviceKey,
  type DeviceSync,
  redeemPairingCodeContract,
  type RedemptionGrant,
  type RedemptionRefusal,
  type RedemptionRequest,
  renewDeviceSessionContract,
  syncDeviceContract,
} from '@pagesprout/domain/contracts/pairing';
import { toEntity } from '@pagesprout/domain/entity';
import { type PlayableQuestion, toPlayableQuestion } from '@pagesprout/domain/playableQuestion';
import { CACHE_LIMITS } from '@pagesprout/domain/playCache';
import type { Question } from '@pagesprout/domain/question';
import type { ReportedAttempt, Round } from '@pagesprout/domain/round';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { getDocsFromServer, limit, orderBy, query, where, writeBatch } from 'firebase/firestore';

import { callFunction } from '../../lib/callFunction';
import { getErrorCode } from '../../lib/errors';
import type { FirebaseClient } from '../../lib/firebaseClient';
import { getChildCollection, getChildDocument } from '../../lib/references';
import { withTimeout } from '../../lib/withTimeout';
import type { ChildScope } from '../scopes';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export type DeviceCredential = DeviceKey & { deviceToken: string };

/** Every request that a child's device makes. */
export interface DeviceGateway {
  redeem(request: RedemptionRequest): Promise<RedemptionGrant | RedemptionRefusal>;
  signIn(key: DeviceKey, customToken: string): Promise<void>;
  signOut(key: DeviceKey): Promise<void>;
  /** Rejects with `device_revoked` when the pairing is revoked or no longer exists. */
  sync(credential: DeviceCredential, cursor: number | null): Promise<DeviceSync>;
  /** Resolves to the subject's approved questions, most recently approved first. */
  downloadQuestions(key: DeviceKey, subjectId: string): Promise<PlayableQuestion[]>;
  /** Rejects when the outcome is unknown. */
  writeItems(key: DeviceKey, items: readonly QueueItem[]): Promise<WriteResult>;
}

function toDocument(
  { childId, deviceId }: DeviceKey,
  { type, fields }: QueueItem,
): Omit<Round, 'id'> | Omit<ReportedAttempt, 'id'> {
  if (type === 'attempt') {
    return { ...fields, childId, deviceId, reportedAt: new Date(fields.reportedAt) };
  }
  const endedAt = fields.endedAt === null ? null : new Date(fields.endedAt);
  return { ...fields, childId, deviceId, startedAt: new Date(fields.startedAt), endedAt };
}

export function createDeviceGateway(getClient: (name: string) => FirebaseClient): DeviceGateway {
  function getScope({ familyId, childId, deviceId }: DeviceKey): ChildScope {
    return { familyId, childId, client: getClient(`device-${deviceId}`) };
  }

  async function signIn(key: DeviceKey, customToken: string): Promise<void> {
    await signInWithCustomToken(getScope(key).client.auth, customToken);
  }

  return {
    // This client never signs in, so the request carries nobody's token.
    redeem: (request) =>
      withTimeout(callFunction(getClient('pairing'), redeemPairingCodeContract, request)),
    signIn,
    signOut: (key) => signOut(getScope(key).client.auth),

    async sync(credential, cursor) {
      const { client } = getScope(credential);
      const requestSync = (): Promise<DeviceSync> =>
        withTimeout(callFunction(client, syncDeviceContract, { cursor }));
      await client.auth.authStateReady();
      try {
        return await requestSync();
      } catch (error) {
        if (getErrorCode(error) !== 'unauthenticated') throw error;
        // A missing session does not prove a revocation, so the server decides.
        const { familyId, childId, deviceId, deviceToken } = credential;
        const input = { familyId, childId, deviceId, deviceToken };
        const session = await withTimeout(callFunction(client, renewDeviceSessionContract, input));
        await signIn(credential, session.customToken);
        return requestSync();
      }
    },

    async downloadQuestions(key, subjectId) {
      const approvedQuestions = query(
        getChildCollection(getScope(key), 'questions'),
        where('subjectId', '==', subjectId),
        where('status', '==', 'approved'),
        orderBy('updatedAt', 'desc'),
        limit(CACHE_LIMITS.maxDownloadCountPerSubject),
      );
      const { docs } = await withTimeout(getDocsFromServer(approvedQuestions), DOWNLOAD_TIMEOUT_MS);
      return docs.map((document) =>
        toPlayableQuestion(toEntity<Question>(document.id, document.data())),
      );
    },

    async writeItems(key, items) {
      const scope = getScope(key);
      const batch = writeBatch(scope.client.firestore);
      for (const item of items) {
        const reference = getChildDocument(scope, `${item.type}s`, item.id);
        // Merging keeps the fields that the functions have added to a replayed document.
        batch.set(reference, toDocument(key, item), { merge: true });
      }
      try {
        await withTimeout(batch.commit());
        return 'accepted';
      } catch (error) {
        if (getErrorCode(error) === 'permission_denied') return 'refused';
        throw error;
      }
    },
  };
}
