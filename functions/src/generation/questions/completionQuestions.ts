import { findLexiconMatches } from '../terms/lexiconMatches';
import { isBold } from '../analysis/sentences';
import { findTermOptions } from '../distractors/termDistractors';
import { readTerm } from '../facts/termPhrases';
import { isNegated } from '../facts/statements';
import type { Statement } from '../facts/types';
import { getContentStems, getTermKey } from '../language/contentWords';
import { getPredicate, isCopular } from '../language/parseClauses';
import { removeArticle } from '../language/phrases';
import { isNoun, isWord, joinTokens, type Token } from '../language/tokens';
import type { Knowledge } from '../terms/keyTerms';
import { type Draft, getFactKey } from './draft';
import { writeCompletion } from './wording';

const MAX_CLAUSE_LENGTH = 24;
const MIN_CLAIM_STEM_COUNT = 3;

/** Returns the start and end index of each whole term of `tokens` that is not a list item or example. */
function findTermRanges(tokens: readonly Token[]): [start: number, end: number][] {
  return tokens.flatMap((token, index): [number, number][] => {
    const previous = tokens[index - 1];
    const isPhraseStart =
      !previous ||
      (['preposition', 'verb', 'relative', 'subordinator'].includes(previous.tag) &&
        tokens[index - 2]?.tag !== 'determiner');
    const term = isPhraseStart && token.tag !== 'verb' ? readTerm(tokens.slice(index)) : [];
    const end = index + term.length;
    const isInsideSubject =
      tokens[end]?.tag === 'preposition' &&
      tokens.slice(0, index).some(({ verbForm }) => verbForm === 'participle');
    const isOpen =
      isInsideSubject ||
      (isWord(previous, 'as', 'like', 'including') && !isWord(tokens[index - 2], 'known')) ||
      isWord(tokens[end], ',', 'and', 'or');
    return isNoun(term.at(-1)) && !isOpen ? [[end - removeArticle(term).length, end]] : [];
  });
}

/** Returns whether another statement's subject differs only in `words`: "the particles in gases". */
function hasParallel(
  { clause }: Statement,
  words: readonly Token[],
  statements: readonly Statement[],
): boolean {
  const frame = joinTokens(clause.subject.filter((token) => !words.includes(token)));
  const subject = joinTokens(clause.subject);
  const parallels = statements
    .map((other) => joinTokens(other.clause.subject))
    .filter((other) => other !== subject && other.startsWith(`${frame} `));
  return (
    words.at(-1) === clause.subject.at(-1) &&
    new Set(parallels).size >= 2 &&
    clause.tail.length === 0 &&
    !clause.sentence.tokens.some((token) => isWord(token, 'also', 'but'))
  );
}

/** Returns sentences to complete, for key terms that no wh-question can reach. */
export function writeCompletionDrafts(
  statements: readonly Statement[],
  knowledge: Knowledge,
): Draft[] {
  return statements.flatMap((statement) => {
    const { clause, passage } = statement;
    const all = [...clause.lead, ...clause.subject, ...getPredicate(clause)];
    if (
      all.length > MAX_CLAUSE_LENGTH ||
      isNegated(all) ||
      all.some((token) => isWord(token, 'because'))
    )
      return [];
    return (['subject', 'complement'] as const).flatMap((part) =>
      findTermRanges(clause[part]).flatMap(([start, end]) => {
        const words = clause[part].slice(start, end);
        const term = joinTokens(words);
        const claim = joinTokens(all.filter((token) => !words.includes(token)));
        const isContrasted =
          part === 'subject' && start > 1 && hasParallel(statement, words, statements);
        const isCandidate =
          isContrasted ||
          findLexiconMatches(term, claim, passage, knowledge.text).some(
            (match) => match.glossOverlapCount >= 2,
          );
        const options = isCandidate ? findTermOptions({ term, claim, passage }, knowledge) : null;
        if (!options || options.isLoose || getContentStems(claim).size < MIN_CLAIM_STEM_COUNT)
          return [];
        const overlapCount = options.match?.glossOverlapCount ?? 0;
        const isIntroduced = isBold(words, clause.sentence);
        if (
          options.name ||
          /^the /.test(options.answer) ||
          (overlapCount < 2 && !(isContrasted && options.match))
        )
          return [];
        return {
          ...options,
          fact: statement,
          stem: writeCompletion(clause, part, start, end),
          factKey:
            isIntroduced || (part === 'subject' && start <= 1 && isCopular(clause))
              ? `definition:${getTermKey(term)}`
              : getFactKey(statement),
          form: 'completion',
          confidence: 0.72,
          set: options.match?.set,
        };
      }),
    );
  });
}
