import { z } from 'zod';

const textSchema = z.string().min(1);

export const thesaurusEntrySchema = z.strictObject({
  /** Uninflected: the British spelling first, then other spellings and short forms. */
  words: textSchema.array().min(1),
  /** The kind of thing: "crop", "river", "person". */
  category: textSchema.optional(),
  /** Words that fit the same slot in a sentence and make the sentence false. */
  alternatives: textSchema.array().min(2),
  /** Completes "<Word> is …". */
  gloss: textSchema.optional(),
  /** Present when the word has several common senses; a text that uses this one has some of these. */
  cueWords: textSchema.array().min(1).optional(),
  isUncountable: z.boolean().optional(),
});

export type ThesaurusEntry = z.infer<typeof thesaurusEntrySchema>;
