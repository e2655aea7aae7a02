import { QUESTION_LIMITS } from '@pagesprout/domain/limits';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createPositiveInteger,
  expectOnlyCorrectOption,
  expectOnlyKeyToSatisfy,
  SEED,
} from './options';
import { solveSheet } from './solveSheet';

const operand = fc.oneof(
  createPositiveInteger(999).map((value) => ({ text: `${value}`, code: `${value}` })),
  createPositiveInteger(9999).map((value) => ({
    text: (value / 100).toFixed(2),
    code: `${value / 100}`,
  })),
  createPositiveInteger(20).map((value) => ({ text: `(−${value})`, code: `(-${value})` })),
  createPositiveInteger(12).map((value) => ({ text: `${value}²`, code: `(${value} ** 2)` })),
  fc
    .tuple(createPositiveInteger(9), createPositiveInteger(12))
    .map(([a, b]) => ({ text: `${a}/${b}`, code: `(${a} / ${b})` })),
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
    fc.property(
      fc.integer({ min: -20, max: 20 }),
      createPositiveInteger(9),
      createPositiveInteger(9),
      createPositiveInteger(30),
      (x, a, c, b) => {
        const constant = (a - c) * x + a * b;
        expectOnlyCorrectOption(
          `${a}(x + ${b}) = ${c}x ${constant < 0 ? '−' : '+'} ${Math.abs(constant)}`,
          x,
        );
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});

it('finds the operand that was blanked', () => {
  fc.assert(
    fc.property(
      createPositiveInteger(99),
      createPositiveInteger(99),
      fc.nat(5),
      (a, b, formIndex) => {
        const forms = [
          `□ + ${b} = ${a + b}`,
          `${a + b} − □ = ${b}`,
          `${b} × □ = ${a * b}`,
          `${a * b} ÷ □ = ${b}`,
          `${a * b} = □ × ${b}`,
          `□ − ${b} = ${a - b}`,
        ];
        expectOnlyCorrectOption(forms[formIndex], a);
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});

it('rounds as integer arithmetic does', () => {
  fc.assert(
    fc.property(createPositiveInteger(999_999), fc.constantFrom(10, 100, 1000), (value, step) => {
      expectOnlyCorrectOption(
        `Round ${value} to the nearest ${step}`,
        Math.round(value / step) * step,
      );
    }),
    { seed: SEED, numRuns: 300 },
  );
});

it('gives the only bound and direction that satisfy a linear inequality', () => {
  const slope = fc.constantFrom(-5, -4, -2, 2, 4, 5);
  fc.assert(
    fc.property(slope, createPositiveInteger(30), createPositiveInteger(30), (a, b, c) => {
      const samples = Array.from({ length: 1600 }, (_, index) => index / 20 - 40.01);
      expectOnlyKeyToSatisfy(`Solve ${a}x + ${b} < ${c}`, (option) => {
        const [, sign, bound] = option.replace('−', '-').split(' ');
        return samples.every((x) => a * x + b < c === (sign === '<' ? x < bound : x > bound));
      });
    }),
    { seed: SEED },
  );
});

it('finds the roots from which a quadratic equation was built', () => {
  const root = fc.integer({ min: -9, max: 9 });
  const formatSigned = (value) => `${value < 0 ? '−' : '+'} ${Math.abs(value)}`;
  fc.assert(
    fc.property(root, root, (a, b) => {
      expectOnlyKeyToSatisfy(`x² ${formatSigned(-a - b)}x ${formatSigned(a * b)} = 0`, (option) => {
        const roots = option.replaceAll('−', '-').match(/-?\d+/g).map(Number);
        return roots.includes(a) && roots.includes(b);
      });
    }),
    { seed: SEED },
  );
});

it('offers one product of primes that equals the number', () => {
  const isPrime = (value) => !/^1?$|^(11+?)\1+$/.test('1'.repeat(value));
  fc.assert(
    fc.property(createPositiveInteger(999), (value) => {
      expectOnlyKeyToSatisfy(`Write ${value} as a product of primes`, (option) => {
        const factors = option.split(' × ').map(Number);
        return factors.every(isPrime) && factors.reduce((a, b) => a * b) === value;
      });
    }),
    { seed: SEED },
  );
});

it('offers one factor of the number', () => {
  fc.assert(
    fc.property(createPositiveInteger(150), (value) => {
      expectOnlyKeyToSatisfy(`List the factors of ${value}`, (option) => value % option === 0);
    }),
    { seed: SEED },
  );
});

it('offers one multiple of the number', () => {
  fc.assert(
    fc.property(createPositiveInteger(100), (value) => {
      expectOnlyKeyToSatisfy(`List the multiples of ${value}`, (option) => option % value === 0);
    }),
    { seed: SEED },
  );
});

it('reads back the number that it wrote in words', () => {
  fc.assert(
    fc.property(fc.integer({ min: 21, max: 99_999_999 }), (value) => {
      const words = solveSheet([`Write ${value} in words`])[0].answer;
      expectOnlyCorrectOption(`Write in digits: ${words}`, value);
    }),
    { seed: SEED },
  );
});

it('writes well-formed candidates or none for arbitrary notation', () => {
  const fragments =
    '0|1|7|12|100|0.5|3/4|2 1/2|99999999999|%|£| + | − | × | ÷ |/|(|)|²|⁻³|⁰|√| = |□|x|y| of |, | |:| km| m| to the nearest 10| as a fraction| as a decimal| in standard form| cm|°| pm|3:45| minutes| < | out of '.split(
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
    'Find the reciprocal',
    'Write in words',
    'List the factors',
    'Find the area of each square',
    'Find the nth term',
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
