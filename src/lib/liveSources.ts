import { toEntity } from '@pagesprout/domain/entity';
import { AppError } from '@pagesprout/domain/errors';
import { type DocumentReference, onSnapshot, type Query } from 'firebase/firestore';

/** Subscribes to data and returns the function that unsubscribes. Data may follow an error. */
export type LiveSource<Data> = (
  onData: (data: Data) => void,
  onError: (error: unknown) => void,
) => () => void;

// Metadata changes tell an empty result that the server confirmed from an empty offline cache.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createOfflineError(): AppError {
  return new AppError('offline', 'Firestore is unreachable and the result is not cached');
}

/** Returns the live results of `query`. An unchanged document keeps its object identity. */
export function watchQuery<Entity>(query: Query): LiveSource<Entity[]> {
  return (onData, onError) => {
    let entities: Entity[] | null = null;
    return onSnapshot(
      query,
      LISTEN_OPTIONS,
      (snapshot) => {
        const changes = snapshot.docChanges();
        if (entities === null && snapshot.empty && snapshot.metadata.fromCache) {
          onError(createOfflineError());
          return;
        }
        if (entities !== null && changes.length === 0) return;

        entities = [...(entities ?? [])];
        for (const { type, doc, oldIndex, newIndex } of changes) {
          if (type !== 'added') entities.splice(oldIndex, 1);
          if (type === 'removed') continue;
          const fields = doc.data({ serverTimestamps: 'estimate' });
          entities.splice(newIndex, 0, toEntity<Entity>(doc.id, fields));
        }
        onData(entities);
      },
      onError,
    );
  };
}

/** Returns the live document at `reference`, and a `not_found` error while it does not exist. */
export function watchDocument<Entity>(reference: DocumentReference): LiveSource<Entity> {
  return (onData, onError) =>
    onSnapshot(
      reference,
      LISTEN_OPTIONS,
      (snapshot) => {
        const fields = snapshot.data({ serverTimestamps: 'estimate' });
        if (fields) onData(toEntity<Entity>(snapshot.id, fields));
        else if (snapshot.metadata.fromCache) onError(createOfflineError());
        else onError(new AppError('not_found', `Document ${reference.path} does not exist`));
      },
      onError,
    );
}
