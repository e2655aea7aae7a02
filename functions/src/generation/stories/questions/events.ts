import { createWordSet, type Token } from '../../language/tokens';
import type { Story, StoryEvent } from '../types';

const NEARBY_DISTANCE = 2;
/** Verbs that tell nothing of the plot on their own. */
const LIGHT_VERBS =
  createWordSet(`be have do say seem look turn nod smile stand sit think know feel begin
  start keep happen mean become get wonder reply answer continue add stop let grow appear sigh shake
  stare glance pause believe suppose remain like speak exclaim cry use need fall sleep wake`);

export function getVerb({ verbs }: StoryEvent): Token | undefined {
  return verbs.at(-1);
}

export function isLightVerb(event: StoryEvent): boolean {
  return LIGHT_VERBS.has(getVerb(event)?.lemma ?? 'be');
}

export function isNegated({ verbs, complement }: StoryEvent): boolean {
  return [...verbs, ...complement.slice(0, 1)].some(({ lower }) =>
    /^(?:not|never|hardly|scarcely|almost|nearly|no)$|n't$/.test(lower),
  );
}

export function isPast({ verbs }: StoryEvent): boolean {
  return verbs.some(
    ({ verbForm, lower }) =>
      verbForm === 'past' || verbForm === 'participle' || /^(?:could|would|didn)/.test(lower),
  );
}

/** Returns the auxiliary and the verb that a question on `event` uses, or null for a complex tense. */
export function getQuestionVerbs(event: StoryEvent): [auxiliary: string, verb: string] | null {
  const [first, second, third] = event.verbs.filter(({ tag }) => tag !== 'adverb');
  if (!first || third || first.tag === 'modal' || first.lower === 'there') return null;
  if (second) {
    const isCompound =
      first.lemma === 'be'
        ? second.verbForm === 'gerund'
        : first.lower === 'had' && second.lemma !== 'be';
    return isCompound ? [first.lower, second.lower] : null;
  }
  if (first.lemma === 'be') return [first.lower, ''];
  if (isPast(event)) return ['did', first.lemma];
  return [event.actor?.gender === 'plural' ? 'do' : 'does', first.lemma];
}

/** True for a main clause, and for a past "when" or "who" clause, which is just as true. */
export function isAsserted(event: StoryEvent): boolean {
  const isPresupposed =
    ['when', 'after', 'who', 'till', 'until'].includes(event.link) &&
    isPast(event) &&
    !/\b(?:would|should|could|whoever)\b/.test(event.sentence.text);
  return event.role === 'main' || event.role === 'result' || isPresupposed;
}

/** True when the story states that a known character really did or was what `event` says. */
export function isFactual(event: StoryEvent, story: Story): boolean {
  const { actor, sentence } = event;
  const isSupposed = /\?$|^Had |\b(?:if|dream(?:ed|t)|imagined|pretended|perhaps|maybe)\b/i.test(
    sentence.text,
  );
  const isCutOff = /^\p{Ll}/u.test(sentence.text) && !sentence.quotationBefore;
  // A present tense in a story told in the past is an aside, or a noun tagged as a verb.
  if (story.isPastTense && !isPast(event)) return false;
  return (
    isAsserted(event) &&
    actor !== null &&
    !isSupposed &&
    !isCutOff &&
    !isNegated(event) &&
    getQuestionVerbs(event) !== null
  );
}

export function listSiblings(
  event: StoryEvent,
  story: Story,
): { before: StoryEvent | undefined; after: StoryEvent | undefined } {
  const index = story.events.indexOf(event);
  const [before, after] = [story.events[index - 1], story.events[index + 1]].map((other) =>
    other?.sentence === event.sentence ? other : undefined,
  );
  return { before, after };
}

/** Returns the content stems of the narration and speech around `event`. */
export function getNearbyStems(
  { sentence }: StoryEvent,
  story: Story,
  distance = NEARBY_DISTANCE,
): ReadonlySet<string> {
  const nearby = story.sentences.slice(
    Math.max(0, sentence.index - distance),
    sentence.index + distance + 1,
  );
  return new Set(
    nearby.flatMap((other) =>
      [other, other.quotationBefore, other.quotationAfter].flatMap((part) => [
        ...(part?.stems ?? []),
      ]),
    ),
  );
}

export function getEventKey({ sentence, verbs }: StoryEvent): string {
  return `${sentence.index}:${verbs[0]?.start}`;
}
