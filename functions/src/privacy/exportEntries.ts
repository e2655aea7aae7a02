import type { Child } from '@pagesprout/domain/child';
import { AppError } from '@pagesprout/domain/errors';
import type { Family } from '@pagesprout/domain/family';
import type { Material } from '@pagesprout/domain/material';
import { type FamilyKey, getFamilyPath } from '@pagesprout/domain/paths';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { readEntities, readEntity } from '../lib/documents';
import { iterateQuery } from '../lib/iterateQuery';
import type { MediaStore } from '../media/mediaStore';
import { getDirectoryName } from './entryNames';

export interface ExportEntry {
  name: string;
  bytes: Uint8Array;
  /** False for PDFs and photos, which are already compressed. */
  isCompressible: boolean;
}

type ExportEntries = AsyncGenerator<ExportEntry>;

const RECORDS_PER_FILE = 1000;
const MATERIALS_PER_PAGE = 100;
/** Token hashes, and the links of earlier exports. */
const SECRET_FIELD_PATTERN = /token|hash$|^url$/i;
const EXTENSIONS: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

function createJsonEntry(name: string, value: unknown): ExportEntry {
  const text = JSON.stringify(
    value,
    (key, field: unknown) => (SECRET_FIELD_PATTERN.test(key) ? undefined : field),
    2,
  );
  return { name: `${name}.json`, bytes: Buffer.from(text), isCompressible: true };
}

/** Yields each collection below `parent` as `name.json`, continued in `name-2.json` and so on. */
async function* listCollectionEntries(parent: DocumentReference, prefix: string): ExportEntries {
  for (const collection of await parent.listCollections()) {
    let fileNumber = 1;
    for await (const page of iterateQuery(collection, RECORDS_PER_FILE)) {
      const suffix = fileNumber === 1 ? '' : `-${fileNumber}`;
      yield createJsonEntry(prefix + collection.id + suffix, readEntities(page));
      fileNumber++;
    }
  }
}

async function* listMaterialEntries(
  mediaStore: MediaStore,
  document: DocumentSnapshot,
  prefix: string,
): ExportEntries {
  const material = readEntity<Material>(document);
  yield createJsonEntry(`${prefix}material`, material);
  yield* listCollectionEntries(document.ref, prefix);
  try {
    for (const [index, { fileRef, contentType }] of material.files.entries()) {
      const name = `${prefix}original-${index + 1}.${EXTENSIONS[contentType] ?? 'bin'}`;
      yield { name, bytes: await mediaStore.get(fileRef), isCompressible: false };
    }
  } catch (error) {
    // A file may be missing only because the parent deleted the material during the export.
    const isMissing = error instanceof AppError && error.code === 'not_found';
    if (!isMissing || (await document.ref.get()).exists) throw error;
  }
}

async function* listChildEntries(
  mediaStore: MediaStore,
  child: DocumentReference,
  prefix: string,
): ExportEntries {
  yield* listCollectionEntries(child, prefix);
  const materials = child.collection('materials').orderBy('createdAt');
  let materialIndex = 0;
  for await (const page of iterateQuery(materials, MATERIALS_PER_PAGE)) {
    for (const document of page.docs) {
      const directoryName = getDirectoryName(materialIndex++, readEntity<Material>(document).title);
      yield* listMaterialEntries(mediaStore, document, `${prefix}materials/${directoryName}/`);
    }
  }
}

/** Yields the files of a family's export one at a time, so that only one is in memory. */
export async function* listExportEntries(
  { firestore, auth, mediaStore }: Pick<Dependencies, 'firestore' | 'auth' | 'mediaStore'>,
  key: FamilyKey,
): ExportEntries {
  const familyReference = firestore.doc(getFamilyPath(key));
  const family = readEntity<Family>(await familyReference.get());
  const { email } = await auth.getUser(family.ownerUid);
  yield createJsonEntry('family', { ...family, ownerEmail: email });
  yield* listCollectionEntries(familyReference, '');

  const children = await familyReference.collection('children').orderBy('createdAt').get();
  for (const [index, document] of children.docs.entries()) {
    const directoryName = getDirectoryName(index, readEntity<Child>(document).name);
    yield* listChildEntries(mediaStore, document.ref, `children/${directoryName}/`);
  }
}
