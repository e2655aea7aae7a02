import { randomUUID } from 'node:crypto';

import {
  getMaterialPagesPath,
  getMaterialPath,
  type Material,
  type MaterialPage,
} from '@pagesprout/domain/material';
import { getConceptTitle } from '@pagesprout/domain/materialTitle';
import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { INITIAL_REVIEW_STATE, type Question } from '@pagesprout/domain/question';
import { FieldValue, type WithFieldValue } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { stageFiles } from '../media/fileRemovals';
import { type NewFile, putFiles } from '../media/putFiles';
import { notifyParent } from '../notifications/notifier';
import type { PipelinePage, PipelineQuestion, PipelineResult } from '../pipeline/types';
import { endJob, type ProcessingJob } from './processingJobs';

/** Keeps 30 pages of any script within Firestore's 10 MiB a request. */
const MAX_PAGE_TEXT_LENGTH = 50_000;

function getImageRef(directory: string, pageNumber: number): string {
  return `${directory}/page-${pageNumber}.jpg`;
}

function getImageFiles(pages: PipelinePage[], directory: string): NewFile[] {
  return pages.flatMap(({ pageNumber, image }) =>
    image
      ? {
          fileRef: getImageRef(directory, pageNumber),
          bytes: image.bytes,
          contentType: 'image/jpeg',
        }
      : [],
  );
}

function createPageFields(
  { pageNumber, text, image }: PipelinePage,
  directory: string,
): Omit<MaterialPage, 'id'> {
  const fileRef = getImageRef(directory, pageNumber);
  return {
    pageNumber,
    text: text.slice(0, MAX_PAGE_TEXT_LENGTH),
    image: image
      ? { fileRef, width: image.width, height: image.height, sentences: image.sentences }
      : null,
  };
}

function createQuestionFields(
  question: PipelineQuestion,
  position: number,
  material: Material,
): WithFieldValue<Omit<Question, 'id'>> {
  return {
    ...INITIAL_REVIEW_STATE,
    stem: question.stem,
    options: question.options,
    correctIndex: question.correctIndex,
    explanation: question.explanation,
    concept: question.concept,
    sourcePage: question.sourcePage,
    sourceExcerpt: question.sourceExcerpt,
    sourceBounds: question.sourceBounds,
    materialId: material.id,
    childId: material.childId,
    subjectId: material.subjectId,
    origin: 'generated',
    position,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Commits the questions, pages and status together, unless `job` has lost its lease. */
export async function completeJob(
  dependencies: Dependencies,
  job: ProcessingJob,
  { questions, pages, unreadablePageNumbers }: Extract<PipelineResult, { status: 'review_ready' }>,
): Promise<void> {
  const { firestore, mediaStore, notifier } = dependencies;
  const questionCollection = firestore.collection(getChildCollectionPath(job, 'questions'));
  const pageCollection = firestore.collection(getMaterialPagesPath(job));
  const readablePages = pages.filter((page) => !unreadablePageNumbers.includes(page.pageNumber));
  const conceptTitle = getConceptTitle(questions.map(({ concept }) => concept));
  const questionCount = questions.length;

  const isWritten = await stageFiles(dependencies, getMaterialPath(job), async (stage) => {
    await putFiles(mediaStore, getImageFiles(readablePages, stage.directory));
    return endJob(firestore, job, {
      status: 'review_ready',
      write(transaction, material) {
        for (const [position, question] of questions.entries()) {
          const fields = createQuestionFields(question, position, material);
          transaction.create(questionCollection.doc(randomUUID()), fields);
        }
        for (const page of readablePages) {
          const fields = createPageFields(page, stage.directory);
          transaction.set(pageCollection.doc(`${page.pageNumber}`), fields);
        }
        stage.keepFiles(transaction);
        const title = material.hasProvisionalTitle ? conceptTitle : material.title;
        return { title, hasProvisionalTitle: false, questionCount, unreadablePageNumbers };
      },
    });
  });

  if (!isWritten) return;
  const { familyId, childId, materialId } = job;
  await notifyParent(notifier, familyId, {
    type: 'questions_ready',
    childId,
    materialId,
    questionCount,
  });
}
