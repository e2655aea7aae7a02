import { getContentStems } from '../../language/contentWords';
import { getVerbReadings } from '../../language/inflection';
import { tagWords } from '../../language/tagWords';
import { createWordSet, isNoun, joinTokens } from '../../language/tokens';
import type { Character, Story, StoryQuestion } from '../types';
import { type Action, listActions } from './actions';
import { selectOtherDeeds } from './deedOptions';
import { getVerb, isPast } from './events';
import { capitalizeOptions } from './nounOptions';
import { isNamedIn } from './otherCharacters';
import { getPronoun, isClear } from './phrasing';
import { listSpokenLines, quoteLine, type SpokenLine } from './speech';

const WISH =
  /(?:^|, |\b(?:but|and|now) )I(?: (?:really|only|just|too|also))?(?: want| wish| would like|['’]d like| would love) to ([^,;:!?–—]+)/;
const PLAN =
  /(?:^|, |\b(?:then|now|so) )I(?: will| shall|['’]ll| am going to|['’]m going to) ([^,;:!?–—]+)/i;
const REQUEST =
  /^(?:\p{Lu}\p{Ll}+, )?(?:(?:please|now|first|just),? |(?:will|could|can|would) you (?:please )?|you (?:must|should|will have to|have to) )*(?:go and )?([^,;:!?–—]+)/iu;
const REQUEST_VERBS =
  createWordSet(`give bring fetch find make build help carry take watch open close
  cook bake wash clean cut climb plant feed catch buy sell send keep guard lend show teach fill run go`);

/** Returns the verb phrase `text` as the narrator would report it, or null when it is unclear. */
function reportDeed(text: string, speaker: Character): string | null {
  const pronouns = { male: ['him', 'his'], female: ['her', 'her'], plural: [], unknown: [] }[
    speaker.gender
  ];
  const clause = text.replace(
    / (?:if|because|when|while|so|for (?=I )|and (?=I |you |then )|but|until|till|before)\b.*| please$/,
    '',
  );
  const tokens = tagWords(
    `They will ${clause.replace(/\b(?:this|these|those)(?= \w)/g, 'the')}`,
  ).slice(2);
  const rest = tokens.slice(1).filter(({ lower }) => lower !== 'me' && lower !== 'my');
  const [verb] = tokens;
  const isVerb =
    verb && verb.lower !== 'be' && getVerbReadings(verb.lower).some(({ form }) => form === 'base');
  if (!isVerb || !rest.some(isNoun) || !isClear(rest, null)) return null;
  if (tokens.length - rest.length > 1 && pronouns.length === 0) return null;
  return joinTokens(tokens)
    .replace(/^\w/, (letter) => letter.toLowerCase())
    .replace(/\bme\b/g, pronouns[0] ?? '')
    .replace(/\bmy\b/g, pronouns[1] ?? '');
}

/** Returns the character whom the speech tag or the speech names, or else the one who replies. */
function findListener(
  { event, speaker, quotation }: SpokenLine,
  story: Story,
): Character | undefined {
  const { sentence } = event;
  const named = story.mentions[sentence.index]?.find(
    ({ character, end }) =>
      character !== speaker &&
      event.complement
        .slice(0, 4)
        .some((token) => token === sentence.tokens[end - 1] && isNoun(token)),
  );
  const addressed = story.characters.find(
    ({ label, noun }) =>
      noun === null &&
      [`${label},`, `${label}!`].some((call) => quotation.text.slice(1).startsWith(call)),
  );
  const reply = story.events.find(
    (other) =>
      other.sentence.index === sentence.index + 1 &&
      /^(?:reply|answer|say)$/.test(getVerb(other)?.lemma ?? ''),
  );
  return [named?.character, addressed, reply?.actor ?? undefined].find(
    (other) => other && other !== speaker,
  );
}

function describeListener({ label, noun }: Character, speaker: Character): string {
  const possessive = { male: 'his', female: 'her', plural: 'their', unknown: 'the' }[
    speaker.gender
  ];
  return noun === 'husband' || noun === 'wife' ? `${possessive} ${noun}` : label;
}

function askDeed(line: SpokenLine, actions: readonly Action[], story: Story): StoryQuestion[] {
  const { text, speaker, event, source } = line;
  const [wish, plan, request] = [WISH, PLAN, REQUEST].map((pattern) => pattern.exec(text)?.[1]);
  const isMarked =
    /^(?:\S+, )?(?:please|(?:could|can|will|would) you|you must) (?!see|hear|believe|imagine|know|like|have|not)/i.test(
      text,
    );
  const isRequest =
    !wish && !plan && (isMarked || REQUEST_VERBS.has(request?.split(' ')[0]?.toLowerCase() ?? ''));
  const phrase = wish ?? plan ?? (isRequest ? request : undefined);
  const deed = phrase && reportDeed(phrase, speaker);
  const doer = isRequest ? findListener(line, story) : speaker;
  if (!deed || !doer || (!isRequest && text.endsWith('?')) || (isRequest && isNamedIn(doer, deed)))
    return [];
  const recurringCount = [...getContentStems(deed)].filter(
    (stem) => (story.stemCounts.get(stem) ?? 0) > 1,
  ).length;
  const opening = `what ${isPast(event) ? 'did' : 'does'} ${event.actorLabel}`;
  const question = isRequest
    ? `${opening} ${/please|\?$/i.test(text) ? 'ask' : 'tell'} ${describeListener(doer, speaker)} to do?`
    : wish
      ? `${opening} want to do?`
      : `${opening} say ${getPronoun(speaker) ?? 'they'} ${isPast(event) ? 'would' : 'will'} do?`;
  return [
    {
      question,
      ...capitalizeOptions(deed, selectOtherDeeds(deed, doer, event, actions, story)),
      explanation: `The text gives ${event.actorLabel}’s own words: ${quoteLine(text)}`,
      kind: 'detail',
      source,
      key: `speech:${text}`,
      confidence: 0.66 + Math.min(recurringCount, 2) * 0.09 - (event.isActorCited ? 0 : 0.1),
    },
  ];
}

/** Asks what a character, in speech, wants to do, plans to do or asks another to do. */
export function writeRequestQuestions(story: Story): StoryQuestion[] {
  const actions = listActions(story);
  return story.isReport
    ? []
    : listSpokenLines(story).flatMap((line) => askDeed(line, actions, story));
}
