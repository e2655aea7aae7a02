import { isSuitable } from '../selection/suitability';
import { getSemanticClass } from '../terms/semanticClass';
import { getFirstComplement } from '../analysis/derivedClauses';
import { isSubjectPlural } from '../analysis/pronouns';
import { findTermOptions, type TermOptions } from '../distractors/termDistractors';
import { hasSuperlative, isOneOfMany, isOpinion } from '../facts/meanings';
import { readGivenName, readTerm } from '../facts/termPhrases';
import { isNegated } from '../facts/statements';
import type { Statement } from '../facts/types';
import { getContentStems, getTermKey } from '../language/contentWords';
import { getMainVerb, isCopular, isPastTense } from '../language/parseClauses';
import { isComplete, removeArticle } from '../language/phrases';
import { isSelfContained } from '../language/selfContainment';
import { createWordSet, findTokenIndex, isWord, joinTokens, type Token } from '../language/tokens';
import { findKeyTerm, type Knowledge } from '../terms/keyTerms';
import { isTechnicalTerm } from '../terms/lexiconMatches';
import { type Draft, getFactKey } from './draft';
import { getQuestionWords, isPersonal } from './questionWords';
import { writeQuestion } from './wording';

/** Verbs whose subject matters less than what follows them. */
const MINOR_VERBS = createWordSet(
  'say add explain note tell ask think believe know hope want feel include seem look',
);
const WIDELY_TRUE_VERBS = createWordSet(
  'use find need require come play help affect give provide occur',
);
const CHARACTERISTIC_SENTENCE_COUNT = 2;
const MAX_PREDICATE_LENGTH = 20;

function getNameConfidence(
  { clause }: Statement,
  options: TermOptions,
  claim: readonly Token[],
): number {
  const stemCount = getContentStems(joinTokens(claim)).size;
  const detailCount = claim.filter(
    ({ tag, text }, index) =>
      /^\d{3,4}s?$/.test(text) || (tag === 'proper' && claim[index - 1]?.tag !== 'proper'),
  ).length;
  const isBackground = clause.verbGroup.length > 1 && isWord(clause.verbGroup[0], 'had');
  const isAboutThought =
    claim.some((token) => isWord(token, 'what', 'how')) ||
    ['start', 'begin', 'continue'].includes(getMainVerb(clause)?.lemma ?? '');
  if (isBackground || isAboutThought || !isSuitable(clause.sentence.passage.block.text)) return 0;
  const isUnique =
    hasSuperlative(claim) || detailCount >= (isPersonal(options) || !isPastTense(clause) ? 1 : 2);
  const isPlace = /^(city|country|continent|state)$/.test(options.name?.kind ?? '');
  const isLargeFeature = !isPersonal(options) && !isPastTense(clause) && !hasSuperlative(claim);
  if (isLargeFeature && (detailCount === 0 || stemCount < 4)) return 0;
  if (isPlace && !(hasSuperlative(claim) && isCopular(clause))) return 0;
  if (options.name?.kind === 'person' && !isPastTense(clause) && !isCopular(clause)) return 0;
  if (isUnique && stemCount >= 3) return isPersonal(options) ? 0.78 : 0.74;
  if (isPersonal(options) && stemCount >= 3 && (options.match?.glossOverlapCount ?? 0) > 0)
    return 0.8;
  return stemCount >= 5 && /^(act|treaty|battle)$/.test(options.name?.kind ?? '') ? 0.68 : 0;
}

/** Returns whether the statement is one of the first about its subject, which tend to set it apart. */
function isCharacteristic({ clause }: Statement, { text }: Knowledge): boolean {
  const key = getTermKey(joinTokens(clause.subject));
  const sentences = new Set(
    text.clauses
      .filter(({ subject }) => getTermKey(joinTokens(subject)) === key)
      .map(({ sentence }) => sentence),
  );
  const isEarly = [...sentences].indexOf(clause.sentence) < CHARACTERISTIC_SENTENCE_COUNT;
  const isIncidental = clause.sentence.tokens.some((token) =>
    isWord(token, 'also', 'often', 'even', 'some', 'can', 'like', 'more', 'than'),
  );
  const isPerfect = clause.verbGroup.length > 1 && clause.verbGroup[0]?.lemma === 'have';
  return (
    isEarly &&
    !isIncidental &&
    !isPerfect &&
    !isPastTense(clause) &&
    !WIDELY_TRUE_VERBS.has(getMainVerb(clause)?.lemma ?? '')
  );
}

