import { getVerbReadings } from '../../language/inflection';
import { findNounPhraseEnd } from '../../language/phrases';
import { createWordSet, findTokenIndex, isNoun, isWord, type Token } from '../../language/tokens';
import type { ClauseRole, StoryClause, StorySentence } from '../types';

export const SPEECH_VERBS = createWordSet(`say ask reply answer cry shout call yell whisper exclaim
  scream beg plead explain add mutter sigh roar growl squeak declare announce warn insist suggest
  snap grumble moan gasp sob laugh promise tell think wonder interrupt continue boast hiss croak`);

const COORDINATORS = createWordSet('and but then yet');
/** What someone knows or notices is true. */
const FACTIVE_VERBS = createWordSet('know realise realize notice discover');
const TIME_LINKS = createWordSet('when while after before as whenever until till once');
const SUBORDINATORS = createWordSet(`when while whenever because if unless although though whether
  which who whom whose where what how why than whatever`);
/** Words that start a clause only when a subject and a verb follow. */
const OPTIONAL_LINKS = createWordSet(
  'and but or then so for as after before until till since once that yet',
);
const PREPOSITION_LINKS = createWordSet('after before for once until since');
const TIME_NOUNS = createWordSet('day morning night evening time afternoon while');
const SUBJECT_PRONOUNS = createWordSet('he she they i we');
const BREAK = /^(?:[,;:.!?()–—-]|--)$/;

/** The tagger sometimes reads a past tense after "and" or a comma as a participle. */
function isFiniteVerb(token: Token | undefined): boolean {
  if (token?.verbForm !== 'participle') return token?.isFinite === true;
  return getVerbReadings(token.lower).some(({ form }) => form === 'past');
}

function skipAdverbs(tokens: readonly Token[], start: number): number {
  return findTokenIndex(tokens, ({ tag }) => tag !== 'adverb', start);
}

/** Returns the end of the noun phrase at `start`, with "of" phrases and a title such as "the Bold". */
function findSubjectEnd(tokens: readonly Token[], start: number): number {
  const end = findNounPhraseEnd(tokens, start);
  if (end === start) return start;
  // Only a first subject is joined by "and": later, "and" usually starts the next clause.
  const isFirst = tokens.slice(0, start).every(({ isFinite }) => !isFinite);
  if (isFirst && isWord(tokens[end], 'and'))
    return findNounPhraseEnd(tokens, end + 1) > end + 1 ? findNounPhraseEnd(tokens, end + 1) : end;
  if (tokens[end - 1]?.tag === 'proper' && isWord(tokens[end], 'the'))
    return Math.max(end, findNounPhraseEnd(tokens, end));
  return isWord(tokens[end], 'of') ? Math.max(end, findNounPhraseEnd(tokens, end + 1)) : end;
}

function startsClause(tokens: readonly Token[], start: number): boolean {
  const subjectEnd = findSubjectEnd(tokens, start);
  return subjectEnd > start && tokens[skipAdverbs(tokens, subjectEnd)]?.isFinite === true;
}

function startsPiece(tokens: readonly Token[], index: number, piece: readonly Token[]): boolean {
  const token = tokens[index];
  if (!token || piece.length === 0) return false;
  if (SUBORDINATORS.has(token.lower))
    return !piece.every(({ lower }) => OPTIONAL_LINKS.has(lower) || lower === 'just');
  const hasVerb = piece.some(isFiniteVerb);
  if (!hasVerb) return false;
  const nextIndex = skipAdverbs(tokens, index + 1);
  if (
    isWord(token, 'and', 'but', 'or', 'then') &&
    (isFiniteVerb(tokens[nextIndex]) || SUBORDINATORS.has(tokens[nextIndex]?.lower ?? ''))
  )
    return true;
  if (isWord(token, 'that') && tokens[index + 1]?.isFinite) return true;
  if (OPTIONAL_LINKS.has(token.lower)) return startsClause(tokens, nextIndex);
  // A clause with no link word: "she knew he had gone", "when it fell the fox ran".
  const isAfterLink = piece.length === 1 || OPTIONAL_LINKS.has(piece.at(-1)?.lower ?? '');
  const canStart =
    SUBJECT_PRONOUNS.has(token.lower) ||
    token.tag === 'determiner' ||
    token.tag === 'pronoun' ||
    (token.tag === 'proper' &&
      piece.at(-1)?.tag !== 'proper' &&
      piece.at(-1)?.tag !== 'determiner');
  return !isAfterLink && canStart && startsClause(tokens, index);
}

