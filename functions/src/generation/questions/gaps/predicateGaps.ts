import { getFirstComplement } from '../../analysis/derivedClauses';
import { isSubjectPlural } from '../../analysis/pronouns';
import type { Target } from '../../distractors/targets';
import { getMainVerb, isCopular, type ParsedClause } from '../../language/parseClauses';
import { findExtendedPhraseEnd, getHead } from '../../language/phrases';
import { isWord, joinTokens, type Token } from '../../language/tokens';
import { writeInvertedQuestion, writeQuestion } from '../wording';
import type { Gap } from './gap';

const VISIBLE_DIMENSION = /^(colour|shape|size)$/;

function replaceText(token: Token, text: string): Token {
  return { ...token, text, lower: text, lemma: text };
}

function toGap(stem: string | null, form: string, phrase: Token[]): Gap | null {
  return stem ? { stem, form, phrase } : null;
}

/** Returns "What colour is Mars?" or "Which word describes the soil?". */
function findQualityGap(clause: ParsedClause, target: Target): Gap | null {
  const words = getFirstComplement(clause).filter(({ tag }) => tag !== 'adverb');
  if (!isCopular(clause) || words.length !== 1 || words[0] !== target.words[0]) return null;
  const stem = VISIBLE_DIMENSION.test(target.category ?? '')
    ? writeInvertedQuestion(`what ${target.category}`, clause, [])
    : writeQuestion(clause, `which word describes ${joinTokens(clause.subject)}`);
  return toGap(stem, 'quality', target.words);
}

/** Returns "In which direction does the Nile flow?" or "How does a glacier move?". */
function findMannerGap(clause: ParsedClause, target: Target): Gap | null {
  const complement = getFirstComplement(clause);
  const index = complement.indexOf(target.words[0] as Token);
  const next = complement[index + 1];
  const isTopLevel = complement.slice(0, index).every(({ tag }) => tag !== 'verb');
  if (index < 0 || !isTopLevel || isWord(next, 'of', 'than') || next?.tag === 'adjective')
    return null;
  const questionWords = target.category === 'direction' ? 'in which direction' : 'how';
  const stem = writeInvertedQuestion(questionWords, clause, complement.toSpliced(index, 1));
  return toGap(stem, 'manner', target.words);
}

/** Returns "What happens to ice when it warms?" or "What does a mirror do to light?". */
function findVerbGap(clause: ParsedClause, target: Target): Gap | null {
  const { lead, subject, verbGroup } = clause;
  const complement = getFirstComplement(clause);
  const verb = getMainVerb(clause);
  if (!verb || verb !== target.words[0] || verbGroup.length > 1) return null;
  const toPronoun = (isMany: boolean, plural: string): Token =>
    replaceText(verb, isMany ? plural : 'it');
  const condition = complement.length > 0 ? complement : lead;
  if (isWord(condition[0], 'when', 'as', 'if')) {
    const stem = writeQuestion(
      clause,
      `what happens to ${joinTokens([...subject, ...complement])}`,
    );
    return toGap(stem, 'change', [toPronoun(isSubjectPlural(clause), 'they'), verb]);
  }
  const object = getHead(complement);
  if (!object || findExtendedPhraseEnd(complement, 0) < complement.length) return null;
  const asked = { ...clause, verbGroup: [{ ...verb, lemma: 'do to' }] };
  const stem = writeInvertedQuestion('what', asked, complement);
  return toGap(stem, 'effect', [verb, toPronoun(object.lower !== object.lemma, 'them')]);
}

/** Returns a wh-question whose answer is the main verb, an adverb or a predicative adjective. */
export function findPredicateGap(clause: ParsedClause, target: Target): Gap | null {
  if (target.wordClass === 'verb') return findVerbGap(clause, target);
  if (target.wordClass === 'adverb') return findMannerGap(clause, target);
  return target.wordClass === 'adjective' ? findQualityGap(clause, target) : null;
}
