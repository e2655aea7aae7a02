import { findMainVerbIndex, isComplete, readList } from '../language/phrases';
import { restoreCase } from '../terms/casing';
import type { TextRange } from '../../extraction/types';
import { countMentions } from '../analysis/mentions';
import { createSpan } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import { splitLabel, type WordClass } from '../blocks/labels';
import { getContentStems, getTermKey, splitWords } from '../language/contentWords';
import { capitalize, isPlural } from '../language/inflection';
import { parseClauses, removeAsides } from '../language/parseClauses';
import { isSelfContained } from '../language/selfContainment';
import { splitSentences } from '../language/splitSentences';
import { tagWords } from '../language/tagWords';
import {
  createWordSet,
  findTokenIndex,
  isWord,
  joinTokens,
  type Token,
  trimPunctuation,
} from '../language/tokens';
import { getFrequency } from '../language/wordNet';
import { getLexiconEntries } from '../terms/lexiconMatches';
import { getMeaningForm, type MeaningForm } from './meanings';
import { findTables, type TableRow } from './tables';
import type { Definition } from './types';

/** A headword and the range of the text beside it. */
interface Entry {
  passage: Passage;
  headword: string;
  body: TextRange;
  wordClass?: WordClass;
  /** True when the headword is in the same block, so that the excerpt can include it. */
  isInline: boolean;
}

/** Labels that organise a page rather than name something that it teaches. */
const ORGANIZING_WORDS = createWordSet(`note example tip hint name date remember step source
  objective aim goal answer question task activity material equipment method result conclusion
  warning caution safety direction instruction summary topic title subject year unit lesson chapter
  part section page fact focus challenge extension homework author credit definition meaning
  vocabulary keyword word term key purpose location born died advantage disadvantage cause effect
  important problem solution reason idea introduction overview review think explanation week day
  height weight length size diet lifespan habitat capital population language currency area colour`);
const TERM_HEADER = /\b(words?|terms?|vocabulary|keywords?|concepts?)\b/i;
const MEANING_HEADER =
  /\b(definitions?|meanings?|means|descriptions?|explanations?|functions?|roles?|jobs?|what (it|they))\b/i;

function isHeadword({ headword, wordClass }: Entry): boolean {
  const words = splitWords(headword.toLowerCase());
  if (words.length > 5 || /\d{2}|\b\d\b|[?!_]/.test(headword) || headword.length < 2) return false;
  if (wordClass) return true;
  const keyWords = getTermKey(headword).split(' ');
  if (keyWords.every((word) => ORGANIZING_WORDS.has(word) || /^(\d+|.)$/.test(word))) return false;
  if (/\b(example|fact|tip|question|objective|credit)$/.test(keyWords.join(' '))) return false;
  return !/^(how|what|why|when|where|who|did|for|in|by|on)$/.test(words[0] ?? '');
}

function findLabelledEntries({ passages }: StudyText): Entry[] {
  const entries = passages.flatMap((passage) => {
    const label = passage.role === 'glossary' ? splitLabel(passage.block) : null;
    return label ? [{ passage, label }] : [];
  });
  return entries
    .filter(({ passage, label }) => {
      const neighbourCount = entries.filter(
        (other) => other.passage.pageNumber === passage.pageNumber,
      ).length;
      return (
        label.isBold ||
        label.wordClass ||
        neighbourCount >= 3 ||
        getLexiconEntries(label.text).length > 0
      );
    })
    .map(({ passage, label }) => ({
      passage,
      headword: label.text,
      body: { start: label.bodyStart, end: passage.block.text.length },
      wordClass: label.wordClass,
      isInline: true,
    }));
}

function findTableEntries(text: StudyText): Entry[] {
  return findTables(text).flatMap(({ header, rows }) => {
    const namedColumn =
      header?.findIndex((cell, index) => index > 0 && MEANING_HEADER.test(cell)) ?? -1;
    const isExplained = ({ cells: [term = '', meaning = ''] }: TableRow): boolean =>
      meaning.length > term.length * 1.5;
    const isWordList =
      rows.every(({ cells }) => cells.length === 2) &&
      rows.filter(isExplained).length >= rows.length * 0.7 &&
      (!header || TERM_HEADER.test(header[0] ?? ''));
    const column = namedColumn < 0 && isWordList ? 1 : namedColumn;
    return rows.flatMap(({ passage, cells }) => {
      const body = passage.block.table?.cells[column];
      return body ? [{ passage, headword: cells[0] ?? '', body, isInline: true }] : [];
    });
  });
}

/** Finds a heading that is followed by one phrase, as on a flash card or a knowledge organiser. */
function findHeadedEntries({ passages }: StudyText): Entry[] {
  return passages.flatMap((passage, index) => {
    const previous = passages[index - 1];
    const isCard =
      previous?.role === 'heading' &&
      passage.role === 'exposition' &&
      passage.block.type !== 'list_item';
    if (!isCard || !/^(an?|the|when|to) \p{Ll}.*\.$/iu.test(passage.block.text)) return [];
    const body = { start: 0, end: passage.block.text.length };
    return [{ passage, headword: previous.block.text, body, isInline: false }];
  });
}

function guessWordClass(term: string, meaning: readonly Token[]): WordClass {
  if (meaning[0]?.tag === 'infinitive') return 'verb';
  const isAdjective = getFrequency(term, 'adjective') > getFrequency(term, 'noun');
  return isAdjective && !isWord(meaning[0], 'a', 'an', 'the') ? 'adjective' : 'noun';
}