function getConfidence(
  statement: Statement,
  options: TermOptions,
  claim: readonly Token[],
  knowledge: Knowledge,
): number {
  const { clause } = statement;
  const { answer, match, name } = options;
  const stemCount = getContentStems(joinTokens(claim)).size;
  const overlapCount = match?.glossOverlapCount ?? 0;
  if (
    overlapCount >= 2 &&
    options.name?.kind !== 'people' &&
    stemCount >=
      (/^(the )?\p{Lu}/u.test(answer) || WIDELY_TRUE_VERBS.has(getMainVerb(clause)?.lemma ?? '')
        ? 3
        : 2)
  )
    return 0.88;
  if (name || (match && match.set.termType !== 'noun' && match.set.termType !== 'adjective'))
    return getNameConfidence(statement, options, claim);
  const isTaught =
    findKeyTerm(answer, knowledge) !== undefined || knowledge.siblingGroups.flat().includes(answer);
  const isLooseDescription =
    isCopular(clause) && !hasSuperlative(claim) && stemCount < (overlapCount > 0 ? 3 : 5);
  if (isLooseDescription) return 0;
  // What is said of one material or chemical is too often true of another.
  const isSubstance = getSemanticClass(answer) === 'substance' && !isTaught;
  const isParticular =
    isWord(clause.subject[0], 'the') &&
    !match?.member.takesDefiniteArticle &&
    !isTaught &&
    !isTechnicalTerm(answer);
  if (isParticular) return 0;
  if (
    match &&
    getMainVerb(clause)?.lemma === 'cause' &&
    clause.verbGroup.length === 1 &&
    !isPastTense(clause)
  )
    return 0.7;
  const isWidelyTrue = WIDELY_TRUE_VERBS.has(getMainVerb(clause)?.lemma ?? '');
  if (overlapCount === 1 && !isWidelyTrue && !isPastTense(clause) && stemCount >= 2 && !isSubstance)
    return stemCount >= 3 ? 0.78 : 0;
  return stemCount >= 4 &&
    isTaught &&
    isCharacteristic(statement, knowledge) &&
    !claim.some((token) => isWord(token, 'familiar', 'several', 'many', 'various', 'different'))
    ? 0.7
    : 0;
}

/** Returns the predicate without a reason, and without a second predicate if it is long. */
function getShortPredicate({ clause }: Statement): Token[] {
  const { verbGroup, complement } = clause;
  const whole = complement.slice(
    0,
    findTokenIndex(complement, (token) => isWord(token, 'because')),
  );
  return [
    ...verbGroup,
    ...(whole.length > 14 ? getFirstComplement({ ...clause, complement: whole }) : whole),
  ];
}

/** Returns questions that ask who or what does something. */
export function writeSubjectDrafts(
  statements: readonly Statement[],
  knowledge: Knowledge,
): Draft[] {
  return statements.flatMap((statement) => {
    const { clause, passage } = statement;
    const { subject, lead, verbGroup, complement } = clause;
    const predicate = getShortPredicate(statement);
    const claim = [...lead, ...predicate];
    const isAskable =
      readTerm(subject).length === subject.length &&
      readGivenName(clause).length === 0 &&
      predicate.length <= MAX_PREDICATE_LENGTH &&
      isComplete(predicate) &&
      !isNegated([...verbGroup, ...complement.slice(0, 2)]) &&
      !isOneOfMany(complement) &&
      getMainVerb(clause)?.verbForm !== 'gerund' &&
      !isOpinion(complement) &&
      !isWord(complement[0], 'such', 'like') &&
      isSelfContained(claim, subject) &&
      !MINOR_VERBS.has(getMainVerb(clause)?.lemma ?? '') &&
      !(isWord(subject[0], 'a', 'an') && isPastTense(clause));
    if (!isAskable) return [];
    const term = joinTokens(removeArticle(subject));
    const options = findTermOptions({ term, claim: joinTokens(claim), passage }, knowledge);
    if (!options || options.isLoose) return [];
    const questionWords = getQuestionWords(options, isSubjectPlural(clause), joinTokens(claim));
    return {
      ...options,
      fact: statement,
      stem: writeQuestion(clause, `${questionWords} ${joinTokens(predicate)}`),
      factKey:
        isCopular(clause) && isWord(complement[0], 'a', 'an')
          ? `definition:${getTermKey(term)}`
          : getFactKey(statement),
      form: 'subject',
      confidence: getConfidence(statement, options, claim, knowledge),
      set: options.match?.set,
    };
  });
}
