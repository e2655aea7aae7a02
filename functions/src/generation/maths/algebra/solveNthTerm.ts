import type Fraction from 'fraction.js';

import { formatValue } from '../formatNumber';
import { arePlainNumbers, readTask } from '../numberTasks/readTask';
import { selectTextDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';
import { createPolynomial, formatPolynomial, formatTerm } from './polynomial';

const TASK = /\bn ?(?:th|ᵗʰ) term/i;

function formatRule(step: Fraction, offset: Fraction): string {
  return formatPolynomial(
    createPolynomial([
      ['n', step],
      ['', offset],
    ]),
  );
}

/** Finds the nth term of a sequence of at least four numbers with a constant difference. */
export function solveNthTerm(item: SheetItem): Problem[] {
  const numbers =
    readTask({ ...item, text: item.text.replace(/,? ?□.*$/, '') }, TASK)?.numbers ?? [];
  const terms = numbers.map(({ value }) => value);
  const [first, second] = terms;
  if (!first || !second || terms.length < 4 || !arePlainNumbers(numbers)) return [];
  const step = second.sub(first);
  if (step.equals(0) || terms.some((term, index) => !term.equals(first.add(step.mul(index)))))
    return [];
  const offset = first.sub(step);
  const answer = formatRule(step, offset);
  const mistakes = [
    formatRule(step, first),
    formatRule(step.div(step), step),
    formatRule(step, offset.neg()),
    formatRule(first, step),
    formatRule(step, offset.sub(1)),
  ];
  return [
    {
      stem: `What is the nth term of the sequence ${terms.map(formatValue).join(', ')}?`,
      answer,
      distractors: selectTextDistractors(answer, mistakes),
      explanation: `The terms change by ${formatValue(step)} each time, so the rule starts with ${formatTerm('n', step)}. The term before the first would be ${formatValue(offset)}, so the nth term is ${answer}.`,
      concept: 'The nth term',
      topic: 'Number sequences',
    },
  ];
}
