import { getHeight, getUnion, getWidth } from '../../geometry';
import { splitIntoRuns } from '../../sequences';
import { restoreAccents } from './accents';
import { createWord, getMeanConfidence, type GlyphReader, type LineWord } from './glyphReader';
import { getGaps, type LineMetrics, type TextLine } from './glyphs';
import type { GlyphTemplates } from './glyphTemplates';
import { findWordCandidates, readCandidates, restoreMatches } from './wordCandidates';
import { getMedian, getQuantile, getSum } from '../../statistics';

const RETRY_WIDTH_SCALE = 1.1;
const LOW_CONFIDENCE = 85;
/** A line below this confidence is not text, or is upside down. */
const MIN_RETRY_CONFIDENCE = 25;

/** No dictionary catches a misread digit, so a number is always read twice. */
function needsSecondReading({ text, confidence }: LineWord): boolean {
  return confidence < LOW_CONFIDENCE || /\d/.test(text);
}

/** Reads each uncertain word again, wider and with its neighbours as context. */
async function rereadUncertainWords(
  words: readonly LineWord[],
  line: TextLine,
  readGlyphs: GlyphReader,
): Promise<LineWord[]> {
  const isNearDoubt = (index: number): boolean =>
    words.slice(Math.max(0, index - 1), index + 2).some(needsSecondReading);
  const result: LineWord[] = [];
  for (const span of splitIntoRuns(
    words,
    (_word, _span, index) => isNearDoubt(index) !== isNearDoubt(index - 1),
  )) {
    const retried = span.some(needsSecondReading)
      ? await readGlyphs(
          span.flatMap((word) => word.glyphs),
          line,
          { widthScale: RETRY_WIDTH_SCALE },
        )
      : span;
    result.push(...(getMeanConfidence(retried) > getMeanConfidence(span) - 1 ? retried : span));
  }
  return result;
}

/** Splits each word that holds a gap as wide as the line's spaces, which Tesseract sometimes skips. */
async function restoreSpaces(
  words: readonly LineWord[],
  line: TextLine,
  readGlyphs: GlyphReader,
): Promise<LineWord[]> {
  const spaceWidth = getQuantile(getGaps(words), 0.3);
  const letterGap = getMedian(words.flatMap(({ glyphs }) => getGaps(glyphs)));
  const minGap = Math.max(
    0.28 * line.ascent,
    0.75 * Math.min(spaceWidth, words.length > 3 ? Infinity : 0.4 * line.ascent),
    2.6 * letterGap,
  );
  const result: LineWord[] = [];
  for (const word of words) {
    const parts = splitIntoRuns(
      word.glyphs,
      (glyph, part) =>
        glyph.left - getUnion(part).right >= minGap && getHeight(glyph) > 0.5 * line.ascent,
    );
    const isJoined = parts.length > 1 && /^[\p{L}.,]+$/u.test(word.text);
    const partWords = isJoined
      ? (await Promise.all(parts.map((part) => readGlyphs(part, line)))).flat()
      : [];
    // The parts give only the lengths: their letters were read better in context.
    const hasSameLength = getSum(partWords.map(({ text }) => text.length)) === word.text.length;
    let offset = 0;
    const splitWords = partWords.map((part) =>
      createWord(
        word.text.slice(offset, (offset += part.text.length)),
        word.confidence,
        part.glyphs,
      ),
    );
    result.push(...(hasSameLength ? splitWords : [word]));
  }
  return result;
}

function attachPunctuation(words: readonly LineWord[]): LineWord[] {
  return splitIntoRuns(words, ({ text }) => !/^[.,;:!?]$/.test(text)).map((run) =>
    createWord(
      run.map(({ text }) => text).join(''),
      run[0].confidence,
      run.flatMap(({ glyphs }) => glyphs),
    ),
  );
}

/** Turns a final comma into a full stop when its mark is round and has no tail. Sentence boundaries depend on it. */
function correctFullStop(word: LineWord, { baseline, ascent }: LineMetrics): LineWord {
  const mark = word.glyphs.at(-1)!;
  const isFullStop =
    getHeight(mark) < Math.min(0.3 * ascent, 1.25 * getWidth(mark)) &&
    mark.bottom < baseline + 0.1 * ascent;
  return isFullStop ? { ...word, text: word.text.replace(/,$/, '.') } : word;
}

/** Turns a vertical bar into "I" when it stands on the baseline. A real bar reaches below it. */
function correctCapitalI(word: LineWord, { baseline, ascent }: LineMetrics): LineWord {
  const bar = word.glyphs.at(-1)!;
  const isCapital =
    Math.abs(bar.bottom - baseline) < 0.1 * ascent && Math.abs(getHeight(bar) / ascent - 1) < 0.15;
  return isCapital ? { ...word, text: word.text.replace(/^(["“‘]?)\|$/, '$1I') } : word;
}

/** Reads the printed glyphs of `line` by `templates` or else by Tesseract, and rereads the uncertain words. */
export async function readLine(
  line: TextLine,
  readGlyphs: GlyphReader,
  templates: GlyphTemplates,
): Promise<LineWord[]> {
  const candidates = findWordCandidates(line, templates);
  const firstWords = await readCandidates(candidates, line, readGlyphs);
  if (getMeanConfidence(firstWords) < MIN_RETRY_CONFIDENCE) return firstWords;
  const rereadWords = await rereadUncertainWords(firstWords, line, readGlyphs);
  const words = await restoreSpaces(restoreMatches(rereadWords, candidates), line, readGlyphs);
  return Promise.all(
    attachPunctuation(words).map((word) =>
      restoreAccents(correctCapitalI(correctFullStop(word, line), line), line, readGlyphs),
    ),
  );
}
