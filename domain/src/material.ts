import type { Bounds } from './bounds';
import { MATERIAL_LIMITS } from './limits';
import type { FailCode } from './materialFailure';
import { type ChildKey, getChildCollectionPath } from './paths';
import { createTextSchema } from './text';

export type MaterialStatus = 'uploaded' | 'processing' | 'review_ready' | 'failed';

export type MaterialKind = 'pdf' | 'image';

export type MaterialProgress =
  { stage: 'reading'; completedPageCount: number } | { stage: 'writing' };

export interface MaterialFile {
  fileRef: string;
  contentType: string;
  sizeBytes: number;
}

export interface Material {
  id: string;
  childId: string;
  subjectId: string;
  title: string;
  /** True while processing may replace `title` with the material's main concept. */
  hasProvisionalTitle: boolean;
  kind: MaterialKind;
  /** The media store path under which the material's files lie; equal to its document path. */
  fileRef: string;
  /** The original files, in page order. */
  files: MaterialFile[];
  sha256: string;
  pages: number;
  sizeBytes: number;
  status: MaterialStatus;
  /** The processing job that may write this material. Null once it has an outcome. */
  jobId: string | null;
  /** Null unless `status` is `processing`. */
  progress: MaterialProgress | null;
  failCode: FailCode | null;
  failReason: string | null;
  retryCount: number;
  unreadablePageNumbers: number[];
  /** The number of generated questions. */
  questionCount: number;
  createdAt: Date;
}

export interface LocatedSentence {
  text: string;
  /** One rectangle for each printed line. */
  bounds: Bounds[];
}

/** A document of a material's `pages` collection, whose id is its `pageNumber`. */
export interface MaterialPage {
  id: string;
  pageNumber: number;
  /** In reading order, one block a line. */
  text: string;
  /** Present when a generated question cites the page. */
  image: { fileRef: string; width: number; height: number; sentences: LocatedSentence[] } | null;
}

export interface MaterialKey extends ChildKey {
  materialId: string;
}

export const materialTitleSchema = createTextSchema(
  1,
  MATERIAL_LIMITS.maxTitleLength,
  'material_title_length',
);

export function getMaterialPath(key: MaterialKey): string {
  return `${getChildCollectionPath(key, 'materials')}/${key.materialId}`;
}

export function getMaterialPagesPath(key: MaterialKey): string {
  return `${getMaterialPath(key)}/pages`;
}

export function getRemainingRetryCount({ retryCount }: Material): number {
  return MATERIAL_LIMITS.maxRetryCount - retryCount;
}
