import { isNoun, isWord, type Token } from '../../language/tokens';
import type { Story, StoryEvent, StoryQuestion } from '../types';
import { isAsserted, isPast, listSiblings } from './events';
import { FEELINGS, selectAdjectives } from './motiveOptions';
import { createQuestion, getState } from './motives';
import { capitalizeOptions } from './nounOptions';
import { getPronoun } from './phrasing';
import { quoteClause } from './quoteClause';

const MIN_MENTION_COUNT = 4;
/** Feelings strong enough to mark a turn in the plot, so that a question needs no occasion. */
const STRONG_FEELING =
  /^(?:furious|angry|enraged|terrified|frightened|afraid|scared|nervous|worried|delighted|overjoyed|thrilled|heartbroken|miserable|sad|lonely|jealous|ashamed)$/;

/** Feelings that a story seldom implies without naming them. The first of a group is the option. */
const RARE_FEELINGS = [
  'bored',
  'jealous envious',
  'embarrassed ashamed',
  'homesick lonely',
  'sleepy tired',
  'shy timid',
].map((group) => group.split(' '));

/** Returns the "when" clause before or after `event`. */
function describeWhenClause(event: StoryEvent, story: Story): string | null {
  const { tokens } = event.sentence;
  const { after } = listSiblings(event, story);
  const openingIndex = tokens.findIndex((token, index) => index < 3 && isWord(token, 'when'));
  const firstMain = story.events.find(
    ({ sentence, role }) => sentence === event.sentence && role === 'main',
  );
  const link =
    firstMain === event && openingIndex >= 0
      ? tokens[openingIndex]
      : tokens.find(
          (token) =>
            after?.link === 'when' &&
            isWord(token, 'when') &&
            token.start > (event.verbs[0]?.start ?? 0),
        );
  const clause = quoteClause(link, event, story, []);
  if (!clause || clause.split(' ').length < 5) return null;
  return clause.replace(event.actorLabel, getPronoun(event.actor) ?? event.actorLabel);
}

/** Returns what the feeling `state` is about, worded to follow "how did Pip feel". */
function describeOccasion(event: StoryEvent, state: Token, story: Story): string | null {
  const [link, next] = event.sentence.tokens.filter(({ start }) => start > state.start);
  const phrase = quoteClause(link, event, story, []);
  const hasNoun = event.complement.some((token) => token.start > state.start && isNoun(token));
  const pronoun = getPronoun(event.actor);
  if (isWord(link, 'to')) {
    const pastTense = {
      see: 'saw',
      hear: 'heard',
      find: 'found',
      receive: 'received',
      meet: 'met',
      learn: 'learned',
    }[next?.lower ?? ''];
    if (!phrase || !pastTense || !hasNoun) return null;
    return pronoun && isPast(event)
      ? phrase.replace(/^to \w+/, `when ${pronoun} ${pastTense}`)
      : phrase;
  }
  if (isWord(link, 'at', 'about') && hasNoun) return phrase && phrase.replace(/^at /, 'about ');
  return link?.tag === 'preposition' ? null : describeWhenClause(event, story);
}

function askFeeling(event: StoryEvent, story: Story): StoryQuestion[] {
  const state = getState(event);
  const { actor, actorLabel } = event;
  if (!state || !isAsserted(event) || !actor || !FEELINGS.flat().includes(state.lower)) return [];
  // Surprise goes with any other feeling, so it is never a distractor.
  const groups = FEELINGS.slice(0, -1);
  const occasion = describeOccasion(event, state, story);
  if (occasion) {
    const options = capitalizeOptions(
      state.lower,
      selectAdjectives(groups, state.lower, event, story),
    );
    const question = `how ${isPast(event) ? 'did' : 'does'} ${actorLabel} feel ${occasion}?`;
    return createQuestion(event, question, options, 0.87);
  }
  if (!STRONG_FEELING.test(state.lower) || actor.mentionCount < MIN_MENTION_COUNT) return [];
  const storyText = story.lines
    .map(({ text }) => text)
    .join(' ')
    .toLowerCase();
  const absentGroups = RARE_FEELINGS.filter(
    (group) => !group.some((word) => storyText.includes(word)),
  );
  const options = capitalizeOptions(
    state.lower,
    selectAdjectives(absentGroups, state.lower, event, story),
  );
  const question = `which word is used to tell us how ${actorLabel} ${isPast(event) ? 'felt' : 'feels'}?`;
  return createQuestion(event, question, options, 0.76);
}

/** Asks how a character felt, where the story says so. */
export function writeFeelingQuestions(story: Story): StoryQuestion[] {
  return story.events.flatMap((event) => askFeeling(event, story));
}
