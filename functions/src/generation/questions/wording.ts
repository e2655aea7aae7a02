import { findSecondPredicateIndex } from '../analysis/derivedClauses';
import { capitalize } from '../language/inflection';
import { getFiniteVerb, type ParsedClause } from '../language/parseClauses';
import { createWordSet, isWord, joinTokens, type Token } from '../language/tokens';

const QUALIFYING_ADVERBS = createWordSet(
  'only mainly mostly sometime around about just primarily largely',
);

function joinWords(parts: readonly string[]): string {
  return parts.filter((part) => part !== '').join(' ');
}

/** Returns `body` as a question after the clause's lead. */
export function writeQuestion({ lead }: Pick<ParsedClause, 'lead'>, body: string): string {
  return `${capitalize(lead.length > 0 ? `${joinTokens(lead)}, ${body}` : body)}?`;
}

/** Returns the subject and verbs in question order: "does ice melt", "was Rome founded". */
function invertSubjectAndVerb(clause: ParsedClause, isHistoric: boolean): string | null {
  const { subject, verbGroup } = clause;
  const finite = getFiniteVerb(clause);
  if (!finite) return null;
  const others = verbGroup.filter((token) => token !== finite);
  const isAuxiliary = finite.lemma === 'be' || verbGroup.at(-1) !== finite;
  if (!isAuxiliary) {
    const auxiliary =
      isHistoric || finite.verbForm === 'past' ? 'did' : finite.verbForm === 'base' ? 'do' : 'does';
    return joinWords([auxiliary, joinTokens(subject), joinTokens(others), finite.lemma]);
  }
  if (isHistoric && finite.verbForm !== 'past' && finite.lemma !== 'be') return null;
  const historic = finite.isPlural ? 'were' : 'was';
  const auxiliary =
    isHistoric && finite.lemma === 'be' ? historic : finite.text.replace('cannot', "can't");
  return joinWords([auxiliary, joinTokens(subject), joinTokens(others)]);
}

/**
 * Returns the question that starts with `questionWords` and ends with `complement`, or null when
 * the clause cannot be inverted. `isHistoric` turns a timeline's present tense into the past.
 */
export function writeInvertedQuestion(
  questionWords: string,
  clause: ParsedClause,
  complement: readonly Token[],
  isHistoric = false,
): string | null {
  const inverted = invertSubjectAndVerb(clause, isHistoric);
  const hasSecondVerb =
    isWord(clause.complement[0], 'and', 'or', ',') ||
    findSecondPredicateIndex(complement) < complement.length;
  if (!inverted || hasSecondVerb) return null;
  return writeQuestion(
    clause,
    joinWords([questionWords, inverted, joinTokens(removeFinalAdverbs(complement))]),
  );
}

/** Returns `tokens` without the adverbs that end them, which qualified a phrase now removed. */
function removeFinalAdverbs(tokens: readonly Token[]): Token[] {
  return tokens.slice(0, tokens.findLastIndex((token) => !QUALIFYING_ADVERBS.has(token.lower)) + 1);
}
