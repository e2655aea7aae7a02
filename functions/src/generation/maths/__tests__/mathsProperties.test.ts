import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { solveSheet } from './solveSheet';

const SEED = 4;

/** Evaluates an option in floating point, independently of the code under test. */
function parseOption(option) {
  const text = option.replace(/[,£]/g, '').replace('−', '-');
  const [, sign, whole = 0, numerator, denominator] =
    /^(-?)(?:(\d+) )?(\d+)\/(\d+)$/.exec(text) ?? [];
  return numerator ? (sign ? -1 : 1) * (Number(whole) + numerator / denominator) : Number(text);
}

function isClose(first, second) {
  return Math.abs(first - second) <= 1e-11 * Math.max(1, Math.abs(second));
}

/** Asserts that every candidate for `text` has `expectedValue` as its only correct option. */
function expectOnlyCorrectOption(text, expectedValue) {
  const [candidate] = solveSheet([text], 8);
  fc.pre(candidate !== undefined && !candidate.answer.includes('remainder'));
  const options = [candidate.answer, ...candidate.distractors];
  const correctOptions = options.filter((option) => isClose(parseOption(option), expectedValue));
  expect(correctOptions).toEqual([candidate.answer]);
}

const count = (max) => fc.integer({ min: 1, max });
const operand = fc.oneof(
  count(999).map((value) => ({ text: `${value}`, code: `${value}` })),
  count(9999).map((value) => ({ text: (value / 100).toFixed(2), code: `${value / 100}` })),
  count(20).map((value) => ({ text: `(−${value})`, code: `(-${value})` })),
  count(12).map((value) => ({ text: `${value}²`, code: `(${value} ** 2)` })),
  fc.tuple(count(9), count(12)).map(([a, b]) => ({ text: `${a}/${b}`, code: `(${a} / ${b})` })),
);
const operator = fc.constantFrom(['+', '+'], ['−', '-'], ['×', '*'], ['x', '*'], ['÷', '/']);
const combine = (left, right) =>
  fc.tuple(left, operator, right).map(([a, [sign, code], b]) => ({
    text: `${a.text} ${sign} ${b.text}`,
    code: `${a.code} ${code} ${b.code}`,
  }));
const pair = combine(operand, operand);
const group = pair.map(({ text, code }) => ({ text: `(${text})`, code: `(${code})` }));
const expression = fc.oneof(
  pair,
  combine(pair, operand),
  combine(operand, group),
  combine(group, pair),
);

it('agrees with JavaScript on the value of a calculation', () => {
  fc.assert(
    fc.property(expression, ({ text, code }) => {
      expectOnlyCorrectOption(`${text} = 1`, new Function(`return ${code}`)());
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

it('finds the solution from which a linear equation was built', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20, max: 20 }), count(9), count(9), count(30), (x, a, c, b) => {
      const constant = (a - c) * x + a * b;
      expectOnlyCorrectOption(
        `${a}(x + ${b}) = ${c}x ${constant < 0 ? '−' : '+'} ${Math.abs(constant)}`,
        x,
      );
    }),
    { seed: SEED, numRuns: 300 },
  );
});

it('finds the operand that was blanked', () => {
  fc.assert(
    fc.property(count(99), count(99), fc.nat(5), (a, b, formIndex) => {
      const forms = [
        `□ + ${b} = ${a + b}`,
        `${a + b} − □ = ${b}`,
        `${b} × □ = ${a * b}`,
        `${a * b} ÷ □ = ${b}`,
        `${a * b} = □ × ${b}`,
        `□ − ${b} = ${a - b}`,
      ];
      expectOnlyCorrectOption(forms[formIndex], a);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

it('rounds as integer arithmetic does', () => {
  fc.assert(
    fc.property(count(999_999), fc.constantFrom(10, 100, 1000), (value, step) => {
      expectOnlyCorrectOption(
        `Round ${value} to the nearest ${step}`,
        Math.round(value / step) * step,
      );
    }),
    { seed: SEED, numRuns: 300 },
  );
});

it('writes well-formed candidates or none for arbitrary notation', () => {
  const fragments =
    '0|1|7|12|100|0.5|3/4|2 1/2|99999999999|%|£| + | − | × | ÷ |/|(|)|²|⁻³|⁰|√| = |□|x|y| of |, | |:| km| m| to the nearest 10| as a fraction| as a decimal| in standard form'.split(
      '|',
    );
  const instruction = fc.constantFrom(
    'Simplify',
    'Factorise',
    'Compare',
    'Put in order',
    'Find the mean',
    'Round to 2 s.f.',
    'Write as a percentage',
    'If x = 0, work out',
  );
  const item = fc
    .array(fc.constantFrom(...fragments), { maxLength: 7 })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(instruction, fc.array(item, { minLength: 30, maxLength: 30 }), (heading, items) => {
      const candidates = solveSheet(items.flatMap((text) => [heading, text]));
      const malformed = candidates.filter(({ stem, answer, distractors, explanation }) => {
        const options = [answer, ...distractors];
        return (
          new Set(options).size < options.length ||
          options.some(({ length }) => length === 0 || length > QUESTION_LIMITS.maxOptionLength) ||
          /NaN|null|undefined|Infinity/.test([stem, explanation, ...options].join())
        );
      });
      expect(malformed).toEqual([]);
    }),
    { seed: SEED, numRuns: 300 },
  );
});
