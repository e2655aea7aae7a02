import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import { capitalize } from '../language/inflection';
import { getPredicate, parseClauses, type ParsedClause } from '../language/parseClauses';
import { joinTokens, type Token } from '../language/tokens';
import type { Name } from '../terms/names';
import type { SourceSpan } from '../types';
import { findAntecedent } from './pronouns';
import type { Sentence } from './sentences';

/** A clause of the material. A pronoun subject is replaced by its antecedent where that is clear. */
export interface Clause extends ParsedClause {
  sentence: Sentence;
  /** Covers the sentence, and the antecedent of a replaced pronoun. */
  source: SourceSpan;
  isResolved: boolean;
  /** The clause directly before this one in the same block. */
  previous: Clause | null;
}

/** Returns the span from the start of `first` to the end of `second`, or null if it cannot be cited. */
export function joinSpans(first: SourceSpan, second: SourceSpan): SourceSpan | null {
  const isSameBlock =
    first.pageNumber === second.pageNumber && first.blockIndex === second.blockIndex;
  const isCitable = isSameBlock && second.end - first.start <= QUESTION_LIMITS.maxExcerptLength;
  return isCitable ? { ...second, start: first.start } : null;
}

function resolveSubject(clause: Clause, names: readonly Name[]): Clause {
  const antecedent = findAntecedent(clause, names);
  const source = antecedent && joinSpans(antecedent.origin.source, clause.source);
  return source ? { ...clause, subject: antecedent.subject, source, isResolved: true } : clause;
}

/** Returns the clauses of the statements among `sentences`, in reading order. */
export function readClauses(sentences: readonly Sentence[], names: readonly Name[]): Clause[] {
  const clauses: Clause[] = [];
  let previous: Clause | null = null;
  for (const sentence of sentences) {
    const parsedClauses = sentence.isStatement ? parseClauses(sentence.tokens) : [];
    if (parsedClauses.length === 0 || previous?.sentence.passage !== sentence.passage)
      previous = null;
    for (const parsed of parsedClauses) {
      previous = resolveSubject(
        {
          ...parsed,
          sentence,
          source: sentence.source,
          isResolved: false,
          previous,
        },
        names,
      );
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
