import type { TermOptions } from '../distractors/termDistractors';
import { countShared, getContentStems, getWordStem } from '../language/contentWords';
import { toPlural } from '../language/inflection';
import type { LexiconMatch } from '../terms/lexiconMatches';
import { isKindOf } from '../terms/semanticClass';

const PARTITIVE = /^(type|kind|part|layer|stage|chamber|form|group|class|branch|source) of /;
const MAX_CATEGORY_WORD_COUNT = 5;

export function isPersonal({ name, match }: Pick<TermOptions, 'name' | 'match'>): boolean {
  return name?.kind === 'person' || name?.kind === 'god' || match?.set.termType === 'person';
}

/** Returns whether "the <term> is a <category>" is plainly true, so that the category can be a subject. */
function isTrueCategory({ set, member }: LexiconMatch): boolean {
  const head = set.category.split(' of ')[0]?.split(' ').at(-1) ?? '';
  if (
    set.category.split(' ').length > MAX_CATEGORY_WORD_COUNT ||
    / or |\b(word|term|kingdom|level|number)\b/.test(set.category)
  )
    return false;
  return (
    PARTITIVE.test(set.category) ||
    isKindOf(member.term, head) ||
    getContentStems(`${member.term} ${member.gloss}`).has(getWordStem(head))
  );
}

/** Returns "who", "which river" or "which of these" for an answer from `options`. */
export function getQuestionWords(options: TermOptions, isPlural: boolean, claim: string): string {
  const { name, match, distractors } = options;
  if (isPersonal(options)) return 'who';
  if (name?.kind === 'people' || match?.set.category === 'people') return 'which people';
  const isOneSet = distractors
    .slice(0, 3)
    .every(({ set }) => set?.category === match?.set.category);
  const nameKind = name?.kind === 'mountain' && isPlural ? undefined : name?.kind;
  const category =
    match && !match.suffix && isOneSet && isTrueCategory(match) ? match.set.category : nameKind;

  if (
    !category ||
    countShared(getContentStems(category), getContentStems(claim)) ===
      getContentStems(category).size
  )
    return 'which of these';
  return `which ${isPlural ? toPlural(category) : category}`;
}
