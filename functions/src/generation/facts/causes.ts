import { type Clause, getClauseTokens, joinSpans } from '../analysis/clauses';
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

/** A statement with the reason, the purpose or the method that the material gives for it. */
export interface Cause extends Statement {
  kind: 'reason' | 'purpose' | 'method';
  /** The statement without its explanation. */
  effect: Clause;
  /** With its first word: "because it is less dense", "to carry goods", "by burning coal". */
  explanation: Token[];
}

/** Verbs after whose object "to …" completes the verb and gives no purpose. */
const CONTROL_VERBS = createWordSet(`allow ask begin cause come continue decide enable encourage
  expect fail force get go have help hope inspire invite lead learn like manage order persuade plan
  prefer refuse require seek start teach tell tend try urge want be become agree promise prove turn`);
const RESULT_CONNECTIVE =
  /^(so|therefore|as a result|(this|that) is why|for this reason|because of this)$/;
const BECAUSE: Token = {
  text: 'because',
  lower: 'because',
  lemma: 'because',
  tag: 'subordinator',
  start: 0,
  end: 0,
};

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

function isFullReason(tokens: readonly Token[]): boolean {
  return (
    isWord(tokens[0], 'because') &&
    (isWord(tokens[1], 'of') || findMainVerbIndex(tokens.slice(1)) < tokens.length - 1)
  );
}

function getKind(before: readonly Token[], rest: Token[], clause: Clause): Cause['kind'] | null {
  const [first, second] = rest;
  if (isFullReason(rest)) return 'reason';
  if (isWord(first, 'by') && second?.verbForm === 'gerund') return 'method';
  if (isWord(first, 'so') && isWord(second, 'that')) return 'purpose';
  if (isWord(first, 'in') && isWord(second, 'order')) return 'purpose';
  const verb = getMainVerb(clause);
  const isPassive = clause.verbGroup.length > 1 && verb?.verbForm === 'participle';
  const takesPurpose =
    !CONTROL_VERBS.has(verb?.lemma ?? '') &&
    (isPassive || before.length > 0) &&
    !before.some((token) => isWord(token, 'enough', 'too', 'ability', 'way', 'first', 'right'));
  return first?.tag === 'infinitive' && takesPurpose ? 'purpose' : null;
}

/** Finds an explanation after the verb: "Cork floats because …", "Birds migrate to find food". */
function findTrailingCause(statement: Statement): Cause[] {
  const { clause } = statement;
  const { complement } = clause;
  const findKind = (index: number): Cause['kind'] | null =>
    getKind(complement.slice(0, index), complement.slice(index), clause);
  const index = findTokenIndex(complement, (_, tokenIndex) => findKind(tokenIndex) !== null);
  const kind = findKind(index);
  const before = trimPunctuation(complement.slice(0, index)).filter(
    (token) => !isWord(token, 'partly', 'mainly', 'largely'),
  );
  const isEmbedded = before.some(({ tag }) => tag === 'relative' || tag === 'subordinator');
  if (!kind || isEmbedded || (kind === 'purpose' && before.at(-1)?.tag === 'verb')) return [];
  const explanation = complement.slice(isWord(complement[index], 'in') ? index + 2 : index);
  return createCause(statement, kind, { ...clause, complement: before }, explanation);
}

/** Finds an explanation before the subject: "Because …, cork floats", "To find food, birds migrate". */
function findLeadingCause(statement: Statement): Cause[] {
  const { clause } = statement;
  const kind = getKind(clause.subject, clause.lead, clause);
  return kind ? createCause(statement, kind, { ...clause, lead: [] }, clause.lead) : [];
}

/** Finds a reason in a neighbouring clause: "Cork is light, so it floats", "… This is because …". */
function findLinkedReason(statement: Statement, clauses: readonly Clause[]): Cause[] {
  const { clause } = statement;
  const next = clauses.find(({ previous }) => previous?.verbGroup === clause.verbGroup);
  const isExplainedNext = next && /^(this|that) is because$/.test(next.connective);
  const previous = RESULT_CONNECTIVE.test(clause.connective) ? clause.previous : null;
  const reason = isExplainedNext ? next : previous;
  if (!reason || statement.setting?.kind === 'sentence') return [];
  const source = isExplainedNext
    ? joinSpans(statement.source, reason.source)
    : joinSpans(reason.source, statement.source);
  const explanation = [BECAUSE, ...reason.subject, ...getPredicate(reason)];
  const sentence = `${statement.statement.slice(0, -1)} ${joinTokens(explanation)}.`;
  return source
    ? createCause({ ...statement, source, statement: sentence }, 'reason', clause, explanation)
    : [];
}

/** Returns the reasons, purposes and methods that the material gives for `statements`. */
export function findCauses(statements: readonly Statement[], clauses: readonly Clause[]): Cause[] {
  return statements.flatMap((statement) => [
    ...findLeadingCause(statement),
    ...findTrailingCause(statement),
    ...findLinkedReason(statement, clauses),
  ]);
}
