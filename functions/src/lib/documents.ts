import { toEntity } from '@pagesprout/domain/entity';
import { AppError } from '@pagesprout/domain/errors';
import type { DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';

export function readOptionalEntity<Entity>(snapshot: DocumentSnapshot): Entity | null {
  const fields = snapshot.data();
  return fields ? toEntity<Entity>(snapshot.id, fields) : null;
}

/** Throws a `not_found` AppError when the document of `snapshot` does not exist. */
export function assertExists(snapshot: DocumentSnapshot): void {
  if (snapshot.exists) return;
  throw new AppError('not_found', `Document ${snapshot.ref.path} does not exist`);
}

/** Returns the entity in `snapshot`. Throws a `not_found` AppError when it does not exist. */
export function readEntity<Entity>(snapshot: DocumentSnapshot): Entity {
  assertExists(snapshot);
  return readOptionalEntity<Entity>(snapshot) as Entity;
}

export function readEntities<Entity>(snapshot: QuerySnapshot): Entity[] {
  return snapshot.docs.map((document) => toEntity<Entity>(document.id, document.data()));
}
