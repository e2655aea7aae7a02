import type Fraction from 'fraction.js';

import { CURRENCY_SYMBOLS } from '../formatNumber';
import { DECIMAL, parseNumberLiteral } from './numberLiteral';

/** A regular expression source, without capturing groups, for "£4.50", "80 kg" or "12". */
export const AMOUNT = String.raw`[${CURRENCY_SYMBOLS}]?${DECIMAL}(?: ?(?:kg|g|km|cm|mm|ml|m|p)\b)?`;
export const PRICE = new RegExp(`[${CURRENCY_SYMBOLS}]${DECIMAL}`);

export interface Amount {
  value: Fraction;
  /** The number as printed, without its unit, for use in a formula. */
  digits: string;
  unit: string | null;
}

/** Parses `text`, which must match `AMOUNT`. */
export function parseAmount(text: string): Amount {
  const digits = text.replace(/[^\d.,]/g, '');
  const unit = text.replace(/[\d., ]/g, '').toLowerCase();
  return { value: parseNumberLiteral(digits).value, digits, unit: unit || null };
}

/** Returns how many numbers `text` prints in digits. A time or a fraction counts as one. */
export function countNumbers(text: string): number {
  return text.match(/\d+(?:[.,:/]\d+)*/g)?.length ?? 0;
}
