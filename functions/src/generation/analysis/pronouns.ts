import { containsKey, getTermKey } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import { getMainVerb, isCopular, type ParsedClause } from '../language/parseClauses';
import { findNounPhraseEnd, getHead, removeArticle } from '../language/phrases';
import { tagWords } from '../language/tagWords';
import { isNoun, isWord, joinTokens, type Token } from '../language/tokens';
import { findName, findNameEnd, type Name } from '../terms/names';
import { getSemanticClass } from '../terms/semanticClass';
import type { Clause } from './clauses';
import { isBold, type Sentence } from './sentences';

/** A subject with its pronoun replaced, and where the replacement comes from. */
interface Antecedent {
  subject: Token[];
  origin: Pick<Clause, 'source'>;
}

export function isSubjectPlural({ subject, verbGroup }: ParsedClause): boolean {
  const head = getHead(subject);
  const isVerbPlural = verbGroup.find(({ isFinite }) => isFinite)?.isPlural;
  return (
    isVerbPlural ?? (isPlural(head?.text ?? '') || subject.some((token) => isWord(token, 'and')))
  );
}

function toArticle(token: Token): Token {
  return { ...token, text: 'the', lower: 'the', tag: 'determiner' };
}

function isTopic({ subject, sentence }: Clause): boolean {
  const heading = sentence.passage.headings.join(' ');
  return (
    isBold(removeArticle(subject), sentence) ||
    getTermKey(heading).includes(getTermKey(joinTokens(subject)))
  );
}

function findPeople({ tokens }: Sentence, names: readonly Name[]): Name[] {
  const people = names.filter(({ kind }) => kind === 'person' || kind === 'god');
  return tokens.flatMap((token, index) => {
    if (token.tag !== 'proper' || tokens[index - 1]?.tag === 'proper') return [];
    const phrase = joinTokens(tokens.slice(index, findNameEnd(tokens, index)));
    // A lone first name can also be a place, so it is matched against the full names.
    return (
      findName(phrase, people) ??
      people.filter(({ text }) => containsKey(getTermKey(text), getTermKey(phrase)))
    );
  });
}

/** Returns whether the clause has a person as its object: "thanked her", "asked Ann to sail". */
function hasPersonalObject({ complement }: Clause): boolean {
  const isAskedToAct =
    complement[0]?.tag === 'proper' && complement[findNameEnd(complement, 0)]?.tag === 'infinitive';
  return (
    isAskedToAct ||
    complement.some(
      (token, index) =>
        isWord(token, 'him') ||
        (isWord(token, 'her') &&
          (token.tag === 'pronoun' || complement[index + 1]?.tag === 'determiner')),
    )
  );
}

/** Returns the clause that last named the only person of the paragraph so far as its subject. */
function findOnlyPerson(clause: Clause, names: readonly Name[]): Clause | null {
  const earlier: Clause[] = [];
  for (let other = clause.previous; other; other = other.previous) earlier.push(other);
  const people = new Set(earlier.flatMap(({ sentence }) => findPeople(sentence, names)));
  const named = earlier.find(({ subject }) =>
    [...people].some((person) => person === findName(joinTokens(subject), names)),
  );
  const hasUnnamedPerson = earlier.some(({ subject, complement, verbGroup }) =>
    [...subject, ...(verbGroup.at(-1)?.lemma === 'be' ? [] : complement.slice(0, 3))].some(
      ({ tag, isPlural: isMany, lemma }) =>
        tag === 'noun' && !isMany && getSemanticClass(lemma) === 'person',
    ),
  );
  return named && people.size === 1 && !hasUnnamedPerson && !earlier.some(hasPersonalObject)
    ? named
    : null;
}

/** Returns whether `previous` mentions no person but its subject, and that one by name. */
function isAboutOnePerson(previous: Clause, names: readonly Name[]): boolean {
  const person = findName(joinTokens(previous.subject), names);

  const hasOtherName = findPeople(previous.sentence, names).some((other) => other !== person);
  const objects = isCopular(previous) ? [] : previous.complement;
  const hasOtherPerson = objects.some(
    (token) =>
      token.tag === 'noun' &&
      !token.isPlural &&
      getSemanticClass(token.lemma) === 'person' &&
      !previous.isResolved,
  );
  return (
    (person?.kind === 'person' || person?.kind === 'god') &&
    !hasOtherName &&
    !hasOtherPerson &&
    !hasPersonalObject(previous)
  );
}

/** Returns whether "it" stands for nothing, as in "it is hard to see" and "it takes a year". */
function isPlaceholder(clause: ParsedClause): boolean {
  const isExtraposed =
    clause.complement[0]?.tag !== 'determiner' &&
    clause.complement.some(({ tag }) => tag === 'infinitive' || tag === 'relative');
  const verb = getMainVerb(clause)?.lemma ?? '';
  return (
    (verb === 'be' && isExtraposed) ||
    ['take', 'seem', 'rain', 'think', 'believe', 'estimate', 'say'].includes(verb)
  );
}

