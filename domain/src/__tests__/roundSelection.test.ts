import { describe, expect, it } from 'vitest';

import { selectBaseQuestions } from '../roundSelection';
import { createContext, createHistory, createQuestions } from './roundFixtures';

function countByPrefix(context) {
  const counts = {};
  for (const { id } of selectBaseQuestions(context)) {
    const prefix = id.replace(/\d+$/, '');
    counts[prefix] = (counts[prefix] ?? 0) + 1;
  }
  return counts;
}

describe('selectBaseQuestions', () => {
  it.each([
    [5, 5],
    [7, 7],
    [30, 8],
  ])('selects from %i questions %i', (questionCount, expectedCount) => {
    const context = createContext(createQuestions('unseen', questionCount));
    expect(selectBaseQuestions(context)).toHaveLength(expectedCount);
  });

  it('takes 3 missed and 2 stale questions, then unseen ones', () => {
    const missed = createQuestions('missed', 6);
    const stale = createQuestions('stale', 6);
    const recent = createQuestions('recent', 6);
    const history = {
      ...createHistory(missed, 1, false),
      ...createHistory(stale, 7, true),
      ...createHistory(recent, 6.9, true),
    };
    const questions = [...recent, ...createQuestions('unseen', 6), ...stale, ...missed];

    expect(countByPrefix(createContext(questions, { history }))).toEqual({
      missed: 3,
      stale: 2,
      unseen: 3,
    });
  });

  it('orders unseen questions by needs-practice concept, then by the newest material', () => {
    const questions = [
      ...createQuestions('old', 8, { createdAt: 2 }),
      ...createQuestions('new', 8, { createdAt: 3 }),
      ...createQuestions('weak', 3, { createdAt: 1, concept: 'food  Chains' }),
    ];
    const context = createContext(questions, { needsPracticeConcepts: ['Food chains'] });

    expect(countByPrefix(context)).toEqual({ weak: 3, new: 5 });
  });

  it('fills the round with the least recently seen questions', () => {
    const earlier = createQuestions('earlier', 6);
    const later = createQuestions('later', 6);
    const history = { ...createHistory(earlier, 2, true), ...createHistory(later, 1, true) };

    expect(countByPrefix(createContext([...later, ...earlier], { history }))).toEqual({
      earlier: 6,
      later: 2,
    });
  });
});
