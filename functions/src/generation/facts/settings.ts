import { type Clause, getClauseTokens, joinSpans, writeStatement } from '../analysis/clauses';
import { findTitle, toTopic } from '../analysis/headings';
import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems } from '../language/contentWords';
import { memoize } from '../language/memoize';
import { isSelfContained } from '../language/selfContainment';
import { isWord, joinTokens, type Token } from '../language/tokens';
import { findVagueReferences, needsTopic } from './references';
import type { Fact } from './types';

/** One way to make a clause clear to a reader who has not seen the page. */
export type Framing = Pick<Fact, 'setting' | 'source'>;

const MAX_SETTING_LENGTH = 130;
const MAX_SECTION_WORD_COUNT = 3;

/** Returns a function that gives a label for a heading path: "Planets" or "Planets – Mars". */
function createLabelFinder(text: StudyText): (headings: readonly string[]) => string {
  const title = findTitle(text);
  const findTopic = memoize((heading) => toTopic(heading, text));
  return (headings) => {
    const [chapter = title, ...sections] = headings.flatMap((heading) => findTopic(heading) ?? []);
    const section = sections.at(-1);
    if (!chapter || !section || section.split(' ').length > MAX_SECTION_WORD_COUNT)
      return chapter ?? '';
    const repeatsChapter = countShared(getContentStems(chapter), getContentStems(section)) > 0;
    return repeatsChapter ? section : `${chapter} – ${section}`;
  };
}

/** Returns whether `clause` makes sense straight after `context`, which "this" may then point to. */
function followsFrom(clause: Clause, context: readonly Token[], text: StudyText): boolean {
  const tokens = getClauseTokens(clause);
  const withoutPointers = tokens.filter((token) => !isWord(token, 'this', 'these'));
  const lemmas = new Set(context.map(({ lemma }) => lemma));
  const isLinked =
    !isSelfContained(tokens) ||
    findVagueReferences(clause, text).some((phrase) => lemmas.has(phrase.at(-1)?.lemma ?? ''));
  return isLinked && isSelfContained(withoutPointers, context);
}

function frameWithPreviousClause(clause: Clause, text: StudyText): Framing[] {
  const { previous } = clause;
  if (!previous || clause.isResolved || clause.isDerived) return [];
  const context = getClauseTokens(previous);
  const source = joinSpans(previous.source, clause.source);
  const isClear =
    isSelfContained(context) &&
    joinTokens(context).length <= MAX_SETTING_LENGTH &&
    !needsTopic(previous, text);
  return source && isClear && followsFrom(clause, context, text)
    ? [{ source, setting: { kind: 'sentence', text: writeStatement(previous) } }]
    : [];
}

/**
 * Returns a function that gives the ways to frame a clause: by itself, after the material's topic,
 * or after the clause before it. It gives none for a clause that nothing makes clear.
 */
export function createFramingFinder(text: StudyText): (clause: Clause) => Framing[] {
  const findLabel = createLabelFinder(text);
  return (clause) => {
    const { source, sentence } = clause;
    if (!isSelfContained(getClauseTokens(clause))) return frameWithPreviousClause(clause, text);
    if (!needsTopic(clause, text)) return [{ source }];
    const label = findLabel(sentence.passage.headings);
    return [
      ...frameWithPreviousClause(clause, text),
      label ? { source, setting: { kind: 'topic', text: `${label}:` } } : { source },
    ];
  };
}
