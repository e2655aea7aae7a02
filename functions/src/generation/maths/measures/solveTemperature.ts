import { createFormulaProblem } from '../createFormulaProblem';
import { countNumbers } from '../reading/amounts';
import type { Problem, SheetItem } from '../types';

const CHANGE =
  /(?<![\d.])([−–-]?\d{1,3})(°[CF])\D*?\b(?:(rises|rose|risen|increase[sd]|(?:goes|went) up)|falls|fell|fallen|drops|dropped|decrease[sd]|(?:goes|went) down) (?:by )?(\d{1,3})(?:°[CF]| degrees)/;
const TASK =
  /\bwhat (?:is|was|will be) the (?!(?:start|original|earlier))(?:\w+ )?temperature(?! before| at first)[^.]*\?$/i;

/** Finds a temperature after a rise or a fall. */
export function solveTemperature({ text }: SheetItem): Problem[] {
  const [, printedStart, unit, rise, change] = CHANGE.exec(text) ?? [];
  if (!printedStart || !unit || countNumbers(text) !== 2 || !TASK.test(text)) return [];
  const start = printedStart.replace(/[–-]/, '−');
  const [sign, wrongSign] = rise ? ['+', '−'] : ['−', '+'];
  const formula = `${start} ${sign} ${change}`;
  const solution = {
    rule: `Count ${rise ? 'up' : 'down'} the scale from ${start}${unit}`,
    formula,
    mistakes: [`−(${formula})`, `${start} ${wrongSign} ${change}`],
    unit,
    isSigned: true,
  };
  const stem = `The temperature is ${start}${unit} and then ${rise ? 'rises' : 'falls'} by ${change}${unit}. What is the new temperature?`;
  return createFormulaProblem(stem, solution, {
    concept: 'Temperature changes',
    topic: 'Negative numbers',
  });
}
