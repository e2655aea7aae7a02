import { getBaseSteps, isComeback, isCorrect, type RoundState, type RoundStep } from './roundState';
import { getComparisonKey } from './text';

export interface AnswerCounts {
  correctCount: number;
  totalCount: number;
}

export interface RoundResult {
  base: AnswerCounts;
  comebacks: AnswerCounts;
  /** The base questions by concept, most practised first. */
  concepts: (AnswerCounts & { concept: string })[];
}

function countAnswers(steps: readonly RoundStep[]): AnswerCounts {
  return { correctCount: steps.filter(isCorrect).length, totalCount: steps.length };
}

export function getRoundScore(round: RoundState): number {
  return countAnswers(getBaseSteps(round)).correctCount;
}

export function getRoundResult(round: RoundState): RoundResult {
  const baseSteps = getBaseSteps(round);
  const groups = new Map<string, { concept: string; steps: RoundStep[] }>();
  for (const step of baseSteps) {
    const { concept } = step.question;
    const group = groups.get(getComparisonKey(concept)) ?? { concept, steps: [] };
    group.steps.push(step);
    groups.set(getComparisonKey(concept), group);
  }
  return {
    base: countAnswers(baseSteps),
    comebacks: countAnswers(round.steps.filter(isComeback)),
    concepts: [...groups.values()]
      .map(({ concept, steps }) => ({ concept, ...countAnswers(steps) }))
      .sort((left, right) => right.totalCount - left.totalCount),
  };
}

export type RoundGrade = 'perfect' | 'great' | 'good' | 'effort';

export function getRoundGrade({ correctCount, totalCount }: AnswerCounts): RoundGrade {
  if (correctCount === totalCount) return 'perfect';
  if (correctCount >= totalCount * 0.75) return 'great';
  return correctCount >= totalCount * 0.5 ? 'good' : 'effort';
}
