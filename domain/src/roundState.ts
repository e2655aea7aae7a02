import { z } from 'zod';

import { ROUND_LIMITS } from './limits';
import { type PlayableQuestion, playableQuestionSchema } from './playableQuestion';
import {
  type RoundContext,
  selectBaseQuestions,
  selectConceptQuestion,
  shuffleItems,
} from './roundSelection';

const roundStepSchema = z.object({
  /** The question as it was shown. */
  question: playableQuestionSchema,
  /** The indexes of the stored options, in display order. */
  optionOrder: z.array(z.int()),
  /** For a comeback, the id of the missed question. */
  missedQuestionId: z.string().nullable(),
  chosenIndex: z.int().nullable(),
});

export type RoundStep = z.infer<typeof roundStepSchema>;

/** A round as the device plays it. The last step is the one on screen. */
export const roundStateSchema = z.object({
  id: z.string(),
  subjectId: z.string(),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  plannedQuestionIds: z.array(z.string()),
  steps: z.array(roundStepSchema),
  flaggedQuestionIds: z.array(z.string()),
});

export type RoundState = z.infer<typeof roundStateSchema>;

export function isComeback(step: RoundStep): boolean {
  return step.missedQuestionId !== null;
}

export function isAnswered(step: RoundStep): boolean {
  return step.chosenIndex !== null;
}

export function isCorrect(step: RoundStep): boolean {
  return step.chosenIndex === step.question.correctIndex;
}

export function getBaseSteps(round: RoundState): RoundStep[] {
  return round.steps.filter((step) => !isComeback(step));
}

/** Returns the missed base steps that get a comeback. */
export function getStepsWithComeback(round: RoundState): RoundStep[] {
  return getBaseSteps(round)
    .filter((step) => isAnswered(step) && !isCorrect(step))
    .slice(0, ROUND_LIMITS.maxComebackCount);
}

function getStepsAwaitingComeback(round: RoundState): RoundStep[] {
  return getStepsWithComeback(round).filter(
    (missed) => !round.steps.some((step) => step.missedQuestionId === missed.question.id),
  );
}

function hasBaseQuestionsLeft(round: RoundState): boolean {
  return getBaseSteps(round).length < round.plannedQuestionIds.length;
}

function createStep(
  question: PlayableQuestion,
  random: () => number,
  missed?: RoundStep,
): RoundStep {
  const optionOrder = shuffleItems([...question.options.keys()], random);
  const isSameOrder =
    missed?.question.id === question.id && missed.optionOrder.join() === optionOrder.join();
  return {
    question,
    optionOrder: isSameOrder ? [...optionOrder.slice(1), ...optionOrder.slice(0, 1)] : optionOrder,
    missedQuestionId: missed?.question.id ?? null,
    chosenIndex: null,
  };
}

function findQuestion({ questions }: RoundContext, id: string): PlayableQuestion | undefined {
  return questions.find((question) => question.id === id);
}

function selectNextStep(round: RoundState, context: RoundContext): RoundStep | null {
  const shownIds = new Set(round.steps.map((step) => step.question.id));
  const unshown = {
    ...context,
    questions: context.questions.filter(({ id }) => !shownIds.has(id)),
  };

  if (hasBaseQuestionsLeft(round)) {
    // Another question replaces a planned one that the parent has withdrawn.
    const plannedId = round.plannedQuestionIds.find((id) => findQuestion(unshown, id));
    const question = plannedId ? findQuestion(unshown, plannedId) : selectBaseQuestions(unshown)[0];
    if (question) return createStep(question, context.random);
  }
  for (const missed of getStepsAwaitingComeback(round)) {
    const question =
      selectConceptQuestion(unshown, missed.question.concept) ??
      findQuestion(context, missed.question.id);
    if (question) return createStep(question, context.random, missed);
  }
  return null;
}

/** Shows the next question, or ends the round. Has no effect while a question is open. */
export function advanceRound(round: RoundState, context: RoundContext): RoundState {
  if (round.endedAt !== null || !round.steps.every(isAnswered)) return round;
  const step = selectNextStep(round, context);
  return step ? { ...round, steps: [...round.steps, step] } : { ...round, endedAt: context.now };
}

export function createRound(id: string, subjectId: string, context: RoundContext): RoundState {
  const round: RoundState = {
    id,
    subjectId,
    startedAt: context.now,
    endedAt: null,
    plannedQuestionIds: selectBaseQuestions(context).map((question) => question.id),
    steps: [],
    flaggedQuestionIds: [],
  };
  return advanceRound(round, context);
}

/** Continues an interrupted round, replacing an open question that has changed since. */
export function resumeRound(round: RoundState, context: RoundContext): RoundState {
  const steps = round.steps.filter(
    (step) =>
      isAnswered(step) ||
      findQuestion(context, step.question.id)?.revision === step.question.revision,
  );
  return advanceRound({ ...round, steps }, context);
}

/** Answers the open question, and ends the round if it was the last. Only one answer counts. */
export function answerRound(round: RoundState, chosenIndex: number, now: number): RoundState {
  const step = round.steps.at(-1);
  if (!step || isAnswered(step)) return round;
  const answered = { ...round, steps: [...round.steps.slice(0, -1), { ...step, chosenIndex }] };
  const isOver = !hasBaseQuestionsLeft(answered) && getStepsAwaitingComeback(answered).length === 0;
  return isOver ? { ...answered, endedAt: now } : answered;
}

/** Records that the child reported the question on screen. */
export function flagCurrentQuestion(round: RoundState): RoundState {
  const questionId = round.steps.at(-1)?.question.id;
  if (!questionId || round.flaggedQuestionIds.includes(questionId)) return round;
  return { ...round, flaggedQuestionIds: [...round.flaggedQuestionIds, questionId] };
}