function readMeaning(sentence: string, text: StudyText): Token[] {
  const tokens = removeAsides(
    tagWords(sentence, { properWords: text.properWords, isFragment: true }),
  );
  const end = findTokenIndex(
    tokens,
    (token) =>
      isWord(token, ';', ':', 'e.g.', 'i.e.', '–', '—') ||
      (token.lower === 'for' && isWord(tokens[tokens.indexOf(token) + 1], 'example')),
  );
  const isIntroduced =
    isWord(tokens[0], 'this', 'it', 'these', 'they', 'he', 'she') &&
    tokens[2]?.tag !== 'verb' &&
    isWord(tokens[1], 'is', 'are', 'was', 'were', 'means');
  const hasPronounSubject =
    isWord(tokens[0], 'it', 'they', 'he', 'she', 'this', 'these') && tokens[1]?.isFinite;
  return trimPunctuation(tokens.slice(isIntroduced ? 2 : hasPronounSubject ? 1 : 0, end));
}

/** Returns whether `meaning` describes something, as a bare value, name or list does not. */
function isDescriptive(meaning: readonly Token[]): boolean {
  const commonWords = meaning.filter(({ tag }) => ['noun', 'verb', 'adjective'].includes(tag));
  const isValue = meaning.length <= 5 && meaning.some(({ tag }) => tag === 'number');
  const isList =
    readList(meaning, 0).items.length > 2 ||
    meaning.some(({ text }) => text === '&' || text === '•');
  return (
    commonWords.length > 0 && getContentStems(joinTokens(meaning)).size >= 2 && !isValue && !isList
  );
}

/** Also reads "release energy" after a plural term as a predicate, though "release" can be a noun. */
function getEntryForm(term: string, meaning: readonly Token[]): MeaningForm | null {
  const form = getMeaningForm(meaning);
  const first = meaning[0]?.lower ?? '';
  const isVerb =
    getFrequency(first, 'verb') > getFrequency(first, 'noun') + getFrequency(first, 'adjective');
  return form && isPlural(term) && isVerb && meaning[1]?.tag !== 'preposition' ? 'predicate' : form;
}

/** A dictionary entry is a meaning whatever its form; a full sentence is one if it is all that the label has. */
function getFallbackForm(
  { wordClass, isInline, passage, body }: Entry,
  meaning: readonly Token[],
): MeaningForm | null {
  if (!isComplete(meaning)) return null;
  if (wordClass) return 'gloss';
  const isOnlySentence =
    splitSentences(passage.block.text.slice(body.start, body.end)).length === 1;
  const isStatement =
    parseClauses(meaning).length > 0 &&
    !isWord(meaning[0], 'you', 'some', 'there') &&
    meaning.length >= 6;
  return isInline && isOnlySentence && isStatement ? 'sentence' : null;
}

function hasMainVerb(sentence: string): boolean {
  const tokens = tagWords(sentence);
  return findMainVerbIndex(tokens) < tokens.length;
}

function toDefinition(entry: Entry, text: StudyText): Definition[] {
  const { passage, body } = entry;
  const bodyText = passage.block.text.slice(body.start, body.end);
  const [sentence] = splitSentences(bodyText);
  if (!sentence || !isHeadword(entry) || /\?$|_{2}/.test(bodyText)) return [];
  const meaning = readMeaning(bodyText.slice(sentence.start, sentence.end), text);
  const [, article, headword = ''] =
    /^(?:(an?|the) )?(.*?)(?: \(.*\))?:?$/i.exec(entry.headword) ?? [];
  const term = restoreCase(headword, text);
  const wordClass = entry.wordClass ?? guessWordClass(term, meaning);
  const parsedForm = getEntryForm(term, meaning) ?? getFallbackForm(entry, meaning);
  const form =
    parsedForm && parsedForm !== 'sentence' && wordClass !== 'noun' ? 'gloss' : parsedForm;
  const isSubstantial = entry.wordClass !== undefined || isDescriptive(meaning);
  const isTaught =
    entry.isInline ||
    (!getTermKey(joinTokens(meaning)).includes(getTermKey(term)) &&
      !hasMainVerb(bodyText) &&
      (countMentions(term, text) > 1 || getLexiconEntries(term).length > 0));
  if (
    !form ||
    !isSubstantial ||
    !isTaught ||
    !isSelfContained(meaning, form === 'sentence' ? [] : tagWords(term))
  )
    return [];
  const isPast = meaning.some(({ verbForm }) => verbForm === 'past');
  const statement =
    form === 'predicate' || form === 'sentence'
      ? `${capitalize(term)}: ${joinTokens(meaning)}.`
      : `“${capitalize(term)}” means ${joinTokens(meaning)}.`;
  const source = createSpan(passage, { start: 0, end: body.start + sentence.end });
  return [
    {
      term,
      article: article?.toLowerCase() ?? null,
      wordClass,
      meaning,
      form,
      isPast,
      evidence: form === 'sentence' ? 'description' : 'naming',
      passage,
      source,
      statement,
    },
  ];
}

/** Returns the definitions that the layout marks: glossary lines, word tables and cards. */
export function findGlossaryDefinitions(text: StudyText): Definition[] {
  const entries = [
    ...findLabelledEntries(text),
    ...findTableEntries(text),
    ...findHeadedEntries(text),
  ];
  return entries.flatMap((entry) => toDefinition(entry, text));
}
