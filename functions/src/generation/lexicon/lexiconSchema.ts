import { z } from 'zod';

const textSchema = z.string().min(1);

export const lexiconTermSchema = z.strictObject({
  /** British spelling; singular and lower case unless it is a proper noun or an abbreviation. */
  term: textSchema,
  /** Present on a countable noun. A term without it is uncountable, proper or not a noun. */
  plural: textSchema.optional(),
  /** American spellings, true synonyms and abbreviations. */
  variants: z.array(textSchema).optional(),
  /** Related word forms that would reveal the term in a stem: "evaporate", "evaporates". */
  inflections: z.array(textSchema).optional(),
  /** True when the term takes "the" in a sentence: "the nucleus", "the Pacific Ocean". */
  takesDefiniteArticle: z.boolean().optional(),
  /** Completes "<Term> is …" (a verb: "To <term> is …") and fits no other member of the set. */
  gloss: textSchema,
});

export const contrastSetSchema = z.strictObject({
  /** Unique across the lexicon, kebab-case. */
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  /** The concept tag that a parent sees: "Changes of state". Related sets can share one. */
  concept: textSchema,
  /** The curriculum topic that groups several sets: "States of matter". */
  topic: textSchema,
  /** Completes "Which <category> …?": "change of state". */
  category: textSchema,
  termType: z.enum(['noun', 'adjective', 'verb', 'person', 'location', 'proper_noun']),
  /** The earliest school year (1 to 13) that usually teaches the set. */
  minSchoolYear: z.int().min(1).max(13),
  /** True for common words, which a text must be explaining before they count as terms. */
  isEveryday: z.boolean().optional(),
  /** True when a thing can belong to only one member: granite is one type of rock. */
  isClassification: z.boolean().optional(),
  /** Lower-case words that show that a text uses the terms in this set's sense. */
  contextWords: z.array(textSchema),
  /** Predicates that hold for every member, so cannot identify one: "is a physical change". */
  sharedProperties: z.array(textSchema),
  terms: z.array(lexiconTermSchema),
});
