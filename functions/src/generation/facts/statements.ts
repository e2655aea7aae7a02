import { getFirstComplement } from '../analysis/derivedClauses';
import { getSemanticClass } from '../terms/semanticClass';
import { type Clause, getClauseTokens, writeStatement } from '../analysis/clauses';
import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import { getTermKey } from '../language/contentWords';
import { getMainVerb, getPredicate, isPastTense } from '../language/parseClauses';
import { findNounPhraseEnd, getHead, isComplete, removeArticle } from '../language/phrases';
import { isSelfContained } from '../language/selfContainment';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../language/tokens';
import { findLexiconMatches } from '../terms/lexiconMatches';
import type { Definition, Statement } from './types';

const HEDGES = createWordSet(`may might could would should perhaps maybe possibly probably sometimes
  seem seems seemed appear appears suppose imagine if`);
const NEGATIONS = /^(not|never|no|cannot|nor|neither|hardly|rarely)$|n't$/;
const RELATIVE_TIME = createWordSet('now next afterwards earlier meanwhile');
const UNSPECIFIC_DETERMINERS = createWordSet('some several few one many both another other');
const UNIQUE_NOUNS = createWordSet(`world body air ground sea soil sky weather environment light
  heat wind rain water past government army church people public law throne`);
const VAGUE_NOUNS =
  createWordSet(`process system structure region area realm cycle continent country
  city empire kingdom site period rest war treaty battle act`);
const MAX_CLAUSE_LENGTH = 30;
const MAX_LEAD_LENGTH = 11;

export function isNegated(tokens: readonly Token[]): boolean {
  return tokens.some(({ lower }) => NEGATIONS.test(lower));
}

function isTaughtTerm(
  phrase: readonly Token[],
  clause: Clause,
  text: StudyText,
  definedKeys: ReadonlySet<string>,
): boolean {
  const words = joinTokens(removeArticle(phrase));
  const key = getTermKey(words);
  const { passage } = clause.sentence;
  return (
    definedKeys.has(key) ||
    text.boldKeys.has(key) ||
    passage.headings.some((heading) => ` ${getTermKey(heading)} `.includes(` ${key} `)) ||
    findLexiconMatches(words, joinTokens(getPredicate(clause)), passage, text).length > 0
  );
}

/** Returns whether a reader who has not seen the page can tell what the subject refers to. */
function isSubjectKnown(
  clause: Clause,
  text: StudyText,
  definedKeys: ReadonlySet<string>,
): boolean {
  const { subject } = clause;
  const [first] = subject;
  if (isWord(first, 'there')) return true;
  if (
    isWord(first, 'a', 'an') &&
    isWord(subject[1], 'second', 'third', 'fourth', 'further', 'similar')
  )
    return false;
  const ofIndex = subject.findIndex((token) => isWord(token, 'of'));
  const isShare = ofIndex > 0 && /^(most|all|percent|.*%)$/.test(subject[ofIndex - 1]?.lower ?? '');
  if (isShare)
    return isSubjectKnown({ ...clause, subject: subject.slice(ofIndex + 1) }, text, definedKeys);
  if (!isNoun(getHead(subject)) || UNSPECIFIC_DETERMINERS.has(first?.lower ?? '')) return false;
  if (subject.some(({ text: word }) => /^\p{Lu}/u.test(word))) return true;
  const phrases = subject.flatMap((_, index) =>
    index === 0 || subject[index - 1]?.tag === 'preposition'
      ? [subject.slice(index, findNounPhraseEnd(subject, index))]
      : [],
  );
  if (
    phrases.some((phrase) => phrase.length > 0 && isTaughtTerm(phrase, clause, text, definedKeys))
  )
    return true;
  const hasName = [...clause.lead, ...clause.complement].some(({ tag }) => tag === 'proper');
  if (isWord(first, 'the')) return false;
  return isPastTense(clause) ? hasName : countMentions(getHead(subject)?.lemma ?? '', text) >= 2;
}

/** Returns whether the clause has a phrase such as "the process" that only the page explains. */
function hasVagueReference(
  clause: Clause,
  text: StudyText,
  definedKeys: ReadonlySet<string>,
): boolean {
  const tokens = getClauseTokens(clause);
  return tokens.some((token, index) => {
    if (!isWord(token, 'the')) return false;
    const end = findNounPhraseEnd(tokens, index);
    const phrase = tokens.slice(index, end);
    const head = phrase.at(-1);
    const next = tokens[end];
    const isQualified =
      isWord(next, 'of', 'for', 'between') ||
      next?.tag === 'relative' ||
      (next?.tag === 'verb' && !next.isFinite) ||
      next?.tag === 'determiner';
    const isOrdinal =
      phrase.length === 3 &&
      isWord(phrase[1], 'first', 'second', 'last', 'new') &&
      next?.tag !== 'infinitive';
    if (
      !head ||
      head.tag === 'proper' ||
      isQualified ||
      (phrase.length > 2 && !isOrdinal) ||
      UNIQUE_NOUNS.has(head.lemma)
    )
      return false;
    const isAbstract =
      isOrdinal ||
      VAGUE_NOUNS.has(head.lemma) ||
      /^(process|idea|communication|group)$/.test(getSemanticClass(head.lemma) ?? '');
    const isRepeated = tokens.slice(0, index).some(({ lemma }) => lemma === head.lemma);
    return (
      isAbstract &&
      !isRepeated &&
      (VAGUE_NOUNS.has(head.lemma) || !isTaughtTerm(phrase, clause, text, definedKeys))
    );
  });
}

