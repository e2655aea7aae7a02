import { type Clause, writeStatement } from '../analysis/clauses';
import { readFinalPhrase } from '../analysis/derivedClauses';
import type { StudyText } from '../analysis/studyText';
import { capitalize, isPlural } from '../language/inflection';
import { getMainVerb, isCopular, removeAsides } from '../language/parseClauses';
import { readList, removeArticle } from '../language/phrases';
import { isSelfContained } from '../language/selfContainment';
import { isNoun, isWord, joinTokens, type Token, trimPunctuation } from '../language/tokens';
import { isNegated } from './statements';
import type { Fact } from './types';

/** A class of things with the members that the material lists. */
export interface Category extends Fact {
  name: string;
  members: string[];
}

const MAX_MEMBER_LENGTH = 4;
const EXAMPLE_WORDS = ['example', 'type', 'kind', 'form'];

export function joinList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

function createCategory(
  nameTokens: readonly Token[],
  items: Token[][],
  origin: Pick<Fact, 'passage' | 'source'>,
): Category[] {
  const words = nameTokens.filter(
    (token) => token.tag !== 'determiner' && !isWord(token, 'other', 'common', 'different'),
  );
  const isMember = (item: Token[]): boolean =>
    item.length <= MAX_MEMBER_LENGTH && isNoun(item.at(-1)) && isSelfContained(item);
  if (!isNoun(words.at(-1)) || items.length === 0 || !items.every(isMember)) return [];
  const name = joinTokens(words);
  const members = items.map(joinTokens);
  const verb = members.length > 1 || isPlural(members[0] ?? '') ? 'are examples' : 'is an example';
  return [
    { ...origin, name, members, statement: `${capitalize(joinList(members))} ${verb} of ${name}.` },
  ];
}

/** Finds "metals such as iron and copper". */
function findInlineExamples(
  tokens: readonly Token[],
  origin: Pick<Fact, 'passage' | 'source'>,
): Category[] {
  return tokens.flatMap((token, index) => {
    if (!isWord(token, 'such') || !isWord(tokens[index + 1], 'as')) return [];
    const before = trimPunctuation(tokens.slice(0, index));
    const name = readFinalPhrase(before);
    const isAttachmentClear =
      before[before.length - name.length - 1]?.tag !== 'preposition' ||
      !isNoun(before[before.length - name.length - 2]);
    return isAttachmentClear && isPlural(joinTokens(name))
      ? createCategory(name, readList(tokens, index + 2).items, origin)
      : [];
  });
}

/** Returns the words after "examples of" or "a type of" when `tokens` start that way. */
function readExampleOf(tokens: readonly Token[]): Token[] | null {
  const index = tokens.findIndex(
    ({ lemma }, tokenIndex) =>
      EXAMPLE_WORDS.includes(lemma) && isWord(tokens[tokenIndex + 1], 'of'),
  );
  return index >= 0 && index <= 2 ? tokens.slice(index + 2) : null;
}

/** Finds "Iron and copper are examples of metals" and "Examples of metals include iron and copper". */
function findStatedExamples(clause: Clause): Category[] {
  const { subject, complement, sentence, source } = clause;
  const origin = { passage: sentence.passage, source };
  const readAll = (tokens: Token[]): Token[][] =>
    readList(tokens, 0).end === tokens.length ? readList(tokens, 0).items : [];
  const isSimple = (tokens: Token[] | null): tokens is Token[] =>
    tokens !== null && readFinalPhrase(tokens).length === tokens.length;
  const subjectClass = readExampleOf(subject);
  const includes = getMainVerb(clause)?.lemma === 'include';
  if (isNegated([...clause.verbGroup, ...complement])) return [];
  if (isSimple(subjectClass) && (includes || isCopular(clause)))
    return createCategory(subjectClass, readAll(complement), origin);
  const complementClass =
    readExampleOf(complement) ??
    (readAll(subject).length > 1
      ? complement.filter((token) => !isWord(token, 'all', 'both'))
      : null);
  if (!isCopular(clause) || !isSimple(complementClass)) return [];
  return createCategory(removeArticle(complementClass), readAll(subject), origin).map(
    (category) => ({ ...category, statement: writeStatement(clause) }),
  );
}

/** Returns the categories for which the material gives examples. */
export function findCategories({ sentences, clauses }: StudyText): Category[] {
  const inline = sentences
    .filter(({ isStatement }) => isStatement)
    .flatMap(({ tokens, passage, source }) =>
      findInlineExamples(removeAsides(tokens), { passage, source }),
    );
  return [...inline, ...clauses.flatMap(findStatedExamples)];
}
