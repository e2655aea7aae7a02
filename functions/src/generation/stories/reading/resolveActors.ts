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
const SPEECH_TAG_DISTANCE = 4;

function findSubjectMention(
  { sentence, subject }: StoryClause,
  mentions: readonly Mention[],
): Mention | undefined {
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

/** Returns the antecedent of `pronoun` only when no other character could be meant. */
function findAntecedent(
  pronoun: Token,
  sentence: StorySentence,
  history: readonly Antecedent[],
): Antecedent | null {
  const gender = getPronounGender(pronoun);
  const maxDistance = sentence.quotationBefore ? SPEECH_TAG_DISTANCE : MAX_SENTENCE_DISTANCE;
  const recent = history.filter(
    (other) =>
      gender &&
      canReferTo(gender, other) &&
      sentence.index - other.sentence.index <= maxDistance &&
      (other.sentence !== sentence || other.offset < pronoun.start),
  );
  const latest = recent.at(-1);
  if (!latest?.character) return null;
  const hasRival = (list: readonly Antecedent[]): boolean =>
    list.some(({ character }) => character !== latest.character);
  if (sentence.quotationBefore && latest.sentence !== sentence) {
    const isSameParagraph = joinSpans(latest.sentence.source, sentence.source) !== null;
    if (!isSameParagraph) return hasRival(recent) ? null : latest;
  }

  if (latest.isSubject) return latest;
  // A character who was not the subject is meant only when nobody else was in view.
  return hasRival(recent) || latest.gender === 'unknown' ? null : latest;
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
  const subjects = new Set(
    clauses.filter(({ role }) => role !== 'other').map((clause) => subjectMentions.get(clause)),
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
          isSubject: subjects.has(mention),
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
  return [...events.values()];
}
