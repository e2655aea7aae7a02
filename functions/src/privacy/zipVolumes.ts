import JSZip from 'jszip';

import type { ExportEntry } from './exportEntries';

/** Near the most that a function can return in one response. */
export const MAX_VOLUME_BYTES = 30 * 1024 * 1024;

/** An upper bound on what the format adds for one entry: two headers, each with the name twice. */
function getOverheadBytes(name: string): number {
  return 512 + 4 * Buffer.byteLength(name);
}

/** Packs `entries` into complete zip files of at most `maxBytes`, holding one at a time. */
export async function* packZipVolumes(
  entries: AsyncIterable<ExportEntry>,
  maxBytes: number = MAX_VOLUME_BYTES,
): AsyncGenerator<Uint8Array> {
  let zip = new JSZip();
  let sizeBytes = 0;
  for await (const { name, bytes, isCompressible } of entries) {
    const entryBytes = bytes.length + getOverheadBytes(name);
    if (sizeBytes > 0 && sizeBytes + entryBytes > maxBytes) {
      yield await zip.generateAsync({ type: 'uint8array' });
      zip = new JSZip();
      sizeBytes = 0;
    }
    const compression = isCompressible ? 'DEFLATE' : 'STORE';
    zip.file(name, bytes, { compression, createFolders: false });
    sizeBytes += entryBytes;
  }
  yield await zip.generateAsync({ type: 'uint8array' });
}
