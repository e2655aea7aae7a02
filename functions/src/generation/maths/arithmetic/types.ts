import type Fraction from 'fraction.js';

import type { NumberLiteral, Operator } from '../types';

/** One operator between two signed numbers, with its exact result. */
export interface Operation {
  operator: Operator;
  left: NumberLiteral;
  right: NumberLiteral;
  result: Fraction;
}

/** How a calculation is taught: its working, its common wrong results and its tags. */
export interface Method {
  working: string;
  mistakes: (Fraction | null)[];
  concept: string;
  topic: string;
}
