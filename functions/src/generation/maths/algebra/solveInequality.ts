import { formatExpression } from '../expression';
import { formatValue, hasAtMostPlaces } from '../formatNumber';
import { parseAlgebraicText } from '../reading/parseExpression';
import { selectTextDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';
import { expandDifference, findOnlyVariable, formatTerm, getCoefficient } from './polynomial';

const INEQUALITY = /^(?:solve(?: the inequality)?:? )?([^<>≤≥=]+?) ?([<>≤≥]) ?([^<>≤≥=]+?)\.?$/i;
const REVERSED_SIGNS: Record<string, string> = { '<': '>', '>': '<', '≤': '≥', '≥': '≤' };

/** Solves a linear inequality in one variable. */
export function solveInequality({ text }: SheetItem): Problem[] {
  const [, leftText = '', sign = '', rightText = ''] = INEQUALITY.exec(text) ?? [];
  const [left, right] = [leftText, rightText].map(parseAlgebraicText);
  if (!left || !right || left.kind === 'variable' || right.kind === 'variable') return [];
  const difference = expandDifference(left, right);
  const name = difference && findOnlyVariable(difference, 1);
  if (!difference || !name) return [];
  const [slope, constant] = [
    getCoefficient(difference, name),
    getCoefficient(difference, '').neg(),
  ];
  const bound = constant.div(slope);
  if (!hasAtMostPlaces(bound, 2)) return [];

  const reversedSign = REVERSED_SIGNS[sign] ?? sign;
  const [correctSign, wrongSign] = slope.gt(0) ? [sign, reversedSign] : [reversedSign, sign];
  const answer = `${name} ${correctSign} ${formatValue(bound)}`;
  const wrongBound = formatValue(slope.equals(1) || bound.equals(0) ? bound.add(2) : constant);
  const mistakes = [
    `${name} ${wrongSign} ${formatValue(bound)}`,
    `${name} ${correctSign} ${wrongBound}`,
    `${name} ${wrongSign} ${wrongBound}`,
  ];
  const division = slope.equals(1)
    ? ''
    : ` Divide by ${formatValue(slope)}${slope.lt(0) ? ', which is negative and so reverses the sign' : ''}: ${answer}.`;
  return [
    {
      stem: `Solve ${formatExpression(left)} ${sign} ${formatExpression(right)}.`,
      answer,
      distractors: selectTextDistractors(answer, mistakes),
      explanation: `Collect the ${name} terms on the left and the numbers on the right: ${formatTerm(name, slope)} ${sign} ${formatValue(constant)}.${division}`,
      concept: 'Solving inequalities',
      topic: 'Solving equations',
    },
  ];
}
