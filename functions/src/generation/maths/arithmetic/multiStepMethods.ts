import Fraction from 'fraction.js';

import {
  applyOperator,
  evaluateExpression,
  formatExpression,
  getSignedLiteral,
  listNodes,
  removeBrackets,
} from '../expression';
import { formatOperand, formatSuperscript } from '../formatNumber';
import type { Expression } from '../types';
import type { Method } from './types';

const POWERS = 'Powers and roots';

/** Returns the highest rank in `expression`: 3 for brackets, 2 for a power, 1 for a product, else 0. */
function getPrecedence(expression: Expression): number {
  const ranks = listNodes(expression).map((node) => {
    if (node.kind === 'group' && !getSignedLiteral(node)) return 3;
    if (node.kind === 'power' || node.kind === 'root') return 2;
    return node.kind === 'binary' && !'+−'.includes(node.operator) ? 1 : 0;
  });
  return Math.max(...ranks);
}

/** Lists each operation of `expression` with its result, in the order of evaluation. */
export function listSteps(
  expression: Expression,
  format: (value: Fraction) => string,
  values?: ReadonlyMap<string, Fraction>,
): string[] {
  const node = removeBrackets(expression);
  const result = evaluateExpression(node, values);
  if (!result || getSignedLiteral(node)) return [];
  const formatPart = (part: Expression): string =>
    formatOperand(evaluateExpression(part, values) ?? result, format);
  if (node.kind === 'binary') {
    const operator = node.operator === '/' ? '÷' : node.operator;
    const step = `${formatPart(node.left)} ${operator} ${formatPart(node.right)} = ${format(result)}`;
    const operands = [node.left, node.right].sort(
      (first, second) => getPrecedence(second) - getPrecedence(first),
    );
    return [...operands.flatMap((operand) => listSteps(operand, format, values)), step];
  }
  if (!('operand' in node)) return [];
  const steps = listSteps(node.operand, format, values);
  const operand = formatPart(node.operand).replace(/^[\d ]+\/\d+$/, '($&)');
  if (node.kind === 'negation' && operand.includes('−'))
    steps.push(`−${operand} = ${format(result)}`);
  if (node.kind === 'power')
    steps.push(`${operand}${formatSuperscript(node.exponent)} = ${format(result)}`);
  if (node.kind === 'root')
    steps.push(`${node.degree === 2 ? '√' : '∛'}${operand} = ${format(result)}`);
  return steps;
}

function mapNodes(expression: Expression, mapNode: (node: Expression) => Expression): Expression {
  if (expression.kind === 'binary') {
    const [left, right] = [mapNodes(expression.left, mapNode), mapNodes(expression.right, mapNode)];
    return mapNode({ ...expression, left, right });
  }
  if (!('operand' in expression)) return mapNode(expression);
  return mapNode({ ...expression, operand: mapNodes(expression.operand, mapNode) });
}

/** Regroups `a op (b op c)` as `(a op b) op c`, as when a child works from left to right. */
function rotateLeft(node: Expression): Expression {
  if (node.kind !== 'binary') return node;
  const right = removeBrackets(node.right);
  if (right.kind !== 'binary') return node;
  return { ...right, left: rotateLeft({ ...node, right: right.left }) };
}

function rotateRight(node: Expression): Expression {
  if (node.kind !== 'binary') return node;
  const left = removeBrackets(node.left);
  return left.kind === 'binary' ? { ...left, right: { ...node, left: left.right } } : node;
}

function multiplyByExponent(node: Expression): Expression {
  if (node.kind !== 'power') return node;
  const value = new Fraction(node.exponent);
  const right: Expression = { kind: 'number', value, text: '', notation: 'integer', unit: null };
  return { kind: 'binary', operator: '×', left: node.operand, right };
}

/** Returns the values that `expression` has when its order of operations or powers are misread. */
export function listMisreadValues(
  expression: Expression,
  values?: ReadonlyMap<string, Fraction>,
): (Fraction | null)[] {
  const maxPlausibleValue = evaluateExpression(expression, values)?.abs().mul(10).add(100) ?? 0;
  return [
    mapNodes(expression, rotateLeft),
    rotateRight(expression),
    mapNodes(expression, multiplyByExponent),
  ]
    .map((misread) => evaluateExpression(misread, values))
    .filter((value) => value?.abs().lte(maxPlausibleValue));
}

/** Returns the method for one power or root of one number, else null. */
export function getPowerMethod(expression: Expression, result: Fraction): Method | null {
  if (expression.kind !== 'power' && expression.kind !== 'root') return null;
  const base = getSignedLiteral(expression.operand);
  if (!base) return null;
  const tags = { concept: POWERS, topic: POWERS };
  if (expression.kind === 'root') {
    const factors = Array<string>(expression.degree).fill(formatOperand(result)).join(' × ');
    const working = `A root undoes a power, and ${factors} = ${base.text}.`;
    return { working, mistakes: [base.value.div(expression.degree)], ...tags };
  }
  const { exponent } = expression;
  const factors = Array<string>(Math.abs(exponent))
    .fill(formatExpression(expression.operand))
    .join(' × ');
  let working = `The power tells you how many times to use the number as a factor: ${factors}.`;
  if (exponent === 0) working = 'Any number except 0, raised to the power 0, is 1.';
  if (exponent < 0)
    working = `A negative power means 1 divided by the positive power: 1 ÷ (${factors}).`;
  const mistakes = [
    base.value.mul(exponent),
    exponent < 0 ? result.inverse() : null,
    base.value.lt(0) || exponent < 0 ? result.neg() : base.value.add(exponent),
    exponent > 2 ? applyOperator('÷', result, base.value) : result.add(base.value),
    result.mul(base.value),
  ];
  return { working, mistakes, ...tags };
}

export function getMultiStepMethod(
  expression: Expression,
  result: Fraction,
  format: (value: Fraction) => string,
): Method {
  const nodes = listNodes(expression);
  const operators = nodes.flatMap((node) => (node.kind === 'binary' ? [node.operator] : []));
  const sumCount = operators.filter((operator) => operator === '+' || operator === '−').length;
  const hasBrackets = nodes.some((node) => node.kind === 'group' && !getSignedLiteral(node));
  const hasPowers = nodes.some((node) => node.kind === 'power' || node.kind === 'root');
  const isMixed = sumCount > 0 && sumCount < operators.length;
  const hasNegatives = nodes.some((node) => node.kind === 'negation');

  let rule = 'Work from left to right';
  let concept = sumCount > 0 ? 'Addition and subtraction' : 'Multiplication and division';
  if (hasNegatives) concept = 'Negative numbers';
  if (isMixed)
    [rule, concept] = ['Multiply and divide before you add or subtract', 'Order of operations'];
  if (hasPowers) [rule, concept] = ['Work out powers and roots first', isMixed ? concept : POWERS];
  if (hasBrackets) [rule, concept] = ['Start inside the brackets', 'Order of operations'];
  return {
    working: `${rule}: ${listSteps(expression, format).join(', then ')}.`,
    mistakes: [...listMisreadValues(expression), hasNegatives ? result.neg() : null],
    concept,
    topic: concept,
  };
}
