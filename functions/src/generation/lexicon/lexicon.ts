import artsAndSociety from '../data/artsAndSociety.json';
import biology from '../data/biology.json';
import chemistry from '../data/chemistry.json';
import computing from '../data/computing.json';
import earthAndSpace from '../data/earthAndSpace.json';
import english from '../data/english.json';
import geography from '../data/geography.json';
import history from '../data/history.json';
import maths from '../data/maths.json';
import physics from '../data/physics.json';
import scientificEnquiry from '../data/scientificEnquiry.json';
import { contrastSetSchema } from './lexiconSchema';
import type { ContrastSet } from './types';

/** The curriculum lexicon, organised by subject and topic. The data files are model-written. */
export const CONTRAST_SETS: readonly ContrastSet[] = contrastSetSchema
  .array()
  .parse([
    ...artsAndSociety,
    ...biology,
    ...chemistry,
    ...computing,
    ...earthAndSpace,
    ...english,
    ...geography,
    ...history,
    ...maths,
    ...physics,
    ...scientificEnquiry,
  ]);
