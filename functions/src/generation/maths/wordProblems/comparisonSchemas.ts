import { capitalize } from '../../language/inflection';
import { createWordSet } from '../../language/tokens';
import {
  asksForNounOf,
  asksOnlyAbout,
  countsSameNoun,
  getAction,
  getResultKind,
  getText,
  hasRateWord,
  isPlainAmount,
  isPortion,
  listLemmas,
  TOTAL_QUESTION,
} from './storyChecks';
import { getLemma } from './storyWords';
import type { Quantity, Schema } from './types';

const COMPARISON =
  /^how (?:many|much) (?<comparative>more|fewer|less|\w+er)\b(?<first>.*) than (?<second>.+)$/;
const LARGER = createWordSet(
  'more taller longer heavier older higher further farther wider deeper',
);
const SMALLER = createWordSet('fewer less shorter lighter younger');

/** Two amounts are given, and the question asks how much more or less one is than the other. */
export const solveDifference: Schema = (story) => {
  const { quantities, question, remarks } = story;
  const {
    comparative = '',
    first = '',
    second = '',
  } = COMPARISON.exec(question.text)?.groups ?? {};
  const [a, b, other] = quantities;
  if (
    !a ||
    !b ||
    other ||
    remarks.length > 0 ||
    !quantities.every(isPlainAmount) ||
    hasRateWord(question.text)
  )
    return null;
  if (!LARGER.has(comparative) && !SMALLER.has(comparative)) return null;
  const findNamed = (phrase: string): Quantity | undefined => {
    const lemmas = phrase
      .split(' ')
      .map(getLemma)
      .filter((lemma) => question.lemmas.includes(lemma));
    const isNamed = (quantity: Quantity, rival: Quantity): boolean =>
      lemmas.some(
        (lemma) =>
          listLemmas(quantity).includes(lemma) &&
          !listLemmas(rival).includes(lemma) &&
          (lemma !== a.noun || b.noun !== ''),
      );
    return isNamed(a, b) === isNamed(b, a) ? undefined : isNamed(a, b) ? a : b;
  };
  const [subject, standard] = [findNamed(first), findNamed(second)];
  const isComparable = a.unit === null && b.unit === null ? a.noun !== '' : countsSameNoun(a, b);
  if (
    !subject ||
    !standard ||
    subject === standard ||
    !isComparable ||
    /\b(?:now|left|still)\b/.test(question.text)
  )
    return null;
  if (
    getAction(a) !== getAction(b) ||
    (getAction(a) !== 'have' && !question.lemmas.includes(a.clause.verb))
  )
    return null;
  if (
    !asksOnlyAbout(story, [...listLemmas(a), ...listLemmas(b), getLemma(comparative)]) ||
    (a.unit && !asksForNounOf(story, a))
  )
    return null;
  const [larger, smaller] = LARGER.has(comparative) ? [subject, standard] : [standard, subject];
  const formula = `${larger.digits} − ${smaller.digits}`;
  return {
    rule: 'The difference is the larger amount minus the smaller one',
    formula,
    mistakes: [`${a.digits} + ${b.digits}`, `${formula} + 10`, larger.digits],
    ...getResultKind(a),
  };
};

/** One person has an amount, another has some more or fewer, and the question asks for the other's. */
export const solveComparedAmount: Schema = (story) => {
  const { quantities, question, remarks } = story;
  const known = quantities.find(isPlainAmount);
  const relative = quantities.find(({ clause }) => clause.words.includes('than'));
  if (
    !known ||
    !relative ||
    quantities.length !== 2 ||
    remarks.length > 0 ||
    relative.clause.isQuestion
  )
    return null;
  const [, comparative, standard] =
    /\d\S* (?:\w+ )?(more|fewer|less) (?:\w+ ){0,2}than (\w+)(?: does| did| has)?$/.exec(
      relative.clause.words.join(' '),
    ) ?? [];
  const { subject } = relative.clause;
  const isAsked =
    question.lemmas.includes(subject) &&
    asksOnlyAbout(story, [subject, known.noun, known.clause.verb, ...known.modifiers]);
  if (
    standard !== known.clause.subject ||
    subject === standard ||
    !isAsked ||
    getAction(known) !== getAction(relative)
  )
    return null;
  if (
    !countsSameNoun(known, relative) ||
    !asksForNounOf(story, known) ||
    TOTAL_QUESTION.test(question.text) ||
    isPortion(relative) ||
    /\b(?:more|than|left)\b/.test(question.text)
  )
    return null;
  const [sign, wrongSign] = comparative === 'more' ? ['+', '−'] : ['−', '+'];
  return {
    rule: `“${capitalize(comparative ?? '')} than” means ${sign === '+' ? 'add to' : 'take away from'} the amount that you know`,
    formula: `${known.digits} ${sign} ${relative.digits}`,
    mistakes: [`${known.digits} ${wrongSign} ${relative.digits}`, relative.digits],
    ...getResultKind(known),
  };
};

/** An amount and a larger target are given, and the question asks how much more is needed. */
export const solveShortfall: Schema = (story) => {
  const { quantities, question, remarks } = story;
  const isTarget = ({ before, clause }: Quantity): boolean =>
    /\b(?:needs?|costs?|costing)$/.test(before.join(' ')) &&
    clause.words.filter((word) => /\d/.test(word)).length === 1;
  const target = quantities.find(isTarget);
  const saved = quantities.find((quantity) => quantity !== target);
  if (!target || !saved || quantities.length !== 2 || remarks.length > 0 || !isPlainAmount(saved))
    return null;
  const isSaved =
    /^(?:have|save|collect)$/.test(saved.clause.verb) &&
    (target.noun === 'money' || saved.clause.subject === target.clause.subject);
  const isAsked =
    /^how (?:many|much) more (?:\w+ ){2,4}need(?: to (?:save|collect|buy|get)(?: it)?)?$/.test(
      question.text,
    );
  if (
    !isSaved ||
    !isAsked ||
    hasRateWord(getText(target)) ||
    target.clause.words.includes('more') ||
    !countsSameNoun(target, saved)
  )
    return null;
  return {
    rule: 'Take the amount so far away from the amount needed',
    formula: `${target.digits} − ${saved.digits}`,
    mistakes: [`${target.digits} + ${saved.digits}`, `${target.digits} − ${saved.digits} + 10`],
    ...getResultKind(target),
  };
};
