import { countShared, getContentStems, getTermKey } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import { isUsuallyCapitalized } from '../language/tagWords';
import type { Knowledge } from '../terms/keyTerms';
import type { Distractor } from './types';

/** With less in common, the fact often uses the term in another sense. */
const MIN_OVERLAP_COUNT = 2;

export interface CurriculumAlternatives {
  distractors: Distractor[];
  /** "person" when the fact asks who. */
  category?: string;
  /** How many words of the claim the fact's question and explanation use. */
  overlapCount: number;
}

/** Returns `option`, which starts with a capital, as it would stand in a sentence beside `term`. */
function toRunningForm(option: string, term: string): string {
  if (/\p{Lu}/u.test(term)) return option.replace(/^The /, 'the ');
  const noun = option.replace(/^(The|An?) /, '');
  const isName = /^.+\p{Lu}/u.test(noun) || isUsuallyCapitalized(noun);
  return isName ? noun : noun.toLowerCase();
}

/** Returns the wrong options of the curriculum fact that has `term` as its answer and is most like `claim`. */
export function findCurriculumAlternatives(
  term: string,
  claim: string,
  { curriculumFacts }: Knowledge,
): CurriculumAlternatives | undefined {
  const claimStems = getContentStems(claim);
  const [closest] = (curriculumFacts.get(getTermKey(term)) ?? [])
    .filter(({ answer }) => isPlural(answer) === isPlural(term))
    .map(({ stem, explanation, distractors }) => ({
      distractors: distractors.map((option) => ({ text: toRunningForm(option, term) })),
      category: stem.startsWith('Who ') ? 'person' : undefined,
      overlapCount: countShared(claimStems, getContentStems(`${stem} ${explanation}`)),
    }))
    .sort((first, second) => second.overlapCount - first.overlapCount);
  return closest && closest.overlapCount >= MIN_OVERLAP_COUNT ? closest : undefined;
}
