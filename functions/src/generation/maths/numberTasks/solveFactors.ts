import { formatList } from '../formatNumber';
import { selectTextDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';
import { readIntegers } from './readTask';

const MAX_FACTORISED_VALUE = 10_000;
const MAX_LISTED_VALUE = 150;
const MAX_MULTIPLIED_VALUE = 100;
const FACTORISATION_TASK =
  /prime factori[sz]ations?|(?:as )?(?:an? |the )?products? of (?:its |their )?prime(?:s| factors| numbers)?/i;
const FACTORS_TASK =
  /\b(?:find|list|write(?: down)?|what are) (?:all )?(?:of )?(?:the )?factor(?:s| pairs)\b/i;
const MULTIPLES_TASK =
  /\b(?:find|list|write(?: down)?|what are) (?:all )?(?:the )?(?:first \w+ |(?!common)\w+ )?multiples\b/i;
const PRIME_TASK = /(?:an? )?prime or (?:an? )?(?:composite|not)(?: number)?/i;
const TOPIC = 'Factors and multiples';
const PRIME_TAGS = { concept: 'Prime numbers and prime factors', topic: TOPIC };
const FACTOR_TAGS = { concept: TOPIC, topic: TOPIC };

function listFactors(value: number): number[] {
  return Array.from({ length: value }, (_, index) => index + 1).filter(
    (divisor) => value % divisor === 0,
  );
}

function listPrimeFactors(value: number): number[] {
  const prime = listFactors(value)[1];
  return prime ? [prime, ...listPrimeFactors(value / prime)] : [];
}

function formatProduct(factors: readonly number[]): string {
  return factors.toSorted((a, b) => a - b).join(' × ');
}

function factoriseIntoPrimes(value: number): Problem[] {
  const primes = value <= MAX_FACTORISED_VALUE ? listPrimeFactors(value) : [];
  const [first, second, ...rest] = primes;
  if (!first || !second) return [];
  const answer = formatProduct(primes);
  const largest = primes.at(-1) ?? second;
  // Each mistake has another product or a factor that is not prime.
  const mistakes = [
    [first * second, ...(rest.length > 0 ? rest : [1])],
    [first, ...primes],
    [first === 2 ? 3 : 2, second, ...rest],
    [...primes.slice(0, -1), largest === 5 ? 7 : 5],
  ];
  let quotient = value;
  const divisions = primes.slice(0, -1).map((prime) => {
    quotient /= prime;
    return `${quotient * prime} ÷ ${prime} = ${quotient}`;
  });
  return [
    {
      stem: `What is ${value} as a product of prime factors?`,
      answer,
      distractors: selectTextDistractors(answer, mistakes.map(formatProduct)),
      explanation: `Divide by prime numbers until a prime is left: ${divisions.join(', then ')}. So ${value} = ${answer}, and every factor is prime.`,
      ...PRIME_TAGS,
    },
  ];
}

function findFactor(value: number): Problem[] {
  const factors = value <= MAX_LISTED_VALUE ? listFactors(value) : [];
  if (factors.length <= 2) return [];
  const factor = factors[Math.floor(factors.length / 2)] ?? 1;
  const nonFactors = [1, -1, 2, 3, -2, 4, 5]
    .map((offset) => factor + offset)
    .filter((other) => other > 1 && value % other !== 0);
  return [
    {
      stem: `Which of these numbers is a factor of ${value}?`,
      answer: String(factor),
      distractors: selectTextDistractors(String(factor), nonFactors.map(String)),
      explanation: `A factor divides a number with no remainder: ${value} ÷ ${factor} = ${value / factor}. The factors of ${value} are ${formatList(factors)}.`,
      ...FACTOR_TAGS,
    },
  ];
}

function findMultiple(value: number): Problem[] {
  if (value < 2 || value > MAX_MULTIPLIED_VALUE) return [];
  const count = 3 + (value % 3);
  const multiple = value * count;
  const nonMultiples = [
    multiple - 2,
    multiple + value + 2,
    multiple - value - 1,
    multiple + 1,
    multiple + 3,
  ].filter((other) => other % value !== 0);
  const counting = Array.from({ length: count }, (_, index) => value * (index + 1)).join(', ');
  return [
    {
      stem: `Which of these numbers is a multiple of ${value}?`,
      answer: String(multiple),
      distractors: selectTextDistractors(String(multiple), nonMultiples.map(String)),
      explanation: `The multiples of ${value} are the numbers in its times table: ${counting}. So ${multiple} = ${count} × ${value}.`,
      ...FACTOR_TAGS,
    },
  ];
}

function classifyAsPrime(value: number): Problem[] {
  if (value < 2 || value > MAX_FACTORISED_VALUE) return [];
  const [prime = value] = listPrimeFactors(value);
  const answer = prime === value ? 'Prime' : 'Composite';
  return [
    {
      stem: `Is ${value} a prime number, a composite number or neither?`,
      answer,
      distractors: selectTextDistractors(answer, ['Prime', 'Composite', 'Neither']),
      explanation:
        prime === value
          ? `A prime number has exactly two factors, and the only factors of ${value} are 1 and ${value}.`
          : `A composite number has more than two factors. ${value} = ${prime} × ${value / prime}, so it has factors besides 1 and itself.`,
      ...PRIME_TAGS,
    },
  ];
}

const TASKS: readonly (readonly [RegExp, (value: number) => Problem[]])[] = [
  [FACTORISATION_TASK, factoriseIntoPrimes],
  [FACTORS_TASK, findFactor],
  [MULTIPLES_TASK, findMultiple],
  [PRIME_TASK, classifyAsPrime],
];

/** Solves tasks about the factors, multiples and prime factors of one number. */
export function solveFactors(item: SheetItem): Problem[] {
  return TASKS.flatMap(([pattern, solve]) => readIntegers(item, pattern).flatMap(solve));
}
