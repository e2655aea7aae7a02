import { findOtherValues, writeQuantity } from '../../distractors/numberDistractors';
import { parseNumber } from '../../language/numbers';
import { findTokenIndex, joinTokens, type Token } from '../../language/tokens';
import type { Options } from '../types';

export interface NumberOptions extends Options {
  /** The index after the number. */
  end: number;
}

/** Returns the count, sum of money or percentage at `start` as an answer with distractors, or null. */
export function readNumberOptions(tokens: readonly Token[], start: number): NumberOptions | null {
  const end = findTokenIndex(tokens, ({ tag }) => tag !== 'number', start);
  const text = joinTokens(tokens.slice(start, end));
  const [, currency = '', digits = '', unit = ''] = /^([£$€]?)(.+?)(%?)$/.exec(text) ?? [];
  const value = parseNumber(digits);
  const isYear = /^(?:1\d|20)\d\d$/.test(text);
  if (value === null || value < 2 || isYear || tokens[start - 1]?.tag === 'number') return null;
  const format = (amount: number): string => currency + writeQuantity(amount, unit);
  const others = findOtherValues({
    value,
    unit,
    isApproximate: false,
    statement: joinTokens(tokens),
  });
  return { end, answer: format(value), distractors: others.map(format) };
}
