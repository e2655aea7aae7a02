import type { Distractor } from '../distractors/types';
import type { Fact } from '../facts/types';
import type { ContrastSet } from '../lexicon/types';

/** An expository question before its options, explanation and concept are settled. */
export interface Draft {
  fact: Fact;
  stem: string;
  answer: string;
  /** Best first. There can be more than a question shows. */
  distractors: Distractor[];
  factKey: string;
  form: string;
  confidence: number;
  /** The contrast set that the question tests, if any. */
  set?: ContrastSet;
}
