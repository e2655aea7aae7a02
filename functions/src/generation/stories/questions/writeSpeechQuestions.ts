import { joinSpans } from '../../analysis/clauses';
import { countShared, getContentStems, splitWords } from '../../language/contentWords';
import { splitSentences } from '../../language/splitSentences';
import type { SourceSpan } from '../../types';
import { SPEECH_VERBS } from '../reading/splitClauses';
import type { Quotation, Story, StoryEvent, StoryQuestion } from '../types';
import { getVerb, isNegated, isPast } from './events';
import { capitalizeOptions } from './nounOptions';
import { isAnimal, isNamedIn, selectOtherCharacters } from './otherCharacters';

const WORD_COUNTS = { min: 6, max: 22 };
const MIN_STEM_COUNT = 3;
/** Wishes, promises, requests and reasons carry a plot; remarks seldom do. */
const INTENT =
  /\b(?:will|shall|must|want|need|wish|promise|give|please|because|if|help|let)\b|['’]ll\b/i;
const MAX_REPEATED_SHARE = 0.6;

/** Returns the speech that `event` attributes to its actor. */
export function listAttributedSpeech(event: StoryEvent, story: Story): Quotation[] {
  const { sentence } = event;
  if (
    !SPEECH_VERBS.has(getVerb(event)?.lemma ?? '') ||
    event.role === 'time' ||
    isNegated(event) ||
    event.verbs.some(({ tag }) => tag === 'modal')
  )
    return [];
  const siblings = story.events.filter((other) => other.sentence === sentence);
  const { quotationBefore, quotationAfter, text } = sentence;
  const isOpenEnded = /^\p{Ll}/u.test(text) || /,\W*$/.test(quotationBefore?.text ?? '');
  const isShortTag =
    /[!?]\W*$/.test(quotationBefore?.text ?? '') &&
    event.complement.length <= 1 &&
    text.endsWith('.');
  const followsSpeech = siblings[0] === event && (isOpenEnded || isShortTag);
  // After a tag with a full stop, the speaker goes on only in a paragraph that the speech opened.
  const continuesSpeech =
    followsSpeech &&
    siblings.length === 1 &&
    (!text.endsWith('.') || quotationBefore?.source.start === 0);
  const precedesSpeech = (siblings.at(-1) === event && /[,:]$/.test(text)) || continuesSpeech;
  return [followsSpeech ? quotationBefore : null, precedesSpeech ? quotationAfter : null].filter(
    (quotation) => quotation !== null,
  );
}

/** Returns the sentences of a speech that can be quoted alone, without their final punctuation. */
export function listLines({ text }: Quotation): string[] {
  const speech = text.replace(/^["“‘']\s*|\s*["”’']$/g, '');
  return splitSentences(speech)
    .map(({ start, end }) => speech.slice(start, end))
    .filter(
      (line) =>
        /^\p{Lu}.*[.,!?;]$/u.test(line) &&
        !/["“”]|^(?:And|But|So|Then|It|They|That|This|He|She|Besides)\b/.test(line),
    )
    .filter((line) => !/^(?:When|If|As|Because|While)\b[^,]*,$/.test(line) && !line.includes('_'))
    .map((line) => line.replace(/[,;.]$/, ''))
    .filter(
      (line) =>
        splitWords(line).length >= WORD_COUNTS.min && splitWords(line).length <= WORD_COUNTS.max,
    );
}

/** Returns the span of a speech with its tag, or null when that is too long to cite. */
export function citeSpeech(quotation: Quotation, { source }: StoryEvent): SourceSpan | null {
  const start = Math.min(source.start, quotation.source.start);
  return joinSpans(
    { ...source, start },
    { ...source, end: Math.max(source.end, quotation.source.end) },
  );
}

/** Asks who said the most telling sentence of each attributed speech. */
export function writeSpeechQuestions(story: Story): StoryQuestion[] {
  const allSpeech = story.sentences
    .flatMap(({ quotationBefore, quotationAfter }) => [quotationBefore, quotationAfter])
    .filter((quotation) => quotation !== null);
  const speakers = new Map(
    story.events.flatMap((event) =>
      listAttributedSpeech(event, story).map(({ text }) => [text, event.actor] as const),
    ),
  );
  const speakingCharacters = new Set(speakers.values());
  const nameStems = getContentStems(story.characters.map(({ label }) => label).join(' '));
  const recurringStems = new Set(
    [...story.stemCounts]
      .filter(([stem, count]) => count > 1 && !nameStems.has(stem))
      .map(([stem]) => stem),
  );

  return story.events.flatMap((event): StoryQuestion[] => {
    const { actor, actorLabel } = event;
    if (!actor) return [];
    const lines = listAttributedSpeech(event, story).flatMap((quotation) =>
      listLines(quotation).map((line) => ({ line, quotation, stems: getContentStems(line) })),
    );
    const isSaidByOthers = (stems: ReadonlySet<string>): boolean =>
      allSpeech.some(
        (other) =>
          speakers.get(other.text) !== actor &&
          countShared(stems, other.stems) > stems.size * MAX_REPEATED_SHARE,
      );
    const [best] = lines
      .filter(
        ({ line, stems }) =>
          stems.size >= MIN_STEM_COUNT && !isNamedIn(actor, line) && !isSaidByOthers(stems),
      )
      .map((entry) => ({
        ...entry,
        score:
          countShared(entry.stems, recurringStems) +
          Number(INTENT.test(entry.line)) +
          Number(entry.stems.size >= 5),
      }))
      .sort((first, second) => second.score - first.score);
    if (!best) return [];
    const source = citeSpeech(best.quotation, event);
    const others = selectOtherCharacters(
      actor,
      story,
      (other) =>
        !isNamedIn(other, best.line) &&
        (speakingCharacters.has(other) ||
          (other.mentionCount > 2 && (other.noun === null || !isAnimal(other)))),
    );
    if (!source || others.length === 0) return [];

    const isThought = ['think', 'wonder'].includes(getVerb(event)?.lemma ?? '');
    const [present, past] = isThought ? ['thinks', 'thought'] : ['says', 'said'];
    const verb = isPast(event) ? past : present;
    const line = /[!?]$/.test(best.line) ? best.line : `${best.line}.`;
    return [
      {
        question: `who ${verb} this? “${line}”`,
        ...capitalizeOptions(
          actorLabel,
          others.map(({ label }) => label),
        ),
        explanation: `It is ${actorLabel}, not ${others[0]?.label}. The words beside the speech show who is speaking: “${event.sentence.text.replace(/[,:.]$/, '').slice(-200)}”.`,
        kind: 'speech',
        source,
        key: `speech:${best.line}`,
        confidence:
          0.61 +
          Math.min(best.score, 5) * 0.045 -
          (others.length === 1 ? 0.05 : 0) -
          (event.isActorCited ? 0 : 0.15) -
          (actor.noun !== null && actor.mentionCount === 1 ? 0.08 : 0),
      },
    ];
  });
}
