import type { Citation, MaterialSentences } from '@pagesprout/domain/contracts/review';
import { AppError } from '@pagesprout/domain/errors';
import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import {
  getMaterialPagesPath,
  getMaterialPath,
  type Material,
  type MaterialKey,
  type MaterialPage,
} from '@pagesprout/domain/material';
import { getChildCollectionPath, getChildPath } from '@pagesprout/domain/paths';
import {
  INITIAL_REVIEW_STATE,
  type Question,
  type QuestionContent,
  type QuestionSource,
} from '@pagesprout/domain/question';
import { normalizeText, UNREADABLE_MARK } from '@pagesprout/domain/text';
import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';

import { splitSentences } from '../generation/language/splitSentences';
import { assertExists, readEntities, readEntity, readOptionalEntity } from '../lib/documents';

const { maxExcerptLength, maxGeneratedCountPerMaterial, maxParentWrittenCountPerMaterial } =
  QUESTION_LIMITS;

interface WrittenQuestion extends MaterialKey {
  questionId: string;
  citation: Citation;
  content: QuestionContent;
}

function queryWrittenQuestions(firestore: Firestore, key: MaterialKey): Query {
  return firestore
    .collection(getChildCollectionPath(key, 'questions'))
    .where('materialId', '==', key.materialId)
    .where('origin', '==', 'parent');
}

function isCitable(sentence: string): boolean {
  return (
    sentence.length <= maxExcerptLength &&
    /[\p{L}\p{N}]/u.test(sentence) &&
    !sentence.includes(UNREADABLE_MARK)
  );
}

function getCitations({ pageNumber, text }: MaterialPage): Citation[] {
  const sentences = text
    .split('\n')
    .flatMap((line) => splitSentences(line).map(({ start, end }) => line.slice(start, end)))
    .map(normalizeText)
    .filter(isCitable);
  return [...new Set(sentences)].map((sourceExcerpt) => ({
    sourcePage: pageNumber,
    sourceExcerpt,
  }));
}

export async function listSentences(
  firestore: Firestore,
  key: MaterialKey,
): Promise<MaterialSentences> {
  const [material, pages, writtenQuestions] = await Promise.all([
    firestore.doc(getMaterialPath(key)).get(),
    firestore.collection(getMaterialPagesPath(key)).orderBy('pageNumber').get(),
    queryWrittenQuestions(firestore, key).get(),
  ]);
  assertExists(material);
  return {
    citations: readEntities<MaterialPage>(pages).flatMap(getCitations),
    remainingCount: maxParentWrittenCountPerMaterial - writtenQuestions.size,
  };
}

/** Creates a pending question that cites a sentence of the material. */
export async function writeQuestion(firestore: Firestore, input: WrittenQuestion): Promise<void> {
  const { childId, materialId, questionId, citation, content } = input;
  const materialReference = firestore.doc(getMaterialPath(input));
  const pageReference = firestore
    .collection(getMaterialPagesPath(input))
    .doc(`${citation.sourcePage}`);
  const reference = firestore.doc(`${getChildCollectionPath(input, 'questions')}/${questionId}`);

  await firestore.runTransaction(async (transaction) => {
    assertExists(await transaction.get(firestore.doc(getChildPath(input))));
    const { subjectId } = readEntity<Material>(await transaction.get(materialReference));
    const subjects = firestore.collection(getChildCollectionPath(input, 'subjects'));
    assertExists(await transaction.get(subjects.doc(subjectId)));

    const page = readOptionalEntity<MaterialPage>(await transaction.get(pageReference));
    if (!page || !normalizeText(page.text).includes(citation.sourceExcerpt)) {
      throw new AppError(
        'excerpt_not_on_page',
        `sourceExcerpt is not on sourcePage ${citation.sourcePage}`,
      );
    }

    const sentence = page.image?.sentences.find(({ text }) => text === citation.sourceExcerpt);
    const source: QuestionSource = { ...citation, sourceBounds: sentence?.bounds ?? [] };

    const writtenQuestions = readEntities<Question>(
      await transaction.get(queryWrittenQuestions(firestore, input)),
    );
    const updatedAt = FieldValue.serverTimestamp();
    const existingQuestion = writtenQuestions.find((question) => question.id === questionId);
    if (existingQuestion) {
      // The parent may have changed the text before repeating a request whose response was lost.
      if (existingQuestion.status !== 'pending' || existingQuestion.editedByParent) {
        throw new AppError('question_changed', `Question ${questionId} has since been changed`);
      }
      const revision = existingQuestion.revision + 1;
      transaction.update(reference, { ...content, ...source, revision, updatedAt });
      return;
    }
    if (writtenQuestions.length >= maxParentWrittenCountPerMaterial) {
      throw new AppError(
        'written_limit_reached',
        `Material ${materialId} has ${writtenQuestions.length} questions with origin parent`,
      );
    }

    const fields: Omit<Question, 'id' | 'updatedAt'> = {
      ...INITIAL_REVIEW_STATE,
      ...content,
      ...source,
      childId,
      subjectId,
      materialId,
      origin: 'parent',
      position: maxGeneratedCountPerMaterial + writtenQuestions.length,
      createdAt: new Date(),
    };
    transaction.create(reference, { ...fields, updatedAt });
  });
}
