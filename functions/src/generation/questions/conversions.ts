import { formatLargeNumber } from '../language/numbers';

const CONVERSIONS: [unit: RegExp, otherUnit: string, convert: (value: number) => number][] = [
  [/^ ?(km|kilomet(re|er)s)$/, ' miles', (value) => value / 1.609],
  [/^ miles$/, ' km', (value) => value * 1.609],
  [/^ ?(m|met(re|er)s)$/, ' feet', (value) => value * 3.281],
  [/^ feet$/, ' metres', (value) => value / 3.281],
  [/^ ?(kg|kilograms)$/, ' pounds', (value) => value * 2.205],
  [/^ pounds$/, ' kg', (value) => value / 2.205],
  [/^(°C| degrees Celsius)$/, '°F', (value) => value * 1.8 + 32],
  [/^(°F| degrees Fahrenheit)$/, '°C', (value) => (value - 32) / 1.8],
  [/^(%| per ?cent)$/, ' parts in every 100', (value) => value],
];

/** Returns the quantity put another way, as an aid to picturing it. */
export function writeConversion(value: number, unit: string): string | undefined {
  const [, otherUnit, convert] = CONVERSIONS.find(([pattern]) => pattern.test(unit)) ?? [];
  return (
    convert &&
    `That is about ${formatLargeNumber(Math.round(Number(convert(value).toPrecision(3))))}${otherUnit}.`
  );
}
