import type { CurriculumTopic } from './curriculumSchema';
import { createSearchableText, findPhrase, splitPlainWords } from './phraseSearch';

const MIN_CONTEXT_OCCURRENCE_COUNT = 2;

/** Returns those of `topics` whose context words recur in `materialText`. */
export function selectMaterialTopics(
  materialText: string,
  topics: readonly CurriculumTopic[],
): CurriculumTopic[] {
  const material = createSearchableText(materialText);
  return topics.filter(
    ({ contextWords }) =>
      contextWords.flatMap((word) => findPhrase(material, splitPlainWords(word))).length >=
      MIN_CONTEXT_OCCURRENCE_COUNT,
  );
}
