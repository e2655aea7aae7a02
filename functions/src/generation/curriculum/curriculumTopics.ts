import arts from '../data/facts/arts.json';
import biology from '../data/facts/biology.json';
import chemistry from '../data/facts/chemistry.json';
import computing from '../data/facts/computing.json';
import earthAndSpace from '../data/facts/earthAndSpace.json';
import english from '../data/facts/english.json';
import geography from '../data/facts/geography.json';
import history from '../data/facts/history.json';
import maths from '../data/facts/maths.json';
import physics from '../data/facts/physics.json';
import primaryScience from '../data/facts/primaryScience.json';
import society from '../data/facts/society.json';
import type { CurriculumTopic } from './curriculumSchema';

/** Commonly taught facts, each with a question. The data is model-written; a test validates it. */
export const CURRICULUM_TOPICS: readonly CurriculumTopic[] = [
  ...arts,
  ...biology,
  ...chemistry,
  ...computing,
  ...earthAndSpace,
  ...english,
  ...geography,
  ...history,
  ...maths,
  ...physics,
  ...primaryScience,
  ...society,
];
