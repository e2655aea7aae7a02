import { getSemanticClass } from '../terms/semanticClass';
import { isBold } from '../analysis/sentences';
import { type Clause, getClauseTokens, joinSpans, writeStatement } from '../analysis/clauses';
import type { StudyText } from '../analysis/studyText';
import { getContentStems } from '../language/contentWords';
import { capitalize, getBeForm, getIndefiniteArticle, isPlural } from '../language/inflection';
import {
  getFiniteVerb,
  getMainVerb,
  isCopular,
  isPastTense,
  parsePredicate,
  removeAsides,
} from '../language/parseClauses';
import { findExtendedPhraseEnd, getHead, isComplete, removeArticle } from '../language/phrases';
import { isSelfContained } from '../language/selfContainment';
import {
  findTokenIndex,
  isNoun,
  isWord,
  joinTokens,
  type Token,
  trimPunctuation,
} from '../language/tokens';
import { getGenus } from './meanings';
import { readGivenName, readTerm, removeQuotes } from './termPhrases';
import type { Naming } from './types';

const MIN_DESCRIPTION_STEM_COUNT = 3;

function isDescription(tokens: readonly Token[]): boolean {
  const stemCount = getContentStems(joinTokens(tokens)).size;
  return (
    stemCount >= MIN_DESCRIPTION_STEM_COUNT &&
    !tokens.some(({ lower }) => /^(if|term|name|word)$/.test(lower)) &&
    isComplete(tokens) &&
    isSelfContained(tokens)
  );
}

/** Splits "This is called X", "We call this X" and "This is **X**" into the reference and the term. */
function readReference(clause: Clause): { referent: Token[]; term: Token[] } {
  const { subject, complement, sentence } = clause;
  if (isWord(subject[0], 'we', 'scientists') && getMainVerb(clause)?.lemma === 'call') {
    const termStart = Math.max(
      1,
      findTokenIndex(
        complement,
        (token) => isBold([token], sentence) || isWord(token, 'a', 'an', 'the'),
      ) % complement.length,
    );
    const term = readTerm(complement.slice(termStart));
    const isClear =
      termStart + term.length === complement.length &&
      (termStart > 1 ||
        complement.length === 2 ||
        isBold(term.slice(-1), sentence) ||
        term[0]?.tag === 'determiner');
    return { referent: complement.slice(0, termStart), term: isClear ? removeArticle(term) : [] };
  }
  const isBoldName =
    isCopular(clause) &&
    readTerm(complement).length === complement.length &&
    isBold(removeArticle(complement), sentence);
  return {
    referent: subject,
    term: removeArticle(isBoldName ? complement : readGivenName(clause)),
  };
}

/** Finds "Water soaks into the ground. This is called infiltration." */
function findBackReference(clause: Clause): Naming[] {
  const { previous } = clause;
  const { referent, term } = readReference(clause);
  const isReference =
    isWord(referent[0], 'this', 'these', 'they', 'them') &&
    referent.length <= 4 &&
    clause.lead.length === 0;
  if (!previous || term.length === 0 || !isReference) return [];
  const isSameSentence = previous.sentence === clause.sentence;
  const whole = trimPunctuation(removeAsides(previous.sentence.tokens));
  const isPlain =
    !isSameSentence &&
    !previous.connective &&
    !previous.isResolved &&
    previous.previous?.sentence !== previous.sentence;
  const description = isPlain ? `${capitalize(joinTokens(whole))}.` : writeStatement(previous);
  const tokens = isPlain ? whole : getClauseTokens(previous);
  const source = joinSpans(previous.source, clause.source);
  if (!source || !isDescription(tokens) || (!isPlain && previous.tail.length > 0)) return [];
  return [
    {
      term: joinTokens(term),
      description,
      request:
        referent === clause.subject
          ? `What ${getFiniteVerb(clause)?.lower} ${joinTokens(referent)} called?`
          : `What do we call ${joinTokens(referent)}?`,
      genus: referent.length > 1 ? (getGenus(referent)?.lemma ?? null) : null,
      passage: clause.sentence.passage,
      source,
      statement: `${description} ${writeStatement(clause)}`,
    },
  ];
}

