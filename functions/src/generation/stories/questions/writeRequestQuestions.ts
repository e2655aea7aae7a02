import { getVerbReadings } from '../../language/inflection';
import { isComplete } from '../../language/phrases';
import { tagWords } from '../../language/tagWords';
import { createWordSet, isNoun, isWord, joinTokens, type Token } from '../../language/tokens';
import { isNamedIn } from '../options/characterOptions';
import { selectOtherActions } from '../options/actionOptions';
import { formatOptions } from '../options/formatOptions';
import { getDoForm, getPronoun, isPast } from '../plot/events';
import { isSelfContained } from '../plot/isSelfContained';
import type { Plot } from '../plot/readPlot';
import { removeFillers } from '../plot/restatePhrase';
import { findListener, getLineKey, quoteLine, type SpokenLine } from '../plot/speech';
import type { Character, StoryQuestion } from '../types';

const WISH =
  /(?:^|, |\b(?:but|and|now) )I(?: (?:really|only|just|too|also))?(?: want| wish| would like|['’]d like| would love) to ([^,;:!?–—]+)/i;
const PLAN =
  /(?:^|, |\b(?:then|now|so|and) )I(?: will| shall|['’]ll| am going to|['’]m going to) ([^,;:!?–—]+)/i;
const PROPOSAL = /(?:^|, )(?:let us|let['’]s|why don['’]t we|we should) (?:go and )?([^,;:!?–—]+)/i;
const REQUEST =
  /^(?:[\p{L} ]{2,20}, )?(?:(?:please|now|first|just),? |(?:will|could|can|would) you (?:please )?|you (?:must|should|will have to|have to) )*(?:go and )?([^,;:!?–—]+)/iu;
const REQUEST_CUE = /^(?:[\p{L} ]{2,20}, )?(?:please|(?:could|can|will|would) you|you must) /iu;
const IMPERATIVE_VERBS = createWordSet(`give bring fetch find make build help carry take watch open
  cook bake wash clean cut climb plant feed catch buy sell send keep guard lend show teach fill run go put throw`);
const STATIVE_VERB = /^(?:be|see|hear|believe|imagine|know|like|have|do|tell|say|need|try)$/;
const CLAUSE_END =
  / (?:if|because|when|while|so|for (?=I )|and (?=I |you |we |then )|but|or|until|till|before|as)\b.*| please$|(?<!\b(?:to|for|with|of)) my (?:dear |good )?(?:friend|dear|child|son)$/;
const POSSESSIVES = { male: 'his', female: 'her', plural: 'their', unknown: 'the' };
const MAX_TOKEN_COUNT = 12;

/** Returns the verb phrase `text` as the narrator would report it, or null when it is unclear. */
function reportAction(
  text: string,
  speaker: Character,
  listener: Character | undefined,
  isRequest: boolean,
): Token[] | null {
  const forms = { male: ['him', 'his'], female: ['her', 'her'], plural: [], unknown: [] }[
    speaker.gender
  ];
  const replacements: Record<string, string | undefined> = {
    me: forms[0],
    my: forms[1],
    you: isRequest ? undefined : listener?.label,
    your: isRequest ? listener && POSSESSIVES[listener.gender] : listener && `${listener.label}’s`,
    our: 'their',
    this: 'the',
    these: 'the',
    those: 'the',
  };
  const tokens = removeFillers(tagWords(`They will ${text.replace(CLAUSE_END, '')}`).slice(2));
  const [verb] = tokens;
  const isVerb =
    verb &&
    getVerbReadings(verb.lower).some(({ form }) => form === 'base') &&
    !STATIVE_VERB.test(verb.lower);
  const isClear = tokens.every(
    (token, index) =>
      replacements[token.lower] !== undefined ||
      (!isWord(token, 'i', 'me', 'my', 'myself') &&
        !token.isFinite &&
        isSelfContained(token, tokens.slice(0, index), null)),
  );
  if (
    !isVerb ||
    !isClear ||
    !tokens.some(isNoun) ||
    !isComplete(tokens) ||
    isWord(tokens.at(-1), 'this', 'these', 'those') ||
    tokens.length > MAX_TOKEN_COUNT
  )
    return null;
  return tokens.map((token, index) => ({
    ...token,
    text: replacements[token.lower] ?? (index === 0 ? token.lower : token.text),
  }));
}

/** Returns the verb phrase that `line` wishes, plans, proposes or requests, with its question. */
function matchSpeechAct(
  { text, speaker, event }: SpokenLine,
  listener: Character | undefined,
): { phrase: string; ending: string; isRequest: boolean } | null {
  const [wish, plan, proposal, request] = [WISH, PLAN, PROPOSAL, REQUEST].map(
    (pattern) => pattern.exec(text)?.[1],
  );
  const isStatement = !text.endsWith('?') && !/\b(?:if|or|unless)\b/i.test(text);
  if (wish && isStatement) return { phrase: wish, ending: 'want to do', isRequest: false };
  const pronoun = getPronoun(speaker);
  if (plan && isStatement)
    return {
      phrase: plan,
      ending: pronoun ? `say ${pronoun} ${isPast(event) ? 'would' : 'will'} do` : 'plan to do',
      isRequest: false,
    };
  if (proposal) return { phrase: proposal, ending: 'suggest they should do', isRequest: false };
  const isRequest =
    REQUEST_CUE.test(text) || IMPERATIVE_VERBS.has(request?.split(' ')[0]?.toLowerCase() ?? '');
  if (!request || !isRequest || !listener || isNamedIn(listener, request)) return null;
  return {
    phrase: request,
    ending: `${/please|\?$/i.test(text) ? 'ask' : 'tell'} ${listener.label} to do`,
    isRequest,
  };
}

function askSpeechAct(line: SpokenLine, plot: Plot): StoryQuestion[] {
  const { text, speaker, event, evidence } = line;
  const listener = findListener(line, plot);
  const act = matchSpeechAct(line, listener?.character);
  const deed = act && reportAction(act.phrase, speaker, listener?.character, act.isRequest);
  if (!deed) return [];
  const answer = joinTokens(deed);
  const question = `what ${getDoForm(event)} ${event.actorLabel} ${act.ending}?`;
  const doer = act.isRequest && listener ? listener.character : speaker;
  const needsListener = listener && isNamedIn(listener.character, `${act.ending} ${answer}`);
  return [
    {
      form: 'intention',
      question,
      ...formatOptions({ answer, distractors: selectOtherActions(answer, doer, event, plot) }),
      explanation: `The text gives the words of ${event.actorLabel}: ${quoteLine(text)}`,
      evidence: needsListener ? [...evidence, listener.source] : evidence,
      key: getLineKey(line),
      event,
      features: [`variant:${act.isRequest ? 'request' : 'plan'}`],
    },
  ];
}

/** Asks what a character, in speech, wants, plans or proposes to do, or asks another to do. */
export function writeRequestQuestions(plot: Plot): StoryQuestion[] {
  return plot.spokenLines.flatMap((line) => askSpeechAct(line, plot));
}
