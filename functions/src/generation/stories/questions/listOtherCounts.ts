const COUNT_WORDS = 'two three four five six seven eight nine ten eleven twelve'.split(' ');
const SCALES = [
  [2, 3, 0.5],
  [0.5, 0.25, 2],
  [2, 4, 5],
];

/** Returns three other counts in the notation of `text`, or none when it is not a plain count. */
export function listOtherCounts(text: string): string[] {
  const index = COUNT_WORDS.indexOf(text);
  if (index >= 0) {
    const first = Math.max(0, Math.min(index - (text.length % 3), COUNT_WORDS.length - 4));
    return COUNT_WORDS.slice(first, first + 4).filter((word) => word !== text);
  }
  const value = /^[1-9][\d,]*$/.test(text) ? Number(text.replaceAll(',', '')) : 0;
  const isYear = /^(?:1\d|20)\d\d$/.test(text);
  if (value < 4 || isYear) return [];
  // A round answer gets round distractors, and an exact one gets exact ones.
  const step = value % 10 === 0 ? 10 ** (String(value).length - 1) / 2 : 1;
  const counts = (SCALES[value % SCALES.length] ?? []).map(
    (scale) => Math.ceil((value * scale) / step) * step + (value % 5 === 0 || scale < 1 ? 0 : 1),
  );
  return [...new Set(counts)]
    .filter((count) => count !== value && count > 1)
    .map((count) => count.toLocaleString('en-GB'));
}
