import {
  capitalize,
  findAdjectiveLemma,
  getVerbReadings,
  toPlural,
  toSingular,
  toThirdPerson,
} from '../../language/inflection';
import { IRREGULAR_VERBS } from '../../language/irregularVerbs';
import { createWordSet } from '../../language/tokens';
import { getFrequency } from '../../language/wordNet';
import type { Candidate } from '../../types';
import { isRealWord } from '../dictionary';
import { misspell } from './misspell';

export type FormQuestion = Pick<Candidate, 'stem' | 'distractors' | 'explanation' | 'concept'>;
/** Returns a question when the dictionary confirms that `form` derives from `base`. */
type FormWriter = (base: string, form: string, titles: string) => FormQuestion | null;

/** Verbs whose participle is also accepted as a past tense. */
const VARIABLE_VERBS = createWordSet('shrink sink spring stink ring sing swim drink');
const TWO_PARTICIPLE_VERBS = createWordSet('bear strike wake awake');
const UNCHANGED_PLURALS = createWordSet(
  'sheep deer fish moose salmon trout aircraft series species',
);
const NEGATIVE_PREFIXES = ['un', 'dis', 'in', 'im', 'il', 'ir', 'mis'];
const SUFFIX = /(?:ing|ed|er|est|ly|ful|less|ness|ment|able|ous)$/;

function selectWrongForms(
  form: string,
  inventedForms: readonly string[],
  realForms: readonly string[] = [],
): string[] {
  const invented = [...inventedForms, ...misspell(form).map(({ word }) => word)].filter(
    (word) => !isRealWord(word) && !/(.)\1\1/.test(word),
  );
  return [...new Set([...invented.slice(0, 1), ...realForms, ...invented])]
    .filter((word) => word !== form)
    .slice(0, 3);
}

/** Returns the ways in which a child might join `suffix` to `base`. */
function listJoins(base: string, suffix: string): string[] {
  const joins = [base + suffix];
  if (/[^aeiou]y$/.test(base))
    joins.push(`${base.slice(0, -1)}i${suffix}`, base.slice(0, -1) + suffix);
  else if (base.endsWith('e')) joins.push(base.slice(0, -1) + suffix);
  else if (/[^aeiou][aeiou][^aeiouwxy]$/.test(base)) joins.push(base + base.slice(-1) + suffix);
  return joins;
}

function describeJoin(base: string, form: string, suffix: string): string {
  const stem = form.slice(0, -suffix.length);
  if (stem === base) return `Just add “${suffix}”`;
  if (stem === base + base.slice(-1)) return `Double the last letter and add “${suffix}”`;
  return stem.endsWith('i') && base.endsWith('y')
    ? `Change the “y” to “i” and add “${suffix}”`
    : `Drop the “${base.slice(-1)}” and add “${suffix}”`;
}

function writePastTense(base: string, form: string): FormQuestion | null {
  const verb = IRREGULAR_VERBS.find(
    (irregular) => irregular.base === base && irregular.past === form,
  );
  if (!verb) return null;
  const regular = listJoins(base, 'ed').at(base.endsWith('y') ? 0 : -1) ?? '';
  const participle = verb.participle === form || VARIABLE_VERBS.has(base) ? [] : [verb.participle];
  const rule = base === form ? 'it stays the same in the past tense' : `it changes to “${form}”`;
  return {
    stem: `What is the simple past tense of “${base}”?`,
    distractors: selectWrongForms(
      form,
      [regular, ...listJoins(form, 'ed').slice(-1)],
      [...participle, toThirdPerson(base)],
    ),
    explanation: `“To ${base}” is an irregular verb, so you do not add “ed”. Instead, ${rule}: today I ${base}, yesterday I ${form}.`,
    concept: 'Irregular past tenses',
  };
}

function writePastParticiple(past: string, form: string): FormQuestion | null {
  const verb = IRREGULAR_VERBS.find(
    (irregular) => irregular.past === past && irregular.participle === form,
  );
  if (!verb || past === form || verb.base === past || TWO_PARTICIPLE_VERBS.has(verb.base))
    return null;
  return {
    stem: `What is the past participle of “${verb.base}”?`,
    distractors: selectWrongForms(form, listJoins(verb.base, 'ed').slice(-1), [
      past,
      toThirdPerson(verb.base),
    ]),
    explanation: `The past participle is the form that follows “have”: I have ${form}. “${capitalize(past)}” is the simple past tense.`,
    concept: 'Irregular past tenses',
  };
}

