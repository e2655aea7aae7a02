/**
 * Stores files. A `fileRef` is a slash-separated path that starts with the path of the Firestore
 * document that owns the file. Every method rejects when the store is unreachable.
 */
export interface MediaStore {
  put(fileRef: string, bytes: Uint8Array, contentType: string): Promise<void>;
  /** Rejects with a `not_found` AppError when no file has `fileRef`. */
  get(fileRef: string): Promise<Uint8Array>;
  /** Returns a link that serves the file, with no other credential, until `expiresAt`. */
  getUrl(fileRef: string, expiresAt: Date): Promise<string>;
  /** Removes the file at `path` and every file below it. Does nothing when there is none. */
  remove(path: string): Promise<void>;
}
