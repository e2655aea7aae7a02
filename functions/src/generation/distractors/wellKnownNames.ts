import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems } from '../language/contentWords';
import { CONTRAST_SETS } from '../lexicon/lexicon';
import type { ContrastSet } from '../lexicon/types';
import { isMentioned } from '../terms/lexiconMatches';
import { couldBeSameName } from '../terms/names';
import { toDistractor } from './lexiconDistractors';
import type { Distractor } from './types';

const MIN_CONTEXT_WORD_COUNT = 4;

/** Returns well-known names of `kind` that the material does not mention. */
export function findWellKnownNames(answer: string, kind: string, text: StudyText): Distractor[] {
  const countContextWords = ({ contextWords }: ContrastSet): number =>
    countShared(getContentStems(contextWords.join(' ')), text.stems);
  const [set] = CONTRAST_SETS.filter(({ category, termType }) =>
    kind === 'person'
      ? termType === 'person' && !/god/.test(category)
      : category === kind && termType !== 'noun',
  )
    .filter(
      (other) =>
        (kind !== 'person' && kind !== 'people') ||
        countContextWords(other) >= MIN_CONTEXT_WORD_COUNT,
    )
    .sort((first, second) => countContextWords(second) - countContextWords(first));
  return (set?.terms ?? [])
    .filter((member) => !isMentioned(member, text) && !couldBeSameName(answer, member.term))
    .flatMap((member) =>
      set ? { ...toDistractor({ set, member }, answer, text), set: undefined } : [],
    );
}
