import { type Clause, getClauseTokens } from '../analysis/clauses';
import { getContentStems } from '../language/contentWords';
import { getMainVerb, getPredicate } from '../language/parseClauses';
import { findMainVerbIndex, isComplete } from '../language/phrases';
import {
  createWordSet,
  findTokenIndex,
  isWord,
  joinTokens,
  type Token,
  trimPunctuation,
} from '../language/tokens';
import type { Statement } from './types';

/** A statement with the reason or the purpose that the material gives for it. */
export interface Cause extends Statement {
  kind: 'reason' | 'purpose';
  /** The statement without its explanation. */
  effect: Clause;
  /** With its first word: "because it is less dense", "to carry goods". */
  explanation: Token[];
}

/** Verbs after whose object "to …" gives a purpose and does not complete the verb. */
const PURPOSE_VERBS = createWordSet(`use need build make create dig design develop construct wear
  grow keep raise breed add produce release store place bury write found establish introduce pass
  migrate travel sail hunt burn offer perform carve invent`);

function createCause(
  statement: Statement,
  kind: Cause['kind'],
  effect: Clause,
  explanation: Token[],
): Cause[] {
  const isSubstantial = getContentStems(joinTokens(explanation)).size >= 2;
  const isEffectFull =
    getContentStems(joinTokens(getClauseTokens(effect))).size >= 2 &&
    isComplete(getPredicate(effect));
  return isSubstantial && isEffectFull && isComplete(explanation)
    ? [{ ...statement, kind, effect, explanation }]
    : [];
}

function findReason(statement: Statement): Cause[] {
  const { clause } = statement;
  const { lead, complement } = clause;
  const isFullReason = (tokens: readonly Token[]): boolean =>
    isWord(tokens[0], 'because') && findMainVerbIndex(tokens.slice(1)) < tokens.length - 1;
  if (isFullReason(lead)) return createCause(statement, 'reason', { ...clause, lead: [] }, lead);
  const index = findTokenIndex(complement, (token) => isWord(token, 'because'));
  const before = trimPunctuation(complement.slice(0, index));
  const isEmbedded = before.some(({ tag }) => tag === 'relative' || tag === 'subordinator');
  if (isEmbedded || !isFullReason(complement.slice(index)) || clause.tail.length > 0) return [];
  const effect = {
    ...clause,
    complement: before.filter((token) => !isWord(token, 'partly', 'mainly', 'largely')),
  };
  return createCause(statement, 'reason', effect, complement.slice(index));
}

function findPurpose(statement: Statement): Cause[] {
  const { clause } = statement;
  const { complement, verbGroup } = clause;
  const index = findTokenIndex(complement, ({ tag }) => tag === 'infinitive');
  const isMarked = isWord(complement[index - 1], 'order');
  const before = complement.slice(0, isMarked ? index - 2 : index);
  const verb = getMainVerb(clause);
  const isPassive =
    verbGroup.length > 1 &&
    verb?.verbForm === 'participle' &&
    verbGroup.some(({ lemma }) => lemma === 'be');
  const isPlain =
    before.every(({ tag }) => !['relative', 'subordinator', 'verb'].includes(tag)) &&
    !before.some((token) => isWord(token, 'enough', 'too', 'ability', 'way', 'it'));
  const takesPurpose =
    isMarked || (PURPOSE_VERBS.has(verb?.lemma ?? '') && (isPassive || before.length > 0));
  if (index === complement.length || !isPlain || !takesPurpose) return [];
  return createCause(
    statement,
    'purpose',
    { ...clause, complement: before },
    complement.slice(index),
  );
}

/** Returns the reasons and purposes that `statements` give. */
export function findCauses(statements: readonly Statement[]): Cause[] {
  return statements.flatMap((statement) => [...findReason(statement), ...findPurpose(statement)]);
}
