import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import { getComparisonKey, UNREADABLE_MARK } from '@pagesprout/domain/text';

import type { Block, ExtractedPage } from '../../extraction/types';
import { isStackedEntry } from '../blocks/labels';
import type { Candidate, SourceSpan } from '../types';
import { isSuitable } from './suitability';

function getBlocks(source: SourceSpan, pages: readonly ExtractedPage[]): readonly Block[] {
  return pages.find(({ pageNumber }) => pageNumber === source.pageNumber)?.blocks ?? [];
}

function getBlockText(source: SourceSpan, pages: readonly ExtractedPage[]): string {
  return getBlocks(source, pages)[source.blockIndex]?.text ?? '';
}

/** Returns the text of `source`, preceded by its context or by a headword that is a block of its own. */
export function getExcerpt(source: SourceSpan, pages: readonly ExtractedPage[]): string {
  const blocks = getBlocks(source, pages);
  if (source.contextStart) {
    const earlierBlocks = blocks.slice(source.contextStart.blockIndex, source.blockIndex);
    const lastLine = getBlockText(source, pages).slice(0, source.end);
    const lines = [...earlierBlocks.map(({ text }) => text), lastLine];
    return lines.join('\n').slice(source.contextStart.start);
  }
  const previous = blocks[source.blockIndex - 1];
  const text = getBlockText(source, pages).slice(source.start, source.end);
  const hasHeadword = source.start === 0 && isStackedEntry(previous, blocks[source.blockIndex]);
  return previous && hasHeadword ? `${previous.text}\n${text}` : text;
}

function isWithin(text: string, minLength: number, maxLength: number): boolean {
  return text.trim().length >= minLength && text.length <= maxLength;
}

/** Returns `candidate` with only its usable distractors, or null if it cannot be a question. */
export function validateCandidate(
  candidate: Candidate,
  pages: readonly ExtractedPage[],
): Candidate | null {
  const { stem, answer, explanation, concept, source } = candidate;
  const blockText = getBlockText(source, pages);
  const excerpt = getExcerpt(source, pages);
  const optionKeys = [answer, ...candidate.distractors].map(getComparisonKey);
  const distractors = candidate.distractors
    .filter((text, index) => optionKeys.indexOf(getComparisonKey(text)) === index + 1)
    .filter((text) => isWithin(text, 1, QUESTION_LIMITS.maxOptionLength))
    .filter((text) => isSuitable(text, blockText) && !text.includes(UNREADABLE_MARK))
    .slice(0, QUESTION_LIMITS.maxOptionCount - 1);
  const wording = [stem, answer, explanation, concept].join(' ');
  const isValid =
    source.end <= blockText.length &&
    isWithin(excerpt, 1, QUESTION_LIMITS.maxExcerptLength) &&
    isWithin(stem, QUESTION_LIMITS.minStemLength, QUESTION_LIMITS.maxStemLength) &&
    isWithin(answer, 1, QUESTION_LIMITS.maxOptionLength) &&
    isWithin(explanation, 1, QUESTION_LIMITS.maxExplanationLength) &&
    isWithin(concept, 1, QUESTION_LIMITS.maxConceptLength) &&
    distractors.length >= QUESTION_LIMITS.minOptionCount - 1 &&
    isSuitable([stem, answer, explanation].join(' '), blockText) &&
    !(excerpt + wording).includes(UNREADABLE_MARK);
  return isValid ? { ...candidate, distractors } : null;
}
