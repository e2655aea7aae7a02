import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import Tesseract from 'tesseract.js';

import type { RawGreyImage } from './image/greyImage';
import { findMinimum } from '../statistics';

export interface TesseractWord {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

export interface TesseractPool {
  workerCount: number;
  /** Reads an image of one line of dark text. `allowedCharacters` restricts the result. */
  recognizeLine(image: RawGreyImage, allowedCharacters?: string): Promise<TesseractWord[]>;
  close(): Promise<void>;
}

const MAX_WORKER_COUNT = 2;
const TSV_WORD_LEVEL = '5';

/** Starts a worker with default parameters that reads the installed English model and caches nothing. */
export function createTesseractWorker(): Promise<Tesseract.Worker> {
  const dataPackage = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
  return Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: path.join(path.dirname(dataPackage), '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed job rejects its promise. Without a handler it would also be an uncaught exception.
    errorHandler: () => undefined,
  });
}

async function createLineWorker(): Promise<Tesseract.Worker> {
  const worker = await createTesseractWorker();
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

function encodePgm({ pixels, width, height }: RawGreyImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

function parseWords(tsv: string): TesseractWord[] {
  return tsv.split('\n').flatMap((row) => {
    const columns = row.split('\t');
    const text = columns.at(-1)?.trim();
    return columns[0] === TSV_WORD_LEVEL && text
      ? { text, confidence: Number(columns.at(-2)) }
      : [];
  });
}

/** Returns at once, so that the first page is analysed while the workers start. */
export function createTesseractPool(): TesseractPool {
  const workerCount = Math.min(MAX_WORKER_COUNT, availableParallelism());
  const workers = Array.from({ length: workerCount }, createLineWorker);
  // A failure to start is reported by `recognizeLine`, and must not be unhandled until then.
  const startResults = Promise.allSettled(workers);
  // Jobs wait in the workers' own message queues. The scheduler of tesseract.js dispatches from this
  // thread, so the workers would idle whenever it prepares the next page.
  const queues = workers.map((worker) => ({ worker, pendingColumnCount: 0 }));
  return {
    workerCount,
    async recognizeLine(image, allowedCharacters) {
      // tesseract.js applies any Tesseract parameter to one job, though its types list none.
      const options: object = allowedCharacters
        ? { tessedit_char_whitelist: allowedCharacters }
        : {};
      const queue = findMinimum(queues, ({ pendingColumnCount }) => pendingColumnCount)!;
      queue.pendingColumnCount += image.width;
      try {
        const worker = await queue.worker;
        const { data } = await worker.recognize(encodePgm(image), options, {
          text: false,
          tsv: true,
        });
        return parseWords(data.tsv ?? '');
      } finally {
        queue.pendingColumnCount -= image.width;
      }
    },
    async close() {
      for (const result of await startResults) {
        if (result.status === 'fulfilled') await result.value.terminate();
      }
    },
  };
}
