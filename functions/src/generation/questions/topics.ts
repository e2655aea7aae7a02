import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import type { Name } from '../terms/names';
import { memoize } from '../language/memoize';
import { findMostFrequent } from '../language/mostFrequent';
import type { ContrastSet } from '../lexicon/types';
import { findTitle, STRUCTURE_WORDS, toTopic } from '../analysis/headings';
import type { StudyText } from '../analysis/studyText';
import { countShared, getContentStems, getTermKey } from '../language/contentWords';
import { capitalize } from '../language/inflection';
import { isNoun, type Token } from '../language/tokens';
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
