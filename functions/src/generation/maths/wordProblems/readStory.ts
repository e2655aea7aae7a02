import { getVerbReadings } from '../../language/inflection';
import { createWordSet } from '../../language/tokens';
import { isFunctionWord } from '../../language/wordReadings';
import { CURRENCY_SYMBOLS } from '../formatNumber';
import { findUnit } from '../measures/units';
import { countNumbers } from '../reading/amounts';
import { NUMBER, parseNumberLiteral } from '../reading/numberLiteral';
import { replaceNumberWords } from '../reading/numberWords';
import { findVerbLemma, getLemma, isNumber, MONEY_NOUNS, readNounPhrase } from './storyWords';
import type { Clause, Quantity, Question, Story } from './types';

const TOKEN = new RegExp(`${NUMBER}(?:p\\b)?|\\p{L}+(?:['-]\\p{L}+)*|\\S`, 'gu');
const QUESTION_START =
  /\b(?:how (?:many|much|far|long)|(?:what (?:is|was|will be)|find|work out|calculate) the)\b/;
/** Words that state a number, a negation or a relation that no schema accounts for. */
const UNSUPPORTED_WORD =
  /\b(?:half|halves|twice|double[ds]?|triple[ds]?|dozens?|quarters?|thirds|times|couple|zero|hundred|thousand|million|both|not|no|never|none|except|including|average|least|most|about|approximately|estimate|remainder|or|dimes?|nickels?|pennies|free|extra|ago|himself|herself|themselves)\b|n't\b/;
const LABEL = /\b(?:Class|Year|Grade|Room|Team|Group) \d\d?\b/g;
const CONJUNCTIONS = createWordSet(', and but then while if');
const PRONOUNS = createWordSet('he she they it');
const ADVERBS = createWordSet('then also later only just now still finally will can to');
const FRAME_WORDS = createWordSet(
  'be have do total altogether combined left remain remaining more number amount money got over',
);

/** Turns a name such as "Class 3" into one word without digits. */
function joinLabel(label: string): string {
  return label.replace(' ', '').replace(/\d/g, (digit) => 'abcdefghij'.charAt(Number(digit)));
}

function readQuantities(clause: Clause): Quantity[] {
  const { words } = clause;
  const indexes = words.flatMap((word, index) => (isNumber(word) ? index : []));
  let previousEnd = 0;
  return indexes.map((index, position) => {
    const printed = words[index] ?? '';
    const { value, unit: currency, notation } = parseNumberLiteral(printed);
    const following = words.slice(index + 1, indexes[position + 1]);
    const symbol = currency ?? /[p%]$/.exec(printed)?.[0];
    const phrase = symbol
      ? { noun: notation === 'percentage' ? '' : 'money', modifiers: [], length: 0 }
      : readNounPhrase(following);
    const isMeasure = findUnit(following[0]) !== undefined || MONEY_NOUNS.has(phrase.noun);
    const before = words.slice(previousEnd, index);
    previousEnd = index + 1 + phrase.length;
    return {
      value,
      digits: printed.replace(new RegExp(`[${CURRENCY_SYMBOLS}p%]`, 'g'), ''),
      unit: symbol ?? (isMeasure ? (following[0] ?? null) : null),
      noun: MONEY_NOUNS.has(phrase.noun) ? 'money' : phrase.noun,
      modifiers: phrase.modifiers,
      before,
      after: following.slice(phrase.length),
      clause,
    };
  });
}

