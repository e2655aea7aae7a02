import {
  deleteMaterialContract,
  deleteSubjectContract,
  renameMaterialContract,
  retryMaterialContract,
  type UploadMetadata,
} from '@pagesprout/domain/contracts/materials';
import { toEntity } from '@pagesprout/domain/entity';
import { AppError } from '@pagesprout/domain/errors';
import type { Material } from '@pagesprout/domain/material';
import type { Question } from '@pagesprout/domain/question';
import type { Subject } from '@pagesprout/domain/subject';
import { getDocsFromServer, orderBy, query, where } from 'firebase/firestore';

import { callDeletionFunction, callFunction } from '../../lib/callFunction';
import { type LiveSource, watchDocument, watchQuery } from '../../lib/liveSources';
import { getChildCollection, getChildDocument } from '../../lib/references';
import { withTimeout } from '../../lib/withTimeout';
import type { ChildScope } from '../scopes';
import type { LocalFiles, TransferOptions } from './materialServices';
import { assertUploadAccepted, getUploadTarget } from './uploadRequest';

export function watchMaterial(scope: ChildScope, materialId: string): LiveSource<Material> {
  return watchDocument(getChildDocument(scope, 'materials', materialId));
}

export function watchSubject(scope: ChildScope, subjectId: string): LiveSource<Subject> {
  return watchDocument(getChildDocument(scope, 'subjects', subjectId));
}

export function watchSubjectMaterials(
  scope: ChildScope,
  subjectId: string,
): LiveSource<Material[]> {
  const materials = getChildCollection(scope, 'materials');
  return watchQuery(
    query(materials, where('subjectId', '==', subjectId), orderBy('createdAt', 'desc')),
  );
}

export function watchMaterialQuestions(
  scope: ChildScope,
  materialId: string,
): LiveSource<Question[]> {
  const questions = getChildCollection(scope, 'questions');
  return watchQuery(query(questions, where('materialId', '==', materialId)));
}

/** Returns a material of the child with `sha256`, preferring one that has not failed. */
export async function findMaterialByHash(
  scope: ChildScope,
  sha256: string,
): Promise<Material | undefined> {
  const matches = query(getChildCollection(scope, 'materials'), where('sha256', '==', sha256));
  const { docs } = await withTimeout(getDocsFromServer(matches));
  const materials = docs.map((document) => toEntity<Material>(document.id, document.data()));
  return materials.find(({ status }) => status !== 'failed') ?? materials[0];
}

export async function uploadMaterial(
  { client }: ChildScope,
  localFiles: LocalFiles,
  upload: UploadMetadata & { uris: string[] },
  options: TransferOptions,
): Promise<void> {
  const { uris, ...metadata } = upload;
  const target = await getUploadTarget(client, metadata);
  const response = await localFiles.postFiles(uris, target, options).catch((error: unknown) => {
    throw new AppError('upload_failed', 'The upload request had no response', { cause: error });
  });
  assertUploadAccepted(response);
}

export function retryMaterial({ client, childId }: ChildScope, materialId: string): Promise<void> {
  return callFunction(client, retryMaterialContract, { childId, materialId });
}

export function renameMaterial(
  { client, childId }: ChildScope,
  materialId: string,
  title: string,
): Promise<void> {
  return callFunction(client, renameMaterialContract, { childId, materialId, title });
}

export function deleteMaterial({ client, childId }: ChildScope, materialId: string): Promise<void> {
  return callDeletionFunction(client, deleteMaterialContract, { childId, materialId });
}

export function deleteSubject({ client, childId }: ChildScope, subjectId: string): Promise<void> {
  return callDeletionFunction(client, deleteSubjectContract, { childId, subjectId });
}
