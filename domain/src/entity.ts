import { z } from 'zod';

/** The id of a document that a client names. A UUID cannot alter a Firestore path. */
export const idSchema = z.uuid();

function isTimestamp(value: unknown): value is { toDate: () => Date } {
  return typeof value === 'object' && value !== null && 'toDate' in value;
}

function convertTimestamps(value: unknown): unknown {
  if (isTimestamp(value)) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
  );
}

/** Returns a Firestore document as an entity: its fields, with timestamps as dates, and its id. */
export function toEntity<Entity>(id: string, fields: object): Entity {
  return { ...(convertTimestamps(fields) as object), id } as Entity;
}
