import { type Clause, getClauseTokens, joinSpans, writeStatement } from '../analysis/clauses';
import { isBold, type Sentence } from '../analysis/sentences';
import { capitalize } from '../language/inflection';
import { getFiniteVerb, getMainVerb, isCopular, removeAsides } from '../language/parseClauses';
import { removeArticle } from '../language/phrases';
import {
  findTokenIndex,
  isWord,
  joinTokens,
  type Token,
  trimPunctuation,
} from '../language/tokens';
import type { SourceSpan } from '../types';
import { getGenus, isDescription } from './meanings';
import { readGivenName, readTerm } from './termPhrases';
import type { Naming } from './types';

/** Splits "This is called X", "We call this X" and "This is **X**" into the reference and the term. */
function readReference(clause: Clause): { referent: Token[]; term: Token[] } {
  const { subject, complement, sentence } = clause;
  if (isWord(subject[0], 'we', 'scientists') && getMainVerb(clause)?.lemma === 'call') {
    const hasProcessNoun = /^(approach|process|method|change|effect|idea|movement|force)$/.test(
      complement[1]?.lower ?? '',
    );
    const termStart = Math.max(
      hasProcessNoun ? 2 : 1,
      findTokenIndex(
        complement,
        (token) => isBold([token], sentence) || isWord(token, 'a', 'an', 'the'),
      ) % complement.length,
    );
    const term = readTerm(complement.slice(termStart));
    const isClear =
      termStart + term.length === complement.length &&
      (termStart > 1 ||
        complement.length === 2 ||
        isBold(term.slice(-1), sentence) ||
        term[0]?.tag === 'determiner');
    return { referent: complement.slice(0, termStart), term: isClear ? removeArticle(term) : [] };
  }
  const isBoldName =
    isCopular(clause) &&
    readTerm(complement).length === complement.length &&
    isBold(removeArticle(complement), sentence);
  return {
    referent: subject,
    term: removeArticle(isBoldName ? complement : readGivenName(clause)),
  };
}

/** Returns what "this" points back to: the previous clause, or else the whole previous sentence. */
function readAntecedent(
  { previous, sentence }: Clause,
  previousSentence: Sentence | undefined,
): { description: string; source: SourceSpan; kind: string } | null {
  const isPlain =
    previous?.sentence !== sentence &&
    !previous?.connective &&
    !previous?.isResolved &&
    previous?.previous?.sentence !== previous?.sentence;
  if (previous && !isPlain && isDescription(getClauseTokens(previous))) {
    return {
      description: writeStatement(previous),
      source: previous.source,
      kind: previous.tail.length > 0 ? 'shortened' : 'clause',
    };
  }
  if (
    previous?.sentence === sentence ||
    (previousSentence?.passage !== sentence.passage && !previous)
  )
    return null;
  if (!previousSentence?.isStatement || previous?.connective) return null;
  const tokens = trimPunctuation(removeAsides(previousSentence.tokens));
  const description = `${capitalize(joinTokens(tokens))}.`;
  return isDescription(tokens)
    ? { description, source: previousSentence.source, kind: 'sentence' }
    : null;
}

/** Finds "Water soaks into the ground. This is called infiltration." */
export function findBackReference(
  clause: Clause,
  previousSentence: Sentence | undefined,
): Naming[] {
  const { referent, term } = readReference(clause);
  const isReference =
    isWord(referent[0], 'this', 'these', 'they', 'them', 'that') &&
    referent.length <= 5 &&
    clause.lead.length === 0;
  const antecedent =
    isReference && term.length > 0 ? readAntecedent(clause, previousSentence) : null;
  const source = antecedent && joinSpans(antecedent.source, clause.source);
  if (!antecedent || !source) return [];
  const { description } = antecedent;
  return [
    {
      term: joinTokens(term),
      description,
      request:
        referent === clause.subject
          ? `What ${getFiniteVerb(clause)?.lower} ${joinTokens(referent)} called?`
          : `What do we call ${joinTokens(referent)}?`,
      genus: referent.length > 1 ? (getGenus(referent)?.lemma ?? null) : null,
      passage: clause.sentence.passage,
      source,
      statement: `${description} ${writeStatement(clause)}`,
      features: [`naming:after_${antecedent.kind}`],
    },
  ];
}
