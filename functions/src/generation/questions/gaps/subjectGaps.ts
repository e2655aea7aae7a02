import { getFirstComplement } from '../../analysis/derivedClauses';
import { isSubjectPlural } from '../../analysis/pronouns';
import type { Target } from '../../distractors/targets';
import { hasSuperlative, isOneOfMany } from '../../facts/meanings';
import { isPastTense, type ParsedClause } from '../../language/parseClauses';
import { isComplete } from '../../language/phrases';
import { findTokenIndex, isWord, joinTokens, type Token } from '../../language/tokens';
import { flag } from '../../ranking/features';
import { writeCategoryWords } from '../questionWords';
import { writeQuestion } from '../wording';
import { findPhrase, type Gap, isHead, trimOption } from './gap';

const MAX_COMPLEMENT_LENGTH = 14;

/** Returns the predicate without a reason, and without a second predicate if it is long. */
function getShortPredicate(clause: ParsedClause): Token[] {
  const { verbGroup, complement } = clause;
  const reasonIndex = findTokenIndex(complement, (token) => isWord(token, 'because'));
  const whole = complement.slice(0, reasonIndex);
  const isLong = whole.length > MAX_COMPLEMENT_LENGTH;
  return [...verbGroup, ...(isLong ? getFirstComplement({ ...clause, complement: whole }) : whole)];
}

/** Returns "Which organ makes bile?", or "Which rocks sink?" when the target modifies the subject. */
export function findSubjectGap(clause: ParsedClause, target: Target): Gap | null {
  const { subject, complement } = clause;
  const phrase = findPhrase(subject, target);
  const predicate = getShortPredicate(clause);
  const claim = joinTokens(predicate);
  const isWholeSubject = phrase?.start === 0 && phrase.end === subject.length;
  if (!isWholeSubject || !isComplete(predicate) || isOneOfMany(complement)) return null;
  const isMany = isSubjectPlural(clause);

  if (target.wordClass === 'adjective') {
    const noun = subject.slice(subject.indexOf(target.words[0] as Token) + 1);
    const isInner = subject.length - noun.length > phrase.headEnd;
    if (phrase.isList || isInner || noun[0]?.tag !== 'noun') return null;
    const stem = writeQuestion(clause, `which ${joinTokens(noun)} ${claim}`);
    return { stem, form: 'subject_modifier', phrase: subject };
  }
  if (!isHead(phrase, target) || hasSuperlative(subject)) return null;
  const option = trimOption(phrase, target);
  const hasOwner = option.at(-1) !== target.words.at(-1);
  const questionWords =
    writeCategoryWords(
      hasOwner || target.isCategoryLoose ? undefined : target.category,
      isMany,
      claim,
    ) ?? (isMany && !isPastTense(clause) ? 'which of these' : 'what');
  // "Who" cannot take a plural verb in the present tense.
  const isChoice = phrase.isList || (questionWords === 'who' && isMany && !isPastTense(clause));
  return {
    stem: writeQuestion(clause, `${isChoice ? 'which of these' : questionWords} ${claim}`),
    form: phrase.isList ? 'subject_item' : 'subject',
    phrase: option,
    features: [
      ...flag('subject_trimmed', option.length < phrase.words.length),
      ...flag('of_phrase', hasOwner),
    ],
  };
}
