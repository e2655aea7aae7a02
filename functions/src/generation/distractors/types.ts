import type { ContrastSet } from '../lexicon/types';

export interface Distractor {
  text: string;
  /** A sentence that says what the distractor really is, for the explanation. */
  contrast?: string;
  /** The contrast set that the distractor comes from, if any. */
  set?: ContrastSet;
}
