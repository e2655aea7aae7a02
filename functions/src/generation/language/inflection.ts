import { IRREGULAR_VERBS } from './irregularVerbs';
import { memoize } from './memoize';
import { getFrequency, type PartOfSpeech } from './wordNet';

export type VerbForm = 'base' | 'third_person' | 'past' | 'participle' | 'gerund';

export interface VerbReading {
  lemma: string;
  form: VerbForm;
}

const IRREGULAR_PLURALS = new Map(
  Object.entries({
    child: 'children',
    foot: 'feet',
    goose: 'geese',
    louse: 'lice',
    man: 'men',
    mouse: 'mice',
    ox: 'oxen',
    person: 'people',
    tooth: 'teeth',
    woman: 'women',
    alga: 'algae',
    antenna: 'antennae',
    larva: 'larvae',
    vertebra: 'vertebrae',
    alveolus: 'alveoli',
    bronchus: 'bronchi',
    cactus: 'cacti',
    fungus: 'fungi',
    nucleus: 'nuclei',
    radius: 'radii',
    stimulus: 'stimuli',
    villus: 'villi',
    atrium: 'atria',
    bacterium: 'bacteria',
    mitochondrion: 'mitochondria',
    stoma: 'stomata',
    axis: 'axes',
    oasis: 'oases',
    vertex: 'vertices',
    hero: 'heroes',
    potato: 'potatoes',
    tomato: 'tomatoes',
    volcano: 'volcanoes',
  }),
);
const IRREGULAR_SINGULARS = new Map([...IRREGULAR_PLURALS].map(([one, many]) => [many, one]));

type SuffixRule = [suffix: RegExp, replacement: string];

const S_RULES: SuffixRule[] = [
  [/(?<!s)s$/, ''],
  [/(?<=[sxzo]|[cs]h)es$/, ''],
  [/ies$/, 'y'],
];
const NOUN_RULES: SuffixRule[] = [...S_RULES, [/ves$/, 'f'], [/ves$/, 'fe'], [/men$/, 'man']];
const PAST_RULES: SuffixRule[] = [
  [/ed$/, 'e'],
  [/ed$/, ''],
  [/ied$/, 'y'],
  [/(.)\1ed$/, '$1'],
];
const GERUND_RULES: SuffixRule[] = [
  [/ing$/, 'e'],
  [/ing$/, ''],
  [/ying$/, 'ie'],
  [/(.)\1ing$/, '$1'],
];
const ADJECTIVE_RULES: SuffixRule[] = [
  [/e(r|st)$/, ''],
  [/e(r|st)$/, 'e'],
  [/ie(r|st)$/, 'y'],
  [/(.)\1e(r|st)$/, '$1'],
];

/** Returns the most frequent dictionary word that one of `rules` derives from `word`. */
function findLemma(word: string, rules: SuffixRule[], partOfSpeech: PartOfSpeech): string | null {
  const lemmas = rules
    .filter(([suffix]) => suffix.test(word))
    .map(([suffix, replacement]) => word.replace(suffix, replacement))
    .filter((lemma) => lemma.length > 1 && getFrequency(lemma, partOfSpeech) > 0)
    .sort(
      (first, second) => getFrequency(second, partOfSpeech) - getFrequency(first, partOfSpeech),
    );
  return lemmas[0] ?? null;
}

/** Returns each way to read the lower-case `word` as a verb. */
export const getVerbReadings = memoize((word): VerbReading[] => {
  const readings: VerbReading[] = [];
  const addReading = (lemma: string | null, form: VerbForm): void => {
    if (lemma) readings.push({ lemma, form });
  };
  for (const verb of IRREGULAR_VERBS) {
    if (verb.past === word) addReading(verb.base, 'past');
    if (verb.participle === word) addReading(verb.base, 'participle');
  }
  if (readings.length === 0 && !(word.endsWith('eed') && getFrequency(word, 'verb') > 0)) {
    addReading(findLemma(word, PAST_RULES, 'verb'), 'past');
    addReading(findLemma(word, PAST_RULES, 'verb'), 'participle');
  }
  addReading(word === 'has' ? 'have' : findLemma(word, S_RULES, 'verb'), 'third_person');
  if (getFrequency(word, 'verb') > 0) addReading(word, 'base');
  else addReading(findLemma(word, GERUND_RULES, 'verb'), 'gerund');
  return readings;
});

