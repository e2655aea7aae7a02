import { describe, expect, it } from 'vitest';

import { buildBlocks } from '../buildBlocks';
import { createPage, getTexts, getTypedTexts, setText } from './pageBuilder';

const PROSE = [
  'Bees collect nectar from many flowers and',
  'carry it back to the hive to make honey.',
];

describe('paragraphs', () => {
  it('joins the wrapped lines of a paragraph', () => {
    expect(getTexts([setText(50, 100, PROSE)])).toEqual([PROSE.join(' ')]);
  });

  it('starts a paragraph after extra spacing', () => {
    expect(getTexts([setText(50, 100, PROSE), setText(50, 134, PROSE)])).toHaveLength(2);
  });

  it('starts a paragraph at a first-line indent', () => {
    const words = [
      setText(50, 100, PROSE),
      setText(65, 126, 'Wasps hunt other insects instead and'),
      setText(50, 139, 'make no honey.'),
    ];
    expect(getTexts(words)[1]).toBe('Wasps hunt other insects instead and make no honey.');
  });

  it('keeps double-spaced lines in one paragraph', () => {
    expect(getTexts([setText(50, 100, PROSE, { leading: 24 })])).toEqual([PROSE.join(' ')]);
  });

  it('keeps a paragraph whole when OCR misjudges the size of one line', () => {
    const lines = [
      'Bees keep warm in winter.',
      'They huddle close inside.',
      'Few of them ever fly out.',
    ];
    const imageBounds = { x: 0, y: 0, width: 0, height: 0 };
    const words = setText(50, 100, lines).map((word) => ({
      ...word,
      imageBounds,
      fontSize: word.baseline === 113 ? 8.3 : 10,
    }));
    expect(getTexts([words])).toEqual([lines.join(' ')]);
  });

  it('keeps each word of a spelling list separate', () => {
    const words = ['island', 'answer', 'knight', 'listen', 'castle'];
    expect(getTexts([setText(50, 100, words)])).toEqual(words);
  });

  it('keeps each lower-case word pair separate', () => {
    const pairs = ['la pomme - the apple', 'le citron - the lemon', 'la poire - the pear'];
    expect(getTexts([setText(50, 100, pairs)])).toEqual(pairs);
  });

  it('separates unpunctuated glossary entries that wrap', () => {
    const lines = [
      '*hive* a home that people build so bees',
      'can store honey',
      '*drone* a male bee, which has no sting and',
      'gathers no food',
    ];
    expect(getTexts([setText(50, 100, lines)])).toEqual([
      'hive a home that people build so bees can store honey',
      'drone a male bee, which has no sting and gathers no food',
    ]);
  });

  it('keeps a list marker with its wrapped item', () => {
    const words = [
      setText(50, 100, ['1.']),
      setText(80, 100, PROSE),
      setText(50, 126, '2.'),
      setText(80, 126, 'Ants do not.'),
    ];
    expect(getTypedTexts(words)).toEqual([
      ['list_item', `1. ${PROSE.join(' ')}`],
      ['list_item', '2. Ants do not.'],
    ]);
  });

  it('does not classify an empty box in a sum as a bullet', () => {
    expect(getTypedTexts([setText(50, 100, '□ × 4 = 20')])).toEqual([['paragraph', '□ × 4 = 20']]);
  });
});

describe('headings and emphasis', () => {
  it('gives a larger heading a lower level', () => {
    const page = createPage([
      setText(50, 60, 'Insects', { size: 20 }),
      setText(50, 85, '*Honey* *bees*'),
      setText(50, 100, PROSE),
    ]);
    const [title, subheading] = buildBlocks(page);
    expect([title.type, subheading.type]).toEqual(['heading', 'heading']);
    expect(title.headingLevel).toBeLessThan(subheading.headingLevel);
  });

  it('does not classify a bold sentence as a heading', () => {
    expect(
      getTypedTexts([setText(50, 70, '*Read* *this* *first.*'), setText(50, 100, PROSE)])[0][0],
    ).toBe('paragraph');
  });

  it('separates a run-in heading from its paragraph', () => {
    const lines = [
      '*Busy* *Workers* The hive never rests, as',
      ...PROSE.map((line) => line.toLowerCase()),
    ];
    expect(getTypedTexts([setText(50, 100, lines)])[0]).toEqual(['heading', 'Busy Workers']);
  });

  it('leaves punctuation out of a bold range', () => {
    const [{ text, boldRanges }] = buildBlocks(
      createPage([setText(50, 100, 'Young bees eat *royal* *jelly,* at first.')]),
    );
    expect(boldRanges.map(({ start, end }) => text.slice(start, end))).toEqual(['royal jelly']);
  });
});

describe('split words', () => {
  it.each([
    ['polli-', 'nation', 'pollination'],
    ['cold-', 'blooded', 'cold-blooded'],
    ['second-', 'largest', 'second-largest'],
    ['some-', 'thing', 'something'],
    ['Anglo-', 'Saxon', 'Anglo-Saxon'],
  ])('joins %s and %s as %s', (head, tail, expected) => {
    const lines = [`The next lesson will explain the word ${head}`, `${tail} to the class.`];
    expect(getTexts([setText(50, 100, lines)])).toEqual([
      `The next lesson will explain the word ${expected} to the class.`,
    ]);
  });

  it.each([
    ['O', 'nce a fox lived by the river and', 'Once a fox'],
    ['A', 'hungry fox lived by the river and', 'A hungry fox'],
  ])('puts the drop capital %s at the start of the first line', (capital, line, expected) => {
    const words = [
      setText(50, 113, capital, { size: 28 }),
      setText(66, 100, [line, 'hunted there every night.']),
    ];
    expect(getTexts(words)).toEqual([expect.stringMatching(`^${expected} .* night.$`)]);
  });

  it('writes column sums that stand side by side on one line each', () => {
    const words = [
      setText(70, 100, '345'),
      setText(55, 113, '+'),
      setText(70, 113, '123'),
      setText(170, 100, '902'),
      setText(155, 113, '−'),
      setText(175, 113, '47'),
    ];
    expect(getTexts(words)).toEqual(['345 + 123', '902 − 47']);
  });

  it('joins the digits of a column sum that has one digit in each grid square', () => {
    const setDigits = (y, text) =>
      [...text].flatMap((digit, index) =>
        digit === ' ' ? [] : setText(50 + index * 16, y, digit),
      );
    expect(getTexts([...setDigits(100, ' 731'), ...setDigits(115, '− 58')])).toEqual(['731 − 58']);
  });

  it('joins the thousands of a column sum that are set apart by a space', () => {
    const words = [setText(70, 100, '4 120'), setText(55, 113, '+'), setText(80, 113, '365')];
    expect(getTexts(words)).toEqual(['4120 + 365']);
  });

  it('does not classify aligned one-line sums as a column sum', () => {
    expect(getTexts([setText(50, 100, ['12 + 15', '13 + 16'])])).toEqual(['12 + 15', '13 + 16']);
  });
});