interface Piece {
  tokens: Token[];
  /** The punctuation before the piece, or an empty string. */
  mark: string;
}

function splitPieces(tokens: readonly Token[]): Piece[] {
  let piece: Piece = { tokens: [], mark: '.' };
  const pieces = [piece];
  tokens.forEach((token, index) => {
    const joinsAdjectives =
      token.text === ',' &&
      tokens[index - 1]?.tag === 'adjective' &&
      tokens[index + 1]?.tag === 'adjective';
    const isBreak = BREAK.test(token.text) && !joinsAdjectives;
    if (isBreak || startsPiece(tokens, index, piece.tokens)) {
      piece = { tokens: [], mark: isBreak ? token.text : '' };
      pieces.push(piece);
    }
    if (!isBreak) piece.tokens.push(token);
  });
  return pieces.filter(({ tokens: { length } }) => length > 0);
}

function findVerbsEnd(tokens: readonly Token[], start: number): number {
  const last = tokens[start];
  const nextIndex = skipAdverbs(tokens, start + 1);
  const isAuxiliary = last?.tag === 'modal' || ['be', 'have', 'do'].includes(last?.lemma ?? '');
  return isAuxiliary && tokens[nextIndex]?.tag === 'verb'
    ? findVerbsEnd(tokens, nextIndex)
    : start + 1;
}

function getRole(
  link: string,
  { mark }: Piece,
  previous: StoryClause | undefined,
  hasSubject: boolean,
): ClauseRole {
  if (link === 'because' || (link === 'for' && mark !== '')) return 'reason';
  if (TIME_LINKS.has(link)) return 'time';
  if (link === 'so' && previous?.role === 'main' && mark !== ';') return 'result';
  if (
    link === 'that' &&
    previous?.role === 'main' &&
    previous.complement.some((token) => isWord(token, 'so'))
  )
    return 'result';
  if (
    link === 'that' &&
    previous?.role === 'main' &&
    previous.complement.length === 0 &&
    FACTIVE_VERBS.has(previous.verbs.at(-1)?.lemma ?? '')
  )
    return 'main';
  if (link !== '' && link !== 'so' && !COORDINATORS.has(link)) return 'other';
  if (!previous || mark === ';' || previous.role === 'main')
    return previous && link === '' && mark === '' ? 'other' : 'main';
  // After a subordinate clause, only a new subject returns to the main clause.
  const isResumed = hasSubject && (mark === ',' || (previous.role === 'time' && link === ''));
  if (isResumed) return 'main';
  return previous.role === 'result' ? 'main' : 'other';
}

/** Returns the subject that ends at `verbIndex`, after any opener such as "one day" or "at last". */
function findSubject(tokens: readonly Token[], verbIndex: number): Token[] {
  const end = tokens.slice(0, verbIndex).findLastIndex(({ tag }) => tag !== 'adverb') + 1;
  const start = findTokenIndex(
    tokens,
    (_, index) => index < end && findSubjectEnd(tokens, index) === end,
  );
  const isCoordinated =
    isWord(tokens[start - 1], 'and', 'or') ||
    (tokens[start - 1]?.tag === 'preposition' && !isWord(tokens[start], 'he', 'she', 'i'));
  if (start >= end || isCoordinated) return tokens.slice(0, end);
  // In "one day Mina ran" the opener and the name form one noun phrase.
  const timeIndex = tokens.slice(0, end - 1).findLastIndex(({ lower }) => TIME_NOUNS.has(lower));
  return tokens.slice(Math.max(start, timeIndex + 1), end);
}

