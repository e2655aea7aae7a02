import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { analyzeBlocks, writeCandidatesFrom } from '../../__tests__/studyMaterial';
import { collectKnowledge } from '../../terms/keyTerms';
import { findTermOptions } from '../termDistractors';

function listDistractors(term: string, claim: string, ...blocks: string[]) {
  const text = analyzeBlocks(...blocks);
  const options = findTermOptions(
    { term, claim, passage: text.passages[0] },
    collectKnowledge(text, [], []),
  );
  return options?.distractors.map((distractor) => distractor.text);
}

describe('findTermOptions', () => {
  it('takes the other members of the contrast set', () => {
    expect(
      listDistractors(
        'herbivore',
        'feeds on grass',
        'A herbivore is an animal in a food chain, like a carnivore.',
      ),
    ).toEqual(['carnivore', 'omnivore']);
  });

  it('matches the number of the answer', () => {
    expect(
      listDistractors(
        'herbivores',
        'feed on grass',
        'Herbivores are animals in a food chain, like carnivores.',
      ),
    ).toEqual(['carnivores', 'omnivores']);
  });

  it('leaves out an alternative whose gloss fits a statement as well as the answer’s', () => {
    expect(
      listDistractors(
        'herbivores',
        'eat plants',
        'Herbivores are animals in a food chain, like carnivores.',
      ),
    ).not.toContain('omnivores');
  });

  it('uses the spelling of the material', () => {
    expect(
      listDistractors(
        'stomach',
        'churns food with acid',
        'Food goes from the esophagus to the stomach.',
      ),
    ).toContain('esophagus');
  });

  it('chooses the sense that fits the material', () => {
    expect(
      listDistractors(
        'mouth',
        'where a river enters the sea',
        'A river runs from its source to its mouth.',
      ),
    ).toContain('source');
  });

  it('leaves out an alternative of which the material says the same', () => {
    const blocks = [
      'Fat is a nutrient that can be burned as a reserve fuel.',
      'Protein can be burned as a reserve fuel.',
      'A diet needs vitamins and fibre.',
    ];
    const distractors = listDistractors('fat', 'can be burned as a reserve fuel', ...blocks);
    expect([distractors?.includes('vitamin'), distractors?.includes('protein')]).toEqual([
      true,
      false,
    ]);
  });

  it('leaves out another name of the same person', () => {
    const block = 'Many knew King Olaf, Olaf the Stout, Earl Sweyn and Queen Astrid.';
    expect(listDistractors('King Olaf', 'built a church', block)?.toSorted()).toEqual([
      'Earl Sweyn',
      'Queen Astrid',
    ]);
  });
});

describe('number distractors', () => {
  function findDistractors(form, ...blocks) {
    return writeCandidatesFrom(...blocks).find((candidate) => candidate.form === form).distractors;
  }

  it('gives three other years, none in the future, for any year', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1000, max: 2024 }), (year) => {
        const years = findDistractors('date', `The Northern League was founded in ${year}.`);
        expect(new Set([String(year), ...years]).size).toBe(4);
        expect(Math.max(...years.map(Number))).toBeLessThanOrEqual(2024);
      }),
      { seed: 4, numRuns: 40 },
    );
  });

  it('keeps every percentage below 100', () => {
    const percentages = findDistractors('quantity', '# Water', 'Water covers about 71% of Earth.');
    expect(Math.max(...percentages.map(parseFloat))).toBeLessThan(100);
  });

  it('keeps the era of the answer', () => {
    expect(findDistractors('date', 'Julius Caesar invaded Britain in 55 BC.')).toEqual(
      Array(3).fill(expect.stringMatching(/^\d+ BC$/)),
    );
  });
});
