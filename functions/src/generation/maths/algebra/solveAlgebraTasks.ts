import Fraction from 'fraction.js';

import { listMisreadValues, listSteps } from '../arithmetic/multiStepMethods';
import { countUnknowns, evaluateExpression, formatExpression, listNodes } from '../expression';
import { formatDecimal, formatInteger, formatValue, isInteger } from '../formatNumber';
import { DECIMAL, parseNumberLiteral } from '../reading/numberLiteral';
import { parseAlgebraicText } from '../reading/parseExpression';
import { selectDistractors, selectTextDistractors } from '../selectDistractors';
import type { Expression, Problem, SheetItem } from '../types';
import {
  createPolynomial,
  expandExpression,
  formatPolynomial,
  type Polynomial,
  scalePolynomial,
} from './polynomial';

const TOPIC = 'Algebraic expressions';
const ASSIGNMENT = new RegExp(
  `(?<![\\w+−×÷/] ?[+−×÷/] ?|\\w)([a-z]) ?= ?(−?${DECIMAL})(?! ?[a-z]\\b| ?[+−×÷/(²³])`,
  'g',
);
const COMMAND =
  /^(?:(?:expand|multiply out)(?: and simplify)?|simplify(?: fully)?|factori[sz]e(?: fully)?|(?:(?:find|work out|what is|calculate) )?the value of|evaluate|work out|find|calculate):? /i;

/** Returns `polynomial` with one sign or coefficient wrong, so never an equal polynomial. */
function listSlips(polynomial: Polynomial): Polynomial[] {
  const terms = [...polynomial];
  const changeTerm = (index: number, change: (value: Fraction) => Fraction): Polynomial =>
    createPolynomial(
      terms.map(([letters, value], i) => [letters, i === index ? change(value) : value]),
    );
  const last = terms.length - 1;
  const [letters = '', coefficient = new Fraction(1)] = terms[0] ?? [];
  return [
    last > 0
      ? changeTerm(last, (value) => value.neg())
      : createPolynomial([[letters + letters.slice(-1), coefficient]]),
    changeTerm(Math.max(0, last - 1), (value) => value.add(1)),
    changeTerm(last, (value) => value.sub(value.equals(1) ? -2 : 1)),
  ];
}

/** Multiplies only the first term of each bracket, as in `3(x + 2) = 3x + 2`. */
function dropDistribution(node: Expression): Expression {
  if (node.kind !== 'binary') return node;
  const inner = node.right.kind === 'group' ? node.right.operand : null;
  if (node.isImplicit && inner?.kind === 'binary')
    return { ...inner, left: { ...node, right: inner.left } };
  return { ...node, left: dropDistribution(node.left), right: dropDistribution(node.right) };
}

function describeSimplifying(expression: Expression): string {
  const nodes = listNodes(expression);
  if (nodes.some((node) => node.kind === 'group')) {
    return 'Multiply every term inside a bracket by what is outside it, then collect any like terms.';
  }
  return nodes.some((node) => node.kind === 'binary' && '+−'.includes(node.operator))
    ? 'Add or subtract only the terms with exactly the same letters, keeping each sign with the term after it.'
    : 'Work out the numbers first, then the letters. When the same letter is multiplied, add its powers.';
}

function simplifyExpression(expression: Expression, polynomial: Polynomial): Problem | null {
  const text = formatExpression(expression);
  const answer = formatPolynomial(polynomial);
  if (answer.length === text.length && [...answer].sort().join() === [...text].sort().join())
    return null;
  const hasBrackets = text.includes('(');
  const mistakes = [
    expandExpression(dropDistribution(expression)) ?? polynomial,
    ...listSlips(polynomial),
  ];
  return {
    stem: `${hasBrackets ? 'Expand and simplify' : 'Simplify'} ${text}.`,
    answer,
    distractors: selectTextDistractors(answer, mistakes.map(formatPolynomial)),
    explanation: `${describeSimplifying(expression)} So ${text} = ${answer}.`,
    concept: hasBrackets ? 'Expanding brackets' : 'Simplifying expressions',
    topic: TOPIC,
  };
}

function factoriseQuadratic(
  polynomial: Polynomial,
): Pick<Problem, 'answer' | 'distractors' | 'explanation'> | null {
  const name = [...polynomial.keys()].find((letters) => letters.length === 1) ?? '';
  const [sum, product] = [polynomial.get(name)?.valueOf(), polynomial.get('')?.valueOf()];
  if (polynomial.size !== 3 || !polynomial.get(name + name)?.equals(1) || !name || !sum || !product)
    return null;
  const first = (sum - Math.sqrt(sum ** 2 - 4 * product)) / 2;
  if (!Number.isInteger(first) || Math.abs(product) > 1000) return null;
  const second = sum - first;
  const formatFactors = (...constants: number[]): string =>
    constants
      .sort((a, b) => a - b)
      .map((constant) => `(${name} ${constant < 0 ? '−' : '+'} ${Math.abs(constant)})`)
      .join('');
  const answer = formatFactors(first, second);
  const mistakes = [
    formatFactors(-first, -second),
    formatFactors(1, product),
    formatFactors(-first, second),
    formatFactors(sum, product),
  ];
  const [a, b, c, d] = [product, sum, first, second].map((value) =>
    formatValue(new Fraction(value)),
  );
  return {
    answer,
    distractors: selectTextDistractors(answer, mistakes),
    explanation: `Find two numbers that multiply to ${a} and add to ${b}. They are ${c} and ${d}.`,
  };
}

