import { isSubjectPlural } from '../analysis/pronouns';
import { getFirstComplement } from '../analysis/derivedClauses';
import { findEverydayOptions } from '../distractors/everydayClasses';
import { findTermOptions, type TermOptions } from '../distractors/termDistractors';
import { readGivenName } from '../facts/termPhrases';
import { findSlots, type Slot } from '../facts/slots';
import { isNegated } from '../facts/statements';
import type { Statement } from '../facts/types';
import { getContentStems, getTermKey } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import { getMainVerb, isCopular, isPastTense, type ParsedClause } from '../language/parseClauses';
import { isSelfContained } from '../language/selfContainment';
import { createWordSet, isWord, joinTokens, type Token } from '../language/tokens';
import type { Knowledge } from '../terms/keyTerms';
import { getSemanticClass } from '../terms/semanticClass';
import { type Draft, getFactKey } from './draft';
import { getQuestionWords } from './questionWords';
import { writeInvertedQuestion, writeQuestion } from './wording';

type Wording = Omit<Draft, 'fact' | 'factKey' | 'form'>;

/** Verbs that are true of many objects, so that a wrong option may well be true too. */
const OPEN_ENDED_VERBS = createWordSet(
  'have contain include need require involve affect help allow be give get provide',
);
/** Frames that take one place or partner, so that the material's is the only right one. */
const EXCLUSIVE_FRAME =
  /^(bear in|die in|live in|(come|originate) from|(originate|begin|start|rise|end|locate|situate|build|hold|sign|found|land|occur|happen|measure|store|produce|make) (in|at|on)|(flow|empty|drain|turn|change|convert) into|\w+ using|(lead|rule|found|build|write|invent|discover|defeat|conquer|kill|design|paint|produce|make|cause|measure|control) by|defeat|marry|succeed|discover|capture)$/;
const PLACE_KIND = /^(body_part|location|city|country|continent|island|state)$/;
const MAX_STEM_WORD_COUNT = 18;

function getTerm(item: readonly Token[]): string {
  return joinTokens(item.filter(({ tag }) => tag !== 'determiner'));
}

/** Turns "X is measured using Y" into "What is used to measure X?". */
function writeInstrumentStem(
  clause: ParsedClause,
  { before, items, after }: Slot,
  questionWords: string,
): string | null {
  const verb = getMainVerb(clause);
  const isPast = isPastTense(clause);
  if (after.length > 0 || items.length > 1 || !verb) return null;
  if (verb.verbForm === 'participle') {
    const rest = joinTokens([...clause.subject, ...before]);
    return writeQuestion(
      clause,
      `${questionWords} ${isPast ? 'was' : 'is'} used to ${verb.lemma} ${rest}`,
    );
  }
  const auxiliary = isPast ? 'did' : isSubjectPlural(clause) ? 'do' : 'does';
  return writeQuestion(
    clause,
    `${questionWords} ${auxiliary} ${joinTokens(clause.subject)} use to ${`${verb.lemma} ${joinTokens(before)}`.trim()}`,
  );
}

function writeStem(clause: ParsedClause, slot: Slot, questionWords: string): string | null {
  const { before, preposition, after } = slot;
  if (isWord(preposition[0], 'using')) return writeInstrumentStem(clause, slot, questionWords);
  const isAdverbial = /^(where|in which)/.test(questionWords);
  if (isAdverbial || preposition.length === 0)
    return writeInvertedQuestion(questionWords, clause, [...before, ...after]);
  if (after.length > 0 && after[0]?.tag === 'preposition') return null;
  if (before.length > 0 && !/^(who|which people)$/.test(questionWords)) {
    return writeInvertedQuestion(`${joinTokens(preposition)} ${questionWords}`, clause, [
      ...before,
      ...after,
    ]);
  }
  return writeInvertedQuestion(questionWords, clause, [...before, ...preposition, ...after]);
}

