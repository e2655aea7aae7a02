import { getPageImageUrlContract } from '@pagesprout/domain/contracts/materials';
import {
  type Citation,
  listSentencesContract,
  type MaterialSentences,
  writeQuestionContract,
} from '@pagesprout/domain/contracts/review';
import { toEntity } from '@pagesprout/domain/entity';
import { AppError } from '@pagesprout/domain/errors';
import type { Material, MaterialPage } from '@pagesprout/domain/material';
import type { QuestionContent } from '@pagesprout/domain/question';
import { doc, getDoc, query, where } from 'firebase/firestore';

import { callFunction } from '../../lib/callFunction';
import { type LiveSource, watchQuery } from '../../lib/liveSources';
import { getChildCollection, getChildDocument } from '../../lib/references';
import type { ChildScope } from '../scopes';

export interface SourcePage {
  text: string;
  image: { url: string; aspectRatio: number } | null;
}

export function watchProcessedMaterials(scope: ChildScope): LiveSource<Material[]> {
  const materials = getChildCollection(scope, 'materials');
  return watchQuery(query(materials, where('status', '==', 'review_ready')));
}

export async function fetchSourcePage(
  scope: ChildScope,
  materialId: string,
  pageNumber: number,
): Promise<SourcePage> {
  const reference = doc(getChildDocument(scope, 'materials', materialId), `pages/${pageNumber}`);
  const fields = (await getDoc(reference)).data();
  if (!fields) throw new AppError('not_found', `Document ${reference.path} does not exist`);

  const { text, image } = toEntity<MaterialPage>(reference.id, fields);
  if (!image) return { text, image: null };
  const input = { childId: scope.childId, materialId, pageNumber };
  const { url } = await callFunction(scope.client, getPageImageUrlContract, input);
  return { text, image: { url, aspectRatio: image.width / image.height } };
}

export function fetchSentences(
  { client, childId }: ChildScope,
  materialId: string,
): Promise<MaterialSentences> {
  return callFunction(client, listSentencesContract, { childId, materialId });
}

export function writeQuestion(
  { client, childId }: ChildScope,
  input: { materialId: string; questionId: string; citation: Citation; content: QuestionContent },
): Promise<void> {
  return callFunction(client, writeQuestionContract, { childId, ...input });
}
