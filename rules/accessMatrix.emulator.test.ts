import { randomUUID } from 'node:crypto';

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import {
  ATTEMPT,
  CHILD,
  CHILD_PATH,
  clients,
  FAMILY_PATH,
  ids,
  isAllowed,
  QUESTION,
  ROUND,
  writeAsServer,
} from './rulesEnvironment';

const DEVICES = ['ownDevice', 'secondDevice'];
const OWNER_READS = { get: ['owner'], list: ['owner'] };

const DEVICE_IDS = {
  secondDevice: ids.secondDevice,
  siblingDevice: ids.siblingDevice,
  revokedDevice: ids.revokedDevice,
  deletedDevice: ids.deletedDevice,
};

const REVIEW = {
  status: 'rejected',
  reviewedAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
  revision: 1,
};

const OWNER_READABLE_COLLECTIONS = [
  'subjects',
  'materials',
  'materials/material/pages',
  'devices',
  'questionSummaries',
  'conceptMastery',
  'dailyTotals',
];

const SERVER_ONLY_COLLECTIONS = [
  'deletionJobs',
  'mediaChunks',
  'mediaFiles',
  'mediaLinks',
  'mediaRemovals',
  'pairingCodes',
  'processingJobs',
  'rateLimits',
  'subjectDeletions',
  'subscriptions',
];

// Each case sends well-formed data, so only the caller's role decides. `allowed` lists the roles
// that succeed; every other role and operation must be refused.
const CASES = [
  {
    name: 'families',
    path: 'families',
    id: ids.family,
    update: { tier: 'family' },
    allowed: { get: ['owner'] },
  },
  ...['entitlements', 'exportJobs'].map((name) => ({
    name,
    path: `${FAMILY_PATH}/${name}`,
    allowed: OWNER_READS,
  })),
  {
    name: 'children',
    path: `${FAMILY_PATH}/children`,
    id: ids.child,
    fields: CHILD,
    update: { name: 'Zoë' },
    allowed: { ...OWNER_READS, update: ['owner'] },
  },
  ...OWNER_READABLE_COLLECTIONS.map((name) => ({
    name,
    path: `${CHILD_PATH}/${name}`,
    allowed: OWNER_READS,
  })),
  ...['pending', 'rejected', 'approved'].map((status) => {
    const readers = status === 'approved' ? ['owner', ...DEVICES] : ['owner'];
    return {
      name: `${status} questions`,
      path: `${CHILD_PATH}/questions`,
      fields: { ...QUESTION, status },
      filters: [where('status', '==', status)],
      update: REVIEW,
      allowed: { get: readers, list: readers, update: ['owner'] },
    };
  }),
  {
    name: 'rounds',
    path: `${CHILD_PATH}/rounds`,
    fields: ROUND,
    update: { score: 1 },
    allowed: { ...OWNER_READS, create: DEVICES, update: ['ownDevice'] },
  },
  {
    name: 'attempts',
    path: `${CHILD_PATH}/attempts`,
    fields: ATTEMPT,
    update: ATTEMPT,
    allowed: { ...OWNER_READS, create: DEVICES, update: ['ownDevice'] },
  },
  { name: 'an unlisted collection of a child', path: `${CHILD_PATH}/unlisted`, allowed: {} },
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({ name, path: name, allowed: {} })),
];

function getCreatedFields(fields, role) {
  return 'deviceId' in fields ? { ...fields, deviceId: DEVICE_IDS[role] ?? ids.device } : fields;
}

describe.each(CASES)('$name', ({ path, id, filters = [], allowed, ...testCase }) => {
  const { fields = { familyId: ids.family }, update = { value: 1 } } = testCase;
  const operations = {
    get: (client, documentId) => getDoc(doc(client, path, documentId)),
    list: (client) => getDocs(query(collection(client, path), ...filters)),
    create: (client, _documentId, role) =>
      setDoc(doc(client, path, randomUUID()), getCreatedFields(fields, role)),
    update: (client, documentId) => updateDoc(doc(client, path, documentId), update),
    delete: (client, documentId) => deleteDoc(doc(client, path, documentId)),
  };

  it.each(Object.keys(operations))('allows %s to the expected roles only', async (operation) => {
    const documentIds = Object.keys(clients).map(() => id ?? randomUUID());
    await writeAsServer(Object.fromEntries(documentIds.map((key) => [`${path}/${key}`, fields])));

    const allowedRoles = [];
    for (const [index, [role, client]] of Object.entries(clients).entries()) {
      if (await isAllowed(operations[operation](client, documentIds[index], role))) {
        allowedRoles.push(role);
      }
    }

    expect(allowedRoles).toEqual(allowed[operation] ?? []);
  });
});

it("refuses a device's query that does not filter by status", async () => {
  const questions = collection(clients.ownDevice, CHILD_PATH, 'questions');

  expect(await isAllowed(getDocs(questions))).toBe(false);
});
