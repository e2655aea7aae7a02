import { capitalize } from '../../language/inflection';
import { createFormulaProblem } from '../createFormulaProblem';
import { fillTemplate } from '../fillTemplate';
import { countNumbers } from '../reading/amounts';
import type { Problem, SheetItem } from '../types';
import { type Shape, SHAPE_FORMULAS } from './shapeFormulas';
import { formatUnitPower, getShortName, readMeasures } from './units';

const SHAPE_PATTERNS: readonly (readonly [Shape, RegExp])[] = [
  ['cuboid', /\b(?:cuboid|rectangular (?:prism|solid)|box)/i],
  ['rectangle', /\b(?:rectangle|oblong|rectangular(?! prism| solid| box))/i],
  ['square', /\bsquares?\b(?! (?:centi|milli|kilo)?met| feet| inch| yard| unit)/i],
  ['triangle', /\btriang(?:le|ular(?! prism))/i],
  ['parallelogram', /\bparallelogram/i],
  ['trapezium', /\btrapez(?:ium|oid)/i],
  ['cube', /\bcubes?\b/i],
  ['circle', /\bcirc(?:les?|ular)\b/i],
];
const MEASURE_NAME = /\b(?:surface area|area|perimeter|volume|circumference|hypotenuse)/gi;
const TASK = /\b(?:find|calculate|work out|what is|what['’]s)\b.*/i;
/** Wording that makes a length something other than a side of one whole shape. */
const COMPLICATION =
  /\b(?:(?:area|perimeter|volume|circumference) (?:is|=|of \d|\d)|diagonal|more|less|longer|shorter than|twice|times|half|semi|quarter|shaded|remaining|cut|border|path)/i;
const UNIT_POWERS: Record<string, number> = { area: 2, 'surface area': 2, volume: 3 };

function findShape(text: string): Shape | undefined {
  const shapes = SHAPE_PATTERNS.filter(([, pattern]) => pattern.test(text));
  return shapes.length === 1 ? shapes[0]?.[0] : undefined;
}

/** Finds the perimeter, area or volume of a shape whose lengths are stated in text. */
export function solveShapes({ text, instruction }: SheetItem): Problem[] {
  const task = (TASK.exec(text) ?? TASK.exec(instruction))?.[0] ?? '';
  const askedMeasures: string[] = task.toLowerCase().match(MEASURE_NAME) ?? [];
  const statesMeasure = text.replace(TASK, '').search(MEASURE_NAME) >= 0;
  if (askedMeasures.length === 0 || statesMeasure || COMPLICATION.test(text)) return [];
  const shape = findShape(text) ?? findShape(instruction);
  const lengths = readMeasures(text);
  const unit = lengths[0]?.unit;
  const areAllLengths =
    countNumbers(text.replace('3.14', '')) === lengths.length &&
    lengths.every((length) => length.unit === unit);
  if (unit?.quantity !== 'length' || !areAllLengths) return [];

  const values = lengths.map(({ digits }) => digits);
  const labels = lengths.map(
    ({ digits, value }) =>
      `${digits} ${value.equals(1) && unit.system !== 'metric' ? unit.name : getShortName(unit)}`,
  );
  return SHAPE_FORMULAS.filter(
    (entry) =>
      entry.shape === shape &&
      askedMeasures.includes(entry.measure) &&
      new Set(entry.formula.match(/[ABC]/g)).size === lengths.length &&
      (entry.cue?.test(text) ?? true),
  ).flatMap(({ measure, description, rule, formula, mistakes }) =>
    createFormulaProblem(
      `${capitalize(fillTemplate(description, labels))} What is its ${measure}?`,
      {
        rule,
        formula: fillTemplate(formula, values),
        mistakes: mistakes.map((mistake) => fillTemplate(mistake, values)),
        unit: formatUnitPower(getShortName(unit), UNIT_POWERS[measure]),
      },
      {
        concept: capitalize(measure.replace('hypotenuse', 'Pythagoras’ theorem')),
        topic: 'Perimeter, area and volume',
      },
    ),
  );
}
