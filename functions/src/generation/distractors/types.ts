import type { Passage } from '../blocks/classifyBlocks';
import type { ContrastSet } from '../lexicon/types';

export interface Distractor {
  text: string;
  /** A sentence that says what the distractor really is, for the explanation. */
  contrast?: string;
  /** The contrast set that the distractor comes from, if any. */
  set?: ContrastSet;
}

/** A term that is to be the correct option. */
export interface TermQuery {
  term: string;
  /** What the stem says of the term. */
  claim: string;
  passage: Passage;
  /** True when the claim defines the term. Definitions of alternatives are alike on purpose. */
  isDefinition?: boolean;
}
