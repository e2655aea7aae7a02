import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import type { ExtractedPage } from '../../extraction/types';
import { getContentStems } from '../language/contentWords';
import { capitalize } from '../language/inflection';
import { tagWords } from '../language/tagWords';
import { isNoun, joinTokens, type Token } from '../language/tokens';
import type { Article } from './types';

const DEFAULT_TOPIC = 'Reading comprehension';

/** Returns the runs of two or more adjectives and nouns that end in a noun. */
function listCompounds(tokens: readonly Token[]): string[] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (isNoun(token) || token.tag === 'adjective') runs.at(-1)?.push(token);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1 && isNoun(run.at(-1))).map((run) => joinTokens(run));
}

/** Returns the phrase of the headline, or else of the first sentence, whose words recur most. */
export function findArticleTopic(
  pages: readonly ExtractedPage[],
  { sentences, stemCounts }: Article,
): string {
  const [opening] = pages[0]?.blocks ?? [];
  const headlinePhrases = opening?.type === 'heading' ? listCompounds(tagWords(opening.text)) : [];
  const phrases =
    headlinePhrases.length > 0 ? headlinePhrases : listCompounds(sentences[0]?.tokens ?? []);
  const countUses = (phrase: string): number =>
    [...getContentStems(phrase)].reduce((sum, stem) => sum + (stemCounts.get(stem) ?? 0), 0);
  const [topic] = phrases
    .filter(({ length }) => length <= QUESTION_LIMITS.maxConceptLength)
    .sort((first, second) => countUses(second) - countUses(first));
  return topic ? capitalize(topic) : DEFAULT_TOPIC;
}
