import {
  deleteChildContract,
  deleteFamilyContract,
  RECENT_SIGN_IN_MS,
} from '@pagesprout/domain/contracts/accounts';
import { getChildCollectionPath, getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import { describe, expect, it } from 'vitest';

import { buildSampleWorksheet } from '../../../../dev/fixtures/sampleWorksheet';
import { admin } from '../../../../dev/testing/admin';
import { signInTestDevice, signInTestParent } from '../../../../dev/testing/clients';
import {
  createTestChild,
  createTestDevice,
  createTestFamily,
  createTestSubject,
} from '../../../../dev/testing/records';
import { sendUpload } from '../../../../dev/testing/uploads';
import { callFunction } from '../../../../src/lib/callFunction';
import { readEntities } from '../../lib/documents';
import { createPrivacyFunctions } from '../createPrivacyFunctions';
import { resumeDeletionJobs, runDeletionJob, SETTLING_DURATION_MS } from '../deletionJobs';
import { deleteFamily } from '../startDeletion';
import { addPopulatedChild, createSubscribedFamily, listDocumentPaths } from './populateFamily';

const { firestore, mediaStore, auth } = admin;
const NOT_FOUND_ERROR = { details: { code: 'not_found' } };
const DELETION_INPUT = { confirmation: 'DELETE', appleAuthorizationCode: null };

async function readJobs({ familyId }) {
  const jobs = firestore.collection('deletionJobs').where('familyId', '==', familyId);
  return readEntities(await jobs.get());
}

/** Returns every document, file and account that still exists for the family or child. */
async function listRemains(rootPath, [field, id], uids) {
  const remains = [
    ...(await listDocumentPaths(firestore.doc(rootPath))),
    ...(await mediaStore.list(rootPath)),
    ...(await auth.getUsers(uids.map((uid) => ({ uid })))).users.map(({ uid }) => uid),
  ];
  for (const collection of await firestore.listCollections()) {
    if (collection.id === 'deletionJobs') continue;
    const { docs } = await collection.where(field, '==', id).get();
    remains.push(...docs.map(({ ref }) => ref.path));
  }
  return remains;
}

function listFamilyRemains(key) {
  const uids = [key.uid, key.deviceId].filter(Boolean);
  return listRemains(getFamilyPath(key), ['familyId', key.familyId], uids);
}

function listChildRemains(key) {
  return listRemains(getChildPath(key), ['childId', key.childId], [key.deviceId]);
}

function runFinalPass(job, dependencies = admin) {
  return runDeletionJob(dependencies, job, new Date(Date.now() + SETTLING_DURATION_MS));
}

async function requestChildDeletion(caller, { childId }) {
  await callFunction(await signInTestParent(caller), deleteChildContract, { childId });
}

describe('deleting a child', () => {
  it("removes the child's documents, files, pairing codes and device accounts only", async () => {
    const family = await createSubscribedFamily();
    const child = await addPopulatedChild(family);
    const sibling = await addPopulatedChild(family, { name: 'Theo' });
    const siblingRemains = await listChildRemains(sibling);

    await requestChildDeletion(family, child);

    await expect.poll(() => listChildRemains(child)).toEqual([]);
    expect(await listChildRemains(sibling)).toEqual(expect.arrayContaining(siblingRemains));
  });

  it('lowers childCount once when the request is repeated', async () => {
    const child = await createTestChild(await createTestFamily());
    await requestChildDeletion(child, child);
    await expect(requestChildDeletion(child, child)).rejects.toMatchObject(NOT_FOUND_ERROR);

    expect((await firestore.doc(getFamilyPath(child)).get()).get('childCount')).toBe(0);
  });

  it("refuses to delete another family's child", async () => {
    const child = await createTestChild(await createTestFamily());
    await expect(requestChildDeletion(await createTestFamily(), child)).rejects.toMatchObject(
      NOT_FOUND_ERROR,
    );

    expect((await firestore.doc(getChildPath(child)).get()).exists).toBe(true);
  });
});

describe('deleting a family', () => {
  it('removes every document, file, export and account', async () => {
    const key = await addPopulatedChild(await createSubscribedFamily());
    await mediaStore.put(
      `${getFamilyPath(key)}/exportJobs/1/1.zip`,
      Buffer.of(1),
      'application/zip',
    );

    await callFunction(await signInTestParent(key), deleteFamilyContract, DELETION_INPUT);

    await expect.poll(() => listFamilyRemains(key)).toEqual([]);
  });

  it('leaves no active device and no parent account by the time that it returns', async () => {
    const key = await createTestDevice(await createTestChild(await createTestFamily()));
    await deleteFamily(admin, key, null);

    const devices = firestore.collection(getChildCollectionPath(key, 'devices'));
    expect((await devices.where('revoked', '==', false).get()).size).toBe(0);
    await expect(auth.getUser(key.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('keeps the job until a pass succeeds after the settling time', async () => {
    const family = await createTestFamily();
    await deleteFamily(admin, family, null);
    const [job] = await readJobs(family);
    const unreachableStore = { remove: () => Promise.reject(new Error('Unreachable')) };

    await runDeletionJob(admin, job, new Date());
    await expect(runFinalPass(job, { ...admin, mediaStore: unreachableStore })).rejects.toThrow();
    expect(await readJobs(family)).toHaveLength(1);

    await runFinalPass(job);
    expect(await readJobs(family)).toEqual([]);
  });

  it('resumes with what an interrupted pass left below a deleted parent document', async () => {
    const key = await createTestDevice(await createTestChild(await createTestFamily()));
    await deleteFamily(admin, key, null);
    await expect.poll(() => listFamilyRemains(key)).toEqual([]);
    const orphanPath = `${getChildPath(key)}/materials/orphan/pages/1`;
    await firestore.doc(orphanPath).create({ text: 'Roots' });
    await mediaStore.put(orphanPath, Buffer.of(1), 'image/png');
    await auth.createUser({ uid: key.deviceId });

    await resumeDeletionJobs(admin);

    expect(await listFamilyRemains(key)).toEqual([]);
  });

  it('leaves nothing of uploads that are in flight', async () => {
    const key = await createTestSubject(await createTestChild(await createSubscribedFamily()));
    const client = await signInTestParent(key);
    const upload = { ...key, files: [await buildSampleWorksheet()] };
    await sendUpload(client, upload);

    await Promise.allSettled([sendUpload(client, upload), deleteFamily(admin, key, null)]);
    await runFinalPass((await readJobs(key))[0]);

    await expect.poll(() => listFamilyRemains(key)).toEqual([]);
  });

  it('is refused without the confirmation word', async () => {
    const client = await signInTestParent(await createTestFamily());
    await expect(
      callFunction(client, deleteFamilyContract, { ...DELETION_INPUT, confirmation: 'yes' }),
    ).rejects.toMatchObject({ details: { code: 'invalid_argument' } });
  });

  it("is refused to a child's device", async () => {
    const device = await createTestDevice(await createTestChild(await createTestFamily()));
    await expect(
      callFunction(await signInTestDevice(device), deleteFamilyContract, DELETION_INPUT),
    ).rejects.toMatchObject({ details: { code: 'permission_denied' } });
  });
});

it.each(['deleteFamily', 'requestExport'])('%s needs a recent sign-in', async (name) => {
  const { uid, familyId } = await createTestFamily();
  const authTime = (Date.now() - RECENT_SIGN_IN_MS) / 1000 - 1;
  const token = { uid, familyId, role: 'parent', auth_time: authTime };

  await expect(
    createPrivacyFunctions(admin)[name].run({ auth: { token }, data: DELETION_INPUT }),
  ).rejects.toMatchObject({ details: { code: 'recent_sign_in_required' } });
});
