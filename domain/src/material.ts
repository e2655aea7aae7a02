import type { FailCode } from './materialFailure';

export type MaterialStatus = 'uploaded' | 'processing' | 'review_ready' | 'failed';

export interface Material {
  id: string;
  childId: string;
  subjectId: string;
  title: string;
  kind: 'pdf' | 'image';
  /** The media store path under which the material's files lie; equal to its document path. */
  fileRef: string;
  /** The original files, in page order. */
  files: { fileRef: string; contentType: string; sizeBytes: number }[];
  sha256: string;
  pages: number;
  sizeBytes: number;
  status: MaterialStatus;
  failCode: FailCode | null;
  failReason: string | null;
  /** The number of generated questions. */
  questionCount: number;
  createdAt: Date;
}

/** A document of a material's `pages` collection, whose id is its `pageNumber`. */
export interface MaterialPage {
  id: string;
  pageNumber: number;
  /** In reading order, one block a line. */
  text: string;
  /** Present when a generated question cites the page. */
  image: { fileRef: string; width: number; height: number } | null;
}
