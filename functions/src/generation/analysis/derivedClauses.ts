import {
  getMainVerb,
  isPastTense,
  parseClauses,
  parsePredicate,
  type ParsedClause,
} from '../language/parseClauses';
import { findMainVerbIndex, findNounPhraseEnd, getHead } from '../language/phrases';
import {
  createWordSet,
  findTokenIndex,
  isWord,
  type Token,
  trimPunctuation,
} from '../language/tokens';
import type { Clause } from './clauses';

const FACTIVE_VERBS = createWordSet('know discover find show prove learn estimate believe think');
const EXPERTS = createWordSet('scientist historian archaeologist expert researcher geologist we');
/** Linking words whose clause is asserted, unlike that of "if". */
const ASSERTING_LINKS = ['because', 'although', 'though', 'whereas', 'while', 'but', 'and'];
const NO_PARTS = { lead: [], apposition: [], connective: '' };

/** Returns the index of the "and" or comma before a second predicate of the same subject. */
export function findSecondPredicateIndex(complement: readonly Token[]): number {
  const embeddedIndex = findTokenIndex(
    complement,
    ({ tag }) => tag === 'relative' || tag === 'subordinator',
  );
  const index = findTokenIndex(complement, (token, tokenIndex) => {
    const verbIndex = findTokenIndex(complement, ({ tag }) => tag !== 'adverb', tokenIndex + 1);
    return isWord(token, 'and', 'but') && complement[verbIndex]?.isFinite === true;
  });
  return index < embeddedIndex ? index : complement.length;
}

/** "The Nile rises in Uganda and flows north" also says "The Nile flows north". */
function deriveSecondPredicate(clause: ParsedClause): ParsedClause[] {
  const rest = isWord(clause.tail[0], 'and') ? clause.tail : clause.complement;
  const index = findSecondPredicateIndex(rest);
  const sharesAuxiliary =
    clause.verbGroup.length > 1 &&
    rest[index + 1]?.tag !== 'modal' &&
    rest[index + 1]?.lemma !== 'be';
  const isShared = !sharesAuxiliary && (index > 0 || rest === clause.tail);
  if (index === rest.length || !isShared) return [];
  // A condition limits both predicates, but a past time may date only the first.
  const lead = isPastTense(clause) ? [] : clause.lead;
  return [{ ...clause, ...NO_PARTS, ...parsePredicate(rest.slice(index + 1)), lead }];
}

/** "Historians know that the city fell in 1521" also says "The city fell in 1521". */
function deriveReportedClause(clause: ParsedClause): ParsedClause[] {
  const isExpert = EXPERTS.has(getHead(clause.subject)?.lemma ?? '');
  const isFactive =
    FACTIVE_VERBS.has(getMainVerb(clause)?.lemma ?? '') &&
    clause.verbGroup.every(({ tag }) => tag === 'verb');
  return isExpert && isFactive && isWord(clause.complement[0], 'that')
    ? parseClauses(clause.complement.slice(1))
    : [];
}

/** Returns the noun phrase that ends `tokens`, unless "of" makes it part of a longer one. */
export function readFinalPhrase(tokens: readonly Token[]): Token[] {
  const start = findTokenIndex(
    tokens,
    (_, index) => findNounPhraseEnd(tokens, index) === tokens.length,
  );
  return isWord(tokens[start - 1], 'of', 'and', 'or') ? [] : tokens.slice(start);
}

/** "Blood carries insulin, which lowers blood sugar" also says "Insulin lowers blood sugar". */
function deriveRelativeClause(subject: Token[], relative: readonly Token[]): ParsedClause[] {
  const predicate = relative.slice(1);
  const verbIndex = findTokenIndex(predicate, ({ tag }) => tag !== 'adverb');
  const verb = predicate[verbIndex];
  const head = getHead(subject);
  if (!isWord(relative[0], 'which', 'who') || !verb?.isFinite || !head) return [];
  const agrees =
    head.tag === 'proper' ||
    verb.isPlural === undefined ||
    verb.isPlural === (head.isPlural ?? false);
  const commentsOnClause = [
    'mean',
    'make',
    'cause',
    'lead',
    'allow',
    'result',
    'explain',
    'give',
    'help',
  ].includes(verb.lemma);
  const fitsPronoun = isWord(relative[0], 'which') ? !commentsOnClause : head.tag === 'proper';
  return agrees && fitsPronoun ? [{ ...NO_PARTS, subject, ...parsePredicate(predicate) }] : [];
}

/** "A change came in 1707 when the two kingdoms united" also says "In 1707, the two kingdoms united". */
function deriveDatedClause(clause: ParsedClause): ParsedClause[] {
  const words = [...clause.complement, ...clause.tail];
  const whenIndex = findTokenIndex(words, (token) => isWord(token, 'when'));
  const dateStart = words.slice(0, whenIndex).findLastIndex((token) => isWord(token, 'in'));
  const lead = trimPunctuation(words.slice(dateStart, whenIndex));
  const isDate =
    dateStart >= 0 && lead.length <= 4 && lead.some(({ text }) => /^\d{3,4}$/.test(text));
  const inner = words.slice(whenIndex + 1);
  if (!isDate || !isPastTense(clause) || findMainVerbIndex(inner) === inner.length) return [];
  return parseClauses(inner)
    .slice(0, 1)
    .map((parsed) => ({ ...parsed, lead }));
}

/** "Because the soil was poor, the farmers left" also says "The soil was poor". */
function deriveSubordinateClauses({ lead, complement, tail }: ParsedClause): ParsedClause[] {
  const reason = complement.slice(findTokenIndex(complement, (token) => isWord(token, 'because')));
  return [lead, reason, tail]
    .filter(([first]) => isWord(first, ...ASSERTING_LINKS))
    .flatMap((tokens) => parseClauses(tokens.slice(1)));
}

/** Returns the further statements that `clause` holds besides its main one. */
export function deriveClauses(clause: Clause): Clause[] {
  const derived = [
    ...deriveSecondPredicate(clause),
    ...deriveReportedClause(clause),
    ...deriveRelativeClause(
      clause.subject.some((token) => isWord(token, 'of')) && clause.subject[0]?.tag !== 'proper'
        ? []
        : clause.subject,
      clause.apposition,
    ),
    ...deriveRelativeClause(readFinalPhrase(clause.complement), clause.tail),
    ...deriveDatedClause(clause),
    ...deriveSubordinateClauses(clause),
  ];
  return derived.map((parsed) => ({ ...clause, ...parsed, isDerived: true }));
}

/** Returns the complement up to a second predicate, which a question cannot carry along. */
export function getFirstComplement({ complement }: ParsedClause): Token[] {
  return trimPunctuation(complement.slice(0, findSecondPredicateIndex(complement)));
}
