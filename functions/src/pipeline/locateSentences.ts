import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import type { LocatedSentence } from '@pagesprout/domain/material';
import { normalizeText } from '@pagesprout/domain/text';

import type { ExtractedPage } from '../extraction/types';
import { splitSentences } from '../generation/language/splitSentences';
import { getSourceBounds } from './sourceBounds';

// These keep the pages of a material within one Firestore transaction.
const MAX_SENTENCE_COUNT = 200;
const MAX_LINE_COUNT = 10;

/** Returns where the sentences of `page` are printed, for questions that the parent writes. */
export function locateSentences(page: ExtractedPage): LocatedSentence[] {
  return page.blocks
    .flatMap((block) =>
      splitSentences(block.text).map((range) => ({
        text: normalizeText(block.text.slice(range.start, range.end)),
        bounds: getSourceBounds(block, range),
      })),
    )
    .filter(
      ({ text, bounds }) =>
        text.length <= QUESTION_LIMITS.maxExcerptLength && bounds.length <= MAX_LINE_COUNT,
    )
    .slice(0, MAX_SENTENCE_COUNT);
}
