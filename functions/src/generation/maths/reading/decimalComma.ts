import type { Problem, SheetItem } from '../types';

const MIN_CALCULATION_COUNT = 3;
const COMMA_CALCULATION = /(?<![\d,])\d+,\d\d? [+−×÷] \d|\d [+−×÷] \d+,\d\d?(?![\d,])/;
/** Decimal commas force a list to use semicolons. */
const COMMA_LIST = /(?<![\d,])\d+,\d\d?; \d+,\d/;
const COMMA_DECIMAL = /(?<![\d,])(\d+),(\d+)(?!,?\d)/g;

/** True for a sheet that writes "0,75" for three quarters. */
export function usesDecimalComma(items: readonly SheetItem[]): boolean {
  return (
    items.filter(({ text }) => COMMA_CALCULATION.test(text)).length >= MIN_CALCULATION_COUNT ||
    items.some(({ text }) => COMMA_LIST.test(text))
  );
}

/**
 * Rewrites the decimal commas of `item` as points. An item with a decimal point is unchanged. One
 * with three digits after a comma is dropped, because normalization gives "12 500" the same form.
 */
export function readDecimalCommas(item: SheetItem): SheetItem[] {
  if (/(?<!\d)[1-9]\d{0,2},\d{3}(?!\d)/.test(item.text)) return [];
  if (/\d\.\d/.test(item.text)) return [item];
  return [{ ...item, text: item.text.replace(COMMA_DECIMAL, '$1.$2'), hasDecimalComma: true }];
}

function formatText(text: string): string {
  return text
    .replace(/(?<=\d),(?=\d{3})/g, ' ')
    .replace(/(?<=\d), (?=−?\d)/g, '; ')
    .replace(/(?<=\d)\.(?=\d)/g, ',')
    .replaceAll('decimal point', 'decimal comma');
}

/** Returns `problem` with decimal commas, semicolons in lists and spaces between thousands. */
export function writeDecimalCommas(problem: Problem): Problem {
  return {
    ...problem,
    stem: formatText(problem.stem),
    answer: formatText(problem.answer),
    distractors: problem.distractors.map(formatText),
    explanation: formatText(problem.explanation),
  };
}
