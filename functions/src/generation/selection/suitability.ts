/** Words that the generator never brings to a child unless the material itself uses them. */
const UNSUITABLE_WORD =
  /\b(sex(ual(ly)?|y)?|porn\w*|rape[ds]?|rapist|penis|vagina|testicles?|orgasm|prostitut\w+|whore|slut|bitch|bastard|fuck\w*|shit\w*|cunt|nigg\w+|negro(es)?|fag(got)?|retard(ed)?|suicide|tortur\w+|cocaine|heroin|genocide|massacre[ds]?)\b/giu;

/** Returns whether `text` has no unsuitable word beyond those of `materialText`. */
export function isSuitable(text: string, materialText = ''): boolean {
  const words = text.match(UNSUITABLE_WORD) ?? [];
  return words.every((word) => materialText.toLowerCase().includes(word.toLowerCase()));
}
