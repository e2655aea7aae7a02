const MEGABYTE = 1024 * 1024;
const MINUTE_MS = 60 * 1000;

export const CHILD_LIMITS = { maxNameLength: 30, minSchoolYear: 1, maxSchoolYear: 13 } as const;

export const SUBJECT_LIMITS = { maxNameLength: 40, maxCountPerChild: 30 } as const;

export const MATERIAL_LIMITS = {
  maxTitleLength: 60,
  maxPdfBytes: 20 * MEGABYTE,
  maxPageCount: 30,
  maxImageBytes: 10 * MEGABYTE,
  maxImageCount: 10,
  maxTotalImageBytes: 20 * MEGABYTE,
  minImageShortSidePixels: 800,
  maxImagePixelCount: 60_000_000,
  processingTimeoutMs: 5 * MINUTE_MS,
  maxRetryCount: 3,
  maxFailedCountPerFamily: 10,
} as const;

export const QUESTION_LIMITS = {
  minStemLength: 10,
  maxStemLength: 300,
  minOptionCount: 2,
  maxOptionCount: 4,
  maxOptionLength: 120,
  maxExplanationLength: 400,
  maxConceptLength: 60,
  maxRejectReasonLength: 200,
  maxExcerptLength: 600,
  maxGeneratedCountPerMaterial: 25,
  maxParentWrittenCountPerMaterial: 10,
} as const;

export const ROUND_LIMITS = {
  baseQuestionCount: 8,
  maxComebackCount: 2,
  minApprovedQuestionCount: 5,
} as const;

export const PAIRING_LIMITS = {
  codeLength: 6,
  codeLifetimeMs: 10 * MINUTE_MS,
  maxMissCount: 5,
  lockDurationMs: 15 * MINUTE_MS,
} as const;
