import { splitWords } from '../../language/contentWords';
import { isPlural, toSingular } from '../../language/inflection';
import { createWordSet } from '../../language/tokens';
import { getSenses } from '../../language/wordNet';
import { areMeaningsClose } from '../meanings';
import { selectNeighbours } from '../selectNeighbours';
import type { Translation } from './readTranslations';

/** WordNet's lexicographer file for people. */
const PERSON_FILE_NUMBER = 18;
/** A third option that differs from the answer by this much is left out. */
const MAX_THIRD_OPTION_DISTANCE = 6;
/** A word of one of these sets is offered only beside others of its set. */
const CLOSED_SETS = [
  'monday tuesday wednesday thursday friday saturday sunday',
  'january february march april may june july august september october november december',
  'my your his her its our their this that these those each every all both no some',
  'who what where when why how which',
  'and but because or if although so while however therefore',
  'in on under behind between with without near from to for through across against into after before',
].map(createWordSet);

/** What a child can see of an entry without knowing the foreign word. */
interface Features {
  /** Options must agree in this. */
  form: string;
  /** Options should agree in each of these values, which comes with the cost of differing. */
  preferences: [value: unknown, cost: number][];
}

function getFeatures({ term, meaning, wordClass, heading }: Translation): Features {
  const words = splitWords(meaning.toLowerCase());
  const determiner = /^(?:the|an?|my|some|to)(?= )/i
    .exec(meaning)?.[0]
    .toLowerCase()
    .replace('an', 'a');
  const isNoun = wordClass === 'noun';
  const fileNumber = isNoun
    ? getSenses(toSingular(words.at(-1) ?? ''), 'noun')[0]?.fileNumber
    : undefined;
  const setIndex = words.length === 1 ? CLOSED_SETS.findIndex((set) => set.has(words.join())) : -1;
  const form = [
    wordClass,
    wordClass !== 'phrase' && determiner !== undefined,
    wordClass === 'phrase' && /[?!…]$/.exec(meaning)?.[0],
    isNoun && isPlural(meaning),
    fileNumber === PERSON_FILE_NUMBER,
  ];
  return {
    form: setIndex >= 0 ? `set ${setIndex}` : form.join(),
    preferences: [
      [determiner, 6],
      [/^(?:i|you|he|she|it|we|they)\b/i.test(meaning), 4],
      [/^\p{Lu}/u.test(meaning), 4],
      [heading, 3],
      [Math.min(3, term.split(' ').length), 2],
      [fileNumber, 1],
    ],
  };
}

function getDistance(first: Features, second: Features): number {
  return first.preferences.reduce(
    (sum, [value, cost], index) => sum + (value === second.preferences[index]?.[0] ? 0 : cost),
    0,
  );
}

/** Returns a function that picks, from `entries`, up to three wrong options for one of them. */
export function createOptionSelector(
  entries: readonly Translation[],
): (entry: Translation) => Translation[] {
  const described = entries.map((entry) => ({ entry, ...getFeatures(entry) }));
  return (entry) => {
    const features = getFeatures(entry);
    const senses = entries
      .filter(({ term }) => term.toLowerCase() === entry.term.toLowerCase())
      .map((other) => other.senses)
      .join(';');
    return selectNeighbours(
      described.filter(({ form }) => form === features.form),
      entry.term,
      (other) => getDistance(features, other),
      (other, chosen) =>
        (chosen.length < 2 || getDistance(features, other) < MAX_THIRD_OPTION_DISTANCE) &&
        !areMeaningsClose(senses, other.entry.senses) &&
        chosen.every(
          ({ entry: { term, meaning } }) =>
            term !== other.entry.term && !areMeaningsClose(meaning, other.entry.meaning),
        ),
    ).map((other) => other.entry);
  };
}
