import type Fraction from 'fraction.js';

import type { FormulaSolution } from '../createFormulaProblem';

/** A number of a story problem with the lower-case words around it. */
export interface Quantity {
  value: Fraction;
  /** The number without its currency or unit, for use in a formula. */
  digits: string;
  /** A currency symbol, "p", "%" or the printed name of a unit of measure. */
  unit: string | null;
  /** What is counted, in the singular: "money" for a price, and empty when it is left out. */
  noun: string;
  /** The other words of the noun phrase, in the singular: "red" and "paint" in "3 red tins of paint". */
  modifiers: string[];
  /** The words of the clause between the previous quantity and this one. */
  before: string[];
  /** The words of the clause between this noun phrase and the next quantity. */
  after: string[];
  clause: Clause;
}

export interface Clause {
  words: string[];
  /** The last word of the subject, after resolving a pronoun. Empty when a quantity is the subject. */
  subject: string;
  /** The lemma of the main verb, or an empty string. */
  verb: string;
  isQuestion: boolean;
}

export interface Story {
  /** In printed order, including those of the question. */
  quantities: Quantity[];
  /** The words of the sentences without a number that precede the first quantity. */
  introduction: string[];
  /** The words of the clauses without a number that follow the first quantity. */
  remarks: string[];
  question: Question;
}

export interface Question {
  /** In lower case, without punctuation. */
  text: string;
  /** What is asked for, in the singular, or an empty string. */
  noun: string;
  /** The lemmas of its content words, apart from those of a fixed phrase such as "in total". */
  lemmas: string[];
}

/** Returns how to solve `story` when it is certainly of the schema's kind, else null. */
export type Schema = (story: Story) => FormulaSolution | null;
