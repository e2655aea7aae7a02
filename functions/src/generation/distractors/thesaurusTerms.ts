import { getContentStems } from '../language/contentWords';
import { isPlural, toPlural } from '../language/inflection';
import { findThesaurusEntry } from '../thesaurus/thesaurus';
import type { ThesaurusEntry } from '../thesaurus/thesaurusSchema';
import { writeGloss } from '../thesaurus/writeGloss';
import type { Distractor } from './types';

/** The meaning of another term, as a wrong option. */
export interface WrongMeaning extends Distractor {
  term: string;
}

/** Returns the alternatives to a defined term, each with its own entry if it has one. */
function findAlternatives(
  term: string,
  meaning: string,
): { word: string; entry?: ThesaurusEntry }[] {
  const stems = getContentStems(meaning);
  return (findThesaurusEntry(term, 'noun', stems)?.alternatives ?? []).map((word) => ({
    word,
    entry: findThesaurusEntry(word, 'noun', stems),
  }));
}

/** Returns wrong terms for the `meaning` of `term`. */
export function findThesaurusTerms(term: string, meaning: string): Distractor[] {
  return findAlternatives(term, meaning).map(({ word, entry }) => ({
    text: isPlural(term) && !isPlural(word) ? toPlural(word) : word,
    contrast: entry && writeGloss(entry, word),
  }));
}

/** Returns wrong meanings for `term`: the glosses of its alternatives. */
export function findThesaurusMeanings(term: string, meaning: string): WrongMeaning[] {
  return findAlternatives(term, meaning).flatMap(({ word, entry }) =>
    entry?.gloss ? { term: word, text: entry.gloss, contrast: writeGloss(entry, word) } : [],
  );
}
