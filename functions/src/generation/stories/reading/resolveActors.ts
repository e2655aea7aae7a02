import { joinSpans } from '../../analysis/clauses';
import { isWord, type Token } from '../../language/tokens';
import type { Character, Gender, Mention, StoryClause, StoryEvent, StorySentence } from '../types';
import { getPronounGender, NARRATOR_LABEL } from './findCharacters';

/** A character, or an unidentified "he" or "she", that a later pronoun may refer to. */
interface Antecedent {
  character: Character | null;
  label: string;
  gender: Gender;
  sentence: StorySentence;
  /** Offset in the sentence. */
  offset: number;
  isSubject: boolean;
  /** The sentence that last named the character. */
  namingSentence: StorySentence;
}

const MAX_SENTENCE_DISTANCE = 2;
const RIVAL_DISTANCE = 6;
const SPEECH_TAG_DISTANCE = 4;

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

function canReferTo(gender: Gender, antecedent: Antecedent): boolean {
  const isCompatible = antecedent.gender === gender || antecedent.gender === 'unknown';
  return isCompatible && antecedent.character?.label !== NARRATOR_LABEL;
}

/** Returns the one character of `gender` that the story has had in view for a long stretch. */
function findSoleCandidate(gender: Gender, history: readonly Antecedent[]): Antecedent | null {
  const named = history.filter(
    (other) =>
      other.character !== null &&
      other.namingSentence === other.sentence &&
      canReferTo(gender, other),
  );
  const latest = named.findLast((other) => other.gender === gender);
  const rivals = named.filter(
    (other) =>
      other.character !== latest?.character &&
      other.sentence.index >= (latest?.sentence.index ?? 0) - RIVAL_DISTANCE &&
      (other.gender === gender || other.isSubject),
  );
  return latest && rivals.length === 0 ? latest : null;
}

/** Returns the antecedent of `pronoun` only when no other character could be meant. */
function findAntecedent(
  pronoun: Token,
  sentence: StorySentence,
  history: readonly Antecedent[],
): Antecedent | null {
  const gender = getPronounGender(pronoun) ?? 'unknown';
  const earlier = history.filter(
    (other) => other.sentence !== sentence || other.offset < pronoun.start,
  );
  const maxDistance = sentence.quotationBefore ? SPEECH_TAG_DISTANCE : MAX_SENTENCE_DISTANCE;
  const recent = earlier.filter(
    (other) => canReferTo(gender, other) && sentence.index - other.sentence.index <= maxDistance,
  );
  const latest = recent.at(-1);
  if (!latest?.character) return findSoleCandidate(gender, earlier);
  const hasRival = recent.some(({ character }) => character !== latest.character);
  // A new paragraph of dialogue usually changes the speaker.
  const startsTurn =
    sentence.quotationBefore !== null &&
    joinSpans(latest.sentence.source, sentence.source) === null;
  if (latest.isSubject && !startsTurn) return latest;
  return hasRival ||
    (latest.gender === 'unknown' && !latest.isSubject && latest.sentence !== sentence)
    ? findSoleCandidate(gender, earlier)
    : latest;
}

/** Returns the only character in view, other than the actor, who could be the object of `event`. */
function findObject(
  gender: Gender,
  { actor, sentence, verbs }: StoryEvent,
  history: readonly Antecedent[],
): Antecedent | null {
  const others = history.filter(
    (other) =>
      other.character !== actor &&
      canReferTo(gender, other) &&
      (other.sentence === sentence
        ? other.offset < (verbs[0]?.start ?? 0)
        : sentence.index - other.sentence.index <= MAX_SENTENCE_DISTANCE),
  );
  const latest = others.at(-1);
  const isOnly = others.every(({ character }) => character === latest?.character);
  return latest?.character && latest.gender === gender && isOnly ? latest : null;
}

/** Returns the actor of "the hare and the fox ran", and of a "they" that directly follows a group. */
function resolveGroup(
  { subject, sentence }: StoryClause,
  mentions: readonly Mention[],
  earlier: readonly StoryEvent[],
): Pick<StoryEvent, 'actor' | 'actorLabel' | 'source'> | null {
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
    return { actor, actorLabel: label, source: sentence.source };
  }
  const previous = earlier.at(-1);
  if (subject.length !== 1 || !isWord(subject[0], 'they') || previous?.actor?.gender !== 'plural')
    return null;
  const source = joinSpans(previous.source, sentence.source);
  const hasRival = previous.complement.some(
    ({ tag, isPlural }) => tag === 'proper' || isPlural === true,
  );
  return source && !hasRival && sentence.index - previous.sentence.index <= 1
    ? { actor: previous.actor, actorLabel: previous.actorLabel, source }
    : null;
}

