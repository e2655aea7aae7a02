import { findNounPhraseEnd, isComplete } from '../../language/phrases';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import { getPronounGender, NARRATOR_LABEL } from '../reading/readReferences';
import type { Character, Story, StoryEvent, StorySentence } from '../types';
import { getQuestionVerbs, getVerb, isFactual, isLightVerb, listSiblings } from './events';
import { getImportance, isPlotVerb } from './importance';

const MAX_COMPLEMENT_LENGTH = 12;
const MAX_QUOTED_LENGTH = 240;
/** Words that refer to something outside the clause. */
const POINTING_WORDS =
  createWordSet(`it its them they he she him we us our you your this that these those
  there here so such too other others another same both each either more than like else one ones own i
  something anything everything nothing someone anyone not never no`);
const FILLER_ADVERBS = createWordSet(
  'again too then also just only really soon now still even quite indeed however suddenly finally presently actually',
);
const CLAUSE_LINKS = createWordSet(
  'and but or so for because when while as after before until till where then',
);
const PARTICLES = createWordSet('up down out off in on over around about away back');
/** Verbs whose object is incomplete without the infinitive after it: "told the boy to wait". */
export const REQUEST_VERBS = createWordSet(
  'ask tell order beg warn advise invite command want allow cause force',
);

function refersToActor(token: Token, actor: Character | null): boolean {
  if (isWord(token, 'their', 'themselves')) return actor?.gender === 'plural';
  if (isWord(token, 'my', 'me', 'myself')) return false;
  const gender = getPronounGender(token);
  if (!gender) return true;
  const isOwn = token.tag === 'determiner' || token.lower.endsWith('self');
  return isOwn && actor !== null && [gender, 'unknown'].includes(actor.gender);
}

/** True when `tokens` form a finished phrase that needs nothing but the actor to be understood. */
export function isClear(tokens: readonly Token[], actor: Character | null): boolean {
  const last = tokens.at(-1);
  const isJoinedBadly = tokens.some(
    (token, index) =>
      isWord(token, 'and', 'but') &&
      !['determiner', 'noun', 'proper', 'adjective', 'number'].includes(
        tokens[index + 1]?.tag ?? '',
      ),
  );
  const isFinished =
    last === undefined ||
    (last.tag === 'preposition'
      ? PARTICLES.has(last.lower) && tokens.length === 1
      : isComplete(tokens));
  return (
    isFinished &&
    !isJoinedBadly &&
    tokens.length <= MAX_COMPLEMENT_LENGTH &&
    tokens.every(
      (token, index) =>
        (!POINTING_WORDS.has(token.lower) ||
          (token.lower === 'one' && isWord(tokens[index + 1], 'of'))) &&
        refersToActor(token, actor) &&
        token.tag !== 'punctuation' &&
        !token.text.includes('_') &&
        !token.isFinite &&
        !(token.verbForm === 'participle' && (index === 0 || isNoun(tokens[index - 1]))),
    )
  );
}

/** Returns the complement, shortened at a phrase boundary when its end is unclear, or null. */
export function getClearComplement(event: StoryEvent): Token[] | null {
  const tokens = event.complement.filter(({ lower }) => !FILLER_ADVERBS.has(lower));
  const isCutOff =
    event.complement.at(-1) === event.sentence.tokens.at(-1) && !event.sentence.quotationAfter;
  const following = event.sentence.tokens.find(
    ({ start }) => start >= ((event.complement.at(-1) ?? event.verbs.at(-1))?.end ?? 0),
  );
  const isRestricted =
    following !== undefined &&
    following.tag !== 'punctuation' &&
    !CLAUSE_LINKS.has(following.lower);
  if (isCutOff) return null;
  const boundaries = tokens.flatMap((token, index) => {
    const startsPhrase =
      (token.tag === 'preposition' && !isWord(token, 'of') && !PARTICLES.has(token.lower)) ||
      isWord(token, 'and', 'to', 'in', 'on');
    const isRequest = token.tag === 'infinitive' && REQUEST_VERBS.has(getVerb(event)?.lemma ?? '');
    return startsPhrase && !isRequest && isNoun(tokens[index - 1]) ? [index] : [];
  });
  // The last phrase is unfinished when a clause continues it: "asked the boy who found it".
  const ends = isRestricted ? boundaries : [...boundaries, tokens.length];
  // "Put the crown" is unfinished without its place.
  const needsPlace =
    /^(?:put|place|lay)$/.test(getVerb(event)?.lemma ?? '') &&
    tokens.some(({ tag }) => tag === 'preposition');
  const end = ends.findLast(
    (index) =>
      isClear(tokens.slice(0, index), event.actor) &&
      (!needsPlace ||
        tokens
          .slice(0, index)
          .some(({ tag, lower }) => tag === 'preposition' || PARTICLES.has(lower))),
  );
  return end === undefined ? null : tokens.slice(0, end);
}

/** Returns the verbs and the complement as printed, or null when they are unclear alone. */
export function getPredicate(event: StoryEvent): string | null {
  const complement = getClearComplement(event);
  const verbs = event.verbs.filter(
    ({ lower }) =>
      !FILLER_ADVERBS.has(lower) && !/^very$|^(?!fly|reply|hardly|nearly)\w{4,}ly$/.test(lower),
  );
  return complement && joinTokens([...verbs, ...complement]);
}

