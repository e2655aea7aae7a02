import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { INITIAL_REVIEW_STATE } from '@pagesprout/domain/question';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll } from 'vitest';

import { getConfiguredPorts, LOOPBACK_HOST } from '../dev/environment';

// Each refused write would otherwise be logged.
setLogLevel('silent');

// A project of its own, in which no trigger fires.
const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
  firestore: {
    host: LOOPBACK_HOST,
    port: getConfiguredPorts().firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  },
});
afterAll(() => environment.cleanup());

export const ids = {
  family: randomUUID(),
  child: randomUUID(),
  sibling: randomUUID(),
  device: randomUUID(),
  secondDevice: randomUUID(),
  siblingDevice: randomUUID(),
  revokedDevice: randomUUID(),
  deletedDevice: randomUUID(),
};

export const FAMILY_PATH = `families/${ids.family}`;
export const CHILD_PATH = `${FAMILY_PATH}/children/${ids.child}`;

function signIn(claims) {
  return environment.authenticatedContext(randomUUID(), claims).firestore();
}

function signInDevice(childId, deviceId) {
  return signIn({ role: 'device', familyId: ids.family, childId, deviceId });
}

export const clients = {
  owner: signIn({ role: 'parent', familyId: ids.family }),
  otherParent: signIn({ role: 'parent', familyId: randomUUID() }),
  accountWithoutFamily: signIn({}),
  ownDevice: signInDevice(ids.child, ids.device),
  secondDevice: signInDevice(ids.child, ids.secondDevice),
  siblingDevice: signInDevice(ids.sibling, ids.siblingDevice),
  revokedDevice: signInDevice(ids.child, ids.revokedDevice),
  deletedDevice: signInDevice(ids.child, ids.deletedDevice),
  signedOut: environment.unauthenticatedContext().firestore(),
};

/** Writes `documents`, a map from path to fields, as the server would. */
export function writeAsServer(documents) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, fields] of Object.entries(documents)) {
      batch.set(doc(firestore, path), fields, { merge: true });
    }
    await batch.commit();
  });
}

/** Returns whether the rules allow `request`. Any other failure is thrown. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

export const CHILD = { familyId: ids.family, name: 'Mia', schoolYear: 4, colour: 'violet' };

export const QUESTION = {
  ...INITIAL_REVIEW_STATE,
  childId: ids.child,
  stem: 'What is ice made of?',
  options: ['Water', 'Salt'],
  correctIndex: 0,
  explanation: 'Ice is frozen water.',
  concept: 'States of matter',
  sourcePage: 1,
  sourceExcerpt: 'Ice is frozen water.',
  updatedAt: new Date(0),
};

export const ROUND = {
  childId: ids.child,
  subjectId: randomUUID(),
  deviceId: ids.device,
  startedAt: new Date(0),
  endedAt: null,
  score: 0,
  questionCount: 8,
  flaggedQuestionIds: [],
};

export const ATTEMPT = {
  childId: ids.child,
  subjectId: ROUND.subjectId,
  deviceId: ids.device,
  roundId: randomUUID(),
  questionId: randomUUID(),
  concept: 'States of matter',
  chosenIndex: 1,
  chosenOptionText: 'Salt',
  answerKeyVersion: 0,
  correct: false,
  isComeback: false,
  reportedAt: new Date(0),
};

await writeAsServer({
  [FAMILY_PATH]: { tier: 'none' },
  [CHILD_PATH]: CHILD,
  [`${CHILD_PATH}/devices/${ids.device}`]: { revoked: false },
  [`${CHILD_PATH}/devices/${ids.secondDevice}`]: { revoked: false },
  [`${CHILD_PATH}/devices/${ids.revokedDevice}`]: { revoked: true },
  [`${FAMILY_PATH}/children/${ids.sibling}/devices/${ids.siblingDevice}`]: { revoked: false },
});
