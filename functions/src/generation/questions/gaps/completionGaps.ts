import { getClauseTokens, writeStatement } from '../../analysis/clauses';
import type { ParsedClause } from '../../language/parseClauses';
import { isWord, type Token } from '../../language/tokens';
import type { Gap } from './gap';

const BLANK = '____';
const MAX_CLAUSE_LENGTH = 24;

/** Returns the clause as a sentence to complete, for `words` that no wh-question can reach. */
export function findCompletionGap(clause: ParsedClause, words: Token[]): Gap | null {
  const tokens = getClauseTokens(clause);
  if (tokens.length > MAX_CLAUSE_LENGTH) return null;
  const index = tokens.indexOf(words[0] as Token);
  const [previous, next] = [tokens[index - 1], tokens[index + words.length]];
  // The other items of a list are true too, and hint at the missing one.
  if ([previous, next].some((token) => isWord(token, ',', 'and', 'or'))) return null;
  // An "a" or "an" would show the answer's first letter, so it moves into the options.
  const phrase = previous && isWord(previous, 'a', 'an') ? [previous, ...words] : words;
  const blankOut = (part: readonly Token[]): Token[] =>
    part.flatMap((token) => {
      if (token === phrase[0]) return { ...token, text: BLANK };
      return phrase.includes(token) ? [] : token;
    });
  const sentence = writeStatement({
    ...clause,
    lead: blankOut(clause.lead),
    subject: blankOut(clause.subject),
    verbGroup: blankOut(clause.verbGroup),
    complement: blankOut(clause.complement),
  });
  const describe = (token: Token | undefined): string =>
    (token?.tag === 'preposition' || token?.tag === 'conjunction' ? token.lower : token?.tag) ?? '';
  return {
    stem: `${sentence} What goes in the gap?`,
    form: 'completion',
    phrase,
    features: [`gap_after:${describe(previous)}`, `gap_before:${describe(next)}`],
  };
}
