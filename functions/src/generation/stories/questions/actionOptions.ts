import { countShared, getContentStems } from '../../language/contentWords';
import { getVerbReadings } from '../../language/inflection';
import { shuffleSeeded } from '../../language/seededRandom';
import { createWordSet } from '../../language/tokens';
import { getPronounGender } from '../reading/readReferences';
import type { Story, StoryEvent } from '../types';
import type { Action } from './actions';
import { getNearbyStems, getQuestionVerbs, getVerb } from './events';
import { isNamedIn } from './otherCharacters';

const DISTRACTOR_COUNT = 3;
const MIN_SENTENCE_DISTANCE = 4;
export const INTENTION_VERBS = createWordSet(
  'want decide promise plan agree offer try refuse wish hope',
);

export function isDeed(event: StoryEvent): boolean {
  return !/^(?:see|hear|find|meet|notice|lose|want|fall|forget|love|live|miss|receive)$/.test(
    getVerb(event)?.lemma ?? '',
  );
}

export function getGender({ complement }: Action): string | null {
  return complement.map(getPronounGender).find(Boolean) ?? null;
}

/** Returns actions from other parts of the story that `action`'s actor could be said to do. */
export function selectOtherActions(
  action: Action,
  actions: readonly Action[],
  story: Story,
  stemText: string,
): Action[] {
  const { event, predicate } = action;
  const nearbyStems = getNearbyStems(event, story);
  const questionStems = getContentStems(stemText);
  const chosen: Action[] = [];
  const eligible = shuffleSeeded(actions, predicate).filter(
    (other) =>
      Math.abs(other.event.sentence.index - event.sentence.index) >= MIN_SENTENCE_DISTANCE &&
      getQuestionVerbs(other.event)?.[0] === getQuestionVerbs(event)?.[0] &&
      [null, event.actor?.gender].includes(getGender(other) as never) &&
      !/\btheir\b/.test(other.predicate) &&
      !INTENTION_VERBS.has(getVerb(other.event)?.lemma ?? '') &&
      isDeed(other.event) &&
      event.actor !== null &&
      !isNamedIn(event.actor, other.predicate) &&
      countShared(other.stems, nearbyStems) <= other.stems.size / 2 &&
      countShared(other.stems, questionStems) < 2,
  );
  const getLengthGap = (other: Action): number =>
    Math.floor(Math.abs(other.predicate.length - predicate.length) / 12);
  for (const other of eligible.sort(
    (first, second) => getLengthGap(first) - getLengthGap(second),
  )) {
    const isNew = [action, ...chosen].every(
      (known) =>
        getVerb(known.event)?.lemma !== getVerb(other.event)?.lemma &&
        countShared(known.stems, other.stems) < 2,
    );
    if (isNew && chosen.length < DISTRACTOR_COUNT) chosen.push(other);
  }
  return chosen;
}

/** Turns "quickly hid in a barn" into "hide in a barn". */
export function toInfinitive(predicate: string): string {
  const words = predicate.split(' ');
  const lemmas = words.map(
    (word) =>
      getVerbReadings(word).find(({ form }) => form === 'past' || form === 'third_person')?.lemma,
  );
  const index = lemmas.findIndex(Boolean);
  return [lemmas[index], ...words.slice(index + 1)].join(' ');
}
