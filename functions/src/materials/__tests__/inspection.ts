import { getMaterialPath } from '@pagesprout/domain/material';
import { getChildCollectionPath, getChildPath, getFamilyPath } from '@pagesprout/domain/paths';

import { readEntities, readOptionalEntity } from '../../lib/documents';

/** Returns functions that read what the material functions have stored in `dependencies`. */
export function createInspector({ firestore, mediaStore }) {
  return {
    readMaterial: async (key) =>
      readOptionalEntity(await firestore.doc(getMaterialPath(key)).get()),
    readUsedCount: async (key) =>
      (await firestore.doc(getFamilyPath(key)).get()).get('uploadUsage.lifetimeCount'),
    readCollection: async (key, name) =>
      readEntities(await firestore.collection(getChildCollectionPath(key, name)).get()),
    listFiles: (key) => mediaStore.list(getChildPath(key)),
  };
}
