import type { ErrorCode } from '@pagesprout/domain/errors';

import accounts from './locales/en/accounts.json';
import common from './locales/en/common.json';
import family from './locales/en/family.json';
import materials from './locales/en/materials.json';
import pairing from './locales/en/pairing.json';
import play from './locales/en/play.json';
import progress from './locales/en/progress.json';
import review from './locales/en/review.json';

export const ENGLISH = {
  accounts: accounts.text,
  common: common.text,
  family: family.text,
  materials: materials.text,
  pairing: pairing.text,
  play: play.text,
  progress: progress.text,
  review: review.text,
  errors: {
    ...accounts.errors,
    ...common.errors,
    ...family.errors,
    ...materials.errors,
    ...pairing.errors,
    ...review.errors,
  } satisfies Record<ErrorCode, string>,
  /** Keyed by the codes that the domain's schemas report. */
  validation: {
    ...accounts.validation,
    ...family.validation,
    ...materials.validation,
    ...pairing.validation,
    ...review.validation,
  },
};
