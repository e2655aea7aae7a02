import { randomUUID } from 'node:crypto';

import { buildSampleWorksheet } from '../../../../dev/fixtures/sampleWorksheet';
import { admin } from '../../../../dev/testing/admin';
import {
  connectTriggerFreeProject,
  createTriggerFreeSubject,
} from '../../../../dev/testing/triggerFreeProject';
import { readEntities } from '../../lib/documents';
import { PROCESSING_JOBS } from '../processingJobs';
import { uploadMaterial } from '../uploadMaterial';

/** A project in which no trigger fires, so that a test decides when and how each job runs. */
export const dependencies = {
  ...admin,
  firestore: connectTriggerFreeProject(`demo-${randomUUID().slice(0, 8)}`),
};

export const PDF = await buildSampleWorksheet(2);

export const createSubject = () => createTriggerFreeSubject(dependencies.firestore);

export function createUpload(subject, overrides = {}) {
  const metadata = { title: 'Worksheet', hasProvisionalTitle: false, sha256: '' };
  return { ...subject, ...metadata, materialId: randomUUID(), files: [PDF], ...overrides };
}

export async function findJob({ materialId }) {
  const jobs = dependencies.firestore.collection(PROCESSING_JOBS);
  return readEntities(await jobs.where('materialId', '==', materialId).get())[0];
}

/** Uploads a material and returns its unclaimed job, with the `subjectId`. */
export async function queueJob(subject, overrides) {
  const upload = createUpload(subject ?? (await createSubject()), overrides);
  await uploadMaterial(dependencies, upload);
  return { ...(await findJob(upload)), subjectId: upload.subjectId };
}

export const READY_RESULT = {
  status: 'review_ready',
  unreadablePageNumbers: [3],
  pages: [
    {
      pageNumber: 1,
      text: 'Ice is solid.',
      image: {
        bytes: Buffer.of(1),
        width: 7,
        height: 9,
        sentences: [{ text: 'Ice is solid.', bounds: [] }],
      },
    },
    { pageNumber: 2, text: 'Steam is a gas.' },
    { pageNumber: 3, text: '' },
  ],
  questions: ['Which of these is a solid?', 'Which of these is frozen?'].map((stem) => ({
    stem,
    options: ['Ice', 'Steam'],
    correctIndex: 0,
    explanation: 'Ice is solid water.',
    concept: 'States of matter',
    sourcePage: 1,
    sourceExcerpt: 'Ice is solid.',
    sourceBounds: [{ x: 0.1, y: 0.2, width: 0.3, height: 0.02 }],
  })),
};

export const returnQuestions = async () => READY_RESULT;

export const returnFailure = async () => ({
  status: 'failed',
  failCode: 'no_questions',
  pages: [],
  unreadablePageNumbers: [],
});

export function waitForAbort(_input, { signal }) {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}
