import { countShared, getContentStems } from '../../language/contentWords';
import { inflectVerb } from '../../language/inflection';
import { joinTokens } from '../../language/tokens';
import { getNearbyStems, getVerbLemma, isPast } from '../plot/events';
import type { Plot } from '../plot/readPlot';
import { isDeed, type Statement } from '../plot/statements';
import type { Character, StoryEvent } from '../types';
import { isAnimal } from './areDistinct';
import { isNamedIn } from './characterOptions';
import { sortByLengthGap } from './formatOptions';
import { fillTemplates } from './templates';

const MIN_SENTENCE_DISTANCE = 4;
const MIN_SIGNIFICANCE = 0.35;
const MAX_EXTRA_LENGTH = 30;
const MAX_NEARBY_SHARE = 0.5;
const MAX_STORY_DEED_COUNT = 2;
const POSSIBLE_ALIAS =
  /\bthe (?:\w+ )?(?:child|boy|girl|man|woman|lad|fellow|lady)\b|\b(?:his|her) (?:\w+ )?(?:son|daughter|wife|husband|mother|father)\b/;

/** Returns the actions of other scenes that resemble neither `answer` nor one another. */
export function listDistantActions(
  answer: string,
  event: StoryEvent,
  plot: Plot,
  isEligible: (action: Statement) => boolean,
): Statement[] {
  const nearbyStems = getNearbyStems(event, plot);
  const usedStems = new Set(getContentStems(answer));
  const candidates = plot.actions
    .filter(
      (action) =>
        Math.abs(action.event.sentence.index - event.sentence.index) >= MIN_SENTENCE_DISTANCE &&
        action.significance >= MIN_SIGNIFICANCE &&
        action.predicate.length <= answer.length + MAX_EXTRA_LENGTH &&
        countShared(action.stems, nearbyStems) <= action.stems.size * MAX_NEARBY_SHARE &&
        isEligible(action),
    )
    .sort((first, second) => second.significance - first.significance);
  const chosen: Statement[] = [];
  for (const action of sortByLengthGap(candidates, answer, ({ predicate }) => predicate)) {
    const stems = [...action.stems].filter((stem) => !plot.nameStems.has(stem));
    if (stems.some((stem) => usedStems.has(stem))) continue;
    stems.forEach((stem) => usedStems.add(stem));
    chosen.push(action);
  }
  return chosen;
}

/** True when `action` is another character's and would read naturally as one of `doer`'s. */
export function isTransferable(
  { event: { actor }, predicate }: Statement,
  doer: Character,
): boolean {
  return (
    actor !== null &&
    actor !== doer &&
    isAnimal(actor) === isAnimal(doer) &&
    !isNamedIn(doer, predicate) &&
    !POSSIBLE_ALIAS.test(predicate) &&
    (actor.gender === doer.gender ||
      !/\b(?:he|she|they|his|her|their|\w+sel(?:f|ves))\b/.test(predicate))
  );
}

/** Returns infinitives to offer beside `deed`: what others do in other scenes, then stock deeds. */
export function selectOtherActions(
  deed: string,
  doer: Character,
  event: StoryEvent,
  plot: Plot,
): string[] {
  const storyActions = listDistantActions(
    deed,
    event,
    plot,
    (action) =>
      isTransferable(action, doer) &&
      action.event.actor !== event.actor &&
      isDeed(action) &&
      !/^(?:decide|begin|start|try|agree|come|ask|tell)$/.test(getVerbLemma(action.event)) &&
      !action.complement.some(({ isFinite }) => isFinite),
  ).map(({ event: other, complement }) => `${getVerbLemma(other)} ${joinTokens(complement)}`);
  const stockActions = fillTemplates('deeds', deed, event, plot).filter(
    (text) => !isNamedIn(doer, text),
  );
  return [...storyActions.slice(0, MAX_STORY_DEED_COUNT), ...stockActions];
}

/** Returns stock deeds, in the tense of `event`, whose verbs the story never uses. */
export function selectInventedActions(predicate: string, event: StoryEvent, plot: Plot): string[] {
  const storyVerbs = new Set(plot.events.map(getVerbLemma));
  const form = isPast(event) ? 'past' : event.actor?.gender === 'plural' ? 'base' : 'third_person';
  return fillTemplates('deeds', predicate, event, plot)
    .filter((deed) => !storyVerbs.has(deed.replace(/ .*/, '')))
    .map((deed) =>
      deed
        .split(' and ')
        .map((part) => inflectVerb(part, form))
        .join(' and '),
    );
}
