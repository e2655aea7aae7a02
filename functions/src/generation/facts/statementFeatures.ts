import { type Clause, getClauseTokens } from '../analysis/clauses';
import { countMentions } from '../analysis/mentions';
import type { StudyText } from '../analysis/studyText';
import { getMainVerb, isPastTense } from '../language/parseClauses';
import { getHead } from '../language/phrases';
import { isWord } from '../language/tokens';
import { toBucketFeature, toFlagFeatures } from '../ranking/features';
import { getSemanticClass } from '../terms/semanticClass';
import { hasSuperlative, isOpinion } from './meanings';
import { findVagueReferences, hasName, isTaughtTerm, needsTopic } from './references';

const NOTABLE_WORDS = `some many most all only often usually also even still can will must had
  we you our your other another like than very such one`.split(/\s+/);

function getSubjectKind(clause: Clause, text: StudyText): string {
  const [first] = clause.subject;
  if (first?.tag === 'pronoun' || isWord(first, 'this', 'these')) return first?.lower ?? '';
  if (clause.subject.at(-1)?.tag === 'proper') return 'name';
  if (hasName(clause.subject)) return 'with_name';
  if (isTaughtTerm(clause.subject, clause, text)) return 'term';
  return first?.tag === 'determiner' ? first.lower : `bare_${first?.tag}`;
}

/** Returns the approval model's features of a clause that a question is written from. */
export function listStatementFeatures(clause: Clause, text: StudyText): string[] {
  const { lead, subject, verbGroup, complement, tail, connective } = clause;
  const tokens = getClauseTokens(clause);
  const tense = isPastTense(clause) ? 'past' : 'present';
  const framing = needsTopic(clause, text) ? 'labelled' : 'unlabelled';
  const head = getHead(subject)?.lemma ?? '';
  const vagueCount = findVagueReferences(clause, text).length;
  return [
    `${framing}:${tense}`,
    `subject:${getSubjectKind(clause, text)}:${tense}`,
    `subject_class:${getSemanticClass(head)}`,
    `verb:${getMainVerb(clause)?.lemma}`,
    `verb_form:${getMainVerb(clause)?.verbForm}`,
    `lead:${lead[0]?.lower ?? ''}`,
    `connective:${connective}`,
    `tail:${tail[0]?.tag ?? ''}`,
    toBucketFeature('subject_length', subject.length, [2, 4, 7]),
    toBucketFeature('subject_mentions', countMentions(head, text), [2, 4, 10]),
    toBucketFeature(`vague_references:${framing}`, vagueCount, [1, 2]),
    toBucketFeature('names', tokens.filter(({ tag }) => tag === 'proper').length, [1, 2, 4]),
    toBucketFeature('verbs', complement.filter(({ tag }) => tag === 'verb').length, [1, 2]),
    ...toFlagFeatures('resolved', clause.isResolved),
    ...toFlagFeatures('derived', clause.isDerived),
    ...toFlagFeatures('later_clause', clause.previous?.sentence === clause.sentence),
    ...toFlagFeatures('auxiliary', verbGroup.length > 1),
    ...toFlagFeatures('superlative', hasSuperlative(tokens)),
    ...toFlagFeatures('opinion', isOpinion(complement)),
    ...NOTABLE_WORDS.filter((word) => tokens.some((token) => isWord(token, word))).map(
      (word) => `word:${word}`,
    ),
  ];
}
