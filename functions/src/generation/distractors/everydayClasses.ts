import { CONTRAST_SETS } from '../lexicon/lexicon';
import type { ContrastSet } from '../lexicon/types';
import { isMentioned } from '../terms/lexiconMatches';
import { couldBeSameName } from '../terms/names';
import { toDistractor } from './lexiconDistractors';
import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems, getTermKey } from '../language/contentWords';
import { isPlural, toPlural } from '../language/inflection';
import { shuffleSeeded } from '../language/seededRandom';
import { isKindOf } from '../terms/semanticClass';
import type { Distractor } from './types';

/** Everyday alternatives that no curriculum teaches as a set, with the verbs that select them. */
interface EverydayClass {
  /** Matches the verb's lemma and the preposition, if any: "make from". */
  frame: RegExp;
  questionWords: string;
  /** Members that can be distractors. */
  members: string;
  /** Members that can only be the answer, because they overlap with others or are too often true. */
  answerOnly?: string;
}

export interface EverydayOptions {
  questionWords: string;
  distractors: Distractor[];
}

const MIN_CONTEXT_WORD_COUNT = 4;
const MADE_OF = /^(make|build|construct|carve|weave|craft) (of|from|out of|with)$|^write on$/;
const EVERYDAY_CLASSES: EverydayClass[] = [
  {
    frame: MADE_OF,
    questionWords: 'what',
    members: 'silk, cotton, nylon, velvet, linen',
    answerOnly: 'wool, leather, fur, flax, animal skin',
  },
  {
    frame: MADE_OF,
    questionWords: 'what',
    members: 'marble, concrete, glass, brick, bamboo, steel',
    answerOnly:
      'wood, timber, stone, clay, mud, mud brick, limestone, granite, straw, reed, papyrus, bone, wattle and daub',
  },
  {
    frame: MADE_OF,
    questionWords: 'which metal',
    members: 'gold, silver, lead, aluminium',
    answerOnly: 'iron, copper, bronze, tin',
  },
  {
    frame: /^(grow|farm|plant|cultivate|harvest)$/,
    questionWords: 'which crop',
    members: 'rice, tea, coffee, sugar cane, bananas, oats',
    answerOnly:
      'wheat, barley, maize, corn, potato, cotton, flax, bean, squash, rye, millet, olive, grape, tobacco',
  },
  {
    frame: /^(raise|keep|herd|ride|use|domesticate|breed)$/,
    questionWords: 'which animal',
    members: 'camel, elephant, reindeer, yak, llama',
    answerOnly: 'horse, ox, donkey, sheep, goat, pig, cattle, cow, alpaca, chicken, dog',
  },
  {
    frame: /^eat$|^(feed|prey) on$/,
    questionWords: 'what',
    members: 'bamboo, nectar, seaweed, acorns, tree bark',
    answerOnly:
      'fish, krill, squid, insect, grass, meat, seal, worm, plankton, leaf, fruit, seed, ant',
  },
  {
    frame: /^(live|find|nest|grow) in$/,
    questionWords: 'where',
    members: 'desert, rainforest, cave, swamp, grassland',
    answerOnly: 'ocean, sea, forest, woodland, river, pond, burrow, mountain, savannah',
  },
  {
    frame: /^(be|become)$|^(work|train) as$/,
    questionWords: 'what',
    members: 'sailor, miner, lawyer, baker, merchant',
    answerOnly: 'farmer, nurse, soldier, teacher, doctor, hunter, weaver, trader, fisherman',
  },
  {
    frame: /^measure in$/,
    questionWords: 'which unit',
    members: 'volts, grams, bytes, litres, newtons, watts',
    answerOnly: 'hertz, joule, decibel, amp, ohm, pascal, kilogram, calorie',
  },
  {
    frame: /^speak$|^write in$/,
    questionWords: 'which language',
    members: 'Russian, Japanese, Portuguese, Arabic, Dutch',
    answerOnly: 'Latin, Greek, English, French, Spanish, German, Italian',
  },
  {
    frame: /^(flow|sail|march|migrate|travel|blow|point)$/,
    questionWords: 'in which direction',
    members: 'north, south, east, west',
  },
  { frame: /^(rise|set) in$/, questionWords: 'where', members: 'north, south, east, west' },
  {
    frame: / (in|during)$/,
    questionWords: 'in which season',
    members: 'spring, summer, autumn, winter',
  },
  {
    frame: /^(be|turn|appear)$/,
    questionWords: 'what colour',
    members: 'red, blue, green, yellow, black, white',
  },
];

/** Stand-ins for named places, for when the material names too few of the same kind. */
const NAMES_BY_KIND: Record<string, string> = {
  country:
    'France, Spain, Italy, Japan, Canada, Brazil, India, Norway, Kenya, Mexico, Poland, Australia',
};

function selectUnmentioned(members: string, answer: string, text: StudyText): string[] {
  const pool = members.split(', ').filter((member) => getTermKey(member) !== getTermKey(answer));
  const isClosedSet = /^(north|spring)/.test(members);
  const unmentioned = pool.filter((member) => isClosedSet || countMentions(member, text) === 0);
  return shuffleSeeded(
    unmentioned.filter((member) => !isKindOf(member, answer)),
    answer,
  );
}

/** Returns the options for `answer` in the verb `frame`, or null if no everyday class fits. */
export function findEverydayOptions(
  answer: string,
  frame: string,
  text: StudyText,
): EverydayOptions | null {
  const everydayClass = EVERYDAY_CLASSES.find(
    ({ frame: pattern, members, answerOnly }) =>
      pattern.test(frame) &&
      `${members}, ${answerOnly}`
        .split(', ')
        .some((member) => getTermKey(member) === getTermKey(answer)),
  );
  if (!everydayClass) return null;
  const { questionWords, members } = everydayClass;
  const isCountable = /^(camel|desert|sailor)/.test(members);
  const needsPlural = isCountable && (isPlural(answer) || /^(sheep|cattle)$/.test(answer));
  return {
    questionWords: needsPlural ? questionWords.replace('animal', 'animals') : questionWords,
    distractors: selectUnmentioned(members, answer, text).map((member) => ({
      text: needsPlural && member !== 'reindeer' ? toPlural(member) : member,
    })),
  };
}

/** Returns well-known names of `kind` that the material does not mention. */
export function findWellKnownNames(answer: string, kind: string, text: StudyText): Distractor[] {
  const members = NAMES_BY_KIND[kind];
  if (members) return selectUnmentioned(members, answer, text).map((name) => ({ text: name }));
  const countContextWords = ({ contextWords }: ContrastSet): number =>
    countShared(getContentStems(contextWords.join(' ')), text.stems);
  const [set] = CONTRAST_SETS.filter(({ category, termType }) =>
    kind === 'person'
      ? termType === 'person' && !/god/.test(category)
      : category === kind && termType !== 'noun',
  )
    .filter(
      (other) =>
        (kind !== 'person' && kind !== 'people') ||
        countContextWords(other) >= MIN_CONTEXT_WORD_COUNT,
    )
    .sort((first, second) => countContextWords(second) - countContextWords(first));
  return (set?.terms ?? [])
    .filter((member) => !isMentioned(member, text) && !couldBeSameName(answer, member.term))
    .flatMap((member) =>
      set ? { ...toDistractor({ set, member }, answer, text), set: undefined } : [],
    );
}
