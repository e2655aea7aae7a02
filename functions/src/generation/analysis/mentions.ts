import { getTermKey } from '../language/contentWords';
import type { StudyText } from './studyText';

/** Returns how often the material uses `phrase`, in the singular or the plural. */
export function countMentions(phrase: string, text: StudyText): number {
  return text.phraseCounts.get(getTermKey(phrase)) ?? 0;
}
