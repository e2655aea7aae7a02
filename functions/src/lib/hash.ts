import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `data` in lower-case hexadecimal. */
export function getSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}
