import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseClauses } from '../parseClauses';
import { isSelfContained } from '../selfContainment';
import { splitSentences } from '../splitSentences';
import { tagWords } from '../tagWords';
import { joinTokens } from '../tokens';

function split(text: string) {
  return splitSentences(text).map(({ start, end }) => text.slice(start, end));
}

function parse(sentence: string) {
  return parseClauses(tagWords(sentence)).map(({ lead, subject, verbGroup, complement, tail }) =>
    [lead, subject, verbGroup, complement, tail].map(joinTokens).join(' | '),
  );
}

describe('splitSentences', () => {
  it('does not split after an abbreviation or an initial', () => {
    expect(split('Dr. Lee met J. Watt. They talked.')).toEqual([
      'Dr. Lee met J. Watt.',
      'They talked.',
    ]);
  });

  it('leaves out the list marker', () => {
    expect(split('2. Owls hunt at night.')).toEqual(['Owls hunt at night.']);
  });
});

describe('tagWords', () => {
  it.each([
    ['The heart pumps blood around the body.', 'pumps'],
    ['Plants use sunlight in their leaves.', 'use'],
    ['Sound waves cause air particles to vibrate.', 'cause'],
    ['An army led by Hannibal crossed the Alps.', 'crossed'],
  ])('finds the one finite verb of "%s"', (sentence, verb) => {
    expect(joinTokens(tagWords(sentence).filter(({ isFinite }) => isFinite))).toBe(verb);
  });

  it('removes the initial capital of a common word only', () => {
    expect([tagWords('Rain falls.')[0]?.text, tagWords('Egypt is dry.')[0]?.text]).toEqual([
      'rain',
      'Egypt',
    ]);
  });

  it('gives ranges that index the sentence, for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) =>
        tagWords(text).every(
          (token) => text.slice(token.start, token.end).toLowerCase() === token.text.toLowerCase(),
        ),
      ),
      { seed: 4, numRuns: 200 },
    );
  });
});

describe('parseClauses', () => {
  it('keeps a relative clause inside the subject', () => {
    expect(parse('Animals that eat plants need flat teeth.')).toEqual([
      ' | animals that eat plants | need | flat teeth | ',
    ]);
  });

  it('keeps the comma of a date inside the lead', () => {
    expect(parse('On May 4, 1890, Ana Ruiz opened a school.')).toEqual([
      'on May 4, 1890 | Ana Ruiz | opened | a school | ',
    ]);
  });

  it('separates independent clauses', () => {
    expect(parse('The artery leads to the arm and the vein leads to the heart.')).toHaveLength(2);
  });

  it('does not end the complement inside a list', () => {
    expect(parse('Farmers grow oats, rye, and barley, which store well.')).toEqual([
      ' | farmers | grow | oats, rye, and barley | which store well',
    ]);
  });

  it.each([
    ['When the kettle boils the whistle blows.', 'when the kettle boils'],
    ['A week into the trip, Anna lost a boot.', 'a week into the trip'],
    ['Today the mill makes flour.', 'today'],
  ])('finds the lead of "%s"', (sentence, lead) => {
    expect(parse(sentence)[0]?.split(' | ')[0]).toBe(lead);
  });

  it('reads "living" before a noun as an adjective', () => {
    expect(parse('Ferns are living things.')).toEqual([' | ferns | are | living things | ']);
  });

  it('drops a linking word and a bracketed aside', () => {
    expect(parse('However, bats (see page 4) are also mammals.')).toEqual([
      ' | bats | are | mammals | ',
    ]);
  });
});

describe('isSelfContained', () => {
  it.each([
    'This makes the water rise.',
    'They carry oxygen.',
    'The animal in the picture has fur.',
    'Romans copied them.',
    'The place where it meets the sea',
  ])('rejects "%s"', (sentence) => {
    expect(isSelfContained(tagWords(sentence))).toBe(false);
  });

  it('accepts a pronoun whose antecedent is in the sentence', () => {
    expect(isSelfContained(tagWords('Plants store food in their roots.'))).toBe(true);
  });
});

it('does not tag the capitalised conjunction of a line of verse as a name', () => {
  const tokens = tagWords('We rowed all day with Will, And the boat came home.');

  expect(tokens.filter(({ tag }) => tag === 'proper').map(({ text }) => text)).toEqual(['Will']);
});

it('joins straight quotation marks to the words that they enclose', () => {
  expect(joinTokens(tagWords('Similes use "like" or "as".'))).toBe('similes use “like” or “as”.');
});
