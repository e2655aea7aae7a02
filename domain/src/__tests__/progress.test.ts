import { describe, expect, it } from 'vitest';

import { assessConcept, getAccuracyPercent, getConceptGroup } from '../progress';

function getGroup(firstAttemptCorrect, firstAttemptTotal, newestFirst = [true, true, true]) {
  const recentAttempts = newestFirst.map((correct) => ({ correct }));
  return getConceptGroup(assessConcept({ firstAttemptCorrect, firstAttemptTotal }, recentAttempts));
}

describe('getAccuracyPercent', () => {
  it('rounds to a whole percentage', () => {
    expect(getAccuracyPercent({ firstAttemptCorrect: 21, firstAttemptTotal: 27 })).toBe(78);
  });

  it('is null with no first attempt', () => {
    expect(getAccuracyPercent({ firstAttemptCorrect: 0, firstAttemptTotal: 0 })).toBeNull();
  });
});

describe('assessConcept', () => {
  it.each([
    [4, 5, 'mastered'],
    [8, 10, 'mastered'],
    [199, 250, 'practising'],
    [4, 4, 'practising'],
    [3, 5, 'practising'],
    [149, 250, 'needsPractice'],
    [1, 3, 'needsPractice'],
    [0, 2, 'practising'],
  ])('puts %i of %i, with the last three correct, under %s', (correct, total, expected) => {
    expect(getGroup(correct, total)).toBe(expected);
  });

  it.each([[[false, true, true]], [[true, false, true]], [[true, true, false]]])(
    'does not count a concept as mastered after the attempts %j',
    (newestFirst) => {
      expect(getGroup(9, 10, newestFirst)).toBe('practising');
    },
  );

  it('gives an unplayed concept the state new', () => {
    expect(assessConcept({ firstAttemptCorrect: 0, firstAttemptTotal: 0 }, [])).toEqual({
      state: 'new',
      needsPractice: false,
      recentStreak: 0,
    });
  });
});
