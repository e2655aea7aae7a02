import { describe, expect, it } from 'vitest';

import { createPage } from '../../__tests__/studyMaterial';
import type { Candidate } from '../../types';
import { groupConcepts } from '../groupConcepts';
import { selectCandidates } from '../selectCandidates';
import { getExcerpt, validateCandidate } from '../validateCandidate';

const PAGES = [createPage(['Owls hunt at night.'])];

function createCandidate(overrides: Partial<Candidate> = {}, index = 0): Candidate {
  return {
    stem: `When does owl ${index} hunt?`,
    answer: 'At night',
    distractors: ['At midday', 'At sunrise'],
    explanation: 'Owls hunt at night.',
    concept: 'Owls',
    source: { pageNumber: 1, blockIndex: 0, start: 0, end: 19 },
    factKey: `fact:${index}`,
    confidence: 0.9,
    ...overrides,
  };
}

function createCandidates(count: number, overrides: Partial<Candidate>, firstIndex = 0) {
  return Array.from({ length: count }, (_, index) =>
    createCandidate(overrides, firstIndex + index),
  );
}

describe('validateCandidate', () => {
  it.each<[string, Partial<Candidate>]>([
    ['a span outside its block', { source: { pageNumber: 1, blockIndex: 0, start: 0, end: 99 } }],
    ['a page that does not exist', { source: { pageNumber: 2, blockIndex: 0, start: 0, end: 19 } }],
    ['an overlong stem', { stem: 'a'.repeat(301) }],
    ['an overlong answer', { answer: 'a'.repeat(121) }],
    ['no distractor but the answer', { distractors: ['at  NIGHT'] }],
    ['an unsuitable word that the material lacks', { explanation: 'Owls massacre mice.' }],
  ])('rejects %s', (_, overrides) => {
    expect(validateCandidate(createCandidate(overrides), PAGES)).toBeNull();
  });

  it('drops a repeated or unsuitable distractor and keeps the rest', () => {
    const candidate = createCandidate({
      distractors: ['At midday', 'at midday', 'During torture'],
    });
    expect(validateCandidate(candidate, PAGES)?.distractors).toEqual(['At midday']);
  });
});

describe('selectCandidates', () => {
  it('keeps the more confident of two candidates for one fact', () => {
    const better = createCandidate({ factKey: 'owls' }, 1);
    expect(
      selectCandidates([createCandidate({ factKey: 'owls', confidence: 0.7 }), better]),
    ).toEqual([better]);
  });

  it('drops a rewording with the same answer', () => {
    const stems = ['When do barn owls hunt mice?', 'When are mice hunted by barn owls?'];
    expect(
      selectCandidates(
        stems.map((stem, index) => createCandidate({ stem, form: 'object' }, index)),
      ),
    ).toHaveLength(1);
  });

  it('drops the same definition asked in the other direction', () => {
    const forward = createCandidate({
      stem: 'What is a young owl called?',
      answer: 'An owlet',
      form: 'curriculum',
    });
    const backward = createCandidate(
      { stem: 'What is an owlet?', answer: 'A chick', form: 'meaning_from_term' },
      1,
    );
    expect(selectCandidates([forward, backward])).toHaveLength(1);
  });

  it('does not pad with doubtful candidates', () => {
    expect(selectCandidates([createCandidate({ confidence: 0.5 })])).toEqual([]);
  });

  it('keeps at most 25', () => {
    expect(selectCandidates(createCandidates(40, {}))).toHaveLength(25);
  });

  it('covers a later page whose candidates are slightly weaker', () => {
    const source = { pageNumber: 2, blockIndex: 0, start: 0, end: 19 };
    const chosen = selectCandidates([
      ...createCandidates(30, {}),
      ...createCandidates(30, { source, confidence: 0.8 }, 30),
    ]);
    expect(
      chosen.filter((candidate) => candidate.source.pageNumber === 2).length,
    ).toBeGreaterThanOrEqual(10);
  });

  it('limits answers that are the longest option to their chance share', () => {
    const longest = createCandidates(30, { distractors: ['Noon', 'Dawn'], confidence: 0.92 });
    const chosen = selectCandidates([...longest, ...createCandidates(30, {}, 30)]);
    expect(
      chosen.filter(({ distractors }) => distractors[0] === 'Noon').length,
    ).toBeLessThanOrEqual(9);
  });
});

describe('groupConcepts', () => {
  const createGroup = (count: number, concept: string) =>
    createCandidates(count, { concept, broaderConcepts: ['Birds'] });

  it('keeps narrow concepts that can each be mastered', () => {
    expect(
      new Set(groupConcepts([...createGroup(6, 'Owls'), ...createGroup(5, 'Gulls')], [])),
    ).toEqual(new Set(['Owls', 'Gulls']));
  });

  it('merges small concepts into their wider topic', () => {
    expect(
      new Set(groupConcepts([...createGroup(3, 'Owls'), ...createGroup(3, 'Gulls')], [])),
    ).toEqual(new Set(['Birds']));
  });

  it('does not split off a concept that would leave too few behind', () => {
    expect(
      new Set(groupConcepts([...createGroup(5, 'Owls'), ...createGroup(2, 'Gulls')], [])),
    ).toEqual(new Set(['Birds']));
  });

  it('reuses an existing tag with its spelling, even for one question', () => {
    expect(groupConcepts(createGroup(1, 'Owls'), ['OWL'])).toEqual(['OWL']);
  });
});

it('cites the earlier blocks that a span starts in', () => {
  const pages = [createPage(['Birds sleep. Owls wake.', 'They hunt. Mice hide.'])];
  const contextStart = { blockIndex: 0, start: 13 };

  const excerpt = getExcerpt(
    { pageNumber: 1, blockIndex: 1, start: 0, end: 10, contextStart },
    pages,
  );

  expect(excerpt).toBe('Owls wake.\nThey hunt.');
});
