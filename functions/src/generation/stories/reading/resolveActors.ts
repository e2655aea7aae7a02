import { joinSpans } from '../../analysis/clauses';
import { isWord, type Token } from '../../language/tokens';
import type { Character, Mention, StoryClause, StoryEvent } from '../types';
import { type Antecedent, findAntecedent, findObject } from './antecedents';
import { getPronounGender, isAnimalNoun, NARRATOR_LABEL } from './readReferences';

const MIN_ANIMAL_MENTION_COUNT = 5;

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
  const characters = [...new Set(mentions.flat().map(({ character }) => character))];
  const [lead] = characters.toSorted((first, second) => second.mentionCount - first.mentionCount);
  // After "the horse fell", "he" is its rider, unless the story is about the horse.
  const isBackgroundAnimal = (character: Character): boolean =>
    character.noun !== null &&
    isAnimalNoun(character.noun) &&
    character.mentionCount < Math.max(MIN_ANIMAL_MENTION_COUNT, (lead?.mentionCount ?? 0) / 2);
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
      const antecedent =
        isObject || (candidate?.character && isBackgroundAnimal(candidate.character))
          ? null
          : candidate;
      const source = antecedent && joinSpans(antecedent.namingSentence.source, sentence.source);
      // An actor named too far away to cite is trusted only when it is the main character.
      const actor =
        source || antecedent?.character === lead ? (antecedent?.character ?? null) : null;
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
