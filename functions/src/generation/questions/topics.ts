import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import type { Name } from '../terms/names';
import { memoize } from '../language/memoize';
import { findMostFrequent } from '../language/mostFrequent';
import type { ContrastSet } from '../lexicon/types';
import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import { isAdministrationHeading, isExerciseHeading, isTask } from '../blocks/blockCues';
import { countShared, getContentStems, getTermKey, splitWords } from '../language/contentWords';
import { capitalize } from '../language/inflection';
import { tagWords } from '../language/tagWords';
import { createWordSet, isNoun, type Token } from '../language/tokens';
import { restoreCase } from '../terms/casing';
import type { Draft } from './draft';

/** Words of headings that organise a page and name no topic. */
const STRUCTURE_WORDS = createWordSet(`introduction introducing summary overview review vocabulary
  glossary key word term fact idea point knowledge organiser organizer chapter lesson unit section
  module part big question background conclusion analysis abstraction presentation new discussion
  note reading read learn learning more about important definition timeline date event people main
  example information sheet file recap starter plenary objective essential sticky takeaway grade year
  topic realm concept basic author what is it the and of to i we you need know a in did science history
  geography biology chemistry physics computing computer english gcse autumn spring summer`);
const FRAMING = [
  /\b(chapter|lesson|unit|section|module|part|topic|year|grade|ks) ?(\d+\w?|[IVXL]+)\b\.?|^[\d.]+ /gi,
  /(\b(history|science|geography|computing) )?\b(knowledge organi[sz]er|fact ?(sheet|file)|glossary|(key )?vocabulary|revision notes|chapter)\b/gi,
  /\(.*?\)|^\W*((an )?(introduction to|overview of)|introducing|(more|all) about|what (is|are|was|were)( an?)?) /gi,
];
/** Divides a topic with many questions by what they ask for. */
const FACETS: Record<string, string> = {
  term_from_meaning: 'key words',
  meaning_from_term: 'key words',
  name_from_description: 'key words',
  date: 'key dates',
  event: 'key dates',
};
const MAX_HEADING_WORD_COUNT = 10;
const UNTITLED_TOPIC = 'Key facts';
const TITLE_HEADING_COUNT = 4;
const MIN_GLOSSARY_SHARE = 0.4;

function removeFraming(heading: string): string {
  return FRAMING.reduce((rest, pattern) => rest.replace(pattern, ''), heading);
}

/** A glossary lists the terms of its topic and seldom repeats the topic's name. */
function isGlossary({ passages }: StudyText): boolean {
  return (
    passages.filter(({ role }) => role === 'glossary').length >=
    passages.length * MIN_GLOSSARY_SHARE
  );
}

