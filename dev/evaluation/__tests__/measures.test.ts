import { describe, expect, it } from 'vitest';

import { getConceptSizes, getLongestOptionScore, isExcerptOnPage } from '../questionChecks';
import { estimateMasteredCount } from '../simulateMastery';
import { countWordErrors } from '../wordErrorRate';

describe('countWordErrors', () => {
  it.each([
    [
      'case, punctuation and layout marks',
      'Cats purr.\tDogs bark',
      '• cats purr | dogs bark ____',
      0,
    ],
    ['a misread operator', '8 ÷ 2 = 4', '8 + 2 = 4', 1],
    ['a lost decimal point', '1.5 m', '15 m', 1],
    ['an omitted and an inserted word', 'one two three four', 'one three four five', 2],
  ])('counts %s', (_name, expected, actual, errorCount) => {
    expect(countWordErrors(expected, actual).errorCount).toBe(errorCount);
  });
});

describe('question checks', () => {
  it('rejects an excerpt that is on another page', () => {
    const pages = [
      { pageNumber: 1, text: 'Cats purr.' },
      { pageNumber: 2, text: 'Dogs bark.' },
    ];
    expect(isExcerptOnPage({ sourcePage: 1, sourceExcerpt: 'Dogs bark.' }, pages)).toBe(false);
  });

  it('shares the longest-option score between equally long options', () => {
    expect(getLongestOptionScore({ options: ['42', '48', '6'], correctIndex: 0 })).toBe(0.5);
  });

  it('counts concept tags that differ in case as one concept', () => {
    expect(
      getConceptSizes([{ concept: 'Forces' }, { concept: 'forces' }, { concept: 'Light' }]),
    ).toEqual([2, 1]);
  });
});

describe('estimateMasteredCount', () => {
  it('never masters a concept of four questions', () => {
    expect(estimateMasteredCount([4, 4])).toBe(0);
  });

  it('masters a concept of five questions only when the first four are correct', () => {
    expect(estimateMasteredCount([5])).toBeCloseTo(0.9 ** 4, 1);
  });
});
