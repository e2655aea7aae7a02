import { z } from 'zod';

import type { Question } from './question';

/** The part of an approved question that a device stores. */
export const playableQuestionSchema = z.object({
  id: z.string(),
  stem: z.string(),
  options: z.array(z.string()),
  correctIndex: z.int(),
  explanation: z.string(),
  concept: z.string(),
  revision: z.int(),
  answerKeyVersion: z.int(),
  createdAt: z.number(),
});

export type PlayableQuestion = z.infer<typeof playableQuestionSchema>;

export function toPlayableQuestion(question: Question): PlayableQuestion {
  return playableQuestionSchema.parse({ ...question, createdAt: question.createdAt.getTime() });
}

/** The child's latest answer to each question, by question id. Tuples keep the stored form small. */
export const playHistorySchema = z.record(z.string(), z.tuple([z.number(), z.boolean()]));

export type PlayHistory = Record<string, [lastSeenAt: number, wasCorrect: boolean]>;
