import { getContentStems } from '../language/contentWords';
import { findNounPhraseEnd } from '../language/phrases';
import { isNoun, isWord, joinTokens, type Token } from '../language/tokens';
import { getQuestionCategory } from '../questions/questionWords';
import { bucket, flag } from '../ranking/features';
import { findKeyTerm, type Knowledge } from '../terms/keyTerms';
import { getLexiconEntries } from '../terms/lexiconMatches';
import { findName, findNameEnd } from '../terms/names';
import { getSpelling, writeGlossSentence } from './lexiconDistractors';
import type { Target, TargetContext } from './targets';
import { findTermOptions } from './termDistractors';
import {
  findModifierTarget,
  findNameTarget,
  findNounTarget,
  findVerbTarget,
} from './thesaurusTargets';

const MAX_TERM_LENGTH = 3;

function isKnownTerm(term: string, knowledge: Knowledge): boolean {
  return (
    getLexiconEntries(term).length > 0 ||
    findKeyTerm(term, knowledge) !== undefined ||
    findName(term, knowledge.text.names) !== undefined ||
    knowledge.siblingGroups.some((group) => group.includes(term))
  );
}

/** Returns the target for `words` with alternatives from the lexicon or from the material itself. */
function findTermTarget(
  words: Token[],
  wordClass: Target['wordClass'],
  { passage, tokens }: TargetContext,
  knowledge: Knowledge,
): Target[] {
  const term = joinTokens(words).replace(/^the /, '');
  const claim = joinTokens(tokens.filter((token) => !words.includes(token)));
  const options = findTermOptions({ term, claim, passage }, knowledge);
  if (!options || options.isLoose) return [];
  const { match, name, distractors } = options;
  const source = distractors[0]?.set ? 'lexicon' : 'material';
  return [
    {
      words,
      wordClass,
      alternatives: distractors,
      category: getQuestionCategory(options),
      gloss: match && writeGlossSentence(match, getSpelling(match.member, knowledge.text)),
      isTerm: wordClass === 'noun',
      set: match?.set,
      features: [
        `source:${source}:${wordClass}`,
        `name_kind:${name?.kind ?? ''}`,
        bucket('gloss_overlap', match?.glossOverlapCount ?? 0, [1, 2, 3]),
        bucket('match_score', match?.score ?? 0, [1, 4, 6]),
        bucket(`claim_words:${source}`, getContentStems(claim).size, [3, 5, 8]),
        ...flag('key_term', findKeyTerm(term, knowledge) !== undefined),
        ...flag('classification', match?.set.isClassification),
      ],
    },
  ];
}

function findNameTargets(
  tokens: readonly Token[],
  start: number,
  context: TargetContext,
  knowledge: Knowledge,
): Target[] {
  const end = findNameEnd(tokens, start);
  const isInsideName = tokens.some(
    (_, index) => index < start && findNameEnd(tokens, index) > start,
  );
  const nameStart = isWord(tokens[start - 1], 'the') ? start - 1 : start;
  const isModified = findNounPhraseEnd(tokens, nameStart - 1) >= end && nameStart > 0;
  if (isInsideName || findNounPhraseEnd(tokens, start) > end) return [];
  const words = tokens.slice(nameStart, end);
  if (isModified && tokens[nameStart - 1]?.tag !== 'verb') return [];
  return [
    ...findTermTarget(words, 'name', context, knowledge),
    ...findNameTarget(words, context, knowledge.text),
  ];
}

function findNounTargets(
  tokens: readonly Token[],
  headIndex: number,
  context: TargetContext,
  knowledge: Knowledge,
): Target[] {
  const start =
    tokens.findLastIndex(
      ({ tag }, index) => index < headIndex && tag !== 'noun' && tag !== 'adjective',
    ) + 1;
  const words = tokens.slice(Math.max(start, headIndex + 1 - MAX_TERM_LENGTH), headIndex + 1);
  const term = words
    .map((_, index) => words.slice(index))
    .find(
      (ending, index) =>
        words[index - 1]?.tag !== 'noun' && isKnownTerm(joinTokens(ending), knowledge),
    );
  // An everyday noun that a name or an "of" phrase pins down has no plausible alternative.
  const isPinned = tokens[start - 1]?.tag === 'proper' || isWord(tokens[headIndex + 1], 'of');
  return [
    ...(term ? findTermTarget(term, 'noun', context, knowledge) : []),
    ...(isPinned ? [] : findNounTarget(words, context, knowledge.text)),
  ];
}

function findAdjectiveTargets(word: Token, context: TargetContext, knowledge: Knowledge): Target[] {
  const isTerm = getLexiconEntries(word.text).some(({ set }) => set.termType === 'adjective');
  return [
    ...(isTerm ? findTermTarget([word], 'adjective', context, knowledge) : []),
    ...findModifierTarget(word, context, knowledge.text),
  ];
}

/** Returns every word or term of `tokens` that has wrong options, once for each source of them. */
export function findTargets(
  tokens: readonly Token[],
  context: TargetContext,
  knowledge: Knowledge,
): Target[] {
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    if (token.tag === 'proper' && next?.tag === 'noun' && tokens[index - 1]?.tag !== 'proper')
      return findModifierTarget(token, context, knowledge.text);
    if (token.tag === 'proper') return findNameTargets(tokens, index, context, knowledge);
    if (token.tag === 'noun')
      return isNoun(next) ? [] : findNounTargets(tokens, index, context, knowledge);
    if (token.tag === 'adjective') return findAdjectiveTargets(token, context, knowledge);
    if (token.tag === 'adverb') return findModifierTarget(token, context, knowledge.text);
    if (token.tag !== 'verb' || next?.tag === 'infinitive' || next?.tag === 'verb') return [];
    const modifiesNoun = !token.isFinite && tokens[index - 1]?.tag === 'determiner';
    if (modifiesNoun) return [];
    const isTransitive =
      token.verbForm === 'participle' || findNounPhraseEnd(tokens, index + 1) > index + 1;
    return findVerbTarget(token, isTransitive, context, knowledge.text);
  });
}
