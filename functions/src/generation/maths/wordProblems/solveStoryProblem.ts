import { createFormulaProblem } from '../createFormulaProblem';
import { countNumbers } from '../reading/amounts';
import { replaceNumberWords } from '../reading/numberWords';
import type { Problem, SheetItem } from '../types';
import { solveCashChange, solveChange, solveMissingChange, solvePortion } from './changeSchemas';
import { solveComparedAmount, solveDifference, solveShortfall } from './comparisonSchemas';
import { solveProportion, solveRate, solveSharing } from './rateSchemas';
import { readStory } from './readStory';
import { convertPenceToPounds, multiplyGroups } from './rewriteQuantities';
import { solveRest, solveTotal } from './totalSchemas';
import type { Schema, Story } from './types';

const ADDITIVE = 'Addition and subtraction word problems';
const MULTIPLICATIVE = 'Multiplication and division word problems';
const SCHEMAS: readonly (readonly [Schema, string])[] = [
  [solveChange, ADDITIVE],
  [solveMissingChange, ADDITIVE],
  [solveCashChange, ADDITIVE],
  [solveTotal, ADDITIVE],
  [solveRest, ADDITIVE],
  [solveShortfall, ADDITIVE],
  [solveDifference, ADDITIVE],
  [solveComparedAmount, ADDITIVE],
  [solveRate, MULTIPLICATIVE],
  [solveSharing, MULTIPLICATIVE],
  [solveProportion, 'Proportion word problems'],
  [solvePortion, 'Fraction and percentage word problems'],
];
/** These also apply after `multiplyGroups`. */
const TWO_STEP_SCHEMAS: readonly Schema[] = [
  solveChange,
  solveCashChange,
  solveTotal,
  solveSharing,
];
/** A stem that starts in the middle of a sentence, or refers to earlier text or to a picture. */
const DEPENDENT_STEM =
  /^(?:\p{Ll}|(?:If )?(?:He|She|They|It|Then|Her|His|Their|he|she|they)\b)|\b(?:below|above|picture|diagram|table shows|shown)\b/u;

function applySchema(solve: Schema, story: Story, stem: string, concept: string): Problem[] {
  const solution = story.quantities.length >= 2 ? solve(story) : null;
  return solution ? createFormulaProblem(stem, solution, { concept, topic: 'Word problems' }) : [];
}

/** Solves a story problem when the schemas that recognise it agree. The stem quotes the problem. */
export function solveStoryProblem({ text }: SheetItem): Problem[] {
  if (DEPENDENT_STEM.test(text) || countNumbers(replaceNumberWords(text)) < 2) return [];
  const printedStory = readStory(text);
  if (!printedStory) return [];
  const story = convertPenceToPounds(printedStory);
  const groupedStory = multiplyGroups(story);
  const isTwoStep = groupedStory.quantities.length < story.quantities.length;
  const problems = [
    ...SCHEMAS.flatMap(([solve, concept]) => applySchema(solve, story, text, concept)),
    ...(isTwoStep ? TWO_STEP_SCHEMAS : []).flatMap((solve) =>
      applySchema(solve, groupedStory, text, 'Two-step word problems'),
    ),
  ];
  return problems.every(({ answer }) => answer === problems[0]?.answer) ? problems.slice(0, 1) : [];
}
