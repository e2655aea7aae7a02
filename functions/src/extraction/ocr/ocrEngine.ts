import type { RawGreyImage } from './image/greyImage';
import { readPage, type OcrPageResult } from './pageReader';
import { createTesseractPool } from './tesseractPool';

export type { OcrPageResult, RawGreyImage };

export interface OcrEngine {
  /** The number of pages to keep in progress so that no core is idle. */
  concurrency: number;
  /** Reads a JPEG or PNG file, or a rasterised page. Safe to call concurrently. */
  recognizePage(image: Uint8Array | RawGreyImage): Promise<OcrPageResult>;
  close(): Promise<void>;
}

const PAGE_TIMEOUT_MS = 60_000;

/** Starts the Tesseract workers. A page that takes longer than `pageTimeoutMs` is unreadable. */
export function createOcrEngine(pageTimeoutMs = PAGE_TIMEOUT_MS): OcrEngine {
  const pool = createTesseractPool();
  return {
    concurrency: pool.workerCount,
    async recognizePage(image) {
      const signal = AbortSignal.timeout(pageTimeoutMs);
      try {
        return await readPage(image, pool, signal);
      } catch (error) {
        if (error === signal.reason) return { status: 'unreadable' };
        throw error;
      }
    },
    close: pool.close,
  };
}