/** Finds "Leaves have tiny holes called stomata". */
function findEmbeddedName(clause: Clause): Naming[] {
  const tail = clause.tail.slice(/^which (they|we) call/.test(joinTokens(clause.tail)) ? 2 : 0);
  const isTailName = isWord(tail[0], 'called', 'known');
  const apposition = isWord(clause.apposition[0], 'called', 'known') ? clause.apposition : [];
  const parts = [
    clause.subject,
    apposition,
    clause.verbGroup,
    clause.complement,
    isTailName ? tail : [],
  ];
  const tokens = removeQuotes(parts.flat()).map((token, index) =>
    index === 0 && isWord(token, 'another')
      ? { ...token, text: getIndefiniteArticle(clause.subject[1]?.text ?? ''), lower: 'a' }
      : token,
  );
  const index = findTokenIndex(tokens, (token, tokenIndex) => {
    const isNamingWord =
      isWord(token, 'called', 'named') ||
      (isWord(token, 'known') && isWord(tokens[tokenIndex + 1], 'as'));
    return isNamingWord && isNoun(tokens[tokenIndex - 1]);
  });
  const termStart = index + (isWord(tokens[index], 'known') ? 2 : 1);
  const term = readTerm(tokens.slice(termStart));
  const after = tokens.slice(termStart + term.length);
  if (
    term.length === 0 ||
    isWord(after[0], 'or', 'of', ',') ||
    (isWord(after[0], 'and') && !after[1]?.isFinite)
  )
    return [];
  const phraseStart = findTokenIndex(
    tokens,
    (_, start) => findExtendedPhraseEnd(tokens, start) === index,
  );
  const isIntroduced =
    !isWord(tokens[phraseStart], 'the', 'this', 'these', 'other') &&
    tokens[phraseStart]?.tag !== 'possessive';
  const phrase = tokens.slice(phraseStart, index);
  const name = joinTokens(removeArticle(term));
  const isNumberKnown = term.at(-1)?.tag !== 'proper';
  const genus = [getGenus(phrase), tokens[index - 1]].find(
    (noun) => isNoun(noun) && (isPlural(noun?.text ?? '') === isPlural(name) || !isNumberKnown),
  );
  const isManner =
    ['process', 'method', 'technique', 'reaction'].includes(genus?.lemma ?? '') &&
    tokens[phraseStart - 1]?.tag === 'preposition' &&
    phrase.length === 2;
  const description = [...tokens.slice(0, isManner ? phraseStart - 1 : index), ...after];
  const isSubjectVague =
    isWord(tokens[0], 'you', 'we') ||
    (isWord(tokens[0], 'the') &&
      phraseStart > 0 &&
      getHead(tokens)?.tag !== 'proper' &&
      isPastTense(clause));
  if (genus?.tag === 'proper') return [];
  if (!genus || !isIntroduced || isSubjectVague || !isDescription([...clause.lead, ...description]))
    return [];
  const isMany = isPlural(genus.text);
  const verb = getBeForm(isMany, isPastTense(clause));
  return [
    {
      term: name,
      description: writeStatement(clause, joinTokens(description)),
      request: `What ${verb} ${isMany ? 'these' : 'this'} ${genus.text} called?`,
      genus: genus.lemma,
      passage: clause.sentence.passage,
      source: clause.source,
      statement: writeStatement(clause, joinTokens(tokens)),
    },
  ];
}

/** Finds "Leaves lose water, which is called transpiration". */
function findProcessName(clause: Clause): Naming[] {
  if (!isWord(clause.tail[0], 'which')) return [];
  const term = joinTokens(
    removeArticle(readGivenName({ ...clause, ...parsePredicate(clause.tail.slice(1)) })),
  );
  if (getSemanticClass(term) !== 'process' || !isDescription(getClauseTokens(clause))) return [];
  const description = writeStatement(clause);
  const { sentence, source } = clause;
  return [
    {
      term,
      description,
      request: 'What is this called?',
      genus: 'process',
      passage: sentence.passage,
      source,
      statement: `${description} This is called ${term}.`,
    },
  ];
}

/** Returns the things that the material describes first and then names. */
export function findNamings({ clauses }: StudyText): Naming[] {
  return clauses.flatMap((clause) => [
    ...findBackReference(clause),
    ...findEmbeddedName(clause),
    ...findProcessName(clause),
  ]);
}
