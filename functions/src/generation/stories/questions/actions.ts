import { getContentStems } from '../../language/contentWords';
import { findNounPhraseEnd } from '../../language/phrases';
import { isNoun, isWord, type Token } from '../../language/tokens';
import { SPEECH_VERBS } from '../reading/splitClauses';
import type { Story, StoryEvent } from '../types';
import { getVerb, isFactual, isLightVerb } from './events';
import { getImportance, isPlotVerb } from './importance';
import { getClearComplement, getPredicate } from './phrasing';

/** An event whose verb and complement tell an action by themselves. */
export interface Action {
  event: StoryEvent;
  complement: Token[];
  predicate: string;
  stems: ReadonlySet<string>;
}

export function listActions(story: Story): Action[] {
  return story.events.flatMap((event) => {
    const [complement, predicate] = [getClearComplement(event), getPredicate(event)];
    const startsAction =
      ['begin', 'start'].includes(getVerb(event)?.lemma ?? '') &&
      complement?.slice(0, 2).some(({ tag }) => tag === 'verb');
    // "Told the king" leaves out what was told.
    const verb = getVerb(event)?.lemma ?? '';
    const isBareSpeech =
      (SPEECH_VERBS.has(verb) || verb === 'order') &&
      verb !== 'call' &&
      !complement?.some((token) => isWord(token, 'to', 'about', 'for'));
    if (
      !isFactual(event, story) ||
      isBareSpeech ||
      (isLightVerb(event) && !startsAction) ||
      !predicate ||
      !complement ||
      !isNoun(complement.at(-1))
    )
      return [];
    return { event, complement, predicate, stems: getContentStems(predicate) };
  });
}

function hasObject({ complement }: Action): boolean {
  const start = isWord(complement[0], 'up', 'out', 'off') ? 1 : 0;
  return findNounPhraseEnd(complement, start) > start;
}

/** Returns from 0 to 1 how likely it is that `action` matters to the plot. */
export function getSignificance(action: Action, story: Story): number {
  return (
    getImportance(action.complement, story) * 0.45 +
    Number(isPlotVerb(action.event)) * 0.4 +
    Number(hasObject(action)) * 0.15
  );
}
