import { getLast, splitIntoRuns } from '../../sequences';
import { getMedian } from '../../statistics';
import { createCertainWord, type GlyphReader, type LineWord } from './glyphReader';
import { getGaps, isPrintedGlyph, type Glyph, type TextLine } from './glyphs';
import type { GlyphTemplates } from './glyphTemplates';

/** The glyphs between two spaces. */
export interface WordCandidate {
  glyphs: Glyph[];
  /** The word that the glyph templates spell, if any. */
  match?: LineWord;
}

/** Recognition time is proportional to width, so text is condensed as far as accuracy allows. */
const WIDTH_SCALE = 0.88;
/** A space is at least this many ascents wide, and this many times the gap between letters. */
const MIN_SPACE_WIDTH = 0.28;
const MIN_SPACE_RATIO = 2.6;
/** As a fraction of the narrowest space. Tesseract judges any wider gap, as in "in to" or "into". */
const MAX_LETTER_GAP = 0.8;
/** Tesseract reads a word of up to this many glyphs unreliably without the words beside it. */
const MAX_SHORT_WORD_LENGTH = 3;

/** Splits the printed glyphs of `line` at its spaces and matches each part against `templates`. */
export function findWordCandidates(line: TextLine, templates: GlyphTemplates): WordCandidate[] {
  const printedGlyphs = line.glyphs.filter(isPrintedGlyph);
  const minSpaceWidth = Math.max(
    MIN_SPACE_WIDTH * line.ascent,
    MIN_SPACE_RATIO * getMedian(getGaps(printedGlyphs)),
  );
  return splitIntoRuns(
    printedGlyphs,
    (glyph, run) => glyph.left - getLast(run).right >= minSpaceWidth,
  ).map((glyphs) => {
    const mayHoldSpace = Math.max(...getGaps(glyphs)) > MAX_LETTER_GAP * minSpaceWidth;
    const text = mayHoldSpace ? undefined : templates.matchWord(glyphs, line);
    return text ? { glyphs, match: createCertainWord(text, glyphs) } : { glyphs };
  });
}

function needsContext(candidate: WordCandidate | undefined): boolean {
  return (
    candidate !== undefined && !candidate.match && candidate.glyphs.length <= MAX_SHORT_WORD_LENGTH
  );
}

/** Returns the words of `candidates`. Tesseract reads each span of those that have no match. */
export async function readCandidates(
  candidates: readonly WordCandidate[],
  line: TextLine,
  readGlyphs: GlyphReader,
): Promise<LineWord[]> {
  const withContext = candidates.map((candidate, index): WordCandidate => {
    const isContext = [candidates[index - 1], candidates[index + 1]].some(needsContext);
    return isContext ? { glyphs: candidate.glyphs } : candidate;
  });
  const spans = splitIntoRuns(withContext, ({ match }, [first]) => Boolean(match ?? first.match));
  const words = await Promise.all(
    spans.map(
      (span) =>
        span[0].match ??
        readGlyphs(
          span.flatMap(({ glyphs }) => glyphs),
          line,
          { widthScale: WIDTH_SCALE },
        ),
    ),
  );
  return words.flat();
}

/** Replaces each of `words` that Tesseract read only as context with its match, which is more reliable. */
export function restoreMatches(
  words: readonly LineWord[],
  candidates: readonly WordCandidate[],
): LineWord[] {
  return words.map(
    (word) =>
      candidates.find(({ match }) => match?.left === word.left && match.right === word.right)
        ?.match ?? word,
  );
}
