import { SHA256, SHA256Algo, WordArray } from 'crypto-es';

const SLICE_BYTES = 16 * 1024;
/** How long hashing may hold the JavaScript thread before it yields to the UI. */
const TIME_SLICE_MS = 20;

interface HashOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Returns the SHA-256 of `bytes` in hexadecimal. Rejects when `signal` aborts. */
export async function hashBytes(
  bytes: Uint8Array,
  { signal, onProgress }: HashOptions = {},
): Promise<string> {
  const hasher = new SHA256Algo();
  let yieldTime = Date.now() + TIME_SLICE_MS;
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    if (signal?.aborted) throw new Error(`Hashing was aborted at offset ${offset}`);
    hasher.update(new WordArray(bytes.subarray(offset, offset + SLICE_BYTES)));
    if (Date.now() < yieldTime) continue;
    onProgress?.(offset / bytes.length);
    await new Promise((resolve) => setTimeout(resolve));
    yieldTime = Date.now() + TIME_SLICE_MS;
  }
  onProgress?.(1);
  return hasher.finalize().toString();
}

/** Returns a material's `sha256`: its one file's hash, or the hash of its files' sorted hashes. */
export function combineHashes(fileHashes: readonly string[]): string {
  const joinedHashes = [...fileHashes].sort().join('');
  return fileHashes.length === 1 ? joinedHashes : SHA256(joinedHashes).toString();
}
