import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { analyzeText } from '../analysis/studyText';
import { generateQuestions } from '../generateQuestions';
import { writeLessonCandidates } from '../writeLessonCandidates';
import { createInput, createPage, generateFrom } from './studyMaterial';

const DEFINITIONS = [
  '# Changes of state',
  '**Evaporation** is the change from a liquid into a gas.',
  '**Condensation** is the change from a gas into a liquid.',
  '**Melting** is the change from a solid into a liquid.',
  '**Freezing** is the change from a liquid into a solid.',
];
const LETTER = [
  'Dear Parents,',
  'Your child will learn that **friction** is a force that slows moving things.',
];
const MIXED_BLOCKS = [
  ...DEFINITIONS,
  'The Normans invaded England in 1066. They built castles of stone.',
  'The Thames is about 346 km long, but the Severn is longer than the Thames.',
  '**Word** | **Meaning**',
  'Kiln | An oven for baking clay',
  '• An insect has six legs',
  '1. Ice melts at ____ degrees.',
  'When it is called, which of the',
];

function generateQuestionList(blocks: string[]) {
  const input = createInput(blocks);
  const result = generateQuestions(input);
  return { input, questions: result.status === 'failed' ? [] : result.questions };
}

describe('generateQuestions', () => {
  it('gives one question for each definition', () => {
    expect(generateFrom(...DEFINITIONS).map(({ sourceExcerpt }) => sourceExcerpt)).toEqual(
      DEFINITIONS.slice(1).map((block) => block.replaceAll('**', '')),
    );
  });

  it('tags the questions with the topic of the page', () => {
    expect(new Set(generateFrom(...DEFINITIONS).map(({ concept }) => concept))).toEqual(
      new Set(['Changes of state']),
    );
  });

  it('does not tag an unrelated section with the first heading', () => {
    const questions = generateFrom(
      ...DEFINITIONS,
      '# Pottery',
      '**Kiln**: an oven for baking clay',
      '**Glaze**: a shiny coating for pottery',
      '**Slip**: a runny paste that joins pieces',
    );
    expect(questions.at(-1)?.concept).toBe('Pottery');
  });

  it('gives the same result for the same input', () => {
    expect(generateQuestions(createInput(MIXED_BLOCKS))).toEqual(
      generateQuestions(createInput(MIXED_BLOCKS)),
    );
  });

  it('words a definition question for the school year', () => {
    const getStem = (schoolYear: number) => {
      const input = createInput(['**Friction** is the force that slows two rubbing surfaces.'], {
        schoolYear,
      });
      return writeLessonCandidates(analyzeText(input)).find(
        ({ form }) => form === 'term_from_meaning',
      )?.stem;
    };
    expect([getStem(4), getStem(9)]).toEqual([
      'What do we call the force that slows two rubbing surfaces?',
      'What is the name for the force that slows two rubbing surfaces?',
    ]);
  });

  it('spreads the correct index evenly', () => {
    const counts = [0, 0, 0, 0];
    for (let sheetIndex = 0; sheetIndex < 20; sheetIndex += 1) {
      const sums = Array.from(
        { length: 20 },
        (_, index) => `${120 + sheetIndex} + ${35 + index} =`,
      );
      for (const { correctIndex } of generateFrom(...sums)) counts[correctIndex] += 1;
    }
    expect(Math.min(...counts)).toBeGreaterThan(75);
  });

  it('gives only grounded questions within the limits, for any mix of blocks', () => {
    const blockArbitrary = fc.oneof(
      { arbitrary: fc.constantFrom(...MIXED_BLOCKS), weight: 4 },
      {
        arbitrary: fc
          .shuffledSubarray(MIXED_BLOCKS.join(' ').replaceAll('**', '').split(' '))
          .map((words) => words.join(' ')),
        weight: 2,
      },
      { arbitrary: fc.string({ unit: 'grapheme' }), weight: 1 },
    );
    fc.assert(
      fc.property(fc.array(blockArbitrary, { maxLength: 12 }), (blocks) => {
        const { input, questions } = generateQuestionList(blocks);
        for (const { stem, options, correctIndex, sourceExcerpt, source } of questions) {
          expect(input.pages[0].blocks[source.blockIndex].text).toContain(sourceExcerpt);
          expect(stem.length).toBeLessThanOrEqual(QUESTION_LIMITS.maxStemLength);
          expect(new Set(options).size).toBe(options.length);
          expect(options[correctIndex]).toBeDefined();
        }
      }),
      { seed: 4, numRuns: 100 },
    );
  });

  it('skips a covering letter and uses the pages after it', () => {
    const result = generateQuestions(
      createInput([], { pages: [createPage(LETTER), createPage(DEFINITIONS, 2)] }),
    );
    expect(
      result.status === 'review_ready' && result.questions.map(({ sourcePage }) => sourcePage),
    ).toEqual([2, 2, 2, 2]);
  });
});

describe('refusals', () => {
  it.each([
    ['a letter', 'not_study_material', LETTER],
    [
      'a timetable',
      'not_study_material',
      [
        'Time | Monday | Tuesday | Wednesday | Thursday | Friday',
        '9:00 | Maths | Art | Music | Maths | Science',
      ],
    ],
    [
      'a contents page',
      'not_study_material',
      ['# Contents', 'Rivers 3', 'Coasts 9', 'Volcanoes 14'],
    ],
    [
      'French prose',
      'unsupported_language',
      [
        'Le matin, nous allons à la rivière avec notre chien. Il aime nager dans l’eau froide, puis il dort sous les arbres jusqu’au soir.',
      ],
    ],
    ['prose in another script', 'unsupported_language', ['Утром мы идём к реке.']],
    [
      'a page of tasks',
      'no_questions',
      ['# Rivers', 'Draw a river near your home.', 'Write about a day beside it.'],
    ],
    ['a blank page', 'no_questions', []],
  ])('fails %s as %s', (_, failCode, blocks) => {
    expect(generateQuestions(createInput(blocks))).toEqual({ status: 'failed', failCode });
  });
});

it('does not read a foreign-language dictionary as a lesson glossary', () => {
  const entries = [
    '**beber** to drink, sip',
    '**correr** to run, race',
    '**dormir** to sleep, rest',
    '**escribir** to write, spell',
    '**llorar** to cry, weep',
  ];
  const questions = generateFrom('# Spanish vocabulary', ...entries);
  expect(new Set(questions.map(({ concept }) => concept))).toEqual(new Set(['Spanish verbs']));
});
