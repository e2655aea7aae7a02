import Fraction from 'fraction.js';

import { CURRENCY_SYMBOLS } from '../formatNumber';
import type { NumberLiteral } from '../types';

const INTEGER = String.raw`(?:[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,15}|0)`;

/** Regular expression sources without capturing groups. */
export const DECIMAL = String.raw`${INTEGER}(?:\.\d{1,15})?(?![.,]?\d)`;
export const FRACTION = String.raw`(?:[1-9]\d{0,2} )?[1-9]\d{0,3}/[1-9]\d{0,3}(?![.,/]?\d)`;
export const NUMBER = `(?:${FRACTION}|[${CURRENCY_SYMBOLS}]?${DECIMAL}%?)`;
export const SIGNED_NUMBER = `−?${NUMBER}`;

export interface FractionParts {
  whole: bigint;
  numerator: bigint;
  denominator: bigint;
}

/** Returns the unreduced terms of a printed fraction or mixed number, without its sign. */
export function parseFractionParts(text: string): FractionParts | null {
  const [, whole = '0', numerator, denominator] = /^−?(?:(\d+) )?(\d+)\/(\d+)$/.exec(text) ?? [];
  if (numerator === undefined || denominator === undefined) return null;
  return { whole: BigInt(whole), numerator: BigInt(numerator), denominator: BigInt(denominator) };
}

function parseMagnitude(text: string): Omit<NumberLiteral, 'kind' | 'text'> {
  const parts = parseFractionParts(text);
  if (parts) {
    const value = new Fraction(parts.numerator, parts.denominator).add(parts.whole);
    return { value, notation: 'fraction', unit: null };
  }
  const value = new Fraction(text.replace(/[^\d.]/g, ''));
  if (text.endsWith('%')) return { value: value.div(100), notation: 'percentage', unit: null };
  const unit = [...CURRENCY_SYMBOLS].find((symbol) => text.includes(symbol)) ?? null;
  return { value, notation: text.includes('.') ? 'decimal' : 'integer', unit };
}

/** Parses `text`, which must match `SIGNED_NUMBER`. */
export function parseNumberLiteral(text: string): NumberLiteral {
  const magnitude = parseMagnitude(text);
  const value = text.startsWith('−') ? magnitude.value.neg() : magnitude.value;
  return { kind: 'number', text, ...magnitude, value };
}

/** Returns the numbers of `text` when it holds nothing else but separators, else an empty list. */
export function parseNumberList(text: string): NumberLiteral[] {
  const pattern = new RegExp(`(?<![\\d.])${SIGNED_NUMBER}`, 'g');
  const remainder = text.replace(pattern, '#');
  if (!/^#(?:(?:[,;]? (?:and |or )?|,)#)*[.?]?$/.test(remainder)) return [];
  return [...text.matchAll(pattern)].map(([match]) => parseNumberLiteral(match));
}
