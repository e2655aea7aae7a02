import { type Clause, getClauseTokens } from '../analysis/clauses';
import { countMentions } from '../analysis/mentions';
import { isBold } from '../analysis/sentences';
import { findTargets } from '../distractors/findTargets';
import type { Target } from '../distractors/targets';
import { isNegated } from '../facts/statements';
import { readGivenName } from '../facts/termPhrases';
import type { Statement } from '../facts/types';
import { getTermKey } from '../language/contentWords';
import { isCopular, isPastTense } from '../language/parseClauses';
import { isSelfContained } from '../language/selfContainment';
import { isWord, joinTokens } from '../language/tokens';
import { toBucketFeature, toFlagFeatures } from '../ranking/features';
import type { Knowledge } from '../terms/keyTerms';
import { type Draft, getFactKey } from './draft';
import { findComplementGap } from './gaps/complementGaps';
import { findCompletionGap } from './gaps/completionGaps';
import { type Gap, writeOption } from './gaps/gap';
import { findSubjectGap } from './gaps/subjectGaps';

function findGap(clause: Clause, target: Target): Gap | null {
  const isInSubject = clause.subject.some((token) => target.words.includes(token));
  const whGap = isInSubject ? findSubjectGap(clause, target) : findComplementGap(clause, target);
  // An everyday word in the middle of a sentence is seldom its point.
  const isNotable = target.source !== 'thesaurus' || isBold(target.words, clause.sentence);
  return whGap ?? (isNotable ? findCompletionGap(clause, target.words) : null);
}

/** Returns the draft that leaves `gap` in `statement`, with the target's alternatives as options. */
function writeGapDraft(
  statement: Statement,
  { stem, form, phrase, features = [] }: Gap,
  target: Target,
  { text }: Knowledge,
): Draft {
  const { clause } = statement;
  const { source, wordClass } = target;
  const answer = joinTokens(target.words);
  const rest = getClauseTokens(clause).filter((token) => !phrase.includes(token));
  const isDefining = isCopular(clause) && isWord(clause.complement[0], 'a', 'an');
  const tense = isPastTense(clause) ? 'past' : 'present';
  return {
    fact: statement,
    stem,
    answer: writeOption(phrase, target, answer),
    distractors: target.alternatives.map((alternative) => ({
      ...alternative,
      text: writeOption(phrase, target, alternative.text),
    })),
    factKey: isDefining
      ? `definition:${getTermKey(joinTokens(clause.subject))}`
      : getFactKey(statement),
    form,
    memoryAid: target.gloss,
    set: target.set,
    features: [
      ...features,
      ...target.features,
      `form:${form}:${wordClass}`,
      `form:${form}:${tense}`,
      `source:${source}:${wordClass}`,
      `source:${source}:${tense}`,
      `source:${source}:${form}`,
      toBucketFeature(`target_mentions:${wordClass}`, countMentions(answer, text), [2, 3, 6, 12]),
      ...toFlagFeatures('bold_target', isBold(target.words, clause.sentence)),
      ...toFlagFeatures('loses_antecedent', !isSelfContained(rest)),
    ],
  };
}

/** Returns a question for each noun or name of each statement that has wrong options. */
export function writeStatementDrafts(
  statements: readonly Statement[],
  knowledge: Knowledge,
): Draft[] {
  return statements.flatMap((statement) => {
    const { clause, passage } = statement;
    const tokens = getClauseTokens(clause);
    // Nearly any wrong option makes a negative statement true as well.
    if (isNegated(tokens) || readGivenName(clause).length > 0) return [];
    return [clause.subject, clause.complement]
      .flatMap((part) => findTargets(part, { passage, tokens }, knowledge))
      .flatMap((target) => {
        const gap = findGap(clause, target);
        return gap ? writeGapDraft(statement, gap, target, knowledge) : [];
      });
  });
}