/** Returns whether the pronoun subject of `clause` can only mean the subject of `previous`. */
function refersToSubject(clause: ParsedClause, previous: Clause, names: readonly Name[]): boolean {
  const [pronoun] = clause.subject;
  const head = getHead(previous.subject);
  if (!isNoun(head) || clause.lead.some((token) => token.tag === 'noun')) return false;
  if (isWord(pronoun, 'he', 'she', 'his', 'her')) return isAboutOnePerson(previous, names);
  const isPronounPlural = isWord(pronoun, 'they', 'their');
  const isPeople = findName(joinTokens(previous.subject), names)?.kind === 'people';
  if (
    isPronounPlural !== (isSubjectPlural(previous) || isPeople) ||
    (isWord(pronoun, 'it') && isPlaceholder(clause))
  )
    return false;
  const rest = [...previous.complement, ...previous.tail];
  const isNaming = (token: Token): boolean => isWord(token, 'called', 'known');
  if (
    [...previous.verbGroup, ...clause.verbGroup].some(isNaming) ||
    (rest.some(isNaming) && !isPeople)
  )
    return false;
  const alternatives = rest.filter(
    (token) => isNoun(token) && isPlural(token.text) === isPronounPlural,
  );
  if (clause.complement.some(({ lemma }) => lemma === head?.lemma)) return false;
  const isDescribed =
    isCopular(previous) &&
    (previous.complement[0]?.tag === 'determiner' ||
      alternatives.every(({ tag }) => tag !== 'proper'));
  if (isDescribed || alternatives.length === 0) return true;
  const isPassive = clause.verbGroup.some(({ lemma }) => lemma === 'be');
  const isOnlyAgent =
    (isPeople || getSemanticClass(head?.lemma ?? '') === 'person') &&
    alternatives.every(
      ({ lemma, tag }) =>
        tag !== 'proper' && !/person|organism/.test(getSemanticClass(lemma) ?? ''),
    );
  return !isPassive && (isOnlyAgent || (!isPeople && (previous.isResolved || isTopic(previous))));
}

/** Returns whether a subject such as "this river" repeats the name that `previous` is about. */
function repeatsName({ subject }: ParsedClause, previous: Clause, names: readonly Name[]): boolean {
  const noun = subject.at(-1)?.lemma;
  const kind = findName(joinTokens(previous.subject), names)?.kind;
  const genus =
    isCopular(previous) && previous.subject.at(-1)?.tag === 'proper'
      ? getHead(previous.complement)?.lemma
      : undefined;
  return (
    findNounPhraseEnd(subject, 0) === subject.length &&
    noun !== undefined &&
    (noun === kind || noun === genus)
  );
}

/** Returns `subject`, which starts with a pronoun, with `antecedent` in the pronoun's position. */
function replacePronoun(
  subject: readonly Token[],
  antecedent: Token[],
  origin: Antecedent['origin'],
): Antecedent | null {
  if (subject.length === 1) return { subject: antecedent, origin };
  const owner = antecedent.at(-1);
  const isShort =
    findNounPhraseEnd(antecedent, 0) === antecedent.length &&
    antecedent.every(({ tag }) => tag !== 'possessive');
  if (!owner || !isShort) return null;
  const text = owner.text + (isPlural(owner.text) ? '’' : '’s');
  const possessive: Token = { ...owner, text, tag: 'possessive' };
  return { subject: [...antecedent.slice(0, -1), possessive, ...subject.slice(1)], origin };
}

/** Returns the subject of `clause` with its antecedent filled in, and the clause that holds that. */
export function findAntecedent(clause: Clause, names: readonly Name[]): Antecedent | null {
  const { previous, subject } = clause;
  const [first] = subject;
  if (!first) return null;
  if (
    isWord(first, 'this', 'these') &&
    subject.length > 2 &&
    subject.slice(1).every(({ tag }) => tag === 'proper')
  ) {
    return { subject: [toArticle(first), ...subject.slice(1)], origin: clause };
  }
  if (!previous) return null;
  if (isWord(first, 'this', 'the')) {
    return subject.length <= 3 && repeatsName(clause, previous, names)
      ? { subject: previous.subject, origin: previous }
      : null;
  }
  const isPossessive = isWord(first, 'its', 'their', 'his', 'her') && subject.length > 1;
  if (!isPossessive && !(subject.length === 1 && isWord(first, 'it', 'they', 'he', 'she')))
    return null;
  const isPersonal = isWord(first, 'he', 'she', 'his', 'her');
  const origin = refersToSubject(clause, previous, names)
    ? previous
    : isPersonal
      ? findOnlyPerson(clause, names)
      : null;
  if (!origin) return null;
  // "Most Romans … They …" goes on about the Romans, not about most of them.
  const antecedent =
    isWord(origin.subject[0], 'most') && origin.subject.at(-1)?.tag === 'proper'
      ? [toArticle(first), ...origin.subject.slice(1)]
      : origin.subject;
  return replacePronoun(subject, antecedent, origin);
}

/** Resolves a pronoun that opens the text under a heading: "Mars", then "It has two moons". */
export function findHeadingAntecedent(clause: Clause): Antecedent | null {
  const { subject, sentence, previous } = clause;
  const { headings, pageNumber, blockIndex, followsHeading } = sentence.passage;
  const heading = headings.at(-1) ?? '';
  const opensSection = followsHeading && sentence.source.start <= 2;
  if (previous || !opensSection || !isWord(subject[0], 'it', 'its', 'they', 'their')) return null;
  const tokens = tagWords(heading, { isFragment: true });
  const isBareName = tokens.every(({ tag }) => tag === 'proper');
  const agrees = (isPlural(heading) && !isBareName) === isWord(subject[0], 'they', 'their');
  if (!agrees || isPlaceholder(clause) || findNounPhraseEnd(tokens, 0) < tokens.length) return null;
  const source = { pageNumber, blockIndex: blockIndex - 1, start: 0, end: heading.length };
  return replacePronoun(subject, tokens, { source });
}
