import { createWordSet, isNoun, isWord, type Token } from '../../language/tokens';
import { getPronounGender, isAnimateNoun } from '../reading/animacy';
import type { Character, Gender } from '../types';

/** Words that refer to something outside the clause. */
const DEICTIC_WORDS = createWordSet(`we us our you your yours here such others same both each either
  else one ones former latter so thus instead likewise mine hers theirs another`);
export const DEMONSTRATIVES = createWordSet('this that these those');
/** After one of these, "him" can be the subject: "took the key with him". */
const REFLEXIVE_PREPOSITIONS = createWordSet('with around behind after before');
/** A contracted pronoun, a quotation mark, a bracket or another symbol. */
const IRREGULAR_TOKEN = /[_*]$|(?<!s)['’]$|['’](?:d|ll|m|re|ve)$|^[^\p{L}\d,£$€]/u;

function isPerson({ tag, lemma }: Token): boolean {
  return tag === 'proper' || (tag === 'noun' && isAnimateNoun(lemma));
}

/** True after "that the fox would see" or "the fox to follow", where "him" is the outer subject. */
function isInInnerClause(before: readonly Token[]): boolean {
  const hasInfinitiveSubject = before.some(
    ({ tag }, index) => tag === 'infinitive' && isNoun(before[index - 1]),
  );
  return (
    before.some((token) => token.isFinite === true || isWord(token, 'that')) ||
    (hasInfinitiveSubject && before.some(isPerson))
  );
}

function hasGenderedReferent(
  token: Token,
  gender: Gender,
  before: readonly Token[],
  actor: Character | null,
): boolean {
  if (actor?.gender === gender && isInInnerClause(before)) return true;
  const canBeOwn =
    token.tag === 'determiner' ||
    token.lower.endsWith('self') ||
    REFLEXIVE_PREPOSITIONS.has(before.at(-1)?.lower ?? '');
  const isOwn =
    actor?.gender === gender || (actor?.gender === 'unknown' && token.lower.endsWith('self'));
  return canBeOwn && (isOwn || before.some(isPerson));
}

function hasNoun(tokens: readonly Token[], isPlural: boolean): boolean {
  return tokens.some((token) => token.tag === 'noun' && Boolean(token.isPlural) === isPlural);
}

/** True when `token` needs no referent, or has one in `actor` or in the tokens `before` it. */
export function isSelfContained(
  token: Token,
  before: readonly Token[],
  actor: Character | null,
): boolean {
  const gender = getPronounGender(token);
  const previous = before.at(-1);
  if (gender) return hasGenderedReferent(token, gender, before, actor);
  if (isWord(token, 'they', 'their', 'themselves'))
    return actor?.gender === 'plural' || hasNoun(before, true);
  if (isWord(token, 'them')) return hasNoun(before, true);
  if (isWord(token, 'its', 'itself')) return actor?.gender === 'unknown' && !hasNoun(before, false);
  // In "filled the basket with it" the pronoun is not the basket.
  if (isWord(token, 'it'))
    return (
      isWord(previous, 'that') ||
      (hasNoun(before, false) &&
        previous?.tag !== 'preposition' &&
        !isWord(previous, 'to', 'round', 'around'))
    );
  if (isWord(token, 'some', 'any', 'none', 'many')) return token.tag !== 'pronoun';
  if (isWord(token, 'more')) return !isWord(previous, 'once', 'any', 'no');
  if (isWord(token, 'there')) return !previous || isWord(previous, 'that');
  if (DEMONSTRATIVES.has(token.lower))
    return token.tag === 'relative' || token.tag === 'subordinator';
  return !DEICTIC_WORDS.has(token.lower) && !IRREGULAR_TOKEN.test(token.lower);
}
