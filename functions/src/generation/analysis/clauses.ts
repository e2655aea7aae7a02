import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import { getTermKey } from '../language/contentWords';
import { capitalize, isPlural } from '../language/inflection';
import {
  getMainVerb,
  getPredicate,
  isCopular,
  parseClauses,
  type ParsedClause,
} from '../language/parseClauses';
import { findExtendedPhraseEnd, getHead, removeArticle } from '../language/phrases';
import { isNoun, isWord, joinTokens, type Token } from '../language/tokens';
import type { SourceSpan } from '../types';
import { isBold, type Sentence } from './sentences';

/** A clause of the material. A pronoun subject is replaced by its antecedent where that is clear. */
export interface Clause extends ParsedClause {
  sentence: Sentence;
  /** Covers the sentence, and the antecedent of a replaced pronoun. */
  source: SourceSpan;
  isResolved: boolean;
  /** The clause directly before this one in the same block. */
  previous: Clause | null;
}

export function isSubjectPlural({ subject, verbGroup }: ParsedClause): boolean {
  const head = getHead(subject);
  const isVerbPlural = verbGroup.find(({ isFinite }) => isFinite)?.isPlural;
  return (
    isVerbPlural ?? (isPlural(head?.text ?? '') || subject.some((token) => isWord(token, 'and')))
  );
}

function isTopic(subject: readonly Token[], { sentence }: Clause): boolean {
  const key = getTermKey(joinTokens(subject));
  const heading = sentence.passage.headings.at(-1) ?? '';
  return isBold(removeArticle(subject), sentence) || getTermKey(heading).includes(key);
}

function findAntecedent(clause: ParsedClause, previous: Clause): Token[] | null {
  const [pronoun] = clause.subject;
  const { subject, complement } = previous;
  const head = getHead(subject);
  if (!isNoun(head) || clause.lead.some(isNoun)) return null;
  if (isWord(pronoun, 'he', 'she')) {
    const isName = subject.every(({ tag }) => tag === 'proper');
    return isName && !isSubjectPlural(previous) ? subject : null;
  }
  const isPronounPlural = isWord(pronoun, 'they');
  const isPeople = head?.tag === 'proper' && isWord(subject[0], 'the') && !isCopular(previous);
  if (isPronounPlural !== isSubjectPlural(previous) && !(isPronounPlural && isPeople)) return null;
  const isPlaceholder =
    isCopular(clause) &&
    clause.complement.some(({ tag }) => tag === 'infinitive' || tag === 'relative');
  if (
    !isPronounPlural &&
    (isPlaceholder || ['take', 'seem', 'rain'].includes(getMainVerb(clause)?.lemma ?? ''))
  )
    return null;
  const rest = [...complement, ...previous.tail];
  if ([...previous.verbGroup, ...rest].some((token) => isWord(token, 'called', 'known')))
    return null;
  const hasRival = rest.some((token) => isNoun(token) && isPlural(token.text) === isPronounPlural);
  const isClear =
    !hasRival || isCopular(previous) || previous.isResolved || isTopic(subject, previous);
  return isClear
    ? subject.slice(0, Math.max(findExtendedPhraseEnd(subject, 0), subject.length))
    : null;
}

/** Returns the span from the start of `first` to the end of `second`, or null if it cannot be cited. */
export function joinSpans(first: SourceSpan, second: SourceSpan): SourceSpan | null {
  const isSameBlock =
    first.pageNumber === second.pageNumber && first.blockIndex === second.blockIndex;
  const isCitable = isSameBlock && second.end - first.start <= QUESTION_LIMITS.maxExcerptLength;
  return isCitable ? { ...second, start: first.start } : null;
}

function resolveSubject(clause: Clause): Clause {
  const { previous, subject } = clause;
  if (!previous || subject.length > 1 || !isWord(subject[0], 'it', 'they', 'he', 'she'))
    return clause;
  const antecedent = findAntecedent(clause, previous);
  const source = joinSpans(previous.source, clause.source);
  return antecedent && source
    ? { ...clause, subject: antecedent, source, isResolved: true }
    : clause;
}

/** Returns the clauses of the statements among `sentences`, in reading order. */
export function readClauses(sentences: readonly Sentence[]): Clause[] {
  const clauses: Clause[] = [];
  let previous: Clause | null = null;
  for (const sentence of sentences) {
    const parsedClauses = sentence.isStatement ? parseClauses(sentence.tokens) : [];
    if (parsedClauses.length === 0 || previous?.sentence.passage !== sentence.passage)
      previous = null;
    for (const parsed of parsedClauses) {
      previous = resolveSubject({
        ...parsed,
        sentence,
        source: sentence.source,
        isResolved: false,
        previous,
      });
      clauses.push(previous);
    }
  }
  return clauses;
}

/** Returns the clause's words in their original order, without its apposition and tail. */
export function getClauseTokens(clause: ParsedClause): Token[] {
  return [...clause.lead, ...clause.subject, ...getPredicate(clause)];
}

/** Returns `clause` as a sentence, with `body` in place of its subject and predicate if given. */
export function writeStatement(clause: ParsedClause, body?: string): string {
  const lead = clause.lead.length > 0 ? `${joinTokens(clause.lead)}, ` : '';
  return `${capitalize(lead + (body ?? joinTokens([...clause.subject, ...getPredicate(clause)])))}.`;
}
