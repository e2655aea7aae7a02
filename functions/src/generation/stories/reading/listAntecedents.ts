import { findNounPhraseEnd } from '../../language/phrases';
import { isWord } from '../../language/tokens';
import type { Mention, StoryClause, StorySentence } from '../types';
import { getPronounGender } from './animacy';
import type { Antecedent } from './antecedents';

export function findSubjectMention(
  { sentence, subject, link, verbs }: StoryClause,
  mentions: readonly Mention[],
): Mention | undefined {
  if (link === 'who' && subject.length === 0) {
    const linkIndex = sentence.tokens.findLastIndex(
      (token) => token.lower === 'who' && token.start < (verbs[0]?.start ?? 0),
    );
    const nounEnd = isWord(sentence.tokens[linkIndex - 1], ',') ? linkIndex - 1 : linkIndex;
    return mentions.find(
      ({ start, end }) => end === nounEnd && !isWord(sentence.tokens[start - 1], 'of'),
    );
  }
  // "The captain of the guard", "a beggar in rags" and "Pip the mouse" are named by their first noun phrase.
  const head = subject[findNounPhraseEnd(subject, 0) - 1];
  const isCompound =
    isWord(subject[findNounPhraseEnd(subject, 0)], 'and', 'or') ||
    (subject.length > 1 && subject.at(-1)?.tag === 'pronoun');
  const isOpener =
    subject.length > findNounPhraseEnd(subject, 0) && isWord(subject[0], 'one', 'that', 'next');
  return isCompound || isOpener
    ? undefined
    : mentions.find(({ end }) => sentence.tokens[end - 1] === head);
}

export function getSubjectRole({ role }: StoryClause): Antecedent['role'] {
  return role === 'main' || role === 'result' ? 'subject' : 'subordinate';
}

/** Returns the mentions of one sentence as antecedents. `clauses` are those of the sentence. */
export function listAntecedents(
  sentence: StorySentence,
  clauses: readonly StoryClause[],
  mentions: readonly Mention[],
): Antecedent[] {
  const { tokens } = sentence;
  const getRole = (mention: Mention): Antecedent['role'] => {
    // The main clause of "the priest, who was passing, looked up" comes after the relative one.
    const clause = clauses.findLast((other) => findSubjectMention(other, mentions) === mention);
    if (tokens[mention.end - 1]?.tag === 'possessive') return 'owner';
    if (clause) return getSubjectRole(clause);
    // "There lived a king" and "her name was Mina" introduce the topic of the next sentence.
    const before = tokens.slice(Math.max(0, mention.start - 3), mention.start);
    if (before.some((token) => isWord(token, 'there', 'name', 'named'))) return 'subject';
    // "His son" keeps the attention on the owner.
    const isOwned = getPronounGender(tokens[mention.start]) !== null;
    return !isOwned && (before.at(-1)?.tag === 'verb' || isWord(before.at(-1), 'to'))
      ? 'object'
      : 'other';
  };
  // "A kind man" in "he was a kind man" is nobody new.
  const isPredicate = ({ start }: Mention): boolean =>
    (isWord(tokens[start], 'a', 'an') && isWord(tokens[start - 1], 'like', 'as')) ||
    (tokens[start]?.tag === 'determiner' &&
      tokens[start - 1]?.lemma === 'be' &&
      !isWord(tokens[start - 2], 'there', 'it'));
  const named = mentions
    .filter((mention) => !isPredicate(mention))
    .map((mention): Antecedent => ({
      character: mention.character,
      label: mention.label,
      gender: mention.character.gender,
      sentence,
      offset: tokens[mention.end - 1]?.start ?? 0,
      role: getRole(mention),
      namingSentence: sentence,
    }));
  // After "Her mother was tall", "she" may be the mother or the daughter.
  const possessors = named.filter(
    ({ role, gender, offset }) =>
      role === 'subject' &&
      mentions.some(
        ({ start, end }) =>
          tokens[end - 1]?.start === offset && getPronounGender(tokens[start]) === gender,
      ),
  );
  return [
    ...named,
    ...possessors.map((other): Antecedent => ({
      ...other,
      character: null,
      role: 'possessor',
      offset: sentence.text.length,
    })),
  ];
}
