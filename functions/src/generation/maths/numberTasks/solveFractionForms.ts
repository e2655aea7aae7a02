import { DECIMAL, FRACTION, NUMBER, parseNumberLiteral } from '../reading/numberLiteral';
import type { NumberLiteral, Problem, SheetItem } from '../types';
import {
  convertToDecimal,
  convertToFraction,
  convertToImproperFraction,
  convertToMixedNumber,
  convertToPercentage,
  simplifyFraction,
} from './fractionConversions';
import { readTask } from './readTask';

type Conversion = (number: NumberLiteral) => Problem | null;

function createTargetPattern(form: string): RegExp {
  return new RegExp(
    `\\b(?:as|to|into) (?:an? |its |their )?(?:equivalent )?${form}s?\\b(?! places?)|^${form}$`,
    'i',
  );
}

/** Each conversion, its instruction, and the right side of an equation that asks for it. */
const CONVERSIONS: readonly (readonly [Conversion, RegExp, string])[] = [
  [convertToMixedNumber, createTargetPattern('mixed (?:number|fraction)'), String.raw`\d+ \d+/\d+`],
  [convertToImproperFraction, createTargetPattern('(?:improper|top.heavy) fraction'), FRACTION],
  [convertToPercentage, createTargetPattern('percent(?:age)?'), `(?:□|${DECIMAL}) ?%`],
  [convertToDecimal, createTargetPattern('decimal'), String.raw`\d+\.\d+`],
  [convertToFraction, createTargetPattern('fraction'), FRACTION],
  [
    simplifyFraction,
    /simplif\w+|(?:in (?:its |their )?)?(?:simplest form|lowest terms)|cancel|reduce/i,
    FRACTION,
  ],
];
const EQUATION = new RegExp(`^(${NUMBER}) = (.+)$`);

/** Converts between fractions, mixed numbers, decimals and percentages, and simplifies fractions. */
export function solveFractionForms(item: SheetItem): Problem[] {
  const [, left, right = ''] = EQUATION.exec(item.text) ?? [];
  return CONVERSIONS.flatMap(([convert, instruction, answerForm]) => {
    const isAskedByEquation = left !== undefined && new RegExp(`^${answerForm}$`).test(right);
    const numbers = isAskedByEquation
      ? [parseNumberLiteral(left)]
      : (readTask(item, instruction)?.numbers ?? []);
    return numbers.flatMap((number) =>
      number.value.gt(0) && !number.unit ? (convert(number) ?? []) : [],
    );
  });
}