/** Returns the third-person singular of the verb `lemma`: "carry" gives "carries". */
export function toThirdPerson(lemma: string): string {
  if (lemma === 'have') return 'has';
  if (/[^aeiou]y$/.test(lemma)) return `${lemma.slice(0, -1)}ies`;
  return /([sxzo]|[cs]h)$/.test(lemma) ? `${lemma}es` : `${lemma}s`;
}

/** Returns `word` ready for a suffix that starts with a vowel: "stop" gives "stopp". */
function toSuffixBase(word: string): string {
  const doublesConsonant = /^(qu|[^aeiou])*[aeiou][^aeiouwxy]$|[^aeiou][eo]l$|(mit|fer|gin)$/;
  const isUnstressed = /(limit|[fi]fer)$/.test(word);
  return doublesConsonant.test(word) && !isUnstressed ? word + word.slice(-1) : word;
}

function toRegularPast(verb: string): string {
  return `${toSuffixBase(verb)
    .replace(/e$/, '')
    .replace(/(?<=[^aeiou])y$/, 'i')}ed`;
}

/** Returns `form` of the verb `lemma`, which may have a particle: "give up" gives "gave up". */
export function inflectVerb(lemma: string, form: VerbForm): string {
  return lemma.replace(/^\S+/, (verb) => {
    if (form === 'base') return verb;
    if (form === 'third_person') return toThirdPerson(verb);
    if (form === 'gerund')
      return `${toSuffixBase(verb)
        .replace(/ie$/, 'y')
        .replace(/(?<!e)e$/, '')}ing`;
    return IRREGULAR_VERBS.find(({ base }) => base === verb)?.[form] ?? toRegularPast(verb);
  });
}

/** Returns the positive degree of a comparative or superlative, or null for another word. */
export function findAdjectiveLemma(word: string): string | null {
  return findLemma(word, ADJECTIVE_RULES, 'adjective');
}

const singularizeWord = memoize((word): string => {
  const irregular = IRREGULAR_SINGULARS.get(word);
  if (irregular) return irregular;
  if (/(ss|us|is|physics|matics|politics|species|series|news|^gas|^lens)$/.test(word)) return word;
  const lemma = findLemma(word, NOUN_RULES, 'noun');
  if (lemma) return lemma;
  return getFrequency(word, 'noun') > 0 ? word : word.replace(/(?<=\p{L}{3})s$/u, '');
});

function inflectLastWord(phrase: string, inflect: (word: string) => string): string {
  return phrase.replace(/\p{L}+(?= of |$)/u, (word) => {
    const inflected = inflect(word.toLowerCase());
    return word.charAt(0) + inflected.slice(1);
  });
}

/** Returns the noun phrase `phrase` with its head in the singular. */
export const toSingular = memoize((phrase): string =>
  isPlural(phrase) ? inflectLastWord(phrase, singularizeWord) : phrase,
);

/** Returns the singular noun phrase `phrase` with its head in the plural. */
export function toPlural(phrase: string): string {
  return inflectLastWord(phrase, (word) => {
    const irregular = IRREGULAR_PLURALS.get(word);
    if (irregular) return irregular;
    if (/^(deer|reindeer|sheep|\w*fish|species|series|\w*craft)$/.test(word)) return word;
    if (/(s|er|ce|wo|ch)man$/.test(word) && word !== 'german') return word.replace(/man$/, 'men');
    if (/(lf|eaf|oaf|ife|arf|ief)$/.test(word) && !/(chief|belief|gulf)$/.test(word))
      return word.replace(/fe?$/, 'ves');
    return /(o|stomach|monarch)$/.test(word) ? `${word}s` : toThirdPerson(word);
  });
}

export const isPlural = memoize((phrase): boolean => {
  const head = /\p{L}+(?= of |$)/u.exec(phrase)?.[0].toLowerCase() ?? '';
  return singularizeWord(head) !== head;
});

/** Returns "a" or "an" for `phrase`. */
export function getIndefiniteArticle(phrase: string): 'a' | 'an' {
  if (/^(hour|hono|hones|heir|x-|8|11\b|18\b)/i.test(phrase)) return 'an';
  if (/^[AEFHILMNORSX][A-Z]{1,2}\b/.test(phrase)) return 'an';
  if (/^(eu|uni|us[eu]|ut[ei]|ur[aei]|one\b)/i.test(phrase) || /^U[A-Z]/.test(phrase)) return 'a';
  return /^[aeiou]/i.test(phrase) ? 'an' : 'a';
}

export function capitalize(text: string): string {
  return /^[a-z][A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

export function getBeForm(isMany: boolean, isPast: boolean): string {
  if (isPast) return isMany ? 'were' : 'was';
  return isMany ? 'are' : 'is';
}
