import { isTechnicalTerm } from './lexiconMatches';
import { getSemanticClass } from './semanticClass';
import { findName } from './names';
import { countMentions } from '../analysis/mentions';
import { isBold, type Sentence } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import type { Passage } from '../blocks/classifyBlocks';
import type { WordClass } from '../blocks/labels';
import { getGenus } from '../facts/meanings';
import type { Definition, Naming, Statement } from '../facts/types';
import { getTermKey } from '../language/contentWords';
import { isPlural, toSingular } from '../language/inflection';
import { findNounPhraseEnd, removeArticle } from '../language/phrases';
import { isNoun, joinTokens, type Token } from '../language/tokens';
import { getSenses } from '../language/wordNet';

/** A term that the material defines, names or prints in bold. */
export interface KeyTerm {
  text: string;
  wordClass: WordClass;
  /** The noun that the material classes the term under: "enzyme" for pepsin. */
  genus: string | null;
  /** The material's own sentence about the term, if it has one. */
  statement?: string;
  isCountable: boolean;
  passage: Passage;
}

/** What question writers know of the material. */
export interface Knowledge {
  text: StudyText;
  definitions: Definition[];
  keyTerms: KeyTerm[];
  /** A short statement about each subject, by its term key. */
  statementsBySubject: ReadonlyMap<string, string>;
}

const MAX_BOLD_TERM_LENGTH = 3;
const MAX_CONTRAST_LENGTH = 150;
const CONCRETE_CLASS = /^(body_part|substance|organism|person|artefact)$/;

/** Returns the runs of words in `sentence` that are bold and form a noun phrase. */
function findBoldPhrases(sentence: Sentence): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of sentence.tokens) {
    if (token.tag !== 'punctuation' && isBold([token], sentence)) runs.at(-1)?.push(token);
    else runs.push([]);
  }
  return runs.filter(
    (run) =>
      run.length <= MAX_BOLD_TERM_LENGTH &&
      isNoun(run.at(-1)) &&
      run[0]?.tag !== 'determiner' &&
      findNounPhraseEnd(run, 0) === run.length,
  );
}

function findBoldTerms(text: StudyText): KeyTerm[] {
  return text.sentences
    .filter(({ tokens }) => tokens.some(({ isFinite }) => isFinite))
    .flatMap((sentence) =>
      findBoldPhrases(sentence)
        .map(joinTokens)
        .filter(
          (phrase) =>
            countMentions(phrase, text) > 1 || (!phrase.includes(' ') && isTechnicalTerm(phrase)),
        )
        .map((phrase): KeyTerm => ({
          text: phrase,
          wordClass: 'noun',
          genus: null,
          isCountable: isPlural(phrase),
          passage: sentence.passage,
        })),
    );
}

/** Returns the rare nouns of a concrete kind that the material makes a subject and mentions again. */
function findTechnicalSubjects(text: StudyText, statements: readonly Statement[]): KeyTerm[] {
  return statements.flatMap(({ clause, passage }) => {
    const words = removeArticle(clause.subject);
    const term = joinTokens(words);
    const isListed = getSenses(toSingular(term), 'noun').length > 0;
    const isTerm =
      words.every(({ tag }) => tag === 'noun' || tag === 'adjective') &&
      isListed &&
      isTechnicalTerm(term) &&
      CONCRETE_CLASS.test(getSemanticClass(term) ?? '');
    return isTerm && countMentions(term, text) > 1
      ? [
          {
            text: term,
            wordClass: 'noun' as const,
            genus: null,
            isCountable: isPlural(term),
            passage,
          },
        ]
      : [];
  });
}

function collectKeyTerms(
  text: StudyText,
  definitions: readonly Definition[],
  namings: readonly Naming[],
  statements: readonly Statement[],
): KeyTerm[] {
  const defined = definitions.map(
    ({ term, wordClass, meaning, statement, passage, article, form }) => ({
      text: term,
      wordClass,
      genus: form === 'noun_phrase' ? (getGenus(meaning)?.lemma ?? null) : null,
      statement,
      isCountable: isPlural(term) || /^an?$/.test(article ?? meaning[0]?.lower ?? ''),
      passage,
    }),
  );
  const named = namings.map(({ term, genus, statement, passage }): KeyTerm => {
    return {
      text: term,
      wordClass: 'noun',
      genus,
      statement,
      isCountable: isPlural(term),
      passage,
    };
  });
  const terms = [
    ...defined,
    ...named,
    ...findBoldTerms(text),
    ...findTechnicalSubjects(text, statements),
  ];
  const keys = terms.map((term) => getTermKey(term.text));
  return terms
    .filter((term, index) => keys.indexOf(getTermKey(term.text)) === index)
    .sort((first, second) => first.passage.pageNumber - second.passage.pageNumber);
}

export function findKeyTerm(term: string, { keyTerms }: Knowledge): KeyTerm | undefined {
  const key = getTermKey(term);
  return keyTerms.find(({ text }) => getTermKey(text) === key);
}

export function collectKnowledge(
  text: StudyText,
  definitions: Definition[],
  namings: readonly Naming[],
  statements: readonly Statement[],
): Knowledge {
  const entries = statements
    .filter(
      ({ statement, clause }) =>
        statement.length <= MAX_CONTRAST_LENGTH && clause.complement.length >= 3,
    )
    .map(({ clause, statement }) => {
      const subject = joinTokens(clause.subject);
      return [getTermKey(findName(subject, text.names)?.text ?? subject), statement] as const;
    });
  return {
    text,
    definitions,
    keyTerms: collectKeyTerms(text, definitions, namings, statements),
    statementsBySubject: new Map(entries.reverse()),
  };
}
