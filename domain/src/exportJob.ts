export const EXPORT_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** One complete zip file of an export. */
export interface ExportVolume {
  fileRef: string;
  fileName: string;
  sizeBytes: number;
  /** Serves the file until the job's `expiresAt`. */
  url: string;
}

export interface ExportJob {
  id: string;
  familyId: string;
  status: 'queued' | 'ready' | 'failed';
  /** The media store path under which the volumes lie. Null once they have been removed. */
  fileRef: string | null;
  volumes: ExportVolume[];
  /** When a function began to build the export. */
  startedAt: Date | null;
  /** The deadline of a queued job, and the end of the links of a ready one. */
  expiresAt: Date;
  createdAt: Date;
}

export type ExportState = ExportJob['status'] | 'expired';

export function getExportState(
  { status, expiresAt }: Pick<ExportJob, 'status' | 'expiresAt'>,
  now: Date,
): ExportState {
  if (expiresAt > now) return status;
  return status === 'ready' ? 'expired' : 'failed';
}
