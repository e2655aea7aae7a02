import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createInput } from '../../segments/__tests__/createInput';
import { isNarrative } from '../isNarrative';
import { writeStoryCandidates } from '../writeStoryCandidates';

const STORY = [
  '# The Long Winter',
  'Bramble the hedgehog lived near the village with his friend Odile. Bramble was very greedy. He stole a lantern from the miller.',
  '“Please give me back the lantern, because the mill is dark and I must grind the corn,” said the miller.',
  'Odile heard the quarrel. She baked three pies for the miller. Odile ran to the market to buy a candle.',
  'The wind blew all night. The snow lay deep on the mill. Nobody went outside.',
  'Bramble hid the lantern in a barrel. He was so hungry that he ate the corn.',
  'The snow melted at last. The birds sang in the lane. The village woke up.',
  'When Odile found the lantern, she was angry. The miller forgave Bramble because the lantern was safe.',
];

function writeCandidates(blocks: string[]) {
  return writeStoryCandidates(createInput(blocks));
}

function findCandidate(stemPart: string, blocks = STORY) {
  return writeCandidates(blocks).find(({ stem }) => stem.includes(stemPart));
}

/** Returns the candidates that cite a paragraph added to the end of the story. */
function writeForEnding(ending: string) {
  return writeCandidates([...STORY, ending]).filter(
    ({ source }) => source.blockIndex === STORY.length,
  );
}

describe('a story', () => {
  it.each([
    ['what kind of animal is Bramble?', 'A hedgehog'],
    ['which word is used to describe Bramble?', 'Greedy'],
    ['what did Bramble steal from the miller?', 'A lantern'],
    ['who said this? “Please give me back the lantern', 'The miller'],
    ['why did Odile run to the market?', 'To buy a candle'],
    ['why did Bramble eat the corn?', 'Because he was hungry'],
    ['why did the miller forgive Bramble?', 'Because the lantern was safe'],
    ['how did Odile feel when she found the lantern?', 'Angry'],
  ])('is asked “%s”', (stemPart, answer) => {
    expect(findCandidate(stemPart)?.answer).toBe(answer);
  });

  it('names the story in every stem', () => {
    const openings = writeCandidates(STORY).map(({ stem }) => stem.split(',')[0]);
    expect(new Set(openings)).toEqual(new Set(['In “The Long Winter”']));
  });

  it('asks for the order of events', () => {
    expect(findCandidate('comes first')?.answer).toBe('Odile baked three pies for the miller');
  });

  it('leaves a pronoun unresolved when it may mean an owner', () => {
    const candidates = writeForEnding('When Odile’s sister left the village, she was very sad.');
    expect(candidates.filter(({ answer }) => answer === 'Sad')).toEqual([]);
  });

  it('offers no distractor that is a broader word for a thing in the sentence', () => {
    const candidates = writeForEnding('Odile was wearing a cloak and a bonnet.');
    expect(candidates.flatMap(({ distractors }) => distractors)).not.toContain('A hat');
  });

  it('cites the sentence that names the actor of a pronoun', () => {
    const { source } = findCandidate('what did Bramble steal');
    expect(STORY[source.blockIndex].slice(source.start, source.end)).toBe(
      'Bramble was very greedy. He stole a lantern from the miller.',
    );
  });

  it('reads speech in single quotation marks', () => {
    const blocks = STORY.map((text) => text.replace('“', '‘').replace('”', '’'));
    expect(findCandidate('who said this?', blocks)?.answer).toBe('The miller');
  });

  it.each([
    ['a negated action', 'Odile never sold the lantern to the miller.'],
    ['a condition', 'If Odile sold the lantern to the miller, the winter would be long.'],
    ['a dream', 'Odile dreamed that Bramble sold the lantern to the miller.'],
    ['a pronoun with two readings', 'Bramble met Mr. Gale. He sold the lantern to a farmer.'],
    ['a sentence cut off by the page', 'Odile sold the lantern to the'],
  ])('asks nothing about the lantern’s sale in %s', (_, ending) => {
    const texts = writeForEnding(ending).map(({ stem, answer }) => `${stem} ${answer}`);
    expect(
      texts.filter((text) => /\b(?:sell|sold)\b/.test(text) && !text.includes('never')),
    ).toEqual([]);
  });

  it('does not take a working animal for the "he" of the next clause', () => {
    const ending = 'The horse fell, and he sold the lantern to the miller.';
    expect(JSON.stringify(writeForEnding(ending))).not.toMatch(
      /horse (?:sell|sold)|"answer":"The horse"/,
    );
  });

  it('does not give a verb to the subject of an earlier clause', () => {
    const ending =
      'Odile clapped, and two bakers, red in the face, sold the lantern to the miller.';
    expect(JSON.stringify(writeForEnding(ending))).not.toMatch(
      /Odile (?:sell|sold)|"answer":"Odile"/,
    );
  });

  it('does not offer a title as an option beside its holder’s name', () => {
    const ending =
      'Sultan Karim gave the miller a lantern. The king thanked Odile for the corn. The king smiled.';
    const options = writeForEnding(ending).map(({ answer, distractors }) => [
      answer,
      ...distractors,
    ]);
    expect(
      options.filter((list) => list.includes('Sultan Karim') && list.includes('The king')),
    ).toEqual([]);
  });

  it('takes nothing from the exercises after it', () => {
    const blocks = [
      ...STORY,
      'Are these sentences true or false?',
      'Odile stole a crown from the miller.',
    ];
    expect(JSON.stringify(writeCandidates(blocks))).not.toContain('stole a crown');
  });

  it('gives well-formed candidates whatever sentences are added', () => {
    const word = fc.constantFrom(
      ...'Odile he she they said stole the a lantern miller to because when and was so that , . “ ” ; who'.split(
        ' ',
      ),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 30 }), (words) => {
        const malformed = writeCandidates([...STORY, words.join(' ')]).filter(
          ({ stem, answer, distractors, explanation }) =>
            distractors.includes(answer) ||
            /undefined|null| {2}/.test([stem, answer, explanation, ...distractors].join()),
        );
        expect(malformed).toEqual([]);
      }),
      { seed: 4, numRuns: 60 },
    );
  });
});

describe('isNarrative', () => {
  const textbook = Array(4).fill(
    'Rivers carry sediment from the hills to the sea. Where the water slows down, it drops its load and forms a delta.',
  );
  const biography = Array(3).fill(
    'Ida Marsh was born in 1841. She studied tides, and she published her tables in 1870. Her work saved many ships, and she died in 1912.',
  );

  it('is true for a story', () => {
    expect(isNarrative(createInput(STORY).pages)).toBe(true);
  });

  it.each([
    ['a textbook page', textbook],
    ['a biography, whose dates are facts to learn', biography],
  ])('is false for %s', (_, blocks) => {
    expect(isNarrative(createInput(blocks).pages)).toBe(false);
  });

  it('leaves a textbook page without story questions', () => {
    expect(writeCandidates(textbook)).toEqual([]);
  });
});