function getConfidence(
  clause: ParsedClause,
  slot: Slot,
  options: TermOptions,
  claim: string,
): number {
  const overlapCount = options.match?.glossOverlapCount ?? 0;
  const isExclusive = EXCLUSIVE_FRAME.test(slot.frame);
  const isOpenEnded =
    OPEN_ENDED_VERBS.has(getMainVerb(clause)?.lemma ?? '') && slot.preposition.length === 0;
  const isStranded =
    slot.preposition.length > 0 &&
    slot.before.length > 0 &&
    !isWord(slot.preposition[0], 'through', 'by', 'using', 'into', 'in', 'during');
  const isPlaceInPlace = options.name && slot.before.some((token) => isWord(token, 'in', 'at'));
  if (isStranded || isPlaceInPlace || slot.items.length === 2) return 0;
  if (overlapCount >= 2) return 0.85;
  if (options.name) {
    const isSpecific = clause.subject.some(({ tag }) => tag === 'proper') || !isPastTense(clause);
    return isSpecific && slot.items.length === 1 && (isExclusive || overlapCount === 1) ? 0.76 : 0;
  }

  if (slot.items.length >= 3 && options.match) return isOpenEnded && overlapCount === 0 ? 0 : 0.7;
  if (isOpenEnded) return 0;
  if (overlapCount === 1) return isExclusive ? 0.76 : 0;
  return isExclusive && options.match && getContentStems(claim).size >= 2 ? 0.7 : 0;
}

function writeTermWording(
  { clause, passage }: Statement,
  slot: Slot,
  item: Token[],
  claim: string,
  knowledge: Knowledge,
): Wording | null {
  const options = findTermOptions({ term: getTerm(item), claim, passage }, knowledge);
  if (!options || options.isLoose || (isCopular(clause) && slot.preposition.length === 0))
    return null;
  const listedKeys = slot.items.map((other) => ` ${getTermKey(joinTokens(other))} `);
  const distractors = options.distractors.filter(
    ({ text }) => !listedKeys.some((key) => key.includes(` ${getTermKey(text)} `)),
  );
  const kind = options.name?.kind ?? getSemanticClass(item.at(-1)?.lemma ?? '');
  const isLocation =
    isWord(slot.preposition[0], 'in', 'at', 'inside') &&
    (PLACE_KIND.test(kind ?? '') || /^part of/.test(options.match?.set.category ?? ''));
  const category = getQuestionWords(options, isPlural(options.answer), claim);
  const questionWords =
    slot.items.length > 1
      ? 'which of these'
      : isLocation
        ? 'where'
        : category.replace('which of these', 'what');
  const stem = writeStem(clause, slot, questionWords);
  return stem
    ? {
        stem,
        answer: options.answer,
        distractors,
        confidence: getConfidence(clause, slot, options, claim),
        set: options.match?.set,
      }
    : null;
}

function writeEverydayWording(
  { clause }: Statement,
  slot: Slot,
  item: Token[],
  knowledge: Knowledge,
): Wording | null {
  const answer = getTerm(item);
  const options = findEverydayOptions(answer, slot.frame, knowledge.text);
  const isJobOfGroup = /^(be|become)$/.test(slot.frame) && options?.questionWords === 'what';
  if (
    !options ||
    (isJobOfGroup && !isWord(clause.subject[0], 'most')) ||
    (slot.items.length > 1 && /^(where|in which|what colour)/.test(options.questionWords))
  )
    return null;
  const stem = writeStem(
    clause,
    slot,
    slot.items.length > 1 ? 'which of these' : options.questionWords,
  );
  return stem ? { stem, answer, distractors: options.distractors, confidence: 0.74 } : null;
}

/** Returns questions that ask for a verb's object, place, material or agent. */
export function writeObjectDrafts(statements: readonly Statement[], knowledge: Knowledge): Draft[] {
  return statements.flatMap((statement) => {
    const { clause } = statement;
    const complement = getFirstComplement(clause);
    const main = [...clause.subject, ...clause.verbGroup];
    if (
      isWord(clause.verbGroup[0], 'had') ||
      isNegated([...main, ...complement]) ||
      readGivenName(clause).length > 0 ||
      isWord(main[0], 'there')
    )
      return [];
    return findSlots(clause, complement).flatMap((slot) => {
      const rest = [...clause.lead, ...main, ...slot.before, ...slot.after];
      if (!isSelfContained(rest) || rest.length > MAX_STEM_WORD_COUNT) return [];
      return slot.items.flatMap((item) =>
        [
          writeTermWording(statement, slot, item, joinTokens(rest), knowledge),
          writeEverydayWording(statement, slot, item, knowledge),
        ].flatMap((wording) =>
          wording
            ? [{ ...wording, fact: statement, factKey: getFactKey(statement), form: 'object' }]
            : [],
        ),
      );
    });
  });
}
