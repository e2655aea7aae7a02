export interface FirstAttemptCounts {
  firstAttemptCorrect: number;
  firstAttemptTotal: number;
}

/** Returns first-attempt accuracy as a whole percentage, or null with no first attempt. */
export function getAccuracyPercent(counts: FirstAttemptCounts): number | null {
  if (counts.firstAttemptTotal === 0) return null;
  return Math.round((100 * counts.firstAttemptCorrect) / counts.firstAttemptTotal);
}
