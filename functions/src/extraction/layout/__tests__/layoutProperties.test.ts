import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildBlocks } from '../buildBlocks';
import { createPage, drawGrid, setText } from './pageBuilder';

const OPTIONS = { seed: 20_270_110, numRuns: 400 };
const TOKENS = [
  'river',
  'The',
  'flows.',
  '*delta*',
  'of',
  '•',
  '1.',
  'b)',
  '12',
  '=',
  '÷',
  '____',
  'A',
  'é',
  ',',
  '(',
  '-',
];

/** Coordinates snap to a coarse lattice, so that columns, rows and overlaps arise often. */
const coordinate = fc.integer({ min: 0, max: 28 }).map((step) => step * 20);
const line = fc
  .array(fc.constantFrom(...TOKENS), { minLength: 1, maxLength: 7 })
  .map((tokens) => tokens.join(' '));
const textFrame = fc
  .tuple(
    coordinate,
    coordinate,
    fc.array(line, { minLength: 1, maxLength: 6 }),
    fc.constantFrom(8, 10, 10, 24),
    fc.constantFrom(13, 20),
  )
  .map(([x, y, lines, size, leading]) => setText(x, y, lines, { size, leading }));
const borders = fc
  .uniqueArray(coordinate, { minLength: 1, maxLength: 6 })
  .map((values) => values.sort((first, second) => first - second));
const box = fc
  .tuple(coordinate, coordinate, coordinate, coordinate)
  .map(([left, top, width, height]) => ({ left, top, right: left + width, bottom: top + height }));
const page = fc
  .tuple(
    fc.array(textFrame, { maxLength: 14, size: 'max' }),
    borders,
    borders,
    fc.array(box, { maxLength: 3 }),
  )
  .map(([frames, xs, ys, boxes]) =>
    createPage(frames, { ...drawGrid(xs, ys), panels: boxes, images: boxes.slice(1) }),
  );

function sortCharacters(texts) {
  return [...texts.join('').replace(/[ |]/g, '')].sort().join('');
}

describe('layout of arbitrary pages', () => {
  it('neither loses nor duplicates a character', () => {
    fc.assert(
      fc.property(page, (input) => {
        const texts = buildBlocks(input).map((block) => block.text);
        expect(sortCharacters(texts)).toBe(sortCharacters(input.words.map((word) => word.text)));
      }),
      OPTIONS,
    );
  });

  it('gives single-spaced text whose word ranges cover it in order', () => {
    fc.assert(
      fc.property(page, (input) => {
        for (const { text, words } of buildBlocks(input)) {
          expect(text).toMatch(/^\S+( \S+)*$/);
          const coveredText = words.map(({ start, end }) => text.slice(start, end)).join('');
          expect(coveredText.replaceAll(' ', '')).toBe(text.replace(/[ |]/g, ''));
        }
      }),
      OPTIONS,
    );
  });

  it('keeps bold and cell ranges within the text', () => {
    fc.assert(
      fc.property(page, (input) => {
        for (const { text, boldRanges, table } of buildBlocks(input)) {
          const ranges = [...boldRanges, ...(table?.cells ?? [])];
          expect(ranges.filter(({ start, end }) => start > end || end > text.length)).toEqual([]);
        }
      }),
      OPTIONS,
    );
  });
});
