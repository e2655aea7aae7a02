import { sortBy } from '../sequences';
import { clamp } from '../statistics';
import type { InkMap } from './image/inkMap';
import {
  createCertainWord,
  createGlyphReader,
  getPrintedWords,
  type ReadLine,
} from './lines/glyphReader';
import type { TextLine } from './lines/glyphs';
import { createGlyphTemplates } from './lines/glyphTemplates';
import { readLine } from './lines/lineReader';
import { markMultiplications, verifyExpressions } from './maths/expressions';
import { readFraction } from './maths/operands';
import type { TesseractPool } from './tesseractPool';

/** Reads `lines` with the glyph templates of all lines read before. */
export type PageLineReader = (lines: readonly TextLine[]) => Promise<ReadLine[]>;

/** The first batches are small because they add the most templates. Larger ones keep the workers busy. */
const MIN_BATCH_SIZE = 3;
const MAX_BATCH_SIZE = 16;

/**
 * Templates are learnt only between batches and in line order, so that the result does not depend
 * on which worker finishes first. The reader rejects with the reason of `signal` once that is aborted.
 */
export function createPageLineReader(
  pool: TesseractPool,
  ink: InkMap,
  signal: AbortSignal,
): PageLineReader {
  const readGlyphs = createGlyphReader(pool, ink, signal);
  const templates = createGlyphTemplates(ink);

  async function readTextLine(line: TextLine): Promise<ReadLine> {
    const printedWords = await readLine(line, readGlyphs, templates);
    const words = await verifyExpressions(printedWords, line, ink, readGlyphs);
    for (const glyph of line.glyphs) {
      if (glyph.fraction) words.push(await readFraction(glyph, glyph.fraction, readGlyphs));
      if (glyph.symbol) words.push(createCertainWord(glyph.symbol, [glyph]));
    }
    return { ...line, words: markMultiplications(sortBy(words, ({ left }) => left)) };
  }

  return async (lines) => {
    const readLines: ReadLine[] = [];
    while (readLines.length < lines.length) {
      const batchSize = clamp(readLines.length, MIN_BATCH_SIZE, MAX_BATCH_SIZE);
      const batch = lines.slice(readLines.length, readLines.length + batchSize);
      for (const line of await Promise.all(batch.map(readTextLine))) {
        for (const word of getPrintedWords([line])) templates.learnWord(word, line);
        readLines.push(line);
      }
    }
    return readLines;
  };
}
