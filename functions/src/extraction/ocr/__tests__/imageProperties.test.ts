import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findLineY, fitBaselineField } from '../geometry/baselineField';
import { applyKeystone, removeKeystone } from '../geometry/keystone';
import { findComponents } from '../image/components';
import { dilateImage } from '../image/filters';
import { alignWords } from '../lines/wordAlignment';
import { analysePage } from '../pageAnalysis';

const OPTIONS = { seed: 3, numRuns: 50 };

function createImageArbitrary(level) {
  return fc
    .tuple(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 12 }))
    .chain(([width, height]) =>
      fc
        .array(level, { minLength: width * height, maxLength: width * height })
        .map((levels) => ({ width, height, pixels: Uint8Array.from(levels) })),
    );
}

function getNeighbourIndexes({ width, pixels }, index, radius) {
  return [...pixels.keys()].filter(
    (other) =>
      Math.abs((other % width) - (index % width)) <= radius &&
      Math.abs(Math.floor(other / width) - Math.floor(index / width)) <= radius,
  );
}

function countComponentsByFloodFill(image) {
  const unvisited = new Set([...image.pixels.keys()].filter((index) => image.pixels[index] === 1));
  const visitPixel = (index) =>
    unvisited.delete(index) && getNeighbourIndexes(image, index, 1).forEach(visitPixel);
  let count = 0;
  for (const index of unvisited) {
    visitPixel(index);
    count++;
  }
  return count;
}

it('dilates each pixel to the maximum of its neighbourhood', () => {
  fc.assert(
    fc.property(createImageArbitrary(fc.nat(255)), fc.nat(5), (image, radius) => {
      const expected = image.pixels.map((_, index) =>
        Math.max(...getNeighbourIndexes(image, index, radius).map((other) => image.pixels[other])),
      );
      expect(dilateImage(image, radius).pixels).toEqual(expected);
    }),
    OPTIONS,
  );
});

it('finds as many components as a flood fill does', () => {
  fc.assert(
    fc.property(createImageArbitrary(fc.constantFrom(0, 0, 1)), (image) => {
      expect(findComponents(image, 1)).toHaveLength(countComponentsByFloodFill(image));
    }),
    OPTIONS,
  );
});

it('finds no text in an image of a few pixels', async () => {
  await fc.assert(
    fc.asyncProperty(createImageArbitrary(fc.nat(255)), async (image) => {
      expect((await analysePage(image)).orientations).toEqual([]);
    }),
    OPTIONS,
  );
});

it('removes the keystone that it applies', () => {
  const coordinate = fc.integer({ min: -1000, max: 1000 });
  fc.assert(
    fc.property(
      coordinate,
      coordinate,
      coordinate,
      coordinate,
      (x, y, shearStep, convergenceStep) => {
        const keystone = { shear: shearStep / 4000, convergence: convergenceStep / 5e6 };
        expect(removeKeystone(applyKeystone({ x, y }, keystone), keystone)).toEqual({
          x: expect.closeTo(x),
          y: expect.closeTo(y),
        });
      },
    ),
    OPTIONS,
  );
});

it('levels both ends of a curved line', () => {
  fc.assert(
    fc.property(fc.integer({ min: -60, max: 60 }), (sag) => {
      const getDrop = (x) => sag * (x / 500 - 1) ** 2;
      const pairs = Array.from({ length: 18 * 10 }, (_, index) => {
        const [startX, lineY] = [(index % 18) * 50, Math.floor(index / 18) * 100];
        return {
          startX,
          endX: startX + 150,
          y: lineY + getDrop(startX + 75),
          rise: getDrop(startX + 150) - getDrop(startX),
        };
      });
      const field = fitBaselineField(pairs, { left: 0, top: 0, right: 1000, bottom: 900 }, 20);
      for (const x of [0, 1000])
        expect(Math.abs(findLineY(field, x, 400 + getDrop(x)) - 400)).toBeLessThan(2);
    }),
    { ...OPTIONS, numRuns: 8 },
  );
});

it('gives each word the glyphs between its spaces', () => {
  fc.assert(
    fc.property(
      fc.array(fc.stringMatching(/^[a-z]{1,9}$/), { minLength: 1, maxLength: 10 }),
      (words) => {
        const glyphs = [...words.join(' ')]
          .map((character, index) => ({
            character,
            left: 14 * index,
            right: 14 * index + 12,
            top: 0,
            bottom: 20,
          }))
          .filter(({ character }) => character !== ' ');
        const groups = alignWords(words, glyphs, 20);
        expect(groups?.map((group) => group.map(({ character }) => character).join(''))).toEqual(
          words,
        );
      },
    ),
    OPTIONS,
  );
});
