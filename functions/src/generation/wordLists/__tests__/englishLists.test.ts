import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isRealWord } from '../dictionary';
import { misspell } from '../english/misspell';
import { findCandidate, writeCandidates } from './writeCandidates';

describe('a grammar list', () => {
  it.each([
    [['swim | swam', 'take | took', 'write | wrote', 'fly | flew'], 'past tense of “take”', 'took'],
    [
      ['leaf - leaves', 'city - cities', 'child - children', 'box - boxes'],
      'plural of “city”',
      'cities',
    ],
    [
      ["do not | don't", "I am | I'm", "will not | won't", "they are | they're"],
      '“will not”',
      'won’t',
    ],
    [['hop → hopping', 'bake → baking', 'cry → cried', 'big → bigger'], '“hop”', 'hopping'],
    [
      ['kind | unkind', 'agree | disagree', 'legal | illegal', 'polite | impolite'],
      '“polite”',
      'impolite',
    ],
    [
      ['# Opposites', 'wet - dry', 'early - late', 'rich - poor', 'brave - cowardly'],
      '“rich”',
      'poor',
    ],
    [
      ['# Synonyms', 'quick | fast', 'tired | weary', 'angry | furious', 'rich | wealthy'],
      '“tired”',
      'weary',
    ],
    [['take | took | taken', 'write | wrote | written'], 'participle of “take”', 'taken'],
    [
      [
        'hope + ing = hoping',
        'run + ing = running',
        'cry + ed = cried',
        'happy + ness = happiness',
      ],
      '“run”',
      'running',
    ],
    [
      ['# Homophones', 'sail / sale', 'meet / meat', 'break / brake', 'tail / tale'],
      '“meet”',
      'meat',
    ],
    [['re- | again', 'pre- | before', 'sub- | under', 'inter- | between'], '“sub-”', 'under'],
    [
      [
        '# Collective nouns',
        'a gaggle of geese',
        'a pride of lions',
        'a fleet of ships',
        'a bouquet of flowers',
      ],
      'geese',
      'gaggle',
    ],
    [
      [
        'sea - salt water',
        'see - to look',
        'knight - a soldier',
        'night - dark hours',
        'flour - ground wheat',
        'flower - a blossom',
        'pear - a fruit',
        'pair - two of a kind',
      ],
      '“a soldier”',
      'knight',
    ],
  ])('%j answers %s', (blocks, stemPart, answer) => {
    expect(findCandidate(blocks, stemPart)?.answer).toBe(answer);
  });

  it('ignores a wrong form that a child wrote', () => {
    const blocks = ['go | goed', 'swim | swam', 'take | took', 'write | wrote', 'fly | flew'];
    expect(findCandidate(blocks, '“go”')).toBeUndefined();
  });

  it('does not offer an accepted alternative past tense', () => {
    const blocks = ['burn | burnt', 'take | took', 'write | wrote', 'fly | flew'];
    expect(findCandidate(blocks, '“burn”')?.distractors).not.toContain('burned');
  });
});

describe('a spelling list', () => {
  const words = ['necessary', 'separate', 'colour', 'receive', 'island', 'February', 'rhythm'];

  it('asks each word once', () => {
    const factKeys = writeCandidates(['# Spellings for Friday', words.join(', ')]).map(
      ({ factKey }) => factKey,
    );
    expect(factKeys).toEqual(expect.arrayContaining(['spelling:necessary', 'spelling:receive']));
    expect(new Set(factKeys).size).toBe(factKeys.length);
  });

  it('reads a word that comes with an example sentence', () => {
    const blocks = [
      '# Spellings',
      ...words.map((word) => `${word} – We can all spell ${word} now.`),
    ];
    expect(writeCandidates(blocks).map(({ factKey }) => factKey)).toContain('spelling:separate');
  });

  it('skips the nonsense syllables of a phonics list', () => {
    expect(
      writeCandidates(['# Phonics', 'blim', 'frap', 'snerk', 'glomp', 'thrup', 'splad']),
    ).toEqual([]);
  });

  it('is not found in prose', () => {
    expect(
      writeCandidates([
        '# Spelling',
        'Good spelling makes your writing easier for other people to read.',
      ]),
    ).toEqual([]);
  });

  it('never offers a real word or an American spelling', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...words, 'centre', 'travelled', 'defence', 'meet', 'hoping'),
        (word) => {
          expect(misspell(word).filter((misspelling) => isRealWord(misspelling.word))).toEqual([]);
        },
      ),
      { seed: 4 },
    );
    expect(isRealWord('traveled')).toBe(true);
  });
});

it('reads a list of often misspelled words as a spelling list', () => {
  const rows = ['accommodate | committee | separate', 'occurred | tomorrow | business'];

  const candidates = writeCandidates(['# Often misspelled words', ...rows]);

  expect(candidates.map(({ factKey }) => factKey)).toContain('spelling:committee');
});

it('reads suffixes without hyphens from a table with an example column', () => {
  const rows = [
    'Suffix | Meaning | Example',
    'less | without | hopeless',
    'ful | full of | joyful',
    'ist | a person | artist',
    'ward | towards | homeward',
  ];

  const candidates = writeCandidates(rows);

  expect(candidates.find(({ stem }) => stem.includes('“-less”'))?.answer).toBe('without');
});

it('does not take the prefix “un” for an article', () => {
  const rows = [
    'Prefix | Meaning | Example',
    'un | not | unfair',
    're | again | redo',
    'pre | before | preheat',
    'sub | under | subway',
  ];

  expect(findCandidate(rows, '“un-”')?.answer).toBe('not');
});

it('takes no collective noun from a phrase that is split over two columns', () => {
  const rows = [
    'a pride of | ships',
    'a fleet of | geese',
    'a gaggle of | flowers',
    'a bouquet of | lions',
  ];

  expect(writeCandidates(['# Collective nouns', ...rows])).toEqual([]);
});
