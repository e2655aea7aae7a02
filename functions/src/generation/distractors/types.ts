export interface Distractor {
  text: string;
  /** A sentence that says what the distractor really is, for the explanation. */
  contrast?: string;
}
