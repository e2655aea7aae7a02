import type Fraction from 'fraction.js';

import {
  evaluateExpression,
  formatExpression,
  getSignedLiteral,
  listLiterals,
  listNodes,
  removeBrackets,
} from '../expression';
import {
  countDecimalPlaces,
  CURRENCY_SYMBOLS,
  formatMeasure,
  formatMixedNumber,
  formatValue,
  hasAtMostPlaces,
  isInteger,
  type NumberFormatter,
} from '../formatNumber';
import { selectDistractors, selectTextDistractors } from '../selectDistractors';
import type { Expression, Problem } from '../types';
import { getDecimalMethod, getPlaceShiftMethod } from './decimalMethods';
import { getFractionMethod, getPortionMethod, getTerms } from './fractionMethods';
import { getMultiStepMethod, getPowerMethod } from './multiStepMethods';
import { getSignedNumberMethod } from './signedNumberMethod';
import type { Method, Operation } from './types';
import { getWholeNumberMethod } from './wholeNumberMethods';

const MAX_OPERAND = 1e9;
const MAX_RESULT = 1e12;
const MAX_DECIMAL_PLACES = 6;
const MAX_DENOMINATOR = 1000n;
const FIRST_DECIMAL_QUOTIENT_YEAR = 7;
const FIRST_SIMPLIFYING_YEAR = 6;

/** Returns the unit of the result, null for none, or undefined when the units do not agree. */
function getResultUnit(expression: Expression): string | null | undefined {
  if (expression.kind === 'number') return expression.unit;
  if (expression.kind === 'group') return getResultUnit(expression.operand);
  if (expression.kind !== 'binary') {
    return listLiterals(expression).some(({ unit }) => unit !== null) ? undefined : null;
  }
  const [left, right] = [getResultUnit(expression.left), getResultUnit(expression.right)];
  if (expression.operator === '+' || expression.operator === '−')
    return left === right ? left : undefined;
  if (right === null) return left;
  return left === null && ['×', 'of'].includes(expression.operator) ? right : undefined;
}

function getOperation(expression: Expression, result: Fraction): Operation | null {
  if (expression.kind !== 'binary') return null;
  const [left, right] = [getSignedLiteral(expression.left), getSignedLiteral(expression.right)];
  const operator = expression.operator === '/' ? '÷' : expression.operator;
  return left && right && { operator, left, right, result };
}

function getOperationMethod(operation: Operation): Method {
  const { operator, left, right, result } = operation;
  const values = [left.value, right.value, result];
  if (operator === 'of' && right.notation !== 'fraction') return getPortionMethod(operation);
  if (values.some((value) => value.lt(0))) return getSignedNumberMethod(operation);
  if (left.notation === 'fraction' || right.notation === 'fraction') {
    return getFractionMethod({ ...operation, operator: operator === 'of' ? '×' : operator });
  }
  return (
    getPlaceShiftMethod(operation) ??
    (values.every(isInteger) ? getWholeNumberMethod(operation) : getDecimalMethod(operation))
  );
}

function needsRemainder(
  { operator, left, right, result }: Operation,
  schoolYear: number | null,
): boolean {
  const areCounts = [left, right].every(
    ({ notation, unit, value }) => notation === 'integer' && !unit && value.gt(0),
  );
  if (operator !== '÷' || !areCounts || isInteger(result) || result.lt(1)) return false;
  if (/^10+$/.test(String(right.value.n))) return false;
  const isShortDecimal = hasAtMostPlaces(result, 3);
  return !isShortDecimal || (schoolYear ?? 0) < FIRST_DECIMAL_QUOTIENT_YEAR;
}

function solveWithRemainder({ left, right }: Operation): Problem {
  const divisor = right.value.n;
  const [quotient, remainder] = [left.value.n / divisor, left.value.n % divisor];
  const otherRemainder = (remainder % (divisor - 1n)) + 1n;
  const answer = `${quotient} remainder ${remainder}`;
  const smallerQuotient = quotient > 1n ? quotient - 1n : quotient + 2n;
  return {
    stem: `What is ${left.text} ÷ ${right.text}?`,
    answer,
    distractors: selectTextDistractors(answer, [
      `${quotient} remainder ${otherRemainder}`,
      `${quotient + 1n} remainder ${remainder}`,
      `${smallerQuotient} remainder ${otherRemainder}`,
    ]),
    explanation: `${divisor} × ${quotient} = ${divisor * quotient}, and ${left.text} − ${divisor * quotient} leaves ${remainder}. So ${left.text} ÷ ${right.text} = ${answer}.`,
    concept: 'Division with remainders',
    topic: 'Multiplication and division',
  };
}

