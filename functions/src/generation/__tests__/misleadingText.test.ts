import { describe, expect, it } from 'vitest';

import { findTitle } from '../analysis/headings';
import { analyzeBlocks, listQuestions, writeCandidatesFrom } from './studyMaterial';

describe('text that supports no question', () => {
  it('is no statement when two columns were interleaved', () => {
    const { sentences } = analyzeBlocks('Glaciers are slow rivers Although the valley of ice.');

    expect(sentences.map(({ isStatement }) => isStatement)).toEqual([false]);
  });

  it('keeps the named reason that limits a statement', () => {
    const questions = listQuestions(
      '# Zorba',
      'The planet Zorba is far away. Because Zorba spins backwards, the Sun rises in the west and sets in the east.',
    );

    expect(questions.filter((question) => !question.includes('Zorba'))).toEqual([]);
  });

  it('does not define a term by its index in an enumeration', () => {
    const candidates = writeCandidatesFrom(
      'The heart pumps blood. The second part of the heart is the **ventricle**.',
    );

    expect(candidates.filter(({ stem }) => stem.includes('second part'))).toEqual([]);
  });

  it('does not treat a pronoun as the entity of a table row', () => {
    const rows = ['**Subject** | **Object**', 'we | us', 'they | them', 'she | her', 'he | him'];

    expect(writeCandidatesFrom(...rows)).toEqual([]);
  });
});

it('does not take the label of an example for a definition', () => {
  const candidates = writeCandidatesFrom('# Powers', 'The number 6 is called the **base**.');

  expect(candidates.filter(({ form }) => form.includes('_from_'))).toEqual([]);
});

it('takes the title from below the name of the course', () => {
  const text = analyzeBlocks(
    '# Social Sciences',
    '# Canals',
    'Canals carried coal. Canals were slow.',
  );

  expect(findTitle(text)).toBe('Canals');
});
