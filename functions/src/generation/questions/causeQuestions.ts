import { getClauseTokens } from '../analysis/clauses';
import { findOpposite, replaceWord } from '../distractors/opposites';
import type { Distractor } from '../distractors/types';
import type { Cause } from '../facts/causes';
import { isOpinion } from '../facts/meanings';
import { countShared, getContentStems } from '../language/contentWords';
import { getMainVerb } from '../language/parseClauses';
import { isSelfContained } from '../language/selfContainment';
import { isNoun, isWord, joinTokens } from '../language/tokens';
import { type Draft, getFactKey } from './draft';
import { writeInvertedQuestion } from './wording';

const MAX_EXPLANATION_WORD_COUNT = 15;

/** Returns the explanation with one word replaced by its opposite, for each word that has one. */
function findReversedExplanations({ explanation }: Cause): Distractor[] {
  return explanation.flatMap((_, index) => {
    const opposite = findOpposite(explanation, index);
    const isRepeated = explanation.some(({ lower }) => lower === opposite);
    return opposite && !isRepeated ? [{ text: replaceWord(explanation, index, opposite) }] : [];
  });
}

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

/** Returns questions that ask why something happens, or what something is for. */
export function writeCauseDrafts(causes: readonly Cause[]): Draft[] {
  return causes.flatMap((cause) => {
    const { effect, explanation, kind } = cause;
    const isUse =
      kind === 'purpose' &&
      getMainVerb(effect)?.lemma === 'use' &&
      !effect.complement.some((token) => isWord(token, 'for', 'with'));
    const question = writeInvertedQuestion(isUse ? 'what' : 'why', effect, effect.complement);
    const altered = kind === 'reason' ? findReversedExplanations(cause).slice(0, 2) : [];
    const distractors = [...altered, ...findOtherExplanations(cause, causes)];
    if (
      !question ||
      isOpinion(effect.complement) ||
      explanation.length > MAX_EXPLANATION_WORD_COUNT ||
      !isSelfContained(getClauseTokens(effect)) ||
      (altered.length === 0 && distractors.length < 2)
    )
      return [];
    return {
      fact: cause,
      stem: isUse ? question.replace(/\?$/, ' for?') : question,
      answer: joinTokens(explanation),
      distractors,
      factKey: getFactKey(cause),
      form: kind,
      features: [`reversed_reasons:${altered.length}`],
    };
  });
}
