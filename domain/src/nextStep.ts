import type { Child } from './child';
import { ROUND_LIMITS } from './limits';
import { type SubjectTotals, sumSubjectTotals } from './subject';

export interface ChildOverview {
  child: Child;
  subjects: SubjectTotals[];
  hasPairedDevice: boolean;
}

export type NextStep =
  | { type: 'addChild' }
  | { type: 'review' | 'checkFlags'; child: Child; questionCount: number }
  | { type: 'addMaterial' | 'pairDevice' | 'awaitRound' | 'viewProgress'; child: Child };

type ChildStep = Exclude<NextStep, { type: 'addChild' }>;

const STEP_PRIORITY: ChildStep['type'][] = [
  'checkFlags',
  'review',
  'pairDevice',
  'addMaterial',
  'viewProgress',
  'awaitRound',
];

/** Returns how many more approved questions a subject needs before it can be played. */
export function getUnlockShortfall(approvedCount: number): number {
  return Math.max(0, ROUND_LIMITS.minApprovedQuestionCount - approvedCount);
}

function getChildStep({ child, subjects, hasPairedDevice }: ChildOverview): ChildStep {
  const { pendingCount, flaggedCount } = sumSubjectTotals(subjects);
  const canPlay = subjects.some((subject) => getUnlockShortfall(subject.approvedCount) === 0);
  if (flaggedCount > 0) return { type: 'checkFlags', child, questionCount: flaggedCount };
  if (pendingCount > 0) return { type: 'review', child, questionCount: pendingCount };
  if (!canPlay) return { type: 'addMaterial', child };
  if (child.roundCount > 0) return { type: 'viewProgress', child };
  return { type: hasPairedDevice ? 'awaitRound' : 'pairDevice', child };
}

/** Returns the most useful action for the parent, across all of the family's children. */
export function getNextStep(overviews: readonly ChildOverview[]): NextStep {
  const [step] = overviews
    .map(getChildStep)
    .sort((left, right) => STEP_PRIORITY.indexOf(left.type) - STEP_PRIORITY.indexOf(right.type));
  return step ?? { type: 'addChild' };
}
