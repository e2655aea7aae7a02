import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { DocumentReference } from 'firebase-admin/firestore';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { LOOPBACK_HOST } from '../../../../dev/environment';
import { admin } from '../../../../dev/testing/admin';
import { createDownloadFunction } from '../downloadFile';
import { createFirestoreMediaStore } from '../firestoreMediaStore';

const MEGABYTE = 1024 * 1024;
const BYTES = Buffer.from('page');

let server;
const firestoreStore = createFirestoreMediaStore(
  admin.firestore,
  (token) => `http://${LOOPBACK_HOST}:${server.address().port}/?token=${token}`,
);

beforeAll(async () => {
  server = express().use(createDownloadFunction(firestoreStore)).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
});

afterAll(() => server.close());

const createPath = () => `families/${randomUUID()}`;
const getFutureDate = () => new Date(Date.now() + 600_000);

describe.each([
  ['the Firestore store', firestoreStore],
  ['the fake store', admin.mediaStore],
])('MediaStore contract: %s', (_name, store) => {
  async function putFile(path, bytes = BYTES, contentType = 'image/jpeg') {
    await store.put(path, bytes, contentType);
    return path;
  }

  it.each([0, 1, 900 * 1024, 900 * 1024 + 1])(
    'returns the %i bytes that were put',
    async (size) => {
      const bytes = randomBytes(size);
      const fileRef = await putFile(createPath(), bytes);
      expect(bytes.equals(await store.get(fileRef))).toBe(true);
    },
  );

  it('replaces a file with a shorter one', async () => {
    const fileRef = await putFile(createPath(), randomBytes(MEGABYTE));
    await putFile(fileRef, BYTES);
    expect(BYTES.equals(await store.get(fileRef))).toBe(true);
  });

  it('rejects an unknown fileRef with not_found', async () => {
    await expect(store.get(createPath())).rejects.toMatchObject({ code: 'not_found' });
  });

  it('serves a 30 MB export through a link', async () => {
    const bytes = randomBytes(30 * MEGABYTE);
    const fileRef = await putFile(`${createPath()}/1.zip`, bytes, 'application/zip');

    const response = await fetch(await store.getUrl(fileRef, getFutureDate()));

    expect(response.headers.get('content-type')).toBe('application/zip');
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    await store.remove(fileRef);
  });

  it('refuses an expired link', async () => {
    const url = await store.getUrl(await putFile(createPath()), new Date(Date.now() - 1));
    expect((await fetch(url)).status).toBe(404);
  });

  it('refuses an altered link', async () => {
    const url = await store.getUrl(await putFile(createPath()), getFutureDate());
    expect((await fetch(`${url}0`)).status).toBe(404);
  });

  it('refuses the link of a removed file', async () => {
    const fileRef = await putFile(createPath());
    const url = await store.getUrl(fileRef, getFutureDate());
    await store.remove(fileRef);
    expect((await fetch(url)).status).toBe(404);
  });

  it('removes every file below a path', async () => {
    const path = createPath();
    const fileRef = await putFile(`${path}/children/1/page`);
    await store.remove(path);
    await expect(store.get(fileRef)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('keeps a file whose name only starts with the removed path', async () => {
    const path = createPath();
    const fileRefs = [await putFile(`${path}0`), await putFile(`${path}-copy/page`)];
    await store.remove(path);
    for (const fileRef of fileRefs) expect(BYTES.equals(await store.get(fileRef))).toBe(true);
  });
});

describe('the Firestore store', () => {
  async function countDocuments(collection, fileRef) {
    const query = admin.firestore.collection(collection).where('fileRef', '==', fileRef);
    return (await query.select().get()).size;
  }

  it('deletes the chunks of a replaced file', async () => {
    const fileRef = createPath();
    await firestoreStore.put(fileRef, randomBytes(MEGABYTE), 'image/png');
    await firestoreStore.put(fileRef, BYTES, 'image/png');
    expect(await countDocuments('mediaChunks', fileRef)).toBe(1);
  });

  it('rejects a failed put only when its other chunks have been written', async () => {
    const fileRef = createPath();
    const { create } = DocumentReference.prototype;
    let writtenCount = 0;
    vi.spyOn(DocumentReference.prototype, 'create')
      .mockRejectedValueOnce(new Error('Unreachable'))
      .mockImplementationOnce(async function (fields) {
        await create.call(this, fields);
        writtenCount++;
      });

    const request = firestoreStore.put(fileRef, randomBytes(MEGABYTE), 'image/png');

    await expect(request).rejects.toThrow('Unreachable');
    expect(writtenCount).toBe(1);
  });

  it('leaves no manifest, chunk or link after a removal', async () => {
    const fileRef = createPath();
    await firestoreStore.put(fileRef, BYTES, 'image/png');
    await firestoreStore.getUrl(fileRef, getFutureDate());

    await firestoreStore.remove(fileRef);

    for (const collection of ['mediaFiles', 'mediaChunks', 'mediaLinks']) {
      expect(await countDocuments(collection, fileRef)).toBe(0);
    }
  });
});
