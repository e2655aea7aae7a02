import { getComparisonKey } from '@pagesprout/domain/text';
import { describe, expect, it } from 'vitest';

import { analyzeBlocks } from '../../__tests__/studyMaterial';
import { selectCandidates } from '../../selection/selectCandidates';
import { writeLessonCandidates } from '../../writeLessonCandidates';
import { curriculumTopicSchema } from '../curriculumSchema';
import { CURRICULUM_TOPICS } from '../curriculumTopics';
import { selectMaterialTopics } from '../materialTopics';
import { createSearchableText, findPhrase, splitPlainWords } from '../phraseSearch';
import { findStatedFacts } from '../statedFacts';

const NECTAR_FACT = {
  stem: 'What do bees collect from flowers?',
  answer: 'Nectar',
  distractors: ['Sap', 'Dew'],
  explanation: 'Bees turn this sweet liquid into honey.',
  evidence: ['nectar|syrup', 'bee|honeybee', 'collect|gather'],
};
const TOPICS = [{ concept: 'Bees', minSchoolYear: 2, contextWords: ['bee'], facts: [NECTAR_FACT] }];
const INTRODUCTION = 'A bee is busy all summer. Each bee lives in a hive.';

function analyzeWithTopics(...blocks) {
  const curriculumTopics = selectMaterialTopics(blocks.join(' '), TOPICS);
  return { ...analyzeBlocks(...blocks), curriculumTopics };
}

function findExcerpts(...blocks) {
  const text = analyzeWithTopics(...blocks);
  return findStatedFacts(text).map(({ excerpt: { source } }) =>
    text.passages[source.blockIndex].block.text.slice(source.start, source.end),
  );
}

describe('findPhrase', () => {
  it.each([
    ['The leaves gave off gas.', 'give off'],
    ['The leaves fell.', 'leaf'],
    ['A CO-OPERATIVE farm', 'co operative'],
    ['They built Tenochtitlán.', 'Tenochtitlan'],
    ['It is 2,900 km thick.', '2900'],
  ])('finds in "%s" the phrase "%s"', (text, phrase) => {
    expect(findPhrase(createSearchableText(text), splitPlainWords(phrase))).toHaveLength(1);
  });

  it('does not match a word that "non-" negates', () => {
    expect(findPhrase(createSearchableText('Sulphur is a non-metal.'), ['metal'])).toEqual([]);
  });

  it('does not match part of a word', () => {
    expect(findPhrase(createSearchableText('A beetle'), ['bee'])).toEqual([]);
  });
});

describe('findStatedFacts', () => {
  it('cites the sentence that states the fact', () => {
    const sentence = 'Bees gather nectar from flowers.';

    expect(findExcerpts(`${INTRODUCTION} ${sentence}`)).toEqual([sentence]);
  });

  it('cites two sentences when the second refers back to the first', () => {
    const sentences = 'Bees visit many flowers. They collect nectar there.';

    expect(findExcerpts(INTRODUCTION, sentences)).toEqual([sentences]);
  });

  it('ignores evidence that is spread over more than two sentences', () => {
    const sentences = 'Bees sleep. Flowers make nectar. Children collect shells.';

    expect(findExcerpts(INTRODUCTION, sentences)).toEqual([]);
  });

  it('ignores a sentence that lacks one evidence group', () => {
    expect(findExcerpts(INTRODUCTION, 'Bees like the nectar of flowers.')).toEqual([]);
  });

  it('ignores evidence in a phrase of contrast', () => {
    const sentence = 'Wasps collect grubs near flowers, unlike bees with their nectar.';

    expect(findExcerpts(INTRODUCTION, sentence)).toEqual([]);
  });

  it('ignores evidence in two sentences that share few words with the question', () => {
    const stem = 'Which sweet liquid do bees sip from spring blossom?';
    const facts = [{ ...NECTAR_FACT, stem, evidence: ['nectar', 'bee'] }];
    const text = analyzeBlocks(INTRODUCTION, 'Bees chase moths. Moths like nectar.');

    expect(findStatedFacts({ ...text, curriculumTopics: [{ ...TOPICS[0], facts }] })).toEqual([]);
  });

  it('ignores a line with no verb', () => {
    expect(findExcerpts(INTRODUCTION, 'A bee collecting nectar from flowers')).toEqual([]);
  });

  it('ignores a true-or-false item', () => {
    const exercise = ['Are these true or false?', '1. Bees collect nectar from flowers.'];

    expect(findExcerpts(INTRODUCTION, ...exercise)).toEqual([]);
  });

  it('ignores a sentence that has only a synonym of a one-word answer', () => {
    expect(findExcerpts(`${INTRODUCTION} Bees collect syrup from flowers.`)).toEqual([]);
  });

  it('ignores a topic that the material mentions once', () => {
    expect(findExcerpts('Bees gather nectar from flowers.')).toEqual([]);
  });
});

describe('writeLessonCandidates', () => {
  function rateFact(sentence) {
    return writeLessonCandidates(analyzeWithTopics(INTRODUCTION, sentence)).find(
      ({ form }) => form === 'curriculum',
    ).confidence;
  }

  it('rates a plain statement of a fact above a chance meeting of its words', () => {
    expect(rateFact('Bees collect nectar from flowers.')).toBeGreaterThan(
      rateFact('Children who gather berries never disturb a honeybee or spill the nectar drink.'),
    );
  });

  it('leads to one question about a stated fact', () => {
    const text = analyzeWithTopics(
      INTRODUCTION,
      '**Nectar** is a sweet liquid that bees collect from flowers.',
      '**Pollen** is a fine powder that flowers make.',
      '**Wax** is a soft solid that forms the honeycomb.',
    );

    const questions = selectCandidates(writeLessonCandidates(text));

    expect(questions.filter(({ source }) => source.blockIndex === 1)).toHaveLength(1);
  });
});

describe('the curriculum data', () => {
  const facts = CURRICULUM_TOPICS.flatMap((topic) => topic.facts);

  it('matches its schema', () => {
    expect(curriculumTopicSchema.array().safeParse(CURRICULUM_TOPICS).error).toBeUndefined();
  });

  it('repeats no option within a question', () => {
    const invalidFacts = facts.filter(({ answer, distractors }) => {
      const keys = [answer, ...distractors].map(getComparisonKey);
      return new Set(keys).size < keys.length;
    });

    expect(invalidFacts).toEqual([]);
  });
});
