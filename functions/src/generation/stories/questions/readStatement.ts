import { isComplete } from '../../language/phrases';
import { createWordSet, isNoun, isWord, type Token } from '../../language/tokens';
import { getPronounGender } from '../reading/readReferences';
import type { Story, StoryEvent } from '../types';
import { isAsserted, isPast } from './events';

const LENGTHS = { min: 6, max: 22 };
const OPENING_WORDS = createWordSet('and but so then now well , yet also');
const POINTING_WORDS = createWordSet(
  'this these those here such too again other others another same both else you your instead we us our',
);

function hasAntecedent(token: Token, before: readonly Token[], hasCharacter: boolean): boolean {
  if (getPronounGender(token)) return hasCharacter;
  if (isWord(token, 'it', 'its'))
    return before.some(
      (other) => other.tag === 'noun' && !other.isPlural && before.indexOf(other) > 2,
    );
  if (isWord(token, 'they', 'them', 'their'))
    return before.some(
      (other) => (isNoun(other) && other.isPlural === true) || isWord(other, 'and'),
    );
  if (isWord(token, 'that')) return token.tag === 'relative';
  return !POINTING_WORDS.has(token.lower);
}

/** Returns the longest stretch from `event`'s subject that stands alone, with a pronoun subject named. */
export function readStatement(event: StoryEvent, story: Story): Token[] | null {
  const { sentence, subject, actor, actorLabel, verbs } = event;
  const siblings = story.events.filter((other) => other.sentence === sentence);
  const isSupposed = /\?$|\b(?:if|dream(?:ed|t)|imagined?)\b/i.test(sentence.text);
  if (
    !/^\p{Lu}/u.test(sentence.text) ||
    isSupposed ||
    !isAsserted(event) ||
    !subject[0] ||
    (story.isPastTense && !isPast(event))
  )
    return null;
  const isNamed = actor !== null && subject.length === 1 && getPronounGender(subject[0]) !== null;
  const isOpening = siblings[0] === event && event.role === 'main';
  const start = isOpening
    ? sentence.tokens.findIndex(({ lower }) => !OPENING_WORDS.has(lower))
    : sentence.tokens.indexOf(subject[0]);
  const tokens = sentence.tokens
    .slice(start)
    .map((token): Token =>
      isNamed && token === subject[0]
        ? { ...token, tag: 'proper', text: actorLabel, lower: actorLabel }
        : token,
    );
  const hasCharacter = (token: Token): boolean =>
    actor !== null &&
    token.start > (verbs[0]?.start ?? 0) &&
    [getPronounGender(token), 'unknown'].includes(actor.gender);
  const ends = tokens.flatMap((token, index) => {
    const previous = tokens[index - 1];
    const endsClause = siblings.some(
      ({ complement }) => previous !== undefined && complement.at(-1) === previous,
    );
    const isBreak =
      isWord(token, '.', '!', ';', ':', 'and', 'but', 'when', 'until', 'till', 'while') ||
      (token.text === ',' &&
        !['noun', 'adjective', 'determiner'].includes(tokens[index + 1]?.tag ?? ''));
    return isBreak &&
      (endsClause || /^[.!;]$/.test(token.text)) &&
      token.start > (verbs.at(-1)?.start ?? 0)
      ? [index]
      : [];
  });
  const end = ends.findLast((index) => {
    const part = tokens.slice(0, index);
    const isResolved = part.every((token, position) =>
      hasAntecedent(
        token,
        part.slice(0, position),
        hasCharacter(token) && token.tag === 'determiner',
      ),
    );
    const isPlain = !part.some(({ text }) => /^[;:"“”'‘’_()–—-]/.test(text));
    return (
      index >= LENGTHS.min && index <= LENGTHS.max && isComplete(part) && isResolved && isPlain
    );
  });
  return end === undefined ? null : tokens.slice(0, end);
}
