import { randomUUID } from 'node:crypto';

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../dependencies';

/** Longer than any function runs, so that the sweep never removes files that are being staged. */
const REMOVAL_DELAY_MS = 15 * 60 * 1000;

/** While this document exists, no other document refers to the files below `path`. */
interface FileRemoval {
  path: string;
  dueAt: Date;
}

export const FILE_REMOVALS = 'mediaRemovals';

function createFileRemoval(path: string): FileRemoval {
  return { path, dueAt: new Date(Date.now() + REMOVAL_DELAY_MS) };
}

function createRemovalReference(firestore: Firestore): DocumentReference {
  return firestore.collection(FILE_REMOVALS).doc(randomUUID());
}

/** Records, as part of `transaction`, that the files below `path` are to be removed. */
export function scheduleFileRemoval(
  firestore: Firestore,
  transaction: Transaction,
  path: string,
): DocumentReference {
  const reference = createRemovalReference(firestore);
  transaction.create(reference, createFileRemoval(path));
  return reference;
}

/** Carries out the removal at `reference`, if it exists. After a failure the sweep repeats it. */
export async function runFileRemoval(
  { mediaStore }: Dependencies,
  reference: DocumentReference,
): Promise<void> {
  try {
    const removal = await reference.get();
    if (!removal.exists) return;
    await mediaStore.remove(removal.get('path'));
    await reference.delete();
  } catch (error) {
    logger.warn(`File removal ${reference.id} failed and is left to the sweep`, error);
  }
}

export interface FileStage {
  /** A new path below the owner's, for the files of this operation only. */
  directory: string;
  /** Keeps the files if `transaction` commits. */
  keepFiles(transaction: Transaction): void;
}

/** Runs `operation`, then removes the files that it stored unless it committed `keepFiles`. */
export async function stageFiles<Result>(
  dependencies: Dependencies,
  ownerPath: string,
  operation: (stage: FileStage) => Promise<Result>,
): Promise<Result> {
  const reference = createRemovalReference(dependencies.firestore);
  const directory = `${ownerPath}/${reference.id}`;
  await reference.create(createFileRemoval(directory));
  try {
    return await operation({
      directory,
      keepFiles: (transaction) => transaction.delete(reference, { exists: true }),
    });
  } finally {
    await runFileRemoval(dependencies, reference);
  }
}
