import { isPlural, toSingular } from '../../language/inflection';
import { createWordSet, isNoun, isWord, type Token } from '../../language/tokens';
import { NARRATOR_LABEL } from '../reading/readReferences';
import { SPEECH_VERBS } from '../reading/splitClauses';
import type { Character, Referent, Story, StoryEvent, StorySentence } from '../types';
import { DEMONSTRATIVES, isSelfContained } from './isSelfContained';

const FILLER_ADVERBS =
  createWordSet(`again then also just really soon now still even quite indeed once
  however suddenly finally presently actually therefore accordingly thereupon eventually`);
const TIME_NOUNS = createWordSet('time day way night morning moment evening');

/** A phrase that can be read without the text around it. */
export interface Restatement {
  tokens: Token[];
  /** The earlier sentences that name what its pronouns stood for. */
  namingSentences: StorySentence[];
}

function isFiller(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  // These words carry meaning in "too fast", "lay still", "at once" and "again and again".
  if (isWord(token, 'too')) return !['adjective', 'adverb', 'determiner'].includes(next?.tag ?? '');
  const isIdiom = isWord(previous, 'and', 'at') || (isWord(token, 'still') && !next);
  return token.tag === 'adverb' && FILLER_ADVERBS.has(token.lower) && !isIdiom;
}

export function removeFillers(tokens: readonly Token[]): Token[] {
  return tokens.filter((token, index) => !isFiller(token, tokens[index - 1], tokens[index + 1]));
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

/** Returns `token` as it reads without the text around it, or null when it cannot. */
function restateWord(
  token: Token,
  next: Token | undefined,
  before: readonly Token[],
  actor: Character | null,
): Token | null {
  const isDemonstrative = token.tag === 'determiner' && DEMONSTRATIVES.has(token.lower);
  if (isDemonstrative && isNoun(next) && !TIME_NOUNS.has(next?.lemma ?? ''))
    return replaceText(token, 'the');
  if (isWord(token, 'so') && (next?.tag === 'adjective' || next?.verbForm === 'participle'))
    return replaceText(token, 'very');
  const isPartitive = isWord(next, 'of') && isWord(token, 'some', 'all', 'many', 'one');
  return isPartitive || isSelfContained(token, before, actor) ? token : null;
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
    const referent = findReferent(token, event, story);
    const isKnown = referent?.character != null && knownCharacters.includes(referent.character);
    if (isWord(token, 'i', 'me', 'my')) {
      if (!story.characters.some(({ label }) => label === NARRATOR_LABEL)) return null;
      restatement.tokens.push(restateFirstPerson(token, event.actor));
    } else if (referent && !isKnown) {
      // In reported speech, "he" or "she" can be someone whom only the conversation names.
      if (isWord(token, 'he', 'she') && SPEECH_VERBS.has(event.verbs.at(-1)?.lemma ?? ''))
        return null;
      restatement.tokens.push(...toTokens(token, referent));
      restatement.namingSentences.push(referent.namingSentence);
      knownCharacters.push(referent.character);
    } else {
      const word = isKnown
        ? token
        : restateWord(token, kept[index + 1], restatement.tokens, event.actor);
      if (!word) return null;
      restatement.tokens.push(word);
    }
  }
  return restatement;
}
