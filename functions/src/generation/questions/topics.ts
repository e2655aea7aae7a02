import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import { isAdministrationHeading, isExerciseHeading, isTask } from '../blocks/blockCues';
import { restoreCase } from '../facts/glossaryDefinitions';
import { getContentStems, getTermKey, splitWords } from '../language/contentWords';
import { capitalize } from '../language/inflection';
import { tagWords } from '../language/tagWords';
import { createWordSet, isNoun } from '../language/tokens';
import type { Draft } from './draft';

/** Words of headings that organise a page and name no topic. */
const STRUCTURE_WORDS = createWordSet(`introduction summary overview review vocabulary glossary key
  word term fact idea point knowledge organiser organizer chapter lesson unit section module part
  big question background conclusion analysis abstraction presentation new discussion note reading
  read learn learning more about important definition timeline date event people main example
  information sheet recap starter plenary objective essential sticky takeaway grade year term topic
  what is it the and of to i we you need know a in did science history geography biology chemistry
  physics computing english autumn spring summer`);
const MAX_HEADING_WORD_COUNT = 6;

function removeFraming(heading: string): string {
  return heading
    .replace(
      /^((chapter|lesson|unit|section|module|part|topic|year|grade|ks) ?[\dIVXL]+\w?\b|[\d.]+ )[\s.:–—-]*/i,
      '',
    )
    .replace(
      /[\s:–—-]*\b(knowledge organi[sz]er|fact ?(sheet|file)|glossary|(key )?vocabulary|revision notes)\b[\s:–—-]*/i,
      ' ',
    )
    .replace(/^((an )?introduction to|(more|all) about|what (is|are|was|were)( an?)?) /i, '')
    .replace(/[.?!:\s]+$/, '')
    .trim();
}

/** Returns the topic that `heading` names, or null if it is a sentence, a joke or page furniture. */
function toTopic(heading: string, text: StudyText): string | null {
  const parts = removeFraming(heading).split(/: | [–—|-] /);
  const topic = parts.find((part) => {
    const words = splitWords(getTermKey(part));
    const topicWords = words.filter((word) => !STRUCTURE_WORDS.has(word) && !/^\d+$/.test(word));
    if (
      topicWords.length === 0 ||
      words.length > MAX_HEADING_WORD_COUNT ||
      part.length > QUESTION_LIMITS.maxConceptLength
    )
      return false;
    if (
      isTask(part) ||
      isExerciseHeading(part) ||
      isAdministrationHeading(part) ||
      /[^\p{L}\d ,'’&-]/u.test(part)
    )
      return false;
    const tokens = tagWords(part.toLowerCase(), { isFragment: true });
    const isPhrase =
      tokens.some(isNoun) &&
      !tokens.some(
        ({ isFinite, tag }) => isFinite || ['pronoun', 'relative', 'subordinator'].includes(tag),
      );
    return (
      isPhrase &&
      topicWords.filter((word) => countMentions(word, text) > 1).length * 2 >= topicWords.length
    );
  });
  return topic
    ? capitalize(
        restoreCase(topic, text).replace(/(?<= )(Of|The|And|In|A|On|To)\b/g, (word) =>
          word.toLowerCase(),
        ),
      )
    : null;
}

function findMostFrequent(values: readonly string[]): string | undefined {
  const count = (value: string): number => values.filter((other) => other === value).length;
  return [...new Set(values)].sort((first, second) => count(second) - count(first))[0];
}

/** Returns the topic of the whole material: its title, its main curriculum topic or its main noun. */
function findMainTopic(drafts: readonly Draft[], text: StudyText): string | undefined {
  const firstHeadings = text.passages.filter(({ role }) => role === 'heading').slice(0, 3);
  const topLevel = Math.min(...text.passages.map(({ block }) => block.headingLevel ?? Infinity));
  const titleCount = text.passages.filter(({ block }) => block.headingLevel === topLevel).length;
  const title = firstHeadings
    .map(({ block }) => (block.headingLevel === topLevel ? toTopic(block.text, text) : null))
    .find(Boolean);
  if (title && titleCount <= 2) return title;
  const topics = drafts.flatMap(({ set }) => set?.topic ?? []);
  const topic = findMostFrequent(topics);
  if (topic && topics.filter((other) => other === topic).length * 3 >= drafts.length) return topic;
  const nouns = drafts
    .flatMap(({ fact }) => tagWords(fact.statement, text).filter(isNoun))
    .filter(({ lower }) => getContentStems(lower).size > 0);
  const lemma = findMostFrequent(nouns.map((noun) => noun.lemma));
  const noun = findMostFrequent(
    nouns.filter((other) => other.lemma === lemma).map((other) => other.text),
  );
  return title ?? (noun && capitalize(noun));
}

/** Returns a function that gives the concept tags that fit a draft, narrowest first. */
export function createTopicFinder(
  drafts: readonly Draft[],
  text: StudyText,
): (draft: Draft) => string[] {
  const mainTopic = findMainTopic(drafts, text);
  return ({ set, fact }) => {
    const [section, ...chapters] = fact.passage.headings
      .flatMap((heading) => toTopic(heading, text) ?? [])
      .reverse();
    const topics = [set?.concept, section, ...chapters, set?.topic, mainTopic];
    return [...new Set(topics.filter((topic) => topic !== undefined))];
  };
}
