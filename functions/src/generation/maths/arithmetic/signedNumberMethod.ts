import { formatValue } from '../formatNumber';
import type { Method, Operation } from './types';

const TOPIC = 'Negative numbers';

/** Returns the method for an operation with a negative operand or result. */
export function getSignedNumberMethod({ operator, left, right, result }: Operation): Method {
  const [leftSize, rightSize] = [left.value.abs(), right.value.abs()];
  const rightText = right.text.replace('−', '');
  if (operator === '+' || operator === '−') {
    const rules = {
      '+': 'Adding a negative number is the same as subtracting. ',
      '−': 'Subtracting a negative number is the same as adding. ',
    };
    const direction = result.gt(left.value) ? 'up' : 'down';
    const [total, difference] = [leftSize.add(rightSize), leftSize.sub(rightSize)];
    return {
      working: `${right.value.lt(0) ? rules[operator] : ''}Start at ${left.text} on a number line and move ${rightText} ${direction}.`,
      mistakes: [result.neg(), total, total.neg(), difference, difference.neg()],
      concept: 'Adding and subtracting negative numbers',
      topic: TOPIC,
    };
  }
  const rule = result.lt(0)
    ? 'The signs are different, so the answer is negative'
    : 'Both numbers are negative, so the answer is positive';
  const sum = left.value.add(right.value);
  return {
    working: result.equals(0)
      ? 'Zero lots of any number, or zero shared out, is zero.'
      : `Without the signs, ${left.text.replace('−', '')} ${operator} ${rightText} = ${formatValue(result.abs())}. ${rule}.`,
    mistakes: [result.neg(), sum, sum.neg()],
    concept: 'Multiplying and dividing negative numbers',
    topic: TOPIC,
  };
}
