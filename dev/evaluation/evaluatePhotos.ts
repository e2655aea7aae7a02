import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { extractPages } from '@pagesprout/functions/extraction/extractPages';
import { createTesseractWorker } from '@pagesprout/functions/extraction/ocr/tesseractPool';
import { getPageText } from '@pagesprout/functions/extraction/pageText';
import { getSum } from '@pagesprout/functions/extraction/statistics';

import type { PhotoEntry } from './manifest';
import { formatPercentage, printTable, timeOperation } from './report';
import { countWordErrors, getWordErrorRate, tokenizeText, type WordErrors } from './wordErrorRate';

interface Recognition extends WordErrors {
  text: string;
  seconds: number;
  expectedSumCount: number;
  recoveredSumCount: number;
}

export interface PhotoResult extends PhotoEntry {
  pipeline: Recognition;
  baseline: Recognition;
}

function joinTokens(text: string): string {
  return ` ${tokenizeText(text).join(' ')} `;
}

async function measureRecognition(
  expectedText: string,
  recognizeText: () => Promise<string>,
): Promise<Recognition> {
  const [text, seconds] = await timeOperation(recognizeText);
  const sums = expectedText.split('\n').filter((line) => /\d.* = /.test(line));
  const recoveredSumCount = sums.filter((sum) => joinTokens(text).includes(joinTokens(sum))).length;
  return {
    ...countWordErrors(expectedText, text),
    text,
    seconds,
    expectedSumCount: sums.length,
    recoveredSumCount,
  };
}

function formatRecognitions(recognitions: Recognition[]): string[] {
  const sumField = (field: Exclude<keyof Recognition, 'text'>): number =>
    getSum(recognitions.map((recognition) => recognition[field]));
  return [
    formatPercentage(getWordErrorRate(recognitions)),
    sumField('expectedSumCount') > 0
      ? `${sumField('recoveredSumCount')}/${sumField('expectedSumCount')}`
      : '',
    (sumField('seconds') / recognitions.length).toFixed(1),
  ];
}

function formatRow(name: string, results: PhotoResult[]): string[] {
  return [
    name,
    ...formatRecognitions(results.map((result) => result.pipeline)),
    ...formatRecognitions(results.map((result) => result.baseline)),
  ];
}

function printResults(results: PhotoResult[]): void {
  const readable = results.filter((result) => result.expectedReadable);
  printTable(
    ['Photo', 'Word errors', 'Sums', 'Seconds', 'Default tesseract.js', 'Sums', 'Seconds'],
    [
      ...readable.map((result) => formatRow(result.file, [result])),
      formatRow('All readable photos', readable),
    ],
  );
  const misclassified = results.filter(
    (result) => result.expectedReadable !== (result.pipeline.text !== ''),
  );
  console.log(
    `Readability judged correctly: ${results.length - misclassified.length} of ${results.length}`,
  );
  for (const { file, expectedReadable } of misclassified) {
    console.log(`  ${file}: expected ${expectedReadable ? 'readable' : 'unreadable'}`);
  }
}

/** Reads each of `entries` with the pipeline and with default tesseract.js, and prints both. */
export async function evaluatePhotos(
  directory: string,
  entries: PhotoEntry[],
): Promise<PhotoResult[]> {
  const tesseract = await createTesseractWorker();
  const results: PhotoResult[] = [];
  try {
    for (const entry of entries) {
      const photo = await readFile(path.join(directory, entry.file));
      const expectedText = await readFile(path.join(directory, entry.groundTruth), 'utf8');
      const pipeline = await measureRecognition(expectedText, async () =>
        (await extractPages([photo])).pages.map(getPageText).join('\n'),
      );
      const baseline = await measureRecognition(
        expectedText,
        async () => (await tesseract.recognize(photo)).data.text,
      );
      results.push({ ...entry, pipeline, baseline });
    }
  } finally {
    await tesseract.terminate();
  }
  printResults(results);
  return results;
}
