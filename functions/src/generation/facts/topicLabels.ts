import { findTitle, toTopic } from '../analysis/headings';
import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems } from '../language/contentWords';
import { memoize } from '../language/memoize';

const MAX_SECTION_WORD_COUNT = 3;

/** Returns a function that gives the label for a heading path: "Planets" or "Planets – Mars". */
export function createLabelFinder(
  text: StudyText,
): (headings: readonly string[]) => string | undefined {
  const title = findTitle(text);
  const findTopic = memoize((heading) => toTopic(heading, text));
  return (headings) => {
    const [chapter = title, ...sections] = headings.flatMap((heading) => findTopic(heading) ?? []);
    const section = sections.at(-1);
    if (!chapter || !section || section.split(' ').length > MAX_SECTION_WORD_COUNT) return chapter;
    const repeatsChapter = countShared(getContentStems(chapter), getContentStems(section)) > 0;
    return repeatsChapter ? section : `${chapter} – ${section}`;
  };
}
