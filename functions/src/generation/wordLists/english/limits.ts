/** Fewer pairs than this are incidental examples in other material. */
export const MIN_PAIR_COUNT = 4;
/** Only the start of a longer list is used, since few of its pairs become questions. */
export const MAX_PAIR_COUNT = 120;
export const MEANING_CONFIDENCE = 0.88;
