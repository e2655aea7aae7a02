import { capitalize } from '../../language/inflection';
import type { Candidate } from '../../types';
import { isRealWord } from '../dictionary';
import { areMeaningsClose, getUsualWordClass } from '../meanings';
import type { Pair } from '../reading/readPairs';
import { selectNeighbours } from '../selectNeighbours';
import { MAX_PAIR_COUNT, MEANING_CONFIDENCE, MIN_PAIR_COUNT } from './limits';

const OPPOSITES_TITLE = /\b(?:opposites?|antonyms?)\b/i;
const SYNONYMS_TITLE = /\bsynonyms?\b|(?:same|similar) meaning/i;
const HEADER_WORD =
  /^(?:words?|opposites?|antonyms?|synonyms?|meanings?|prefix(?:es)?|suffix(?:es)?)$/i;

function getFirstSense(text: string): string {
  return (text.split(/[,;/]/)[0] ?? '').replace(/\.$/, '').trim().toLowerCase();
}

function writeRelatedWords(pairs: readonly Pair[], title: RegExp, titles: string): Candidate[] {
  const isOpposite = title === OPPOSITES_TITLE;
  const otherTitle = isOpposite ? SYNONYMS_TITLE : OPPOSITES_TITLE;
  // On a sheet about both relations, only a pair's own heading tells which one it shows.
  const namesRelation = (text: string): boolean => title.test(text) && !otherTitle.test(text);
  const isTitled = namesRelation(titles);
  const entries = pairs
    .filter((pair) => pair.layout !== '3 columns' && (isTitled || namesRelation(pair.heading)))
    .map((pair) => ({ ...pair, left: pair.left.toLowerCase(), answer: getFirstSense(pair.right) }))
    .filter(({ left, answer }) =>
      [left, answer].every(
        (word) => /^[a-z]+$/.test(word) && isRealWord(word) && !HEADER_WORD.test(word),
      ),
    )
    .slice(0, MAX_PAIR_COUNT);
  if (entries.length < MIN_PAIR_COUNT) return [];
  const relation = isOpposite ? 'is the opposite of' : 'means nearly the same as';
  return entries.flatMap((entry) => {
    const wordClass = getUsualWordClass(entry.answer);
    const getDistance = (other: typeof entry): number =>
      Number(getUsualWordClass(other.answer) !== wordClass);
    const others = selectNeighbours(
      entries,
      entry.left,
      getDistance,
      (other, chosen) =>
        (chosen.length < 2 || getDistance(other) === 0) &&
        chosen.every(({ answer }) => answer !== other.answer) &&
        !areMeaningsClose(`${entry.left};${entry.right}`, `${other.left};${other.right}`),
    );
    const [contrast] = others;
    if (!contrast || others.length < 2) return [];
    return {
      stem: `Which word ${relation} “${entry.left}”?`,
      answer: entry.answer,
      distractors: others.map(({ answer }) => answer),
      explanation: `“${capitalize(entry.answer)}” ${relation} “${entry.left}”, while “${contrast.answer}” ${relation} “${contrast.left}”.`,
      concept: isOpposite ? 'Opposites' : 'Synonyms',
      source: entry.source,
      factKey: `related:${[entry.left, entry.answer].sort().join()}`,
      confidence: MEANING_CONFIDENCE - others.filter(getDistance).length * 0.08,
    };
  });
}

/** Asks for the partner of each word in a list of opposites or synonyms. */
export function writeRelatedWordCandidates(pairs: readonly Pair[], titles: string): Candidate[] {
  return [OPPOSITES_TITLE, SYNONYMS_TITLE].flatMap((title) =>
    writeRelatedWords(pairs, title, titles),
  );
}
