import { isSubjectPlural } from '../analysis/pronouns';
import { replaceWord } from '../distractors/opposites';
import type { Comparison } from '../facts/comparisons';
import { isPlural } from '../language/inflection';
import { getMainVerb, isPastTense } from '../language/parseClauses';
import { findExtendedPhraseEnd } from '../language/phrases';
import { isWord, joinTokens } from '../language/tokens';
import { getLexiconEntries } from '../terms/lexiconMatches';
import { type Draft, getFactKey } from './draft';
import { writeQuestion } from './wording';

type Wording = Pick<Draft, 'stem' | 'answer' | 'distractors' | 'memoryAid'>;

function writeChange({ clause, opposite }: Comparison): Wording {
  const isMany = isSubjectPlural(clause);
  const pronoun = isMany ? 'they' : 'it';
  const unchanged = isMany ? 'stay' : 'stays';
  return {
    stem: writeQuestion(
      clause,
      `what happens to ${joinTokens([...clause.subject, ...clause.complement])}`,
    ),
    answer: `${pronoun} ${getMainVerb(clause)?.text}`,
    memoryAid: /^(expand|contract)/.test(opposite)
      ? 'To expand is to get bigger, and to contract is to get smaller.'
      : 'To increase is to go up, and to decrease is to go down.',
    distractors: [{ text: `${pronoun} ${opposite}` }, { text: `${pronoun} ${unchanged} the same` }],
  };
}

function writeContrast({ clause, wordIndex, opposite }: Comparison): Wording | null {
  const { complement, subject } = clause;
  const thanIndex = complement.findIndex((token) => isWord(token, 'than'));
  const isPlain =
    findExtendedPhraseEnd(complement, thanIndex + 1) === complement.length &&
    !complement
      .slice(thanIndex)
      .some(
        ({ tag, lower }) =>
          tag === 'pronoun' || lower === 'other' || lower === 'ones' || lower === 'any',
      );
  const other = joinTokens(complement.slice(thanIndex + 1));
  const degree = complement.slice(0, thanIndex);
  const isAboutPeople = subject.every(
    ({ tag, lower }) => tag === 'proper' && getLexiconEntries(lower).length === 0,
  );
  const isEmbedded = degree.some(({ tag }) => tag === 'subordinator' || tag === 'verb');
  if (!isPlain || isEmbedded || (isAboutPeople && !isPastTense(clause))) return null;
  const verb = joinTokens(clause.verbGroup);
  const choices = [joinTokens(subject), other].sort().join(' or ');
  const reversed = replaceWord(degree, wordIndex, opposite);
  return {
    stem: writeQuestion(clause, `which ${verb} ${joinTokens(degree)}: ${choices}`),
    answer: joinTokens(subject),
    memoryAid:
      isPlural(other) === isSubjectPlural(clause)
        ? `Put the other way round, ${other} ${verb} ${reversed}.`
        : undefined,
    distractors: [{ text: other }, { text: 'There is no difference' }],
  };
}

/** Returns questions that ask which of two things is greater, or which way an amount changes. */
export function writeComparisonDrafts(comparisons: readonly Comparison[]): Draft[] {
  return comparisons.flatMap((comparison) => {
    const wording = comparison.wordIndex < 0 ? writeChange(comparison) : writeContrast(comparison);
    return wording
      ? [
          {
            ...wording,
            namesOptions: true,
            fact: comparison,
            factKey: getFactKey(comparison),
            form: 'comparison',
          },
        ]
      : [];
  });
}