function extractCommonFactor(
  polynomial: Polynomial,
): Pick<Problem, 'answer' | 'distractors' | 'explanation'> | null {
  const terms = [...polynomial];
  if (terms.length !== 2 || terms.some(([letters]) => letters.length > 3)) return null;
  const coefficient = terms.map(([, value]) => value.abs()).reduce((a, b) => a.gcd(b));
  let [firstLetters = '', secondLetters = ''] = terms.map(([letters]) => letters);
  let commonLetters = '';
  for (const letter of firstLetters) {
    if (!secondLetters.includes(letter)) continue;
    commonLetters += letter;
    [firstLetters, secondLetters] = [
      firstLetters.replace(letter, ''),
      secondLetters.replace(letter, ''),
    ];
  }
  const factor = formatPolynomial(createPolynomial([[commonLetters, coefficient]]));
  const remainder = createPolynomial(
    terms.map(([, value], index) => [index === 0 ? firstLetters : secondLetters, value]),
  );
  const inner = scalePolynomial(remainder, coefficient.inverse());
  // A remainder with a square may factorise further, as a difference of two squares does.
  if (factor === '1' || [...inner.keys()].some(({ length }) => length > 1)) return null;
  const formatProduct = (terms: Polynomial): string => `${factor}(${formatPolynomial(terms)})`;
  const answer = formatProduct(inner);
  return {
    answer,
    distractors: selectTextDistractors(
      answer,
      listSlips(inner)
        .filter(({ size }) => size === 2)
        .map(formatProduct),
    ),
    explanation: `The highest common factor of the terms is ${factor}. Divide each term by it to get ${formatPolynomial(inner)} inside the bracket.`,
  };
}

function factoriseExpression(expression: Expression, polynomial: Polynomial): Problem | null {
  const text = formatExpression(expression);
  const solution = text.includes('(')
    ? null
    : (factoriseQuadratic(polynomial) ?? extractCommonFactor(polynomial));
  return (
    solution && {
      ...solution,
      stem: `Factorise ${text} fully.`,
      concept: 'Factorising',
      topic: TOPIC,
    }
  );
}

function substituteValues(expression: Expression, assignments: RegExpExecArray[]): Problem | null {
  const values = new Map(
    assignments.map(([, name = '', text = '0']) => [name, parseNumberLiteral(text).value]),
  );
  const result = evaluateExpression(expression, values);
  const answer = result && formatDecimal(result);
  if (!result || !answer || values.size !== assignments.length) return null;
  const text = formatExpression(expression);
  const given = [...values]
    .filter(([name]) => text.includes(name))
    .map(([name, value]) => `${name} = ${formatValue(value)}`);
  const hasNegatives = [...values.values()].some((value) => value.lt(0));
  const unsignedValues = new Map([...values].map(([name, value]) => [name, value.abs()]));
  const signSlips = [evaluateExpression(expression, unsignedValues), result.neg()];
  const misreadValues = listMisreadValues(expression, values);
  return {
    stem: `What is the value of ${text} when ${given.join(' and ')}?`,
    answer,
    distractors: selectDistractors(
      result,
      hasNegatives ? [...signSlips, ...misreadValues] : misreadValues,
      isInteger(result) ? formatInteger : formatDecimal,
      hasNegatives || result.lt(0),
    ),
    explanation: `Put each number in place of its letter: ${listSteps(expression, formatValue, values).join(', then ')}.`,
    concept: 'Substitution',
    topic: TOPIC,
  };
}

/** Solves an item that asks to simplify, expand, factorise or evaluate an algebraic expression. */
export function solveAlgebraTasks({ text, instruction }: SheetItem): Problem[] {
  const body = text
    .replace(/^(?:if|when|given that) .*?\d,? (?=find|work out|what is|evaluate)/i, '')
    .replace(COMMAND, '')
    .replace(/,? (?:if|when|where|for) [a-z] ?=.*| ?=(?: ?□)?$| □$|[.?]$/, '');
  const expression = parseAlgebraicText(body);
  if (!expression || expression.kind === 'variable' || countUnknowns(expression) === 0) return [];
  const ownAssignments = [...text.matchAll(ASSIGNMENT)];
  const assignments =
    ownAssignments.length > 0 ? ownAssignments : [...instruction.matchAll(ASSIGNMENT)];
  const task = COMMAND.test(text) ? text : instruction;
  const polynomial = expandExpression(expression);
  const isPlain =
    polynomial !== null && polynomial.size > 0 && [...polynomial.values()].every(isInteger);

  let problem: Problem | null = null;
  if (isPlain && /factori[sz]/i.test(task)) problem = factoriseExpression(expression, polynomial);
  else if (isPlain && /simplif|expand|like terms|multiply out/i.test(task))
    problem = simplifyExpression(expression, polynomial);
  else if (assignments.length > 0) problem = substituteValues(expression, assignments);
  return problem ? [problem] : [];
}
