import { joinSpans } from '../../analysis/clauses';
import { getContentStems, splitWords } from '../../language/contentWords';
import { splitSentences } from '../../language/splitSentences';
import type { SourceSpan } from '../../types';
import { SPEECH_VERBS } from '../reading/splitClauses';
import type { Character, Quotation, Story, StoryEvent } from '../types';
import { getVerb, isNegated } from './events';

const WORD_COUNTS = { min: 5, max: 24 };

/** Wishes, promises, requests and reasons carry a plot; remarks seldom do. */
export const INTENT =
  /\b(?:will|shall|must|want|need|wish|promise|give|please|because|if|help|let)\b|['’]ll\b/i;

/** Returns the speech that `event` attributes to its actor. */
function listAttributedSpeech(event: StoryEvent, story: Story): Quotation[] {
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
  // In "Pip laughed. “…”" the speech is Pip's, unless a tag follows it.
  const nextSentence = story.sentences[sentence.index + 1];
  const nextEvent = story.events.find((other) => other.sentence === nextSentence);
  const isUntagged =
    nextSentence?.quotationBefore?.text !== quotationAfter?.text ||
    (nextEvent?.actor === event.actor && /^\p{Lu}/u.test(nextSentence?.text ?? ''));
  const introducesSpeech =
    /[,:]$/.test(text) ||
    (sentence.source.start === 0 &&
      isUntagged &&
      event.complement.length <= 1 &&
      siblings.every(({ actor }) => actor === event.actor));
  const precedesSpeech = (siblings.at(-1) === event && introducesSpeech) || continuesSpeech;
  return [followsSpeech ? quotationBefore : null, precedesSpeech ? quotationAfter : null].filter(
    (quotation) => quotation !== null,
  );
}

/** Joins the halves of a sentence that its speech tag interrupts: “Go,” she said, “and hide.” */
function joinSplitSpeech(quotations: Quotation[]): Quotation[] {
  const [first, second] = quotations;
  if (!first || !second || !/,.$/.test(first.text) || !/^.(?:\p{Ll}|I\b)/u.test(second.text))
    return quotations;
  const text = `${first.text.slice(0, -1)} ${second.text.slice(1)}`;
  return [
    { text, stems: getContentStems(text), source: { ...first.source, end: second.source.end } },
  ];
}

/** Returns the sentences of a speech that can be quoted alone, without their final punctuation. */
function listLines({ text }: Quotation): string[] {
  const speech = text.replace(/^["“‘']\s*|\s*["”’']$/g, '');
  return splitSentences(speech)
    .map(({ start, end }) => speech.slice(start, end))
    .filter(
      (line) =>
        /^\p{Lu}.*[.,!?;]$/u.test(line) &&
        !/["“”]|^(?:And|So|They|That|He|She|Besides|\w+ (?:who|which))\b/.test(line),
    )
    .filter((line) => !/^(?:When|If|As|Because|While)\b[^,]*,$/.test(line) && !line.includes('_'))
    .map((line) => line.replace(/[,;.]$/, ''))
    .filter(
      (line) =>
        splitWords(line).length >= WORD_COUNTS.min && splitWords(line).length <= WORD_COUNTS.max,
    );
}

/** Returns the span of a speech with its tag, or null when that is too long to cite. */
function citeSpeech(quotation: Quotation, { source }: StoryEvent): SourceSpan | null {
  const start = Math.min(source.start, quotation.source.start);
  return joinSpans(
    { ...source, start },
    { ...source, end: Math.max(source.end, quotation.source.end) },
  );
}

/** One sentence of speech whose speaker is known. */
export interface SpokenLine {
  text: string;
  stems: ReadonlySet<string>;
  speaker: Character;
  event: StoryEvent;
  quotation: Quotation;
  source: SourceSpan;
}

export function listSpokenLines(story: Story): SpokenLine[] {
  return story.events.flatMap((event) =>
    joinSplitSpeech(listAttributedSpeech(event, story)).flatMap((quotation) => {
      const [speaker, source] = [event.actor, citeSpeech(quotation, event)];
      if (!speaker || !source) return [];
      return listLines(quotation).map((text) => ({
        text,
        stems: getContentStems(text),
        speaker,
        event,
        quotation,
        source,
      }));
    }),
  );
}

/** Returns `text` in quotation marks, ending as a sentence. */
export function quoteLine(text: string): string {
  return `“${text}${/[!?]$/.test(text) ? '' : '.'}”`;
}
