import type Fraction from 'fraction.js';

import { formatDecimal, formatSuperscript, hasAtMostPlaces } from '../formatNumber';
import { DECIMAL, parseNumberLiteral } from '../reading/numberLiteral';

export interface Unit {
  name: string;
  /** The usual abbreviation first, then other printed forms. */
  symbols: readonly string[];
  quantity: 'length' | 'mass' | 'capacity' | 'time';
  /** Units convert exactly only within one system. */
  system: 'metric' | 'imperial' | 'clock' | 'calendar';
  /** In the smallest unit of the same quantity and system. */
  size: number;
}

export interface Measure {
  value: Fraction;
  /** The number as printed, for use in a formula. */
  digits: string;
  unit: Unit;
}

type UnitRow = readonly [name: string, size: number, ...symbols: string[]];

function createUnits(
  quantity: Unit['quantity'],
  system: Unit['system'],
  rows: readonly UnitRow[],
): Unit[] {
  return rows.map(([name, size, ...symbols]) => ({ name, size, symbols, quantity, system }));
}

const UNITS: readonly Unit[] = [
  ...createUnits('length', 'metric', [
    ['millimetre', 1, 'mm'],
    ['centimetre', 10, 'cm'],
    ['metre', 1e3, 'm'],
    ['kilometre', 1e6, 'km'],
  ]),
  ...createUnits('mass', 'metric', [
    ['milligram', 1, 'mg'],
    ['gram', 1e3, 'g'],
    ['kilogram', 1e6, 'kg'],
    ['tonne', 1e9, 't'],
  ]),
  ...createUnits('capacity', 'metric', [
    ['millilitre', 1, 'ml'],
    ['centilitre', 10, 'cl'],
    ['litre', 1e3, 'l'],
  ]),
  ...createUnits('time', 'clock', [
    ['second', 1, 's', 'sec', 'secs'],
    ['minute', 60, 'min', 'mins'],
    ['hour', 3600, 'h', 'hr', 'hrs'],
    ['day', 86_400],
    ['week', 604_800, 'wk', 'wks'],
  ]),
  ...createUnits('time', 'calendar', [
    ['month', 1],
    ['year', 12, 'yr', 'yrs'],
  ]),
  ...createUnits('length', 'imperial', [
    ['inch', 1],
    ['foot', 12, 'ft'],
    ['yard', 36, 'yd', 'yds'],
    ['mile', 63_360, 'mi'],
  ]),
  ...createUnits('mass', 'imperial', [
    ['ounce', 1, 'oz'],
    ['pound', 16, 'lb', 'lbs'],
  ]),
  ...createUnits('capacity', 'imperial', [
    ['pint', 1, 'pt'],
    ['quart', 2, 'qt'],
    ['gallon', 8, 'gal'],
  ]),
];
const IRREGULAR_PLURALS: Record<string, string> = { foot: 'feet', inch: 'inches' };

export function getPluralName({ name }: Unit): string {
  return IRREGULAR_PLURALS[name] ?? `${name}s`;
}

const UNITS_BY_SPELLING = new Map(
  UNITS.flatMap((unit) =>
    [unit.name, getPluralName(unit)]
      .flatMap((name) => [name, name.replace('tre', 'ter')])
      .concat(unit.symbols)
      .map((spelling) => [spelling, unit] as const),
  ),
);

/** Regular expression sources without capturing groups. */
export const UNIT = `(?:${[...UNITS_BY_SPELLING.keys()].join('|')})(?![a-z²³/]|\\d)`;
export const MEASURE = `${DECIMAL} ?${UNIT}`;
const MEASURE_PATTERN = new RegExp(`(?<![\\d.,/:])(${DECIMAL}) ?(${UNIT})`, 'gi');

export function findUnit(text: string | undefined): Unit | undefined {
  return UNITS_BY_SPELLING.get(text?.toLowerCase() ?? '');
}

export function areConvertible(first: Unit, second: Unit): boolean {
  return first.quantity === second.quantity && first.system === second.system;
}

/** Returns each number of `text` that is followed by a unit, in printed order. */
export function readMeasures(text: string): Measure[] {
  return [...text.matchAll(MEASURE_PATTERN)].flatMap(([, digits = '', spelling]) => {
    const unit = findUnit(spelling);
    return unit ? { value: parseNumberLiteral(digits).value, digits, unit } : [];
  });
}

/** Returns "2.5 metres", or null when `value` has too many decimal places for `unit`. */
export function formatInUnit(value: Fraction, unit: Unit): string | null {
  return hasAtMostPlaces(value, unit.system === 'metric' ? 6 : 2)
    ? `${formatDecimal(value)} ${value.equals(1) ? unit.name : getPluralName(unit)}`
    : null;
}

/** Returns "cm" for a metric `unit` and "inches" for another. */
export function getShortName(unit: Unit): string {
  return (unit.system === 'metric' && unit.symbols[0]) || getPluralName(unit);
}

/** Returns "cm²" or "square feet" for a `name` from `getShortName` and a `power` of 2. */
export function formatUnitPower(name: string, power = 1): string {
  if (power === 1) return name;
  return name.length <= 2
    ? name + formatSuperscript(power)
    : `${power === 2 ? 'square' : 'cubic'} ${name}`;
}
