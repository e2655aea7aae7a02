import { countShared, getContentStems, getWordStem } from '../../language/contentWords';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import { getSenses } from '../../language/wordNet';
import type { Story, StoryEvent } from '../types';
import { getVerbLemma } from './events';

/** Verbs that tend to move a plot on. */
const PLOT_VERBS =
  createWordSet(`abandon accuse admit adopt advise apologise apologize apply appoint arrest attack bake
  banish beat become beg betray bind bite blame bless blind boil borrow break bring build
  bully burn bury butt buy capture carve catch challenge chase cheat choose chop collect
  comfort confess cook create crown crush cure curse cut decide declare defeat defend deliver
  demand design destroy devour die dig discover disguise donate drag drink drown earn eat
  elect enchant encourage escape exchange expel feed ferry fetch fight find fix flee flood
  fool forget forgive free frighten fulfil give gobble grant guard guide harvest hatch haul
  heal help hide hire hit hurt imprison inspire insult invent invite kick kidnap kill knit
  learn lend loan lock lose lure marry meet melt mend mock mould nurse offer order organise
  organize outrun outwit overtake owe paint pardon pay peck persuade plan plant pluck poison
  pounce pour pretend promise protect punish rear rebuild receive refuse release repair rescue
  revive reward roast rob ruin rule sail save scare scold seal seize sell send sew share
  shatter shoot shrink sink slaughter slay smash smear snatch solve spill spin spoil stab
  steal sting strangle strike suggest summon swallow swap teach tear tease tempt threaten
  throw tie trade train trample transform trap trick uproot vanish visit warn weave whip win
  wound wrap wreck write`);
/** Verbs of posture, gesture and routine movement. */
const INCIDENTAL_VERBS =
  createWordSet(`look turn nod smile stand sit sigh shake stare glance pause open close shut pick lift
  raise rub wave lean hold walk step wait watch listen laugh grin wipe scratch stretch bend lie rise
  pass enter continue stop point touch pat peep peer gaze blink clap shrug move approach mount
  keep seem appear remain stay get wake sleep finish repeat speak talk greet bow kneel do thank wear smell wink draw blow let press say`);
/** WordNet's lexicographer file for verbs of motion. */
const MOTION_FILE_NUMBER = 38;
const LINKING_VERBS = createWordSet('see begin start try take pull push set expect chance happen');
/** Nouns of idioms, settings and gestures, which a plot is seldom about. */
const BACKGROUND_NOUNS =
  createWordSet(`head hand arm leg foot eye face mouth back way time day night morning evening moment
  minute hour side corner room door floor ground place thing end top bottom lot bit while air voice word
  mind heart rest part sight glimpse hold breath finger shoulder lip knee nose ear neck direction
  distance look smile cry sigh laugh scream shout start step matter course care fact kind sort middle
  edge front surprise joy pace speed haste week year idea chair seat window fire sound noise tear attention notice use pair trouble chance turn effort attempt bed silence shine walk interest track`);
