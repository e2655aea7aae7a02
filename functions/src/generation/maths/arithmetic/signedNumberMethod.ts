import Fraction from 'fraction.js';

import { formatFraction, formatValue } from '../formatNumber';
import type { NumberLiteral } from '../types';
import { getFractionMethod } from './fractionMethods';
import type { Method, Operation } from './types';

const MAX_SMALL_RESULT = 50;
const TOPIC = 'Negative numbers';

function describeCommonDenominator(start: Fraction, end: Fraction): string {
  const denominator = new Fraction(start.d).lcm(end.sub(start).d);
  const [first, last] = [start, end].map(
    (value) => `${formatValue(value.mul(denominator))}/${denominator.n}`,
  );
  return ` With a common denominator, that is from ${first} to ${last}.`;
}

/** Returns the method for an operation with a negative operand or result. */
export function getSignedNumberMethod({ operator, left, right, result }: Operation): Method {
  const [leftSize, rightSize] = [left.value.abs(), right.value.abs()];
  const usesFractions = left.notation === 'fraction' || right.notation === 'fraction';
  const rightText = right.text.replace('−', '');
  if (operator === '+' || operator === '−') {
    const rules = {
      '+': 'Adding a negative number is the same as subtracting. ',
      '−': 'Subtracting a negative number is the same as adding. ',
    };
    const direction = result.gt(left.value) ? 'up' : 'down';
    const [total, difference] = [leftSize.add(rightSize), leftSize.sub(rightSize)];
    return {
      working: `${right.value.lt(0) ? rules[operator] : ''}Start at ${left.text} on a number line and move ${rightText} ${direction}.${usesFractions ? describeCommonDenominator(left.value, result) : ''}`,
      mistakes: [result.neg(), total, total.neg(), difference, difference.neg()],
      concept: 'Adding and subtracting negative numbers',
      topic: TOPIC,
    };
  }
  const rule = result.lt(0)
    ? 'The signs are different, so the answer is negative'
    : 'Both numbers are negative, so the answer is positive';
  const sum = left.value.add(right.value);
  const isTableFact =
    left.notation === 'integer' &&
    right.notation === 'integer' &&
    result.abs().lte(MAX_SMALL_RESULT);
  const removeSign = (literal: NumberLiteral): NumberLiteral => ({
    ...literal,
    value: literal.value.abs(),
    text: literal.text.replace('−', ''),
  });
  const fractionWorking = usesFractions
    ? `${getFractionMethod({ operator: operator === '÷' ? '÷' : '×', left: removeSign(left), right: removeSign(right), result: result.abs() }).working} `
    : '';
  const wrongSize = usesFractions ? result.mul(2) : result.mul(10);
  return {
    working: result.equals(0)
      ? 'Zero lots of any number, or zero shared out, is zero.'
      : `Without the signs, ${left.text.replace('−', '')} ${operator} ${rightText} = ${(usesFractions ? formatFraction : formatValue)(result.abs())}. ${fractionWorking}${rule}.`,
    mistakes: [result.neg(), ...(isTableFact ? [sum, sum.neg()] : [wrongSize, wrongSize.neg()])],
    concept: 'Multiplying and dividing negative numbers',
    topic: TOPIC,
  };
}
