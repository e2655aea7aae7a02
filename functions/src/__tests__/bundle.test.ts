import path from 'node:path';

import { build } from 'esbuild';
import { beforeAll, describe, expect, it } from 'vitest';

import { getBundleOptions } from '../../bundle';

const HEAVY_MODULE = /extraction\/|generation\/|sharp|pdfium|tesseract|compromise|wink|wordnet/;

/** A few regular expressions with no imports, which the review functions share. */
const SENTENCE_SPLITTER = 'generation/language/splitSentences.ts';

let outputs;

/** Returns the source files and packages that loading `outputPath` loads before any call. */
function getEagerModules(outputPath) {
  const { inputs, imports } = outputs[outputPath];
  return [
    ...Object.keys(inputs),
    ...imports
      .filter(({ kind }) => kind !== 'dynamic-import')
      .flatMap((item) => (item.external ? item.path : getEagerModules(item.path))),
  ];
}

function getHeavyModules(fileName) {
  const outputPath = Object.keys(outputs).find((key) => path.basename(key) === fileName);
  return getEagerModules(outputPath).filter(
    (name) => HEAVY_MODULE.test(name) && !name.endsWith(SENTENCE_SPLITTER),
  );
}

beforeAll(async () => {
  const options = getBundleOptions(path.join(import.meta.dirname, '../index.ts'), 'dist/functions');
  ({ outputs } = (await build({ ...options, write: false, metafile: true })).metafile);
});

describe('the production bundle', () => {
  it('loads no extraction, OCR or language code with the functions', () => {
    expect(getHeavyModules('index.js')).toEqual([]);
  });

  it('loads PDFium and sharp with the processing worker', () => {
    expect(getHeavyModules('processingWorker.js')).toEqual(
      expect.arrayContaining(['sharp', '@hyzyla/pdfium']),
    );
  });
});
