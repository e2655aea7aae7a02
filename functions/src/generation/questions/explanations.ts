import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import type { Sentence } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import type { Distractor } from '../distractors/types';
import type { Fact } from '../facts/types';
import { countShared } from '../language/contentWords';
import { capitalize } from '../language/inflection';
import { removeAsides } from '../language/parseClauses';
import { isSelfContained } from '../language/selfContainment';
import { isWord, joinTokens, trimPunctuation } from '../language/tokens';
import { isSuitable } from '../selection/suitability';
import type { Draft } from './draft';

const MAX_CONTEXT_LENGTH = 200;

function writeSentence({ tokens }: Sentence): string {
  return `${capitalize(joinTokens(trimPunctuation(removeAsides(tokens))))}.`;
}

/** Returns the fact's whole sentence with the next one, if that goes on about the same thing. */
function findContext({ passage, source }: Fact, { sentences }: StudyText): string | null {
  const index = sentences.findIndex(
    (other) =>
      other.passage === passage &&
      other.source.start === source.start &&
      other.source.end === source.end,
  );
  const [sentence, next] = [sentences[index], sentences[index + 1]];
  if (
    !sentence ||
    next?.passage !== passage ||
    !next.isStatement ||
    next.text.length > MAX_CONTEXT_LENGTH
  )
    return null;
  const isLinked =
    countShared(sentence.stems, next.stems) > 0 ||
    isWord(next.tokens[0], 'it', 'they', 'he', 'she');
  const isClear =
    isSelfContained(sentence.tokens) &&
    isSelfContained(next.tokens, sentence.tokens) &&
    sentence.tokens[0]?.tag !== 'conjunction';
  return isLinked && isClear ? `${writeSentence(sentence)} ${writeSentence(next)}` : null;
}

/**
 * Returns the fact followed by what the likeliest mistake really is. Where no distractor has a
 * meaning of its own, the material's next sentence or the draft's memory aid follows instead.
 */
export function writeExplanation(
  { fact, memoryAid }: Draft,
  distractors: readonly Distractor[],
  text: StudyText,
): string {
  const contrasts = distractors
    .flatMap(({ contrast }) => contrast ?? [])
    .filter((contrast) => isSuitable(contrast) && contrast !== fact.statement);
  const explanations = [
    ...contrasts.map((contrast) => `${fact.statement} ${contrast}`),
    findContext(fact, text),
    memoryAid && `${fact.statement} ${memoryAid}`,
  ];
  return (
    explanations.find(
      (explanation) => explanation && explanation.length <= QUESTION_LIMITS.maxExplanationLength,
    ) ?? fact.statement
  );
}
