import type { FailCode } from '@pagesprout/domain/materialFailure';

import type { ExtractedPage } from '../../extraction/types';
import { splitWords } from '../language/contentWords';
import { createWordSet } from '../language/tokens';
import { isDictionaryWord } from '../language/wordReadings';

/** Frequent English words that other languages in the Latin alphabet rarely use. */
const ENGLISH_MARKERS = createWordSet(
  'the and of to that with are this from it you they which what',
);
const MIN_PROSE_WORD_COUNT = 15;
const SALUTATION =
  /\b(Dear|Hello|To the) (parents?|carers?|famil(y|ies)|guardians?|caregivers?|sir|madam|all|colleagues?)\b/i;
const SIGN_OFF =
  /\b(yours (sincerely|faithfully|truly)|(kind|best|warm) (regards|wishes)|sincerely,|head ?teacher)/i;
const FAMILY_ADDRESS = /\byour (child|children|student|son|daughter)\b/gi;
const SCHEDULE_ITEM =
  /\b((mon|tues|wednes|thurs|fri)day|(week|day|period) \d+|\d{1,2}[:.]\d{2} ?([ap]m|[-–]))/gi;
const CONTENTS_HEADING = /^(table of )?contents$/i;

function getTexts(pages: readonly ExtractedPage[]): string[] {
  return pages.flatMap(({ blocks }) => blocks.map(({ text }) => text));
}

function isLetter(text: string): boolean {
  const addressCount = text.match(FAMILY_ADDRESS)?.length ?? 0;
  const cueCount =
    Number(SALUTATION.test(text)) +
    Number(SIGN_OFF.test(text)) +
    Math.min(2, Math.ceil(addressCount / 2));
  return cueCount >= 2;
}

function isTimetable(text: string): boolean {
  const itemCount = new Set(text.toLowerCase().match(SCHEDULE_ITEM)).size;
  const sentenceCount = text.match(/\p{Ll}{2}[.?!]( |$)/gu)?.length ?? 0;
  const isTitled = /\b(timetable|schedule|pacing guide|term dates|menu)\b/i.test(text);
  const hasTimes = /\d[:.]\d{2}|\b(week|day|period) \d/i.test(text);
  return (
    itemCount >= 5 && sentenceCount < itemCount && (isTitled || hasTimes) && !/[=?]|_{3}/.test(text)
  );
}

function isContents(texts: readonly string[]): boolean {
  const leaderCount = texts.join(' ').match(/\p{L} ?(\. ?){5,}\d/gu)?.length ?? 0;
  const isTitled = texts.slice(0, 4).some((text) => CONTENTS_HEADING.test(text));
  const hasProse = texts.some((text) => /\p{Ll}\. \p{Lu}.*\p{Ll}\.$/u.test(text));
  return !hasProse && (isTitled || leaderCount >= 5);
}

/** Returns whether `page` is a letter, a timetable or a contents page. */
export function isAdministrativePage(page: ExtractedPage): boolean {
  const texts = getTexts([page]);
  const text = texts.join(' ');
  return isLetter(text) || isTimetable(text) || isContents(texts);
}

/** Returns whether the words of `pages` are mostly of a language other than English. */
export function isForeignLanguage(pages: readonly ExtractedPage[]): boolean {
  const words = splitWords(getTexts(pages).join(' ').toLowerCase()).filter((word) =>
    /^\p{L}{2,}$/u.test(word),
  );
  if (words.length < MIN_PROSE_WORD_COUNT)
    return words.length > 0 && words.every((word) => !/[a-z]/.test(word));
  const getShare = (test: (word: string) => boolean): number =>
    words.filter(test).length / words.length;
  return getShare((word) => ENGLISH_MARKERS.has(word)) < 0.04 && getShare(isDictionaryWord) < 0.6;
}

/** Returns why `pages`, which gave no question, gave none. */
export function getFailCode(pages: readonly ExtractedPage[]): FailCode {
  if (pages.some(isAdministrativePage)) return 'not_study_material';
  return isForeignLanguage(pages) ? 'unsupported_language' : 'no_questions';
}
