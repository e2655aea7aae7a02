import { ROUND_LIMITS } from './limits';
import type { PlayableQuestion, PlayHistory } from './playableQuestion';
import { getComparisonKey } from './text';

const MAX_MISSED_COUNT = 3;
const MAX_STALE_COUNT = 2;
const STALE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** What a round of one subject draws on. */
export interface RoundContext {
  questions: readonly PlayableQuestion[];
  history: PlayHistory;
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
    const knownResult = results.get(concept);
    if (knownResult !== undefined) return knownResult;
    const isMatch = conceptKeys.has(getComparisonKey(concept));
    results.set(concept, isMatch);
    return isMatch;
  };
}

interface Candidate {
  question: PlayableQuestion;
  /** A lower rank is selected first. */
  rank: number;
}

/** Returns the `count` questions of lowest rank in one pass, which is faster than sorting. */
function selectLowestRanked(candidates: readonly Candidate[], count: number): PlayableQuestion[] {
  const selected: Candidate[] = [];
  let maxRank = Infinity;
  for (const candidate of candidates) {
    if (candidate.rank >= maxRank) continue;
    const index = selected.findIndex(({ rank }) => rank > candidate.rank);
    selected.splice(index === -1 ? selected.length : index, 0, candidate);
    if (selected.length > count) selected.pop();
    maxRank = selected[count - 1]?.rank ?? Infinity;
  }
  return selected.map(({ question }) => question);
}

type CandidateGroups = Record<'unseen' | 'seen' | 'missed' | 'stale', Candidate[]>;

/** Ranks seen questions least recent first, and unseen ones newest first with ties at random. */
function groupCandidates({ questions, history, now, random }: RoundContext): CandidateGroups {
  const groups: CandidateGroups = { unseen: [], seen: [], missed: [], stale: [] };
  for (const question of questions) {
    const entry = history[question.id];
    if (!entry) {
      groups.unseen.push({ question, rank: random() - question.createdAt });
      continue;
    }
    const [lastSeenAt, wasCorrect] = entry;
    const candidate = { question, rank: lastSeenAt };
    groups.seen.push(candidate);
    if (!wasCorrect) groups.missed.push(candidate);
    else if (isStale(lastSeenAt, now)) groups.stale.push(candidate);
  }
  return groups;
}

/**
 * Returns a round's base questions in random order: some that were missed last time, some that are
 * stale, then unseen ones (needs-practice concepts, then the newest), then the least recently seen.
 */
export function selectBaseQuestions(context: RoundContext): PlayableQuestion[] {
  const { baseQuestionCount } = ROUND_LIMITS;
  const { unseen, seen, missed, stale } = groupCandidates(context);
  const needsPractice = createConceptMatcher(context.needsPracticeConcepts);
  const unseenNeedingPractice = unseen.filter(({ question }) => needsPractice(question));

  const questions = new Set([
    ...selectLowestRanked(missed, MAX_MISSED_COUNT),
    ...selectLowestRanked(stale, MAX_STALE_COUNT),
    ...selectLowestRanked(unseenNeedingPractice, baseQuestionCount),
    ...selectLowestRanked(unseen, baseQuestionCount),
    ...selectLowestRanked(seen, baseQuestionCount),
  ]);
  return shuffleItems([...questions].slice(0, baseQuestionCount), context.random);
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
  const { seen, unseen } = groupCandidates({ ...context, questions });
  return selectLowestRanked(seen.length > 0 ? seen : unseen, 1)[0];
}
