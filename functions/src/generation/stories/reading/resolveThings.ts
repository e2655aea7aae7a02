import { findNounPhraseEnd } from '../../language/phrases';
import { isWord, type Token } from '../../language/tokens';
import type { StoryEvent } from '../types';

/**
 * Returns the complement of `event` with an opening "it" or "them" replaced by the direct object of
 * `previous`, as in "took the jar and hid it", when no other noun of that clause fits.
 */
export function resolveThing(event: StoryEvent, previous: StoryEvent | undefined): Token[] {
  const [pronoun, ...rest] = event.complement;
  const isContinued =
    previous?.actor === event.actor && event.sentence.index - previous.sentence.index <= 1;
  if (!pronoun || !isWord(pronoun, 'it', 'them') || !isContinued) return event.complement;
  const start = isWord(previous.complement[0], 'up', 'out', 'down', 'off') ? 1 : 0;
  const head = previous.complement[findNounPhraseEnd(previous.complement, start) - 1];
  const nouns = previous.complement.filter(
    ({ tag, isPlural }, index) =>
      tag === 'noun' &&
      previous.complement[index + 1]?.tag !== 'noun' &&
      Boolean(isPlural) === isWord(pronoun, 'them'),
  );
  // In "found it hard to lift" the pronoun stands for the infinitive.
  const isDummy = rest[0]?.tag === 'adjective' || rest.some((token) => isWord(token, 'that'));
  const isObject =
    previous.complement[start]?.tag === 'determiner' && previous.verbs.at(-1)?.lemma !== 'be';
  if (!head || !isObject || nouns.length !== 1 || nouns[0] !== head || isDummy)
    return event.complement;
  const article: Token = { ...pronoun, tag: 'determiner', text: 'the', lower: 'the', lemma: 'the' };
  return [article, { ...head, start: pronoun.start, end: pronoun.end }, ...rest];
}
