import type Fraction from 'fraction.js';

import {
  formatCount,
  formatDecimal,
  formatSuperscript,
  formatValue,
  getLeadingExponent,
  getPowerOfTen,
  parseSuperscript,
} from '../formatNumber';
import { DECIMAL, parseNumberLiteral } from '../reading/numberLiteral';
import { selectDistractors, selectTextDistractors } from '../selectDistractors';
import type { NumberLiteral, Problem, SheetItem } from '../types';
import { readTask, removeAnswer } from './readTask';

const MAX_EXPONENT = 12;
const TASK =
  /(?:(?:in|to|into) )?(?:(?<scientific>scientific notations?)|standard (?:index )?form)/i;
const WORKED_CONVERSION = new RegExp(
  `^[a-z :]*(${DECIMAL}) = ${DECIMAL} × 10[⁻⁰¹²³⁴⁵⁶⁷⁸⁹]+\\.?$`,
  'i',
);
const POWER_PRODUCT = new RegExp(
  `^[a-z :]*(${DECIMAL}) × 10(⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]{1,2})[a-z ]*[.?]?$`,
  'i',
);

function formatProduct(coefficient: Fraction, exponent: number): string {
  return `${formatValue(coefficient)} × 10${formatSuperscript(exponent)}`;
}

function convertToStandardForm(
  { value, text, notation, unit }: NumberLiteral,
  formName: string,
): Problem | null {
  if (value.lte(0) || unit || notation === 'fraction' || notation === 'percentage') return null;
  const exponent = getLeadingExponent(value);
  if (exponent === 0 || exponent === 1) return null;
  const coefficient = value.div(getPowerOfTen(exponent));
  const answer = formatProduct(coefficient, exponent);
  const wrongExponents = [exponent + 1, -exponent, exponent - 1, exponent - 2].filter(
    (wrong) => wrong !== 0,
  );
  const [verb, sign] = exponent > 0 ? ['multiply', 'positive'] : ['divide', 'negative'];
  return {
    stem: `How is ${text} written in ${formName}?`,
    answer,
    distractors: selectTextDistractors(
      answer,
      wrongExponents.map((wrong) => formatProduct(coefficient, wrong)),
    ),
    explanation: `The first number must be at least 1 and less than 10, so it is ${formatValue(coefficient)}. You ${verb} it by ${formatValue(getPowerOfTen(Math.abs(exponent)))} to get ${text}, so the power is ${sign}: ${answer}.`,
    concept: `Writing numbers in ${formName}`,
    topic: formName === 'standard form' ? 'Standard form' : 'Scientific notation',
  };
}

function convertToOrdinaryNumber(text: string, topic: string): Problem | null {
  const [, digits, superscript] =
    POWER_PRODUCT.exec(removeAnswer(text.replace(/^what is /i, ''))) ?? [];
  if (!digits || !superscript) return null;
  const coefficient = parseNumberLiteral(digits).value;
  const exponent = parseSuperscript(superscript);
  if (exponent === 0 || Math.abs(exponent) > MAX_EXPONENT || coefficient.equals(0)) return null;
  const result = coefficient.mul(getPowerOfTen(exponent));
  const answer = formatDecimal(result);
  const product = formatProduct(coefficient, exponent);
  const mistakes = [result.mul(10), result.div(10), coefficient.div(getPowerOfTen(exponent))];
  if (answer === null) return null;
  return {
    stem: `What is ${product} as an ordinary number?`,
    answer,
    distractors: selectDistractors(result, mistakes, formatDecimal),
    explanation: `The power is ${exponent > 0 ? 'positive' : 'negative'}, so every digit moves ${formatCount(Math.abs(exponent), 'place')} to the ${exponent > 0 ? 'left' : 'right'}: ${product} = ${answer}.`,
    concept: 'Powers of ten as ordinary numbers',
    topic,
  };
}

export function solveStandardForm(item: SheetItem): Problem[] {
  const isScientific = /scientific/i.test(item.text + item.instruction + item.title);
  const ordinary = convertToOrdinaryNumber(
    item.text,
    isScientific ? 'Scientific notation' : 'Standard form',
  );
  if (ordinary) return [ordinary];
  // On American place-value sheets "standard form" means ordinary digits.
  if (/expanded|word form/i.test(item.instruction)) return [];
  const formName = isScientific ? 'scientific notation' : 'standard form';
  const [, converted] = WORKED_CONVERSION.exec(item.text) ?? [];
  const numbers = converted
    ? [parseNumberLiteral(converted)]
    : (readTask(item, TASK)?.numbers ?? []);
  return numbers.flatMap((number) => convertToStandardForm(number, formName) ?? []);
}
