import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import { findTitle, isGlossary, STRUCTURE_WORDS, toTopic } from '../analysis/headings';
import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import { countShared, getContentStems, getTermKey } from '../language/contentWords';
import { capitalize } from '../language/inflection';
import { memoize } from '../language/memoize';
import { findMostFrequent } from '../language/occurrences';
import { isNoun, type Token } from '../language/tokens';
import type { ContrastSet } from '../lexicon/types';
import type { Name } from '../terms/names';
import type { Draft } from './draft';

/** Divides a topic with many questions by what they ask for. */
const FACETS: Record<string, string> = {
  term_from_meaning: 'key words',
  meaning_from_term: 'key words',
  name_from_description: 'key words',
  date: 'key dates',
  event: 'key dates',
};
const UNTITLED_TOPIC = 'Key facts';
const MIN_TOPIC_QUESTION_COUNT = 4;

/** What decides the concept tags of a question. */
export interface Taggable {
  passage: Passage;
  /** The stem and the answer. */
  wording: string;
  form: string;
  /** The narrow and the wide name that the data files give the question's subject. */
  curriculum?: Pick<ContrastSet, 'concept' | 'topic'>;
}

/** Returns the noun or name that the material uses most. */
function findMainNoun(text: StudyText): string | undefined {
  const isTopicWord = ({ text: word, lemma }: Token): boolean =>
    (!STRUCTURE_WORDS.has(lemma) || /(graphy|logy|istry)$/.test(lemma)) &&
    !/^(BCE?|AD|CE)$/.test(word) &&
    getContentStems(word).size > 0;
  const heads = text.sentences.flatMap(({ tokens }) =>
    tokens.filter(
      (token, index) => isNoun(token) && !isNoun(tokens[index + 1]) && isTopicWord(token),
    ),
  );
  const lemma = findMostFrequent(heads.map((noun) => noun.lemma)) ?? '';
  const forms = heads.filter((noun) => noun.lemma === lemma);
  const countName = ({ keys }: Name): number =>
    Math.max(...keys.map((key) => text.phraseCounts.get(key) ?? 0));
  const [name] = text.names.toSorted((first, second) => countName(second) - countName(first));
  const form =
    name && countName(name) * 2 >= forms.length
      ? name.text
      : (forms.find(({ isPlural }) => isPlural) ?? forms[0])?.text;
  return form && capitalize(form);
}

/** Returns the curriculum topic that many questions share, or else the material's main noun. */
function findMainTopic(questions: readonly Taggable[], text: StudyText): string | undefined {
  // A fact's topic is about one lesson wide, so it names a material better than a set's topic does.
  const facts = questions.filter(({ form }) => form === 'curriculum');
  const voters = facts.length >= MIN_TOPIC_QUESTION_COUNT ? facts : questions;
  const topics = voters.flatMap(({ curriculum }) => curriculum?.topic ?? []);
  const topic = findMostFrequent(topics);
  const count = topics.filter((other) => other === topic).length;
  const isDominant = count >= Math.min(MIN_TOPIC_QUESTION_COUNT, voters.length / 3);
  return isDominant || (topic && isGlossary(text)) ? topic : (findMainNoun(text) ?? topic);
}

/** Returns false for a set of names, whose concept ("World rivers") is seldom the material's. */
function isCurriculumSet(set: ContrastSet | undefined): set is ContrastSet {
  return ['noun', 'adjective', 'verb'].includes(set?.termType ?? '');
}

export function toTaggable({ set, fact, stem, answer, form }: Draft): Taggable {
  const curriculum = isCurriculumSet(set) ? set : undefined;
  return { passage: fact.passage, wording: `${stem} ${answer}`, form, curriculum };
}

function isAbout(topic: string, stems: ReadonlySet<string>): boolean {
  return countShared(getContentStems(topic), stems) * 2 >= getContentStems(topic).size;
}

/** Returns whether `topic` adds no word to `widerTopic`. */
function isRewording(topic: string, widerTopic: string): boolean {
  const stems = getContentStems(topic);
  return countShared(stems, getContentStems(widerTopic)) === stems.size;
}

/**
 * Returns the topic of the outermost `heading` when its section is not about `mainTopic`, as in a
 * revision sheet with one section for each subject. Returns null when the main topic covers it.
 */
function findUnrelatedTopic(heading: string, mainTopic: string, text: StudyText): string | null {
  const section = text.passages.filter(({ headings }) => headings[0] === heading);
  const stems = getContentStems(section.map(({ block }) => block.text).join(' '));
  return isAbout(mainTopic, stems) ? null : toTopic(heading, text);
}

/** Returns a function that gives the concept tags that fit one of `questions`, narrowest first. */
export function createTopicFinder(
  questions: readonly Taggable[],
  text: StudyText,
): (question: Taggable) => string[] {
  const title = findTitle(text);
  const curriculumName = questions.find(
    ({ curriculum }) => title && curriculum && getTermKey(curriculum.topic) === getTermKey(title),
  )?.curriculum?.topic;
  const mainTopic =
    curriculumName ?? title ?? findMainTopic(questions, text) ?? text.subjectName ?? UNTITLED_TOPIC;
  const findOwnTopic = memoize((heading) => findUnrelatedTopic(heading, mainTopic, text));
  const findTopic = memoize((heading) => toTopic(heading, text));
  return ({ passage, wording, form, curriculum }) => {
    const stems = getContentStems(`${wording} ${passage.block.text} ${curriculum?.concept ?? ''}`);
    // A main topic that is only guessed does not cover a term from another curriculum topic.
    const isOtherTopic =
      !title && curriculum && form !== 'curriculum' && !isAbout(mainTopic, stems);
    const widest = isOtherTopic
      ? curriculum.topic
      : (findOwnTopic(passage.headings[0] ?? '') ?? mainTopic);
    const sections = passage.headings
      .flatMap((heading) => findTopic(heading) ?? [])
      .filter((topic) => isAbout(topic, stems))
      .reverse();
    const facet = FACETS[form] ? [`${widest}: ${FACETS[form]}`] : [];
    const narrower = [...(curriculum ? [curriculum.concept] : []), ...sections, ...facet].filter(
      (topic) => topic.length <= QUESTION_LIMITS.maxConceptLength && !isRewording(topic, widest),
    );
    return [...new Set([...narrower, widest])];
  };
}
