import { z } from 'zod';

import { QUESTION_LIMITS } from './limits';
import type { QuestionContent } from './question';
import { createTextSchema, getComparisonKey } from './text';

const { minStemLength, maxStemLength, minOptionCount, maxOptionCount } = QUESTION_LIMITS;
const { maxOptionLength, maxExplanationLength, maxConceptLength } = QUESTION_LIMITS;

const optionsSchema = z
  .array(createTextSchema(1, maxOptionLength, 'option_length'))
  .min(minOptionCount, 'option_count')
  .max(maxOptionCount, 'option_count')
  .superRefine((options, context) => {
    const keys = options.map(getComparisonKey);
    keys.forEach((key, index) => {
      if (key === '' || keys.indexOf(key) === index) return;
      context.addIssue({ code: 'custom', path: [index], message: 'option_duplicate' });
    });
  });

/** `correctIndex` is -1 in a form while no option is marked as correct. */
export const questionContentSchema = z
  .object({
    stem: createTextSchema(minStemLength, maxStemLength, 'stem_length'),
    options: optionsSchema,
    correctIndex: z.int(),
    explanation: createTextSchema(0, maxExplanationLength, 'explanation_length'),
    concept: createTextSchema(1, maxConceptLength, 'concept_length'),
  })
  .refine(({ options, correctIndex }) => options[correctIndex] !== undefined, {
    path: ['correctIndex'],
    error: 'correct_option_required',
  }) satisfies z.ZodType<QuestionContent>;

export const rejectReasonSchema = createTextSchema(
  0,
  QUESTION_LIMITS.maxRejectReasonLength,
  'reject_reason_length',
);

type AnswerKey = Pick<QuestionContent, 'options' | 'correctIndex'>;

export function getCorrectOption({ options, correctIndex }: AnswerKey): string {
  return options[correctIndex] ?? '';
}

/** Whether the correct answer's text differs, ignoring its index, case and spacing. */
export function hasAnswerKeyChanged(previous: AnswerKey, next: AnswerKey): boolean {
  return getComparisonKey(getCorrectOption(previous)) !== getComparisonKey(getCorrectOption(next));
}

/** Returns the options without the one at `index`. Removing the correct one leaves none marked. */
export function removeOption({ options, correctIndex }: AnswerKey, index: number): AnswerKey {
  const remainingOptions = options.filter((_option, optionIndex) => optionIndex !== index);
  if (index === correctIndex) return { options: remainingOptions, correctIndex: -1 };
  return { options: remainingOptions, correctIndex: correctIndex - Number(index < correctIndex) };
}

/** Whether every field that a parent can edit is exactly the same. */
export function hasSameContent(left: QuestionContent, right: QuestionContent): boolean {
  const serializeContent = (content: QuestionContent): string => {
    const { stem, options, correctIndex, explanation, concept } = content;
    return JSON.stringify([stem, options, correctIndex, explanation, concept]);
  };
  return serializeContent(left) === serializeContent(right);
}
