import { findNounPhraseEnd } from '../../language/phrases';
import { isWord, type Token } from '../../language/tokens';
import type { Referent, StoryEvent } from '../types';

/**
 * Returns the direct object of `previous` as the referent of `pronoun`, as in "took the jar and hid
 * it", when no other noun of that clause fits.
 */
export function resolveInanimate(
  pronoun: Token,
  event: StoryEvent,
  previous: StoryEvent | undefined,
): Referent | null {
  const [first, ...rest] = event.complement;
  const isContinued =
    previous?.actor === event.actor && event.sentence.index - previous.sentence.index <= 1;
  if (pronoun !== first || !isContinued || previous.verbs.at(-1)?.lemma === 'be') return null;
  const { complement } = previous;
  const start = isWord(complement[0], 'up', 'out', 'down', 'off') ? 1 : 0;
  const head = complement[findNounPhraseEnd(complement, start) - 1];
  const nouns = complement.filter(
    ({ tag, isPlural }, index) =>
      tag === 'noun' &&
      complement[index + 1]?.tag !== 'noun' &&
      Boolean(isPlural) === isWord(pronoun, 'them'),
  );
  // In "found it hard to lift" the pronoun stands for the infinitive.
  const isDummy = rest[0]?.tag === 'adjective' || rest.some((token) => isWord(token, 'that'));
  const isOnlyObject =
    !complement.some((token) => token.lower === pronoun.lower) &&
    complement[start]?.tag === 'determiner' &&
    nouns.length === 1 &&
    nouns[0] === head;
  return head && isOnlyObject && !isDummy
    ? { character: null, label: `the ${head.text}`, namingSentence: previous.sentence }
    : null;
}
