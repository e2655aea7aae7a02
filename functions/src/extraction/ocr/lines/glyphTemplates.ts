import { isEnglishWord } from '../../../generation/wordLists/dictionary';
import { getUnion, getWidth } from '../../geometry';
import { getMedian, getSum } from '../../statistics';
import { mergeComponents, type Component } from '../image/components';
import type { RawGreyImage } from '../image/greyImage';
import { arePatchesAlike, createGlyphPatch, type GlyphPatch } from './glyphPatch';
import type { LineWord } from './glyphReader';
import { getGaps, type Glyph, type LineMetrics } from './glyphs';
import { getRelativeWidth } from './wordAlignment';

/** The shapes that Tesseract has read confidently on one page. Comparing them costs far less than it does. */
export interface GlyphTemplates {
  /** Takes templates from `word`, unless it is uncertain or came from `matchWord`. */
  learnWord(word: LineWord, metrics: LineMetrics): void;
  /** Returns the English word that `glyphs` spell, if each of them matches a template. */
  matchWord(glyphs: readonly Glyph[], metrics: LineMetrics): string | undefined;
}

interface Template {
  patch: GlyphPatch;
  /** One character, or several that touch. */
  label: string;
  /** The number of glyphs of this shape that Tesseract read as `label`. */
  voteCount: number;
}

const MIN_LEARNING_CONFIDENCE = 90;
/** Fractions of the peak level. From about 0.35, a full stop can match a comma. */
const MAX_MATCH_DIFFERENCE = 0.3;
const MAX_DUPLICATE_DIFFERENCE = 0.2;
/** Outvotes the rare template whose label belongs to the glyph beside it. */
const MIN_VOTE_SHARE = 0.8;
/** The width of a glyph against the typical width of its label. */
const MIN_WIDTH_RATIO = 0.65;
const MAX_WIDTH_RATIO = 1.35;
/** A faint hairline can break "m" into this many glyphs, which lie at most this many pixels apart. */
const MAX_FRAGMENT_COUNT = 3;
const MAX_FRAGMENT_GAP = 3;
/** No dictionary can confirm a digit, an operator or a variable, so those are left to Tesseract. */
const MATCHABLE_WORD = /^([Aao]|[A-Za-z][a-z]+)[.,]?$/;

function countVotes(templates: readonly Template[]): number {
  return getSum(templates.map(({ voteCount }) => voteCount));
}

function findLabel(patch: GlyphPatch, templates: readonly Template[]): string | undefined {
  const matches = templates.filter((template) =>
    arePatchesAlike(patch, template.patch, MAX_MATCH_DIFFERENCE),
  );
  const minVoteCount = MIN_VOTE_SHARE * countVotes(matches);
  return matches.find(
    ({ label }) => countVotes(matches.filter((match) => match.label === label)) >= minVoteCount,
  )?.label;
}

function addVote(patch: GlyphPatch, label: string, templates: Template[]): void {
  const duplicate = templates.find(
    (template) =>
      template.label === label && arePatchesAlike(patch, template.patch, MAX_DUPLICATE_DIFFERENCE),
  );
  if (duplicate) duplicate.voteCount++;
  else templates.push({ patch, label, voteCount: 1 });
}

/** Divides `text` among `patches`. Letters that touch get a label only when all the others are known. */
function assignLabels(
  text: string,
  patches: readonly GlyphPatch[],
  templates: readonly Template[],
): string[] {
  if (text.length === patches.length) return text.split('');
  const labels = patches.map((patch) => findLabel(patch, templates));
  const index = labels.indexOf(undefined);
  if (index < 0 || index !== labels.lastIndexOf(undefined)) return [];
  const [prefix, suffix] = [labels.slice(0, index).join(''), labels.slice(index + 1).join('')];
  const missingLabel = text.slice(prefix.length, text.length - suffix.length);
  return missingLabel.length > 1 && prefix + missingLabel + suffix === text
    ? labels.map((label) => label ?? missingLabel)
    : [];
}

/** One broken letter and one touching pair leave the count of glyphs right, but not their widths. */
function haveExpectedWidths(glyphs: readonly Glyph[], labels: readonly string[]): boolean {
  const gap = getMedian(getGaps(glyphs));
  const unitWidth = (getWidth(getUnion(glyphs)) + gap) / getRelativeWidth(labels.join(''));
  return labels.every((label, index) => {
    const ratio = (getWidth(glyphs[index]!) + gap) / (unitWidth * getRelativeWidth(label));
    return ratio > MIN_WIDTH_RATIO && ratio < MAX_WIDTH_RATIO;
  });
}

/** Returns the labels of `glyphs`. Where single glyphs fail, neighbours are tried as one broken letter. */
function spellGlyphs(
  glyphs: readonly Glyph[],
  getLabel: (shape: Component) => string | undefined,
): string | undefined {
  const failedStarts = new Set<number>();
  function spellFrom(start: number): string | undefined {
    if (start === glyphs.length) return '';
    if (failedStarts.has(start)) return undefined;
    for (let end = start + 1; end <= Math.min(glyphs.length, start + MAX_FRAGMENT_COUNT); end++) {
      const fragments = glyphs.slice(start, end);
      if (getGaps(fragments).some((gap) => gap > MAX_FRAGMENT_GAP)) break;
      const label = getLabel(mergeComponents(fragments));
      const rest = label && spellFrom(end);
      if (label && rest !== undefined) return label + rest;
    }
    failedStarts.add(start);
    return undefined;
  }
  return spellFrom(0);
}

function isMatchable(text: string): boolean {
  const letters = MATCHABLE_WORD.exec(text)?.[1];
  return letters !== undefined && (letters.length === 1 || isEnglishWord(letters));
}

export function createGlyphTemplates(ink: RawGreyImage): GlyphTemplates {
  const templates: Template[] = [];
  // A match that voted for its own templates would let them drift away from Tesseract's readings.
  const matchedGlyphs = new Set<Glyph>();
  return {
    learnWord({ text, confidence, glyphs }, metrics) {
      if (confidence < MIN_LEARNING_CONFIDENCE || matchedGlyphs.has(glyphs[0]!)) return;
      const patches = glyphs.map((glyph) => createGlyphPatch(ink, glyph, metrics));
      const labels = assignLabels(text, patches, templates);
      if (haveExpectedWidths(glyphs, labels))
        labels.forEach((label, index) => addVote(patches[index]!, label, templates));
    },
    matchWord(glyphs, metrics) {
      const text = spellGlyphs(glyphs, (shape) =>
        findLabel(createGlyphPatch(ink, shape, metrics), templates),
      );
      if (text === undefined || !isMatchable(text)) return undefined;
      matchedGlyphs.add(glyphs[0]!);
      return text;
    },
  };
}
