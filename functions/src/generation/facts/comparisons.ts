import { findOpposite } from '../distractors/opposites';
import { getMainVerb, isPastTense } from '../language/parseClauses';
import { findTokenIndex, isWord } from '../language/tokens';
import { isNegated } from './statements';
import type { Statement } from './types';

/** A statement that compares two things with "than", or says which way an amount changes. */
export interface Comparison extends Statement {
  /** The index in the complement of the comparative word; -1 when the verb gives the direction. */
  wordIndex: number;
  opposite: string;
}

const CHANGE_VERBS = ['increase', 'decrease', 'expand', 'contract'];

function toComparison(statement: Statement): Comparison[] {
  const { clause } = statement;
  const { complement, verbGroup, lead } = clause;
  if (isNegated([...verbGroup, ...complement])) return [];
  const verbOpposite = findOpposite(verbGroup, verbGroup.length - 1);
  const hasCondition =
    isWord(lead[0] ?? complement[0], 'as', 'when') && !(lead.length > 0 && complement.length > 0);
  if (
    verbOpposite &&
    hasCondition &&
    !isPastTense(clause) &&
    verbGroup.length === 1 &&
    CHANGE_VERBS.includes(getMainVerb(clause)?.lemma ?? '')
  ) {
    return [{ ...statement, wordIndex: -1, opposite: verbOpposite }];
  }
  const thanIndex = findTokenIndex(complement, (token) => isWord(token, 'than'));
  const comparatives = complement
    .slice(0, thanIndex)
    .flatMap(({ lower }, index) =>
      /er$|^more$|^less$/.test(lower) && findOpposite(complement, index) ? [index] : [],
    );
  const [wordIndex = 0] = comparatives;
  const opposite = findOpposite(complement, wordIndex);
  const isAmount =
    complement.some(({ tag }) => tag === 'number') ||
    (isWord(complement[thanIndex + 1], 'a') &&
      wordIndex + 1 === thanIndex &&
      isWord(complement[wordIndex], 'more', 'less'));
  return opposite && thanIndex < complement.length && comparatives.length === 1 && !isAmount
    ? [{ ...statement, wordIndex, opposite }]
    : [];
}

export function findComparisons(statements: readonly Statement[]): Comparison[] {
  return statements.flatMap(toComparison);
}
