import { z } from 'zod';

import { getRoundScore } from './roundResult';
import { isComeback, isCorrect, type RoundState } from './roundState';

export const QUEUE_LIMITS = {
  /** No round starts once this many items wait, which keeps the queue readable on Android. */
  maxItemCount: 1000,
  /** The rules allow 20 document lookups a batch, and each write needs one. */
  batchSize: 20,
} as const;

/** A document that awaits the server's acknowledgement. Times are epoch milliseconds. */
export const queueItemSchema = z.discriminatedUnion('type', [
  z.object({
    id: z.string(),
    type: z.literal('round'),
    fields: z.object({
      subjectId: z.string(),
      startedAt: z.number(),
      endedAt: z.number().nullable(),
      score: z.int(),
      questionCount: z.int(),
      flaggedQuestionIds: z.array(z.string()),
    }),
  }),
  z.object({
    id: z.string(),
    type: z.literal('attempt'),
    fields: z.object({
      subjectId: z.string(),
      roundId: z.string(),
      questionId: z.string(),
      concept: z.string(),
      chosenIndex: z.int(),
      chosenOptionText: z.string(),
      answerKeyVersion: z.int(),
      correct: z.boolean(),
      isComeback: z.boolean(),
      reportedAt: z.number(),
    }),
  }),
]);

export type QueueItem = z.infer<typeof queueItemSchema>;

/** Returns `queue` with the latest state of `round` in place of any earlier one. */
export function enqueueRound(queue: readonly QueueItem[], round: RoundState): QueueItem[] {
  const { id, subjectId, startedAt, endedAt, flaggedQuestionIds } = round;
  const fields = {
    subjectId,
    startedAt,
    endedAt,
    score: getRoundScore(round),
    questionCount: round.plannedQuestionIds.length,
    flaggedQuestionIds,
  };
  return [...queue.filter((item) => item.id !== id), { type: 'round', id, fields }];
}

/** Returns `queue` with the answer to the last step of `round`. */
export function enqueueAttempt(
  queue: readonly QueueItem[],
  round: RoundState,
  { id, reportedAt }: { id: string; reportedAt: number },
): QueueItem[] {
  const step = round.steps.at(-1);
  if (!step || step.chosenIndex === null) {
    throw new RangeError(`The last step of round ${round.id} has no chosenIndex`);
  }
  const { question, chosenIndex } = step;
  const fields = {
    subjectId: round.subjectId,
    roundId: round.id,
    questionId: question.id,
    concept: question.concept,
    chosenIndex,
    chosenOptionText: question.options[chosenIndex] ?? '',
    answerKeyVersion: question.answerKeyVersion,
    correct: isCorrect(step),
    isComeback: isComeback(step),
    reportedAt,
  };
  return [...queue, { type: 'attempt', id, fields }];
}

export type WriteResult = 'accepted' | 'refused';

/**
 * Writes `items` in batches, and a refused batch item by item, so that a refused item blocks no
 * other. Rejects as soon as `writeBatch` does, which means that the batch's outcome is unknown.
 */
export async function sendQueueItems(
  items: readonly QueueItem[],
  writeBatch: (batch: readonly QueueItem[]) => Promise<WriteResult>,
  onAccepted: (batch: readonly QueueItem[]) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += QUEUE_LIMITS.batchSize) {
    const batch = items.slice(startIndex, startIndex + QUEUE_LIMITS.batchSize);
    if ((await writeBatch(batch)) === 'accepted') onAccepted(batch);
    else if (batch.length > 1) {
      for (const item of batch) await sendQueueItems([item], writeBatch, onAccepted);
    }
  }
}