function isTopicPhrase(phrase: string, text: StudyText): boolean {
  const words = splitWords(getTermKey(phrase));
  const topicWords = words.filter((word) => !STRUCTURE_WORDS.has(word) && !/^\d+$/.test(word));
  const isShort =
    words.length <= MAX_HEADING_WORD_COUNT && phrase.length <= QUESTION_LIMITS.maxConceptLength;
  const isFurniture =
    isTask(phrase) || isExerciseHeading(phrase) || isAdministrationHeading(phrase);
  if (topicWords.length === 0 || !isShort || isFurniture || /[^\p{L}\d ,'’&-]/u.test(phrase))
    return false;
  const tokens = tagWords(phrase, { ...text, isFragment: true });
  const isClause = tokens.some(
    ({ isFinite, tag }) => isFinite || ['pronoun', 'relative', 'subordinator'].includes(tag),
  );
  const isDiscussed =
    isGlossary(text) ||
    topicWords.filter((word) => countMentions(word, text) > 1).length * 2 >= topicWords.length;
  return tokens.some(isNoun) && !isClause && tokens[0]?.tag !== 'preposition' && isDiscussed;
}

/** Returns the topic that `heading` names, or null if it is a sentence, a joke or page furniture. */
function toTopic(heading: string, text: StudyText): string | null {
  const topic = removeFraming(heading)
    .split(/:|\s[–—|-]\s/)
    .map((part) => restoreCase(part.replace(/^\W+|[.?!\s–—-]+$/g, ''), text))
    .find((part) => isTopicPhrase(part, text));
  return topic ? capitalize(topic) : null;
}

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

function findTitle(text: StudyText): string | undefined {
  const headings = text.passages.filter(({ role }) => role === 'heading').map(({ block }) => block);
  const topLevel = Math.min(...headings.map(({ headingLevel = 1 }) => headingLevel));
  const [title] = headings
    .slice(0, TITLE_HEADING_COUNT)
    .filter(
      (block) => (block.headingLevel ?? 1) === topLevel && removeFraming(block.text).trim() !== '',
    );
  return (title && toTopic(title.text, text)) ?? undefined;
}

/** Returns the curriculum topic that many drafts share, or else the material's main noun. */
function findMainTopic(drafts: readonly Draft[], text: StudyText): string | undefined {
  const topics = drafts.flatMap(({ set }) => (isCurriculumSet(set) ? set.topic : []));
  const topic = findMostFrequent(topics);
  const isDominant = topics.filter((other) => other === topic).length * 3 >= drafts.length;
  return isDominant ? topic : (findMainNoun(text) ?? topic);
}

/** Returns false for a set of names, whose concept ("World rivers") is seldom the material's. */
function isCurriculumSet(set: ContrastSet | undefined): set is ContrastSet {
  return ['noun', 'adjective', 'verb'].includes(set?.termType ?? '');
}

function isAbout(topic: string, stems: ReadonlySet<string>): boolean {
  return countShared(getContentStems(topic), stems) * 2 >= getContentStems(topic).size;
}

/**
 * Returns the topic of the outermost `heading` when its section is not about `mainTopic`, as in a
 * revision sheet with one section for each subject. Returns null when the main topic covers it.
 */
export function findUnrelatedTopic(
  heading: string,
  mainTopic: string,
  text: StudyText,
): string | null {
  const section = text.passages.filter(({ headings }) => headings[0] === heading);
  const stems = getContentStems(section.map(({ block }) => block.text).join(' '));
  return isAbout(mainTopic, stems) ? null : toTopic(heading, text);
}

/** Returns a function that gives the concept tags that fit a draft, narrowest first. */
export function createTopicFinder(
  drafts: readonly Draft[],
  text: StudyText,
): (draft: Draft) => string[] {
  const title = findTitle(text);
  const curriculumName = drafts.find(
    ({ set }) => title && set && getTermKey(set.topic) === getTermKey(title),
  )?.set?.topic;
  const mainTopic =
    curriculumName ?? title ?? findMainTopic(drafts, text) ?? text.subjectName ?? UNTITLED_TOPIC;
  const findOwnTopic = memoize((heading) => findUnrelatedTopic(heading, mainTopic, text));
  const findTopic = memoize((heading) => toTopic(heading, text));
  return ({ set, fact: { passage }, stem, answer, form }) => {
    const stems = getContentStems(`${stem} ${answer} ${passage.block.text} ${set?.concept ?? ''}`);
    const [chapter = null, ...sections] = passage.headings.map(findTopic);
    // A main topic that is only guessed does not cover a question from another curriculum topic.
    const isOtherTopic =
      !title && isCurriculumSet(set) && set.topic !== mainTopic && !isAbout(mainTopic, stems);
    const widest = isOtherTopic
      ? set.topic
      : (findOwnTopic(passage.headings[0] ?? '') ?? mainTopic);
    const facet = FACETS[form] ? `${widest}: ${FACETS[form]}` : undefined;
    const topics: (string | null | undefined)[] = [
      isCurriculumSet(set) ? set.concept : undefined,
      ...[chapter, ...sections]
        .reverse()
        .filter(
          (topic) => topic && getTermKey(topic) !== getTermKey(widest) && isAbout(topic, stems),
        ),
      facet && facet.length <= QUESTION_LIMITS.maxConceptLength ? facet : undefined,
      widest,
    ];
    return topics.flatMap((topic, index) =>
      topic && topics.lastIndexOf(topic) === index ? topic : [],
    );
  };
}
