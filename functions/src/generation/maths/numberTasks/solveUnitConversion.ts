import Fraction from 'fraction.js';

import { countDecimalPlaces, formatDecimal, formatValue } from '../formatNumber';
import { DECIMAL, parseNumberLiteral } from '../reading/numberLiteral';
import { selectDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';

interface Unit {
  name: string;
  symbols: string;
  quantity: string;
  /** In the smallest unit of the same quantity. */
  size: number;
}

const UNITS: readonly Unit[] = [
  { name: 'millimetre', symbols: 'mm', quantity: 'length', size: 1 },
  { name: 'centimetre', symbols: 'cm', quantity: 'length', size: 10 },
  { name: 'metre', symbols: 'm', quantity: 'length', size: 1000 },
  { name: 'kilometre', symbols: 'km', quantity: 'length', size: 1_000_000 },
  { name: 'milligram', symbols: 'mg', quantity: 'mass', size: 1 },
  { name: 'gram', symbols: 'g', quantity: 'mass', size: 1000 },
  { name: 'kilogram', symbols: 'kg', quantity: 'mass', size: 1_000_000 },
  { name: 'tonne', symbols: 't', quantity: 'mass', size: 1_000_000_000 },
  { name: 'millilitre', symbols: 'ml', quantity: 'capacity', size: 1 },
  { name: 'centilitre', symbols: 'cl', quantity: 'capacity', size: 10 },
  { name: 'litre', symbols: 'l', quantity: 'capacity', size: 1000 },
  { name: 'second', symbols: 's|secs?', quantity: 'time', size: 1 },
  { name: 'minute', symbols: 'mins?', quantity: 'time', size: 60 },
  { name: 'hour', symbols: 'h|hrs?', quantity: 'time', size: 3600 },
  { name: 'day', symbols: 'days', quantity: 'time', size: 86_400 },
  { name: 'week', symbols: 'wks?', quantity: 'time', size: 604_800 },
  { name: 'month', symbols: 'months', quantity: 'calendar time', size: 1 },
  { name: 'year', symbols: 'yrs?', quantity: 'calendar time', size: 12 },
  { name: 'inch', symbols: 'inches', quantity: 'imperial length', size: 1 },
  { name: 'foot', symbols: 'ft|feet', quantity: 'imperial length', size: 12 },
  { name: 'yard', symbols: 'yds?', quantity: 'imperial length', size: 36 },
];
const IRREGULAR_PLURALS: Record<string, string> = { foot: 'feet', inch: 'inches' };

function getUnitSource({ name, symbols }: Unit): string {
  return `${name.replace(/tre$/, 't(?:re|er)')}s?|${symbols}`;
}

const UNIT = `(?:${UNITS.map(getUnitSource).join('|')})(?![a-z²³/]|\\d)`;
const MEASURE = `(?<amount>${DECIMAL}) ?(?<from>${UNIT})`;
const ITEM_PATTERNS = [
  `^${MEASURE} (?:=|is) (?:□|${DECIMAL})? ?(?<to>${UNIT})\\.?$`,
  `^□ ?(?<to>${UNIT}) = ${MEASURE}$`,
  `^(?:(?:convert|change|write|express|what is) )?${MEASURE} (?:to|into|in|as) (?<to>${UNIT})[.?]?(?: □)?$`,
  `^how many (?<to>${UNIT}) (?:are )?(?:there )?in ${MEASURE}\\?(?: □)?$`,
  `^${MEASURE}(?: =)?(?: □)?$`,
].map((source) => new RegExp(source, 'i'));
const INSTRUCTION = new RegExp(`(?:convert|change|write|express).* (?:to|into|in) (${UNIT})`, 'i');

function findUnit(text: string | undefined): Unit | undefined {
  return UNITS.find((unit) => new RegExp(`^(?:${getUnitSource(unit)})$`, 'i').test(text ?? ''));
}

function getPluralName({ name }: Unit): string {
  return IRREGULAR_PLURALS[name] ?? `${name}s`;
}

function formatAmount(value: Fraction, unit: Unit): string | null {
  const isShort =
    (countDecimalPlaces(value) ?? Infinity) <=
    (unit.quantity.includes(' ') || unit.quantity === 'time' ? 2 : 6);
  return isShort
    ? `${formatDecimal(value)} ${value.equals(1) ? unit.name : getPluralName(unit)}`
    : null;
}

export function solveUnitConversion({ text, instruction }: SheetItem): Problem[] {
  const groups = ITEM_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean)?.groups;
  if (!groups?.amount) return [];
  const [from, to] = [
    findUnit(groups.from),
    findUnit(groups.to ?? INSTRUCTION.exec(instruction)?.[1]),
  ];
  if (!from || !to || from === to || from.quantity !== to.quantity) return [];

  const amount = parseNumberLiteral(groups.amount).value;
  const result = amount.mul(from.size).div(to.size);
  const [given, answer] = [formatAmount(amount, from), formatAmount(result, to)];
  if (!given || !answer || amount.equals(0)) return [];
  const [larger, smaller] = from.size > to.size ? [from, to] : [to, from];
  const factor = new Fraction(larger.size, smaller.size);
  const step = (size: Fraction): Fraction =>
    from === larger ? amount.mul(size) : amount.div(size);
  const mistakes =
    factor.n % 3n === 0n || factor.equals(7)
      ? [
          step(new Fraction(factor.gt(24) ? 100 : 10)),
          result.add(from === larger ? factor : 1),
          result.div(2),
          result.mul(2),
        ]
      : [result.mul(10), result.div(10), amount.n % 2n === 0n ? result.mul(100) : result.div(100)];
  return [
    {
      stem: `What is ${given} in ${getPluralName(to)}?`,
      answer,
      distractors: selectDistractors(result, mistakes, (value) => formatAmount(value, to)),
      explanation: `1 ${larger.name} is ${formatAmount(factor, smaller)}, so ${from === larger ? 'multiply' : 'divide'} by ${formatValue(factor)}: ${formatValue(amount)} ${from === larger ? '×' : '÷'} ${formatValue(factor)} = ${formatValue(result)}.`,
      concept: `Converting units of ${from.quantity.replace(/.* /, '')}`,
      topic: 'Converting units',
    },
  ];
}