/** Returns `clause` without a lead that only links it to the sentence before. */
function removeLinkingLead(clause: Clause): Clause {
  const { lead } = clause;
  const isAside = isWord(
    lead[0],
    'like',
    'unlike',
    'although',
    'though',
    'while',
    'despite',
    'along',
  );
  const isShortLink =
    lead.length <= 3 &&
    lead[0]?.tag === 'adverb' &&
    !isWord(lead[0], 'today', 'sometimes', 'perhaps');
  const isSetting =
    lead.some(({ text }) => /^\d{3,4}s?$/.test(text)) ||
    (isWord(lead[0], 'in', 'during', 'under', 'at', 'according') &&
      isSelfContained(lead) &&
      !lead.some(({ tag }) => tag === 'number') &&
      (lead.at(-1)?.tag === 'proper' || isWord(lead[0], 'according') || isWord(lead[1], 'legend')));
  const isBackground =
    isPastTense(clause) && !isSetting && !isWord(lead[0], 'because', 'if', 'when');
  return isAside || isShortLink || isBackground ? { ...clause, lead: [] } : clause;
}

/** Returns whether `clause` asserts something complete that needs no other sentence. */
function isAssertion(clause: Clause): boolean {
  const tokens = getClauseTokens(clause);
  const main = [...clause.subject, ...clause.verbGroup];
  const isInterrupted = clause.tail.some(
    (token, index) => isWord(token, ',') && clause.tail[index + 1]?.tag === 'infinitive',
  );
  // "Ann Lee, celebrated painter" is a caption, though "celebrated" can be a verb.
  const [object] = clause.complement;
  const isTitle =
    isPastTense(clause) &&
    clause.verbGroup.length === 1 &&
    object?.tag === 'noun' &&
    !object.isPlural &&
    getSemanticClass(object.lemma) === 'person' &&
    !isNoun(clause.complement[1]) &&
    !['be', 'become'].includes(getMainVerb(clause)?.lemma ?? '');
  const isIntroduction =
    clause.sentence.text.endsWith(':') ||
    (clause.complement.length === 0 && clause.tail.length > 0);
  return (
    getMainVerb(clause)?.tag === 'verb' &&
    !isIntroduction &&
    !isTitle &&
    !isInterrupted &&
    !(isPastTense(clause) && tokens.some((token) => isWord(token, 'you'))) &&
    clause.lead.length <= MAX_LEAD_LENGTH &&
    !/example|instance/.test(clause.connective) &&
    tokens.length <= MAX_CLAUSE_LENGTH &&
    isComplete(getPredicate(clause)) &&
    isSelfContained(tokens) &&
    ![...clause.lead, ...main].some(({ lower, text }) => HEDGES.has(lower) && text !== 'May') &&
    !main.some(({ lower }) => RELATIVE_TIME.has(lower)) &&
    !tokens.some(({ text }) => /^["“”]$/.test(text))
  );
}

/** Returns the clauses that state a fact about something that the reader can identify. */
export function findStatements(text: StudyText, definitions: readonly Definition[]): Statement[] {
  const definedKeys = new Set(definitions.map(({ term }) => getTermKey(term)));
  return text.clauses
    .map(removeLinkingLead)
    .map((clause) =>
      isAssertion(clause) ? clause : { ...clause, complement: getFirstComplement(clause) },
    )
    .filter(
      (clause) =>
        isAssertion(clause) &&
        isSubjectKnown(clause, text, definedKeys) &&
        !hasVagueReference(clause, text, definedKeys),
    )
    .map((clause) => ({
      clause,
      passage: clause.sentence.passage,
      source: clause.source,
      statement: writeStatement(clause),
    }));
}

/**
 * Returns `statement` without a fronted "because …", which only a why-question needs. A reason that
 * names something stays, since the statement may hold only there: "Because Pluto is remote, …".
 */
export function removeReasonLead(statement: Statement): Statement {
  const { clause } = statement;
  return isWord(clause.lead[0], 'because') && !clause.lead.some(({ tag }) => tag === 'proper')
    ? { ...statement, clause: { ...clause, lead: [] } }
    : statement;
}