const TURNING_POINT_CUE = /\b(?:at last|finally|in the end|suddenly|so|but|one day|because)\b/i;
/** Wishes, promises, requests and reasons carry a plot; remarks seldom do. */
const INTENT_CUE =
  /\b(?:will|shall|must|want|need|wish|promise|give|please|because|if|help|let|cannot|can['’]t|sorry|never)\b|['’]ll\b/i;
/** A line with these leaves the reader asking who or what is meant. */
const DEICTIC_CUE = /\b(?:it|this|that|these|those)\b/i;
const PRONOUN_CUE = /^(?:Then|But)\b|\b(?:he|she|him|her|his|they|them)\b/i;
/** By the number of sentences that use a noun. */
const PROMINENCE_BY_COUNT = [0, 0.45, 0.7, 0.9];
const WEIGHTS = { verb: 0.35, noun: 0.35, detail: 0.12, echo: 0.1, cue: 0.08 };

export function isBackgroundNoun({ lemma }: Token): boolean {
  return BACKGROUND_NOUNS.has(lemma);
}

/** Returns from 0 to 1 how much the story dwells on the things and people that `tokens` name. */
export function getProminence(tokens: readonly Token[], story: Story): number {
  const titleStems = getContentStems(story.title ?? '');
  const counts = tokens
    .filter((token) => isNoun(token) && !isBackgroundNoun(token))
    .map(({ lower }) => getWordStem(lower.replace(/.* /, '')))
    .map((stem) =>
      titleStems.has(stem) ? PROMINENCE_BY_COUNT.length : (story.stemCounts.get(stem) ?? 0),
    );
  return PROMINENCE_BY_COUNT[Math.max(0, ...counts)] ?? 1;
}

/** True when the first object of `complement` makes its verb a gesture or an idiom: "gave a big smile". */
function isGesture(complement: readonly Token[]): boolean {
  const head = complement.find(
    (token, index) => token.tag === 'noun' && !isNoun(complement[index + 1]),
  );
  const isMeasure = isWord(
    head,
    'lot',
    'lots',
    'pair',
    'part',
    'bit',
    'end',
    'top',
    'bottom',
    'middle',
    'side',
  );
  return (
    head !== undefined &&
    isBackgroundNoun(head) &&
    !isMeasure &&
    complement
      .slice(0, complement.indexOf(head))
      .every(({ tag }) => tag !== 'preposition' && tag !== 'verb')
  );
}

export function isPlotEvent(event: StoryEvent): boolean {
  return PLOT_VERBS.has(getVerbLemma(event)) && !isGesture(event.complement);
}

/** True for a verb of motion, or another that mostly links one scene to the next. */
export function isLinkingVerb(verb: string): boolean {
  return (
    !PLOT_VERBS.has(verb) &&
    (LINKING_VERBS.has(verb) || getSenses(verb, 'verb')[0]?.fileNumber === MOTION_FILE_NUMBER)
  );
}

export function isIncidentalVerb(verb: string): boolean {
  return INCIDENTAL_VERBS.has(verb);
}

function getVerbWeight(verb: string): number {
  if (PLOT_VERBS.has(verb)) return 1;
  if (isIncidentalVerb(verb)) return -0.2;
  return isLinkingVerb(verb) ? 0.1 : 0.45;
}

/** Returns from 0 to 1 how likely it is that `event`, told with `complement`, matters to the plot. */
export function getSignificance(
  event: StoryEvent,
  complement: readonly Token[],
  story: Story,
): number {
  const isIdiom = isGesture(complement);
  const stems = getContentStems(joinTokens([...event.verbs, ...complement]));
  // A story comes back to the events that matter, often in speech.
  const echoCount =
    story.lines.filter((line) => countShared(stems, getContentStems(line.text)) >= 2).length - 1;
  return Math.max(
    0,
    (isIdiom ? 0 : getVerbWeight(getVerbLemma(event))) * WEIGHTS.verb +
      getProminence(complement, story) * WEIGHTS.noun * (isIdiom ? 0.5 : 1) +
      Math.min(1, (stems.size - 1) / 3) * WEIGHTS.detail +
      Number(echoCount > 0) * WEIGHTS.echo +
      Number(TURNING_POINT_CUE.test(event.sentence.text)) * WEIGHTS.cue,
  );
}

/** Returns from 0 to 1 how likely it is that the line of speech `text` matters to the plot. */
export function getLineSignificance(text: string, story: Story): number {
  const stems = [...getContentStems(text)];
  const recurringCount = stems.filter(
    (stem) => (story.stemCounts.get(stem) ?? 0) > 1 && !story.nameStems.has(stem),
  ).length;
  return (
    0.25 +
    Math.min(recurringCount, 3) * 0.1 +
    Number(INTENT_CUE.test(text)) * 0.15 +
    Number(stems.length >= 4) * 0.08 -
    Number(DEICTIC_CUE.test(text)) * 0.07 -
    Number(PRONOUN_CUE.test(text)) * 0.1
  );
}
