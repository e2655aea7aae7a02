import { ROUND_LIMITS } from './limits';
import type { PlayableQuestion, QuestionHistory } from './playableQuestion';
import { getComparisonKey } from './text';

const MAX_MISSED_COUNT = 3;
const MAX_STALE_COUNT = 2;
const STALE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** What a round of one subject draws on. */
export interface RoundContext {
  questions: readonly PlayableQuestion[];
  history: QuestionHistory;
  needsPracticeConcepts: readonly string[];
  now: number;
  /** Returns a number from 0 up to, but excluding, 1. */
  random: () => number;
}

export function shuffleItems<Item>(items: readonly Item[], random: () => number): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(random() * (index + 1));
    const item = shuffled[index] as Item;
    shuffled[index] = shuffled[otherIndex] as Item;
    shuffled[otherIndex] = item;
  }
  return shuffled;
}

export function isStale(lastSeenAt: number, now: number): boolean {
  return now - lastSeenAt >= STALE_AGE_MS;
}

/** Returns a test for whether a question has one of `concepts`. It normalises each tag once. */
function createConceptMatcher(
  concepts: readonly string[],
): (question: PlayableQuestion) => boolean {
  const conceptKeys = new Set(concepts.map(getComparisonKey));
  const results = new Map<string, boolean>();
  return ({ concept }) => {
    const isMatch = results.get(concept) ?? conceptKeys.has(getComparisonKey(concept));
    results.set(concept, isMatch);
    return isMatch;
  };
}

interface SeenQuestion {
  question: PlayableQuestion;
  lastSeenAt: number;
  wasCorrect: boolean;
}

/** Returns the seen questions, least recent first, and the unseen ones in random order. */
function partitionQuestions({ questions, history, random }: RoundContext): {
  seen: SeenQuestion[];
  unseen: PlayableQuestion[];
} {
  const seen: SeenQuestion[] = [];
  const unseen: PlayableQuestion[] = [];
  for (const question of questions) {
    const entry = history[question.id];
    if (entry) seen.push({ question, lastSeenAt: entry[0], wasCorrect: entry[1] });
    else unseen.push(question);
  }
  seen.sort((left, right) => left.lastSeenAt - right.lastSeenAt);
  return { seen, unseen: shuffleItems(unseen, random) };
}

/**
 * Returns a round's base questions in random order: some that were missed last time, some that are
 * stale, then unseen ones (needs-practice concepts, then the newest), then the least recently seen.
 */
export function selectBaseQuestions(context: RoundContext): PlayableQuestion[] {
  const { baseQuestionCount } = ROUND_LIMITS;
  const { seen, unseen } = partitionQuestions(context);
  const missed = seen.filter((item) => !item.wasCorrect);
  const stale = seen.filter((item) => item.wasCorrect && isStale(item.lastSeenAt, context.now));
  unseen.sort((left, right) => right.createdAt - left.createdAt);
  const needsPractice = createConceptMatcher(context.needsPracticeConcepts);

  const candidates = new Set([
    ...missed.slice(0, MAX_MISSED_COUNT).map((item) => item.question),
    ...stale.slice(0, MAX_STALE_COUNT).map((item) => item.question),
    ...unseen.filter(needsPractice).slice(0, baseQuestionCount),
    ...unseen.slice(0, baseQuestionCount),
    ...seen.slice(0, baseQuestionCount).map((item) => item.question),
  ]);
  return shuffleItems([...candidates].slice(0, baseQuestionCount), context.random);
}

/**
 * Returns a question on `concept`, if there is one. A seen question is preferred, because a
 * question first seen as a comeback never counts as a first attempt.
 */
export function selectConceptQuestion(
  context: RoundContext,
  concept: string,
): PlayableQuestion | undefined {
  const questions = context.questions.filter(createConceptMatcher([concept]));
  const { seen, unseen } = partitionQuestions({ ...context, questions });
  return seen[0]?.question ?? unseen[0];
}
