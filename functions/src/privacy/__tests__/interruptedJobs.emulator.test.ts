import { randomUUID } from 'node:crypto';

import { getChildPath, getFamilyCollectionPath, getFamilyPath } from '@pagesprout/domain/paths';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it, vi } from 'vitest';

import { createChild } from '../../families/createChild';
import { readEntities } from '../../lib/documents';
import { createInspector } from '../../materials/__tests__/inspection';
import {
  createSubject,
  dependencies,
  queueJob,
  returnQuestions,
} from '../../materials/__tests__/jobFixture';
import { processMaterial } from '../../materials/processMaterial';
import { buildExport } from '../buildExport';
import { runDeletionJob } from '../deletionJobs';
import { removeExpiredExports, requestExport } from '../exportJobs';
import { deleteChild, deleteFamily } from '../startDeletion';

const { firestore, mediaStore, auth } = dependencies;
const { readUsedCount } = createInspector(dependencies);

const rejectAsUnreachable = () => Promise.reject(new Error('Unreachable'));

async function runDeletionPass({ familyId }, overrides = {}) {
  const jobs = firestore.collection('deletionJobs').where('familyId', '==', familyId);
  const [job] = readEntities(await jobs.get());
  await runDeletionJob({ ...dependencies, ...overrides }, job, new Date());
}

describe('deleting a child', () => {
  it('releases the upload of a material that is still being processed', async () => {
    const job = await queueJob();
    await deleteChild(firestore, job);
    await runDeletionPass(job);

    await processMaterial(dependencies, returnQuestions, job);

    expect(await readUsedCount(job)).toBe(0);
  });

  it('is not undone by a late repeat of the request that created the child', async () => {
    const child = await createSubject();
    await deleteChild(firestore, child);

    await expect(
      createChild(firestore, child, { name: 'Mia', schoolYear: 4, colour: 'teal' }),
    ).rejects.toMatchObject({ code: 'not_found' });

    expect((await firestore.doc(getFamilyPath(child)).get()).get('childCount')).toBe(0);
  });
});

describe('deleting a family', () => {
  function createAppleTokenRevoker() {
    return { exchangeCode: vi.fn().mockResolvedValue('refresh-token'), revoke: vi.fn() };
  }

  async function requestDeletion(appleTokenRevoker) {
    const family = await createSubject();
    await deleteFamily({ ...dependencies, appleTokenRevoker }, family, 'apple-code');
    return family;
  }

  it('deletes the account while the bulk Auth API, limited to 1 request a second, refuses', async () => {
    const family = await createSubject();
    const limitedAuth = Object.create(auth, { deleteUsers: { value: rejectAsUnreachable } });

    await deleteFamily({ ...dependencies, auth: limitedAuth }, family, null);

    await expect(auth.getUser(family.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it("repeats a failed revocation of Apple's token until it succeeds", async () => {
    const appleTokenRevoker = createAppleTokenRevoker();
    appleTokenRevoker.revoke.mockImplementationOnce(rejectAsUnreachable);
    const family = await requestDeletion(appleTokenRevoker);

    await expect(runDeletionPass(family, { appleTokenRevoker })).rejects.toThrow('Unreachable');
    await runDeletionPass(family, { appleTokenRevoker });
    await runDeletionPass(family, { appleTokenRevoker });

    expect(appleTokenRevoker.exchangeCode.mock.calls).toEqual([['apple-code']]);
    expect(appleTokenRevoker.revoke.mock.calls).toEqual([['refresh-token'], ['refresh-token']]);
  });

  it("removes the family's data while Apple is unreachable", async () => {
    const appleTokenRevoker = { ...createAppleTokenRevoker(), exchangeCode: rejectAsUnreachable };
    const family = await requestDeletion(appleTokenRevoker);

    await expect(runDeletionPass(family, { appleTokenRevoker })).rejects.toThrow('Unreachable');

    expect(await firestore.doc(getChildPath(family)).listCollections()).toEqual([]);
  });

  it('does not repeat an authorization code that Apple has refused', async () => {
    const appleTokenRevoker = createAppleTokenRevoker();
    appleTokenRevoker.exchangeCode.mockResolvedValue(null);
    const family = await requestDeletion(appleTokenRevoker);

    await runDeletionPass(family, { appleTokenRevoker });
    await runDeletionPass(family, { appleTokenRevoker });

    expect(appleTokenRevoker.exchangeCode).toHaveBeenCalledOnce();
  });
});

describe('an export', () => {
  async function queueExport(expiresAt) {
    const family = await createSubject();
    const { exportJobId } = await requestExport(firestore, family);
    const path = `${getFamilyCollectionPath(family, 'exportJobs')}/${exportJobId}`;
    await firestore.doc(path).update({ expiresAt });
    return firestore.doc(path);
  }

  it('is not built when its event arrives after the deadline', async () => {
    const reference = await queueExport(new Date());

    await buildExport(dependencies, reference);

    expect(await mediaStore.list(reference.path)).toEqual([]);
  });

  it('keeps its files when it starts late and the sweep runs meanwhile', async () => {
    const reference = await queueExport(addMinutes(new Date(), 2));
    async function put(...parameters) {
      await mediaStore.put(...parameters);
      await removeExpiredExports(dependencies, addMinutes(new Date(), 3));
    }

    await buildExport({ ...dependencies, mediaStore: { ...mediaStore, put } }, reference);

    expect(await mediaStore.list(reference.path)).toHaveLength(1);
  });

  it("has its expired files removed although an earlier export's removal fails", async () => {
    const failingReference = await queueExport(new Date(0));
    const reference = await queueExport(new Date(1));
    await mediaStore.put(`${reference.path}/${randomUUID()}`, Buffer.of(1), 'application/zip');
    const remove = (path) =>
      path === failingReference.path ? rejectAsUnreachable() : mediaStore.remove(path);

    await removeExpiredExports({ firestore, mediaStore: { ...mediaStore, remove } }, new Date());

    expect(await mediaStore.list(reference.path)).toEqual([]);
  });
});
