import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createInput } from '../../segments/__tests__/createInput';
import { MIN_CONFIDENCE } from '../../selection/selectCandidates';
import { isRealWord } from '../dictionary';
import { misspell } from '../misspell';
import { writeWordListCandidates } from '../writeWordListCandidates';

const FRENCH = [
  ['la vache', 'the cow'],
  ['le mouton', 'the sheep'],
  ['le lapin', 'the rabbit'],
  ['la souris', 'the mouse'],
  ["l'oiseau", 'the bird'],
  ['le cheval', 'the horse'],
];
const frenchRows = FRENCH.map((pair) => pair.join(' | '));

function writeCandidates(blocks: string[], overrides = {}) {
  return writeWordListCandidates(createInput(blocks, overrides));
}

function findCandidate(blocks: string[], stemPart: string) {
  return writeCandidates(blocks).find(({ stem }) => stem.includes(stemPart));
}

describe('a foreign-language list', () => {
  it.each([
    ['a table', frenchRows],
    ['a table with English first', FRENCH.map(([french, english]) => `${english} | ${french}`)],
    ['columns', FRENCH.map((pair) => pair.join('     '))],
    ['numbered lines', FRENCH.map((pair, index) => `${index + 1}. ${pair.join(' – ')}`)],
    ['one block', [FRENCH.map((pair) => pair.join(' = ')).join('\n')]],
    ['a series', [FRENCH.map((pair) => pair.join(' - ')).join(', ')]],
    ['brackets', FRENCH.map(([french, english]) => `${french} (${english})`)],
    [
      'two tables side by side',
      [0, 2, 4].map((index) => frenchRows.slice(index, index + 2).join(' | ')),
    ],
  ])('is asked in both directions from %s', (_, blocks) => {
    expect(findCandidate(blocks, 'French word “le lapin”')?.answer).toBe('the rabbit');
    expect(findCandidate(blocks, '“the rabbit” in French')?.answer).toBe('le lapin');
  });

  it.each([
    [
      'German',
      [
        'der Hund | the dog',
        'die Katze | the cat',
        'das Pferd | the horse',
        'der Vogel | the bird',
      ],
    ],
    [
      'Spanish',
      ['el perro | the dog', 'el gato | the cat', 'el pájaro | the bird', 'el conejo | the rabbit'],
    ],
    [
      'Italian',
      [
        'il gatto | the cat',
        'il cavallo | the horse',
        'il coniglio | the rabbit',
        'lo squalo | the shark',
      ],
    ],
    ['Welsh', ['llaeth | milk', 'dŵr | water', 'wy | egg', 'sudd | juice', 'caws | cheese']],
    [
      'Latin',
      [
        'porta, portae, f. - gate',
        'mūrus, mūrī, m. - wall',
        'equus, equī, m. - horse',
        'silva, silvae, f. - wood',
      ],
    ],
  ])('is recognised as %s without a title', (language, blocks) => {
    expect(writeCandidates(blocks)[0]?.stem).toContain(language);
  });

  it('takes the language from the subject name', () => {
    const blocks = ['hund | dog', 'katt | cat', 'häst | horse', 'fågel | bird'];
    expect(writeCandidates(blocks, { subjectName: 'swedish' })[0]?.stem).toContain('Swedish');
  });

  it('reads a foreign word that is also an English word', () => {
    expect(
      findCandidate([...frenchRows, 'chat | cat', 'chien | dog', 'poule | hen'], '“chat”')?.answer,
    ).toBe('cat');
  });

  it('pairs number words with their figures', () => {
    const blocks = ['# German numbers', '1 | eins', '2 | zwei', '3 | drei', '4 | vier', '5 | fünf'];
    expect(findCandidate(blocks, '“drei”')?.answer).toBe('3');
  });

  it('does not ask the header row', () => {
    expect(findCandidate(['Français | English', ...frenchRows], 'Français')).toBeUndefined();
  });

  it('offers distractors of the same word class', () => {
    const verbs = ['manger | to eat', 'boire | to drink', 'dormir | to sleep', 'nager | to swim'];
    const distractors = findCandidate([...frenchRows, ...verbs], '“manger”')?.distractors;
    expect(distractors?.toSorted()).toEqual(['to drink', 'to sleep', 'to swim']);
  });

  it('does not take English words around a comma for an entry', () => {
    const blocks = [
      '# Latin',
      'aqua, water',
      'silva, forest',
      'nauta, sailor',
      'porta, gate',
      'walks, and',
    ];
    expect(JSON.stringify(writeCandidates(blocks))).not.toContain('walks');
  });

  it('ranks the only plural entry below the selection threshold', () => {
    const candidate = findCandidate([...frenchRows, 'les canards | the ducks'], '“les canards”');
    expect(candidate?.confidence).toBeLessThan(MIN_CONFIDENCE);
  });

  it('never offers a synonym', () => {
    const blocks = [...frenchRows.slice(0, 2), 'le vélo | the bike', 'la bicyclette | the bicycle'];
    expect(findCandidate(['# French', ...blocks], '“the bike”')?.distractors).not.toContain(
      'la bicyclette',
    );
  });

  it('does not read the wrapped end of a dictionary entry as an entry', () => {
    const block = [
      'mesa, f., table.',
      'meter, to put; ---- la',
      'pata, to blunder.',
      'miel, f., honey.',
      'mirar, to look.',
      'molino, m., mill.',
      'morder, to bite.',
    ].join('\n');
    const answers = writeCandidates(['# Spanish', block]).map(({ answer }) => answer);
    expect(answers).toContain('meter');
    expect(answers).not.toContain('pata');
  });

  it.each([
    ['an instruction', ['Match the words to their meanings.', ...frenchRows]],
    ['an instruction in French', ['# Relie les mots', ...frenchRows]],
    [
      'lettered options',
      FRENCH.map(
        ([french, english], index) => `${index + 1}. ${french} | ${'abcdef'[index]}. ${english}`,
      ),
    ],
  ])('takes no pair from matching columns marked by %s', (_, blocks) => {
    expect(writeCandidates(blocks)).toEqual([]);
  });

  it('is not found in a glossary of technical terms', () => {
    const blocks = [
      'xylem: carries water',
      'phloem: carries sugar',
      'stomata: leaf pores',
      'cuticle: waxy layer',
      'anther: makes pollen',
    ];
    expect(writeCandidates(blocks)).toEqual([]);
  });
});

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

it('cites a span inside its block for arbitrary lines', () => {
  const fragment = fc.constantFrom(
    ...FRENCH.flat(),
    ' | ',
    ' - ',
    ', ',
    '\n',
    '    ',
    ' (m.) ',
    '1. ',
    'go went',
  );
  const block = fc.array(fragment, { minLength: 1, maxLength: 5 }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(block, { maxLength: 6 }), (blocks) => {
      const input = createInput([...frenchRows, ...blocks]);
      const invalidSources = writeWordListCandidates(input).filter(
        ({ source }) =>
          source.start >= source.end ||
          source.end > input.pages[0].blocks[source.blockIndex].text.length,
      );
      expect(invalidSources).toEqual([]);
    }),
    { seed: 4 },
  );
});