export function getPronoun(actor: Character | null): string | null {
  const pronouns = { male: 'he', female: 'she', plural: 'they', unknown: null };
  return actor && actor.label !== NARRATOR_LABEL ? pronouns[actor.gender] : null;
}

/** Returns `clause` as words that follow a mention of `knownActor`, or null when it is unclear. */
export function describeClause(clause: StoryEvent, knownActor: Character | null): string | null {
  const predicate = getPredicate(clause);
  const { subject, actor, actorLabel } = clause;
  if (
    !predicate ||
    getClearComplement(clause)?.length !==
      clause.complement.filter(({ lower }) => !FILLER_ADVERBS.has(lower)).length
  )
    return null;
  if (actor)
    return `${(actor === knownActor ? getPronoun(actor) : null) ?? actorLabel} ${predicate}`;
  const isThing =
    isNoun(subject.at(-1)) && findNounPhraseEnd(subject, 0) > 0 && isClear(subject, knownActor);
  return isThing ? `${joinTokens(subject)} ${predicate}` : null;
}

/** Returns the "when …" clause that dates `event`, or an empty string. */
export function describeTime(event: StoryEvent, story: Story): string {
  const { before, after } = listSiblings(event, story);
  const isFronted = (clause: StoryEvent | undefined): boolean =>
    clause !== undefined && listSiblings(clause, story).before?.role !== 'main';
  const isTrailing =
    after?.role === 'time' &&
    event.complement.at(-1)?.end ===
      (event.sentence.tokens.find(
        (token) => token.lower === after.link && token.start > (getVerb(event)?.start ?? 0),
      )?.start as number) -
        1;
  const clause =
    before?.role === 'time' && isFronted(before) ? before : isTrailing ? after : undefined;
  if (
    !clause ||
    !['when', 'while', 'after', 'as', 'before'].includes(clause.link) ||
    listSiblings(clause, story).after?.role === 'other'
  )
    return '';
  const text = describeClause(clause, event.actor);
  const hasContent =
    [...clause.subject, ...clause.complement].some(isNoun) &&
    !isWord(clause.subject[0], 'time') &&
    clause.complement.length > 0;
  return text && hasContent ? ` ${clause.link === 'as' ? 'just as' : clause.link} ${text}` : '';
}

/** Returns the action told directly before `event`, when it is clear enough to date it. */
export function findPreviousAction(event: StoryEvent, story: Story): StoryEvent | null {
  const previous = story.events
    .slice(0, story.events.indexOf(event))
    .findLast(({ role }) => role !== 'other' && role !== 'reason');
  if (!previous || event.sentence.index - previous.sentence.index > 1 || previous.role === 'time')
    return null;
  const isNewScene =
    /^(?:one|the next|next|many|some|years?|later|meanwhile|after a|every)\b/i.test(
      event.sentence.text,
    ) || event.sentence.quotationBefore !== null;
  if (previous.sentence !== event.sentence && (isNewScene || previous.sentence.quotationAfter))
    return null;
  const isAction =
    isFactual(previous, story) &&
    !isLightVerb(previous) &&
    getQuestionVerbs(previous)?.[0].startsWith('d') === true;
  const matters =
    getImportance(previous.complement, story) + Number(isPlotVerb(previous)) > 0.6 &&
    previous.complement.some(isNoun);
  return isAction && matters && !/^(?:want|live|love|try)$/.test(getVerb(previous)?.lemma ?? '')
    ? previous
    : null;
}

export function explainSentence({ text: printed }: StorySentence): string {
  const text = /^\p{Ll}/u.test(printed) ? `…${printed}` : printed;
  const quoted =
    text.length > MAX_QUOTED_LENGTH
      ? text.slice(0, text.lastIndexOf(' ', MAX_QUOTED_LENGTH))
      : text;
  return `The text says: “${quoted.replace(/[,;:]$/, '')}${/[.!?]$/.test(quoted) ? '' : '…'}”`;
}

/** Quotes the sentence of `event`, and says who its pronoun is. */
export function explainEvent(event: StoryEvent, lastEvent = event): string {
  const { sentence, actorLabel } = event;
  const subject = event.subject[0] ?? event.subjectClause?.subject[0];
  const start = Math.min(
    subject?.start ?? Infinity,
    (event.subjectClause ?? event).verbs[0]?.start ?? 0,
  );
  const end = (lastEvent.complement.at(-1) ?? lastEvent.verbs.at(-1))?.end ?? sentence.text.length;
  const quoted =
    sentence.text.length <= MAX_QUOTED_LENGTH && /^\p{Lu}.*[.!]$/u.test(sentence.text)
      ? sentence.text
      : `…${sentence.text.slice(start, end)}…`;
  const pronounNote =
    actorLabel &&
    getPronounGender(subject) &&
    event.subject.length <= 1 &&
    subject?.tag === 'pronoun'
      ? ` Here “${subject.lower}” is ${actorLabel}.`
      : '';
  return `The text says: “${quoted}”${pronounNote}`;
}
