import { findNounPhraseEnd } from '../../language/phrases';
import { isWord, type Token } from '../../language/tokens';
import type {
  Actor,
  Character,
  Mention,
  Referent,
  StoryClause,
  StoryEvent,
  StorySentence,
} from '../types';
import { type Antecedent, findAntecedent } from './antecedents';
import { getPronounGender } from './readReferences';
import { resolveIt, resolvePair, resolveThey } from './resolveUngendered';
import { resolveThing } from './resolveThing';

const HISTORY_LENGTH = 60;
/** A pronoun at a smaller offset after a speech belongs to the speech tag. */
const SPEECH_TAG_LENGTH = 12;
const MIN_OBJECT_MENTION_COUNT = 3;
const MAX_NAMESAKE_RATIO = 4;
const REFLEXIVE_PREPOSITIONS = 'with around round about behind before beside near'.split(' ');

function findSubjectMention(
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

function listObjects(
  { complement, sentence }: StoryClause,
  mentions: readonly Mention[],
): Character[] {
  return mentions
    .filter(({ end }) => complement.some((token) => token === sentence.tokens[end - 1]))
    .map(({ character }) => character);
}

function getSubjectRole({ role }: StoryClause): Antecedent['role'] {
  return role === 'main' || role === 'result' ? 'subject' : 'subordinate';
}

/** Returns the mentions of one sentence as antecedents. `clauses` are those of the sentence. */
function listAntecedents(
  sentence: StorySentence,
  clauses: readonly StoryClause[],
  mentions: readonly Mention[],
): Antecedent[] {
  const { tokens } = sentence;
  const getRole = (mention: Mention): Antecedent['role'] => {
    const clause = clauses.find((other) => findSubjectMention(other, mentions) === mention);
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
  return mentions
    .filter((mention) => !isPredicate(mention))
    .map((mention) => ({
      character: mention.character,
      label: mention.label,
      gender: mention.character.gender,
      sentence,
      offset: tokens[mention.end - 1]?.start ?? 0,
      role: getRole(mention),
      namingSentence: sentence,
    }));
}

/** Resolves the pronoun `token` of `clause`, and appends the result to `history`. */
function resolvePronoun(
  token: Token,
  clause: StoryClause,
  excluded: readonly (Character | null)[],
  history: Antecedent[],
): Antecedent | null {
  const { sentence, subject } = clause;
  const gender = getPronounGender(token) ?? 'unknown';
  const isSubject = subject.includes(token);
  const lastSentence = history.findLast((other) => other.sentence !== sentence)?.sentence;
  const followsSpeech =
    lastSentence?.index !== sentence.index - 1 ||
    (lastSentence.quotationBefore ?? lastSentence.quotationAfter) !== null ||
    sentence.source.blockIndex - lastSentence.source.blockIndex !== 1;
  const isNewTurn =
    followsSpeech &&
    sentence.quotationBefore?.source.start === 0 &&
    token.start < SPEECH_TAG_LENGTH;
  const isDependent = isSubject && (clause.role === 'result' || clause.role === 'reason');
  const governor = isDependent
    ? (history.findLast(
        (other) =>
          other.sentence === sentence && other.role === 'subject' && other.offset < token.start,
      )?.character ?? null)
    : null;
  const query = { governor, gender, sentence, offset: token.start, excluded, isNewTurn };
  const antecedent = findAntecedent(query, history);
  history.push({
    ...(antecedent ?? { character: null, label: '', namingSentence: sentence }),
    gender,
    sentence,
    offset: token.start,
    role: isSubject ? getSubjectRole(clause) : 'object',
  });
  return antecedent;
}

function resolveSubject(
  clause: StoryClause,
  nextClause: StoryClause | undefined,
  mentions: readonly Mention[],
  history: Antecedent[],
): Actor {
  const { sentence, subject } = clause;
  const [first] = subject;
  const gender = subject.length === 1 ? getPronounGender(first) : null;
  // In "When she woke, Mina ran" the pronoun points forwards.
  const isFronted = clause.role === 'time' && sentence.tokens.indexOf(first as Token) <= 3;
  const mention = findSubjectMention(
    gender && isFronted ? (nextClause ?? clause) : clause,
    mentions,
  );
  const named = {
    actor: mention?.character ?? null,
    actorLabel: mention?.label ?? '',
    namingSentence: sentence,
  };
  if (!first || !gender || mention?.character.gender === gender) return named;

  const antecedent = resolvePronoun(first, clause, listObjects(clause, mentions), history);

  return {
    actor: antecedent?.character ?? null,
    actorLabel: antecedent?.label ?? '',
    namingSentence: antecedent?.namingSentence ?? sentence,
  };
}

/** Returns the referent of the object pronoun `token` of `event`, where it is certain. */
function resolveObject(
  token: Token,
  event: StoryEvent,
  previous: StoryEvent | undefined,
  mentions: readonly Mention[],
  history: Antecedent[],
): Referent | null {
  if (isWord(token, 'it', 'them')) return resolveThing(token, event, previous);
  if (token.tag !== 'pronoun' || !isWord(token, 'him', 'her')) return null;
  // In "she took the key with her" the pronoun is the actor.
  const isReflexive = isWord(
    event.complement[event.complement.indexOf(token) - 1],
    ...REFLEXIVE_PREPOSITIONS,
  );
  const object = isReflexive
    ? null
    : resolvePronoun(token, event, [event.actor, ...listObjects(event, mentions)], history);
  const isEstablished = (object?.character?.mentionCount ?? 0) >= MIN_OBJECT_MENTION_COUNT;
  return event.actor && isEstablished && object?.gender === getPronounGender(token) ? object : null;
}

/** True for a label such as "the son" in a story with an eldest and a second son. */
function isAmbiguous({ actor, actorLabel }: StoryEvent, characters: readonly Character[]): boolean {
  return (
    actorLabel === `the ${actor?.noun}` &&
    actor?.gender !== 'plural' &&
    characters.some(
      (other) =>
        other !== actor &&
        other.noun === actor?.noun &&
        other.gender !== 'plural' &&
        other.mentionCount * MAX_NAMESAKE_RATIO > actor.mentionCount,
    )
  );
}

/** Gives each clause the character who is its subject, resolving "he" and "she" where that is safe. */
export function resolveActors(
  clauses: readonly StoryClause[],
  allMentions: readonly Mention[][],
): { events: StoryEvent[]; referents: Map<Token, Referent> } {
  const referents = new Map<Token, Referent>();
  const events = new Map<StoryClause, StoryEvent>();
  let history: Antecedent[] = [];
  let previous: StoryEvent | undefined;
  for (const sentence of new Set(clauses.map((clause) => clause.sentence))) {
    const mentions = allMentions[sentence.index] ?? [];
    const siblings = clauses.filter((clause) => clause.sentence === sentence);
    history = [...history.slice(-HISTORY_LENGTH), ...listAntecedents(sentence, siblings, mentions)];
    siblings.forEach((clause, index) => {
      const shared = clause.subjectClause && events.get(clause.subjectClause);
      const earlier = [...events.values()];
      const { actor, actorLabel, namingSentence } =
        shared ??
        resolvePair(clause, mentions, earlier) ??
        resolveThey(clause, earlier) ??
        resolveIt(clause, previous) ??
        resolveSubject(clause, siblings[index + 1], mentions, history);
      const event = { ...clause, actor, actorLabel, namingSentence };
      for (const token of event.complement) {
        const referent = resolveObject(token, event, previous, mentions, history);
        if (referent) referents.set(token, referent);
      }
      events.set(clause, event);
      previous = event;
    });
  }
  const characters = [...new Set(allMentions.flat().map(({ character }) => character))];
  return {
    events: [...events.values()].map((event) =>
      isAmbiguous(event, characters) ? { ...event, actor: null, actorLabel: '' } : event,
    ),
    referents,
  };
}
