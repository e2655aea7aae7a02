import { createFormulaProblem } from '../createFormulaProblem';
import { formatList } from '../formatNumber';
import { countNumbers } from '../reading/amounts';
import { selectTextDistractors } from '../selectDistractors';
import type { Problem, SheetItem } from '../types';

interface AngleFact {
  cue: RegExp;
  total: number;
  /** The number of angles, when the figure fixes it. */
  angleCount?: number;
  /** Follows "Two angles": a phrase with "of" for a polygon, else a predicate. */
  figure: string;
  rule: string;
}

const ANGLE = /(?<![\d.−])(\d{1,3}(?:\.\d)?)(?:°(?! ?[CF]\b)| degrees)/g;
const MAX_KNOWN_COUNT = 4;
const COUNT_NAMES = ['', 'One', 'Two', 'Three', 'Four', 'Five'];
const FACTS: readonly AngleFact[] = [
  {
    cue: /triangle/i,
    total: 180,
    angleCount: 3,
    figure: 'of a triangle',
    rule: 'The angles of a triangle add up to 180°',
  },
  {
    cue: /quadrilateral/i,
    total: 360,
    angleCount: 4,
    figure: 'of a quadrilateral',
    rule: 'The angles of a quadrilateral add up to 360°',
  },
  {
    cue: /straight line/i,
    total: 180,
    figure: 'make a straight line',
    rule: 'Angles on a straight line add up to 180°',
  },
  {
    cue: /(?:a?round|at) a point|full turn/i,
    total: 360,
    figure: 'make a full turn around a point',
    rule: 'Angles around a point add up to 360°',
  },
  {
    cue: /complement/i,
    total: 90,
    angleCount: 2,
    figure: 'are complementary',
    rule: 'Complementary angles add up to 90°',
  },
  {
    cue: /supplement/i,
    total: 180,
    angleCount: 2,
    figure: 'are supplementary',
    rule: 'Supplementary angles add up to 180°',
  },
];
const COMPLICATION =
  /isosceles|exterior|equal|twice|times|more|less|larger|smaller|ratio|parallel|\d ?[a-z]\b/i;
const TASK = /\b(?:find|calculate|work out|what is|missing|third|fourth|other)\b/i;
const ANGLE_TYPES = [
  ['Acute', 'less than 90°'],
  ['Right', 'exactly 90°'],
  ['Obtuse', 'between 90° and 180°'],
  ['Reflex', 'between 180° and 360°'],
] as const;
const TAGS = { concept: 'Angle facts', topic: 'Angles' };

function findMissingAngle(
  angles: readonly string[],
  { total, angleCount, figure, rule }: AngleFact,
): Problem[] {
  if (angles.length + 1 !== (angleCount ?? angles.length + 1)) return [];
  const known = angles.length === 1 ? angles.join() : `(${angles.join(' + ')})`;
  const formula = `${total} − ${known}`;
  const solution = {
    rule,
    formula,
    mistakes: [
      `${total === 180 ? 360 : 180} − ${known}`,
      known,
      `${formula} + 10`,
      `${formula} − 10`,
    ],
    unit: '°',
  };
  const list = formatList(angles.map((angle) => `${angle}°`));
  const knownCount = COUNT_NAMES[angles.length];
  const opening = figure.startsWith('of ')
    ? `${knownCount} angles ${figure} are ${list}.`
    : `${COUNT_NAMES[angles.length + 1]} angles ${figure}. ${knownCount} of them ${angles.length === 1 ? 'is' : 'are'} ${list}.`;
  return createFormulaProblem(`${opening} What is the other angle?`, solution, TAGS);
}

function classifyAngle(degrees: number): Problem[] {
  if (degrees <= 0 || degrees === 180 || degrees >= 360) return [];
  const typeIndex = degrees > 180 ? 3 : Math.sign(degrees - 90) + 1;
  const [answer, range] = ANGLE_TYPES[typeIndex] ?? ANGLE_TYPES[0];
  return [
    {
      stem: `What type of angle is ${degrees}°?`,
      answer,
      distractors: selectTextDistractors(
        answer,
        ANGLE_TYPES.map(([name]) => name),
      ),
      explanation: `${degrees}° is ${range}, so it is ${answer === 'Acute' || answer === 'Obtuse' ? 'an' : 'a'} ${answer.toLowerCase()} angle. A right angle is a quarter turn and a straight line is 180°.`,
      concept: 'Types of angle',
      topic: TAGS.topic,
    },
  ];
}

/** Finds a missing angle from an angle sum, or names the type of an angle. */
export function solveAngles({ text, instruction }: SheetItem): Problem[] {
  const angles = [...text.matchAll(ANGLE)].map(([, degrees = '']) => degrees);
  if (
    angles.length === 0 ||
    angles.length > MAX_KNOWN_COUNT ||
    angles.length !== countNumbers(text)
  )
    return [];
  const hasOwnTask = /[a-z]{4}/i.test(text.replace(/degrees|angles?/gi, ''));
  const task = hasOwnTask ? text : instruction;
  if (/acute.*obtuse|(?:type|kind) of angle/i.test(task))
    return angles.length === 1 ? classifyAngle(Number(angles[0])) : [];
  if (!TASK.test(task) || COMPLICATION.test(`${text} ${task}`)) return [];
  const isRightTriangle =
    /right.angled? triangle|right triangle/i.test(task) && !angles.includes('90');
  const facts = FACTS.filter(({ cue }) => cue.test(task));
  const areAlternatives = facts.every(({ angleCount }) => angleCount === 2);
  if (facts.length > 1 && !areAlternatives) return [];
  return facts.flatMap((fact) =>
    findMissingAngle(isRightTriangle ? ['90', ...angles] : angles, fact),
  );
}
