import { getQuestionWords, isPersonal } from './questionWords';
import {
  findRivalMembers,
  writeGlossSentence,
  writeWithArticle,
} from '../distractors/lexiconDistractors';
import { findTermOptions, type TermOptions } from '../distractors/termDistractors';
import { type Knowledge } from '../terms/keyTerms';
import type { Distractor } from '../distractors/types';
import { getGenus } from '../facts/meanings';
import type { Definition } from '../facts/types';
import { getContentStems, getOverlap, getTermKey } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import { getSeededFraction } from '../language/seededRandom';
import { joinTokens } from '../language/tokens';
import { areSynonyms } from '../language/wordNet';
import { getSemanticClass, isKindOf } from '../terms/semanticClass';
import type { Draft } from './draft';

const LAST_PRIMARY_YEAR = 6;
const MAX_MEANING_OPTION_LENGTH = 110;
const MEANING_QUESTION_SHARE = 0.3;

function getBeVerb({ term, isPast, meaning }: Definition): string {
  const isName = /^\p{Lu}/u.test(term);
  if (isPlural(isName ? (getGenus(meaning)?.text ?? term) : term)) return isPast ? 'were' : 'are';
  return isPast ? 'was' : 'is';
}

function writeTermStem(
  definition: Definition,
  options: TermOptions,
  schoolYear: number | null,
): string {
  const { term, form, evidence } = definition;
  const meaning = joinTokens(definition.meaning);
  const isPrimary = (schoolYear ?? LAST_PRIMARY_YEAR) <= LAST_PRIMARY_YEAR;
  const isSingleWord = [term, ...options.distractors.map(({ text }) => text)].every(
    (option) => !option.includes(' '),
  );
  const wordStem = `Which ${isPrimary && isSingleWord ? 'word' : 'term'} means “${meaning}”?`;
  if (form === 'condition') return `What is it called ${meaning}?`;
  if (form === 'predicate')
    return `${getQuestionWords(options, isPlural(term), meaning)} ${meaning}?`;
  if (form === 'gloss') return wordStem;
  if (isPersonal(options)) return `Who ${getBeVerb(definition)} ${meaning}?`;
  if (evidence === 'description' || /^\p{Lu}\p{Ll}/u.test(term))
    return `Which of these ${getBeVerb(definition)} ${meaning}?`;
  if (getSeededFraction(`wording:${term}`) < 0.35) return wordStem;
  return isPrimary ? `What do we call ${meaning}?` : `What is the name for ${meaning}?`;
}

function writeMeaningStem(definition: Definition, options: TermOptions | null): string {
  const { term, article, form, wordClass } = definition;
  const listed =
    options?.match && !isPlural(term) && !options.match.suffix
      ? writeWithArticle(options.match, term)
      : null;
  const subject = article === null ? listed : `${article} ${term}`.trim();
  if (form === 'predicate') {
    return subject
      ? `What ${isPlural(term) ? 'do' : 'does'} ${subject} do?`
      : `Which of these describes “${term}”?`;
  }
  if (options && isPersonal(options)) return `Who ${getBeVerb(definition)} ${term}?`;
  const canAskDirectly = subject && wordClass === 'noun' && form === 'noun_phrase';
  return canAskDirectly ? `What ${getBeVerb(definition)} ${subject}?` : `What does “${term}” mean?`;
}

function findOtherMeanings(
  definition: Definition,
  options: TermOptions | null,
  { definitions, text }: Knowledge,
): Distractor[] {
  const meaning = joinTokens(definition.meaning);
  const getKind = (other: Definition): string | null =>
    getSemanticClass(getGenus(other.meaning)?.lemma ?? '');
  const rivalKeys =
    options?.similarity === 'same_kind'
      ? options.distractors.map((rival) => getTermKey(rival.text))
      : [];
  const getRank = (other: Definition): number =>
    Number(rivalKeys.includes(getTermKey(other.term))) * 2 +
    Number(getKind(other) === getKind(definition));
  const getOrder = (other: Definition): number =>
    Math.abs(joinTokens(other.meaning).length - meaning.length) / MAX_MEANING_OPTION_LENGTH +
    getSeededFraction(definition.term + other.term) / 4 -
    getRank(other);
  const stated = definitions
    .filter(
      ({ form, wordClass, term }) =>
        form === definition.form &&
        wordClass === definition.wordClass &&
        isPlural(term) === isPlural(definition.term),
    )
    .filter(
      ({ term }) =>
        getTermKey(term) !== getTermKey(definition.term) && !areSynonyms(term, definition.term),
    )
    .filter(
      ({ term }) =>
        !isKindOf(definition.term, term) &&
        !isKindOf(term, definition.term) &&
        !getTermKey(meaning).includes(getTermKey(term)),
    )
    .filter(
      (other) =>
        getOverlap(getContentStems(joinTokens(other.meaning)), getContentStems(definition.term)) <
        1,
    )
    .filter((other) => !options?.match || getRank(other) >= 2)
    .sort((first, second) => getOrder(first) - getOrder(second));
  const match =
    definition.form === 'noun_phrase' && !isPlural(definition.term) ? options?.match : undefined;
  const listed = match
    ? findRivalMembers(match, meaning, text)
        .filter(({ term }) => !stated.some((other) => getTermKey(other.term) === getTermKey(term)))
        .map((member) => ({
          text: member.gloss,
          contrast: writeGlossSentence({ set: match.set, member }),
        }))
    : [];
  return [
    ...stated.map((other) => ({ text: joinTokens(other.meaning), contrast: other.statement })),
    ...listed,
  ].filter(
    (other) =>
      other.text.length <= MAX_MEANING_OPTION_LENGTH && other.text.length * 2 > meaning.length,
  );
}

/** Returns, for each definition, a question that asks for the term and one that asks for the meaning. */
export function writeDefinitionDrafts(knowledge: Knowledge): Draft[] {
  return knowledge.definitions.flatMap((definition) => {
    const { term, passage, evidence } = definition;
    const meaning = joinTokens(definition.meaning);
    const options = findTermOptions({ term, claim: meaning, passage }, knowledge);
    const shared = {
      fact: definition,
      factKey: `definition:${getTermKey(term)}`,
      set: options?.match?.set,
    };
    const confidence = evidence === 'naming' ? 0.92 : 0.8;
    const drafts: Draft[] = [];
    if (options && (evidence === 'naming' || options.similarity === 'same_kind')) {
      drafts.push({
        ...shared,
        ...options,
        stem: writeTermStem(definition, options, knowledge.text.schoolYear),
        form: /^(the )?\p{Lu}\p{Ll}/u.test(term) ? 'name_from_identity' : 'term_from_meaning',
        confidence:
          confidence -
          (options.similarity === 'same_word_class'
            ? 0.22
            : options.match || options.name
              ? 0
              : 0.06),
      });
    }
    const otherMeanings = findOtherMeanings(definition, options, knowledge);
    if (meaning.length <= MAX_MEANING_OPTION_LENGTH && otherMeanings.length >= 2) {
      const isPreferred = getSeededFraction(`direction:${term}`) < MEANING_QUESTION_SHARE;
      drafts.push({
        ...shared,
        stem: writeMeaningStem(definition, options),
        answer: meaning,
        distractors: otherMeanings,
        form: /^\p{Lu}\p{Ll}/u.test(term) ? 'identity_from_name' : 'meaning_from_term',
        confidence: confidence + (isPreferred && evidence === 'naming' ? 0.01 : -0.08),
      });
    }
    return drafts;
  });
}