/** Returns the index and lemma of the main verb of `words`, skipping an auxiliary. */
function findVerb(
  words: readonly string[],
  startIndex: number,
): { index: number; lemma: string } | null {
  for (let index = startIndex; index < words.length; index += 1) {
    const previous = words[index - 1] ?? '';
    if (/^(?:an?|the|his|her|their|my|each|every|of|at|in|on|for)$|'s$/.test(previous)) continue;
    const allowsBase = /^(?:i|you|we|they|to|will|can|)$|s$/.test(previous);
    const lemma =
      findVerbLemma(words[index] ?? '', allowsBase) ??
      (words[index] === 'have' ? 'have' : undefined);
    if (!lemma) continue;
    const next = words[index + 1] ?? '';
    const isAuxiliary =
      /^(?:be|have)$/.test(lemma) &&
      next !== 'got' &&
      getVerbReadings(next).some(({ form }) => form === 'participle');
    return { index, lemma: isAuxiliary ? (findVerbLemma(next, false) ?? lemma) : lemma };
  }
  return null;
}

/** A clause without its own subject or verb takes that of `previous`, from the same sentence. */
function readClause(words: string[], previous: Clause | undefined): Clause {
  const numberIndex = words.findIndex(isNumber);
  const lead = words.slice(0, numberIndex).filter((word) => !ADVERBS.has(word) || word === 'to');
  const verb = findVerb(lead, previous && !findVerb(lead, 1) ? 0 : 1);
  const clause = { words, isQuestion: false };
  if (verb)
    return {
      ...clause,
      subject: lead[verb.index - 1] ?? previous?.subject ?? '',
      verb: verb.lemma,
    };
  const following = words.slice(numberIndex + 1);
  const predicate = following
    .slice(readNounPhrase(following).length)
    .filter((word) => word !== 'more' && !ADVERBS.has(word));
  const ownVerb = findVerb(predicate.slice(0, 3), 0);
  if (ownVerb && (!previous?.subject || ownVerb.index === 0 || predicate[0] === 'of'))
    return { ...clause, subject: '', verb: ownVerb.lemma };
  const isCoordinated =
    previous && (lead.every(isFunctionWord) || /^(?:an?|some) .* (?:for|at)$/.test(lead.join(' ')));
  return {
    ...clause,
    subject: isCoordinated ? previous.subject : '',
    verb: isCoordinated ? previous.verb : '',
  };
}

/** Splits `tokens` at each conjunction that follows a number and is the last before another number. */
function splitClauses(tokens: readonly string[]): string[][] {
  const clauses: string[][] = [[]];
  tokens.forEach((token, index) => {
    const current = clauses.at(-1) ?? [];
    if (!CONJUNCTIONS.has(token)) current.push(token);
    else if (current.some(isNumber) && index < tokens.length - 1) clauses.push([]);
    else if (token === 'and' && current.length > 0) current.push(token);
  });
  return clauses.filter(({ length }) => length > 0);
}

function resolvePronouns(clauses: readonly Clause[]): void {
  const subjects = new Set<string>();
  for (const clause of clauses) {
    const [onlySubject, otherSubject] = subjects;
    if (PRONOUNS.has(clause.subject) && onlySubject && !otherSubject) clause.subject = onlySubject;
    else if (clause.subject && clause.subject !== 'there') subjects.add(clause.subject);
  }
}

function readQuestion(words: readonly string[]): Question {
  const text = words.join(' ');
  const opening = /^how (?:many|much)(?: total)? |\bnumber of /.exec(text);
  const { noun } = readNounPhrase(
    opening ? text.slice(opening.index + opening[0].length).split(' ') : [],
  );
  const asksForMoney =
    MONEY_NOUNS.has(noun) || /^how much (?:more |less )?(?:money|change)\b/.test(text);
  const lemmas = words
    .slice(/^(?:work out|how \w+)/.test(text) ? 2 : 1)
    .filter((word) => !isFunctionWord(word) && !isNumber(word) && !FRAME_WORDS.has(word))
    .map((word) => findUnit(word)?.name ?? getLemma(word))
    .filter((lemma) => !FRAME_WORDS.has(lemma) && !MONEY_NOUNS.has(lemma));
  return { text, noun: asksForMoney ? 'money' : noun, lemmas };
}

/** Splits a story problem into its quantities and its question, or returns null if it cannot. */
export function readStory(printedText: string): Story | null {
  // A lone "one" stays a word, since it is as often an article or a pronoun as a quantity.
  const text = replaceNumberWords(
    printedText
      .replace(LABEL, joinLabel)
      .toLowerCase()
      .replace(/^one day\b|(?<=\beach) one\b/g, ''),
    2,
  )
    .replaceAll('’', "'")
    .replace(/\b(mrs?|ms|dr)\./g, '$1');
  const questionIndex = text.search(QUESTION_START);
  if (
    questionIndex < 0 ||
    UNSUPPORTED_WORD.test(text) ||
    /[^\p{L}\d .,?!'%/£$€₱₹₦-]|\d-|-\d|\d(?:st|nd|rd|th)\b/u.test(text)
  )
    return null;
  const [questionText = '', ...conditions] = text
    .slice(questionIndex)
    .replace(/[.?]$/, '')
    .split(/,? if /);
  if (/[.?!](?!\d)/.test(questionText)) return null;

  const clauses: Clause[] = [];
  const [introduction, remarks]: [string[], string[]] = [[], []];
  for (const sentence of [...text.slice(0, questionIndex).split(/[.!](?!\d)/), ...conditions]) {
    let previous: Clause | undefined;
    for (const words of splitClauses(sentence.match(TOKEN) ?? [])) {
      if (words.some(isNumber)) clauses.push((previous = readClause(words, previous)));
      else (clauses.length === 0 ? introduction : remarks).push(...words);
    }
  }
  resolvePronouns(clauses);
  const questionWords = (questionText.match(TOKEN) ?? []).filter((token) => token !== ',');
  const questionClause = { words: questionWords, subject: '', verb: '', isQuestion: true };
  const allClauses = [...clauses, questionClause];
  // A token that is no well-formed number, such as "1,5", is split into several.
  const quantities = allClauses.flatMap(readQuantities);
  if (quantities.length !== countNumbers(text)) return null;
  return { quantities, introduction, remarks, question: readQuestion(questionWords) };
}
