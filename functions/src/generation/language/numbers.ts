const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES: Record<string, number> = {
  hundred: 100,
  thousand: 1e3,
  million: 1e6,
  billion: 1e9,
  trillion: 1e12,
};

export function isNumberWord(word: string): boolean {
  return SMALL_NUMBERS.includes(word) || TENS.includes(word) || Object.hasOwn(SCALES, word);
}

/** Returns the value of "1,200", "15 000", "4.5 billion" or "thirty-two", or null for other text. */
export function parseNumber(text: string): number | null {
  const words = text
    .toLowerCase()
    .replace(/(?<=\d)[, ](?=\d{3}\b)/g, '')
    .split(/ |(?<=\p{L})-/u);
  let value: number | null = null;
  for (const word of words) {
    const tensIndex = TENS.indexOf(word);
    if (value !== null && Object.hasOwn(SCALES, word)) value *= SCALES[word] ?? 1;
    else if (value === null && /^\d+(\.\d+)?$/.test(word)) value = Number(word);
    else if (value === null && tensIndex >= 0) value = (tensIndex + 2) * 10;
    else if ((value ?? 0) < 100 && SMALL_NUMBERS.includes(word))
      value = (value ?? 0) + SMALL_NUMBERS.indexOf(word);
    else return null;
  }
  return value;
}

/** Returns `value` in digits, with a scale word from a million up: "2,500", "4.5 billion". */
export function formatLargeNumber(value: number): string {
  const [name, scale] = Object.entries(SCALES).findLast(
    ([, size]) => size >= 1e6 && value >= size,
  ) ?? ['', 1];
  return `${(value / scale).toLocaleString('en-GB', { maximumFractionDigits: 4 })} ${name}`.trim();
}
