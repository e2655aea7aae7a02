import type { Passage } from '../blocks/classifyBlocks';
import type { Token } from '../language/tokens';
import type { ContrastSet } from '../lexicon/types';
import type { Distractor } from './types';

/** A noun or name of a statement that can be the point of a question, with its wrong options. */
export interface Target {
  /** A name includes its "the"; a common noun has no article. */
  words: Token[];
  wordClass: 'noun' | 'name';
  /** Where the alternatives come from. */
  source: 'lexicon' | 'curriculum' | 'material' | 'thesaurus';
  /** Inflected like `words`, so that each can replace them in the sentence. */
  alternatives: Distractor[];
  /** The singular noun that can follow "Which", or "person". */
  category?: string;
  /** True when "What" reads better than "Which" with the category. */
  isCategoryLoose?: boolean;
  /** A sentence that says what the target is. */
  gloss?: string;
  /** True for a taught term or an uncountable noun, whose options need no article. */
  isTerm?: boolean;
  set?: ContrastSet;
  features: string[];
}

/** Where a target occurs. */
export interface TargetContext {
  passage: Passage;
  /** The words of the whole statement. */
  tokens: readonly Token[];
}
