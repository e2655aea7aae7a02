import { listMisreadValues, listSteps } from '../arithmetic/multiStepMethods';
import { countUnknowns, evaluateExpression, formatExpression, listNodes } from '../expression';
import { formatDecimal, formatInteger, formatValue, isInteger } from '../formatNumber';
import { DECIMAL, parseNumberLiteral } from '../reading/numberLiteral';
import { parseAlgebraicText } from '../reading/parseExpression';
import { selectDistractors, selectTextDistractors } from '../selectDistractors';
import type { Expression, Problem, SheetItem } from '../types';
import { factoriseExpression } from './factorise';
import { expandExpression, formatPolynomial, listSlips, type Polynomial } from './polynomial';

const TOPIC = 'Algebraic expressions';
const ASSIGNMENT = new RegExp(
  `(?<![\\w+−×÷/] ?[+−×÷/] ?|\\w)([a-z]) ?= ?(−?${DECIMAL})(?! ?[a-z]\\b| ?[+−×÷/(²³])`,
  'g',
);
const COMMAND =
  /^(?:(?:expand|multiply out)(?: and simplify)?|simplify(?: fully)?|factor(?:i[sz]e)?(?: fully)?|(?:(?:find|work out|what is|calculate) )?the value of|evaluate|work out|find|calculate):? /i;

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
  const isSum = (node: Expression): boolean =>
    node.kind === 'binary' && '+−'.includes(node.operator);
  if (
    !nodes.some(isSum) &&
    nodes.some((node) => node.kind === 'power' && node.operand.kind === 'group')
  ) {
    return 'Raise everything inside the bracket to the power. For a power of a power, multiply the two powers.';
  }
  if (nodes.some((node) => node.kind === 'group' && isSum(node.operand))) {
    return 'Multiply every term inside a bracket by what is outside it, then collect any like terms.';
  }
  return nodes.some(isSum)
    ? 'Add or subtract only the terms with exactly the same letters, keeping each sign with the term after it.'
    : 'Work out the numbers first, then the letters. Add the powers of a letter to multiply it, and subtract them to divide.';
}

function simplifyExpression(expression: Expression, polynomial: Polynomial): Problem | null {
  const text = formatExpression(expression);
  const answer = formatPolynomial(polynomial);
  if (answer.length === text.length && [...answer].sort().join() === [...text].sort().join())
    return null;
  const hasBrackets = /\([^)]* [+−] /.test(text);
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
    .replace(/,? (?:if|when|where|for),? [a-z] ?=.*| ?=(?: ?□)?$| □$|[.?]$/, '');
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
  if (isPlain && /factori[sz]|\bfactor\b/i.test(task))
    problem = factoriseExpression(expression, polynomial);
  else if (
    isPlain &&
    /simplif|expand|like terms|distributive|\b(?:add|subtract|multiply|divide)\b/i.test(task)
  )
    problem = simplifyExpression(expression, polynomial);
  else if (assignments.length > 0) problem = substituteValues(expression, assignments);
  return problem ? [problem] : [];
}
