import { findAdjectiveLemma, getVerbReadings, toSingular, type VerbForm } from './inflection';
import { memoize } from './memoize';
import { isNumberWord } from './numbers';
import { createWordSet, type Reading, type Tag } from './tokens';
import { getFrequency } from './wordNet';

/** A reading with the negative logarithm of its likelihood out of context. */
export interface WeightedReading extends Reading {
  cost: number;
}

const FUNCTION_WORDS: [Tag, ReadonlySet<string>][] = [
  [
    'determiner',
    createWordSet(`a an the this that these those each every some any no all both another either
      neither my your his her its our their many several few much most`),
  ],
  [
    'pronoun',
    createWordSet(`i you he she it we they me him her us them this that these those there itself
      himself herself themselves yourself ourselves something anything everything nothing someone
      anyone everyone nobody somebody everybody others some many all both each much most none`),
  ],
  [
    'preposition',
    createWordSet(`of in on at by for with from to into onto through throughout across along around
      about above below beneath under over between among against during without within inside
      outside near towards toward upon behind beside beyond despite via per than as like after
      before since until up down out off except unlike including underneath amongst such`),
  ],
  ['infinitive', createWordSet('to')],
  ['conjunction', createWordSet('and or but nor')],
  [
    'subordinator',
    createWordSet(`because although though while whereas whilst if unless when whenever where
      whether how why as after before since until once so`),
  ],
  ['relative', createWordSet('that which who whom whose what whatever')],
  [
    'modal',
    createWordSet(`can cannot could may might must shall should will would can't couldn't won't
      wouldn't shouldn't don't doesn't didn't`),
  ],
  [
    'adverb',
    createWordSet(`not never also very too so then often always usually sometimes just only even
      still however together away here there now today about around once almost again yet most`),
  ],
];

const BE_FORMS: Record<string, Omit<Reading, 'tag' | 'lemma'>> = {
  be: { verbForm: 'base' },
  been: { verbForm: 'participle' },
  being: { verbForm: 'gerund' },
  am: { verbForm: 'base', isFinite: true },
  is: { verbForm: 'third_person', isFinite: true, isPlural: false },
  are: { verbForm: 'base', isFinite: true, isPlural: true },
  was: { verbForm: 'past', isFinite: true, isPlural: false },
  were: { verbForm: 'past', isFinite: true, isPlural: true },
};
const PLURAL_PRONOUNS = createWordSet('i you we they these those others many both');
const UNNUMBERED_PRONOUNS = createWordSet('there some all most none');
const FORM_SHARES: Record<VerbForm, number> = {
  base: 0.5,
  third_person: 0.3,
  past: 0.5,
  participle: 0.5,
  gerund: 0.3,
};

const ALL_FUNCTION_WORDS = new Set([
  ...Object.keys(BE_FORMS),
  ...FUNCTION_WORDS.flatMap(([, words]) => [...words]),
]);

export function isFunctionWord(lower: string): boolean {
  return ALL_FUNCTION_WORDS.has(lower);
}

function getVerbFrequencies(word: string): [Reading, number][] {
  return getVerbReadings(word).flatMap(({ lemma, form }): [Reading, number][] => {
    const reading: Reading = { tag: 'verb', lemma, verbForm: form };
    const frequency = getFrequency(lemma, 'verb') * FORM_SHARES[form];
    if (form === 'participle' || form === 'gerund') return [[reading, frequency]];
    const isPlural = form === 'past' ? undefined : form === 'base';
    const finite: [Reading, number] = [{ ...reading, isFinite: true, isPlural }, frequency];
    return form === 'base' ? [finite, [reading, frequency]] : [finite];
  });
}

function getDictionaryFrequencies(word: string): [Reading, number][] {
  const singular = toSingular(word);
  const adjective = findAdjectiveLemma(word);
  const nounFrequency = Math.max(getFrequency(singular, 'noun'), getFrequency(word, 'noun'));
  const adjectiveFrequency =
    getFrequency(word, 'adjective') + (adjective ? getFrequency(adjective, 'adjective') / 10 : 0);
  const frequencies: [Reading, number][] = [
    [{ tag: 'noun', lemma: singular, isPlural: singular !== word }, nounFrequency],
    [{ tag: 'adjective', lemma: word }, adjectiveFrequency],
    [{ tag: 'adverb', lemma: word }, getFrequency(word, 'adverb')],
    ...getVerbFrequencies(word),
  ];
  return frequencies.filter(([, frequency]) => frequency > 0);
}

export function isDictionaryWord(lower: string): boolean {
  return isFunctionWord(lower) || getDictionaryFrequencies(lower).length > 0;
}

function getFunctionWordReadings(word: string): WeightedReading[] {
  const readings = FUNCTION_WORDS.filter(([, words]) => words.has(word)).map(
    ([tag], index): WeightedReading => ({
      tag,
      lemma: word,
      cost: index * 0.3,
      isFinite: tag === 'modal',
      isPlural:
        tag === 'pronoun' && !UNNUMBERED_PRONOUNS.has(word) ? PLURAL_PRONOUNS.has(word) : undefined,
    }),
  );
  const contentReadings = ['like', 'outside', 'inside', 'will', 'might'].includes(word)
    ? getDictionaryFrequencies(word).map(([reading]) => ({ ...reading, cost: 2.5 }))
    : [];
  return [...readings, ...contentReadings];
}

/** Returns the possible readings of the lower-case `word`. */
export const getWordReadings = memoize((word): WeightedReading[] => {
  if (!/[\p{L}\d]/u.test(word)) return [{ tag: 'punctuation', lemma: word, cost: 0 }];
  const beForm = word.replace(/n't$/, '');
  if (Object.hasOwn(BE_FORMS, beForm)) {
    return [{ tag: 'verb', lemma: 'be', cost: 0, ...BE_FORMS[beForm] }];
  }
  if (isFunctionWord(word)) return getFunctionWordReadings(word);
  if (/^\d+(st|nd|rd|th|-\p{L}.*)$/u.test(word))
    return [{ tag: 'adjective', lemma: word, cost: 0 }];
  if (/^[-−£$€]?\d/.test(word) || word.split('-').every(isNumberWord)) {
    return [{ tag: 'number', lemma: word, cost: 0 }];
  }
  if (/^(it|that|there|he|she|let|what|here)'s$|'(re|ll|ve|d|m)$/.test(word)) {
    return [{ tag: 'pronoun', lemma: word, cost: 0 }];
  }
  if (/('s|s')$/.test(word)) {
    return [{ tag: 'possessive', lemma: toSingular(word.replace(/'s?$/, '')), cost: 0 }];
  }
  const frequencies = getDictionaryFrequencies(word);
  if (frequencies.length === 0) {
    const singular = toSingular(word);
    return [
      { tag: 'noun', lemma: singular, isPlural: singular !== word, cost: /ed$/.test(word) ? 4 : 0 },
      { tag: 'adjective', lemma: word, cost: word.includes('-') ? 0 : 1.5 },
    ];
  }
  const maxFrequency = Math.max(...frequencies.map(([, frequency]) => frequency));
  return frequencies.map(([reading, frequency]) => ({
    ...reading,
    cost: Math.min(3.5, 0.7 * Math.log(maxFrequency / frequency)),
  }));
});
