import { type Clause, getClauseTokens } from '../analysis/clauses';
import type { StudyText } from '../analysis/studyText';
import { containsKey, getTermKey } from '../language/contentWords';
import { isPastTense } from '../language/parseClauses';
import { findNounPhraseEnd, removeArticle } from '../language/phrases';
import { createWordSet, isWord, joinTokens, type Token } from '../language/tokens';
import { getLexiconEntries } from '../terms/lexiconMatches';

/** Nouns that take "the" without having been mentioned. */
const UNIQUE_NOUNS = createWordSet(`world body air ground sea soil sky weather environment light
  heat wind rain water past government army church people public law throne sun moon earth land
  north south east west globe day night year`);

const ABSTRACT_NOUNS = createWordSet(`process system structure region area realm cycle site period
  rest event result problem idea change group`);

export function hasName(tokens: readonly Token[]): boolean {
  return tokens.some(({ text }) => /^\p{Lu}/u.test(text));
}

/** Returns whether the material sets `phrase` in bold or in a heading, or the lexicon holds it. */
export function isTaughtTerm(phrase: readonly Token[], clause: Clause, text: StudyText): boolean {
  const words = joinTokens(removeArticle(phrase));
  const key = getTermKey(words);
  return (
    text.boldKeys.has(key) ||
    clause.sentence.passage.headings.some((heading) => containsKey(getTermKey(heading), key)) ||
    getLexiconEntries(words).some(({ set }) => !set.isEveryday)
  );
}

/** Returns whether the words after a noun phrase, from `next` on, say which one is meant. */
function startsQualifier(next: Token | undefined): boolean {
  return (
    isWord(next, 'of', 'for', 'between') ||
    next?.tag === 'relative' ||
    next?.tag === 'determiner' ||
    (next?.tag === 'verb' && !next.isFinite)
  );
}

/** Returns the phrases of `clause`, such as "the ships", that only the page identifies. */
export function findVagueReferences(clause: Clause, text: StudyText): Token[][] {
  const tokens = getClauseTokens(clause);
  return tokens.flatMap((token, index) => {
    const end = isWord(token, 'the') ? findNounPhraseEnd(tokens, index) : index;
    const phrase = tokens.slice(index, end);
    const head = phrase.at(-1);
    const isIdentified =
      !head ||
      hasName(phrase) ||
      startsQualifier(tokens[end]) ||
      UNIQUE_NOUNS.has(head.lemma) ||
      tokens.slice(0, index).some(({ lemma }) => lemma === head.lemma) ||
      (!isPastTense(clause) && isTaughtTerm(phrase, clause, text));
    return isIdentified ? [] : [phrase];
  });
}

/** Returns whether a reader needs the material's topic to tell whom or what `clause` is about. */
export function needsTopic(clause: Clause, text: StudyText): boolean {
  if (hasName(clause.subject)) return false;
  const vagueWords = findVagueReferences(clause, text).flat();
  if (clause.subject.some((token) => vagueWords.includes(token))) return true;
  return !hasName(getClauseTokens(clause)) && (isPastTense(clause) || vagueWords.length > 0);
}

/** Returns whether `clause` has a phrase such as "the process", which not even the topic explains. */
export function hasAbstractReference(clause: Clause, text: StudyText): boolean {
  return findVagueReferences(clause, text).some((phrase) =>
    ABSTRACT_NOUNS.has(phrase.at(-1)?.lemma ?? ''),
  );
}
