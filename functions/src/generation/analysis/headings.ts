import { QUESTION_LIMITS } from '@pagesprout/domain/limits';

import type { Block } from '../../extraction/types';
import { isAdministrationHeading, isExerciseHeading, isTask } from '../blocks/blockCues';
import { getTermKey, splitWords } from '../language/contentWords';
import { capitalize } from '../language/inflection';
import { tagWords } from '../language/tagWords';
import { createWordSet, isNoun } from '../language/tokens';
import { restoreCase } from '../terms/casing';
import { countMentions } from './mentions';
import type { StudyText } from './studyText';

/** Words of headings that organise a page and name no topic. */
export const STRUCTURE_WORDS =
  createWordSet(`introduction introducing summary overview review vocabulary
  glossary key word term fact idea point knowledge organiser organizer chapter lesson unit section
  module part group type reader aloud big question background conclusion analysis abstraction presentation new discussion
  note reading read learn learning more about important definition timeline date event people main
  example information sheet file recap starter plenary objective essential sticky takeaway grade year
  topic realm concept basic author what is it the and of to i we you need know a in did social natural study science history
  geography biology chemistry physics computing computer english gcse autumn spring summer`);
const FRAMING = [
  /\b(chapter|lesson|unit|section|module|part|topic|year|grade|ks) ?(\d+\w?|[IVXL]+)\b\.?|^[\d.]+ /gi,
  /(\b(history|science|geography|computing) )?\b(knowledge organi[sz]er|fact ?(sheet|file)|glossary|(key )?vocabulary|revision notes|chapter)\b/gi,
  /\(.*?\)|^\W*((an )?(introduction to|overview of)|introducing|(more|all) about|what (is|are|was|were)( an?)?) /gi,
];
const MAX_HEADING_WORD_COUNT = 10;
const TITLE_HEADING_COUNT = 4;
const MIN_GLOSSARY_SHARE = 0.4;

function removeFraming(heading: string): string {
  return FRAMING.reduce((rest, pattern) => rest.replace(pattern, ''), heading);
}

/** A glossary lists the terms of its topic and seldom repeats the topic's name. */
export function isGlossary({ passages }: StudyText): boolean {
  return (
    passages.filter(({ role }) => role === 'glossary').length >=
    passages.length * MIN_GLOSSARY_SHARE
  );
}

function isTopicPhrase(phrase: string, text: StudyText): boolean {
  const words = splitWords(getTermKey(phrase));
  const topicWords = words.filter((word) => !STRUCTURE_WORDS.has(word) && !/^(\d+|\w)$/.test(word));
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
  return (
    tokens.some(isNoun) &&
    !isClause &&
    !/preposition|conjunction/.test(tokens[0]?.tag ?? '') &&
    isDiscussed
  );
}

/** Returns the topic that `heading` names, or null if it is a sentence, a joke or page furniture. */
export function toTopic(heading: string, text: StudyText): string | null {
  const topic = removeFraming(heading)
    .split(/:|\s[–—|-]\s/)
    .map((part) => restoreCase(part.replace(/^\W+|[.?!\s–—-]+$/g, ''), text))
    .find((part) => isTopicPhrase(part, text));
  return topic ? capitalize(topic) : null;
}

/**
 * Returns the topic that the material's title names, if it names one. The title is the first
 * top-level heading, or a later heading above the text when the first only names the course.
 */
export function findTitle(text: StudyText): string | undefined {
  const headings = text.passages.filter(({ role }) => role === 'heading').map(({ block }) => block);
  const topLevel = Math.min(...headings.map(({ headingLevel = 1 }) => headingLevel));
  const isTopLevel = ({ headingLevel = 1, text: heading }: Block): boolean =>
    headingLevel === topLevel && removeFraming(heading).trim() !== '';
  const textIndex = text.passages.findIndex(({ role }) => role !== 'heading');
  const opensWithKeywords = /^key ?(words|terms)$/i.test(headings[0]?.text ?? '');
  const titles = [
    ...headings.slice(0, TITLE_HEADING_COUNT).filter(isTopLevel).slice(0, 1),
    ...(opensWithKeywords ? [] : headings.slice(0, textIndex).filter(isTopLevel)),
  ];
  return titles.flatMap((title) => toTopic(title.text, text) ?? [])[0];
}
