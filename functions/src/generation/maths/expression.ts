import Fraction from 'fraction.js';

import { formatSuperscript } from './formatNumber';
import type { Expression, NumberLiteral, Operator } from './types';

const MAX_EXPONENT = 15;
const MAX_TERM = 10n ** 16n;

export function listNodes(expression: Expression): Expression[] {
  if (expression.kind === 'binary') {
    return [...listNodes(expression.left), expression, ...listNodes(expression.right)];
  }
  return 'operand' in expression ? [expression, ...listNodes(expression.operand)] : [expression];
}

export function listLiterals(expression: Expression): NumberLiteral[] {
  return listNodes(expression).filter((node) => node.kind === 'number');
}

export function countUnknowns(expression: Expression): number {
  return listNodes(expression).filter(({ kind }) => kind === 'blank' || kind === 'variable').length;
}

export function removeBrackets(expression: Expression): Expression {
  return expression.kind === 'group' ? removeBrackets(expression.operand) : expression;
}

/** Returns the literal of an expression that is one number, signed or in brackets, else null. */
export function getSignedLiteral(expression: Expression): NumberLiteral | null {
  const inner = removeBrackets(expression);
  if (inner.kind === 'number') return inner;
  if (inner.kind !== 'negation' || inner.operand.kind !== 'number') return null;
  return { ...inner.operand, value: inner.operand.value.neg(), text: `−${inner.operand.text}` };
}

/** Returns null for a division by zero. */
export function applyOperator(
  operator: Operator,
  left: Fraction,
  right: Fraction,
): Fraction | null {
  if (operator === '+') return left.add(right);
  if (operator === '−') return left.sub(right);
  if (operator === '×' || operator === 'of') return left.mul(right);
  return right.equals(0) ? null : left.div(right);
}

function computeRoot(value: Fraction, degree: number): Fraction | null {
  if (value.lt(0) && degree === 2) return null;
  const estimateRoot = (term: bigint): bigint => BigInt(Math.round(Number(term) ** (1 / degree)));
  const root = new Fraction(value.s * estimateRoot(value.n), estimateRoot(value.d));
  return root.pow(degree).equals(value) ? root : null;
}

function computeValue(
  expression: Expression,
  values: ReadonlyMap<string, Fraction>,
): Fraction | null {
  if (expression.kind === 'number') return expression.value;
  if (expression.kind === 'blank') return null;
  if (expression.kind === 'variable') return values.get(expression.name) ?? null;
  if (expression.kind === 'binary') {
    const left = evaluateExpression(expression.left, values);
    const right = evaluateExpression(expression.right, values);
    return left && right && applyOperator(expression.operator, left, right);
  }
  const operand = evaluateExpression(expression.operand, values);
  if (operand === null || expression.kind === 'group') return operand;
  if (expression.kind === 'negation') return operand.neg();
  if (expression.kind === 'root') return computeRoot(operand, expression.degree);
  const isUndefined = operand.equals(0) && expression.exponent <= 0;
  if (isUndefined || Math.abs(expression.exponent) > MAX_EXPONENT) return null;
  return operand.pow(expression.exponent);
}

/** Returns the exact value, or null when it is undefined, irrational or too large for an option. */
export function evaluateExpression(
  expression: Expression,
  values: ReadonlyMap<string, Fraction> = new Map(),
): Fraction | null {
  const value = computeValue(expression, values);
  return value && value.n < MAX_TERM && value.d < MAX_TERM ? value : null;
}

export function formatExpression(expression: Expression): string {
  switch (expression.kind) {
    case 'number':
      return expression.text;
    case 'blank':
      return '□';
    case 'variable':
      return expression.name;
    case 'group':
      return `(${formatExpression(expression.operand)})`;
    case 'negation':
      return `−${formatExpression(expression.operand)}`;
    case 'power':
      return formatExpression(expression.operand) + formatSuperscript(expression.exponent);
    case 'root':
      return (
        (expression.degree === 2 ? '√' : '∛') +
        formatExpression(expression.operand).replace(/^\(([\d.,]+)\)$/, '$1')
      );
    case 'binary': {
      const { operator, left, right, isImplicit } = expression;
      const [leftFactor, rightFactor] = isImplicit ? [left, right].map(getSignedLiteral) : [];
      if (leftFactor && rightFactor) {
        return `${leftFactor.text} × ${rightFactor.text.replace(/^−.*/, '($&)')}`;
      }
      const spacedOperator = operator === '/' ? '/' : ` ${operator} `;
      const rightText = formatExpression(right);
      const operand = right.kind === 'negation' ? `(${rightText})` : rightText;
      return formatExpression(left) + (isImplicit ? '' : spacedOperator) + operand;
    }
  }
}
