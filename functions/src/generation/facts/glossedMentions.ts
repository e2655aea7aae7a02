import { countMentions } from '../analysis/mentions';
import type { Sentence } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import { getSpelling, writeGlossSentence } from '../distractors/lexiconDistractors';
import { countShared, getContentStems } from '../language/contentWords';
import { joinTokens } from '../language/tokens';
import {
  findLexiconMatches,
  getLexiconEntries,
  isMentioned,
  isTechnicalTerm,
  type LexiconEntry,
  type LexiconMatch,
} from '../terms/lexiconMatches';
import { isNegated } from './statements';
import type { Fact } from './types';

/** A lexicon term that the material explains, in its own words, as the term's gloss does. */
export interface GlossedMention extends Fact {
  term: string;
  match: LexiconMatch;
}

const MAX_TERM_LENGTH = 3;
const MIN_GLOSS_COVERAGE = 0.65;
const MIN_SHARED_STEM_COUNT = 2;

/** Returns the lexicon terms in `sentence`, leaving out those inside a longer one. */
function findListedPhrases({ tokens }: Sentence): string[] {
  const phrases: string[] = [];
  for (let start = 0; start < tokens.length; start += 1) {
    const lengths = Array.from({ length: MAX_TERM_LENGTH }, (_, index) => MAX_TERM_LENGTH - index);
    const words = lengths
      .map((length) => tokens.slice(start, start + length))
      .find(
        (run) =>
          run.every(({ tag }) => !['punctuation', 'determiner', 'possessive'].includes(tag)) &&
          getLexiconEntries(joinTokens(run)).length > 0,
      );
    if (words && !words.some(({ isFinite }) => isFinite)) phrases.push(joinTokens(words));
    start += (words?.length ?? 1) - 1;
  }
  return phrases;
}

function getGlossCoverage(
  { member }: LexiconEntry,
  term: string,
  stems: ReadonlySet<string>,
): number {
  const termStems = getContentStems(term);
  const glossStems = new Set(
    [...getContentStems(member.gloss)].filter((stem) => !termStems.has(stem)),
  );
  const sharedCount = countShared(glossStems, stems);
  return sharedCount >= MIN_SHARED_STEM_COUNT ? sharedCount / glossStems.size : 0;
}

function findInSentence(sentence: Sentence, text: StudyText): GlossedMention[] {
  const { stems, passage, source } = sentence;
  return findListedPhrases(sentence).flatMap((term) => {
    const isCovered = (entry: LexiconEntry): boolean =>
      getGlossCoverage(entry, term, stems) >= MIN_GLOSS_COVERAGE;
    if (!getLexiconEntries(term).some(isCovered) || countMentions(term, text) < 2) return [];
    const match = findLexiconMatches(term, sentence.text, passage, text).find(isCovered);
    const isGlossNegated = /\b(not?|never|without|cannot)\b/.test(match?.member.gloss ?? '');
    const isTaught =
      match &&
      (isTechnicalTerm(term) ||
        match.set.terms.filter((member) => isMentioned(member, text)).length >= 3);
    if (
      !isTaught ||
      match.glossOverlapCount < MIN_SHARED_STEM_COUNT ||
      isNegated(sentence.tokens) !== isGlossNegated
    )
      return [];
    return [
      {
        term,
        match,
        passage,
        source,
        statement: writeGlossSentence(match, getSpelling(match.member, text)),
      },
    ];
  });
}

/** Returns the mentions whose sentence holds most of the gloss. */
export function findGlossedMentions(text: StudyText): GlossedMention[] {
  return text.sentences
    .filter(({ isStatement }) => isStatement)
    .flatMap((sentence) => findInSentence(sentence, text));
}
