import { isComplete, readList } from '../language/phrases';
import { restoreCase } from '../terms/casing';
import { joinSpans } from '../analysis/clauses';
import { createBlockSpan, createSpan } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import type { WordClass } from '../blocks/labels';
import { getContentStems } from '../language/contentWords';
import { capitalize, getVerbReadings, isPlural } from '../language/inflection';
import { parseClauses, removeAsides } from '../language/parseClauses';
import { isSelfContained } from '../language/selfContainment';
import { splitSentences } from '../language/splitSentences';
import { tagWords } from '../language/tagWords';
import {
  findTokenIndex,
  isWord,
  joinTokens,
  type Token,
  trimPunctuation,
} from '../language/tokens';
import { getFrequency } from '../language/wordNet';
import { flag } from '../ranking/features';
import { explainsHeading, isPersonEntry } from './entryEvidence';
import { getMeaningForm, type MeaningForm } from './meanings';
import { type Entry, findEntries } from './glossaryEntries';
import type { Definition } from './types';

const MAX_FULL_MEANING_LENGTH = 110;
const MIN_SHORTENED_LENGTH = 6;

function guessWordClass(term: string, meaning: readonly Token[]): WordClass {
  if (meaning[0]?.tag === 'infinitive') return 'verb';
  if (getMeaningForm(meaning) === 'predicate' && !isWord(meaning[0], 'describes')) return 'noun';
  const isAdjective = getFrequency(term, 'adjective') > getFrequency(term, 'noun');
  return isAdjective && !isWord(meaning[0], 'a', 'an', 'the', 'something', 'someone')
    ? 'adjective'
    : 'noun';
}

/** Returns a long meaning without a final ", consisting of …" or ", with …". */
function shortenMeaning(meaning: Token[]): Token[] {
  const end = meaning.findIndex(
    (token, index) =>
      isWord(token, ',') &&
      index >= MIN_SHORTENED_LENGTH &&
      (meaning[index + 1]?.verbForm === 'gerund' ||
        meaning[index + 1]?.verbForm === 'participle' ||
        isWord(meaning[index + 1], 'with', 'such', 'which')),
  );
  return end > 0 && joinTokens(meaning).length > MAX_FULL_MEANING_LENGTH
    ? meaning.slice(0, end)
    : meaning;
}

function readMeaning(sentence: string, text: StudyText): Token[] {
  const tokens = removeAsides(
    tagWords(sentence, { properWords: text.properWords, isFragment: true }),
  );
  const end = findTokenIndex(
    tokens,
    (token) =>
      isWord(token, ';', ':', 'e.g.', 'i.e.', '–', '—') ||
      isWord(token, 'especially') ||
      (token.lower === 'for' && isWord(tokens[tokens.indexOf(token) + 1], 'example')),
  );
  const isIntroduced =
    isWord(tokens[0], 'this', 'it', 'these', 'they', 'he', 'she') &&
    tokens[2]?.tag !== 'verb' &&
    isWord(tokens[1], 'is', 'are', 'was', 'were', 'means');
  const hasPronounSubject =
    isWord(tokens[0], 'it', 'they', 'he', 'she', 'this', 'these') && tokens[1]?.isFinite;
  return shortenMeaning(
    trimPunctuation(tokens.slice(isIntroduced ? 2 : hasPronounSubject ? 1 : 0, end)),
  );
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
  { wordClass, title, passage, body }: Entry,
  meaning: readonly Token[],
): MeaningForm | null {
  if (!isComplete(meaning)) return null;
  if (wordClass) return 'gloss';
  const isOnlySentence =
    splitSentences(passage.block.text.slice(body.start, body.end)).length === 1;
  const isStatement =
    parseClauses(meaning).length > 0 &&
    !isWord(meaning[0], 'you', 'some', 'there') &&
    meaning.length >= 5;
  return !title && isOnlySentence && isStatement ? 'sentence' : null;
}

function writeEntryStatement(term: string, meaning: string, form: MeaningForm): string {
  const isName = /^\p{Lu}\p{Ll}/u.test(term);
  if (form === 'predicate' && isName) return `${term} ${meaning}.`;
  const isMeaning = !isName && form !== 'predicate' && form !== 'sentence';
  return isMeaning ? `“${capitalize(term)}” means ${meaning}.` : `${capitalize(term)}: ${meaning}.`;
}

function toDefinition(entry: Entry, text: StudyText, isCaseMeant: boolean): Definition[] {
  const { passage, body } = entry;
  const bodyText = passage.block.text.slice(body.start, body.end);
  const [sentence] = splitSentences(bodyText);
  if (!sentence || bodyText[sentence.end - 1] === '?' || /^["“]|\?$|_{2}/.test(bodyText)) return [];
  const sentenceText = bodyText.slice(sentence.start, sentence.end);
  const meaning = readMeaning(sentenceText, text);
  const isPerson = isPersonEntry(entry, meaning);
  const [, article, headword = ''] =
    /^(?:(an?|the) )?(.*?)(?: \(.*\))?:?$/i.exec(entry.headword) ?? [];
  const term = (isCaseMeant && !entry.title) || isPerson ? headword : restoreCase(headword, text);
  const wordClass = entry.wordClass ?? (isPerson ? 'noun' : guessWordClass(term, meaning));
  const isDeed =
    isPerson && getVerbReadings(meaning[0]?.lower ?? '').some(({ form }) => form === 'past');
  const parsedForm = isDeed
    ? 'predicate'
    : (getEntryForm(term, meaning) ?? getFallbackForm(entry, meaning));
  const form =
    parsedForm && parsedForm !== 'sentence' && wordClass !== 'noun' ? 'gloss' : parsedForm;
  const isSubstantial = entry.wordClass !== undefined || isPerson || isDescriptive(meaning);
  if (!form || !isSubstantial) return [];
  if (entry.title && !isPerson && !explainsHeading(entry, { term, meaning, form }, text)) return [];
  const context = form === 'sentence' ? [] : tagWords(term);
  if (!entry.wordClass && !isSelfContained(meaning, context)) return [];
  const isPast = isDeed || meaning.some(({ verbForm }) => verbForm === 'past');
  const statement = writeEntryStatement(term, joinTokens(meaning), form);
  const span = createSpan(passage, { start: 0, end: body.start + sentence.end });
  const source = (entry.title && joinSpans(createBlockSpan(entry.title), span)) ?? span;
  return [
    {
      term,
      article: article?.toLowerCase() ?? null,
      wordClass,
      meaning,
      form,
      isPast,
      isPerson,
      evidence: form === 'sentence' || entry.title ? 'description' : 'naming',
      passage,
      source,
      statement,
      features: [
        ...flag('entry_under_heading', entry.title !== undefined),
        ...flag('person_entry', isPerson),
        ...flag('entry_continues', sentence.end < bodyText.length),
      ],
    },
  ];
}

/** Returns the definitions that the layout marks: glossary lines, word tables and cards. */
export function findGlossaryDefinitions(text: StudyText): Definition[] {
  const entries = findEntries(text);
  // Where most headwords are in lower case, a capital marks a name.
  const labelled = entries.filter(({ title }) => !title);
  const isCaseMeant =
    labelled.filter(({ headword }) => /^\p{Ll}/u.test(headword)).length * 2 > labelled.length;
  return entries.flatMap((entry) => toDefinition(entry, text, isCaseMeant));
}
