import names from '../data/thesaurus/names.json';
import nouns from '../data/thesaurus/nouns.json';
import { countShared, getContentStems, getTermKey } from '../language/contentWords';
import { memoize } from '../language/memoize';
import type { ThesaurusEntry } from './thesaurusSchema';

/** Everyday nouns and names, each with alternatives. The data is model-written; a test validates it. */
export const THESAURUS = {
  noun: nouns,
  name: names,
} satisfies Record<string, ThesaurusEntry[]>;

export type ThesaurusSection = keyof typeof THESAURUS;

const getSectionIndex = memoize((section) => {
  const index = new Map<string, ThesaurusEntry[]>();
  for (const entry of THESAURUS[section as ThesaurusSection]) {
    for (const key of new Set(entry.words.map(getTermKey))) {
      index.set(key, [...(index.get(key) ?? []), entry]);
    }
  }
  return index;
});

/** Returns the entries for `phrase`, in the singular or the plural: one for each of its senses. */
function getThesaurusEntries(phrase: string, section: ThesaurusSection): ThesaurusEntry[] {
  return getSectionIndex(section).get(getTermKey(phrase)) ?? [];
}

/** Returns the entry for the sense of `phrase` that `contextStems` show, if they show one. */
export function findThesaurusEntry(
  phrase: string,
  section: ThesaurusSection,
  contextStems: ReadonlySet<string>,
): ThesaurusEntry | undefined {
  const [best, runnerUp] = getThesaurusEntries(phrase, section)
    .map((entry) => ({
      entry,
      // An entry without cue words is the usual sense, which one cue of another sense outweighs.
      score: entry.cueWords
        ? countShared(getContentStems(entry.cueWords.join(' ')), contextStems)
        : 0.5,
    }))
    .sort((first, second) => second.score - first.score);
  const isTied = best?.entry.cueWords && best.score === runnerUp?.score;
  return best && best.score > 0 && !isTied ? best.entry : undefined;
}
