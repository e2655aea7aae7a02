import { SUBJECT_LIMITS } from './limits';
import { createTextSchema } from './text';

export const subjectNameSchema = createTextSchema(
  1,
  SUBJECT_LIMITS.maxNameLength,
  'subject_name_length',
);

/** Totals that the functions derive from a subject's questions and attempts. */
export interface SubjectTotals {
  pendingCount: number;
  approvedCount: number;
  flaggedCount: number;
  firstAttemptCorrect: number;
  firstAttemptTotal: number;
  masteredCount: number;
}

export const EMPTY_SUBJECT_TOTALS: SubjectTotals = {
  pendingCount: 0,
  approvedCount: 0,
  flaggedCount: 0,
  firstAttemptCorrect: 0,
  firstAttemptTotal: 0,
  masteredCount: 0,
};

export interface Subject extends SubjectTotals {
  id: string;
  childId: string;
  name: string;
  createdAt: Date;
}

export function sumSubjectTotals(subjects: readonly SubjectTotals[]): SubjectTotals {
  const totals = { ...EMPTY_SUBJECT_TOTALS };
  for (const field of Object.keys(totals) as (keyof SubjectTotals)[]) {
    totals[field] = subjects.reduce((sum, subject) => sum + subject[field], 0);
  }
  return totals;
}
