import americanHistory from '../data/facts/americanHistory.json';
import ancientHistory from '../data/facts/ancientHistory.json';
import animalsAndPlants from '../data/facts/animalsAndPlants.json';
import appliedScience from '../data/facts/appliedScience.json';
import arts from '../data/facts/arts.json';
import biographies from '../data/facts/biographies.json';
import biology from '../data/facts/biology.json';
import chemistry from '../data/facts/chemistry.json';
import computing from '../data/facts/computing.json';
import earlyModernHistory from '../data/facts/earlyModernHistory.json';
import earthAndSpace from '../data/facts/earthAndSpace.json';
import english from '../data/facts/english.json';
import everydayStudies from '../data/facts/everydayStudies.json';
import geography from '../data/facts/geography.json';
import historyOverview from '../data/facts/historyOverview.json';
import inventionsAndPlaces from '../data/facts/inventionsAndPlaces.json';
import maths from '../data/facts/maths.json';
import medievalHistory from '../data/facts/medievalHistory.json';
import modernHistory from '../data/facts/modernHistory.json';
import physics from '../data/facts/physics.json';
import primaryScience from '../data/facts/primaryScience.json';
import regions from '../data/facts/regions.json';
import society from '../data/facts/society.json';
import worldStudies from '../data/facts/worldStudies.json';
import type { CurriculumTopic } from './curriculumSchema';

/** Commonly taught facts, each with a question. The data is model-written; a test validates it. */
export const CURRICULUM_TOPICS: readonly CurriculumTopic[] = [
  ...americanHistory,
  ...ancientHistory,
  ...animalsAndPlants,
  ...appliedScience,
  ...arts,
  ...biographies,
  ...biology,
  ...chemistry,
  ...computing,
  ...earlyModernHistory,
  ...earthAndSpace,
  ...english,
  ...everydayStudies,
  ...geography,
  ...historyOverview,
  ...inventionsAndPlaces,
  ...maths,
  ...medievalHistory,
  ...modernHistory,
  ...physics,
  ...primaryScience,
  ...regions,
  ...society,
  ...worldStudies,
];
