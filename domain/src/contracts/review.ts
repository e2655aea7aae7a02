import { z } from 'zod';

import { idSchema } from '../entity';
import { QUESTION_LIMITS } from '../limits';
import { questionContentSchema } from '../questionContent';
import { createTextSchema } from '../text';
import { defineCallable } from './callable';
import { materialInputSchema } from './materials';

export type ReviewErrorCode = 'question_changed' | 'excerpt_not_on_page' | 'written_limit_reached';

const citationSchema = z.object({
  sourcePage: z.int().min(1),
  sourceExcerpt: createTextSchema(1, QUESTION_LIMITS.maxExcerptLength, 'excerpt_length'),
});

/** A sentence of a material and the page that it is on. */
export type Citation = z.infer<typeof citationSchema>;

export interface MaterialSentences {
  /** In reading order. */
  citations: Citation[];
  /** How many more questions the parent can write for the material. */
  remainingCount: number;
}

export const listSentencesContract =
  defineCallable<MaterialSentences>('review-listSentences').withInput(materialInputSchema);

/** The client chooses `questionId`, so that repeating a request creates one question. */
export const writeQuestionContract = defineCallable('review-writeQuestion').withInput(
  materialInputSchema.extend({
    questionId: idSchema,
    citation: citationSchema,
    content: questionContentSchema,
  }),
);
