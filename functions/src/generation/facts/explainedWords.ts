import { joinSpans } from '../analysis/clauses';
import { isBold, type Sentence } from '../analysis/sentences';
import type { StudyText } from '../analysis/studyText';
import type { WordClass } from '../blocks/labels';
import { capitalize } from '../language/inflection';
import { removeAsides } from '../language/parseClauses';
import { isSelfContained } from '../language/selfContainment';
import {
  findTokenIndex,
  isWord,
  joinTokens,
  type Token,
  trimPunctuation,
} from '../language/tokens';
import { toFlagFeatures } from '../ranking/features';
import { getLexiconEntries } from '../terms/lexiconMatches';
import type { Naming } from './types';

const MAX_TERM_LENGTH = 2;

function readWords({ tokens }: Sentence): Token[] {
  return trimPunctuation(removeAsides(tokens));
}

/** Returns the bold or lexicon term that ends `tokens`, or [] if they end with none. */
function readFinalTerm(tokens: readonly Token[], sentence: Sentence): Token[] {
  const endings = [tokens.slice(-MAX_TERM_LENGTH), tokens.slice(-1)];
  const isTerm = (words: Token[]): boolean =>
    words.every(({ tag }) => tag === 'noun' || tag === 'adjective') &&
    (isBold(words, sentence) || getLexiconEntries(joinTokens(words)).length > 0);
  return endings.find(isTerm) ?? [];
}

function getWordClass(term: readonly Token[]): WordClass {
  return term.at(-1)?.tag === 'adjective' ? 'adjective' : 'noun';
}

/** Finds "Translucent means that some light passes through". */
function findLeadingTerm(sentence: Sentence): Naming[] {
  const { passage, source } = sentence;
  const tokens = readWords(sentence);
  const index = findTokenIndex(tokens, (token) => isWord(token, 'means'));
  const term = readFinalTerm(tokens.slice(0, index), sentence);
  const meaning = tokens.slice(index + 2);
  const isExplained = term.length === index && isWord(tokens[index + 1], 'that');
  if (!isExplained || term.length === 0 || !isSelfContained(meaning)) return [];
  return [
    {
      term: joinTokens(term),
      wordClass: getWordClass(term),
      description: `“${capitalize(joinTokens(meaning))}.”`,
      request: 'Which term means this?',
      genus: null,
      passage,
      source,
      statement: `${capitalize(joinTokens(tokens))}.`,
      features: ['naming:means_that'],
    },
  ];
}

/** Finds "Owls are nocturnal, which means …" and "Owls are nocturnal. This means …". */
function findTrailingTerm(sentence: Sentence, previous: Sentence | undefined): Naming[] {
  const tokens = readWords(sentence);
  const index = tokens.findIndex(
    (token, tokenIndex) =>
      (tokenIndex === 0 ? isWord(token, 'this', 'that') : isWord(token, 'which')) &&
      isWord(tokens[tokenIndex + 1], 'means'),
  );
  const origin = index === 0 ? previous : sentence;
  if (index < 0 || !origin?.isStatement || origin.passage !== sentence.passage) return [];
  const opening = index === 0 ? readWords(origin) : trimPunctuation(tokens.slice(0, index));
  const term = readFinalTerm(opening, origin);
  const before = opening.slice(0, opening.length - term.length);
  const meaning = tokens.slice(index + 2);
  const source = joinSpans(origin.source, sentence.source);
  const isAttribute = before.at(-1)?.lemma === 'be' || isWord(before.at(-1), 'called', 'a');
  if (term.length === 0 || !source || !isAttribute) return [];
  if (!isSelfContained([...opening, ...meaning])) return [];
  const explanation = `This means ${joinTokens(meaning)}.`;
  return [
    {
      term: joinTokens(term),
      wordClass: getWordClass(term),
      description: `${capitalize(joinTokens(before))} ____. ${explanation}`,
      request: 'What goes in the gap?',
      genus: null,
      passage: sentence.passage,
      source,
      statement: `${capitalize(joinTokens(opening))}. ${explanation}`,
      features: ['naming:which_means', ...toFlagFeatures('naming_unmarked', !isBold(term, origin))],
    },
  ];
}

/** Returns the terms that the material explains with "means" and a whole clause. */
export function findExplainedWords({ sentences }: StudyText): Naming[] {
  return sentences.flatMap((sentence, index) =>
    sentence.isStatement && sentence.text.includes(' means ')
      ? [...findLeadingTerm(sentence), ...findTrailingTerm(sentence, sentences[index - 1])]
      : [],
  );
}
