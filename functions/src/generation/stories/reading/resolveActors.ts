import { joinSpans } from '../../analysis/clauses';
import { isWord, type Token } from '../../language/tokens';
import type { Character, Mention, StoryClause, StoryEvent, StorySentence } from '../types';
import { type Antecedent, findAntecedent } from './antecedents';
import { getPronounGender, NARRATOR_LABEL } from './readReferences';
import { resolveThing } from './resolveThings';

const HISTORY_LENGTH = 60;
/** A pronoun at a smaller offset after a speech belongs to the speech tag. */
const SPEECH_TAG_LENGTH = 12;
const MAX_NAMESAKE_RATIO = 4;
const REFLEXIVE_PREPOSITIONS = 'with around round about behind before beside near'.split(' ');

type Actor = Pick<StoryEvent, 'actor' | 'actorLabel' | 'source' | 'isActorCited'>;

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
  // "The captain of the guard" and "Pip the mouse" are named by their first noun phrase.
  const headIndex = subject.findIndex(
    (_, index) => index === subject.length - 1 || isWord(subject[index + 1], 'of', 'the'),
  );
  const head = subject[headIndex];
  const isCompound = subject.some(
    (token) => isWord(token, 'and', 'or') || (token.tag === 'preposition' && token.lower !== 'of'),
  );
  return isCompound || head?.tag === 'possessive'
    ? undefined
    : mentions.find(({ end }) => sentence.tokens[end - 1] === head);
}

/** Returns the actor of "the hare and the fox ran", and of a "they" that directly follows a group. */
function resolveGroup(
  { subject, sentence }: StoryClause,
  mentions: readonly Mention[],
  earlier: readonly StoryEvent[],
): Actor | null {
  const members = mentions.filter(({ end }) =>
    subject.some((token) => token === sentence.tokens[end - 1]),
  );
  if (
    members.length === 2 &&
    subject.some((token) => isWord(token, 'and')) &&
    members.every(({ character }) => character.label !== NARRATOR_LABEL)
  ) {
    const label = members.map(({ character }) => character.label).join(' and ');
    const actor = earlier.find((event) => event.actorLabel === label)?.actor ?? {
      label,
      noun: null,
      gender: 'plural',
      mentionCount: 1,
    };
    return { actor, actorLabel: label, source: sentence.source, isActorCited: true };
  }
  const previous = earlier.at(-1);
  if (subject.length !== 1 || !isWord(subject[0], 'they') || previous?.actor?.gender !== 'plural')
    return null;
  const source = joinSpans(previous.source, sentence.source);
  const hasRival = previous.complement.some(
    ({ tag, isPlural }) => tag === 'proper' || isPlural === true,
  );
  return source && !hasRival && sentence.index - previous.sentence.index <= 1
    ? { actor: previous.actor, actorLabel: previous.actorLabel, source, isActorCited: true }
    : null;
}

function isIn(tokens: readonly Token[], { end }: Mention, { sentence }: StoryClause): boolean {
  return tokens.some((token) => token === sentence.tokens[end - 1]);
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
    return before.at(-1)?.tag === 'verb' || isWord(before.at(-1), 'to') ? 'object' : 'other';
  };
  // "A kind man" in "he was a kind man" is nobody new.
  const isPredicate = ({ start }: Mention): boolean =>
    isWord(tokens[start], 'a', 'an') &&
    (isWord(tokens[start - 1], 'like', 'as') ||
      (tokens[start - 1]?.lemma === 'be' && !isWord(tokens[start - 2], 'there')));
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
  const isNewTurn = sentence.quotationBefore?.source.start === 0 && token.start < SPEECH_TAG_LENGTH;
  const query = { gender, sentence, offset: token.start, excluded, isNewTurn };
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
  const { sentence, subject, complement } = clause;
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
    source: sentence.source,
    isActorCited: true,
  };
  if (!first || !gender || mention?.character.gender === gender) return named;
  const objects = mentions
    .filter((other) => isIn(complement, other, clause))
    .map(({ character }) => character);
  const antecedent = resolvePronoun(first, clause, objects, history);
  const source = antecedent && joinSpans(antecedent.namingSentence.source, sentence.source);
  return {
    actor: antecedent?.character ?? null,
    actorLabel: antecedent?.label ?? '',
    source: source ?? sentence.source,
    isActorCited: source !== null,
  };
}

/** Returns the complement with "him" or "her" replaced by the character's label, where known. */
function resolveObjects(event: StoryEvent, history: Antecedent[]): Token[] {
  return event.complement.map((token, index): Token => {
    if (token.tag !== 'pronoun' || !isWord(token, 'him', 'her')) return token;
    // In "she took the key with her" the pronoun is the actor.
    if (isWord(event.complement[index - 1], ...REFLEXIVE_PREPOSITIONS)) return token;
    const object = resolvePronoun(token, event, [event.actor], history);
    return event.actor && object?.gender === getPronounGender(token)
      ? { ...token, tag: 'proper', text: object.label, lower: object.label.toLowerCase() }
      : token;
  });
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
): StoryEvent[] {
  const events = new Map<StoryClause, StoryEvent>();
  let history: Antecedent[] = [];
  let previous: StoryEvent | undefined;
  for (const sentence of new Set(clauses.map((clause) => clause.sentence))) {
    const mentions = allMentions[sentence.index] ?? [];
    const siblings = clauses.filter((clause) => clause.sentence === sentence);
    history = [...history.slice(-HISTORY_LENGTH), ...listAntecedents(sentence, siblings, mentions)];
    siblings.forEach((clause, index) => {
      const shared = clause.subjectClause && events.get(clause.subjectClause);
      const group = shared ? null : resolveGroup(clause, mentions, [...events.values()]);
      const { actor, actorLabel, source, isActorCited } =
        shared ?? group ?? resolveSubject(clause, siblings[index + 1], mentions, history);
      const event = { ...clause, actor, actorLabel, source, isActorCited };
      event.complement = resolveThing(event, previous);
      previous = { ...event, complement: resolveObjects(event, history) };
      events.set(clause, previous);
    });
  }
  const characters = [...new Set(allMentions.flat().map(({ character }) => character))];
  return [...events.values()].map((event) =>
    isAmbiguous(event, characters) ? { ...event, actor: null, actorLabel: '' } : event,
  );
}
