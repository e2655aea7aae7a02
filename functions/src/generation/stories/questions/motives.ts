import { isNoun, isWord, type Token } from '../../language/tokens';
import type { StoryEvent, StoryQuestion } from '../types';
import { getEventKey, isNegated } from './events';
import { FEELINGS } from './motiveOptions';
import { explainEvent } from './phrasing';

export function createQuestion(
  event: StoryEvent,
  question: string,
  options: Pick<StoryQuestion, 'answer' | 'distractors'>,
  confidence: number,
): StoryQuestion[] {
  if (options.distractors.length < 2) return [];
  const kind = question.startsWith('why') ? 'reason' : 'feeling';
  return [
    {
      question,
      ...options,
      explanation: explainEvent(event),
      kind,
      source: event.source,
      key: getEventKey(event),
      confidence,
    },
  ];
}

/** Returns the adjective of "was very tired" or "felt so sad". */
export function getState(event: StoryEvent): Token | undefined {
  const isLinking = ['be', 'feel', 'become', 'grow', 'get'].includes(
    event.verbs.find(({ tag }) => tag === 'verb')?.lemma ?? '',
  );
  const words = [...event.verbs.slice(1), ...event.complement].filter(
    ({ tag, lower }) =>
      tag !== 'adverb' &&
      !['so', 'sore', 'most', 'much', 'a', 'little', 'bit', 'too'].includes(lower),
  );
  const [word] = words;
  const isAdjective = word?.tag === 'adjective' || FEELINGS.flat().includes(word?.lower ?? '');
  return isLinking &&
    isAdjective &&
    !isWord(event.complement[0], 'too') &&
    !isNegated(event) &&
    !isNoun(words[1])
    ? word
    : undefined;
}
