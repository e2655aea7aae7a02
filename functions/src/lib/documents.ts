import { toEntity } from '@pagesprout/domain/entity';
import { AppError } from '@pagesprout/domain/errors';
import type { DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';

export function readOptionalEntity<Entity>(snapshot: DocumentSnapshot): Entity | null {
  const fields = snapshot.data();
  return fields ? toEntity<Entity>(snapshot.id, fields) : null;
}

/** Returns the entity in `snapshot`. Throws a `not_found` AppError when it does not exist. */
export function readEntity<Entity>(snapshot: DocumentSnapshot): Entity {
  const entity = readOptionalEntity<Entity>(snapshot);
  if (!entity) throw new AppError('not_found', `Document ${snapshot.ref.path} does not exist`);
  return entity;
}

export function readEntities<Entity>(snapshot: QuerySnapshot): Entity[] {
  return snapshot.docs.map((document) => toEntity<Entity>(document.id, document.data()));
}
