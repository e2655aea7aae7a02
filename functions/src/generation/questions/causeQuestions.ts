import { getClauseTokens } from '../analysis/clauses';
import { findTargets } from '../distractors/findTargets';
import type { Distractor } from '../distractors/types';
import type { Cause } from '../facts/causes';
import { isNegated } from '../facts/statements';
import type { Statement } from '../facts/types';
import { countShared, getContentStems } from '../language/contentWords';
import { getMainVerb, getPredicate, isPastTense } from '../language/parseClauses';
import { isSelfContained } from '../language/selfContainment';
import { isNoun, isWord, joinTokens } from '../language/tokens';
import type { Knowledge } from '../terms/keyTerms';
import { type Draft, getFactKey } from './draft';
import type { Gap } from './gaps/gap';
import { writeGapDraft } from './statementQuestions';
import { writeInvertedQuestion } from './wording';

const MAX_EXPLANATION_WORD_COUNT = 13;

/** Returns the explanations that the material gives for unrelated things. */
function findOtherExplanations(cause: Cause, causes: readonly Cause[]): Distractor[] {
  const getTopicStems = ({ effect }: Cause): ReadonlySet<string> =>
    getContentStems(
      joinTokens(
        (effect.complement.length > 0 ? effect.complement : effect.subject).filter(isNoun),
      ),
    );
  const ownStems = getContentStems(joinTokens(cause.explanation));
  return causes
    .filter(
      (other) =>
        other.kind === cause.kind && countShared(getTopicStems(other), getTopicStems(cause)) === 0,
    )
    .filter((other) => countShared(getContentStems(joinTokens(other.explanation)), ownStems) === 0)
    .filter(
      (other) =>
        other.explanation.length <= MAX_EXPLANATION_WORD_COUNT &&
        isWord(other.explanation[1], 'of') === isWord(cause.explanation[1], 'of'),
    )
    .filter((other) =>
      other.explanation.every(
        ({ tag, lower }, index) =>
          !/^(its?|the(y|m|ir)?|he|she|his|her|him)$/.test(lower) ||
          (tag === 'pronoun' && lower === cause.explanation[index]?.lower),
      ),
    )
    .map((other) => ({ text: joinTokens(other.explanation), contrast: other.statement }))
    .filter(
      ({ text }) =>
        text.length < joinTokens(cause.explanation).length * 2.2 &&
        text.length * 2.2 > joinTokens(cause.explanation).length,
    );
}

function writeCauseStem({ kind, effect }: Cause): string | null {
  const isUse =
    kind === 'purpose' &&
    getMainVerb(effect)?.lemma === 'use' &&
    !effect.complement.some((token) => isWord(token, 'for', 'with'));
  const questionWord = isUse ? 'what' : kind === 'method' ? 'how' : 'why';
  const question = writeInvertedQuestion(questionWord, effect, effect.complement);
  return question && isUse ? question.replace(/\?$/, ' for?') : question;
}

/** Returns a draft for each word of the gap's phrase that wrong options can replace. */
function writeAlteredDrafts(statement: Statement, gap: Gap, knowledge: Knowledge): Draft[] {
  const { passage, clause } = statement;
  const tokens = [...new Set([...getClauseTokens(clause), ...gap.phrase])];
  return isNegated(gap.phrase) || gap.phrase.length > MAX_EXPLANATION_WORD_COUNT
    ? []
    : findTargets(gap.phrase, { passage, tokens }, knowledge).map((target) =>
        writeGapDraft(statement, gap, target, knowledge),
      );
}

/** Returns questions that ask why or how something happens, or what something is for. */
export function writeCauseDrafts(causes: readonly Cause[], knowledge: Knowledge): Draft[] {
  return causes.flatMap((cause) => {
    const { effect, explanation, kind, setting } = cause;
    const stem = writeCauseStem(cause);
    const isClear = setting?.kind === 'sentence' || isSelfContained(getClauseTokens(effect));
    if (!stem || !isClear || explanation.length > MAX_EXPLANATION_WORD_COUNT) return [];
    return [
      ...writeAlteredDrafts(cause, { stem, form: kind, phrase: explanation }, knowledge),
      {
        fact: cause,
        stem,
        answer: joinTokens(explanation),
        distractors: findOtherExplanations(cause, causes),
        factKey: getFactKey(cause),
        form: kind,
        features: [`other_explanations:${kind}`],
      },
    ];
  });
}

/** Returns "What happens when …?" for each statement that opens with its condition. */
export function writeOutcomeDrafts(
  statements: readonly Statement[],
  knowledge: Knowledge,
): Draft[] {
  return statements.flatMap((statement) => {
    const { clause } = statement;
    if (!isWord(clause.lead[0], 'when', 'as', 'if') || !clause.lead.some((token) => token.isFinite))
      return [];
    const stem = `What ${isPastTense(clause) ? 'happened' : 'happens'} ${joinTokens(clause.lead)}?`;
    const phrase = [...clause.subject, ...getPredicate(clause)];
    return writeAlteredDrafts(statement, { stem, form: 'outcome', phrase }, knowledge);
  });
}
