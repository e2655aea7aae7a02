import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import { splitLabel } from '../blocks/labels';
import { getTermKey } from '../language/contentWords';
import { readList, removeArticle } from '../language/phrases';
import { isNoun, joinTokens } from '../language/tokens';
import { restoreCase } from './casing';
import { isKindOf } from './semanticClass';

const MIN_GROUP_SIZE = 3;
const MAX_TERM_WORD_COUNT = 3;

/** Returns the items of each list in running text: "shale, chalk and marl". */
function findListedGroups({ sentences }: StudyText): string[][] {
  return sentences.flatMap(({ tokens }) =>
    tokens.flatMap((_, index) => {
      const items = isNoun(tokens[index - 1])
        ? []
        : readList(tokens, index).items.map(removeArticle);
      return items.length >= MIN_GROUP_SIZE ? [items.map(joinTokens)] : [];
    }),
  );
}

/** Returns the subheadings of each heading, and the labels of each section. */
function findLaidOutGroups(text: StudyText): string[][] {
  const groups = new Map<string, string[]>();
  for (const { block, role, headings } of text.passages) {
    const label =
      role === 'heading' ? block.text : role === 'glossary' ? splitLabel(block)?.text : undefined;
    const key = `${role}:${(role === 'heading' ? headings.slice(0, -1) : headings).join('>')}`;
    if (label && label.split(' ').length <= MAX_TERM_WORD_COUNT + 1) {
      groups.set(key, [
        ...(groups.get(key) ?? []),
        restoreCase(label, text).replace(/^(the|an?) /, ''),
      ]);
    }
  }
  return [...groups.values()];
}

/**
 * Returns the groups of terms that the material itself sets side by side and then discusses one by
 * one. They serve as contrast sets for topics that the lexicon lacks.
 */
export function findSiblingGroups(text: StudyText): string[][] {
  const subjectKeys = new Set(text.clauses.map(({ subject }) => getTermKey(joinTokens(subject))));
  const isDiscussed = (term: string): boolean =>
    subjectKeys.has(getTermKey(term)) && countMentions(term, text) >= 2;
  const isNested = (term: string, group: readonly string[]): boolean =>
    group.some((other) => other !== term && isKindOf(other, term));
  return [...findListedGroups(text), ...findLaidOutGroups(text)]
    .map((group) =>
      group.filter(
        (term) =>
          term.split(' ').length <= MAX_TERM_WORD_COUNT &&
          isDiscussed(term) &&
          !isNested(term, group),
      ),
    )
    .filter((group) => group.length >= MIN_GROUP_SIZE);
}
