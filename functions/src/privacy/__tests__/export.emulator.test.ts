import { randomUUID } from 'node:crypto';

import { requestExportContract } from '@pagesprout/domain/contracts/accounts';
import { EXPORT_LIFETIME_MS } from '@pagesprout/domain/exportJob';
import { getChildPath, getFamilyCollectionPath, getFamilyPath } from '@pagesprout/domain/paths';
import JSZip from 'jszip';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { admin } from '../../../../dev/testing/admin';
import { signInTestParent } from '../../../../dev/testing/clients';
import { createSubjectInNewFamily, createTestFamily } from '../../../../dev/testing/records';
import { callFunction } from '../../../../src/lib/callFunction';
import { readEntity } from '../../lib/documents';
import { buildExport } from '../buildExport';
import { MAX_LIVE_EXPORT_COUNT, removeExpiredExports, requestExport } from '../exportJobs';
import { MAX_VOLUME_BYTES } from '../zipVolumes';
import {
  addPopulatedChild,
  addStoredMaterial,
  createSubscribedFamily,
  listDocumentPaths,
} from './populateFamily';

const { firestore, mediaStore } = admin;
const POLL_OPTIONS = { timeout: 100_000, interval: 100 };

function getJobReference(family, exportJobId) {
  return firestore.doc(`${getFamilyCollectionPath(family, 'exportJobs')}/${exportJobId}`);
}

async function exportFamily(family) {
  const client = await signInTestParent(family);
  const { exportJobId } = await callFunction(client, requestExportContract, {});
  const reference = getJobReference(family, exportJobId);
  await vi.waitUntil(async () => (await reference.get()).get('status') !== 'queued', POLL_OPTIONS);
  return { ...readEntity(await reference.get()), reference };
}

/** Downloads and unzips every volume. Returns the bytes by entry name. */
async function downloadEntries(job) {
  const entries = {};
  for (const { url } of job.volumes) {
    const zip = await JSZip.loadAsync(await (await fetch(url)).arrayBuffer(), { checkCRC32: true });
    for (const file of Object.values(zip.files)) {
      entries[file.unsafeOriginalName] = await file.async('nodebuffer');
    }
  }
  return entries;
}

async function addJobRecord(family, fields) {
  const reference = getJobReference(family, randomUUID());
  const now = new Date();
  await reference.create({ fileRef: reference.path, startedAt: now, createdAt: now, ...fields });
  return reference;
}

describe('the export of a family with every kind of record', () => {
  let child, job, entries, records;

  beforeAll(async () => {
    const family = await createSubscribedFamily();
    child = await addPopulatedChild(family, { name: '../Zoë', title: '..\\a/b:c' });
    const dailyTotals = firestore.collection(`${getChildPath(child)}/dailyTotals`);
    await vi.waitUntil(async () => (await dailyTotals.get()).size === 1, POLL_OPTIONS);
    await exportFamily(family);
    job = await exportFamily(family);
    entries = await downloadEntries(job);
    records = Object.entries(entries)
      .filter(([name]) => name.endsWith('.json'))
      .flatMap(([, bytes]) => JSON.parse(bytes.toString()));
  });

  it('holds every document of the family', async () => {
    const paths = await listDocumentPaths(firestore.doc(getFamilyPath(child)));
    const expectedIds = paths.map((path) => path.split('/').at(-1));
    expect(new Set(records.map(({ id }) => id))).toEqual(new Set(expectedIds));
  });

  it('holds the original file unchanged, under a safe name', () => {
    const name = 'children/01 Zoë/materials/01 a b c/original-1.pdf';
    expect(entries[name]).toEqual(child.originalBytes);
  });

  it("holds no token hash and no earlier export's link", () => {
    expect(JSON.stringify(records)).not.toMatch(/secret-device-hash|http:/);
  });

  it('lasts 24 hours from its completion', () => {
    expect(job.expiresAt - job.startedAt).toBeGreaterThanOrEqual(EXPORT_LIFETIME_MS);
    expect(job.expiresAt - Date.now()).toBeLessThanOrEqual(EXPORT_LIFETIME_MS);
  });

  it('notifies the parent', async () => {
    await expect
      .poll(() => admin.notifier.listMessages(child.familyId))
      .toContainEqual({ type: 'export_ready', exportJobId: job.id });
  });

  it('is not built again when its event is redelivered', async () => {
    await buildExport(admin, job.reference);
    expect((await job.reference.get()).get('volumes')).toEqual(job.volumes);
  });
});

describe('an export', () => {
  it('is split into complete zip files above 30 MB', async () => {
    const subject = await createSubjectInNewFamily();
    const sizeBytes = MAX_VOLUME_BYTES / 2;
    const materials = [
      await addStoredMaterial(subject, { sizeBytes }),
      await addStoredMaterial(subject, { sizeBytes }),
    ];

    const job = await exportFamily(subject);
    const entries = await downloadEntries(job);

    expect(job.volumes).toHaveLength(2);
    materials.forEach(({ originalBytes }, index) => {
      const name = `children/01 Mia/materials/0${index + 1} Plants/original-1.pdf`;
      expect(entries[name].equals(originalBytes)).toBe(true);
    });
  });

  it('fails when an original file cannot be read', async () => {
    const subject = await createSubjectInNewFamily();
    await addStoredMaterial(subject);
    await mediaStore.remove(getChildPath(subject));

    expect(await exportFamily(subject)).toMatchObject({ status: 'failed', volumes: [] });
  });

  it('is not queued twice', async () => {
    const family = await createTestFamily();
    const expiresAt = new Date(Date.now() + EXPORT_LIFETIME_MS);
    const { id } = await addJobRecord(family, { status: 'queued', expiresAt });

    expect(await requestExport(firestore, family)).toEqual({ exportJobId: id });
  });

  it('is refused while the family has the most unexpired exports', async () => {
    const family = await createTestFamily();
    const expiresAt = new Date(Date.now() + EXPORT_LIFETIME_MS);
    for (let count = 0; count < MAX_LIVE_EXPORT_COUNT; count++) {
      await addJobRecord(family, { status: 'ready', expiresAt });
    }

    await expect(requestExport(firestore, family)).rejects.toMatchObject({
      code: 'export_limit_reached',
    });
  });

  it('has its files removed once it has expired', async () => {
    const job = await exportFamily(await createTestFamily());
    await job.reference.update({ expiresAt: new Date() });

    await removeExpiredExports(admin, new Date());

    expect(await mediaStore.list(job.fileRef)).toEqual([]);
    expect((await fetch(job.volumes[0].url)).status).toBe(404);
  });

  it('fails when its function crashed before the deadline', async () => {
    const fields = { status: 'queued', expiresAt: new Date() };
    const reference = await addJobRecord(await createTestFamily(), fields);

    await removeExpiredExports(admin, new Date());

    expect((await reference.get()).get('status')).toBe('failed');
  });
});
