import { randomUUID } from 'node:crypto';

import {
  deleteMaterialContract,
  deleteSubjectContract,
  getPageImageUrlContract,
  renameMaterialContract,
  retryMaterialContract,
} from '@pagesprout/domain/contracts/materials';
import { getMaterialPagesPath } from '@pagesprout/domain/material';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { buildSampleWorksheet } from '../../../../dev/fixtures/sampleWorksheet';
import { admin } from '../../../../dev/testing/admin';
import {
  createTestClient,
  signInTestDevice,
  signInTestParent,
} from '../../../../dev/testing/clients';
import {
  createSubjectInNewFamily,
  createTestDevice,
  createTestFamily,
} from '../../../../dev/testing/records';
import { createTestRound } from '../../../../dev/testing/rounds';
import { uploadAndProcess } from '../../../../dev/testing/uploads';
import { callFunction } from '../../../../src/lib/callFunction';
import { createInspector } from './inspection';

const { readMaterial, readUsedCount, readCollection, listFiles } = createInspector(admin);

async function createProcessedMaterial() {
  const subject = await createSubjectInNewFamily();
  const client = await signInTestParent(subject);
  const files = [await buildSampleWorksheet(1)];
  const { id } = await uploadAndProcess(client, { ...subject, files });
  return { client, key: { ...subject, materialId: id } };
}

describe('on a processed material', () => {
  let client;
  let key;
  beforeAll(async () => ({ client, key } = await createProcessedMaterial()));

  it('getPageImageUrl links to a JPEG of a cited page', async () => {
    const { url } = await callFunction(client, getPageImageUrlContract, { ...key, pageNumber: 1 });
    const image = await (await fetch(url)).arrayBuffer();
    expect((await sharp(image).metadata()).format).toBe('jpeg');
  });

  it("getPageImageUrl gives another family's parent no link", async () => {
    const otherParent = await signInTestParent(await createTestFamily());
    await expect(
      callFunction(otherParent, getPageImageUrlContract, { ...key, pageNumber: 1 }),
    ).rejects.toMatchObject({ details: { code: 'not_found' } });
  });

  it.each([deleteMaterialContract, deleteSubjectContract])(
    "$name refuses another family's parent",
    async (contract) => {
      const otherParent = await signInTestParent(await createTestFamily());
      await expect(callFunction(otherParent, contract, key)).rejects.toMatchObject({
        details: { code: 'not_found' },
      });
      expect(await readMaterial(key)).not.toBeNull();
    },
  );

  it('renameMaterial refuses a material that does not exist', async () => {
    const input = { ...key, materialId: randomUUID(), title: 'Matter' };
    await expect(callFunction(client, renameMaterialContract, input)).rejects.toMatchObject({
      details: { code: 'not_found' },
    });
  });

  it.each([
    deleteMaterialContract,
    deleteSubjectContract,
    getPageImageUrlContract,
    renameMaterialContract,
    retryMaterialContract,
  ])('$name is refused signed out and to a device', async (contract) => {
    const device = await signInTestDevice(await createTestDevice(key));
    await expect(callFunction(createTestClient(), contract, key)).rejects.toMatchObject({
      details: { code: 'unauthenticated' },
    });
    await expect(callFunction(device, contract, key)).rejects.toMatchObject({
      details: { code: 'permission_denied' },
    });
  });
});

describe('deleteMaterial', () => {
  it('removes the questions, pages and files', async () => {
    const { client, key } = await createProcessedMaterial();

    await callFunction(client, deleteMaterialContract, key);

    expect(await readCollection(key, 'questions')).toEqual([]);
    expect((await admin.firestore.collection(getMaterialPagesPath(key)).get()).size).toBe(0);
    expect(await listFiles(key)).toEqual([]);
  });

  it('keeps the attempts and the charge', async () => {
    const { client, key } = await createProcessedMaterial();
    const [question] = await readCollection(key, 'questions');
    await createTestRound(await createTestDevice(key), [{ question, correct: true }]);

    await callFunction(client, deleteMaterialContract, key);

    expect(await readCollection(key, 'attempts')).toHaveLength(1);
    expect(await readUsedCount(key)).toBe(1);
  });
});
