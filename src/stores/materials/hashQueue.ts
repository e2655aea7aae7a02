import { hashBytes } from '../../services/materials/fileHashes';
import type { LocalFiles } from '../../services/materials/materialServices';

export interface HashTask {
  result: Promise<string>;
  cancel(): void;
}

export type HashQueue = (uri: string, onProgress: (fraction: number) => void) => HashTask;

/** Returns a queue that hashes one file at a time, so that ten photos do not block the UI. */
export function createHashQueue(localFiles: LocalFiles): HashQueue {
  let lastSettlement: Promise<unknown> = Promise.resolve();
  return (uri, onProgress) => {
    const controller = new AbortController();
    const result = lastSettlement.then(async () =>
      hashBytes(await localFiles.readBytes(uri), { signal: controller.signal, onProgress }),
    );
    // The failure of a task is reported only to whoever awaits its result.
    lastSettlement = result.catch(() => undefined);
    return { result, cancel: () => controller.abort() };
  };
}
