import type { Bounds } from '@pagesprout/domain/bounds';
import type { LocatedSentence } from '@pagesprout/domain/material';
import type { FailCode } from '@pagesprout/domain/materialFailure';

import type { GeneratedQuestion } from '../generation/types';

export interface PipelineInput {
  /** One PDF, or images in page order, that `inspectFiles` has accepted. */
  files: Uint8Array[];
  schoolYear: number | null;
  subjectName: string | null;
  existingConcepts: string[];
}

export type PipelineProgress =
  { stage: 'reading'; completedPageCount: number } | { stage: 'writing' };

export interface PipelineQuestion extends Omit<GeneratedQuestion, 'source'> {
  /** One rectangle for each line of the excerpt. */
  sourceBounds: Bounds[];
}

export interface PipelinePage {
  pageNumber: number;
  text: string;
  /** An upright JPEG, present when a question cites the page. */
  image?: { bytes: Uint8Array; width: number; height: number; sentences: LocatedSentence[] };
}

export type PipelineResult = {
  pages: PipelinePage[];
  unreadablePageNumbers: number[];
} & (
  | { status: 'review_ready'; questions: PipelineQuestion[] }
  | { status: 'failed'; failCode: FailCode }
);
