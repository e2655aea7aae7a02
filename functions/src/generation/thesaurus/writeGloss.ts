import { capitalize, getIndefiniteArticle, isPlural, toSingular } from '../language/inflection';
import type { ThesaurusEntry } from './thesaurusSchema';

/** Returns a sentence that says what `word` is, if its `entry` has a gloss. */
export function writeGloss(entry: ThesaurusEntry, word: string): string | undefined {
  const { words, gloss, isUncountable } = entry;
  const [headword = word] = words;
  if (!gloss) return undefined;
  if (/\p{Lu}/u.test(headword)) return `${capitalize(headword)}: ${gloss}.`;
  if (isPlural(headword)) return `“${capitalize(headword)}” means ${gloss}.`;
  const singular = toSingular(word);
  const subject = isUncountable ? singular : `${getIndefiniteArticle(singular)} ${singular}`;
  return `${capitalize(subject)} is ${gloss}.`;
}
