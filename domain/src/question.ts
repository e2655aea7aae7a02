import type { Bounds } from './bounds';

export type QuestionStatus = 'pending' | 'approved' | 'rejected';

/** The fields that a parent can edit. */
export interface QuestionContent {
  stem: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  concept: string;
}

export interface QuestionSource {
  sourcePage: number;
  sourceExcerpt: string;
  /** One rectangle for each line of the excerpt. Empty when its position is unknown. */
  sourceBounds: Bounds[];
}

export interface Question extends QuestionContent, QuestionSource {
  id: string;
  materialId: string;
  childId: string;
  subjectId: string;
  origin: 'generated' | 'parent';
  /** The question's order within its material. */
  position: number;
  status: QuestionStatus;
  rejectReason: string | null;
  editedByParent: boolean;
  reviewedAt: Date | null;
  /** When a child last reported the question. The parent's next action clears it. */
  flaggedAt: Date | null;
  /** Incremented by each write of the parent, which the rules refuse when it is stale. */
  revision: number;
  /** Incremented when the parent changes which answer is correct. */
  answerKeyVersion: number;
  createdAt: Date;
  /** The server time of the question's creation or of the parent's latest write. */
  updatedAt: Date;
}

/** The review fields of every new question. */
export const INITIAL_REVIEW_STATE = {
  status: 'pending',
  rejectReason: null,
  editedByParent: false,
  reviewedAt: null,
  flaggedAt: null,
  revision: 0,
  answerKeyVersion: 0,
} as const satisfies Partial<Question>;
