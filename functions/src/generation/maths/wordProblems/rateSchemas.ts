import { toPlural } from '../../language/inflection';
import { isFunctionWord } from '../../language/wordReadings';
import { findUnit } from '../measures/units';
import {
  asksForNounOf,
  asksOnlyAbout,
  countsSameNoun,
  getResultKind,
  getText,
  hasRateWord,
  isPortion,
  listLemmas,
} from './storyChecks';
import { getLemma } from './storyWords';
import type { Quantity, Schema, Story } from './types';

/** Wording that adds a step to a multiplication or a division. */
const FURTHER_STEP =
  /\b(?:more|fewer|less|than|left|remain\w*|still|rest|some|another|other|keeps?|kept|change|now|first|plus)\b/;
const EQUAL_SHARES = /\b(?:equal|equally|evenly|same (?:number|amount))\b/;
const CAPACITY_VERB = /^(?:cost|hold|contain|have|weigh|seat|take|need|use)$/;

function countRateWords(words: readonly string[]): number {
  return words.filter((word) => /^(?:each|every|per)$/.test(word)).length;
}

function toNoun(word: string): string {
  return findUnit(word)?.name ?? getLemma(word);
}

/** Returns the nouns that `rate` may be an amount for one of, as "box" in "6 eggs in each box". */
function listGroupNouns(rate: Quantity, other: Quantity): string[] {
  const [before, after] = [rate.before.join(' '), rate.after.join(' ')];
  const phrase =
    /\b(?:each|every|per)(?: of (?:the|his|her|their))? (\w+(?: \w+)?)/.exec(
      `${after} . ${before}`,
    ) ??
    /^(?:(?:in|on|for) (?:an?|one)|an?) (\w+(?: \w+)?)$/.exec(after) ??
    /\b(\w+s) of$/.exec(before) ??
    (CAPACITY_VERB.test(rate.clause.verb)
      ? /^(?:an?|one) (\w+(?: \w+)?) (?:of|can|\w+$)/.exec(before)
      : null);
  const nouns = phrase?.[1]?.split(' ') ?? [];
  const end = nouns.findIndex(isFunctionWord);
  const groupNouns = nouns.slice(0, end < 0 ? undefined : end).map(toNoun);
  // "4 boxes of 6 eggs" and "3 pens at £2 each" leave the group to the previous quantity.
  const isImplied =
    (rate.clause === other.clause && before === 'of') ||
    /\beach$|^each$|\beach (?:of them|gets?|has|have|holds?|costs?)\b/.test(after) ||
    /\beach(?: of (?:them|which))?(?: (?:gets?|has|have|holds?|costs?|with|contain\w*))?$/.test(
      before,
    );
  return isImplied ? [...groupNouns, other.noun] : groupNouns;
}

function isSingleStep({ quantities, question, remarks }: Story): boolean {
  const text = [...quantities.map(getText), question.text].join(' ');
  return (
    quantities.length === 2 &&
    remarks.length === 0 &&
    !/\band\b/.test(question.text) &&
    !quantities.some(isPortion) &&
    !FURTHER_STEP.test(text)
  );
}

/** An amount for one group is given with the number of groups, or with the amount for all. */
export const solveRate: Schema = (story) => {
  const [a, b] = story.quantities;
  if (!a || !b || !isSingleStep(story) || hasRateWord(story.question.text)) return null;
  const words = [...new Set([a.clause, b.clause])].flatMap((clause) => clause.words);
  const rateWordCount = countRateWords(words);
  if (rateWordCount > 1) return null;
  const solutions = (
    [
      [a, b],
      [b, a],
    ] as const
  ).flatMap(([rate, other]) => {
    if (countRateWords([...rate.before, ...rate.after]) < rateWordCount) return [];
    const groupNouns = listGroupNouns(rate, other);
    if (
      other.noun !== '' &&
      other.noun !== rate.noun &&
      groupNouns.includes(other.noun) &&
      asksForNounOf(story, rate)
    ) {
      const formula = `${other.digits} × ${rate.digits}`;
      return {
        rule: `Multiply the number of ${toPlural(other.noun)} by the amount for one`,
        formula,
        mistakes: [
          `${other.digits} + ${rate.digits}`,
          `(${other.digits} − 1) × ${rate.digits}`,
          `(${other.digits} + 1) × ${rate.digits}`,
        ],
        ...getResultKind(rate),
      };
    }
    const { noun } = story.question;
    if (
      !countsSameNoun(other, rate) ||
      noun === '' ||
      noun === other.noun ||
      !groupNouns.includes(noun)
    )
      return [];
    return {
      rule: 'Divide the whole amount by the amount for one',
      formula: `${other.digits} ÷ ${rate.digits}`,
      mistakes: [`${other.digits} − ${rate.digits}`, rate.digits],
      unit: null,
      isCount: true,
    };
  });
  return solutions.length === 1 ? (solutions[0] ?? null) : null;
};