/** Reads "said the miller" after a quotation. */
function readInvertedTag(sentence: StorySentence, tokens: readonly Token[]): StoryClause | null {
  const [first] = tokens;
  const reading =
    first && getVerbReadings(first.lower).find(({ lemma }) => SPEECH_VERBS.has(lemma));
  if (
    !first ||
    !reading ||
    !sentence.quotationBefore ||
    first !== sentence.tokens[0] ||
    !/^\p{Ll}/u.test(sentence.text)
  )
    return null;
  const subjectEnd = Math.min(
    findNounPhraseEnd(tokens, 1),
    findTokenIndex(tokens, (token) => isWord(token, 'one'), 2),
  );
  const verb: Token = {
    ...first,
    tag: 'verb',
    lemma: reading.lemma,
    verbForm: reading.form,
    isFinite: true,
  };
  return {
    sentence,
    role: 'main',
    link: '',
    subject: tokens.slice(1, subjectEnd),
    verbs: [verb],
    complement: tokens.slice(subjectEnd),
    subjectClause: null,
  };
}

/** Splits a sentence of narration into its finite clauses, in order. */
export function splitClauses(sentence: StorySentence): StoryClause[] {
  const clauses: StoryClause[] = [];
  /** A noun phrase that waits for its verb across an aside: "Pip, who was tired, slept". */
  let pendingSubject: Token[] = [];
  for (const piece of splitPieces(sentence.tokens)) {
    const bodyStart = findTokenIndex(
      piece.tokens,
      ({ lower }) =>
        !OPTIONAL_LINKS.has(lower) &&
        !SUBORDINATORS.has(lower) &&
        !['just', 'soon'].includes(lower),
    );
    const links = piece.tokens
      .slice(0, bodyStart)
      .map(({ lower }) => lower)
      .filter((word) => !['just', 'soon'].includes(word));
    const linkWord = links.includes('if')
      ? 'if'
      : (links.findLast((word) => !COORDINATORS.has(word)) ?? links[0] ?? '');
    const tokens = piece.tokens.slice(bodyStart);
    // In "after a while she left" the first word is a preposition, not a link.
    const isOpener = PREPOSITION_LINKS.has(linkWord) && !startsClause(tokens, 0);
    const link = isOpener ? '' : linkWord;
    const inverted = readInvertedTag(sentence, tokens);
    const firstIndex = skipAdverbs(tokens, 0);
    const continuesSubject =
      (clauses.length > 0 || pendingSubject.length > 0) && isFiniteVerb(tokens[firstIndex]);
    const verbIndex = continuesSubject
      ? firstIndex
      : findTokenIndex(tokens, ({ isFinite }) => isFinite === true);
    if (inverted) clauses.push(inverted);
    if (inverted || verbIndex === tokens.length) {
      const isFirstNounPhrase =
        clauses.length === 0 && pendingSubject.length === 0 && isNoun(tokens.at(-1));
      if (
        isFirstNounPhrase &&
        tokens[0]?.tag !== 'preposition' &&
        !isWord(tokens[0], 'one', 'next')
      )
        pendingSubject = findSubject(tokens, tokens.length);
      else if (COORDINATORS.has(link) && clauses.length === 0) pendingSubject = [];
      continue;
    }
    const previous = clauses.at(-1);
    const resumesSubject = continuesSubject && link === '' && pendingSubject.length > 0;
    const subject = resumesSubject ? pendingSubject : findSubject(tokens, verbIndex);
    if (resumesSubject) pendingSubject = [];
    const role = resumesSubject ? 'main' : getRole(link, piece, previous, subject.length > 0);
    const verbsStart = tokens.slice(0, verbIndex).findLastIndex(({ tag }) => tag !== 'adverb') + 1;
    const verbsEnd = findVerbsEnd(tokens, verbIndex);
    // In "a cake made with oats and baked in ashes" the second verb continues the participle.
    const followsParticiple = previous?.complement.some(
      (token, index, all) => token.verbForm === 'participle' && isNoun(all[index - 1]),
    );
    const sharesSubject =
      subject.length === 0 && !followsParticiple && !SUBORDINATORS.has(link) && link !== 'that';
    clauses.push({
      sentence,
      role,
      link,
      subject,
      verbs: tokens.slice(verbsStart, verbsEnd),
      complement: tokens.slice(verbsEnd),
      subjectClause: sharesSubject ? (previous ?? null) : null,
    });
  }
  return clauses;
}