/** False for "3 of 12", which counts, and "20 + 10%", which has two readings. */
function hasClearPortions(expression: Expression): boolean {
  const isPortion = expression.kind === 'binary' && expression.operator === 'of';
  const [first, ...others] = listLiterals(expression);
  if (others.some(({ notation }) => notation === 'percentage')) return false;
  if (!isPortion) return first?.notation !== 'percentage';
  const isRate = first?.notation === 'fraction' || first?.notation === 'percentage';
  return isRate && expression.left.kind === 'number' && expression.right.kind === 'number';
}

function isTrivialPower(expression: Expression): boolean {
  if (expression.kind !== 'power') return false;
  return (
    expression.exponent === 1 || getSignedLiteral(expression.operand)?.value.equals(1) === true
  );
}

/** Returns a formatter in the notation of the problem, which rejects values unlike `result`. */
function createFormatter(
  result: Fraction,
  unit: string | null,
  usesFractions: boolean,
): NumberFormatter {
  if (usesFractions)
    return (value) => (value.d <= MAX_DENOMINATOR ? formatMixedNumber(value) : null);
  return (value) => {
    const places = countDecimalPlaces(value) ?? Infinity;
    const maxPlaces = Math.min(
      MAX_DECIMAL_PLACES,
      isInteger(result) ? 0 : (countDecimalPlaces(result) ?? 0) + 2,
    );
    return places <= maxPlaces ? formatMeasure(value, unit) : null;
  };
}

/** Returns a formatter that keeps the shared denominator of a sum, for a child yet to simplify. */
function createUnsimplifiedFormatter(
  { operator, left, right, result }: Operation,
  schoolYear: number | null,
): NumberFormatter | null {
  const [[, denominator], [, otherDenominator]] = [getTerms(left), getTerms(right)];
  const isSimpleSum =
    '+−'.includes(operator) && denominator === otherDenominator && result.gt(0) && result.lt(1);
  if (
    !isSimpleSum ||
    left.notation !== 'fraction' ||
    (schoolYear ?? Infinity) >= FIRST_SIMPLIFYING_YEAR
  )
    return null;
  return (value) => {
    const shownDenominator = [denominator, denominator * 2n].find((term) =>
      isInteger(value.mul(term)),
    );
    return shownDenominator && value.gt(0)
      ? `${value.mul(shownDenominator).n}/${shownDenominator}`
      : null;
  };
}

/** Returns null unless `printedExpression` is a calculation with an exact, printable result. */
export function solveCalculation(
  printedExpression: Expression,
  schoolYear: number | null,
): Problem | null {
  const expression = removeBrackets(printedExpression);
  const result = evaluateExpression(expression);
  const unit = getResultUnit(expression);
  const literals = listLiterals(expression);
  if (!result || unit === undefined || getSignedLiteral(expression)) return null;
  if (result.abs().gt(MAX_RESULT) || literals.some(({ value }) => value.gt(MAX_OPERAND)))
    return null;
  if (!hasClearPortions(expression) || isTrivialPower(expression)) return null;

  const operation = getOperation(expression, result);
  if (operation && needsRemainder(operation, schoolYear)) return solveWithRemainder(operation);

  const nodes = listNodes(expression);
  const isPortion = operation?.operator === 'of' && operation.right.notation !== 'fraction';
  const usesFractions =
    (literals.some(({ notation }) => notation === 'fraction') && !isPortion) ||
    nodes.some((node) => node.kind === 'power' && node.exponent < 0 && !isInteger(result));
  const formatUnsimplified = operation && createUnsimplifiedFormatter(operation, schoolYear);
  const format = formatUnsimplified ?? createFormatter(result, unit, usesFractions);
  const answer = format(result);
  if (answer === null || (usesFractions && unit !== null)) return null;

  const method = operation
    ? getOperationMethod(operation)
    : (getPowerMethod(expression, result) ??
      getMultiStepMethod(expression, result, usesFractions ? formatMixedNumber : formatValue));
  const allowsNegative = result.lt(0) || nodes.some((node) => node.kind === 'negation');
  const text = formatExpression(expression);
  const isMoney = unit !== null && `${CURRENCY_SYMBOLS}p`.includes(unit) && !isPortion;
  return {
    stem: `What is ${text}${usesFractions && !formatUnsimplified && !isInteger(result) ? ' in its simplest form' : ''}?`,
    answer,
    distractors: selectDistractors(result, method.mistakes, format, allowsNegative),
    explanation: `${method.working} So ${text} = ${answer}.`,
    concept: isMoney ? 'Calculating with money' : method.concept,
    topic: method.topic,
  };
}
