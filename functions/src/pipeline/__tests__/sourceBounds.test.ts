import { describe, expect, it } from 'vitest';

import { getSourceBounds } from '../sourceBounds';

function createBlock(positions) {
  const words = positions.map(([x, y], index) => ({
    start: index * 2,
    end: index * 2 + 1,
    bounds: { x, y, width: 0.1, height: 0.02 },
  }));
  return { type: 'paragraph', text: words.map(() => 'a').join(' '), words, boldRanges: [] };
}

describe('getSourceBounds', () => {
  it('gives one rectangle for each line of the range', () => {
    const block = createBlock([
      [0.1, 0.1],
      [0.3, 0.1],
      [0.5, 0.1],
      [0.1, 0.13],
      [0.3, 0.13],
    ]);
    expect(getSourceBounds(block, { start: 2, end: 7 })).toEqual([
      { x: 0.3, y: 0.1, width: 0.3, height: 0.02 },
      { x: 0.1, y: 0.13, width: 0.1, height: 0.02 },
    ]);
  });

  it('starts a rectangle at the head of the next column', () => {
    expect(
      getSourceBounds(
        createBlock([
          [0.1, 0.9],
          [0.6, 0.1],
        ]),
        { start: 0, end: 3 },
      ),
    ).toHaveLength(2);
  });

  it('clamps a word that runs off the page', () => {
    expect(getSourceBounds(createBlock([[0.95, 0.5]]), { start: 0, end: 1 })[0].width).toBe(0.05);
  });
});
