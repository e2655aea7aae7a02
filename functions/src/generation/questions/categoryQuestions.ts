import { findTermOptions, listOptionSourceFeatures } from '../distractors/termDistractors';
import { type Category, joinList } from '../facts/categories';
import type { Sequence } from '../facts/sequences';
import { getTermKey } from '../language/contentWords';
import { isPlural } from '../language/inflection';
import { getSeededIndex } from '../language/seededRandom';
import { type Knowledge } from '../terms/keyTerms';
import { isKindOf } from '../terms/semanticClass';
import type { Draft } from './draft';
import { getQuestionWords } from './questionWords';

/** Returns questions that give a category's members and ask for the category. */
export function writeCategoryDrafts(
  categories: readonly Category[],
  knowledge: Knowledge,
): Draft[] {
  return categories.flatMap((category) => {
    const { name, members, passage } = category;
    const list = joinList(members);
    const options = findTermOptions({ term: name, claim: list, passage }, knowledge);
    if (!options || options.isLoose || (options.match && !options.match.set.isClassification))
      return [];
    const distractors = options.distractors
      .filter(({ set }) => set === options.match?.set)
      .filter(
        ({ text }) => !members.some((member) => isKindOf(member.replace(/^(an?|the) /, ''), text)),
      );
    const verb = members.length > 1 || isPlural(list) ? 'are examples' : 'is an example';
    return {
      fact: category,
      stem: `${list} ${verb} of ${getQuestionWords({ ...options, name: undefined }, false, '').replace(/^who$|^which of these$/, 'what')}?`,
      answer: options.answer,
      distractors,
      factKey: `examples:${getTermKey(name)}`,
      form: 'category',
      features: listOptionSourceFeatures(options),
      set: options.match?.set,
    };
  });
}

/** Returns questions that ask for the first step of a sequence and for the step after another. */
export function writeSequenceDrafts(sequences: readonly Sequence[]): Draft[] {
  return sequences.flatMap((sequence) => {
    const { name, steps, topicLabel } = sequence;
    const opening = topicLabel ? 'which step' : `In ${name}, what`;
    const givenIndex = getSeededIndex(name, steps.length - 1);
    const createDraft = (stem: string, answerIndex: number, excludedIndex: number): Draft => ({
      fact: sequence,
      stem,
      answer: steps[answerIndex] ?? '',
      distractors: steps
        .filter((_, index) => index !== answerIndex && index !== excludedIndex)
        .map((text) => ({ text })),
      memoryAid: `So “${steps[answerIndex]}” is step ${answerIndex + 1} of ${steps.length}.`,
      factKey: `sequence:${name}:${answerIndex}`,
      form: 'sequence',
    });
    const next = createDraft(
      `${opening} comes straight after “${steps[givenIndex]}”?`,
      givenIndex + 1,
      givenIndex,
    );
    return /cycle/i.test(name) && steps.length > 3
      ? [next]
      : [createDraft(`${opening} comes first?`, 0, 0), next];
  });
}
