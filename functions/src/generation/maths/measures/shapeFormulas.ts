export type Shape =
  | 'rectangle'
  | 'square'
  | 'triangle'
  | 'parallelogram'
  | 'trapezium'
  | 'cuboid'
  | 'cube'
  | 'circle';

/** In `description`, `formula` and `mistakes`, `A`, `B` and `C` are the lengths in printed order. */
interface ShapeFormula {
  shape: Shape;
  measure: string;
  /** What the item must say for its lengths to have the roles in `description`. */
  cue?: RegExp;
  description: string;
  rule: string;
  formula: string;
  mistakes: string[];
}

const BASE_FIRST = /\bbase\b.*\bheight\b/i;
const HEIGHT_FIRST = /\bheight\b.*\bbase\b/i;
const RECTANGLE = 'a rectangle measures A by B.';
const CUBOID = 'a cuboid measures A by B by C.';

function listBaseFormulas(
  shape: Shape,
  rule: string,
  formula: string,
  mistake: string,
): ShapeFormula[] {
  const common = {
    shape,
    measure: 'area',
    rule,
    formula,
    mistakes: [mistake, 'A + B', '2 × (A + B)'],
  };
  return [
    { ...common, cue: BASE_FIRST, description: `a ${shape} has a base of A and a height of B.` },
    { ...common, cue: HEIGHT_FIRST, description: `a ${shape} has a height of A and a base of B.` },
  ];
}

function createCircleFormula(
  given: 'radius' | 'diameter',
  measure: string,
  rule: string,
  formula: string,
  mistakes: string[],
): ShapeFormula {
  const description = `a circle has a ${given} of A.${formula.includes('3.14') ? ' Use π = 3.14.' : ''}`;
  return {
    shape: 'circle',
    measure,
    cue: new RegExp(given, 'i'),
    description,
    rule,
    formula,
    mistakes,
  };
}

export const SHAPE_FORMULAS: readonly ShapeFormula[] = [
  {
    shape: 'rectangle',
    measure: 'area',
    description: RECTANGLE,
    rule: 'Multiply the length by the width',
    formula: 'A × B',
    mistakes: ['2 × (A + B)', 'A + B', 'A × B ÷ 2'],
  },
  {
    shape: 'rectangle',
    measure: 'perimeter',
    description: RECTANGLE,
    rule: 'The perimeter is two lengths and two widths',
    formula: '2 × (A + B)',
    mistakes: ['A × B', 'A + B', '2 × A + B'],
  },
  {
    shape: 'square',
    measure: 'area',
    description: 'a square has sides of A.',
    rule: 'Multiply the side by itself',
    formula: 'A × A',
    mistakes: ['4 × A', '2 × A', '2 × A × A'],
  },
  {
    shape: 'square',
    measure: 'perimeter',
    description: 'a square has sides of A.',
    rule: 'A square has four equal sides',
    formula: '4 × A',
    mistakes: ['A × A', '2 × A', '3 × A'],
  },
  {
    shape: 'triangle',
    measure: 'perimeter',
    cue: /^(?!.*height)/i,
    description: 'a triangle has sides of A, B and C.',
    rule: 'Add the three sides',
    formula: 'A + B + C',
    mistakes: ['A + B', 'A × B ÷ 2', '2 × (A + B + C)'],
  },
  {
    shape: 'triangle',
    measure: 'perimeter',
    cue: /equilateral/i,
    description: 'an equilateral triangle has sides of A.',
    rule: 'The three sides are equal',
    formula: '3 × A',
    mistakes: ['4 × A', '2 × A', 'A × A'],
  },
  {
    shape: 'triangle',
    measure: 'hypotenuse',
    cue: /^(?!.*hypotenuse.*\d)/i,
    description: 'the two shorter sides of a right-angled triangle are A and B.',
    rule: 'By Pythagoras’ theorem, add the squares of the shorter sides and take the square root',
    formula: '√(A² + B²)',
    mistakes: ['A + B', 'A² + B²', 'A × B ÷ 2'],
  },
  ...listBaseFormulas(
    'triangle',
    'The area is half of the base times the height',
    'A × B ÷ 2',
    'A × B',
  ),
  {
    shape: 'trapezium',
    measure: 'area',
    cue: /\d.* and \d.*\bheight\b.*\d/i,
    description: 'a trapezium has parallel sides of A and B and a height of C.',
    rule: 'Multiply the mean of the parallel sides by the height',
    formula: '(A + B) ÷ 2 × C',
    mistakes: ['(A + B) × C', 'A + B + C', 'A × C'],
  },
  ...listBaseFormulas('parallelogram', 'Multiply the base by the height', 'A × B', 'A × B ÷ 2'),
  {
    shape: 'cuboid',
    measure: 'volume',
    description: CUBOID,
    rule: 'Multiply the length, the width and the height',
    formula: 'A × B × C',
    mistakes: ['A + B + C', 'A × B', 'A × B + C'],
  },
  {
    shape: 'cuboid',
    measure: 'surface area',
    description: CUBOID,
    rule: 'Add the areas of three different faces and double the total',
    formula: '2 × (A × B + A × C + B × C)',
    mistakes: ['A × B × C', 'A × B + A × C + B × C', '6 × A × B'],
  },
  {
    shape: 'cube',
    measure: 'volume',
    description: 'a cube has edges of A.',
    rule: 'Multiply the length, the width and the height',
    formula: 'A × A × A',
    mistakes: ['3 × A', 'A × A', '6 × A × A'],
  },
  {
    shape: 'cube',
    measure: 'surface area',
    description: 'a cube has edges of A.',
    rule: 'A cube has six square faces',
    formula: 'A × A × 6',
    mistakes: ['A × A × A', 'A × A', '4 × A × A'],
  },
  createCircleFormula('radius', 'area', 'The area is π times the radius squared', '3.14 × A²', [
    '3.14 × 2 × A',
    '3.14 × A',
    '3.14 × (2 × A)²',
  ]),
  createCircleFormula(
    'diameter',
    'area',
    'Halve the diameter, square it and multiply by π',
    '3.14 × (A ÷ 2)²',
    ['3.14 × A²', '3.14 × A', '3.14 × A ÷ 2'],
  ),
  createCircleFormula(
    'radius',
    'circumference',
    'Double the radius and multiply by π',
    '2 × A × 3.14',
    ['3.14 × A²', '3.14 × A', '4 × A × 3.14'],
  ),
  createCircleFormula('diameter', 'circumference', 'Multiply the diameter by π', 'A × 3.14', [
    '2 × A × 3.14',
    '3.14 × A ÷ 2',
    '3.14 × (A ÷ 2)²',
  ]),
];
