import assert from 'node:assert/strict';

import {
  deleteFamilyContract,
  DELETION_CONFIRMATION,
  requestExportContract,
} from '@pagesprout/domain/contracts/accounts';
import { getPageImageUrlContract } from '@pagesprout/domain/contracts/materials';
import type { ExportJob } from '@pagesprout/domain/exportJob';
import { getFamilyCollectionPath } from '@pagesprout/domain/paths';
import { readEntity } from '@pagesprout/functions/lib/documents';
import JSZip from 'jszip';
import sharp from 'sharp';

import { callFunction } from '../../src/lib/callFunction';
import type { SubjectScope } from '../../src/services/progress/progressService';
import { createPagePhoto } from '../fixtures/photoPage';
import { buildSampleWorksheet } from '../fixtures/sampleWorksheet';
import { admin } from '../testing/admin';
import { signInTestParent } from '../testing/clients';
import { createSubjectInNewFamily } from '../testing/records';
import { uploadAndProcess } from '../testing/uploads';
import { waitForTriggers } from '../testing/waitForTriggers';
import { waitUntil } from '../testing/waitUntil';

const PHOTO_LINES = [
  '# Parts of a plant',
  'The **root** is the part of a plant that takes in water from the soil.',
  'The **stem** is the part of a plant that carries water to the leaves.',
  'The **leaf** is the part of a plant that makes food from sunlight.',
  'The **flower** is the part of a plant that makes seeds.',
  'A **petal** is a coloured part of a flower that attracts insects.',
  '**Pollination** is the transfer of pollen from one flower to another.',
];

/** A link names the deployed host, so only its path and token are sent, to the emulator. */
async function downloadLink({ client }: SubjectScope, url: string): Promise<ArrayBuffer> {
  const { pathname, search } = new URL(url);
  const response = await fetch(client.functionsUrl + pathname + search);
  assert.equal(response.status, 200);
  return response.arrayBuffer();
}

async function checkProcessing(scope: SubjectScope, file: Uint8Array): Promise<void> {
  const material = await uploadAndProcess(scope.client, { ...scope, files: [file] });
  assert.equal(material.status, 'review_ready', `failCode is ${material.failCode}`);

  const input = { childId: scope.childId, materialId: material.id, pageNumber: 1 };
  const { url } = await callFunction(scope.client, getPageImageUrlContract, input);
  assert.equal((await sharp(await downloadLink(scope, url)).metadata()).format, 'jpeg');
  console.log(`${material.kind}: ${material.questionCount} questions on Node ${process.version}`);
}

async function checkExport(scope: SubjectScope, expectedFiles: Uint8Array[]): Promise<void> {
  const { exportJobId } = await callFunction(scope.client, requestExportContract, {});
  const jobs = admin.firestore.collection(getFamilyCollectionPath(scope, 'exportJobs'));
  const readJob = async (): Promise<ExportJob> => readEntity(await jobs.doc(exportJobId).get());
  await waitUntil('the export', async () => (await readJob()).status !== 'queued');

  const [volume] = (await readJob()).volumes;
  assert(volume, 'The export has no volume');
  const entries = (await JSZip.loadAsync(await downloadLink(scope, volume.url))).file(/original-/);
  assert.deepEqual(
    await Promise.all(entries.map((entry) => entry.async('nodebuffer'))),
    expectedFiles.map((file) => Buffer.from(file)),
  );
}

/** The family is the only one, so its deletion leaves nothing but the job that performs it. */
async function checkDeletion({ client }: SubjectScope): Promise<void> {
  const input = { confirmation: DELETION_CONFIRMATION, appleAuthorizationCode: null } as const;
  await callFunction(client, deleteFamilyContract, input);
  await waitUntil('the deletion', async () =>
    (await admin.firestore.listCollections()).every(({ id }) => id === 'deletionJobs'),
  );
}

/** Processes a PDF and a photo, then exports and deletes the family. The caller sets a timeout. */
export async function runDeployedScenarios(): Promise<void> {
  const photo = await createPagePhoto(PHOTO_LINES, {}, { rotationDegrees: 93 });
  const files = [await buildSampleWorksheet(), photo];
  const subject = await createSubjectInNewFamily();
  const scope = { ...subject, client: await signInTestParent(subject) };

  for (const file of files) await checkProcessing(scope, file);
  await waitForTriggers(scope);
  await checkExport(scope, files);
  console.log('The export holds both original files');
  await checkDeletion(scope);
  console.log('The deletion left no document or file');
}
