import { describe, expect, it } from 'vitest';

import { getTexts, getTypedTexts, setText } from './pageBuilder';

const LEFT = [
  'Glaciers are slow rivers of ice which',
  'scrape away rock as they slide down',
  'their valleys towards warmer ground.',
];
const RIGHT = [
  'Deserts receive very little rain, so',
  'plants there must store water inside',
  'their thick stems for many months.',
];

describe('reading order', () => {
  it('reads a title, then two columns that share their baselines', () => {
    const words = [
      setText(260, 100, RIGHT),
      setText(50, 100, LEFT),
      setText(50, 70, 'Extreme places on our planet', { size: 18 }),
    ];
    expect(getTexts(words)).toEqual([
      'Extreme places on our planet',
      LEFT.join(' '),
      RIGHT.join(' '),
    ]);
  });

  it('finds a gutter that is only one font size wide', () => {
    expect(getTexts([setText(50, 100, LEFT), setText(229, 100, RIGHT)])).toEqual([
      LEFT.join(' '),
      RIGHT.join(' '),
    ]);
  });

  it('continues a sentence from the foot of one column to the head of the next', () => {
    const left = [...LEFT.slice(0, 2), 'their valleys, and when they melt the'];
    const right = [
      'water fills long lakes that can stay',
      'there for thousands of years after all',
      'the ice has gone.',
    ];
    expect(getTexts([setText(50, 100, left), setText(260, 100, right)])).toEqual([
      [...left, ...right].join(' '),
    ]);
  });

  it('keeps a paragraph whole where it wraps around a sidebar', () => {
    const body = [
      ...LEFT.slice(0, 2),
      'their valleys, and when they melt the',
      'water fills long lakes that can stay there for thousands of years.',
    ];
    const words = [
      setText(50, 100, body),
      setText(260, 100, ['*moraine* rock left', 'behind by ice'], { size: 9 }),
    ];
    const panels = [{ left: 250, right: 360, top: 85, bottom: 125 }];
    expect(getTypedTexts(words, { panels })).toEqual([
      ['paragraph', body.join(' ')],
      ['sidebar', 'moraine rock left behind by ice'],
    ]);
  });

  it('classifies small print under a picture as a caption', () => {
    const words = [
      setText(50, 100, LEFT),
      setText(50, 312, 'A glacier seen from the air.', { size: 8 }),
    ];
    const images = [{ left: 50, right: 250, top: 150, bottom: 300 }];
    expect(getTypedTexts(words, { images })[1]).toEqual([
      'caption',
      'A glacier seen from the air.',
    ]);
  });

  it('does not split a justified line at its stretched spaces', () => {
    const above = setText(50, 100, 'Many mountain valleys were once filled by');
    const [lastWord] = setText(above.at(-1).right - 40, 113, 'glaciers');
    const words = [
      above,
      setText(50, 113, 'enormous'),
      [lastWord],
      setText(50, 126, 'that have melted.'),
    ];
    expect(getTexts(words)).toEqual([
      'Many mountain valleys were once filled by enormous glaciers that have melted.',
    ]);
  });

  it('separates numbered sums that share a line', () => {
    expect(getTexts([setText(50, 100, '1) 3 × 4 ='), setText(110, 100, '2) 5 × 6 =')])).toEqual([
      '1) 3 × 4 =',
      '2) 5 × 6 =',
    ]);
  });
});
