import { describe, expect, it } from 'vitest';

import { analyzeBlocks } from '../../__tests__/studyMaterial';
import { writeStatement } from '../clauses';

function listStatements(...blocks: string[]) {
  return analyzeBlocks(...blocks).clauses.map((clause) => writeStatement(clause));
}

describe('pronoun resolution', () => {
  it('replaces "it" with the subject that was just defined', () => {
    expect(listStatements('The liver is a large organ. It makes bile.')).toContain(
      'The liver makes bile.',
    );
  });

  it('extends the source span back to the antecedent', () => {
    expect(
      analyzeBlocks('The liver is a large organ. It makes bile.').clauses[1]?.source.start,
    ).toBe(0);
  });

  it('replaces a possessive pronoun', () => {
    expect(listStatements('Peru is a mountainous country. Its capital is Lima.')).toContain(
      'Peru’s capital is Lima.',
    );
  });

  it('leaves "she" when the previous sentence names two people', () => {
    expect(listStatements('Queen Anne thanked Mary Jones. She died in 1750.')).toContain(
      'She died in 1750.',
    );
  });

  it('leaves "she" after a sentence that has another "her"', () => {
    expect(listStatements('Queen Anne gave her a medal. She died in 1750.')).toContain(
      'She died in 1750.',
    );
  });

  it('counts a lone first name as a second person', () => {
    const blocks = [
      'People admired Florence Bell.',
      'Sir John Hunt asked Florence to sail. She left in 1850.',
    ];
    expect(listStatements(...blocks)).toContain('She left in 1850.');
  });

  it('leaves "they" when the previous sentence has two plural nouns', () => {
    expect(listStatements('Bees visit flowers. They contain nectar.')).toContain(
      'They contain nectar.',
    );
  });

  it('leaves an "it" that stands for nothing', () => {
    expect(listStatements('Ice is a solid. It is easy to slip on ice.')).toContain(
      'It is easy to slip on ice.',
    );
  });

  it('looks into the line above', () => {
    expect(listStatements('• The liver is a large organ.', '• It makes bile.')).toContain(
      'The liver makes bile.',
    );
  });

  it('does not look into a long paragraph above', () => {
    const paragraph = `${'Many organs help digestion. '.repeat(8)}The liver is a large organ.`;

    expect(listStatements(paragraph, 'It makes bile.')).toContain('It makes bile.');
  });

  it('replaces the first pronoun under a heading with the heading', () => {
    expect(listStatements('# Mars', 'It has two moons.')).toEqual(['Mars has two moons.']);
  });

  it('leaves a pronoun that differs in number from its heading', () => {
    expect(listStatements('# Mars', 'They have two moons.')).toEqual(['They have two moons.']);
  });
});

describe('derived clauses', () => {
  it('gives a second predicate its subject', () => {
    expect(listStatements('The Rhine rises in the Alps and flows north.')).toContain(
      'The Rhine flows north.',
    );
  });

  it('turns a relative clause into a statement', () => {
    expect(listStatements('The pancreas releases insulin, which lowers blood sugar.')).toContain(
      'Insulin lowers blood sugar.',
    );
  });

  it('turns a reason into a statement', () => {
    expect(listStatements('Because the soil was poor, the farmers left.')).toContain(
      'The soil was poor.',
    );
  });

  it('takes the finding out of what experts know', () => {
    expect(listStatements('Historians know that Troy fell in 1180 BC.')).toContain(
      'Troy fell in 1180 BC.',
    );
  });
});

describe('names', () => {
  it('finds the kind of each name', () => {
    const { names } = analyzeBlocks(
      'In 1805, Admiral Nelson sailed from Portugal across the Atlantic Ocean.',
    );
    expect(Object.fromEntries(names.map(({ text, kind }) => [text, kind]))).toEqual({
      'Admiral Nelson': 'person',
      Portugal: 'country',
      'the Atlantic Ocean': 'ocean',
    });
  });

  it('merges a surname with the full name', () => {
    const { names } = analyzeBlocks(
      'People admired Mary Anning. Collectors paid Anning for fossils.',
    );
    expect(names.map(({ text }) => text)).toEqual(['Mary Anning']);
  });
});
