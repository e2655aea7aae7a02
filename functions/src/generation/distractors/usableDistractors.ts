import type { Sentence } from '../analysis/sentences';
import { getGenus } from '../facts/meanings';
import type { Definition } from '../facts/types';
import {
  containsKey,
  countShared,
  getContentStems,
  getOverlap,
  getTermKey,
} from '../language/contentWords';
import { tagWords } from '../language/tagWords';
import { createWordSet } from '../language/tokens';
import type { Knowledge } from '../terms/keyTerms';
import type { Distractor, TermQuery } from './types';

const MAX_CLAIM_COVERAGE = 0.7;
const INTENSIFIERS = createWordSet('a an the very extremely really full of');

/** Returns whether a sentence like the claim is about the alternative, alone or listed beside the term. */
function isClaimedOf(
  alternativeKey: string,
  termKey: string,
  similarSentences: readonly Sentence[],
): boolean {
  const listPattern = new RegExp(
    `${termKey} (and |or )?${alternativeKey}|${alternativeKey} (and |or )?${termKey}`,
  );
  return similarSentences.some(
    ({ key }) =>
      containsKey(key, alternativeKey) && (!containsKey(key, termKey) || listPattern.test(key)),
  );
}

/** Returns whether two meanings differ only in intensifiers: "full of danger", "very dangerous". */
export function isParaphrase(first: Definition, second: Definition): boolean {
  const getKey = ({ meaning }: Definition): string =>
    meaning
      .filter(({ lower }) => !INTENSIFIERS.has(lower))
      .map(({ lower }) => lower.replace(/(ous|ful)$/, ''))
      .join(' ');
  return getKey(first) === getKey(second);
}

/** Returns the distractors of `pool` that are distinct and not also true; those that the claim names come last. */
export function selectUsable(
  pool: readonly Distractor[],
  query: TermQuery,
  knowledge: Knowledge,
): Distractor[] {
  const termStems = getContentStems(query.term);
  const genus =
    query.isDefinition && pool.length > 0
      ? getGenus(tagWords(query.claim, { isFragment: true }))?.lemma
      : undefined;
  const claimStems = getContentStems(query.claim);
  const termKey = getTermKey(query.term);
  const similarSentences =
    pool.length === 0
      ? []
      : knowledge.text.sentences.filter(
          ({ stems }) => countShared(claimStems, stems) >= claimStems.size * MAX_CLAIM_COVERAGE,
        );
  const isDefinedApart = (key: string): boolean =>
    query.isDefinition === true &&
    knowledge.definitions.some(({ term }) => getTermKey(term) === key);
  const own = knowledge.definitions.find(({ term }) => getTermKey(term) === termKey);
  const isSynonym = (key: string): boolean =>
    own !== undefined &&
    knowledge.definitions.some(
      (other) => getTermKey(other.term) === key && isParaphrase(own, other),
    );
  const keys = pool.map(({ text }) => getTermKey(text));
  const usable = pool.filter(({ text }, index) => {
    const key = getTermKey(text);
    const isInClaim =
      countShared(getContentStems(text), claimStems) >= Math.max(1, getContentStems(text).size);
    const isNegation = /\bnon\b/.test(key) !== /\bnon\b/.test(query.term);
    const isVariant =
      key === termKey ||
      (getOverlap(termStems, getContentStems(text)) === 1 &&
        !isNegation &&
        !/\b[A-Z]\b/.test(text));
    return (
      keys.indexOf(key) === index &&
      !isVariant &&
      !isSynonym(key) &&
      (query.isDefinition ? key !== genus : !isInClaim) &&
      (isDefinedApart(key) || !isClaimedOf(key, termKey, similarSentences))
    );
  });
  const isNamedInClaim = ({ text }: Distractor): number =>
    Number(containsKey(getTermKey(query.claim), getTermKey(text)));
  return usable.sort((first, second) => isNamedInClaim(first) - isNamedInClaim(second));
}
