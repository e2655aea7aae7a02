import type Fraction from 'fraction.js';

import type { SourceSpan } from '../types';

export type Operator = '+' | '−' | '×' | '÷' | 'of' | '/';

export interface NumberLiteral {
  kind: 'number';
  value: Fraction;
  /** As printed, with its unit. */
  text: string;
  notation: 'integer' | 'decimal' | 'fraction' | 'percentage';
  unit: string | null;
}

export interface BinaryExpression {
  kind: 'binary';
  operator: Operator;
  left: Expression;
  right: Expression;
  /** True for a product written without a sign, such as `3x`. */
  isImplicit?: boolean;
}

export type Expression =
  | NumberLiteral
  | BinaryExpression
  | { kind: 'blank' }
  | { kind: 'variable'; name: string }
  | { kind: 'group'; operand: Expression }
  | { kind: 'negation'; operand: Expression }
  | { kind: 'power'; operand: Expression; exponent: number }
  | { kind: 'root'; operand: Expression; degree: 2 | 3 };

/** One exercise, example or sentence of a sheet. */
export interface SheetItem {
  /** Without its item marker. */
  text: string;
  /** The nearest instruction or heading above the item, or an empty string. */
  instruction: string;
  /** The first headings of the material, or an empty string. */
  title: string;
  /** False for an unnumbered item alone in its block, which may be a page number or a label. */
  isListed: boolean;
  /** True when `text` was printed with decimal commas, which it now has as points. */
  hasDecimalComma?: boolean;
  source: SourceSpan;
}

/** A solved problem. The stem restates all of it, so the answer depends on the stem alone. */
export interface Problem {
  stem: string;
  answer: string;
  distractors: string[];
  explanation: string;
  concept: string;
  /** The broader tag that replaces `concept` when the sheet has few problems on it. */
  topic: string;
  /** True when the same text could be a range, a date or a score outside a maths sheet. */
  isAmbiguous?: boolean;
}

export type ProblemTags = Pick<Problem, 'concept' | 'topic'>;

export type Solver = (item: SheetItem, schoolYear: number | null) => Problem[];
