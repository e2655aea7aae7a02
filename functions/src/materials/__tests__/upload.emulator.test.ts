import { randomUUID } from 'node:crypto';

import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { buildSampleWorksheet } from '../../../../dev/fixtures/sampleWorksheet';
import { admin } from '../../../../dev/testing/admin';
import { signInTestDevice, signInTestParent } from '../../../../dev/testing/clients';
import {
  createSubjectInNewFamily,
  createTestDevice,
  createTestFamily,
} from '../../../../dev/testing/records';
import { sendUpload, uploadAndProcess, waitUntilProcessed } from '../../../../dev/testing/uploads';
import { getUploadLimit } from '../uploadRateLimit';
import { createInspector } from './inspection';

const { readUsedCount, readCollection, listFiles } = createInspector(admin);
const PDF = await buildSampleWorksheet(1);

async function createUpload(familyOverrides = {}) {
  const subject = await createSubjectInNewFamily(familyOverrides);
  return { client: await signInTestParent(subject), upload: { ...subject, files: [PDF] } };
}

function createGreyImage(width, height) {
  const create = { width, height, channels: 3, background: '#888' };
  return sharp({ create }).jpeg().toBuffer();
}

describe('uploadMaterial', () => {
  it('stores the original file and charges one upload', async () => {
    const { client, upload } = await createUpload();

    const material = await uploadAndProcess(client, { ...upload, title: 'Été & “hiver”' });

    expect(material).toMatchObject({ title: 'Été & “hiver”', kind: 'pdf', status: 'review_ready' });
    expect(await admin.mediaStore.get(material.files[0].fileRef)).toEqual(PDF);
    expect(await readUsedCount(upload)).toBe(1);
  });

  it('creates one material from concurrent requests with the same id', async () => {
    const { client, upload } = await createUpload();
    const repeatedUpload = { ...upload, materialId: randomUUID() };

    await Promise.all([sendUpload(client, repeatedUpload), sendUpload(client, repeatedUpload)]);

    const { files } = await waitUntilProcessed(repeatedUpload);
    expect(await readUsedCount(upload)).toBe(1);
    expect((await listFiles(upload)).filter((fileRef) => fileRef.includes('original'))).toEqual([
      files[0].fileRef,
    ]);
  });

  it('gives the last upload of a plan to one of three concurrent requests', async () => {
    const uploadUsage = { lifetimeCount: 2, monthKey: '2020-01', monthCount: 2 };
    const { client, upload } = await createUpload({ uploadUsage });

    const outcomes = await Promise.allSettled([1, 2, 3].map(() => sendUpload(client, upload)));

    expect(outcomes.map(({ reason }) => reason?.code ?? 'accepted').sort()).toEqual([
      'accepted',
      'upload_limit_reached',
      'upload_limit_reached',
    ]);
    expect(await readUsedCount(upload)).toBe(3);
  });

  it('fails a photo with no readable text, at no cost', async () => {
    const { client, upload } = await createUpload();

    const files = [await createGreyImage(900, 1200)];
    const material = await uploadAndProcess(client, { ...upload, files });

    expect(material.failReason).toBe('text not readable; retake in good light');
    expect(await readUsedCount(upload)).toBe(0);
  });

  it.each([
    ['file_empty', () => Buffer.of()],
    ['file_type_unsupported', () => Buffer.from('Plain text')],
    ['file_damaged', () => PDF.subarray(0, PDF.length / 2)],
    ['pdf_too_many_pages', () => buildSampleWorksheet(MATERIAL_LIMITS.maxPageCount + 1)],
    ['pdf_too_large', () => Buffer.concat([PDF], MATERIAL_LIMITS.maxPdfBytes + 1)],
    ['image_too_small', () => createGreyImage(799, 1200)],
  ])('refuses with %s, and stores and charges nothing', async (code, createFile) => {
    const { client, upload } = await createUpload();

    const request = sendUpload(client, { ...upload, files: [await createFile()] });

    await expect(request).rejects.toMatchObject({ code });
    expect(await readCollection(upload, 'materials')).toEqual([]);
    expect(await listFiles(upload)).toEqual([]);
    expect(await readUsedCount(upload)).toBe(0);
  });

  it.each([
    ['fileSizes that differ from the body', { fileSizes: [1] }],
    ['a materialId that is a path', { materialId: '../other' }],
    ['an overlong title', { title: 'a'.repeat(MATERIAL_LIMITS.maxTitleLength + 1) }],
  ])('refuses %s', async (_name, overrides) => {
    const { client, upload } = await createUpload();
    await expect(sendUpload(client, { ...upload, ...overrides })).rejects.toMatchObject({
      code: 'invalid_argument',
    });
  });

  it('refuses a request with no valid ID token', async () => {
    const { client, upload } = await createUpload();
    const auth = { currentUser: { getIdToken: async () => '' } };
    await expect(sendUpload({ ...client, auth }, upload)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it("refuses a child's device", async () => {
    const { upload } = await createUpload();
    const device = await signInTestDevice(await createTestDevice(upload));
    await expect(sendUpload(device, upload)).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it("refuses another family's child, and keeps no file", async () => {
    const { upload } = await createUpload();
    const otherFamily = await createTestFamily();

    const request = sendUpload(await signInTestParent(otherFamily), upload);

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
    expect(await listFiles({ ...upload, ...otherFamily })).toEqual([]);
  });

  it('counts refused files towards the rate limit', async () => {
    const { client, upload } = await createUpload();
    const { id, maxCount, windowMs } = getUploadLimit(upload);
    const expiresAt = new Date(Date.now() + windowMs);
    await admin.firestore.doc(`rateLimits/${id}`).set({ count: maxCount - 1, expiresAt });
    await expect(sendUpload(client, { ...upload, files: [Buffer.of()] })).rejects.toThrow();

    await expect(sendUpload(client, upload)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('accepts uploads again when the rate window has expired', async () => {
    const { client, upload } = await createUpload();
    const { id, maxCount } = getUploadLimit(upload);
    await admin.firestore.doc(`rateLimits/${id}`).set({ count: maxCount, expiresAt: new Date(0) });

    await expect(sendUpload(client, upload)).resolves.toHaveProperty('materialId');
  });
});