function writePlural(base: string, form: string, titles: string): FormQuestion | null {
  const isUnchanged = base === form && UNCHANGED_PLURALS.has(base);
  const isPluralOf =
    base !== form &&
    getFrequency(base, 'noun') > 0 &&
    isRealWord(form) &&
    (toSingular(form) === base || toPlural(base) === form);
  if (!(isUnchanged || isPluralOf) || (form === `${base}s` && !/plural/i.test(titles))) return null;
  const ending = ['ies', 'ves', 'es', 's'].find(
    (suffix) =>
      form.endsWith(suffix) &&
      (suffix.length > 2 ? !form.startsWith(base) : form === base + suffix),
  );
  let rule = isUnchanged
    ? 'This noun stays the same in the plural'
    : 'This plural is irregular, so you do not add “s”';
  if (ending)
    rule =
      ending.length > 2
        ? `Change the “${base.slice(form.length - 3)}” to “${ending}”`
        : `Add “${ending}”, with no apostrophe`;
  const invented = [`${base}s`, base.endsWith('e') ? '' : `${base}es`, ending ? '' : `${form}s`];
  return {
    stem: `What is the plural of “${base}”?`,
    distractors: selectWrongForms(form, invented.filter(Boolean), [`${base}’s`]),
    explanation: `${rule}: one ${base}, two ${form}.`,
    concept: 'Plural nouns',
  };
}

function writeSuffixedForm(base: string, form: string): FormQuestion | null {
  const suffix = SUFFIX.exec(form)?.[0];
  const isDerived =
    getVerbReadings(form).some(({ lemma }) => lemma === base) ||
    findAdjectiveLemma(form) === base ||
    base.length > 3;
  if (
    !suffix ||
    !isDerived ||
    !listJoins(base, suffix).includes(form) ||
    !isRealWord(base) ||
    !isRealWord(form)
  )
    return null;
  return {
    stem: `How do you spell “${base}” with the ending “-${suffix}” added?`,
    distractors: selectWrongForms(form, listJoins(base, suffix)),
    explanation: `${describeJoin(base, form, suffix)}: “${base}” becomes “${form}”.`,
    concept: 'Adding suffixes',
  };
}

function writePrefixedOpposite(base: string, form: string): FormQuestion | null {
  const prefix = NEGATIVE_PREFIXES.find((candidate) => candidate + base === form);
  if (!prefix || base.length < 3 || !isRealWord(base) || !isRealWord(form)) return null;
  const others = NEGATIVE_PREFIXES.filter(
    (other) => !['il', 'ir'].includes(other) && !isRealWord(other + base),
  );
  return {
    stem: `Which is the correct way to add a prefix to “${base}”?`,
    distractors: others.slice(0, 3).map((other) => other + base),
    explanation: `“${base}” takes the prefix “${prefix}-”, and its own spelling does not change: ${prefix} + ${base} = ${form}.`,
    concept: 'Prefixes',
  };
}

export function writeContraction(base: string, printedForm: string): FormQuestion | null {
  const form = printedForm.replace("'", '’');
  const [, first, second] = /^(\w+) ?(not|is|am|are|have|has|had|will|would|us)$/.exec(base) ?? [];
  const [start = '', end] = form.toLowerCase().split('’');
  if (!first || !second || !end || !second.endsWith(end)) return null;
  const isRegular = start === first.toLowerCase() + (second === 'not' ? 'n' : '');
  if (
    !isRegular &&
    !['will not:won', 'cannot:can', 'can not:can', 'shall not:shan'].includes(`${base}:${start}`)
  )
    return null;
  const letters = form.replace('’', '');
  const insertApostrophe = (index: number): string =>
    `${letters.slice(0, index)}’${letters.slice(index)}`;
  const mistakes = [
    start.length > 1 ? insertApostrophe(start.length - 1) : '',
    letters,
    insertApostrophe(start.length + 1),
  ];
  return {
    stem: `What is the contraction of “${base}”?`,
    distractors: mistakes.filter(Boolean),
    explanation: `The apostrophe goes where letters are left out of “${second}”, so “${base}” becomes “${form}”.`,
    concept: 'Contractions',
  };
}

const WRITERS: readonly FormWriter[] = [
  writePastTense,
  writePastParticiple,
  writePlural,
  writeSuffixedForm,
  writePrefixedOpposite,
];

/** Returns the question of the first writer that recognises `form` as a form of `base`. */
export function writeFormQuestion(base: string, form: string, titles: string): FormQuestion | null {
  for (const write of WRITERS) {
    const question = write(base, form, titles);
    if (question) return question;
  }
  return null;
}
