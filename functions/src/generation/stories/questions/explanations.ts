import { isNoun } from '../../language/tokens';
import type { StoryEvent, StorySentence } from '../types';

const MAX_QUOTED_LENGTH = 230;

/** Quotes `sentence`, or as much of it as fits from `offset`. */
export function quoteSentence({ text }: StorySentence, offset = 0): string {
  const start = text.length > MAX_QUOTED_LENGTH ? offset : 0;
  const end =
    text.length - start > MAX_QUOTED_LENGTH
      ? text.lastIndexOf(' ', start + MAX_QUOTED_LENGTH)
      : text.length;
  const part = text.slice(start, end).replace(/[,;:–— -]+$/, '');
  return `The text says: “${start === 0 && /^\p{Lu}/u.test(part) ? '' : '…'}${part}${/[.!?]$/.test(part) ? '' : '…'}”`;
}

/** Says who the pronoun subject of `event` is, after a space. Empty for any other subject. */
export function explainPronoun(event: StoryEvent): string {
  const [pronoun, ...rest] = (event.subjectClause ?? event).subject;
  const isPronoun = pronoun?.tag === 'pronoun' && !rest.some(isNoun) && event.actor !== null;
  return isPronoun
    ? ` Here “${pronoun.lower === 'i' ? 'I' : pronoun.lower}” is ${event.actorLabel}.`
    : '';
}

/** Quotes the sentence of `event`, and says who its pronoun is. */
export function explainEvent(event: StoryEvent): string {
  const offset = (event.subject[0] ?? event.verbs[0])?.start ?? 0;
  return quoteSentence(event.sentence, offset) + explainPronoun(event);
}