/** An amount is shared equally, and the question asks for one share. */
export const solveSharing: Schema = (story) => {
  const { quantities, question } = story;
  const statements = quantities
    .filter(({ clause }) => !clause.isQuestion)
    .map(getText)
    .join(' ');
  const whole = quantities.find((quantity) => asksForNounOf(story, quantity));
  const groups = quantities.find((quantity) => quantity !== whole);
  if (
    !whole ||
    !groups ||
    !isSingleStep(story) ||
    groups.noun === '' ||
    groups.noun === whole.noun ||
    groups.unit !== null
  )
    return null;
  const [, recipient] = /\beach (\w+)|\beach$/.exec(question.text) ?? [null, null];
  const isPerGroup =
    recipient === undefined ||
    (recipient !== null && /^(?:get|receive|have|pay|of|person|child)$/.test(recipient)) ||
    toNoun(recipient ?? '') === groups.noun;
  const isDivided =
    /\b(?:between|among|amongst|into|in|to|by|on|onto)(?: (?:the|his|her|their))?$/.test(
      groups.before.join(' '),
    ) ||
    (groups.before.length === 0 && /^share/.test(whole.before[0] ?? ''));
  if (
    !isPerGroup ||
    !isDivided ||
    !EQUAL_SHARES.test(statements + question.text) ||
    hasRateWord(statements)
  )
    return null;
  return {
    rule: 'Divide the whole amount by the number of equal shares',
    formula: `${whole.digits} ÷ ${groups.digits}`,
    mistakes: [`${whole.digits} − ${groups.digits}`, groups.digits],
    ...getResultKind(whole),
  };
};

/** The amount for several things is given, and the question asks for another number of them. */
export const solveProportion: Schema = (story) => {
  const { quantities, question, remarks } = story;
  const [a, b, target, other] = quantities;
  if (
    !a ||
    !b ||
    other ||
    a.clause !== b.clause ||
    a.clause.isQuestion ||
    remarks.length > 0 ||
    quantities.some(isPortion)
  )
    return null;
  const amount = [a, b].find((quantity) => asksForNounOf(story, quantity));
  const count = amount === a ? b : a;
  if (
    !amount ||
    count.noun === '' ||
    count.noun === amount.noun ||
    hasRateWord(getText(a)) ||
    FURTHER_STEP.test(`${getText(a)} ${question.text}`)
  )
    return null;
  // More workers take less time, so a duration need not be in direct proportion.
  const isDirect =
    amount.noun === 'money' ||
    /\b(?:recipe|makes?|serves?|weighs?|contains?|holds?|uses?|needs?)\b/.test(getText(a));
  const isLinked = /^(?:costs?|for|weighs?|contains?|holds?|uses?|needs?|makes?|to make)$/.test(
    b.before.join(' '),
  );
  if (!isDirect || !isLinked || findUnit(amount.noun)?.quantity === 'time') return null;
  const asksForOne =
    !target && new RegExp(`\\b(?:one|each|per|an?) (?:\\w+ )?${count.noun}\\b`).test(question.text);
  const asksForMany =
    target?.clause.isQuestion && !hasRateWord(question.text) && countsSameNoun(count, target);
  if (
    !(asksForOne || asksForMany) ||
    !asksOnlyAbout(story, [...listLemmas(a), b.noun, 'one', 'cost', 'price', 'pay', 'need', 'make'])
  )
    return null;
  const forOne = `${amount.digits} ÷ ${count.digits}`;
  return {
    rule: target
      ? 'Divide to find the amount for one, then multiply'
      : 'Divide to find the amount for one',
    formula: target ? `${forOne} × ${target.digits}` : forOne,
    mistakes: target
      ? [
          `${amount.digits} + ${target.digits} − ${count.digits}`,
          `${amount.digits} × ${target.digits}`,
          forOne,
        ]
      : [
          `${amount.digits} − ${count.digits}`,
          `${amount.digits} × ${count.digits}`,
          `${forOne} × 2`,
        ],
    ...getResultKind(amount),
  };
};
