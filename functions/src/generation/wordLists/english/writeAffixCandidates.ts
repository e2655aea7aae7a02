import { splitWords } from '../../language/contentWords';
import type { Candidate } from '../../types';
import { areMeaningsClose } from '../meanings';
import { isAffixHeader, type Pair } from '../reading/readPairs';
import { selectNeighbours } from '../selectNeighbours';
import { MEANING_CONFIDENCE, MIN_PAIR_COUNT } from './limits';

function hasAffix(word: string, affix: string): boolean {
  return affix.endsWith('-') ? word.startsWith(affix.slice(0, -1)) : word.endsWith(affix.slice(1));
}

/** Adds the hyphen to the affixes that are printed without one under a "Prefix" or "Suffix" header. */
function hyphenateAffixes(pairs: readonly Pair[]): Pair[] {
  let header: Pair | undefined;
  return pairs.flatMap((pair) => {
    if (isAffixHeader(pair.left, pair.right)) header = pair;
    if (pair === header) return [];
    const isUnderHeader = header?.layout === pair.layout && header.heading === pair.heading;
    if (!isUnderHeader || pair.left.includes('-')) return pair;
    return { ...pair, left: /^pre/i.test(header?.left ?? '') ? `${pair.left}-` : `-${pair.left}` };
  });
}

/** Asks for the meaning of each prefix or suffix of a list. */
export function writeAffixCandidates(pairs: readonly Pair[]): Candidate[] {
  const entries = hyphenateAffixes(pairs)
    .filter(
      ({ left, right }) =>
        /^(?:[a-z]{1,6}-|-[a-z]{1,6})$/i.test(left) &&
        splitWords(right).length <= 5 &&
        !splitWords(right).some((word) => hasAffix(word, left)),
    )
    .map((pair) => ({
      ...pair,
      right: pair.right.replace(/[‘’“”"]|\.$/g, '').toLowerCase(),
      kind: pair.left.endsWith('-') ? 'prefix' : 'suffix',
    }));
  if (entries.length < MIN_PAIR_COUNT) return [];
  const isNegative = (meaning: string): boolean =>
    /\b(?:not|opposite|against|without|wrong(?:ly)?|reverse)\b/.test(meaning);
  return entries.flatMap((entry) => {
    const others = selectNeighbours(
      entries,
      entry.left,
      (other) => Number(other.kind !== entry.kind),
      (other, chosen) =>
        [entry, ...chosen].every(
          ({ right }) =>
            !areMeaningsClose(right.replace(' or ', ','), other.right.replace(' or ', ',')) &&
            !(isNegative(right) && isNegative(other.right)),
        ),
    );
    const [contrast] = others;
    if (!contrast || others.length < 2) return [];
    return {
      stem: `What does the ${entry.kind} “${entry.left}” mean?`,
      answer: entry.right,
      distractors: others.map(({ right }) => right),
      explanation: `“${entry.left}” means “${entry.right}”. It is “${contrast.left}” that means “${contrast.right}”.`,
      concept: entry.kind === 'prefix' ? 'Prefixes' : 'Suffixes',
      source: entry.source,
      factKey: `affix:${entry.left}`,
      confidence: MEANING_CONFIDENCE,
    };
  });
}
