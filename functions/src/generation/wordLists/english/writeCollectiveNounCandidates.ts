import { getIndefiniteArticle, isPlural, toSingular } from '../../language/inflection';
import { createWordSet } from '../../language/tokens';
import { getAncestors, getNounSynset, getSenses } from '../../language/wordNet';
import type { Candidate } from '../../types';
import { type ListLine, sliceSpan } from '../reading/readListLines';
import { selectNeighbours } from '../selectNeighbours';
import { MAX_PAIR_COUNT, MEANING_CONFIDENCE, MIN_PAIR_COUNT } from './limits';

/** A phrase that is split over two columns is left out, since such columns are usually shuffled. */
const PHRASE = /\b[Aa]n? ([a-z]+(?:\/[a-z]+)*) of ([a-z]+)(?:\/[a-z]+)*/g;
/** Collective nouns that fit almost anything, so they are never a wrong option. */
const GENERAL_NOUNS = createWordSet(
  'group set bunch collection series lot number host pile gang crowd army band family pack tribe',
);
/** Collective nouns that fit many living things, so they are no wrong option for another one. */
const ANIMATE_NOUNS = createWordSet(
  'flock herd swarm colony troop team party company battalion squadron rank cast troupe mob brood litter',
);
const ANIMATE_FILE_NUMBERS = [5, 18];
const UNCHANGED_PLURALS = createWordSet('fish sheep deer cattle people');

function isAnimate(members: string): boolean {
  return getSenses(toSingular(members), 'noun')
    .slice(0, 2)
    .some(({ fileNumber }) => ANIMATE_FILE_NUMBERS.includes(fileNumber));
}

function includesKind(category: string, members: string): boolean {
  const [sense] = getSenses(toSingular(members), 'noun');
  return (
    sense !== undefined &&
    getAncestors(getNounSynset(sense.synsetOffset)).some(({ words }) =>
      words.includes(toSingular(category)),
    )
  );
}

function areRelated(first: string, second: string): boolean {
  const livesInSea = (members: string): boolean =>
    /^(?:fish|whales|dolphins|sharks|seals)$/.test(members);
  return (
    includesKind(first, second) ||
    includesKind(second, first) ||
    (livesInSea(first) && livesInSea(second))
  );
}

/** Asks for the collective noun of each listed phrase such as "a pride of lions". */
export function writeCollectiveNounCandidates(
  lines: readonly ListLine[],
  titles: string,
): Candidate[] {
  const texts = [titles, ...lines.flatMap(({ heading, text }) => [heading, text])];
  if (!texts.some((text) => /collective nouns?/i.test(text))) return [];
  const entries = lines
    .filter((line) => !line.isUnreliable && !/\p{L}{3}/u.test(line.text.replace(PHRASE, '')))
    .flatMap((line) =>
      [...line.text.matchAll(PHRASE)].map(
        ({ 0: phrase, 1: nouns = '', 2: members = '', index }) => ({
          nouns: nouns.split('/'),
          noun: nouns.replace(/\/.*/, ''),
          members,
          source: sliceSpan(line.source, index, phrase.length),
        }),
      ),
    )
    .filter(({ members }) => isPlural(members) || UNCHANGED_PLURALS.has(members))
    .slice(0, MAX_PAIR_COUNT);
  if (entries.length < MIN_PAIR_COUNT) return [];

  return entries.flatMap(({ noun, members, source }) => {
    const validNouns = entries
      .filter((other) => areRelated(other.members, members))
      .flatMap(({ nouns }) => nouns);
    const others = selectNeighbours(
      entries,
      members,
      () => 0,
      (other, chosen) =>
        ![noun, ...validNouns, ...chosen.map((entry) => entry.noun)].includes(other.noun) &&
        !GENERAL_NOUNS.has(other.noun) &&
        !(ANIMATE_NOUNS.has(other.noun) && isAnimate(members)),
    );
    const [contrast] = others;
    if (!contrast || others.length < 2) return [];
    return {
      stem: `Which collective noun is used for ${members}?`,
      answer: noun,
      distractors: others.map((other) => other.noun),
      explanation: `We say “${getIndefiniteArticle(noun)} ${noun} of ${members}”. The word “${contrast.noun}” is used for ${contrast.members}.`,
      concept: 'Collective nouns',
      source,
      factKey: `collective:${members}`,
      confidence: MEANING_CONFIDENCE,
    };
  });
}