/** Gives each clause the character who is its subject, resolving "he" and "she" where that is safe. */
export function resolveActors(
  clauses: readonly StoryClause[],
  mentions: readonly Mention[][],
): StoryEvent[] {
  const events = new Map<StoryClause, StoryEvent>();
  const subjectMentions = new Map(
    clauses.map((clause) => [
      clause,
      findSubjectMention(clause, mentions[clause.sentence.index] ?? []),
    ]),
  );
  // The subject of "when the baker had helped" need not be the "he" of the main clause.
  const subjects = new Set(
    clauses
      .filter(({ role }) => role === 'main' || role === 'result')
      .map((clause) => subjectMentions.get(clause)),
  );
  let history: Antecedent[] = [];
  const remember = (antecedents: Antecedent[]): void => {
    history = [...history.slice(-40), ...antecedents].sort(
      (a, b) => a.sentence.index - b.sentence.index || a.offset - b.offset,
    );
  };

  clauses.forEach((clause, index) => {
    const { sentence, subject, subjectClause, complement } = clause;
    if (clauses[index - 1]?.sentence !== sentence) {
      remember(
        (mentions[sentence.index] ?? []).map((mention) => ({
          character: mention.character,
          label: mention.label,
          gender: mention.character.gender,
          sentence,
          offset: sentence.tokens[mention.end - 1]?.start ?? 0,
          isSubject: subjects.has(mention) || isWord(sentence.tokens[mention.start - 2], 'name'),
          namingSentence: sentence,
        })),
      );
    }
    const [first] = subject;
    const gender = subject.length === 1 ? getPronounGender(first) : null;
    const shared = subjectClause && events.get(subjectClause);
    let event: StoryEvent = {
      ...clause,
      actor: subjectMentions.get(clause)?.character ?? null,
      actorLabel: subjectMentions.get(clause)?.label ?? '',
      source: sentence.source,
      isActorCited: true,
    };
    if (shared)
      event = {
        ...event,
        actor: shared.actor,
        actorLabel: shared.actorLabel,
        source: shared.source,
        isActorCited: shared.isActorCited,
      };
    const group = shared
      ? null
      : resolveGroup(clause, mentions[sentence.index] ?? [], [...events.values()]);
    if (group) event = { ...event, ...group };
    if (first && gender) {
      // In "When she woke, Mina ran" the pronoun may point forwards.
      const following =
        clause.role === 'time' && clauses[index - 1]?.sentence !== sentence
          ? subjectMentions.get(clauses[index + 1] ?? clause)
          : undefined;
      const candidate =
        following && [gender, 'unknown'].includes(following.character.gender)
          ? null
          : findAntecedent(first, sentence, history);
      // In "she chased the spider", the pronoun is not the spider.
      const isObject = mentions[sentence.index]?.some(
        ({ character, end }) =>
          character === candidate?.character &&
          complement.some((token) => token === sentence.tokens[end - 1]),
      );
      const antecedent = isObject ? null : candidate;
      const source = antecedent && joinSpans(antecedent.namingSentence.source, sentence.source);
      const actor = antecedent?.character ?? null;
      const label = antecedent?.label ?? '';
      event = {
        ...event,
        actor,
        actorLabel: label,
        source: source ?? sentence.source,
        isActorCited: Boolean(source),
      };
      remember([
        {
          character: actor,
          label,
          gender,
          sentence,
          offset: first.start,
          isSubject: true,
          namingSentence: antecedent?.namingSentence ?? sentence,
        },
      ]);
    }
    // "Him" or "her" as a direct object is someone other than the subject, who becomes a rival.
    const namedComplement = complement.map((token, position): Token => {
      const objectGender =
        token.tag === 'pronoun' && isWord(token, 'him', 'her') ? getPronounGender(token) : null;
      if (!objectGender) return token;
      const object =
        event.actor && position === 0 ? findObject(objectGender, event, history) : null;
      const unknown = { character: null, label: '', namingSentence: sentence };
      remember([
        {
          ...(object ?? unknown),
          gender: objectGender,
          sentence,
          offset: token.start,
          isSubject: false,
        },
      ]);
      return object
        ? { ...token, tag: 'proper', text: object.label, lower: object.label.toLowerCase() }
        : token;
    });
    events.set(clause, { ...event, complement: namedComplement });
  });
  // "The son" identifies nobody in a story with an eldest and a second son.
  const characters = [...new Set(mentions.flat().map(({ character }) => character))];
  const isAmbiguous = ({ actor, actorLabel }: StoryEvent): boolean =>
    actorLabel === `the ${actor?.noun}` &&
    characters.some(
      (character) =>
        character !== actor &&
        character.noun === actor?.noun &&
        character.gender !== 'plural' &&
        actor.gender !== 'plural',
    );
  return [...events.values()].map((event) =>
    isAmbiguous(event) ? { ...event, actor: null, actorLabel: '' } : event,
  );
}
