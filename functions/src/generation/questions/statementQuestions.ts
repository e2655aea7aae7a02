import { getClauseTokens } from '../analysis/clauses';
import { countMentions } from '../analysis/mentions';
import { isBold } from '../analysis/sentences';
import { findTargets } from '../distractors/findTargets';
import type { Target } from '../distractors/targets';
import { isNegated } from '../facts/statements';
import { readGivenName } from '../facts/termPhrases';
import type { Statement } from '../facts/types';
import { getPredicate, isPastTense, type ParsedClause } from '../language/parseClauses';
import { isSelfContained } from '../language/selfContainment';
import { isWord, joinTokens } from '../language/tokens';
import { bucket, flag } from '../ranking/features';
import type { Knowledge } from '../terms/keyTerms';
import { type Draft, getFactKey } from './draft';
import { findComplementGap } from './gaps/complementGaps';
import { findCompletionGap } from './gaps/completionGaps';
import { type Gap, writeOption } from './gaps/gap';
import { findPredicateGap } from './gaps/predicateGaps';
import { findSubjectGap } from './gaps/subjectGaps';

function findGap(clause: ParsedClause, target: Target): Gap | null {
  const isInSubject = clause.subject.some((token) => target.words.includes(token));
  const whGap = isInSubject
    ? findSubjectGap(clause, target)
    : (findPredicateGap(clause, target) ?? findComplementGap(clause, target));
  const canComplete = target.wordClass !== 'adverb' && !isWord(clause.subject[0], 'this', 'that');
  return whGap ?? (canComplete ? findCompletionGap(clause, target.words) : null);
}

/** Returns the draft that leaves `gap` in `statement`, with the target's alternatives as options. */
export function writeGapDraft(
  statement: Statement,
  { stem, form, phrase, features = [] }: Gap,
  target: Target,
  { text }: Knowledge,
): Draft {
  const { clause } = statement;
  const answer = joinTokens(target.words);
  const rest = getClauseTokens(clause).filter((token) => !phrase.includes(token));
  const tense = isPastTense(clause) ? 'past' : 'present';
  return {
    fact: statement,
    stem,
    answer: writeOption(phrase, target, answer),
    distractors: target.alternatives.map((alternative) => ({
      ...alternative,
      text: writeOption(phrase, target, alternative.text),
    })),
    factKey: getFactKey(statement),
    form,
    memoryAid: target.gloss,
    set: target.set,
    features: [
      ...features,
      ...target.features,
      `form:${form}:${target.wordClass}`,
      `form:${form}:${tense}`,
      `${target.features[0]}:${tense}`,
      bucket(`target_mentions:${target.wordClass}`, countMentions(answer, text), [2, 3, 6, 12]),
      ...flag('bold_target', isBold(target.words, clause.sentence)),
      ...flag('loses_antecedent', !statement.setting && !isSelfContained(rest)),
    ],
  };
}

/** Returns a question for each word or term of each statement that has wrong options. */
export function writeStatementDrafts(
  statements: readonly Statement[],
  knowledge: Knowledge,
): Draft[] {
  return statements.flatMap((statement) => {
    const { clause, passage } = statement;
    const tokens = getClauseTokens(clause);
    // Nearly any wrong option makes a negative statement true as well.
    if (isNegated(tokens) || readGivenName(clause).length > 0) return [];
    return [clause.subject, getPredicate(clause)]
      .flatMap((part) => findTargets(part, { passage, tokens }, knowledge))
      .flatMap((target) => {
        const gap = findGap(clause, target);
        return gap ? writeGapDraft(statement, gap, target, knowledge) : [];
      });
  });
}
