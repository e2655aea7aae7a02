import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { LocalFiles } from './materialServices';

export function createLocalFiles(): LocalFiles {
  return {
    getSize: async (uri) => new File(uri).size,
    readBytes: (uri) => new File(uri).bytes(),

    // A native upload streams from disk; XMLHttpRequest would base64-encode the body in JavaScript.
    async postFiles(uris, { url, headers }, { signal, onProgress }) {
      const body = new File(Paths.cache, `upload-${randomUUID()}`);
      body.create();
      try {
        for (const uri of uris) body.write(await new File(uri).bytes(), { append: true });
        return await body.upload(url, {
          httpMethod: 'POST',
          headers,
          signal,
          // A background session waits for a connection instead of failing.
          sessionType: 'foreground',
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        });
      } finally {
        body.delete();
      }
    },
  };
}
