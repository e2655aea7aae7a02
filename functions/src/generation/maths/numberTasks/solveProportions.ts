import Fraction from 'fraction.js';

import { countDecimalPlaces, formatMeasure, formatValue } from '../formatNumber';
import { DECIMAL, parseNumberLiteral } from '../reading/numberLiteral';
import { selectDistractors, selectTextDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';
import { removeAnswer } from './readTask';

const AMOUNT = `([£$€]?${DECIMAL})(?: ?(kg|g|km|cm|mm|m|ml))?`;
const RATIO = String.raw`([1-9]\d{0,3}) ?: ?([1-9]\d{0,3})`;
const PERCENTAGE_CHANGE = new RegExp(
  `^(increase|decrease|reduce) ${AMOUNT} by (${DECIMAL})%\\.?$`,
  'i',
);
const RATIO_SHARE = new RegExp(
  `^(?:(?:share|divide|split) )?${AMOUNT} in(?:to)? the ratio (?:of )?${RATIO}\\.?$`,
  'i',
);
const LONE_RATIO = new RegExp(`^(?:simplify (?:the ratio )?)?${RATIO}\\.?$`, 'i');
const RATIO_TAGS = { concept: 'Ratio', topic: 'Ratio' };

function formatShortMeasure(value: Fraction, unit: string | null): string | null {
  return (countDecimalPlaces(value) ?? Infinity) <= 2 ? formatMeasure(value, unit) : null;
}

function changeByPercentage(text: string): Problem | null {
  const [, verb, amountText, suffix, rate] = PERCENTAGE_CHANGE.exec(text) ?? [];
  if (!verb || !amountText || !rate) return null;
  const { value, unit } = parseNumberLiteral(amountText);
  const format = (option: Fraction): string | null =>
    formatShortMeasure(option, unit ?? suffix ?? null);
  const sign = verb.toLowerCase() === 'increase' ? 1 : -1;
  const percentage = parseNumberLiteral(rate).value;
  const change = value.mul(percentage).div(100);
  const result = value.add(change.mul(sign));
  const answer = format(result);
  if (!answer || !format(value) || !format(change) || result.lte(0)) return null;
  return {
    stem: `What is ${format(value)} ${sign === 1 ? 'increased' : 'decreased'} by ${rate}%?`,
    answer,
    distractors: selectDistractors(
      result,
      [change, value.sub(change.mul(sign)), value.add(percentage.mul(sign))],
      format,
    ),
    explanation: `${rate}% of ${format(value)} is ${format(change)}. Then ${format(value)} ${sign === 1 ? '+' : '−'} ${format(change)} = ${answer}.`,
    concept: 'Percentage increase and decrease',
    topic: 'Fractions and percentages of amounts',
  };
}

function shareInRatio(text: string): Problem | null {
  const [, amountText, suffix, first, second] = RATIO_SHARE.exec(text) ?? [];
  if (!amountText || !first || !second || first === second) return null;
  const { value, unit } = parseNumberLiteral(amountText);
  const format = (option: Fraction): string | null =>
    formatShortMeasure(option, unit ?? suffix ?? null);
  const partCount = Number(first) + Number(second);
  const largerCount = Math.max(Number(first), Number(second));
  const part = value.div(partCount);
  const result = part.mul(largerCount);
  const answer = format(result);
  if (!answer || !format(part)) return null;
  return {
    stem: `${format(value)} is shared in the ratio ${first} : ${second}. What is the larger share?`,
    answer,
    distractors: selectDistractors(
      result,
      [value.sub(result), part, value.div(2), result.add(part)],
      format,
    ),
    explanation: `There are ${first} + ${second} = ${partCount} parts, so one part is ${format(part)}. The larger share is ${largerCount} × ${format(part)} = ${answer}.`,
    ...RATIO_TAGS,
  };
}

function simplifyRatio(text: string, instruction: string): Problem | null {
  const [, first, second] = LONE_RATIO.exec(text) ?? [];
  if (!first || !second || !/simpl|lowest/i.test(text + instruction)) return null;
  const { n, d } = new Fraction(Number(first), Number(second));
  const factor = new Fraction(first).div(n);
  if (factor.equals(1)) return null;
  const mistakes = [
    new Fraction(d, n),
    new Fraction(n, d + 1n),
    new Fraction(n + 1n, d),
    new Fraction(n, d * 2n),
  ];
  const answer = `${n} : ${d}`;
  return {
    stem: `What is the ratio ${first} : ${second} in its simplest form?`,
    answer,
    distractors: selectTextDistractors(
      answer,
      mistakes.map((ratio) => `${ratio.n} : ${ratio.d}`),
    ),
    explanation: `Divide both sides by their highest common factor, ${formatValue(factor)}, and keep them in the same order: ${answer}.`,
    ...RATIO_TAGS,
  };
}

/** Solves percentage changes, shares in a ratio and ratios to simplify. */
export function solveProportions(item: SheetItem): Problem[] {
  const text = removeAnswer(item.text);
  const problem =
    changeByPercentage(text) ?? shareInRatio(text) ?? simplifyRatio(text, item.instruction);
  return problem ? [problem] : [];
}
