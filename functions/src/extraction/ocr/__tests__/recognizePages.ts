import { afterAll, beforeAll } from 'vitest';

import { renderPage } from '../../../../../dev/fixtures/photoPage';
import { sortBy, splitIntoRuns } from '../../sequences';
import { createOcrEngine, type OcrEngine } from '../ocrEngine';

export const INTRODUCTION = 'Work out each answer and write it down.';
export const LARGE_PRINT = { fontSizePt: 18 };
export const SMALL_PHOTO = { longSide: 1600 };

/** One engine serves all tests of the file that imports this module. */
export let engine: OcrEngine;

beforeAll(() => {
  engine = createOcrEngine();
});

afterAll(() => engine.close());

export async function recognizeImage(image) {
  const result = await engine.recognizePage(image);
  if (result.status !== 'read') throw new Error(`status is ${result.status}, expected read`);
  const { words } = result.page;
  const rows = splitIntoRuns(
    sortBy(words, (word) => word.baseline),
    (word, [first]) => word.baseline - first.baseline > word.fontSize / 2,
  );
  const lines = rows.map((row) =>
    sortBy(row, (word) => word.left)
      .map((word) => word.text)
      .join(' '),
  );
  return { ...result, words, lines };
}

export async function recognizeScan(lines, svg = '') {
  return recognizeImage(await renderPage(lines, { ...LARGE_PRINT, svg }, 1500));
}
