import { getWordStem } from '../../language/contentWords';
import { createWordSet, isNoun, isWord, type Token } from '../../language/tokens';
import type { Story, StoryEvent } from '../types';
import { getVerb } from './events';

const PLOT_VERBS =
  createWordSet(`steal kill save give marry rescue trick catch escape hide find lose
  build buy sell promise break win help eat send invite discover chase attack offer demand order free
  burn bake plant sew share meet lend loan borrow pay warn teach defeat fight bury swallow bite shoot
  lock collect feed choose write paint cook mend fix destroy forget refuse receive capture release
  invent create hatch trap follow snatch seize organise organize visit divide apologise apologize
  accept thank forgive punish reward betray scold challenge beat adopt cure heal frighten scare sting
  banish outwit persuade suggest solve spill smash rob flee bring die hug
  drown sink`);
/** Objects that turn a plot verb into an idiom: "caught sight", "gave himself up". */
const IDIOM_WORDS = createWordSet('sight glimpse way hold breath himself herself itself');
const BACKGROUND_NOUNS =
  createWordSet(`head hand arm leg foot eye face mouth back way time day night morning
  evening moment minute side corner room door floor ground place thing end top bottom lot bit while home
  air voice word mind heart rest part`);

/** Returns from 0 to 1 how much the story dwells on the things and people that `tokens` name. */
export function getImportance(tokens: readonly Token[], story: Story): number {
  const counts = tokens
    .filter((token) => isNoun(token) && !BACKGROUND_NOUNS.has(token.lemma))
    .map(({ lower }) => story.stemCounts.get(getWordStem(lower)) ?? 0);
  return Math.min(1, Math.max(0, ...counts.map((count) => count - 1)) / 3);
}

/** True for a verb that tends to move a plot on, unlike "walk" or "open". */
export function isPlotVerb(event: StoryEvent): boolean {
  const isIdiom = event.complement.slice(0, 3).some(({ lower }) => IDIOM_WORDS.has(lower));
  // "Gave a scream" is one verb in two words.
  const object = event.complement.find(isNoun)?.lemma ?? '';
  const isLightGiving =
    getVerb(event)?.lemma === 'give' &&
    isWord(event.complement[0], 'a', 'an') &&
    /^(?:scream|cry|shout|sigh|laugh|smile|nod|look|start|jump|groan|roar|yell|shriek|gasp|push|pull|tug)$/.test(
      object,
    );
  return !isIdiom && !isLightGiving && PLOT_VERBS.has(getVerb(event)?.lemma ?? '');
}
