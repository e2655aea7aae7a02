import { describe, expect, it } from 'vitest';

import { getExcerpt } from '../selection/validateCandidate';
import { createPage, listCandidatesFrom, writeCandidatesFrom } from './studyMaterial';

const MATERIALS = ['## Conductors', '• Copper', '• Steel', '## Insulators', '• Rubber', '• Cork'];

describe('text below a heading', () => {
  it('reads a bullet without a subject as what the heading does', () => {
    expect(listCandidatesFrom('## Nucleus', '• Holds the genetic material')).toContainEqual(
      expect.stringMatching(/holds the genetic material\? -> Nucleus$/),
    );
  });

  it('does not read an imperative as what the heading does', () => {
    expect(listCandidatesFrom('## Respiratory system', '• Take a deep breath')).toEqual([]);
  });

  it('cites a bold headword with the capitalised meaning below it', () => {
    const blocks = ['**Tributary**', 'A small stream that joins a larger river.'];

    const excerpts = writeCandidatesFrom(...blocks).map(({ source }) =>
      getExcerpt(source, [createPage(blocks)]),
    );

    expect(excerpts).toContain('Tributary\nA small stream that joins a larger river.');
  });
});

describe('lists', () => {
  it('asks for a member against the items of the adjacent list', () => {
    const question = writeCandidatesFrom(...MATERIALS).find(
      ({ stem }) => stem === 'Which of these is a conductor?',
    );

    expect(question?.distractors).toEqual(['Rubber', 'Cork']);
  });

  it('reads numbered stages as a sequence', () => {
    const stages = ['1. Egg', '2. Larva', '3. Pupa', '4. Adult'];

    const candidates = writeCandidatesFrom("A moth's life cycle has four stages:", ...stages);

    expect(candidates.map(({ form }) => form)).toContain('sequence');
  });

  it('asks nothing about a list of equipment', () => {
    expect(
      listCandidatesFrom('You will need:', '• A magnet is useful for picking up iron.'),
    ).toEqual([]);
  });
});

describe('fact files', () => {
  it('asks for a labelled value of the thing in the heading', () => {
    const blocks = [
      '# Peru Fact File',
      'Capital: Lima',
      'Continent: South America',
      'Peru is large.',
    ];

    expect(listCandidatesFrom(...blocks)).toContain('What is the capital of Peru? -> Lima');
  });

  it('asks for the year of a birth', () => {
    expect(listCandidatesFrom('# Mary Seacole', 'Born: 1805', 'Died: 14 May 1881')).toContain(
      'In which year was Mary Seacole born? -> 1805',
    );
  });
});

describe('knowledge organisers', () => {
  it('asks who did a deed in a box of key people', () => {
    const candidates = listCandidatesFrom(
      '## Key people',
      '**Edda Marsh** – She founded the first school in Norwich.',
      '**Tom Alder** – Built the stone bridge over the Wensum.',
      '**Hugh Crane** – Mayor of Norwich during the great flood.',
    );

    expect(candidates).toContain('Who founded the first school in Norwich? -> Edda Marsh');
  });

  it('reads an event below its date', () => {
    expect(
      listCandidatesFrom(
        '**1215**',
        'King John seals Magna Carta',
        '**1348**',
        'The plague reaches England',
      ),
    ).toContain('In which year did King John seal Magna Carta? -> 1215');
  });

  it('reads a date after its event', () => {
    expect(listCandidatesFrom('Battle of Crecy – 1346', 'Battle of Agincourt (1415)')).toContain(
      'In which year was the Battle of Agincourt? -> 1415',
    );
  });

  it('reads each column of a comparison table as one class', () => {
    expect(
      listCandidatesFrom('**Metals** | **Non-metals**', 'Iron | Oxygen', 'Zinc | Carbon'),
    ).toContain('Which of these is a metal? -> Zinc');
  });
});
