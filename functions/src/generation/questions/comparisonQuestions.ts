import { capitalize } from '../language/inflection';
import { isSubjectPlural } from '../analysis/pronouns';
import { replaceWord } from '../distractors/opposites';
import type { Comparison, Correlation } from '../facts/comparisons';
import { getMainVerb, isCopular } from '../language/parseClauses';
import { findExtendedPhraseEnd } from '../language/phrases';
import { isWord, joinTokens } from '../language/tokens';
import { type Draft, getFactKey } from './draft';
import { BLANK, writeCompletion, writeInvertedQuestion, writeQuestion } from './wording';

type Wording = Pick<Draft, 'stem' | 'answer' | 'distractors'>;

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
  const degree = complement.slice(wordIndex, thanIndex);
  if (
    isPlain &&
    isCopular(clause) &&
    wordIndex <= 1 &&
    degree.length <= 2 &&
    !degree.some(({ tag }) => tag === 'noun')
  ) {
    return {
      stem: writeQuestion(
        clause,
        `which is ${joinTokens(degree)}: ${[subject, complement.slice(thanIndex + 1)].map(joinTokens).sort().join(' or ')}`,
      ),
      answer: joinTokens(subject),
      distractors: [
        { text: joinTokens(complement.slice(thanIndex + 1)) },
        { text: 'They are the same' },
      ],
    };
  }
  const start = isWord(complement[wordIndex - 1], 'a', 'an') ? wordIndex - 1 : wordIndex;
  const words = complement.slice(start, thanIndex);
  if (
    !isPlain ||
    clause.verbGroup.at(-1)?.verbForm === 'gerund' ||
    words.length > 4 ||
    words.some(({ tag, lower }) => tag === 'preposition' || lower === 'away') ||
    !writeInvertedQuestion('how', clause, [])
  )
    return null;
  return {
    stem: writeCompletion(clause, 'complement', start, thanIndex),
    answer: joinTokens(words),
    distractors: [{ text: replaceWord(words, wordIndex - start, opposite) }],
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
            confidence: 0.78,
          },
        ]
      : [];
  });
}

/** Returns sentences of the form "The more …, the ____ …" to complete. */
export function writeCorrelationDrafts(correlations: readonly Correlation[]): Draft[] {
  return correlations.map((correlation) => {
    const { tokens, wordIndex, opposite, statement } = correlation;
    return {
      fact: correlation,
      stem: `Complete the sentence: ${capitalize(replaceWord(tokens, wordIndex, BLANK))}`,
      answer: tokens[wordIndex]?.text ?? '',
      distractors: [{ text: opposite }],
      namesOptions: true,
      factKey: `correlation:${statement}`,
      form: 'comparison',
      confidence: 0.8,
    };
  });
}
