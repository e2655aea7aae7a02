import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createInput } from '../../segments/__tests__/createInput';
import { writeWordListCandidates } from '../writeWordListCandidates';
import { findCandidate, writeCandidates } from './writeCandidates';

const FRENCH = [
  ['la vache', 'the cow'],
  ['le mouton', 'the sheep'],
  ['le lapin', 'the rabbit'],
  ['la souris', 'the mouse'],
  ["l'oiseau", 'the bird'],
  ['le cheval', 'the horse'],
];
const frenchRows = FRENCH.map((pair) => pair.join(' | '));

describe('a foreign-language list', () => {
  it.each([
    ['a table', frenchRows],
    ['a table with English first', FRENCH.map(([french, english]) => `${english} | ${french}`)],
    ['columns', FRENCH.map((pair) => pair.join('     '))],
    ['numbered lines', FRENCH.map((pair, index) => `${index + 1}. ${pair.join(' – ')}`)],
    ['one block', [FRENCH.map((pair) => pair.join(' = ')).join('\n')]],
    ['hyphens without spaces', FRENCH.map((pair) => pair.join('-'))],
    [
      'a table with a column of articles',
      FRENCH.map(([french, english]) => `${french.replace(/(?<=')| /, ' | ')} | ${english}`),
    ],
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

  it.each([
    ['figures first', ['1 | eins', '2 | zwei', '3 | drei', '4 | vier', '5 | fünf']],
    ['words first', ['eins = 1', 'zwei = 2', 'drei = 3', 'vier = 4', 'fünf = 5']],
    ['two pairs a row', ['1 | eins | 4 | vier', '2 | zwei | 5 | fünf', '3 | drei | 6 | sechs']],
  ])('pairs number words with their figures, %s', (_, rows) => {
    expect(findCandidate(['# German numbers', ...rows], '“drei”')?.answer).toBe('3');
  });

  it('takes the language from the article of a title', () => {
    const blocks = [
      '# Les couleurs',
      'rouge | red',
      'bleu | blue',
      'vert | green',
      'jaune | yellow',
      'gris | grey',
      'blanc | white',
    ];
    expect(writeCandidates(blocks)[0]?.stem).toContain('French');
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

  it('does not ask the only plural entry', () => {
    expect(
      findCandidate([...frenchRows, 'les canards | the ducks'], '“les canards”'),
    ).toBeUndefined();
  });

  it.each([
    [
      'days beside months',
      [
        '# French',
        'lundi | Monday',
        'jeudi | Thursday',
        'samedi | Saturday',
        'juin | June',
        'avril | April',
      ],
      '“lundi”',
      ['Saturday', 'Thursday'],
    ],
    [
      'bare Latin verbs beside nouns',
      [
        '# Latin',
        'laudo, laudare | praise',
        'curro, currere | run',
        'bibo, bibere | drink',
        'aqua, aquae, f. | water',
        'equus, equi, m. | horse',
      ],
      '“laudo”',
      ['drink', 'run'],
    ],
    [
      'questions beside statements',
      [
        '# Spanish',
        '¿Dónde vives? | Where do you live?',
        '¿Qué comes? | What do you eat?',
        '¿Cuándo sales? | When do you leave?',
        'Tengo frío | I am cold',
      ],
      '“¿Dónde vives?”',
      ['What do you eat?', 'When do you leave?'],
    ],
  ])('keeps the options of one form with %s', (_, blocks, stemPart, distractors) => {
    expect(findCandidate(blocks, stemPart)?.distractors.toSorted()).toEqual(distractors);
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
    expect(findCandidate(['# Spanish', block], 'Spanish word “meter”')?.answer).toBe('to put');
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

it('takes no pair from columns that the child is to connect with a ruler', () => {
  const rows = [
    'le chat | the dog',
    'le chien | the horse',
    'le cheval | the cow',
    'la vache | the pig',
    'le cochon | the cat',
  ];

  expect(
    writeCandidates(['# French', 'Use a ruler to connect each word to its meaning.', ...rows]),
  ).toEqual([]);
});
