import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import { countShared, getContentStems, getTermKey } from '../language/contentWords';
import { toSingular } from '../language/inflection';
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
  /** How many words of the claim the member's gloss has too. */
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
  const entries = findEntries(phrase);
  if (entries.length === 0) return [];
  const phraseStems = getContentStems(phrase);
  const claimStems = new Set([...getContentStems(claim)].filter((stem) => !phraseStems.has(stem)));
  const nearbyStems = getContentStems(`${passage.headings.join(' ')} ${passage.block.text}`);
  const isTechnical = isTechnicalTerm(phrase) || /^\p{Lu}/u.test(phrase);
  return entries
    .map((entry): LexiconMatch => {
      const { set, member } = entry;
      const contextStems = getContentStems([...set.contextWords, set.category].join(' '));
      for (const stem of phraseStems) contextStems.delete(stem);
      const siblingCount = set.terms.filter(
        (other) => other !== member && isMentioned(other, text),
      ).length;
      const glossOverlapCount = countShared(claimStems, getContentStems(member.gloss));
      const isTooAdvanced = set.minSchoolYear > (text.schoolYear ?? Infinity) + 2;
      const score =
        Math.min(3, siblingCount) * 0.75 +
        Math.min(2, countShared(contextStems, nearbyStems)) * 0.75 +
        Math.min(3, countShared(contextStems, text.stems)) * 0.25 +
        glossOverlapCount * 1.25 +
        (isTechnical ? 1 : 0) -
        (isTooAdvanced ? 1 : 0);
      return { ...entry, glossOverlapCount, score };
    })
    .filter(
      ({ set, score, glossOverlapCount }) =>
        score >= minScore && (!set.isEveryday || glossOverlapCount >= 2),
    )
    .sort((first, second) => second.score - first.score);
}
