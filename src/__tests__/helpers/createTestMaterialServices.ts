import { randomUUID } from 'node:crypto';

/**
 * Returns pickers and a file system in memory. `materialPicker.queuePick` sets what the next
 * picker returns: `{ bytes, name?, width?, height? }` for each file. Uploads use the real function.
 */
export function createTestMaterialServices() {
  const filesByUri = new Map();
  const queuedPicks = [];
  const deniedSources = new Set();

  async function takeNextPick() {
    return (queuedPicks.shift() ?? []).map((file) => {
      const uri = `file:///cache/${randomUUID()}`;
      filesByUri.set(uri, { width: 1200, height: 1600, ...file });
      return { uri, name: file.name ?? '' };
    });
  }

  return {
    materialPicker: {
      deniedSources,
      queuePick: (...files) => queuedPicks.push(files),
      requestAccess: async (source) => !deniedSources.has(source),
      pickPdf: takeNextPick,
      pickPhotos: takeNextPick,
      async encodePhoto({ uri }) {
        const { width, height } = filesByUri.get(uri);
        return { uri, width, height };
      },
    },
    pdfViewer: { open: jest.fn(async () => {}) },
    localFiles: {
      getSize: async (uri) => filesByUri.get(uri).bytes.length,
      readBytes: async (uri) => filesByUri.get(uri).bytes,
      async postFiles(uris, { url, headers }, { onProgress }) {
        const body = Buffer.concat(uris.map((uri) => filesByUri.get(uri).bytes));
        onProgress(1);
        const response = await fetch(url, { method: 'POST', headers, body });
        return { status: response.status, body: await response.text() };
      },
    },
  };
}
