import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import { countShared, getContentStems, getTermKey } from '../language/contentWords';
import { toSingular } from '../language/inflection';
import { memoize } from '../language/memoize';
import { getFrequency, getSenses } from '../language/wordNet';
import { CONTRAST_SETS } from '../lexicon/lexicon';
import type { ContrastSet, LexiconTerm } from '../lexicon/types';

export interface LexiconEntry {
  set: ContrastSet;
  member: LexiconTerm;
}

export interface LexiconMatch extends LexiconEntry {
  /** The noun after an adjective term, which the other members take too: "materials". */
  suffix: string;
  /** How many words of the claim are among those that set the member's gloss apart. */
  glossOverlapCount: number;
  score: number;
}

const MIN_SCORE = 2.75;
const MAX_TECHNICAL_FREQUENCY = 15;

export function getSpellings(member: LexiconTerm): string[] {
  return [member.term, ...(member.variants ?? [])];
}

const ENTRIES_BY_KEY = new Map<string, LexiconEntry[]>();
for (const set of CONTRAST_SETS) {
  for (const member of set.terms) {
    const forms = [...getSpellings(member), ...(member.plural ? [member.plural] : [])];
    for (const key of new Set(forms.map(getTermKey))) {
      ENTRIES_BY_KEY.set(key, [...(ENTRIES_BY_KEY.get(key) ?? []), { set, member }]);
    }
  }
}

export function getLexiconEntries(phrase: string): LexiconEntry[] {
  return ENTRIES_BY_KEY.get(getTermKey(phrase)) ?? [];
}

export function isMentioned(member: LexiconTerm, text: StudyText): boolean {
  return getSpellings(member).some((spelling) => countMentions(spelling, text) > 0);
}

function findEntries(phrase: string): (LexiconEntry & { suffix: string })[] {
  const entries = getLexiconEntries(phrase).map((entry) => ({ ...entry, suffix: '' }));
  const [, modifier, suffix = ''] = /^(.+) (\p{Ll}+)$/u.exec(phrase) ?? [];
  if (entries.length > 0 || !modifier) return entries;
  return getLexiconEntries(modifier)
    .filter(({ set }) => {
      const nouns =
        set.termType === 'adjective' ? [set.category, ...set.contextWords] : [set.category];
      return (
        ['adjective', 'noun'].includes(set.termType) &&
        nouns.some((noun) => getTermKey(noun).endsWith(getTermKey(suffix)))
      );
    })
    .map((entry) => ({ ...entry, suffix }));
}

/** Returns whether `phrase` has so few senses that it is unlikely to be meant in an everyday one. */
export function isTechnicalTerm(phrase: string): boolean {
  const lemma = toSingular(phrase);
  return (
    getSenses(lemma, 'noun').length <= 2 && getFrequency(lemma, 'noun') <= MAX_TECHNICAL_FREQUENCY
  );
}

/** Returns the stems of the member's gloss that are not also true of the whole set. */
function getDistinctiveStems({ set, member }: LexiconEntry): Set<string> {
  const otherGlosses = set.terms
    .filter((other) => other !== member)
    .map(({ gloss }) => getContentStems(gloss));
  const categoryStems = getContentStems(set.category);
  const isCommon = (stem: string): boolean =>
    categoryStems.has(stem) ||
    otherGlosses.filter((stems) => stems.has(stem)).length > Math.max(1, otherGlosses.length / 2);
  return new Set([...getContentStems(member.gloss)].filter((stem) => !isCommon(stem)));
}

const getTechnicalMembers = memoize((topic) =>
  CONTRAST_SETS.filter((set) => set.topic === topic)
    .flatMap(({ terms }) => terms)
    .filter(({ term }) => isTechnicalTerm(term)),
);

/** Returns how many other technical terms of the entry's curriculum topic the material uses. */
function countTopicTerms({ set, member }: LexiconEntry, text: StudyText): number {
  return getTechnicalMembers(set.topic).filter(
    (other) => other.term !== member.term && isMentioned(other, text),
  ).length;
}

function scoreEntry(
  entry: LexiconEntry,
  phrase: string,
  claim: string,
  passage: Passage,
  text: StudyText,
): Pick<LexiconMatch, 'glossOverlapCount' | 'score'> {
  const { set, member } = entry;
  const phraseStems = getContentStems(phrase);
  const removePhrase = (stems: ReadonlySet<string>): Set<string> =>
    new Set([...stems].filter((stem) => !phraseStems.has(stem)));
  const claimStems = removePhrase(getContentStems(claim));
  const contextStems = removePhrase(getContentStems([...set.contextWords, set.category].join(' ')));
  const nearbyStems = getContentStems(`${passage.headings.join(' ')} ${passage.block.text}`);
  const siblingCount = set.terms.filter(
    (other) => other !== member && isMentioned(other, text),
  ).length;
  const isSetComplete = siblingCount === set.terms.length - 1;
  const isUnambiguous = isTechnicalTerm(phrase) || /^\p{Lu}/u.test(phrase);
  const glossCount = countShared(claimStems, getContentStems(member.gloss));
  const nearbyCount = countShared(contextStems, nearbyStems);
  const isInTopic =
    isUnambiguous ||
    siblingCount >= 2 ||
    isSetComplete ||
    glossCount + nearbyCount + siblingCount >= 3 ||
    countTopicTerms(entry, text) >= 2;
  const isTooAdvanced = set.minSchoolYear > (text.schoolYear ?? Infinity) + 2;
  const score =
    Math.min(3, siblingCount) * 0.75 +
    (isSetComplete ? 0.5 : 0) +
    Math.min(2, nearbyCount) * 0.75 +
    Math.min(3, countShared(contextStems, text.stems)) * 0.25 +
    glossCount * 1.25 +
    (isUnambiguous ? (phrase.includes(' ') ? 2 : 1.5) : 0) -
    (isTooAdvanced ? 1 : 0);
  return {
    glossOverlapCount: countShared(claimStems, getDistinctiveStems(entry)),
    score: isInTopic ? score : 0,
  };
}

/**
 * Returns the contrast sets that hold `phrase` in the sense that `passage` uses, best first.
 * `claim` is what the material says about the phrase.
 */
export function findLexiconMatches(
  phrase: string,
  claim: string,
  passage: Passage,
  text: StudyText,
  minScore = MIN_SCORE,
): LexiconMatch[] {
  const matches = findEntries(phrase)
    .map((entry): LexiconMatch => ({
      ...entry,
      ...scoreEntry(entry, phrase, claim, passage, text),
    }))
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score);
  const isEverydayUse = ({ set, glossOverlapCount }: LexiconMatch): boolean =>
    set.isEveryday === true && glossOverlapCount < 2;
  return matches[0] && isEverydayUse(matches[0])
    ? []
    : matches.filter((match) => !isEverydayUse(match));
}
