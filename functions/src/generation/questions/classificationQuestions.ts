import { getFirstComplement } from '../analysis/derivedClauses';
import { isSubjectPlural } from '../analysis/pronouns';
import { findLexiconDistractors } from '../distractors/lexiconDistractors';
import { isNegated } from '../facts/statements';
import { readGivenName, readTerm } from '../facts/termPhrases';
import type { Statement } from '../facts/types';
import { getTermKey } from '../language/contentWords';
import { getBeForm, toSingular } from '../language/inflection';
import { getMainVerb, isPastTense, type ParsedClause } from '../language/parseClauses';
import { removeArticle } from '../language/phrases';
import { findTokenIndex, isWord, joinTokens, type Token } from '../language/tokens';
import type { Knowledge } from '../terms/keyTerms';
import { findLexiconMatches, type LexiconMatch } from '../terms/lexiconMatches';
import { isKindOf } from '../terms/semanticClass';
import { type Draft, getFactKey } from './draft';
import { writeQuestion } from './wording';

const MAX_SUBJECT_LENGTH = 6;
/** Lower than usual, as "X is a <term>" is itself a sign that the term is meant as a class. */
const MIN_MATCH_SCORE = 1.5;

/** Returns the class that the clause puts its subject in: "are carnivores", "is very acidic". */
function readClass(clause: ParsedClause): Token[] {
  const givenName = readGivenName(clause);
  if (givenName.length > 0 || getMainVerb(clause)?.lemma !== 'be') return removeArticle(givenName);
  const complement = getFirstComplement(clause);
  const start = findTokenIndex(complement, ({ tag }) => tag !== 'adverb');
  const words = complement.slice(
    start,
    findTokenIndex(complement, (token) => isWord(token, 'because', 'meaning')),
  );
  return readTerm(words).length === words.length && !isWord(words[0], 'the')
    ? removeArticle(words)
    : [];
}

function writeStem(clause: ParsedClause, { set, suffix }: LexiconMatch, answer: string): string {
  const subject = joinTokens(clause.subject);
  const verb = getBeForm(isSubjectPlural(clause), isPastTense(clause));
  const hedge = isWord(clause.complement[0], 'usually', 'mostly', 'often')
    ? ` ${clause.complement[0]?.lower}`
    : '';
  if (set.termType === 'noun' && !suffix && /^(type|group|family) of/.test(set.category)) {
    return writeQuestion(
      clause,
      `what ${set.category.replace(/^(group|family) of (.*)/, (_, __, members: string) => `type of ${toSingular(members)}`)} ${verb} ${subject}${hedge}`,
    );
  }
  return writeQuestion(
    clause,
    `which ${answer.includes(' ') ? 'term' : 'word'}${hedge} describes ${subject}`,
  );
}

/** Returns questions that ask which of several taught classes a thing belongs to. */
export function writeClassificationDrafts(
  statements: readonly Statement[],
  { text }: Knowledge,
): Draft[] {
  return statements.flatMap((statement) => {
    const { clause, passage } = statement;
    const answer = joinTokens(readClass(clause));
    const subject = joinTokens(clause.subject);
    if (
      !answer ||
      isNegated([...clause.verbGroup, ...clause.complement]) ||
      clause.subject.length > MAX_SUBJECT_LENGTH ||
      isWord(clause.subject[0], 'there')
    )
      return [];
    const match = findLexiconMatches(answer, subject, passage, text, MIN_MATCH_SCORE).find(
      ({ set }) => set.isClassification,
    );
    if (!match || match.set.category === 'word class') return [];
    const sentenceKey = ` ${getTermKey(joinTokens([...clause.subject, ...clause.complement]))} `;
    const distractors = findLexiconDistractors(answer, match, '', text).filter(
      (alternative) =>
        !sentenceKey.includes(` ${getTermKey(alternative.text)} `) &&
        !isKindOf(joinTokens(removeArticle(clause.subject)), alternative.text),
    );
    return {
      fact: statement,
      stem: writeStem(clause, match, answer),
      answer,
      distractors,
      factKey: getFactKey(statement),
      form: 'classification',
      set: match.set,
    };
  });
}
