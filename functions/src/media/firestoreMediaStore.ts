import { randomBytes, randomUUID } from 'node:crypto';

import { AppError } from '@pagesprout/domain/errors';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { deleteDocuments, deleteQueryResults } from '../lib/bulkDeletion';
import { readEntity, readOptionalEntity } from '../lib/documents';
import { getSha256 } from '../lib/hash';
import { settleAll } from '../lib/settleAll';
import type { MediaStore } from './mediaStore';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 900 * 1024;
const CONCURRENT_WRITE_COUNT = 4;
const TOKEN_BYTES = 32;

// Each document of these collections has a `fileRef` field, by which `remove` finds it.
const MANIFESTS = 'mediaFiles';
const CHUNKS = 'mediaChunks';
const LINKS = 'mediaLinks';

interface Manifest {
  fileRef: string;
  contentType: string;
  /** The documents that hold the file's bytes, in order. */
  chunkIds: string[];
}

interface Link {
  fileRef: string;
  expiresAt: Date;
}

export interface StoredFile {
  fileRef: string;
  contentType: string;
  bytes: Buffer;
}

export interface FirestoreMediaStore extends MediaStore {
  /** Rejects with a `not_found` AppError when `token` is unknown or has expired. */
  readLinkedFile(token: string): Promise<StoredFile>;
}

function splitIntoChunks(bytes: Uint8Array): { id: string; bytes: Uint8Array }[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) => ({
    id: randomUUID(),
    bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  }));
}

/** Returns a store in server-only collections. `getLinkUrl` addresses the download function. */
export function createFirestoreMediaStore(
  firestore: Firestore,
  getLinkUrl: (token: string) => string,
): FirestoreMediaStore {
  /** Hashing makes any `key` a valid id, and keeps link tokens out of the database. */
  function getKeyedDocument(collection: string, key: string): DocumentReference {
    return firestore.collection(collection).doc(getSha256(key));
  }

  function getChunkDocument(chunkId: string): DocumentReference {
    return firestore.collection(CHUNKS).doc(chunkId);
  }

  async function deleteByPath(collection: string, path: string): Promise<void> {
    const documents = firestore.collection(collection);
    await Promise.all([
      deleteQueryResults(documents.where('fileRef', '==', path)),
      // "0" is the character that follows "/".
      deleteQueryResults(
        documents.where('fileRef', '>=', `${path}/`).where('fileRef', '<', `${path}0`),
      ),
    ]);
  }

  async function readFile(fileRef: string): Promise<StoredFile> {
    const { contentType, chunkIds } = readEntity<Manifest>(
      await getKeyedDocument(MANIFESTS, fileRef).get(),
    );
    const chunks = await Promise.all(chunkIds.map((chunkId) => getChunkDocument(chunkId).get()));
    if (chunks.some((chunk) => !chunk.exists)) {
      throw new AppError('not_found', `File ${fileRef} was removed while it was being read`);
    }
    return {
      fileRef,
      contentType,
      bytes: Buffer.concat(chunks.map((chunk) => chunk.get('bytes'))),
    };
  }

  return {
    async put(fileRef, bytes, contentType) {
      const chunks = splitIntoChunks(bytes);
      for (let start = 0; start < chunks.length; start += CONCURRENT_WRITE_COUNT) {
        // A chunk written after the caller's cleanup would be an orphan.
        await settleAll(
          chunks
            .slice(start, start + CONCURRENT_WRITE_COUNT)
            .map((chunk) => getChunkDocument(chunk.id).create({ fileRef, bytes: chunk.bytes })),
        );
      }
      // The manifest is written last, so that a reader never sees a partial file.
      const reference = getKeyedDocument(MANIFESTS, fileRef);
      const replacedManifest = readOptionalEntity<Manifest>(await reference.get());
      const chunkIds = chunks.map(({ id }) => id);
      await reference.set({ fileRef, contentType, chunkIds } satisfies Manifest);
      await deleteDocuments(firestore, replacedManifest?.chunkIds.map(getChunkDocument) ?? []);
    },

    get: async (fileRef) => (await readFile(fileRef)).bytes,

    async getUrl(fileRef, expiresAt) {
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      await getKeyedDocument(LINKS, token).create({ fileRef, expiresAt } satisfies Link);
      return getLinkUrl(token);
    },

    async remove(path) {
      for (const collection of [LINKS, MANIFESTS, CHUNKS]) await deleteByPath(collection, path);
    },

    async readLinkedFile(token) {
      const link = readOptionalEntity<Link>(await getKeyedDocument(LINKS, token).get());
      // A TTL policy deletes expired links, but up to a day late.
      if (!link || link.expiresAt <= new Date()) {
        throw new AppError('not_found', 'The link token is unknown or has expired');
      }
      return readFile(link.fileRef);
    },
  };
}
