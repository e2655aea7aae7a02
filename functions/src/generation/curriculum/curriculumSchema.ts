import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import { z } from 'zod';

const optionSchema = z.string().min(1).max(QUESTION_LIMITS.maxOptionLength);

const curriculumFactSchema = z.strictObject({
  stem: z.string().min(QUESTION_LIMITS.minStemLength).max(QUESTION_LIMITS.maxStemLength),
  answer: optionSchema,
  distractors: optionSchema.array().min(2).max(3),
  explanation: z.string().min(1).max(QUESTION_LIMITS.maxExplanationLength),
  /**
   * What a text must say to state the fact. Each item is a `|`-separated list of alternative
   * phrases, one of which must occur. The first item is the answer.
   */
  evidence: z.string().min(1).array().min(2),
});

export const curriculumTopicSchema = z.strictObject({
  concept: z.string().min(1).max(QUESTION_LIMITS.maxConceptLength),
  minSchoolYear: z.int().min(1).max(13),
  /** These must recur in the material for any of the topic's facts to apply. */
  contextWords: z.string().min(1).array().min(1),
  facts: curriculumFactSchema.array().min(1),
});

export type CurriculumFact = z.infer<typeof curriculumFactSchema>;
export type CurriculumTopic = z.infer<typeof curriculumTopicSchema>;
