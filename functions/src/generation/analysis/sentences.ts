import type { TextRange } from '../../extraction/types';
import { hasAnswerSpace } from '../blocks/blockCues';
import type { Passage } from '../blocks/classifyBlocks';
import { splitLabel } from '../blocks/labels';
import { getContentStems, getTermKey, splitWords } from '../language/contentWords';
import { splitSentences } from '../language/splitSentences';
import { tagWords } from '../language/tagWords';
import type { Token } from '../language/tokens';
import type { SourceSpan } from '../types';

export interface Sentence {
  text: string;
  tokens: Token[];
  /** The term key of the whole sentence. */
  key: string;
  stems: ReadonlySet<string>;
  passage: Passage;
  source: SourceSpan;
  /** False for a question, a quotation, a gap-fill or a sentence that the block cuts off. */
  isStatement: boolean;
}

const MAX_SENTENCE_LENGTH = 400;
/** A sentence opener inside a sentence shows that lines of two columns were interleaved. */
const MISPLACED_OPENER =
  /\p{Ll} (Although|Because|Despite|However|If|In|It|Many|Some|There|These|They|This|When)[ ,]+\p{Ll}/u;

export function createSpan({ pageNumber, blockIndex }: Passage, range: TextRange): SourceSpan {
  return { pageNumber, blockIndex, start: range.start, end: range.end };
}

export function createBlockSpan(passage: Passage): SourceSpan {
  return createSpan(passage, { start: 0, end: passage.block.text.length });
}

/** Returns the words that running text capitalises inside a sentence more often than not. */
export function findProperWords(passages: readonly Passage[]): Set<string> {
  const balances = new Map<string, number>();
  for (const { block, role } of passages) {
    if (role === 'heading') continue;
    for (const [, word = ''] of block.text.matchAll(
      /(?<=\b\p{Ll}[\p{Ll}]+,? (?:\p{Lu}\p{Ll}+ )?)(\p{L}+)/gu,
    )) {
      const capitalized = word.charAt(0).toUpperCase() + word.slice(1);
      balances.set(capitalized, (balances.get(capitalized) ?? 0) + (word === capitalized ? 1 : -2));
    }
  }
  return new Set([...balances].filter(([, balance]) => balance > 0).map(([word]) => word));
}

function isInQuotation(precedingText: string): boolean {
  return (
    precedingText.lastIndexOf('“') > precedingText.lastIndexOf('”') ||
    precedingText.split('"').length % 2 === 0
  );
}

function isStatement(text: string, passage: Passage, next: Passage | undefined): boolean {
  const isListItem = passage.block.type === 'list_item';
  if (hasAnswerSpace(text) || /^["“‘]/.test(text) || /\?\W*$/.test(text)) return false;
  if (MISPLACED_OPENER.test(text)) return false;
  if (/^\p{Ll}{2}/u.test(text) && !isListItem && passage.role !== 'glossary') return false;
  if (/[.!:]["”’)]?$/.test(text) || isListItem) return true;
  const isContinued = next?.block.type === 'paragraph' && /^\p{Ll}/u.test(next.block.text);
  return text === passage.block.text && !isContinued && splitWords(text).length <= 20;
}

/** Returns the tagged sentences of the passages that state facts in running text. */
export function readSentences(
  passages: readonly Passage[],
  properWords: ReadonlySet<string>,
): Sentence[] {
  return passages.flatMap((passage, index) => {
    if (passage.role !== 'exposition' && passage.role !== 'glossary') return [];
    const bodyStart = passage.role === 'glossary' ? (splitLabel(passage.block)?.bodyStart ?? 0) : 0;
    return splitSentences(passage.block.text.slice(bodyStart))
      .map(({ start, end }) => ({ start: start + bodyStart, end: end + bodyStart }))
      .filter(({ start, end }) => end - start <= MAX_SENTENCE_LENGTH)
      .map((range) => {
        const text = passage.block.text.slice(range.start, range.end);
        const isFragment = passage.role === 'glossary' && range.start === bodyStart;
        return {
          text,
          tokens: tagWords(text, { properWords, isFragment }),
          key: getTermKey(text),
          stems: getContentStems(text),
          passage,
          source: createSpan(passage, range),
          isStatement:
            isStatement(text, passage, passages[index + 1]) &&
            !isInQuotation(passage.block.text.slice(0, range.start)),
        };
      });
  });
}

/** Returns whether the page prints all of `tokens` in bold, but not their whole sentence. */
export function isBold(tokens: readonly Token[], { passage, source }: Sentence): boolean {
  const ranges = passage.block.boldRanges.filter(
    ({ start, end }) => start > source.start || end < source.end - 1,
  );
  return (
    tokens.length > 0 &&
    tokens.every((token) =>
      ranges.some(
        ({ start, end }) => start <= source.start + token.start && end > source.start + token.start,
      ),
    )
  );
}
