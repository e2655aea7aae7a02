import { createFormulaProblem } from '../createFormulaProblem';
import { countNumbers } from '../reading/amounts';
import { DECIMAL } from '../reading/numberLiteral';
import type { Problem, SheetItem } from '../types';
import { findUnit, formatUnitPower, getShortName, readMeasures } from './units';

const GIVEN_MEASURE = new RegExp(
  `\\b(area|perimeter)\\b(?: of (?:an?|the) [a-z]+(?: [a-z]+)?)?(?: is| of| =)? (${DECIMAL}) ?(?:square )?([a-z]+)²?`,
  'i',
);
const TASK = /\b(?:find|calculate|work out|what is) (?:the|its) (length|width|side)\b/i;
const COMPLICATION = /\b(?:more|less|twice|times|half|diagonal)\b/i;
const TAGS = { concept: 'Missing side lengths', topic: 'Perimeter, area and volume' };

/** Finds a side of a rectangle or a square from its area or perimeter. */
export function solveMissingSide({ text }: SheetItem): Problem[] {
  const [given, printedMeasure, total, unitName] = GIVEN_MEASURE.exec(text) ?? [];
  const unit = findUnit(unitName);
  if (
    !given ||
    !total ||
    unit?.quantity !== 'length' ||
    !TASK.test(text) ||
    COMPLICATION.test(text)
  )
    return [];
  const isArea = printedMeasure?.toLowerCase() === 'area';
  const name = getShortName(unit);
  const description = `${isArea ? 'an area' : 'a perimeter'} of ${total} ${formatUnitPower(name, isArea ? 2 : 1)}`;

  if (countNumbers(text) === 1 && /\ba square\b/i.test(text)) {
    const solution = isArea
      ? {
          rule: 'The side times itself is the area',
          formula: `√${total}`,
          mistakes: [`${total} ÷ 4`, `${total} ÷ 2`],
        }
      : {
          rule: 'A square has four equal sides',
          formula: `${total} ÷ 4`,
          mistakes: [`${total} ÷ 2`, `√${total}`],
        };
    return createFormulaProblem(
      `A square has ${description}. How long is each side?`,
      { ...solution, unit: name },
      TAGS,
    );
  }
  const [side] = readMeasures(text.replace(given, ''));
  if (countNumbers(text) !== 2 || !/rectang/i.test(text) || side?.unit !== unit) return [];
  const solution = isArea
    ? {
        rule: 'Divide the area by the known side',
        formula: `${total} ÷ ${side.digits}`,
        mistakes: [`${total} − ${side.digits}`, `${total} ÷ 2 − ${side.digits}`],
      }
    : {
        rule: 'Half of the perimeter is one length and one width',
        formula: `${total} ÷ 2 − ${side.digits}`,
        mistakes: [
          `${total} − ${side.digits}`,
          `${total} − 2 × ${side.digits}`,
          `${total} ÷ ${side.digits}`,
        ],
      };
  const stem = `A rectangle has ${description}. One side is ${side.digits} ${name}. How long is the side next to it?`;
  return createFormulaProblem(stem, { ...solution, unit: name }, TAGS);
}
