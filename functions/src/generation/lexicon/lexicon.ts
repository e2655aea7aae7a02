import biology from '../data/biology.json';
import history from '../data/history.json';
import scientificEnquiry from '../data/scientificEnquiry.json';
import { contrastSetSchema } from './lexiconSchema';
import type { ContrastSet } from './types';

/** The curriculum lexicon, organised by subject and topic. The data files are model-written. */
export const CONTRAST_SETS: readonly ContrastSet[] = contrastSetSchema
  .array()
  .parse([...biology, ...history, ...scientificEnquiry]);
