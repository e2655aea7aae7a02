import { describe, expect, it } from 'vitest';

import { createInput } from '../../segments/__tests__/createInput';
import { isNarrative } from '../isNarrative';

const STORY =
  'Odile heard the quarrel, and she ran to the mill. She baked a pie for the miller, and he thanked her.';
const TEXTBOOK =
  'Rivers carry sediment from the hills to the sea. Where the water slows down, it drops its load and forms a delta.';
const BIOGRAPHY =
  'Ida Marsh was born in 1841. She studied tides, and she published her tables in 1870. Her work saved many ships, and she died in 1912.';

function repeatParagraph(paragraph: string, ...endings: string[]) {
  return createInput([...Array(4).fill(paragraph), ...endings]).pages;
}

describe('isNarrative', () => {
  it('is true for a story', () => {
    expect(isNarrative(repeatParagraph(STORY))).toBe(true);
  });

  it('is true for a story with one year in it', () => {
    expect(isNarrative(repeatParagraph(STORY, 'This tale was first printed in 1902.'))).toBe(true);
  });

  it.each([
    ['a textbook page', TEXTBOOK],
    ['a biography, whose dates are facts to learn', BIOGRAPHY],
  ])('is false for %s', (_, paragraph) => {
    expect(isNarrative(repeatParagraph(paragraph))).toBe(false);
  });
});
