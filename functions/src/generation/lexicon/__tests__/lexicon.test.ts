import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import { describe, expect, it } from 'vitest';

import { CONTRAST_SETS } from '../lexicon';

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function padWords(text) {
  return ` ${text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `;
}

function findSetIds(predicate) {
  return CONTRAST_SETS.filter(predicate).map((set) => set.id);
}

describe('CONTRAST_SETS', () => {
  it('has at least 600 sets', () => {
    expect(CONTRAST_SETS.length).toBeGreaterThanOrEqual(600);
  });

  it('has unique ids', () => {
    expect(findDuplicates(CONTRAST_SETS.map((set) => set.id))).toEqual([]);
  });

  it('has at least 2 terms in each set', () => {
    expect(findSetIds((set) => set.terms.length < 2)).toEqual([]);
  });

  it('repeats no term or variant within a set', () => {
    const duplicates = CONTRAST_SETS.flatMap((set) => {
      const names = set.terms.flatMap(({ term, variants = [] }) => [term, ...variants]);
      return findDuplicates(names.map((name) => `${set.id}: ${name.toLowerCase()}`));
    });

    expect(duplicates).toEqual([]);
  });

  it('keeps each concept within maxConceptLength', () => {
    expect(findSetIds((set) => set.concept.length > QUESTION_LIMITS.maxConceptLength)).toEqual([]);
  });

  it('has no gloss that contains its own term', () => {
    const circularTerms = CONTRAST_SETS.flatMap((set) => set.terms).filter(({ term, gloss }) =>
      padWords(gloss).includes(padWords(term)),
    );

    expect(circularTerms).toEqual([]);
  });
});
