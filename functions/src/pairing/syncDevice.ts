import { getDayKey } from '@pagesprout/domain/calendar';
import { type Child, childProfileSchema } from '@pagesprout/domain/child';
import type {
  DeviceKey,
  DeviceSync,
  SyncedSubject,
  SyncedSummary,
} from '@pagesprout/domain/contracts/pairing';
import type { Device } from '@pagesprout/domain/device';
import type { Family } from '@pagesprout/domain/family';
import { getChildCollectionPath, getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import { CACHE_LIMITS, getRecentDayKeys } from '@pagesprout/domain/playCache';
import type { ConceptMastery, QuestionSummary } from '@pagesprout/domain/progressEntities';
import type { Round } from '@pagesprout/domain/round';
import type { Subject } from '@pagesprout/domain/subject';
import { subDays } from 'date-fns/subDays';
import type { Firestore } from 'firebase-admin/firestore';

import { readEntities, readOptionalEntity } from '../lib/documents';
import { createRevokedError, getDeviceReference } from './devices';

/** A write can commit after a sync that is later than its `updatedAt`, so syncs overlap. */
const CURSOR_OVERLAP_MS = 60_000;
const MAX_NEEDS_PRACTICE_COUNT = 100;
const MAX_RECENT_ROUND_COUNT = 100;

/** Reads the questions themselves, since the totals that a trigger derives can lag. */
async function getQuestionsVersion(
  firestore: Firestore,
  key: DeviceKey,
  subjectId: string,
): Promise<string> {
  const approvedQuestions = firestore
    .collection(getChildCollectionPath(key, 'questions'))
    .where('subjectId', '==', subjectId)
    .where('status', '==', 'approved')
    .orderBy('updatedAt', 'desc');
  const [total, latest] = await Promise.all([
    approvedQuestions.count().get(),
    approvedQuestions.select('updatedAt').limit(1).get(),
  ]);
  return `${total.data().count}@${latest.docs[0]?.get('updatedAt').toMillis() ?? 0}`;
}

async function readSubjects(firestore: Firestore, key: DeviceKey): Promise<SyncedSubject[]> {
  const [subjects, concepts] = await Promise.all([
    firestore
      .collection(getChildCollectionPath(key, 'subjects'))
      .orderBy('createdAt')
      .get()
      .then(readEntities<Subject>),
    firestore
      .collection(getChildCollectionPath(key, 'conceptMastery'))
      .where('needsPractice', '==', true)
      .limit(MAX_NEEDS_PRACTICE_COUNT)
      .get()
      .then(readEntities<ConceptMastery>),
  ]);
  return Promise.all(
    subjects.map(async ({ id, name, masteredCount }) => ({
      id,
      name,
      masteredCount,
      questionsVersion: await getQuestionsVersion(firestore, key, id),
      needsPracticeConcepts: concepts
        .filter(({ subjectId }) => subjectId === id)
        .map(({ concept }) => concept),
    })),
  );
}

async function readChangedSummaries(
  firestore: Firestore,
  key: DeviceKey,
  cursor: number | null,
): Promise<SyncedSummary[]> {
  const snapshot = await firestore
    .collection(getChildCollectionPath(key, 'questionSummaries'))
    .where('updatedAt', '>', new Date((cursor ?? 0) - CURSOR_OVERLAP_MS))
    .orderBy('updatedAt', 'desc')
    .limit(CACHE_LIMITS.maxHistoryCount)
    .get();
  return readEntities<QuestionSummary>(snapshot).flatMap(
    ({ id, lastSeenAt, wasLastAttemptCorrect }) =>
      lastSeenAt === null || wasLastAttemptCorrect === null
        ? []
        : { questionId: id, lastSeenAt: lastSeenAt.getTime(), wasLastAttemptCorrect },
  );
}

async function readPlayedDayKeys(
  firestore: Firestore,
  key: DeviceKey,
  timeZone: string,
  now: Date,
): Promise<string[]> {
  const snapshot = await firestore
    .collection(getChildCollectionPath(key, 'rounds'))
    .where('startedAt', '>', subDays(now, CACHE_LIMITS.playedDayCount))
    .where('startedAt', '<=', now)
    .limit(MAX_RECENT_ROUND_COUNT)
    .get();
  const rounds = readEntities<Round>(snapshot);
  return getRecentDayKeys(rounds.map(({ startedAt }) => getDayKey(startedAt, timeZone)));
}

/** Updates `lastSeenAt` and returns what the device needs to decide which questions to download. */
export async function syncDevice(
  firestore: Firestore,
  key: DeviceKey,
  cursor: number | null,
): Promise<DeviceSync> {
  const now = new Date();
  const deviceReference = getDeviceReference(firestore, key);
  const [family, child, device] = await Promise.all([
    firestore
      .doc(getFamilyPath(key))
      .get()
      .then(readOptionalEntity<Family>),
    firestore
      .doc(getChildPath(key))
      .get()
      .then(readOptionalEntity<Child>),
    deviceReference.get().then(readOptionalEntity<Device>),
  ]);
  if (!family || !child || !device || device.revoked) throw createRevokedError(key);

  const { timeZone } = family;
  const [subjects, summaries, playedDayKeys] = await Promise.all([
    readSubjects(firestore, key),
    readChangedSummaries(firestore, key, cursor),
    readPlayedDayKeys(firestore, key, timeZone, now),
    deviceReference.update({ lastSeenAt: now }),
  ]);
  return {
    child: childProfileSchema.parse(child),
    timeZone,
    subjects,
    summaries,
    playedDayKeys,
    syncedAt: now.getTime(),
  };
}
