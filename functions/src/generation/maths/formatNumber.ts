import Fraction from 'fraction.js';

/** Returns the printed form of a value, or null when the notation cannot show it exactly. */
export type NumberFormatter = (value: Fraction) => string | null;

const MAX_DECIMAL_PLACES = 15;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const LIST_FORMAT = new Intl.ListFormat('en-GB');
export const CURRENCY_SYMBOLS = '£$€₱₹₦';

export function isInteger(value: Fraction): boolean {
  return value.d === 1n;
}

export function getPowerOfTen(exponent: number): Fraction {
  return new Fraction(10).pow(exponent);
}

/** Returns the decimal places that `value` needs, or null when it does not terminate. */
export function countDecimalPlaces(value: Fraction): number | null {
  for (let places = 0; places <= MAX_DECIMAL_PLACES; places += 1) {
    if (10n ** BigInt(places) % value.d === 0n) return places;
  }
  return null;
}

export function hasAtMostPlaces(value: Fraction, maxPlaces: number): boolean {
  return (countDecimalPlaces(value) ?? Infinity) <= maxPlaces;
}

/** Returns the power of ten of the first significant digit of `value`, which must be positive. */
export function getLeadingExponent(value: Fraction): number {
  const estimate = String(value.n).length - String(value.d).length;
  return value.lt(getPowerOfTen(estimate)) ? estimate - 1 : estimate;
}

function formatSign(value: Fraction): string {
  return value.lt(0) ? '−' : '';
}

export function formatDecimal(value: Fraction, minPlaces = 0): string | null {
  const exactPlaces = countDecimalPlaces(value);
  if (exactPlaces === null) return null;
  const places = Math.max(exactPlaces, minPlaces);
  const whole = (value.n / value.d).toLocaleString('en-GB');
  const decimals = ((value.n % value.d) * 10n ** BigInt(places)) / value.d;
  const suffix = places === 0 ? '' : `.${decimals.toString().padStart(places, '0')}`;
  return formatSign(value) + whole + suffix;
}

export function formatInteger(value: Fraction): string | null {
  return isInteger(value) ? formatDecimal(value) : null;
}

export function formatFraction(value: Fraction): string {
  return formatInteger(value) ?? `${formatSign(value)}${value.n}/${value.d}`;
}

export function formatMixedNumber(value: Fraction): string {
  if (isInteger(value) || value.n < value.d) return formatFraction(value);
  return `${formatSign(value)}${value.n / value.d} ${value.n % value.d}/${value.d}`;
}

/** Formats `value` as a decimal, or as a fraction when the decimal does not terminate. */
export function formatValue(value: Fraction): string {
  return formatDecimal(value) ?? formatFraction(value);
}

/** Formats `value` for use after an operator, where a negative number needs brackets. */
export function formatOperand(value: Fraction, format = formatValue): string {
  return value.lt(0) ? `(${format(value)})` : format(value);
}

export function formatMeasure(value: Fraction, unit: string | null): string | null {
  if (unit !== null && CURRENCY_SYMBOLS.includes(unit)) {
    const places = countDecimalPlaces(value);
    if (places === null || places > 2 || value.lt(0)) return null;
    return `${unit}${formatDecimal(value, places === 0 ? 0 : 2)}`;
  }
  const digits = formatDecimal(value);
  if (digits === null || unit === null) return digits;
  return /^(?:p|%|°[CF]?)$/.test(unit) ? digits + unit : `${digits} ${unit}`;
}

/** Like `formatMeasure`, but returns null for a `value` with more than two decimal places. */
export function formatShortMeasure(value: Fraction, unit: string | null): string | null {
  return hasAtMostPlaces(value, 2) ? formatMeasure(value, unit) : null;
}

/** Returns `count` with `noun` in the matching number: "1 place", "2 places". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins `items` as "a, b and c". */
export function formatList(items: readonly (string | number)[]): string {
  return LIST_FORMAT.format(items.map(String));
}

export function formatSuperscript(exponent: number): string {
  return String(exponent)
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

export function parseSuperscript(text: string): number {
  const digits = [...text].map((character) =>
    character === '⁻' ? '-' : SUPERSCRIPT_DIGITS.indexOf(character),
  );
  return Number(digits.join(''));
}
