import type Fraction from 'fraction.js';

import { listSteps } from './arithmetic/multiStepMethods';
import { evaluateExpression } from './expression';
import {
  CURRENCY_SYMBOLS,
  formatDecimal,
  formatShortMeasure,
  formatValue,
  isInteger,
} from './formatNumber';
import { parseAlgebraicText } from './reading/parseExpression';
import { selectDistractors } from './selectDistractors';
import type { Problem, ProblemTags } from './types';

/** How to solve a problem. Each formula is arithmetic without units, such as "2 × (8 + 5)". */
export interface FormulaSolution {
  /** A sentence without its full stop that says why `formula` answers the problem. */
  rule: string;
  formula: string;
  /** The formulas of common mistakes, likeliest first. */
  mistakes: string[];
  unit: string | null;
  /** True when only a whole number makes sense as the result. */
  isCount?: boolean;
  /** True when zero and negative results make sense. */
  isSigned?: boolean;
}

function evaluateFormula(formula: string): Fraction | null {
  const expression = parseAlgebraicText(formula);
  return expression && evaluateExpression(expression);
}

/** Returns the problem, or nothing unless its result is exact with at most two decimal places. */
export function createFormulaProblem(
  stem: string,
  { rule, formula, mistakes, unit, isCount, isSigned = false }: FormulaSolution,
  tags: ProblemTags,
): Problem[] {
  const expression = parseAlgebraicText(formula);
  const result = expression && evaluateExpression(expression);
  if (!expression || !result || (isCount && !isInteger(result))) return [];
  const format = (value: Fraction): string | null => {
    const hasValidSign = isSigned || value.gt(0);
    const hasSameNotation = isInteger(value) || !isInteger(result);
    return hasValidSign && hasSameNotation ? formatShortMeasure(value, unit) : null;
  };
  const answer = format(result);
  if (answer === null) return [];
  const isMoney = unit !== null && CURRENCY_SYMBOLS.includes(unit);
  const formatStep = (value: Fraction): string =>
    formatDecimal(value, isMoney && !isInteger(value) ? 2 : 0) ?? formatValue(value);
  const working = listSteps(expression, formatStep).join(', then ');
  return [
    {
      stem,
      answer,
      distractors: selectDistractors(result, mistakes.map(evaluateFormula), format, isSigned),
      explanation: `${rule}: ${working}.${unit ? ` So the answer is ${answer}.` : ''}`,
      ...tags,
    },
  ];
}
