import { isPlural, toSingular } from '../../language/inflection';
import { createWordSet, isNoun, isWord, type Token } from '../../language/tokens';
import { getPronounGender, isAnimateNoun, NARRATOR_LABEL } from '../reading/readReferences';
import type { Character, Referent, Story, StoryEvent, StorySentence } from '../types';

/** Words that refer to something outside the clause. */
const DEICTIC_WORDS = createWordSet(`we us our you your yours here such others same both each either
  else ones former latter so thus instead likewise mine hers theirs another`);
const FILLER_ADVERBS =
  createWordSet(`again then also just really soon now still even quite indeed once
  however suddenly finally presently actually therefore accordingly thereupon eventually`);
const DEMONSTRATIVES = createWordSet('this that these those');

/** A phrase that can be read without the text around it. */
export interface Restatement {
  tokens: Token[];
  /** The earlier sentences that name what its pronouns stood for. */
  namingSentences: StorySentence[];
}

export function removeFillers(tokens: readonly Token[]): Token[] {
  return tokens.filter(
    (token, index) =>
      !(
        FILLER_ADVERBS.has(token.lower) &&
        token.tag === 'adverb' &&
        !isWord(tokens[index - 1], 'and', 'at') &&
        !(isWord(token, 'still') && !tokens[index + 1])
      ) &&
      !(
        isWord(token, 'too') &&
        !['adjective', 'adverb', 'determiner'].includes(tokens[index + 1]?.tag ?? '')
      ),
  );
}

function replaceText(token: Token, text: string, tag = token.tag): Token {
  return { ...token, tag, text, lower: text.toLowerCase(), lemma: text.toLowerCase() };
}

function toTokens(pronoun: Token, { character, label }: Referent): Token[] {
  if (character) return [replaceText(pronoun, label, 'proper')];
  const noun = replaceText(pronoun, label.replace(/^the /, ''), 'noun');
  return [
    replaceText(pronoun, 'the', 'determiner'),
    { ...noun, lemma: toSingular(noun.lower), isPlural: isPlural(noun.lower) },
  ];
}

function findReferent(pronoun: Token, event: StoryEvent, story: Story): Referent | undefined {
  const clause = story.eventsBySentence[event.sentence.index]?.find(
    ({ subject }) => subject[0] === pronoun && pronoun.tag === 'pronoun',
  );
  return clause?.actor
    ? { character: clause.actor, label: clause.actorLabel, namingSentence: clause.namingSentence }
    : story.referents.get(pronoun);
}

/** Returns the third-person form of "I", "me" or "my" in a clause whose subject is `actor`. */
function restateFirstPerson(token: Token, actor: Character | null): Token {
  const isOwn = actor?.label === NARRATOR_LABEL;
  if (isWord(token, 'my'))
    return isOwn
      ? replaceText(token, 'their')
      : replaceText(token, `${NARRATOR_LABEL}’s`, 'possessive');
  return replaceText(token, NARRATOR_LABEL, 'proper');
}

function isPerson({ tag, lemma }: Token): boolean {
  return tag === 'proper' || (tag === 'noun' && isAnimateNoun(lemma));
}

/** True when `token` is no pronoun, or one that `actor` or a noun of `before` explains. */
export function isSelfContained(
  token: Token,
  before: readonly Token[],
  actor: Character | null,
): boolean {
  const gender = getPronounGender(token);
  if (gender) {
    // In "feared that the fox would see him" the pronoun of the inner clause is the actor.
    const isEmbedded = before.some(
      (other) =>
        other.isFinite === true ||
        isWord(other, 'that') ||
        (other.tag === 'infinitive' &&
          before.indexOf(other) > 0 &&
          isNoun(before[before.indexOf(other) - 1]) &&
          before.some(isPerson)),
    );
    const isOwn =
      (isEmbedded && actor?.gender === gender) ||
      token.tag === 'determiner' ||
      token.lower.endsWith('self') ||
      isWord(before.at(-1), 'with', 'around', 'behind', 'after', 'before');
    return (
      isOwn && (actor?.gender === gender || actor?.gender === 'unknown' || before.some(isPerson))
    );
  }
  const hasNoun = (isPlural: boolean): boolean =>
    before.some((other) => other.tag === 'noun' && Boolean(other.isPlural) === isPlural);
  if (isWord(token, 'they', 'their', 'themselves'))
    return actor?.gender === 'plural' || hasNoun(true);
  if (isWord(token, 'them')) return hasNoun(true);
  if (isWord(token, 'its', 'itself')) return actor?.gender === 'unknown' && !hasNoun(false);
  if (isWord(token, 'some', 'any', 'none', 'many') && token.tag === 'pronoun') return false;
  if (isWord(token, 'it'))
    return (
      (hasNoun(false) && !isWord(before.at(-1), 'of', 'with', 'for', 'to', 'in')) ||
      isWord(before.at(-1), 'that')
    );
  if (isWord(token, 'one')) return false;
  if (isWord(token, 'more')) return !before.some((other) => isWord(other, 'once', 'any', 'no'));
  if (isWord(token, 'there')) return isWord(before.at(-1), 'that') || before.length === 0;
  if (DEMONSTRATIVES.has(token.lower))
    return token.tag === 'relative' || token.tag === 'subordinator';
  return (
    !DEICTIC_WORDS.has(token.lower) &&
    !/[_*'’]$|['’](?:d|ll|m|re|ve)$|^[^\p{L}\d,£$€]/u.test(token.lower.replace(/s['’]$/, ''))
  );
}

/**
 * Returns `tokens` of `event`'s sentence with each pronoun that points outside them replaced by its
 * referent, or null when one has none. The reader is taken to know the actor of `event`.
 */
export function restatePhrase(
  tokens: readonly Token[],
  event: StoryEvent,
  story: Story,
): Restatement | null {
  const restatement: Restatement = { tokens: [], namingSentences: [] };
  const knownCharacters = [event.actor];
  const kept = removeFillers(tokens);
  for (const [index, token] of kept.entries()) {
    const next = kept[index + 1];
    const referent = findReferent(token, event, story);
    const isKnown = referent?.character != null && knownCharacters.includes(referent.character);
    if (isWord(token, 'i', 'me', 'my')) {
      if (!story.characters.some(({ label }) => label === NARRATOR_LABEL)) return null;
      restatement.tokens.push(restateFirstPerson(token, event.actor));
    } else if (referent && !isKnown) {
      restatement.tokens.push(...toTokens(token, referent));
      restatement.namingSentences.push(referent.namingSentence);
      knownCharacters.push(referent.character);
    } else if (
      token.tag === 'determiner' &&
      DEMONSTRATIVES.has(token.lower) &&
      isNoun(next) &&
      !/^(?:time|day|way|night|morning|moment|evening)$/.test(next?.lemma ?? '')
    ) {
      restatement.tokens.push(replaceText(token, 'the'));
    } else if (
      isWord(token, 'so') &&
      (next?.tag === 'adjective' || next?.verbForm === 'participle')
    ) {
      restatement.tokens.push(replaceText(token, 'very'));
    } else if (
      isKnown ||
      (isWord(next, 'of') && isWord(token, 'some', 'all', 'many', 'one')) ||
      isSelfContained(token, restatement.tokens, event.actor)
    ) {
      restatement.tokens.push(token);
    } else {
      return null;
    }
  }
  return restatement;
}
