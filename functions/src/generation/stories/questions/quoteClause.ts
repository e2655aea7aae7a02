import { isComplete } from '../../language/phrases';
import {
  createWordSet,
  findTokenIndex,
  isNoun,
  isWord,
  joinTokens,
  type Token,
} from '../../language/tokens';
import { getPronounGender, NARRATOR_LABEL } from '../reading/readReferences';
import type { Story, StoryEvent } from '../types';

const MAX_TOKEN_COUNT = 15;
const DEICTIC_WORDS = createWordSet(
  'this these those here such other others same else we us our you your i me my so',
);
const CLAUSE_ENDS = createWordSet('but because while until till though although for');

function hasReferent(
  token: Token,
  next: Token | undefined,
  before: readonly Token[],
  event: StoryEvent,
): boolean {
  const gender = getPronounGender(token);
  const actorGender = event.actor?.label === NARRATOR_LABEL ? undefined : event.actor?.gender;
  // "Him" and "her" as objects are someone other than the actor.
  const isObject = token.tag === 'pronoun' && isWord(token, 'him', 'her');
  if (gender) return !isObject && (actorGender === gender || actorGender === 'unknown');
  if (isWord(token, 'they', 'them', 'their'))
    return actorGender === 'plural' || before.some((other) => isNoun(other) && other.isPlural);
  if (isWord(token, 'it', 'its'))
    return next?.lemma === 'be' || before.some((other) => other.tag === 'noun' && !other.isPlural);
  if (isWord(token, 'that'))
    return next !== undefined && token.tag !== 'determiner' && token.tag !== 'pronoun';
  return !DEICTIC_WORDS.has(token.lower) || (token.lower === 'so' && next?.tag === 'adjective');
}

/**
 * Returns the words of `event`'s sentence from the token `first` to the end of its clause, or null
 * when a pronoun in them refers to neither the actor nor a noun of `context`.
 */
export function quoteClause(
  first: Token | undefined,
  event: StoryEvent,
  story: Story,
  context: readonly Token[],
): string | null {
  const { tokens, quotationAfter } = event.sentence;
  const start = tokens.findIndex((token) => token.start === first?.start);
  const siblings = story.events.filter(({ sentence }) => sentence === event.sentence);
  const startsClause = (index: number): boolean =>
    siblings.some(({ subject, verbs }) => (subject[0] ?? verbs[0]) === tokens[index]);
  const end = findTokenIndex(
    tokens,
    (token, index) =>
      (token.tag === 'punctuation' &&
        !(tokens[index - 1]?.tag === 'adjective' && tokens[index + 1]?.tag === 'adjective')) ||
      tokens[index] === event.subject[0] ||
      ((CLAUSE_ENDS.has(token.lower) || token.lower === 'and') && startsClause(index + 1)),
    start + 1,
  );
  const clause = tokens.slice(start, end);
  const isCutOff = end === tokens.length && !quotationAfter;
  const isInterrupted = /^['"‘“(]/.test(tokens[end]?.text ?? '');
  const isList =
    isWord(tokens[end], ',') &&
    tokens[end] !== undefined &&
    isNoun(tokens[end + 1]) &&
    !startsClause(end + 1);
  // The pronoun that opens another character's clause is not the actor.
  const isForeign = siblings.some(
    ({ subject, actor }) =>
      subject.some(
        (token) => clause.includes(token) && getPronounGender(token) && token.tag === 'pronoun',
      ) && actor !== event.actor,
  );
  const isResolved = clause.every((token, index) =>
    hasReferent(token, clause[index + 1], [...context, ...clause.slice(0, index)], event),
  );
  const isUsable = start >= 0 && clause.length >= 3 && clause.length <= MAX_TOKEN_COUNT;
  return isUsable &&
    isResolved &&
    !isCutOff &&
    !isInterrupted &&
    !isList &&
    !isForeign &&
    isComplete(clause)
    ? joinTokens(clause)
    : null;
}
